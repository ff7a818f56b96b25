import { useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import type { Caret } from '../../lib/edits/caret';
import { findNearestCaret, getCaretBox } from '../../lib/edits/caretGeometry';
import { findDraggedPart } from '../../lib/dragging/draggedPart';
import type { EditResult } from '../../lib/edits/editResult';
import { listDropTargets, moveSelection } from '../../lib/dragging/moves';
import type { Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getLayoutBounds, type FormulaLayout } from '../../lib/typeset/layout';
import { getRegionBoxes } from '../../lib/typeset/regions';
import { findMinimum } from '../../utils/findMinimum';
import {
  getDistanceToBox,
  growBox,
  padBox,
  scaleBox,
  type Box,
  type Point,
} from '../../utils/geometry';
import { useServices, useStores } from '../app/AppContext';
import { sizes, spacing } from '../ui/tokens';
import { useDragGesture, type DragAreas } from './useDragGesture';

export interface Drag {
  readonly root: Expression;
  readonly part: Selection;
  readonly targets: readonly Caret[];
  /** Null while dropping would change nothing. */
  readonly drop: { readonly target: Caret; readonly box: Box; readonly result: EditResult } | null;
}

interface PartDragOptions {
  expression: Expression;
  layout: FormulaLayout;
  selection: Selection | null;
  isEnabled: boolean;
  /** A wider selection or formula is not draggable, so that it can still be panned. */
  maxWidth: number;
  getFormulaBox: () => Box;
  onDrop: (result: EditResult) => void;
}

/** A drop farther than this many points from the formula cancels the drag. */
const CANCEL_DISTANCE = 110;

/** Drags the selection, or the term under the finger. A result is computed once per drop target. */
export function usePartDrag(options: PartDragOptions): {
  gesture: PanGesture;
  offset: SharedValue<Point>;
  drag: Drag | null;
} {
  const { expression, layout, selection, isEnabled, maxWidth, getFormulaBox, onDrop } = options;
  const { editor } = useStores();
  const { haptics } = useServices();
  const [lastDrag, setDrag] = useState<Drag | null>(null);
  const drag = lastDrag?.root === expression ? lastDrag : null;

  function convertToEm({ x, y }: Point): Point {
    const box = getFormulaBox();
    const fontSize = box.width / layout.width;
    return { x: (x - box.x) / fontSize, y: (y - box.y) / fontSize };
  }

  function getSelectionArea(): Box | null {
    if (!selection || listDropTargets(expression, selection).length === 0) return null;
    const formulaBox = getFormulaBox();
    const [region, ...otherRegions] = getRegionBoxes(layout, selection);
    const box = region && scaleBox(region, formulaBox.width / layout.width);
    if (!box || otherRegions.length > 0 || box.width > maxWidth) return null;
    return growBox({ ...box, x: formulaBox.x + box.x, y: formulaBox.y + box.y }, sizes.touchTarget);
  }

  function startDrag(start: Point): Drag | null {
    const selectionArea = getSelectionArea();
    const point = convertToEm(start);
    const glyph = findMinimum(
      layout.glyphs.filter(({ operatorIndex }) => operatorIndex === null),
      ({ box }) => getDistanceToBox(point, box),
    );
    const isOnSelection = selectionArea && getDistanceToBox(start, selectionArea) === 0;
    const part = isOnSelection ? selection : glyph && findDraggedPart(expression, glyph.path);
    if (!part) return null;
    return { root: expression, part, targets: listDropTargets(expression, part), drop: null };
  }

  function findDrop({ part, targets, drop }: Drag, canvasPoint: Point): Drag['drop'] {
    const point = convertToEm(canvasPoint);
    const fontSize = getFormulaBox().width / layout.width;
    const distance = getDistanceToBox(point, getLayoutBounds(layout)) * fontSize;
    const target = findNearestCaret(expression, layout, targets, point);
    if (!target || distance > CANCEL_DISTANCE) return null;
    if (target === drop?.target) return drop;
    const result = moveSelection(expression, part, target, editor.getState().line.symbols);
    return result && { target, result, box: getCaretBox(expression, layout, target) };
  }

  const getAreas = useLatestCallback((): DragAreas => {
    const box = getFormulaBox();
    const doesFit = box.width < maxWidth + 1;
    return {
      selection: isEnabled ? getSelectionArea() : null,
      formula: isEnabled && doesFit ? padBox(box, spacing.md, spacing.md) : null,
    };
  });

  const onMove = useLatestCallback((start: Point, point: Point) => {
    const current = drag ?? startDrag(start);
    const drop = current && findDrop(current, point);
    if (!current || drop === drag?.drop) return;
    haptics.signalSelection();
    setDrag({ ...current, drop });
  });

  const onEnd = useLatestCallback((start: Point, point: Point, isReleased: boolean) => {
    const current = drag ?? startDrag(start);
    const result = isReleased && current && findDrop(current, point)?.result;
    setDrag(null);
    if (result) onDrop(result.ok ? { ...result, selection: null } : result);
  });

  return { ...useDragGesture({ getAreas, onMove, onEnd }), drag };
}
