import type { Point } from '../../utils/geometry';
import type { CompiledPlot, Crossing } from './compilePlot';
import { findHoles } from './findHoles';
import { findRoots, findTurningPoints, type TurningPoint } from './findRoots';
import type { Interval } from './interval';
import type { RealFunction } from './realFunctions';

export interface MarkedPoint extends Point {
  readonly kind: Crossing['kind'] | TurningPoint['kind'] | 'hole';
  readonly curveIndex: number;
}

/** Of the kinds that one point has, it is marked as the first. */
const KIND_ORDER = ['hole', 'intersection', 'root', 'maximum', 'minimum'];
/** Points closer than this, relative to the interval and to their height, are the same point. */
const COINCIDENCE_TOLERANCE = 1e-6;
/** The relative error of a position that bisection found. */
const POSITION_ERROR = 1e-13;

/** The height at `x`, or 0 if the error in `x` accounts for all of it, as in `sin(3.14159…)`. */
function getHeight(evaluate: RealFunction, x: number): number {
  const y = evaluate(x);
  const errors = [-POSITION_ERROR, POSITION_ERROR].map((error) => evaluate(x * (1 + error)) - y);
  return errors.some((error) => Math.abs(error) > Math.abs(y)) && Math.abs(y) < 1e-6 ? 0 : y;
}

function listCurvePoints(plot: CompiledPlot, interval: Interval): MarkedPoint[] {
  return plot.functions.flatMap((evaluate, curveIndex) => {
    const crossings = plot.crossings
      .filter((crossing) => crossing.curveIndex === curveIndex)
      .flatMap(({ kind, getDifference }) =>
        findRoots(getDifference, interval).map((x) => ({ kind, x })),
      );
    const turningPoints = plot.marksTurningPoints ? findTurningPoints(evaluate, interval) : [];
    const holes = findHoles(evaluate, plot.exclusions[curveIndex] ?? [], interval);
    return [
      ...holes.map((point): MarkedPoint => ({ kind: 'hole', curveIndex, ...point })),
      ...[...crossings, ...turningPoints].map(({ kind, x }) => ({
        kind,
        curveIndex,
        x,
        y: kind === 'root' ? 0 : getHeight(evaluate, x),
      })),
    ];
  });
}

/** Keeps one point for each position, and sorts them from left to right. */
export function removeCoincidentPoints(points: MarkedPoint[], interval: Interval): MarkedPoint[] {
  const areCoincident = (first: Point, second: Point): boolean =>
    Math.abs(first.x - second.x) <= COINCIDENCE_TOLERANCE * (interval.max - interval.min) &&
    Math.abs(first.y - second.y) <= COINCIDENCE_TOLERANCE * Math.max(1, Math.abs(first.y));
  return [...points]
    .sort((first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind))
    .filter((point, index, all) => all.findIndex((other) => areCoincident(point, other)) === index)
    .sort((first, second) => first.x - second.x || first.y - second.y);
}

/** The graphs' roots, intersections, turning points and holes above `interval`, from left to right. */
export function findMarkedPoints(plot: CompiledPlot, interval: Interval): MarkedPoint[] {
  const points = listCurvePoints(plot, interval).filter(
    ({ x }) => !plot.isDiscrete || Number.isInteger(x),
  );
  return removeCoincidentPoints(points, interval);
}
