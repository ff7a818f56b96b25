import type { SymbolDefinition } from '../derivation/model';
import { listScalarProperties } from './assumptions';
import { createPlainSymbol } from './symbolForm';

export interface SymbolEntry {
  readonly definition: SymbolDefinition;
  /** False for a name that was only typed into the formula. */
  readonly isDeclared: boolean;
  readonly isUsed: boolean;
}

/** Lists the declared and the merely typed symbols, in alphabetical order. */
export function listSymbolEntries(
  declaredSymbols: readonly SymbolDefinition[],
  usedNames: ReadonlySet<string>,
): SymbolEntry[] {
  const definitions = new Map(declaredSymbols.map((symbol) => [symbol.name, symbol]));
  return [...new Set([...definitions.keys(), ...usedNames])]
    .sort((first, second) => first.localeCompare(second))
    .map((name) => ({
      definition: definitions.get(name) ?? createPlainSymbol(name),
      isDeclared: definitions.has(name),
      isUsed: usedNames.has(name),
    }));
}

/** Lists what sets the symbol apart from a plain one, in the user's words. */
export function listSymbolProperties(definition: SymbolDefinition): string[] {
  const { kind, assumptions, rows, cols } = definition;
  return kind === 'matrix' ? [`${rows} × ${cols} matrix`] : listScalarProperties(assumptions);
}
