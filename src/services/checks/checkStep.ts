import { createCheckArguments } from '../../lib/checks/checkArguments';
import { isNewProblem } from '../../lib/checks/isNewProblem';
import { isBlankStep } from '../../lib/derivation/blankStep';
import type { Step, StepVerdict } from '../../lib/derivation/model';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { mergeSymbols } from '../../lib/derivation/stepSymbols';
import type { MathEngine } from '../engine/mathEngine';
import { createRequestId, type FailureReason } from '../engine/protocol';

interface CheckOutcome {
  readonly verdict: StepVerdict;
  /** Why the engine gave no answer, if it gave none. Another attempt may then do better. */
  readonly failureReason: FailureReason | null;
}

const UNRELATED: CheckOutcome = { verdict: { status: 'unrelated' }, failureReason: null };

/** Compares `step` with `previous`, the step before it, as background work of `engine`. */
export async function checkStep(
  engine: MathEngine,
  previous: Step,
  step: Step,
  deadlineMs: number,
): Promise<CheckOutcome> {
  const before = getStepExpression(previous);
  const after = getStepExpression(step);
  const isFirstFormula = isBlankStep(previous);
  if (!step.operation.claimsEquivalence || isFirstFormula || !before || !after) return UNRELATED;
  const conditions = [...new Set([...previous.conditions, ...step.conditions])];
  const args = createCheckArguments(before, after, conditions);
  if (!args) return UNRELATED;

  const response = await engine.request({
    id: createRequestId(),
    op: 'checkStep',
    args,
    symbols: mergeSymbols(previous.symbols, step.symbols),
    evaluate: true,
    deadlineMs,
  });
  const verdict: StepVerdict = response.ok ? response.result : { status: 'undecided' };
  const isUnrelated = verdict.status !== 'checked' && isNewProblem(before, after);
  return {
    verdict: isUnrelated ? UNRELATED.verdict : verdict,
    failureReason: response.ok ? null : response.reason,
  };
}
