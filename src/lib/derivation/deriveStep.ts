import { printSource } from '../expression/printSource';
import { listFreeSymbols } from '../expression/symbols';
import { diffTrees } from './diffTrees';
import type { Step, StepDraft, SymbolDefinition } from './model';
import { cacheStepExpression, getStepExpression } from './stepExpression';
import { areSymbolsEqual, isPlainSymbol, listConditionNames, listUsedNames } from './stepSymbols';

/** The impure inputs of a change to a session. */
export interface ChangeContext {
  readonly timestamp: string;
  readonly createId: () => string;
}

/** An inherited condition stays while it mentions a free symbol of the formula. */
function deriveConditions(previous: Step, draft: StepDraft, source: string): string[] {
  const candidates = previous.conditions.filter(
    (condition) => !draft.removedConditions?.includes(condition),
  );
  const freeNames = listFreeSymbols(draft.expression);
  const isInherited = (condition: string): boolean =>
    source === previous.source ||
    (!draft.resetsConditions &&
      listConditionNames(condition).some((name) => freeNames.includes(name)));
  return [...new Set([...candidates.filter(isInherited), ...(draft.addedConditions ?? [])])];
}

/** Builds the step that follows `previous`. `symbols` are the definitions in force after `draft`. */
export function deriveStep(
  previous: Step,
  draft: StepDraft,
  symbols: readonly SymbolDefinition[],
  context: ChangeContext,
): Step {
  const source = printSource(draft.expression);
  const conditions = deriveConditions(previous, draft, source);
  const usedNames = listUsedNames(draft.expression, conditions);
  const previousExpression = getStepExpression(previous);
  const diff = previousExpression
    ? diffTrees(previousExpression, draft.expression)
    : { removed: [], added: [''] };

  const step: Step = {
    id: context.createId(),
    sessionId: previous.sessionId,
    index: previous.index + 1,
    source,
    label: draft.label,
    createdAt: context.timestamp,
    diffRemoved: diff.removed,
    diffAdded: diff.added,
    unevaluated: draft.unevaluated ?? false,
    operation: draft.operation,
    conditions,
    symbols: symbols.filter((symbol) => usedNames.has(symbol.name) && !isPlainSymbol(symbol)),
    verdict: null,
  };
  return cacheStepExpression(step, draft.expression);
}

/** True if both steps state the same formula under the same conditions and definitions. */
export function haveSameContent(first: Step, second: Step): boolean {
  return (
    first.source === second.source &&
    first.conditions.length === second.conditions.length &&
    first.conditions.every((condition) => second.conditions.includes(condition)) &&
    areSymbolsEqual(first.symbols, second.symbols)
  );
}
