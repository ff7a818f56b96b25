import { listUsedDefinitions, type Definitions } from '../definitions/definition';
import type { SymbolDefinition } from '../derivation/model';
import { getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import { createEmptyStep, TYPED_LINE, type ChangeContext } from '../document/step';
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

/** A step for each definition that a copy of `line` needs, beside those that are `inherited`. */
export function copyDefinitions(
  line: Line,
  inherited: Definitions,
  context: ChangeContext,
): Step[] {
  const formula = getStepExpression(line.step);
  return (formula ? listUsedDefinitions(formula, line.definitions) : [])
    .filter(({ source }) => !inherited.some((other) => other.source === source))
    .map(({ source }) => ({
      ...createEmptyStep(context),
      source,
      label: 'Definition',
      operation: TYPED_LINE,
    }));
}
