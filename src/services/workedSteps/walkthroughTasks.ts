import { DefinitionError, tryExpansion } from '../../lib/definitions/expandDefinitions';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { convertIntegerConditions } from '../../lib/document/conditions';
import type { Expression } from '../../lib/expression/expression';
import { resolveTarget } from '../../lib/operations/resolveTarget';
import type { Line } from '../../lib/page/line';
import type { AlgebraOutcome, AlgebraTask } from '../algebra/algebraTask';
import type { MathEngine } from '../engine/mathEngine';
import { findWorkedSteps, type WorkedStepsRequest } from './findWorkedSteps';
import type { WalkthroughPlan } from './walkthroughPlan';

/** Another of a solution's `methods`, or of its `unknowns`. */
export type MethodChoice = Pick<WorkedStepsRequest, 'methodId' | 'unknown'>;

/** The formula that the work on `line` started from. */
function findProblem(line: Line | undefined): Expression | undefined {
  const status = line?.verdict?.status;
  const origin = status === 'none' || status === 'changed' ? null : line?.origin;
  const formula = origin && getStepExpression(origin.step);
  const problem = line && formula ? tryExpansion(formula, line.definitions) : undefined;
  return problem instanceof DefinitionError ? undefined : problem;
}

async function findPlan(
  engine: MathEngine,
  plan: Omit<WalkthroughPlan, 'solution'>,
  signal: AbortSignal,
): Promise<AlgebraOutcome> {
  const outcome = await findWorkedSteps(engine, { ...plan.request, signal });
  if (outcome.status === 'steps') return { status: 'steps', plan: { ...plan, solution: outcome } };
  // The answer would be computed from the current line, which is wrong.
  return outcome.status === 'failed' && plan.skipsMistake
    ? { ...outcome, followUp: undefined }
    : outcome;
}

export const SHOW_STEPS_TASK: AlgebraTask = {
  label: 'Show steps',
  run(engine, { target, line, title, signal }) {
    const request = { target, title, problem: findProblem(line) };
    return findPlan(engine, { kind: 'steps', request, skipsMistake: false }, signal);
  },
};

/** Works from the last line that does not rest on a mistake. */
export const HINT_TASK: AlgebraTask = {
  label: 'Hint',
  needsVerdict: true,
  run(engine, { target: currentTarget, line, title, signal }) {
    const correctLine = line?.restsOnMistake ? line.lastCorrectLine : null;
    const root = correctLine && getStepExpression(correctLine.step);
    const target = resolveTarget({
      ...(currentTarget.written ?? currentTarget),
      ...(root && { root, ...convertIntegerConditions(correctLine) }),
      selection: null,
    });
    const request = { target, title, problem: findProblem(correctLine ?? line) };
    return findPlan(engine, { kind: 'hint', request, skipsMistake: root !== null }, signal);
  },
};

/** Works the formula of `plan` again in another way. Its steps replace those shown so far. */
export function createMethodTask(plan: WalkthroughPlan, choice: MethodChoice): AlgebraTask {
  const request = { ...plan.request, methodId: undefined, ...choice };
  return {
    label: plan.kind === 'hint' ? HINT_TASK.label : SHOW_STEPS_TASK.label,
    run: (engine, { signal }) =>
      findPlan(engine, { ...plan, request, isAlternative: true }, signal),
  };
}
