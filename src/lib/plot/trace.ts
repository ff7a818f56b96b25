import { clamp } from '../../utils/clamp';
import { findMinimum } from '../../utils/findMinimum';
import { getDistance, type Point } from '../../utils/geometry';
import type { CompiledPlot } from './compilePlot';
import { formatNumber } from './formatNumber';
import { getRoundStep } from './interval';
import type { MarkedPoint } from './markedPoints';
import { sampleCurve, sampleSequence } from './sampleCurve';
import { toPlanePoint, toScreenPoint, toScreenX, toScreenY, type PlotFrame } from './viewport';

/** A position on a curve. `y` is not finite where the curve has no real value. */
export interface TracePoint extends Point {
  readonly curveIndex: number;
  readonly kind?: MarkedPoint['kind'];
}

/** In screen points. */
export const TOUCH_RADIUS = 28;
const SNAP_DISTANCE = 6;
const MIN_DIGIT_COUNT = 5;

/** The point of a curve above `screenX`: a marked point if one is close, or else a round position. */
export function traceCurve(
  plot: CompiledPlot,
  frame: PlotFrame,
  markedPoints: readonly MarkedPoint[],
  { curveIndex, screenX }: { curveIndex: number; screenX: number },
): TracePoint {
  const evaluate = plot.functions[curveIndex];
  if (!evaluate) throw new RangeError(`traceCurve: no curve at curveIndex ${curveIndex}`);
  const getOffset = ({ x }: Point): number => Math.abs(toScreenX(frame, x) - screenX);
  const isOnCurve = ({ x, y }: Point): boolean =>
    Math.abs(toScreenY(frame, evaluate(x)) - toScreenY(frame, y)) < 1;
  const marked = findMinimum(
    markedPoints.filter((point) => getOffset(point) <= SNAP_DISTANCE && isOnCurve(point)),
    getOffset,
  );
  if (marked) return { ...marked, curveIndex };
  const step = plot.isDiscrete ? 1 : getRoundStep(1 / frame.scale.x);
  const multiple = Math.round(toPlanePoint(frame, { x: screenX, y: 0 }).x / step) * step;
  const x = Number(multiple.toPrecision(15));
  return { curveIndex, x, y: evaluate(x) };
}

/** The point of the segment that is closest to `touch`. */
function projectOnSegment(touch: Point, start: Point, end: Point): Point {
  const direction = { x: end.x - start.x, y: end.y - start.y };
  const product = (touch.x - start.x) * direction.x + (touch.y - start.y) * direction.y;
  const fraction = clamp(product / (direction.x ** 2 + direction.y ** 2) || 0, 0, 1);
  return { x: start.x + fraction * direction.x, y: start.y + fraction * direction.y };
}

/** What a tap at the screen point `touch` selects: a marked point, a point of a curve, or nothing. */
export function findTappedPoint(
  plot: CompiledPlot,
  frame: PlotFrame,
  markedPoints: readonly MarkedPoint[],
  touch: Point,
): TracePoint | null {
  const getOffset = (point: Point): number => getDistance(toScreenPoint(frame, point), touch);
  const marked = findMinimum(markedPoints, getOffset);
  if (marked && getOffset(marked) <= TOUCH_RADIUS) return marked;

  const projections = plot.functions.flatMap((evaluate, curveIndex) =>
    (plot.isDiscrete
      ? sampleSequence(evaluate, frame)
      : sampleCurve(evaluate, frame).flatMap((polyline) =>
          polyline.map((end, index) => projectOnSegment(touch, polyline[index - 1] ?? end, end)),
        )
    ).map((point) => ({ curveIndex, screenX: point.x, distance: getDistance(point, touch) })),
  );
  const nearest = findMinimum(projections, ({ distance }) => distance);
  if (!nearest || nearest.distance > TOUCH_RADIUS) return null;
  return traceCurve(plot, frame, markedPoints, nearest);
}

/** `(1.4142, 2)`, with more digits once the zoom resolves them. */
export function formatCoordinates({ x, y }: Point, scale: Point): string {
  const formatCoordinate = (value: number, pointsPerUnit: number): string => {
    const resolvedDigitCount = Math.ceil(Math.log10(Math.abs(value) * pointsPerUnit)) + 1;
    return formatNumber(value, Math.max(MIN_DIGIT_COUNT, resolvedDigitCount));
  };
  return `(${formatCoordinate(x, scale.x)}, ${Number.isFinite(y) ? formatCoordinate(y, scale.y) : 'undefined'})`;
}
