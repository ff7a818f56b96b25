import type { Point } from '../../utils/geometry';
import type { Contour, PlaneFunction } from './traceContour';

/** In screen points, as are the tolerances. */
const DIFFERENCE_STEP = 1e-3;
const CONVERGENCE_TOLERANCE = 1e-5;
/** A zero that is farther than this from its start belongs to another part of the curve. */
const MAX_TRAVEL = 10;
/** Where two curves touch, each iteration only halves the error. */
const MAX_ITERATION_COUNT = 40;
/** Two curves whose traced vertices are this close are the same curve. */
const COINCIDENCE_TOLERANCE = 0.01;
/** The coordinates of a zero are rounded to about this many screen points. */
const RESOLUTION = 1e-3;
/** A traced vertex may be exactly where two tangents are parallel, and an iteration is undefined. */
const INITIAL_OFFSET: Point = { x: 0.011, y: 0.017 };

/** The derivative of `evaluate` per screen point along `axis`. */
export function createPartialDerivative(
  evaluate: PlaneFunction,
  axis: keyof Point,
  scale: Point,
): PlaneFunction {
  const step = DIFFERENCE_STEP / scale[axis];
  return (point) => {
    const after = evaluate({ ...point, [axis]: point[axis] + step });
    const before = evaluate({ ...point, [axis]: point[axis] - step });
    return (after - before) / (2 * DIFFERENCE_STEP);
  };
}

function getGradient(evaluate: PlaneFunction, point: Point, scale: Point): Point {
  return {
    x: createPartialDerivative(evaluate, 'x', scale)(point),
    y: createPartialDerivative(evaluate, 'y', scale)(point),
  };
}

function roundCoordinate(value: number, pointsPerUnit: number): number {
  const exponent = Math.floor(Math.log10(RESOLUTION / pointsPerUnit));
  return Number(`${Math.round(value / 10 ** exponent)}e${exponent}`);
}

/** The point near `start` where both functions are zero, by Newton's method, or null. */
export function findCommonZero(
  [first, second]: readonly [PlaneFunction, PlaneFunction],
  start: Point,
  scale: Point,
): Point | null {
  const offset = { ...INITIAL_OFFSET };
  for (let count = 0; count < MAX_ITERATION_COUNT; count += 1) {
    const point = { x: start.x + offset.x / scale.x, y: start.y + offset.y / scale.y };
    const [firstValue, secondValue] = [first(point), second(point)];
    const firstSlope = getGradient(first, point, scale);
    const secondSlope = getGradient(second, point, scale);
    const determinant = firstSlope.x * secondSlope.y - firstSlope.y * secondSlope.x;
    const step = {
      x: (secondValue * firstSlope.y - firstValue * secondSlope.y) / determinant,
      y: (firstValue * secondSlope.x - secondValue * firstSlope.x) / determinant,
    };
    const isExact = firstValue === 0 && secondValue === 0;
    if (isExact || Math.hypot(step.x, step.y) < CONVERGENCE_TOLERANCE) {
      if (Math.hypot(offset.x, offset.y) > MAX_TRAVEL) return null;
      return { x: roundCoordinate(point.x, scale.x), y: roundCoordinate(point.y, scale.y) };
    }
    offset.x += step.x;
    offset.y += step.y;
  }
  return null;
}

/**
 * The isolated points of `contour`, the zero curve of the first function, where the second one is
 * zero too. The search starts from each vertex that is nearer to that zero than its neighbours.
 */
export function findCommonZeros(
  functions: readonly [PlaneFunction, PlaneFunction],
  contour: Contour,
  scale: Point,
): Point[] {
  const [, second] = functions;
  const distances = contour.map((vertex) => {
    const slope = getGradient(second, vertex, scale);
    return Math.abs(second(vertex)) / Math.hypot(slope.x, slope.y);
  });
  if (distances.every((distance) => !(distance > COINCIDENCE_TOLERANCE))) return [];
  return contour.flatMap((vertex, index) => {
    const distance = distances[index] ?? NaN;
    const neighbors = [distances[index - 1] ?? NaN, distances[index + 1] ?? NaN];
    const isStart = distance < MAX_TRAVEL && !neighbors.some((other) => other < distance);
    const isOverlap = neighbors.every((other) => other < COINCIDENCE_TOLERANCE / 10);
    return (isStart && !isOverlap && findCommonZero(functions, vertex, scale)) || [];
  });
}
