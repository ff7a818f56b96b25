import type { Point } from '../../utils/geometry';
import { createPartialDerivative, findCommonZeros } from './commonZeros';
import type { CompiledPlot } from './compilePlot';
import { findRoots } from './findRoots';
import { findMarkedPoints, removeCoincidentPoints, type MarkedPoint } from './markedPoints';
import { traceZeroCurve, type Contour, type PlaneFunction } from './traceContour';
import { getVisibleInterval, type PlotFrame } from './viewport';

/** An implicit curve, as far as it is within one frame. */
export interface TracedCurve {
  readonly curveIndex: number;
  readonly evaluate: PlaneFunction;
  readonly contours: readonly Contour[];
}

/** In screen points. */
const TURNING_PROBE_DISTANCE = 2;

export function traceImplicitCurves(plot: CompiledPlot, frame: PlotFrame): TracedCurve[] {
  return plot.implicitFunctions.map((evaluate, index) => ({
    curveIndex: plot.functions.length + index,
    evaluate,
    contours: traceZeroCurve(evaluate, frame),
  }));
}

function listZerosOnCurve(curve: TracedCurve, other: PlaneFunction, scale: Point): Point[] {
  return curve.contours.flatMap((contour) =>
    findCommonZeros([curve.evaluate, other], contour, scale),
  );
}

/** At a turning point the tangent is level, and the curve is on one side of it. */
function listTurningPoints(curve: TracedCurve, scale: Point): MarkedPoint[] {
  const { evaluate, curveIndex } = curve;
  const offset = { x: TURNING_PROBE_DISTANCE / scale.x, y: TURNING_PROBE_DISTANCE / scale.y };
  const getHorizontalSlope = createPartialDerivative(evaluate, 'x', scale);
  return listZerosOnCurve(curve, getHorizontalSlope, scale).flatMap(({ x, y }) => {
    const [left, right, above, below] = [
      { x: x - offset.x, y },
      { x: x + offset.x, y },
      { x, y: y + offset.y },
      { x, y: y - offset.y },
    ].map((probe) => Math.sign(evaluate(probe)));
    if (!left || left !== right || above === below) return [];
    return { kind: left === above ? 'maximum' : 'minimum', curveIndex, x, y };
  });
}

function listImplicitPoints(curves: readonly TracedCurve[], frame: PlotFrame): MarkedPoint[] {
  return curves.flatMap((curve, index) => {
    const { evaluate, curveIndex } = curve;
    const intersections = curves
      .slice(index + 1)
      .flatMap((other) => listZerosOnCurve(curve, other.evaluate, frame.scale))
      .map((point): MarkedPoint => ({ kind: 'intersection', curveIndex, ...point }));
    const roots = findRoots((x) => evaluate({ x, y: 0 }), getVisibleInterval(frame, 'x')).map(
      (x): MarkedPoint => ({ kind: 'root', curveIndex, x, y: 0 }),
    );
    return [...intersections, ...roots, ...listTurningPoints(curve, frame.scale)];
  });
}

/** The marked points of the graphs and of the implicit `curves`, from left to right. */
export function findFramePoints(
  plot: CompiledPlot,
  curves: readonly TracedCurve[],
  frame: PlotFrame,
): MarkedPoint[] {
  const interval = getVisibleInterval(frame, 'x');
  const points = [...findMarkedPoints(plot, interval), ...listImplicitPoints(curves, frame)];
  return removeCoincidentPoints(points, interval);
}
