import type { LineComparison } from '../../lib/checks/comparison';
import { getProblemAt } from '../../lib/document/problems';
import { TIMED_OUT, type ComparisonRequest } from '../../lib/page/line';
import type { MathEngine } from '../engine/mathEngine';
import type { EditorState, EditorStore } from '../store/editorStore';
import { findMistake } from './findMistake';
import { runComparison } from './runComparison';

/**
 * After an edit, the engine is left to the previews of the new formula for this long. They may first
 * wait one deadline for a request about the previous formula.
 */
export const IDLE_DELAY_MS = 600;

export interface CheckDependencies {
  readonly engine: MathEngine;
  readonly editorStore: EditorStore;
}

/** The current problem comes first, and then the others by their distance from it. */
function findNextRequest({ page, document, currentIndex }: EditorState): ComparisonRequest | null {
  const { number } = getProblemAt(document, currentIndex);
  const problems = [...page.problems].sort(
    (first, second) => Math.abs(first.number - number) - Math.abs(second.number - number),
  );
  for (const problem of problems) {
    const request = page.findMissingComparison(problem);
    if (request) return request;
  }
  return null;
}

/**
 * Runs `request` and gives its result to the editor, and afterwards the name of its mistake, so that
 * the verdict never waits for one. Null if the engine is unavailable.
 */
async function addComparison(
  { engine, editorStore }: CheckDependencies,
  request: ComparisonRequest,
  deadlineMs?: number,
): Promise<LineComparison | null> {
  const sessionId = editorStore.getState().session?.id;
  const isSameSession = (): boolean => editorStore.getState().session?.id === sessionId;
  const result = await runComparison(engine, request, deadlineMs);
  const { comparisons, dispatch } = editorStore.getState();
  const needsResult = (comparisons.get(request.key) ?? TIMED_OUT) === TIMED_OUT;
  if (!result || !needsResult || !isSameSession()) return result;
  dispatch({ type: 'addComparison', key: request.key, result });
  if (result.status !== 'differs') return result;

  const mistake = await findMistake(engine, request, deadlineMs);
  if (mistake && isSameSession()) {
    dispatch({ type: 'addComparison', key: request.key, result: { ...result, mistake } });
  }
  return result;
}

/**
 * Runs the page's missing comparisons without a pause, for as long as `shouldContinue` says. One
 * that times out is retried once after the others, when the engine's caches are warm.
 */
export async function checkLinesWhile(
  dependencies: CheckDependencies,
  shouldContinue: (state: EditorState) => boolean,
  deadlineMs?: number,
): Promise<void> {
  const { getState } = dependencies.editorStore;
  const slowRequests: ComparisonRequest[] = [];
  while (shouldContinue(getState())) {
    const newRequest = findNextRequest(getState());
    const request = newRequest ?? slowRequests.shift();
    const result = request && (await addComparison(dependencies, request, deadlineMs));
    if (!result) return;
    if (result === TIMED_OUT && newRequest) slowRequests.push(newRequest);
  }
}

/**
 * Gives every line of the open session its verdict, one comparison at a time. Returns a function
 * that stops the checks.
 */
export function startStepChecks(dependencies: CheckDependencies): () => void {
  const { engine, editorStore } = dependencies;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let status: 'waiting' | 'due' | 'stopped' = 'waiting';
  let checks = Promise.resolve();

  const isDue = (): boolean => status === 'due' && engine.status.getState().state === 'ready';

  function scheduleChecks(): void {
    status = 'waiting';
    clearTimeout(timer);
    timer = setTimeout(() => {
      status = 'due';
      checks = checks.then(() => checkLinesWhile(dependencies, isDue));
    }, IDLE_DELAY_MS);
  }

  const unsubscribeEditor = editorStore.subscribe((state, previous) => {
    if (state.document !== previous.document) scheduleChecks();
  });
  const unsubscribeEngine = engine.status.subscribe(scheduleChecks);
  scheduleChecks();

  return () => {
    status = 'stopped';
    clearTimeout(timer);
    unsubscribeEditor();
    unsubscribeEngine();
  };
}
