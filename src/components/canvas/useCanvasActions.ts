import { useRef } from 'react';
import type { Caret } from '../../lib/edits/caret';
import type { EditResult } from '../../lib/edits/editResult';
import { getTappedSelection } from '../../lib/edits/navigation';
import { areSelectionsEqual, type Selection } from '../../lib/edits/selection';
import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import { getNode, type Path } from '../../lib/expression/path';
import { useDispatch, useServices, useStores } from '../app/AppContext';

/** `select` and `setCaret` return false if the typed text could not become the current line. */
export interface CanvasActions {
  startTyping(): void;
  select(selection: Selection | null): boolean;
  tapNode(path: Path): void;
  /** A tap beside the formula. */
  tapBackground(): void;
  setCaret(caret: Caret): boolean;
  applyEdit(result: EditResult): void;
}

/** What touches do. Their paths refer to `displayedExpression`, which may be a typing preview. */
export function useCanvasActions(displayedExpression: Expression): CanvasActions {
  const { editor } = useStores();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const previousTapPath = useRef<Path | null>(null);
  const isEmptyLine = displayedExpression.kind === 'placeholder';

  function commitPreview(): boolean {
    if (editor.getState().typing && !dispatch({ type: 'select', selection: null })) return false;
    const { expression } = editor.getState();
    return expression !== null && areExpressionsEqual(expression, displayedExpression);
  }

  function startTyping(): void {
    dispatch({ type: 'startTyping' });
  }

  function select(selection: Selection | null): boolean {
    const hasChanged = !areSelectionsEqual(selection, editor.getState().selection);
    if (!commitPreview()) return false;
    if (selection && hasChanged) haptics.signalSelection();
    return dispatch({ type: 'select', selection });
  }

  function tapNode(path: Path): void {
    const { mode, typing, selection: committedSelection } = editor.getState();
    // Ending the run would remove an empty line.
    if (isEmptyLine && mode !== 'off') return;
    const selection = typing?.preview ? typing.preview.selection : committedSelection;
    const isNewPlaceholder =
      getNode(displayedExpression, path).kind === 'placeholder' &&
      (mode === 'off' || selection?.path !== path);
    const tapped = isNewPlaceholder
      ? { path }
      : getTappedSelection(displayedExpression, selection, path, previousTapPath.current);
    if (!select(tapped)) return;
    previousTapPath.current = path;
    if (isNewPlaceholder || mode === 'formula') startTyping();
  }

  return {
    startTyping,
    select,
    tapNode,
    tapBackground() {
      if (isEmptyLine) tapNode('');
      else select(null);
    },
    setCaret(caret) {
      const { mode } = editor.getState();
      if (isEmptyLine || !commitPreview()) return false;
      haptics.signalSelection();
      dispatch({ type: 'setCaret', caret });
      if (mode === 'formula') startTyping();
      return true;
    },
    applyEdit(result) {
      if (dispatch({ type: 'applyEdit', result }) && result.ok) haptics.signalCommit();
    },
  };
}
