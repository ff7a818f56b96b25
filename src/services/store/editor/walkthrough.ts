import { getStep } from '../../../lib/document/step';
import { areDocumentsEqual } from '../../../lib/document/stepChanges';
import type { WalkthroughPlan } from '../../workedSteps/walkthroughPlan';
import type { EditorContext, EditorData, Walkthrough } from './editorState';
import { commitSnapshot, getSnapshot } from './snapshots';
import { commitDrafts } from './stepCommits';

/** The walkthrough while the page is as it left it. Any other change of the page suspends it. */
export function getOpenWalkthrough(state: EditorData): Walkthrough | null {
  const { walkthrough, document, currentIndex } = state;
  const isOpen =
    walkthrough?.end.currentIndex === currentIndex &&
    areDocumentsEqual(walkthrough.end.document, document);
  return isOpen ? walkthrough : null;
}

/** Whether the current line is a worked step that more are to follow, so it is not the answer. */
export function hasStepsToReveal(state: EditorData): boolean {
  const walkthrough = getOpenWalkthrough(state);
  if (walkthrough?.plan.kind !== 'steps') return false;
  return walkthrough.shownCount < walkthrough.plan.solution.steps.length;
}

/** What the hint said to do, while the user types the line under the one that it was given for. */
export function getFollowedHint({ walkthrough, typing, document }: EditorData): string | null {
  if (walkthrough?.plan.kind !== 'hint' || !typing) return null;
  const { end, plan } = walkthrough;
  const isBelowHint =
    typing.base.currentIndex === end.currentIndex + 1 &&
    document.steps[end.currentIndex] === getStep(end.document, end.currentIndex);
  return isBelowHint ? (plan.solution.steps[0]?.title ?? null) : null;
}

/** Adds up to `stepCount` more steps under the current line, as one undoable change. */
export function revealSteps(
  state: EditorData,
  stepCount: number,
  context: EditorContext,
): EditorData {
  const walkthrough = getOpenWalkthrough(state);
  if (!walkthrough) return state;
  const { kind, solution } = walkthrough.plan;
  const steps = solution.steps.slice(walkthrough.shownCount, walkthrough.shownCount + stepCount);
  const drafts = steps.map(({ draft }) => draft);
  const next = commitDrafts(state, drafts, context, { keepsLaterLines: true });
  if (next.question) return next;
  const shownCount = walkthrough.shownCount + steps.length;
  const hasAlternatives = solution.methods.length > 1 || solution.unknowns.length > 1;
  // After a hint the student carries on alone.
  const isOver = kind === 'hint' || (shownCount === solution.steps.length && !hasAlternatives);
  const end = getSnapshot(next);
  return { ...next, walkthrough: isOver ? null : { ...walkthrough, shownCount, end } };
}

export function startWalkthrough(
  state: EditorData,
  plan: WalkthroughPlan,
  context: EditorContext,
): EditorData {
  const replaced = plan.isAlternative ? getOpenWalkthrough(state) : null;
  if (plan.isAlternative && !replaced) return state;
  const base = replaced ? commitSnapshot(state, replaced.start) : state;
  const start = getSnapshot(base);
  const started = { ...base, walkthrough: { plan, start, end: start, shownCount: 0 } };
  return plan.kind === 'steps' ? revealSteps(started, 1, context) : started;
}
