import type { Expression } from '../expression/expression';
import { listSymbolNames } from '../expression/symbols';
import type { SymbolDefinition } from './model';
import { parseStoredSource } from './stepExpression';

export function listConditionNames(condition: string): readonly string[] {
  const expression = parseStoredSource(condition);
  return expression ? listSymbolNames(expression) : [];
}

export function listUsedNames(expression: Expression, conditions: readonly string[]): Set<string> {
  return new Set([...listSymbolNames(expression), ...conditions.flatMap(listConditionNames)]);
}

/** Replaces definitions by name, in their position, and appends the new ones. */
export function mergeSymbols(
  symbols: readonly SymbolDefinition[],
  overrides: readonly SymbolDefinition[],
): SymbolDefinition[] {
  return [...new Map([...symbols, ...overrides].map((symbol) => [symbol.name, symbol])).values()];
}

/** A plain symbol means the same as a name with no definition. */
export function isPlainSymbol({ kind, assumptions }: SymbolDefinition): boolean {
  return kind === 'scalar' && assumptions.length === 1 && assumptions[0] === 'commutative';
}

/** Equal for two lists exactly if they hold the same definitions. */
export function serializeSymbols(symbols: readonly SymbolDefinition[]): string {
  return symbols
    .map(({ name, kind, assumptions, rows, cols }) =>
      JSON.stringify([name, kind, [...assumptions].sort(), rows, cols]),
    )
    .sort()
    .join();
}

/** Ignores the order of the symbols and of their assumptions. */
export function areSymbolsEqual(
  first: readonly SymbolDefinition[],
  second: readonly SymbolDefinition[],
): boolean {
  return serializeSymbols(first) === serializeSymbols(second);
}
