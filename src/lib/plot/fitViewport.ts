import type { Size } from '../../utils/geometry';
import type { CompiledPlot } from './compilePlot';
import { fitPlaneViewport } from './fitPlaneViewport';
import {
  getBounds,
  getCenter,
  getLength,
  isInInterval,
  listMultiples,
  widenInterval,
  type Interval,
} from './interval';
import { findMarkedPoints, type MarkedPoint } from './markedPoints';
import type { PlotViewport } from './viewport';

/** Half the widths of the intervals about the origin that are searched, narrowest first. */
const SEARCH_RADII = [10, 100, 1e3, 1e4, 1e6];
const PREFERRED_WIDTH = 8;
const MAX_GAP_RATIO = 1.5;
const MAX_FRAMED_POINT_COUNT = 7;
const DEFAULT_INTERVAL: Interval = { min: -5, max: 5 };
const SEQUENCE_INTERVAL: Interval = { min: -2, max: 12 };
const HEIGHT_SAMPLE_COUNT = 100;
/** The fraction of heights that is left out at each end, so that a pole does not flatten the rest. */
const OUTLIER_FRACTION = 0.1;
/** Both axes get the same scale if the ratio of the vertical to the horizontal one is in here. */
const EQUALIZED_SCALE_RATIOS: Interval = { min: 0.6, max: 7 };
/** Of the window's content, on each side. */
const MARGIN_FRACTION = 0.3;
/** Heights that differ by less than this fraction are those of a constant. */
const CONSTANT_TOLERANCE = 1e-9;
const MAX_HEIGHT = 1e30;

/** Extends `interval` to the axis, unless that would make it over four times as long. */
function includeNearbyAxis(interval: Interval): Interval {
  const extended = getBounds([interval.min, interval.max, 0]);
  const isSingleValue = getLength(interval) <= CONSTANT_TOLERANCE * getLength(extended);
  const isNearby = isSingleValue || getLength(extended) <= 4 * getLength(interval);
  return isNearby ? extended : interval;
}

/** Whether two sides coincide. Far from the origin, only rounding error would tell them apart. */
function hasIdentity(plot: CompiledPlot): boolean {
  const positions = listPositions(plot, DEFAULT_INTERVAL);
  return plot.crossings.some(
    ({ getDifference }) =>
      positions.filter((x) => getDifference(x) === 0).length > positions.length / 2,
  );
}

function isEvenlySpaced(points: readonly MarkedPoint[]): boolean {
  const gaps = points.slice(1).map(({ x }, index) => x - (points[index]?.x ?? x));
  const { min, max } = getBounds(gaps);
  return max < MAX_GAP_RATIO * min;
}

/** The marked points nearest to the origin, from the first search that finds a crossing. */
function findFramedPoints(plot: CompiledPlot): MarkedPoint[] {
  let points: MarkedPoint[] = [];
  for (const radius of hasIdentity(plot) ? SEARCH_RADII.slice(0, 1) : SEARCH_RADII) {
    const found = findMarkedPoints(plot, { min: -radius, max: radius });
    const hasCrossing = found.some(({ kind }) => kind === 'root' || kind === 'intersection');
    if (hasCrossing || points.length === 0) points = found;
    if (hasCrossing || points.length >= MAX_FRAMED_POINT_COUNT) break;
  }
  // A periodic curve has more points than fit, and a few periods show it best.
  const central = points.filter(({ x }) => isInInterval(DEFAULT_INTERVAL, x));
  const isPeriodic =
    points.length >= MAX_FRAMED_POINT_COUNT && central.length > 2 && isEvenlySpaced(points);
  return (isPeriodic ? central : points)
    .filter(({ y }) => Math.abs(y) < MAX_HEIGHT)
    .sort((first, second) => Math.abs(first.x) - Math.abs(second.x))
    .slice(0, MAX_FRAMED_POINT_COUNT);
}

function listPositions({ isDiscrete }: CompiledPlot, interval: Interval): number[] {
  const step = getLength(interval) / HEIGHT_SAMPLE_COUNT;
  return listMultiples(interval, isDiscrete ? Math.ceil(step) : step);
}

/** The default interval, or else the first part of the axis above which a curve is defined. */
function findDefinedInterval(plot: CompiledPlot): Interval {
  const preferred = plot.isDiscrete ? SEQUENCE_INTERVAL : DEFAULT_INTERVAL;
  const isDefined = (x: number): boolean =>
    plot.functions.some((evaluate) => Number.isFinite(evaluate(x)));
  const searched = SEARCH_RADII.map((radius) => ({ min: -radius, max: radius }));
  const intervals = [preferred, ...searched];
  return intervals.find((interval) => listPositions(plot, interval).some(isDefined)) ?? preferred;
}

function fitHorizontally(plot: CompiledPlot, points: readonly MarkedPoint[]): Interval {
  if (points.length === 0) return findDefinedInterval(plot);
  const bounds = includeNearbyAxis(getBounds(points.map(({ x }) => x)));
  const length = getLength(bounds);
  if (length === 0) return findDefinedInterval(plot);
  // Several points that are close together show the scale of the curve, which one point does not.
  const hasOwnScale = points.length > 1 && !plot.isDiscrete;
  const minimumWidth = hasOwnScale ? Math.min(PREFERRED_WIDTH, 2.5 * length) : PREFERRED_WIDTH;
  return widenInterval(bounds, Math.max(MARGIN_FRACTION * length, (minimumWidth - length) / 2));
}

function listTypicalHeights(plot: CompiledPlot, interval: Interval): number[] {
  return plot.functions.flatMap((evaluate) => {
    const heights = listPositions(plot, interval)
      .map((x) => evaluate(x))
      .filter((y) => Math.abs(y) < MAX_HEIGHT)
      .sort((first, second) => first - second);
    const outlierCount = Math.floor(heights.length * OUTLIER_FRACTION);
    return heights.slice(outlierCount, heights.length - outlierCount);
  });
}

function fitVertically(
  plot: CompiledPlot,
  points: readonly MarkedPoint[],
  horizontal: Interval,
): Interval {
  const pointHeights = points.map(({ y }) => y);
  const pointBounds = getBounds([0, ...pointHeights]);
  // Steep branches leave the window, so that the marked points stay apart.
  const maxMargin = getLength(pointBounds) > 0 ? 2 * getLength(pointBounds) : Infinity;
  const limits = widenInterval(pointBounds, Math.max(maxMargin, getLength(horizontal)));
  const heights = [
    ...pointHeights,
    ...listTypicalHeights(plot, horizontal).filter((y) => isInInterval(limits, y)),
  ];
  const bounds = includeNearbyAxis(getBounds(heights.length > 0 ? heights : [0]));
  return widenInterval(bounds, MARGIN_FRACTION * getLength(bounds) || getLength(horizontal) / 2);
}

/** A first window that shows the marked points nearest to the origin, and the curves around them. */
export function fitViewport(plot: CompiledPlot, { width, height }: Size): PlotViewport {
  if (plot.implicitFunctions.length > 0) return fitPlaneViewport(plot, { width, height });
  const points = findFramedPoints(plot);
  const horizontal = fitHorizontally(plot, points);
  const vertical = fitVertically(plot, points, horizontal);
  const scale = { x: width / getLength(horizontal), y: height / getLength(vertical) };
  const commonScale = Math.min(scale.x, scale.y);
  const hasSimilarScales = isInInterval(EQUALIZED_SCALE_RATIOS, scale.y / scale.x);
  return {
    center: { x: getCenter(horizontal), y: getCenter(vertical) },
    scale: hasSimilarScales ? { x: commonScale, y: commonScale } : scale,
  };
}
