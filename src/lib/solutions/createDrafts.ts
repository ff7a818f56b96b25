import type { StepDraft } from '../derivation/model';
import { listConditionNames } from '../derivation/stepSymbols';
import { replaceSelection, type Selection } from '../edits/selection';
import { areExpressionsEqual } from '../expression/equality';
import { listFreeSymbols } from '../expression/symbols';
import type { OperationTarget } from '../operations/operation';
import type { WorkedStep } from './workedStep';

/** Puts each step in place of `scope`, and drops the steps that change nothing. */
export function createDrafts(
  { root, conditions }: OperationTarget,
  scope: Selection,
  steps: readonly WorkedStep[],
  claimsEquivalence: boolean,
): StepDraft[] {
  const drafts: StepDraft[] = [];
  for (const step of steps) {
    const { expression } = replaceSelection(root, scope, step.expression);
    if (areExpressionsEqual(expression, drafts.at(-1)?.expression ?? root)) continue;
    // Every step states its conditions in full, because a substitution ends when it is undone, and
    // the conditions on the original variable then apply again.
    const names = listFreeSymbols(expression);
    const inherited = conditions.filter((condition) =>
      listConditionNames(condition).some((name) => names.includes(name)),
    );
    drafts.push({
      expression,
      label: step.label,
      operation: { name: 'workedSolution', claimsEquivalence },
      resetsConditions: true,
      addedConditions: [...inherited, ...step.conditions],
    });
  }
  return drafts;
}
