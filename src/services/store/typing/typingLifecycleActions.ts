import { isBlankStep } from '../../../lib/derivation/blankStep';
import { getRunLocation, restoreRun } from '../../../lib/typing/storedRun';
import { readUnchangedRun, type TypingRun } from '../../../lib/typing/typingRun';
import { getCurrentStep, type OpenSession } from '../sessionStore';
import { KEYBOARD_CLOSED, type TypingRunner } from './typingRunner';
import type { TypingDependencies, TypingLifecycleActions, TypingStore } from './typingState';

export function createTypingLifecycleActions(
  { getState, setState, subscribe }: TypingStore,
  { sessionStore }: TypingDependencies,
  runner: TypingRunner,
): TypingLifecycleActions {
  const unsavedRunsBySessionId = new Map<string, TypingRun>();
  let enteredSessionId = '';
  const isInEditor = (): boolean => sessionStore.getState().open?.session.id === enteredSessionId;

  /** Text that is in no step would otherwise be lost when the system ends the app. */
  function storeInvalidText(): void {
    const { run, error } = getState();
    const { setInvalidText } = sessionStore.getState();
    if (error && run) setInvalidText(run.buffer.text, getRunLocation(run));
    else setInvalidText(null);
  }

  function restoreInvalidText(text: string, { session, symbols }: OpenSession): void {
    const location = session.invalidTextLocation;
    const run = location && restoreRun(text, location, symbols);
    if (run) {
      runner.startRun(run);
      // The preview marks the part that the text will replace.
      setState({ preview: readUnchangedRun({ ...run, display: 'typeset' }).preview });
      runner.commitRun();
    } else {
      getState().changeSourceText(text);
      getState().closeKeyboard();
    }
  }

  subscribe(({ error }, previousState) => {
    if (error !== previousState.error && isInEditor()) storeInvalidText();
  });

  /** Text typed from an earlier step cannot replace later steps unasked, so it is backed up. */
  function commitWithBackup(): void {
    runner.commitRun();
    sessionStore.getState().backUpPendingCommit();
  }

  return {
    enterEditor() {
      const state = sessionStore.getState();
      if (!state.open) return;
      enteredSessionId = state.open.session.id;
      const unsavedRun = unsavedRunsBySessionId.get(enteredSessionId);
      unsavedRunsBySessionId.delete(enteredSessionId);
      if (unsavedRun) {
        runner.startRun(unsavedRun);
        runner.syncRun();
      } else if (state.open.session.invalidText !== null) {
        restoreInvalidText(state.open.session.invalidText, state.open);
      } else if (state.open.steps.length === 1 && isBlankStep(getCurrentStep(state))) {
        getState().startTyping();
      }
      // Restored text can be valid, for example after an app update, and must not be applied again.
      storeInvalidText();
    },

    leaveEditor() {
      if (isInEditor()) commitWithBackup();
      const { run } = getState();
      if (run) unsavedRunsBySessionId.set(enteredSessionId, run);
      enteredSessionId = '';
      runner.dropRun();
      setState({ ...KEYBOARD_CLOSED, hints: [] });
    },

    saveForBackground() {
      runner.syncRun();
      if (runner.hasUnsavedText() && !getState().error) {
        commitWithBackup();
        setState(KEYBOARD_CLOSED);
      }
    },
  };
}
