import type { StepDraft } from '../../lib/derivation/model';
import type { MathEngine } from '../engine/mathEngine';
import {
  findWorkedSteps,
  type WorkedStepsOutcome,
  type WorkedStepsRequest,
} from '../workedSteps/findWorkedSteps';

export type WorkedSolutionOutcome =
  | { readonly status: 'steps'; readonly drafts: StepDraft[] }
  | Extract<WorkedStepsOutcome, { status: 'failed' }>;

/** Finds every step at once. It changes nothing: the caller commits the drafts. */
export async function runWorkedSolution(
  engine: MathEngine,
  request: WorkedStepsRequest,
): Promise<WorkedSolutionOutcome> {
  const outcome = await findWorkedSteps(engine, request);
  switch (outcome.status) {
    case 'steps':
      return { status: 'steps', drafts: outcome.steps.map(({ draft }) => draft) };
    case 'unchanged':
      return { status: 'failed', message: outcome.note, reason: 'refused' };
    case 'failed':
      return outcome;
  }
}
