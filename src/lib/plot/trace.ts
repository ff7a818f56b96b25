import { clamp } from '../../utils/clamp';
import { findMinimum } from '../../utils/findMinimum';
import { getDistance, type Point } from '../../utils/geometry';
import { findCommonZero } from './commonZeros';
import type { CompiledPlot } from './compilePlot';
import { formatNumber } from './formatNumber';
import { getRoundStep } from './interval';
import type { MarkedPoint } from './markedPoints';
import type { TracedCurve } from './planePoints';
import { sampleCurve, sampleSequence, type Polyline } from './sampleCurve';
import { toPlanePoint, toScreenPoint, toScreenX, toScreenY, type PlotFrame } from './viewport';

/** A position on a curve. `y` is not finite where the curve has no real value. */
export interface TracePoint extends Point {
  readonly curveIndex: number;
  readonly kind?: MarkedPoint['kind'];
}

/** What is on the canvas. */
export interface PlotScene {
  readonly plot: CompiledPlot;
  readonly frame: PlotFrame;
  readonly tracedCurves: readonly TracedCurve[];
  readonly markedPoints: readonly MarkedPoint[];
}

/** In screen points. */
export const TOUCH_RADIUS = 28;
const SNAP_DISTANCE = 6;
const MIN_DIGIT_COUNT = 5;

function roundToStep(value: number, step: number): number {
  return Number((Math.round(value / step) * step).toPrecision(15));
}

/** The point of a graph above `screenX`: a marked point if one is close, or else a round position. */
function traceGraph(
  { plot, frame, markedPoints }: PlotScene,
  curveIndex: number,
  screenX: number,
): TracePoint {
  const evaluate = plot.functions[curveIndex];
  if (!evaluate) throw new RangeError(`traceGraph: no graph at curveIndex ${curveIndex}`);
  const getOffset = ({ x }: Point): number => Math.abs(toScreenX(frame, x) - screenX);
  const isOnCurve = (point: MarkedPoint): boolean =>
    point.curveIndex === curveIndex ||
    Math.abs(toScreenY(frame, evaluate(point.x)) - toScreenY(frame, point.y)) < 1;
  const marked = findMinimum(
    markedPoints.filter((point) => getOffset(point) <= SNAP_DISTANCE && isOnCurve(point)),
    getOffset,
  );
  if (marked) return { ...marked, curveIndex };
  const step = plot.isDiscrete ? 1 : getRoundStep(1 / frame.scale.x);
  const x = roundToStep(toPlanePoint(frame, { x: screenX, y: 0 }).x, step);
  return { curveIndex, x, y: evaluate(x) };
}

/** The point of the segment that is closest to `touch`. */
function projectOnSegment(touch: Point, start: Point, end: Point): Point {
  const direction = { x: end.x - start.x, y: end.y - start.y };
  const product = (touch.x - start.x) * direction.x + (touch.y - start.y) * direction.y;
  const fraction = clamp(product / (direction.x ** 2 + direction.y ** 2) || 0, 0, 1);
  return { x: start.x + fraction * direction.x, y: start.y + fraction * direction.y };
}

/** For each segment of `polylines`, its screen point that is closest to `touch`. */
function listProjections(polylines: readonly Polyline[], touch: Point): Point[] {
  return polylines.flatMap((polyline) =>
    polyline.map((end, index) => projectOnSegment(touch, polyline[index - 1] ?? end, end)),
  );
}

function listScreenContours({ contours }: TracedCurve, frame: PlotFrame): Polyline[] {
  return contours.map((contour) => contour.map((point) => toScreenPoint(frame, point)));
}

/** The curve's point nearest to `touch`: a marked point, or else one with a round coordinate. */
function traceImplicitCurve(
  { frame, markedPoints }: PlotScene,
  curve: TracedCurve,
  touch: Point,
): TracePoint | null {
  const { curveIndex, evaluate } = curve;
  const projections = listProjections(listScreenContours(curve, frame), touch);
  const nearest = findMinimum(projections, (point) => getDistance(point, touch));
  if (!nearest) return null;
  const marked = markedPoints.find(
    (point) => getDistance(toScreenPoint(frame, point), nearest) <= SNAP_DISTANCE,
  );
  if (marked) return { ...marked, curveIndex };
  const start = toPlanePoint(frame, nearest);
  const findRoundPoint = (axis: keyof Point): Point | null => {
    const coordinate = roundToStep(start[axis], getRoundStep(1 / frame.scale[axis]));
    return findCommonZero([evaluate, (point) => point[axis] - coordinate], start, frame.scale);
  };
  const point = findRoundPoint('x') ?? findRoundPoint('y');
  return point && { curveIndex, ...point };
}

/** The point of the curve `curveIndex` for a finger at the screen point `touch`, if it has one. */
export function traceCurve(scene: PlotScene, curveIndex: number, touch: Point): TracePoint | null {
  const curve = scene.tracedCurves.find((candidate) => candidate.curveIndex === curveIndex);
  return curve ? traceImplicitCurve(scene, curve, touch) : traceGraph(scene, curveIndex, touch.x);
}

/** What a tap at the screen point `touch` selects: a marked point, a point of a curve, or nothing. */
export function findTappedPoint(scene: PlotScene, touch: Point): TracePoint | null {
  const { plot, frame, tracedCurves, markedPoints } = scene;
  const getOffset = (point: Point): number => getDistance(toScreenPoint(frame, point), touch);
  const marked = findMinimum(markedPoints, getOffset);
  if (marked && getOffset(marked) <= TOUCH_RADIUS) return marked;

  const projections = [
    ...plot.functions.map((evaluate) =>
      plot.isDiscrete
        ? sampleSequence(evaluate, frame)
        : listProjections(sampleCurve(evaluate, frame), touch),
    ),
    ...tracedCurves.map((curve) => listProjections(listScreenContours(curve, frame), touch)),
  ].flatMap((points, curveIndex) => points.map((point) => ({ curveIndex, point })));
  const nearest = findMinimum(projections, ({ point }) => getDistance(point, touch));
  if (!nearest || getDistance(nearest.point, touch) > TOUCH_RADIUS) return null;
  return traceCurve(scene, nearest.curveIndex, nearest.point);
}

/** `(1.4142, 2)`, with more digits once the zoom resolves them. */
export function formatCoordinates({ x, y }: Point, scale: Point): string {
  const formatCoordinate = (value: number, pointsPerUnit: number): string => {
    const resolvedDigitCount = Math.ceil(Math.log10(Math.abs(value) * pointsPerUnit)) + 1;
    return formatNumber(value, Math.max(MIN_DIGIT_COUNT, resolvedDigitCount));
  };
  return `(${formatCoordinate(x, scale.x)}, ${Number.isFinite(y) ? formatCoordinate(y, scale.y) : 'undefined'})`;
}
