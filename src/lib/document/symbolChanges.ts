import type { StepDraft, SymbolDefinition } from '../derivation/model';
import { getStepExpression } from '../derivation/stepExpression';
import { listUsedNames, mergeSymbols } from '../derivation/stepSymbols';
import type { Expression } from '../expression/expression';
import { listScalarProperties } from '../symbols/assumptions';
import type { Snapshot, Step } from './document';
import { listProblems, type Problem } from './problems';
import { getStep } from './step';
import { updateStep } from './stepChanges';

function describeSymbol({ name, kind, assumptions, rows, cols }: SymbolDefinition): string {
  if (kind === 'matrix') return `Declare ${name} as a ${rows}×${cols} matrix`;
  const properties = listScalarProperties(assumptions);
  if (properties.length === 0) return `Make ${name} a plain symbol`;
  const phrase = properties.join(', ').replace(/, (\w+)$/, ' and $1');
  return `Assume ${name} is ${phrase === 'integer' ? 'an integer' : phrase}`;
}

/** The step that gives `name` a definition, or with null makes it plain, in the same formula. */
export function createAssumptionDraft(
  expression: Expression,
  name: string,
  symbol: SymbolDefinition | null,
): StepDraft {
  const operation = { name: 'assume', claimsEquivalence: false };
  return symbol
    ? { expression, label: describeSymbol(symbol), operation, addedSymbols: [symbol] }
    : { expression, label: `Make ${name} a plain symbol`, operation, removedSymbolNames: [name] };
}

function usesName(step: Step, name: string): boolean {
  // Searching the text first saves parsing most of a long page.
  const isInText = [step.source, ...step.addedConditions].some((text) => text.includes(name));
  const expression = isInText ? getStepExpression(step) : null;
  return expression !== null && listUsedNames(expression, step.addedConditions).has(name);
}

function declaresName(step: Step, name: string): boolean {
  return (
    step.removedSymbolNames.includes(name) || step.addedSymbols.some((item) => item.name === name)
  );
}

function listProblemsWithName({ document }: Snapshot, name: string): Problem[] {
  return listProblems(document).filter(({ startIndex, endIndex }) =>
    document.steps
      .slice(startIndex, endIndex)
      .some((step) => usesName(step, name) || declaresName(step, name)),
  );
}

function declareOnStep(
  snapshot: Snapshot,
  index: number,
  name: string,
  symbol: SymbolDefinition | null,
): Snapshot {
  const step = getStep(snapshot.document, index);
  const addedSymbols = step.addedSymbols.filter((item) => item.name !== name);
  const removedSymbolNames = step.removedSymbolNames.filter((item) => item !== name);
  if (symbol) addedSymbols.push(symbol);
  else removedSymbolNames.push(name);
  return updateStep(snapshot, index, { addedSymbols, removedSymbolNames });
}

function declareInSession(
  { document, currentIndex }: Snapshot,
  name: string,
  symbol: SymbolDefinition | null,
): Snapshot {
  const symbols = symbol
    ? mergeSymbols(document.symbols, [symbol])
    : document.symbols.filter((item) => item.name !== name);
  return { document: { ...document, symbols }, currentIndex };
}

/**
 * Withdraws the session's definition of `name` from future problems. The problems that use the name
 * keep the definition as their own, so that no line changes its meaning.
 */
export function localizeSymbol(snapshot: Snapshot, name: string): Snapshot {
  const symbol = snapshot.document.symbols.find((item) => item.name === name);
  if (!symbol) return snapshot;
  return listProblemsWithName(snapshot, name)
    .filter(({ startIndex }) => !declaresName(getStep(snapshot.document, startIndex), name))
    .reduce(
      (result, { startIndex }) => declareOnStep(result, startIndex, name, symbol),
      declareInSession(snapshot, name, null),
    );
}

/**
 * Declares a name that the current formula does not use, or with null makes it plain. That is for
 * the whole session if no step uses the name, and otherwise for the rest of the current problem.
 */
export function declareSymbol(
  snapshot: Snapshot,
  name: string,
  symbol: SymbolDefinition | null,
): Snapshot {
  if (listProblemsWithName(snapshot, name).length === 0) {
    return declareInSession(snapshot, name, symbol);
  }
  const index = Math.max(snapshot.currentIndex, 1);
  return declareOnStep(localizeSymbol(snapshot, name), index, name, symbol);
}
