import { readUnchangedRun } from '../../../lib/typing/typingRun';
import { KEYBOARD_CLOSED, type TypingRunner } from './typingRunner';
import type { TypingDependencies, TypingEndActions, TypingStore } from './typingState';

export function createTypingEndActions(
  { getState, setState }: TypingStore,
  { editorStore }: TypingDependencies,
  runner: TypingRunner,
): TypingEndActions {
  function submitTyping(): boolean {
    const isCommitted = runner.commitRun();
    if (!getState().error) setState(KEYBOARD_CLOSED);
    return isCommitted;
  }

  function discardText(): void {
    runner.dropRun();
    setState({ ...KEYBOARD_CLOSED, hints: [] });
    editorStore.getState().dismissNotice();
  }

  return {
    discardText,

    submitTyping,

    finishTyping() {
      if (submitTyping()) {
        setState({ isSelectionTypable: false });
        return true;
      }
      const message = 'Correct or discard what you typed first';
      if (getState().error) editorStore.getState().showNotice({ tone: 'info', message });
      return false;
    },

    closeKeyboard() {
      if (getState().mode === 'off') return;
      runner.commitRun();
      setState(KEYBOARD_CLOSED);
    },

    cancelTyping() {
      const { run } = getState();
      if (run) runner.saveDraft(readUnchangedRun(run).draft);
      discardText();
    },
  };
}
