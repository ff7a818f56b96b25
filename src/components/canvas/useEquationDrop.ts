import { use, useImperativeHandle, useState, type RefObject } from 'react';
import type { View } from 'react-native';
import {
  createDropCall,
  findNearestEquation,
  listDrawnEquations,
  previewDrop,
  type DraggedEquation,
  type DrawnEquation,
  type DropResult,
} from '../../lib/dragging/equationDrop';
import type { Expression } from '../../lib/expression/expression';
import type { OperationCall } from '../../lib/operations/operation';
import type { FormulaLayout } from '../../lib/typeset/layout';
import { createOperationTask } from '../../services/algebra/algebraTask';
import { getOperationTarget } from '../../services/store/operationTarget';
import type { Box, Point } from '../../utils/geometry';
import { useServices, useStores } from '../app/AppContext';
import { sizes } from '../ui/tokens';
import { convertToEm } from './canvasMetrics';
import { LineDragContext } from './LineDragArea';
import type { CanvasActions } from './useCanvasActions';

export interface EquationDrop extends DrawnEquation {
  readonly call: OperationCall;
  readonly result: DropResult;
}

/** Points are on the canvas. Each method returns whether `point` is on an equation that takes it. */
export interface EquationDropTarget {
  hover(dragged: DraggedEquation, point: Point): boolean;
  /** Ends the drag. `isReleased` is false if the system cancelled the touch. */
  end(dragged: DraggedEquation, point: Point, isReleased: boolean): boolean;
}

interface EquationDropOptions {
  expression: Expression;
  layout: FormulaLayout;
  actions: CanvasActions;
  canvasRef: RefObject<View | null>;
  getFormulaBox: () => Box;
}

/** Makes the equations of the current line drop targets. A result is computed once per equation. */
export function useEquationDrop(options: EquationDropOptions): {
  drop: EquationDrop | null;
  dropTarget: EquationDropTarget;
} {
  const { expression, layout, actions, canvasRef, getFormulaBox } = options;
  const { editor, algebra } = useStores();
  const { haptics } = useServices();
  const [drop, setDrop] = useState<EquationDrop | null>(null);

  function findEquation(point: Point): DrawnEquation | undefined {
    const box = getFormulaBox();
    const distance = Math.max(box.y - point.y, point.y - box.y - box.height);
    if (distance > sizes.touchTarget / 2) return undefined;
    const equations = listDrawnEquations(expression, layout);
    return findNearestEquation(equations, convertToEm(point, box, layout).y);
  }

  function findDrop(dragged: DraggedEquation, point: Point): EquationDrop | null {
    const equation = findEquation(point);
    if (!equation || (dragged.kind === 'system' && dragged.path === equation.path)) return null;
    const { path } = equation;
    if (path === drop?.path) return drop;
    const target = getOperationTarget({ ...editor.getState(), selection: { path } });
    const call = createDropCall(dragged, path);
    return target && { ...equation, call, result: previewDrop(target, call) };
  }

  function applyDrop({ path, call, result }: EquationDrop, { kind }: DraggedEquation): void {
    if (!result.ok) return actions.applyEdit(result);
    // Only the call for an earlier equation takes its destination from the selection.
    const selection = kind === 'earlier' && path !== '' ? { path } : null;
    if (actions.select(selection)) void algebra.getState().runTask(createOperationTask(call));
  }

  const dropTarget: EquationDropTarget = {
    hover(dragged, point) {
      const nextDrop = findDrop(dragged, point);
      if (nextDrop && nextDrop !== drop) haptics.signalSelection();
      setDrop(nextDrop);
      return nextDrop !== null;
    },
    end(dragged, point, isReleased) {
      const finalDrop = isReleased ? findDrop(dragged, point) : null;
      setDrop(null);
      if (finalDrop) applyDrop(finalDrop, dragged);
      return finalDrop !== null;
    },
  };

  function locateOnCanvas(windowPoint: Point, onLocate: (point: Point) => void): void {
    canvasRef.current?.measureInWindow((x, y) =>
      onLocate({ x: windowPoint.x - x, y: windowPoint.y - y }),
    );
  }

  useImperativeHandle(use(LineDragContext)?.dropTargetRef, () => ({
    hover: (equation, windowPoint) =>
      locateOnCanvas(windowPoint, (point) =>
        dropTarget.hover({ kind: 'earlier', equation }, point),
      ),
    end: (equation, windowPoint, isReleased) =>
      locateOnCanvas(windowPoint, (point) =>
        dropTarget.end({ kind: 'earlier', equation }, point, isReleased),
      ),
  }));

  return { drop, dropTarget };
}
