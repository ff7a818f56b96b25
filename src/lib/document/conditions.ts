import type { SymbolDefinition } from '../derivation/model';
import { parseStoredSource } from '../derivation/stepExpression';
import { mergeSymbols } from '../derivation/stepSymbols';
import { createCall, createConstant, createSymbol } from '../expression/builders';
import { printSource } from '../expression/printSource';

/** What the engine may take for granted about a formula. */
export interface Premises {
  readonly conditions: readonly string[];
  readonly symbols: readonly SymbolDefinition[];
}

/** The condition "`name` is an integer", as in a periodic answer. */
export function createIntegerCondition(name: string): string {
  return printSource(createCall('Contains', [createSymbol(name), createConstant('Integers')]));
}

/** The name that `condition` says is an integer, or null if it is another kind of condition. */
export function findIntegerName(condition: string): string | null {
  const node = parseStoredSource(condition);
  const element = node?.kind === 'call' ? node.children[0] : undefined;
  const isMatch = element?.kind === 'symbol' && condition === createIntegerCondition(element.name);
  return isMatch ? element.name : null;
}

function createIntegerSymbol(name: string): SymbolDefinition {
  return { name, kind: 'scalar', assumptions: ['integer', 'commutative'], rows: null, cols: null };
}

/** Restates each "n is an integer" as an assumption on `n`, which is how SymPy takes it. */
export function convertIntegerConditions({ conditions, symbols }: Premises): Premises {
  const names = conditions.flatMap((condition) => findIntegerName(condition) ?? []);
  if (names.length === 0) return { conditions, symbols };
  return {
    conditions: conditions.filter((condition) => findIntegerName(condition) === null),
    symbols: mergeSymbols(names.map(createIntegerSymbol), symbols),
  };
}
