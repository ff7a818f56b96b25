import type { SymbolDefinition } from '../derivation/model';
import type { Step } from '../document/document';
import { createEmptyStep, type ChangeContext } from '../document/step';
import type { Line } from './line';

/** A step that means what `line` means, as the first of a problem that has `sessionSymbols`. */
export function copyLine(
  { step, conditions, symbols }: Line,
  label: string,
  sessionSymbols: readonly SymbolDefinition[],
  context: ChangeContext,
): Step {
  return {
    ...createEmptyStep(context),
    source: step.source,
    label,
    operation: { name: 'copy', claimsEquivalence: false },
    addedConditions: conditions,
    addedSymbols: symbols.filter((symbol) => !sessionSymbols.includes(symbol)),
    removedSymbolNames: sessionSymbols
      .map(({ name }) => name)
      .filter((name) => !symbols.some((symbol) => symbol.name === name)),
  };
}
