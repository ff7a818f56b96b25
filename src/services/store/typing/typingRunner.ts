import type { StepDraft } from '../../../lib/derivation/model';
import { PLACEHOLDER } from '../../../lib/expression/builders';
import { areExpressionsEqual } from '../../../lib/expression/equality';
import { createRun, readRun, type Reading, type TypingRun } from '../../../lib/typing/typingRun';
import type { TypingTarget } from '../../../lib/typing/typingTarget';
import { hasStepChanged, type CommitResult } from '../sessionStore';
import type { TypingData, TypingDependencies, TypingStore } from './typingState';

/** The pause after a keystroke that saves the text, or shows why it is invalid. */
export const SYNC_DELAY_MS = 400;

const NO_RUN = { run: null, preview: null, error: null, requestedSelection: null } as const;

export const KEYBOARD_CLOSED = { mode: 'off', keyboard: 'keypad' } as const;

export const INITIAL_TYPING_DATA: TypingData = {
  ...NO_RUN,
  ...KEYBOARD_CLOSED,
  hints: [],
  isSelectionTypable: true,
  focusRequestCount: 0,
};

/** Synchronizes the run of a typing store with the session. */
export interface TypingRunner {
  /** A run on the current formula. */
  createRun(target: TypingTarget): TypingRun;
  /** Makes `run` the active run, with no step of its own yet. */
  startRun(run: TypingRun): void;
  /** Makes the last committed run active again, so that it amends its step. */
  resumeRun(): void;
  /** Applies a keystroke, and restarts the sync timer if the text changed. */
  updateRun(run: TypingRun, data?: Partial<TypingData>): void;
  /** Shows the run's reading now, and saves it unless that needs a confirmation. */
  syncRun(): void;
  /** Adds or amends the run's step. */
  saveDraft(draft: StepDraft): CommitResult;
  /** Saves and ends the run. Returns false, and keeps the run, if it cannot be saved yet. */
  commitRun(): boolean;
  dropRun(): void;
  hasUnsavedText(): boolean;
  /** Whether saving would have to ask first, because it replaces later steps. */
  hasLaterSteps(): boolean;
}

export function createTypingRunner(
  { getState, setState }: TypingStore,
  { sessionStore, editorStore }: TypingDependencies,
): TypingRunner {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let stepId: string | undefined;
  let savedText = '';
  let committedRun: TypingRun | null = null;
  let isSaving = false;

  function showReading(reading: Reading): void {
    if (reading.ok) setState({ preview: reading.preview, hints: reading.hints, error: null });
    else setState({ error: reading.error, hints: [] });
  }

  function saveDraft(draft: StepDraft): CommitResult {
    const hasNothingToSave = stepId === undefined && draft.expression === getState().run?.base;
    isSaving = true;
    const result: CommitResult = hasNothingToSave
      ? { status: 'unchanged' }
      : sessionStore.getState().commitSteps([draft], { amendStepId: stepId });
    isSaving = false;
    if (result.status === 'pending') return result;
    stepId = result.status === 'committed' ? result.stepId : undefined;
    savedText = getState().run?.buffer.text ?? '';
    return result;
  }

  function hasLaterSteps(): boolean {
    const { open } = sessionStore.getState();
    return open !== null && open.session.currentStepIndex < open.steps.length - 1;
  }

  function syncRun(): void {
    clearTimeout(timer);
    const { run } = getState();
    if (!run) return;
    const reading = readRun(run);
    showReading(reading);
    if (reading.ok && !hasLaterSteps()) saveDraft(reading.draft);
  }

  function updateRun(run: TypingRun, data?: Partial<TypingData>): void {
    if (run.buffer.text !== getState().run?.buffer.text) {
      clearTimeout(timer);
      timer = setTimeout(syncRun, SYNC_DELAY_MS);
    }
    const reading = run.display === 'typeset' ? readRun(run) : null;
    setState({ run, ...data, ...(reading?.ok && { preview: reading.preview, error: null }) });
  }

  function dropRun(): void {
    clearTimeout(timer);
    setState(NO_RUN);
  }

  function commitRun(): boolean {
    clearTimeout(timer);
    const { run } = getState();
    if (!run) return true;
    const reading = readRun(run);
    showReading(reading);
    if (!reading.ok || saveDraft(reading.draft).status === 'pending') return false;
    committedRun = run;
    dropRun();
    return true;
  }

  function hasUnsavedText(): boolean {
    const { run } = getState();
    return run !== null && run.buffer.text !== savedText;
  }

  /** Text that is neither saved nor just confirmed survives a step that something else made. */
  function handleStepChange(): void {
    const { run } = getState();
    const { expression } = editorStore.getState();
    const reading = run && hasUnsavedText() ? readRun(run) : null;
    const isConfirmed =
      reading?.ok && expression && areExpressionsEqual(reading.draft.expression, expression);
    stepId = undefined;
    committedRun = null;
    if (reading && !isConfirmed) {
      setState({ hints: [], ...(!reading.ok && { preview: null }) });
    } else {
      dropRun();
      setState({ ...KEYBOARD_CLOSED, hints: [] });
    }
  }

  sessionStore.subscribe((state, previousState) => {
    if (hasStepChanged(state, previousState) && !isSaving) handleStepChange();
  });

  return {
    createRun: (target) =>
      createRun(
        editorStore.getState().expression ?? PLACEHOLDER,
        target,
        sessionStore.getState().open?.symbols ?? [],
      ),

    startRun(run) {
      stepId = undefined;
      savedText = run.initialText;
      committedRun = null;
      setState({ ...NO_RUN, hints: [], run });
      updateRun(run);
    },

    resumeRun: () => setState({ run: getState().run ?? committedRun }),
    updateRun,
    syncRun,
    saveDraft,
    commitRun,
    dropRun,
    hasUnsavedText,
    hasLaterSteps,
  };
}
