import type { StepDraft } from '../derivation/model';
import { replaceSelection, type Selection } from '../edits/selection';
import { areExpressionsEqual } from '../expression/equality';
import { parseSource } from '../expression/parseSource';
import { printSource } from '../expression/printSource';
import type { OperationTarget } from '../operations/operation';
import { restoreNotation } from './stepNotation';
import type { EngineStep } from './workedStepsProtocol';

export interface WorkedStep {
  /** What to do, as a short imperative. */
  readonly title: string;
  /** A sentence that helps without giving the result away, or an empty string. */
  readonly hint: string;
  /** The whole line after the step. */
  readonly draft: StepDraft;
}

function createDraft({ root }: OperationTarget, scope: Selection, step: EngineStep): StepDraft {
  const result = restoreNotation(parseSource(step.source), root);
  const { expression } = replaceSelection(root, scope, result);
  return {
    expression,
    label: step.title,
    operation: { name: 'workedSolution', claimsEquivalence: step.isEquivalent },
    // Every step states its conditions in full, because a substitution ends when it is undone.
    resetsConditions: true,
    addedConditions: step.conditions.map((condition) => printSource(parseSource(condition))),
    remark: step.working || undefined,
  };
}

/** Puts each step in place of `scope`, and drops the steps that change nothing. */
export function placeSteps(
  target: OperationTarget,
  scope: Selection,
  engineSteps: readonly EngineStep[],
): WorkedStep[] {
  const steps: WorkedStep[] = [];
  for (const step of engineSteps) {
    const draft = createDraft(target, scope, step);
    const previous = steps.at(-1)?.draft.expression ?? target.root;
    if (areExpressionsEqual(draft.expression, previous)) continue;
    steps.push({ title: step.title, hint: step.hint, draft });
  }
  return steps;
}
