import { findFalseRoot, type LineComparison } from '../checks/comparison';
import { isFinishedAnswer } from '../checks/isFinishedAnswer';
import { getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import { PARTIAL_EDIT } from '../edits/editResult';
import { findFunctionLineRole } from './functionLines';
import type { Line, Verdict, VerdictStatus } from './line';
import { findSolvedEquation } from './solvedEquation';

/** The lines that a step can be compared with. */
export type References = Pick<Line, 'above' | 'lastCorrectLine' | 'origin'>;

/** Compares the step with `reference`. Undefined if that comparison has not run yet. */
type Comparer = (reference: Line) => LineComparison | undefined;

export const NO_VERDICT: Verdict = { status: 'none', result: null, referenceIndex: null };

function createVerdict(status: VerdictStatus, result: LineComparison, reference: Line): Verdict {
  return { status, result, referenceIndex: reference.index };
}

function doesFollow({ status }: LineComparison): boolean {
  return status === 'checked' || status === 'implied';
}

export function isAnswerTo(step: Step, question: Line): boolean {
  const [answer, problem] = [getStepExpression(step), getStepExpression(question.step)];
  return answer !== null && problem !== null && isFinishedAnswer(answer, problem);
}

/**
 * The verdict on a step that follows from `reference`, a correct line. After an operation that can
 * add solutions, the reminder stays until an answer proves to have the solutions of `origin`.
 */
function judgeFollower(
  step: Step,
  reference: Line,
  result: LineComparison,
  origin: Line,
  compare: Comparer,
): Verdict | null {
  const inherited = reference.verdict?.status === 'implied' ? reference.verdict.result : null;
  const reminder = result.status === 'implied' ? result : inherited;
  if (!reminder) return createVerdict('checked', result, reference);
  const overall = isAnswerTo(step, origin) ? compare(origin) : reminder;
  if (!overall) return null;
  if (overall.status === 'checked') return createVerdict('checked', overall, origin);
  const isRefuted = overall.status === 'differs' || findFalseRoot(overall) !== null;
  return isRefuted && overall !== reminder
    ? createVerdict('implied', overall, origin)
    : createVerdict('implied', reminder, reference);
}

/** Outside Practice, changing one part is how a formula is reworked, unless it is a known mistake. */
function isQuietChange(step: Step, result: LineComparison, isPractice: boolean): boolean {
  const isNamedMistake = result.status === 'differs' && result.mistake !== undefined;
  return step.operation.name === PARTIAL_EDIT.name && !isPractice && !isNamedMistake;
}

/**
 * Compares `step` with the line above. If that fails, or the line above is wrong, it is compared with
 * the last correct line and the origin, so a student who recovers, or drops a false root, is right.
 * Returns null if a comparison that it needs has not run.
 */
export function judgeLine(
  step: Step,
  { above, lastCorrectLine, origin }: References,
  isPractice: boolean,
  compare: Comparer,
): Verdict | null {
  if (!above || !lastCorrectLine || !origin || !step.operation.claimsEquivalence) return NO_VERDICT;
  if (step.isIntentionalChange) return { ...NO_VERDICT, status: 'changed' };
  const role = findFunctionLineRole(step, origin);
  if (role === 'auxiliary') return NO_VERDICT;

  // Only the origin is sure to have all of the conditions that a solution must meet.
  const problem = role === 'solution' ? origin : findSolvedEquation(step, above);
  const correctLines = problem ? [problem] : [lastCorrectLine, origin];
  const nearest = problem && !above.restsOnMistake ? problem : above;
  const result = above.verdict ? compare(nearest) : undefined;
  if (!result) return null;
  if (!above.restsOnMistake && doesFollow(result)) {
    return judgeFollower(step, nearest, result, origin, compare);
  }

  for (const reference of correctLines.filter((line) => line !== nearest)) {
    const recovery = compare(reference);
    if (!recovery) return null;
    if (doesFollow(recovery)) return judgeFollower(step, reference, recovery, origin, compare);
  }
  if (doesFollow(result)) return createVerdict('followsMistake', result, above);
  const isChanged =
    result.status === 'differs' && !above.restsOnMistake && isQuietChange(step, result, isPractice);
  return createVerdict(isChanged ? 'changed' : result.status, result, nearest);
}
