import { useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import type { Caret } from '../../lib/edits/caret';
import { findNearestCaret, getCaretBox } from '../../lib/edits/caretGeometry';
import { findDraggedPart } from '../../lib/dragging/draggedPart';
import { findSystemEquationPath, type DraggedEquation } from '../../lib/dragging/equationDrop';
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
import { convertToEm } from './canvasMetrics';
import { useDragGesture, type DragAreas, type DragGesture } from './useDragGesture';
import type { EquationDropTarget } from './useEquationDrop';

export interface Drag {
  readonly root: Expression;
  readonly part: Selection;
  readonly targets: readonly Caret[];
  /** The equation of a system that has `part`. On another equation, the drag substitutes it. */
  readonly equation: Extract<DraggedEquation, { kind: 'system' }> | null;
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
  equationTarget: EquationDropTarget;
  onDrop: (result: EditResult) => void;
}

/** A drop farther than this many points from the formula cancels the drag. */
const CANCEL_DISTANCE = 110;

/** Drags the selection, or the term under the finger. A result is computed once per drop target. */
export function usePartDrag(options: PartDragOptions): DragGesture & { drag: Drag | null } {
  const { expression, layout, selection, isEnabled, maxWidth } = options;
  const { getFormulaBox, equationTarget, onDrop } = options;
  const { editor } = useStores();
  const { haptics } = useServices();
  const [lastDrag, setDrag] = useState<Drag | null>(null);
  const drag = lastDrag?.root === expression ? lastDrag : null;

  function createDrag(part: Selection): Drag | null {
    const targets = listDropTargets(expression, part);
    const path = findSystemEquationPath(expression, part.path);
    const equation = path === null ? null : ({ kind: 'system', path } as const);
    const canMove = targets.length > 0 || equation !== null;
    return canMove ? { root: expression, part, targets, equation, drop: null } : null;
  }

  function getSelectionArea(): Box | null {
    if (!selection || !createDrag(selection)) return null;
    const formulaBox = getFormulaBox();
    const [region, ...otherRegions] = getRegionBoxes(layout, selection);
    const box = region && scaleBox(region, formulaBox.width / layout.width);
    if (!box || otherRegions.length > 0 || box.width > maxWidth) return null;
    return growBox({ ...box, x: formulaBox.x + box.x, y: formulaBox.y + box.y }, sizes.touchTarget);
  }

  function startDrag(start: Point): Drag | null {
    const selectionArea = getSelectionArea();
    const point = convertToEm(start, getFormulaBox(), layout);
    const glyph = findMinimum(
      layout.glyphs.filter(({ operatorIndex }) => operatorIndex === null),
      ({ box }) => getDistanceToBox(point, box),
    );
    const isOnSelection = selectionArea && getDistanceToBox(start, selectionArea) === 0;
    const part = isOnSelection ? selection : glyph && findDraggedPart(expression, glyph.path);
    return part ? createDrag(part) : null;
  }

  function findDrop({ part, targets, drop }: Drag, canvasPoint: Point): Drag['drop'] {
    const point = convertToEm(canvasPoint, getFormulaBox(), layout);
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
    if (!current) return;
    const isOnEquation = current.equation && equationTarget.hover(current.equation, point);
    const drop = isOnEquation ? null : findDrop(current, point);
    if (drop === drag?.drop) return;
    haptics.signalSelection();
    setDrag({ ...current, drop });
  });

  const onEnd = useLatestCallback((start: Point, point: Point, isReleased: boolean) => {
    const current = drag ?? startDrag(start);
    setDrag(null);
    const equation = current?.equation;
    if (equation && equationTarget.end(equation, point, isReleased)) return;
    const result = isReleased && current && findDrop(current, point)?.result;
    if (result) onDrop(result.ok ? { ...result, selection: null } : result);
  });

  return { ...useDragGesture({ getAreas, onMove, onEnd }), drag };
}
