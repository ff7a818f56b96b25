import type { Step } from '../../lib/derivation/model';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { MathEngine } from '../engine/mathEngine';
import { BACKGROUND_DEADLINE_MS, MAX_BACKGROUND_ATTEMPT_COUNT } from '../engine/protocol';
import type { OpenSession, SessionState, SessionStore } from '../store/session/sessionState';
import { checkStep } from './checkStep';

/**
 * After an edit, the engine is left to the previews of the new formula for this long. They may first
 * wait one deadline for a request about the previous formula.
 */
export const IDLE_DELAY_MS = 600;

interface StepCheckDependencies {
  readonly engine: MathEngine;
  readonly sessionStore: SessionStore;
}

/**
 * Gives a verdict to every step of the open session that has none, one request at a time.
 * Returns a function that stops the checks.
 */
export function startStepChecks({ engine, sessionStore }: StepCheckDependencies): () => void {
  const timeoutCounts = new Map<string, number>();
  let timer: ReturnType<typeof setTimeout> | null = null;
  let isChecking = false;
  let isStopped = false;

  function scheduleCheck(delayMs: number): void {
    if (timer !== null) clearTimeout(timer);
    timer = setTimeout(() => {
      timer = null;
      void checkNextStep();
    }, delayMs);
  }

  async function checkNextStep(): Promise<void> {
    const { open } = sessionStore.getState();
    if (!open || isChecking || isStopped || engine.status.getState().state !== 'ready') return;
    const step = findNextStep(open, timeoutCounts);
    const previous = step && open.steps[step.index - 1];
    if (!step || !previous) return;

    const attemptCount = (timeoutCounts.get(step.id) ?? 0) + 1;
    timeoutCounts.delete(step.id);
    isChecking = true;
    const { verdict, failureReason } = await checkStep(
      engine,
      previous,
      step,
      BACKGROUND_DEADLINE_MS,
    );
    isChecking = false;
    if (isStopped) return;

    if (failureReason === 'deadline' && attemptCount < MAX_BACKGROUND_ATTEMPT_COUNT)
      timeoutCounts.set(step.id, attemptCount);
    // An amended step has a new id, so the store ignores a verdict on the step that it replaced.
    else if (failureReason !== 'unavailable')
      sessionStore.getState().setStepVerdict(step.id, verdict);
    if (timer === null) scheduleCheck(0);
  }

  const unsubscribeSessions = sessionStore.subscribe((state, previousState) => {
    if (getCurrentStepId(state) !== getCurrentStepId(previousState)) scheduleCheck(IDLE_DELAY_MS);
  });
  const unsubscribeEngine = engine.status.subscribe(() => scheduleCheck(IDLE_DELAY_MS));
  scheduleCheck(IDLE_DELAY_MS);

  return () => {
    isStopped = true;
    if (timer !== null) clearTimeout(timer);
    unsubscribeSessions();
    unsubscribeEngine();
  };
}

function getCurrentStepId({ open }: SessionState): string | undefined {
  return open?.steps[open.session.currentStepIndex]?.id;
}

/**
 * The unchecked step nearest to the current one. Other slow steps wait for all quick ones. An
 * unreadable step is skipped, because the store keeps no verdict on it.
 */
function findNextStep(
  open: OpenSession,
  timeoutCounts: ReadonlyMap<string, number>,
): Step | undefined {
  function getRank({ id, index }: Step): number {
    const distance = Math.abs(index - open.session.currentStepIndex);
    return distance > 0 && timeoutCounts.has(id) ? open.steps.length + distance : distance;
  }
  return open.steps
    .filter((step) => step.index > 0 && step.verdict === null)
    .sort((first, second) => getRank(first) - getRank(second))
    .find((step) => getStepExpression(step) !== null);
}
