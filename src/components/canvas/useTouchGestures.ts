import { useMemo } from 'react';
import { Gesture, type LongPressGesture, type TapGesture } from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { findNearestCaret, listCarets } from '../../lib/edits/caretGeometry';
import { findTapTarget } from '../../lib/edits/hitTest';
import type { OperatorPosition } from '../../lib/edits/operators';
import type { Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getNode } from '../../lib/expression/path';
import type { FormulaLayout } from '../../lib/typeset/layout';
import { getRegionBoxes } from '../../lib/typeset/regions';
import { getDistanceToBox, type Box, type Point } from '../../utils/geometry';
import { useStores } from '../app/AppContext';
import { convertToEm } from './canvasMetrics';
import type { CanvasActions } from './useCanvasActions';
import { TAP_SLOP } from './useViewportGesture';

interface TouchOptions {
  expression: Expression;
  layout: FormulaLayout;
  selection: Selection | null;
  actions: CanvasActions;
  getFormulaBox: () => Box;
  onOperatorPress: (position: OperatorPosition) => void;
  onLongPress: () => void;
}

const LONG_PRESS_MS = 380;
const DRAG_MARGIN_EM = 0.25;

/** The gestures keep their identity when `options` change. */
export function useTouchGestures(options: TouchOptions): {
  tap: TapGesture;
  longPress: LongPressGesture;
} {
  const { expression, layout, selection, actions, getFormulaBox, onOperatorPress } = options;
  const { editor } = useStores();

  /** Converts a point on the canvas to em, and gives the font size on screen. */
  function locateTouch(touch: Point): { point: Point; fontSize: number } {
    const box = getFormulaBox();
    return { point: convertToEm(touch, box, layout), fontSize: box.width / layout.width };
  }

  function setCaret(point: Point): void {
    const caret = findNearestCaret(expression, layout, listCarets(expression), point);
    if (caret) actions.setCaret(caret);
  }

  const handleTap = useLatestCallback((touch: Point, isSuccess: boolean) => {
    if (!isSuccess) return;
    const { point, fontSize } = locateTouch(touch);
    const target = findTapTarget(expression, layout, fontSize, point);
    if (!target) return actions.tapBackground();
    if (target.kind === 'node') return actions.tapNode(target.path);
    const { path } = target.position;
    const isFractionBar = getNode(expression, path).kind === 'quotient';
    if (actions.select(isFractionBar ? { path } : null)) onOperatorPress(target.position);
  });

  const handleLongPressStart = useLatestCallback((touch: Point) => {
    options.onLongPress();
    // Holding the selection may be the start of a drag, so there the caret waits for the release.
    const { point } = locateTouch(touch);
    const selectedBoxes = selection ? getRegionBoxes(layout, selection) : [];
    if (selectedBoxes.every((box) => getDistanceToBox(point, box) > DRAG_MARGIN_EM))
      setCaret(point);
  });

  const handleLongPressEnd = useLatestCallback((touch: Point, isSuccess: boolean) => {
    if (!isSuccess) return;
    if (selection) setCaret(locateTouch(touch).point);
    if (editor.getState().caret) actions.startTyping();
  });

  return useMemo(
    () => ({
      tap: Gesture.Tap()
        .withTestId('formula-tap')
        .runOnJS(true)
        .maxDistance(TAP_SLOP)
        .onEnd(handleTap),
      longPress: Gesture.LongPress()
        .runOnJS(true)
        .minDuration(LONG_PRESS_MS)
        .maxDistance(TAP_SLOP)
        .onStart(handleLongPressStart)
        .onEnd(handleLongPressEnd),
    }),
    [handleTap, handleLongPressStart, handleLongPressEnd],
  );
}
