import type { Point } from '../../utils/geometry';
import {
  getRoundStep,
  isInInterval,
  listMultiples,
  widenInterval,
  type Interval,
} from './interval';
import type { RealFunction } from './realFunctions';
import { findBoundary, findDomainEdge, findLocalMinimum } from './search';

export interface TurningPoint {
  readonly kind: 'maximum' | 'minimum';
  readonly x: number;
}

interface SampleTriple {
  readonly previous: Point;
  readonly current: Point;
  readonly next: Point;
}

const MAX_SAMPLE_COUNT = 600;
/** Positions that differ by less than this, relative to their size, differ only by rounding. */
const ROUNDING_TOLERANCE = 1e-13;
/** How far from a candidate the function is probed, relative to the candidate's size. */
const PROBE_DISTANCE = 1e-6;
/** At a root, the value is at most this fraction of the values at the probes. */
const MAX_ROOT_RATIO = 0.1;
/** At a turning point, the change up to the probes is at most this fraction of that over a step. */
const MAX_TURNING_RATIO = 0.2;
/** In steps. They are irregular, so that they do not all meet the roots of a periodic function. */
const PLATEAU_PROBE_OFFSETS = [-7.73, -3.19, -1.31, -0.37, 0.41, 1.27, 3.07, 7.39];
const MAX_SNAPPED_DIGIT_COUNT = 7;

function getSampleStep({ min, max }: Interval): number {
  return getRoundStep((max - min) / MAX_SAMPLE_COUNT);
}

function listSampleTriples(evaluate: RealFunction, interval: Interval): SampleTriple[] {
  const step = getSampleStep(interval);
  const positions = listMultiples(widenInterval(interval, 2 * step), step);
  const samples = positions.map((x) => ({ x, y: evaluate(x) }));
  return samples.flatMap((current, index) => {
    const previous = samples[index - 1];
    const next = samples[index + 1];
    return previous && next ? { previous, current, next } : [];
  });
}

/** The function's values just left and just right of `x`. */
function probeValues(evaluate: RealFunction, x: number, step: number): number[] {
  const distance = Math.min(PROBE_DISTANCE * Math.max(Math.abs(x), step), step / 100);
  return [evaluate(x - distance), evaluate(x + distance)];
}

/** The shortest decimal within `step` of `x` that `isEquivalent` accepts, or else `x`. */
function snapToDecimal(x: number, step: number, isEquivalent: (x: number) => boolean): number {
  const exponent = Math.floor(Math.log10(step));
  for (let digitCount = 0; digitCount <= MAX_SNAPPED_DIGIT_COUNT; digitCount += 1) {
    const unitExponent = exponent - digitCount;
    const decimal = Number(`${Math.round(x / 10 ** unitExponent)}e${unitExponent}`);
    const isRounding = Math.abs(decimal - x) <= ROUNDING_TOLERANCE * Math.max(Math.abs(x), step);
    if (isRounding || isEquivalent(decimal)) return decimal;
  }
  return x;
}

function isHole(evaluate: RealFunction, x: number, step: number): boolean {
  return Number.isNaN(evaluate(x)) && probeValues(evaluate, x, step).every(Number.isFinite);
}

/** Whether the function is constant around `x` but for rounding, as an identity's sides differ. */
function isPlateau(evaluate: RealFunction, x: number, step: number): boolean {
  const value = evaluate(x);
  const levelProbes = PLATEAU_PROBE_OFFSETS.map((offset) => evaluate(x + offset * step)).filter(
    (probe) => probe === 0 || Math.abs(probe - value) <= ROUNDING_TOLERANCE * Math.abs(value),
  );
  return levelProbes.length > 1;
}

function findSignChange(evaluate: RealFunction, start: number, end: number): number {
  const startSign = Math.sign(evaluate(start));
  return findBoundary((x) => Math.sign(evaluate(x)) !== startSign, end, start);
}

/** Where the function changes sign, touches the axis or ends. Poles and jumps are among them. */
function listRootCandidates(evaluate: RealFunction, triple: SampleTriple): number[] {
  const { previous, current, next } = triple;
  if (!Number.isFinite(current.y)) return [];
  if (current.y === 0) return previous.y !== 0 && next.y !== 0 ? [current.x] : [];

  const sign = Math.sign(current.y);
  const candidates = [previous, next]
    .filter(({ y }) => !Number.isFinite(y))
    .flatMap(({ x }) => {
      const edge = findDomainEdge(evaluate, current.x, x);
      return sign * evaluate(edge) < 0 ? findSignChange(evaluate, current.x, edge) : edge;
    });
  if (sign * next.y < 0) candidates.push(findSignChange(evaluate, current.x, next.x));

  if (sign * current.y < sign * previous.y && sign * current.y <= sign * next.y) {
    const interval = { min: previous.x, max: next.x };
    const closest = findLocalMinimum((x) => sign * evaluate(x), interval, current.x);
    if (sign * evaluate(closest) >= 0) return [closest];
    return [previous.x, next.x].map((end) => findSignChange(evaluate, end, closest));
  }
  return candidates;
}

/** At a pole or a jump, the value is no smaller than the values next to it. */
function isRoot(evaluate: RealFunction, x: number, step: number): boolean {
  const magnitude = Math.abs(evaluate(x));
  const probes = probeValues(evaluate, x, step).filter(Number.isFinite);
  const isSmall = (probe: number): boolean => magnitude < MAX_ROOT_RATIO * Math.abs(probe);
  return magnitude === 0 || (probes.length > 0 && probes.every(isSmall));
}

/** The isolated zeros of `evaluate` in `interval`, including those where it only touches the axis. */
export function findRoots(evaluate: RealFunction, interval: Interval): number[] {
  const step = getSampleStep(interval);
  return listSampleTriples(evaluate, interval)
    .flatMap((triple) => listRootCandidates(evaluate, triple))
    .map((candidate) => {
      // Around a multiple root, a whole interval evaluates to zero.
      const isZero = evaluate(candidate) === 0;
      const isEquivalent = (x: number): boolean => evaluate(x) === 0 || isHole(evaluate, x, step);
      return snapToDecimal(candidate, step, (x) => isZero && isEquivalent(x));
    })
    .filter((x) => isInInterval(interval, x) && isRoot(evaluate, x, step))
    .filter((x) => !isPlateau(evaluate, x, step));
}

function findTurningPoint(evaluate: RealFunction, triple: SampleTriple): TurningPoint | null {
  const { previous, current, next } = triple;
  const sign = Math.sign(previous.y - current.y);
  const rise = Math.max(sign * (previous.y - current.y), sign * (next.y - current.y));
  const isTurning = sign !== 0 && sign * next.y >= sign * current.y;
  if (!isTurning) return null;

  const step = next.x - current.x;
  const getHeight: RealFunction = (x) => sign * evaluate(x);
  const lowest = findLocalMinimum(getHeight, { min: previous.x, max: next.x }, current.x);
  const height = getHeight(lowest);
  const x = snapToDecimal(lowest, step, (decimal) => getHeight(decimal) <= height);
  const isContinuous = probeValues(getHeight, x, step).every(
    (probe) => Math.abs(probe - getHeight(x)) < MAX_TURNING_RATIO * rise,
  );
  if (!isContinuous || isPlateau(evaluate, x, step)) return null;
  return { kind: sign > 0 ? 'minimum' : 'maximum', x };
}

/** The strict local extrema of `evaluate` in `interval` at which it is continuous. */
export function findTurningPoints(evaluate: RealFunction, interval: Interval): TurningPoint[] {
  return listSampleTriples(evaluate, interval)
    .flatMap((triple) => findTurningPoint(evaluate, triple) ?? [])
    .filter(({ x }) => isInInterval(interval, x));
}
