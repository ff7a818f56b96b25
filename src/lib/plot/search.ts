import type { Predicate } from './compileExpression';
import type { Interval } from './interval';
import type { RealFunction } from './realFunctions';

/** Enough to narrow an interval to the precision of a double. */
const BISECTION_COUNT = 60;
const GOLDEN_SECTION_COUNT = 80;
const GOLDEN_FRACTION = (3 - Math.sqrt(5)) / 2;

/** The last position where `holds` is true, on the way from `inside` (true) to `outside` (false). */
export function findBoundary(holds: Predicate, inside: number, outside: number): number {
  let [lastInside, firstOutside] = [inside, outside];
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middle = (lastInside + firstOutside) / 2;
    if (middle === lastInside || middle === firstOutside) break;
    if (holds(middle)) lastInside = middle;
    else firstOutside = middle;
  }
  return lastInside;
}

/** The end of the domain of `evaluate` between `inside` and `outside`. */
export function findDomainEdge(evaluate: RealFunction, inside: number, outside: number): number {
  return findBoundary((x) => Number.isFinite(evaluate(x)), inside, outside);
}

/** Golden-section search for a local minimum, from a `start` that is lower than both ends. */
export function findLocalMinimum(
  evaluate: RealFunction,
  interval: Interval,
  start: number,
): number {
  let { min, max } = interval;
  let best = start;
  let bestValue = evaluate(start);
  for (let count = 0; count < GOLDEN_SECTION_COUNT; count += 1) {
    const farEnd = best - min > max - best ? min : max;
    const probe = best + GOLDEN_FRACTION * (farEnd - best);
    const probeValue = evaluate(probe);
    const isLower = probeValue < bestValue;
    const newEnd = isLower ? best : probe;
    if (isLower) [best, bestValue] = [probe, probeValue];
    if (newEnd < best) min = newEnd;
    else max = newEnd;
  }
  return best;
}
