import type { Point } from '../../utils/geometry';
import { findRoots } from './findRoots';
import { getBounds, getLength, type Interval } from './interval';
import type { RealFunction } from './realFunctions';

/** The distances of the probes from a hole, as fractions of the searched interval. */
const NEAR_PROBE_FRACTION = 2e-5;
const FAR_PROBE_FRACTION = 1e-3;
/** Towards a hole the values close in by at least this factor, and towards a pole or jump not. */
const MAX_SPREAD_RATIO = 0.5;
const ROUNDING_TOLERANCE = 1e-9;
const HEIGHT_DIGIT_COUNT = 6;

/** The limit of `evaluate` at `x`, or null if it has no finite one from both sides. */
function findLimit(evaluate: RealFunction, x: number, intervalLength: number): number | null {
  const listProbes = (fraction: number): number[] =>
    [-1, 1, -2, 2].map((multiple) => evaluate(x + multiple * fraction * intervalLength));
  const nearProbes = listProbes(NEAR_PROBE_FRACTION);
  const [left = NaN, right = NaN, outerLeft = NaN, outerRight = NaN] = nearProbes;
  const limit = left + right - (outerLeft + outerRight) / 2;
  const spread = getLength(getBounds(nearProbes));
  const farSpread = getLength(getBounds(listProbes(FAR_PROBE_FRACTION)));
  if (!(spread <= MAX_SPREAD_RATIO * farSpread + ROUNDING_TOLERANCE * Math.abs(limit))) return null;
  return Math.abs(limit) <= spread ? 0 : Number(limit.toPrecision(HEIGHT_DIGIT_COUNT));
}

/** The removable holes of `evaluate`, which is undefined at each zero of a function in `exclusions`. */
export function findHoles(
  evaluate: RealFunction,
  exclusions: readonly RealFunction[],
  interval: Interval,
): Point[] {
  return exclusions
    .flatMap((exclusion) => findRoots(exclusion, interval))
    .flatMap((x) => {
      const y = findLimit(evaluate, x, getLength(interval));
      return y === null ? [] : { x, y };
    });
}
