import { isBlankStep } from '../../../lib/derivation/blankStep';
import { printSource } from '../../../lib/expression/printSource';
import type { KeyCommand } from '../../../lib/typing/keyCommand';
import {
  createBufferWithCursor,
  PLACEHOLDER_TEXT,
  selectAll,
  selectRange,
} from '../../../lib/typing/textBuffer';
import { applyKey, isUntouched, readRun, type TypingRun } from '../../../lib/typing/typingRun';
import { WHOLE_FORMULA, type TypingTarget } from '../../../lib/typing/typingTarget';
import type { EditorState } from '../editorStore';
import { getCurrentStep } from '../sessionStore';
import type { TypingRunner } from './typingRunner';
import type { TypingDependencies, TypingInputActions, TypingStore } from './typingState';

export function getEditorTarget({ selection, caret }: EditorState): TypingTarget | null {
  if (selection) return { kind: 'selection', selection };
  return caret && { kind: 'caret', caret };
}

export function createTypingInputActions(
  { getState, setState }: TypingStore,
  { sessionStore, editorStore }: TypingDependencies,
  runner: TypingRunner,
): TypingInputActions {
  const isBlank = (): boolean => isBlankStep(getCurrentStep(sessionStore.getState()));

  function createFormulaRun(): TypingRun {
    const target = getEditorTarget(editorStore.getState());
    const run = runner.createRun(target ?? WHOLE_FORMULA);
    const { text } = run.buffer;
    return target ? run : { ...run, buffer: createBufferWithCursor(text, text.length) };
  }

  /** The field starts empty in a blank session, so that typing replaces its 0. */
  function createSourceRun(unsavedSource?: string): TypingRun {
    const initialText = getCurrentStep(sessionStore.getState())?.source ?? '';
    const source = unsavedSource ?? initialText;
    const text = isBlank() && source === initialText ? '' : source;
    const buffer = createBufferWithCursor(text, text.length);
    return { ...runner.createRun(WHOLE_FORMULA), display: 'text', buffer, initialText };
  }

  function startTyping(): void {
    if (!runner.commitRun() || !editorStore.getState().expression) return;
    runner.startRun(createFormulaRun());
    setState({ mode: 'formula' });
  }

  function startSourceTyping(): void {
    const { mode, run } = getState();
    if (mode === 'source') return;
    setState({ mode: 'source' });
    if (run?.display === 'text') return;
    const reading = run && readRun(run);
    if (run && !reading?.ok) {
      runner.updateRun({ ...run, display: 'text' });
      return;
    }
    // From an earlier step the run goes on in the field, so that the confirmation comes once.
    const isUnsaved = reading?.ok && (runner.hasLaterSteps() || !runner.commitRun());
    runner.startRun(createSourceRun(isUnsaved ? printSource(reading.draft.expression) : undefined));
    if (isUnsaved) runner.syncRun();
    editorStore.getState().select(null);
  }

  /** Templates wrap the selection, except the 0 of a blank session, which they replace. */
  function getRunAfterKey(run: TypingRun, command: KeyCommand): TypingRun {
    const isBlankSelected = isBlank() && isUntouched(run);
    const wrapsSelection = command.kind !== 'move' && command.kind !== 'backspace';
    const buffer = isBlankSelected && wrapsSelection ? selectAll(PLACEHOLDER_TEXT) : run.buffer;
    return applyKey({ ...run, buffer }, command);
  }

  return {
    startTyping,
    startSourceTyping,

    pressKey(command) {
      if (!getState().run) startTyping();
      const { run, mode } = getState();
      if (!run) return;
      const nextRun = getRunAfterKey(run, command);
      const { start, end } = nextRun.buffer;
      const isInSource = run.display === 'text';
      runner.updateRun(nextRun, {
        mode: mode === 'off' && !isInSource ? 'formula' : mode,
        requestedSelection: isInSource ? { start, end } : null,
      });
    },

    prepareKey(command) {
      const { run } = getState();
      if (run?.display !== 'typeset') return;
      const reading = readRun(getRunAfterKey(run, command));
      if (reading.ok) editorStore.getState().setUpcomingExpression(reading.preview.expression);
    },

    changeSourceText(text) {
      startSourceTyping();
      const { run } = getState();
      if (!run) return;
      const lengthAfterCursor = run.buffer.text.length - run.buffer.end;
      const buffer = createBufferWithCursor(text, Math.max(text.length - lengthAfterCursor, 0));
      runner.updateRun({ ...run, buffer }, { requestedSelection: null });
    },

    changeSourceSelection(selection) {
      const { run, mode } = getState();
      if (!run || mode !== 'source') return;
      const buffer = selectRange(run.buffer.text, selection);
      runner.updateRun({ ...run, buffer }, { requestedSelection: null });
    },

    applyHint({ alternativeText }) {
      const hasEnded = getState().run === null;
      runner.resumeRun();
      const { run } = getState();
      if (!run) return;
      const end = alternativeText.length;
      const buffer = createBufferWithCursor(alternativeText, end);
      runner.updateRun({ ...run, buffer }, { requestedSelection: { start: end, end } });
      if (hasEnded) runner.commitRun();
      else runner.syncRun();
      getState().requestFocus();
    },

    setKeyboard: (keyboard) => setState({ keyboard }),

    requestFocus: () => setState({ focusRequestCount: getState().focusRequestCount + 1 }),
  };
}
