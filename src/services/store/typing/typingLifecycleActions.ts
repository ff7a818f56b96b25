import { isBlankStep } from '../../../lib/derivation/blankStep';
import type { TypingRun } from '../../../lib/typing/typingRun';
import { getWholeText } from '../../../lib/typing/wholeText';
import { getCurrentStep } from '../sessionStore';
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
    sessionStore.getState().setInvalidText(error && run && getWholeText(run));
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
        getState().changeSourceText(state.open.session.invalidText);
        getState().closeKeyboard();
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
