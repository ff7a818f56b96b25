import { useRef } from 'react';
import type { Caret } from '../../lib/edits/caret';
import type { EditResult } from '../../lib/edits/editResult';
import { getTappedSelection } from '../../lib/edits/navigation';
import { areSelectionsEqual, type Selection } from '../../lib/edits/selection';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { getNode, type Path } from '../../lib/expression/path';
import { useServices, useStores } from '../app/AppContext';

export interface CanvasActions {
  /** Ends typing. False if the displayed formula did not become the current step. */
  finishTyping(): boolean;
  startTyping(): void;
  select(selection: Selection | null): void;
  tapNode(path: Path): void;
  setCaret(caret: Caret): void;
  applyEdit(result: EditResult): void;
}

/** What touches do. Their paths refer to `displayedExpression`, which may be a typing preview. */
export function useCanvasActions(displayedExpression: Expression): CanvasActions {
  const { editor, typing } = useStores();
  const { haptics } = useServices();
  const previousTapPath = useRef<Path | null>(null);

  function finishTyping(): boolean {
    if (!typing.getState().finishTyping()) return false;
    const { expression } = editor.getState();
    return expression !== null && areExpressionsEqual(expression, displayedExpression);
  }

  function startTyping(): void {
    typing.getState().startTyping();
  }

  function select(selection: Selection | null): void {
    if (selection && !areSelectionsEqual(selection, editor.getState().selection)) {
      haptics.signalSelection();
    }
    editor.getState().select(selection);
  }

  return {
    finishTyping,
    startTyping,
    select,
    tapNode(path) {
      const { mode, preview } = typing.getState();
      const selection = preview ? preview.selection : editor.getState().selection;
      if (!finishTyping()) return;
      const isNewPlaceholder =
        getNode(displayedExpression, path).kind === 'placeholder' &&
        (mode === 'off' || selection?.path !== path);
      select(
        isNewPlaceholder
          ? { path }
          : getTappedSelection(displayedExpression, selection, path, previousTapPath.current),
      );
      previousTapPath.current = path;
      if (isNewPlaceholder || mode === 'formula') startTyping();
    },
    setCaret(caret) {
      const { mode } = typing.getState();
      if (!finishTyping()) return;
      haptics.signalSelection();
      editor.getState().setCaret(caret);
      if (mode === 'formula') startTyping();
    },
    applyEdit(result) {
      if (finishTyping() && editor.getState().applyEdit(result)) haptics.signalCommit();
    },
  };
}
