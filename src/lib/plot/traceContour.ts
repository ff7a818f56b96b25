import { contours } from 'd3-contour';
import type { Point } from '../../utils/geometry';
import { toPlanePoint, type PlotFrame } from './viewport';

/** Returns NaN, or an infinity, where the value is undefined or not real. */
export type PlaneFunction = (point: Point) => number;

export type PlanePredicate = (point: Point) => boolean;

/** Points of the plane that are joined by straight lines. */
export type Contour = Point[];

/** Two points on opposite sides of a boundary. */
interface Bracket {
  readonly inside: Point;
  readonly outside: Point;
}

/** In screen points. */
const GRID_SPACING = 5;
const BISECTION_COUNT = 12;
/** Bisection shrinks a function's change across a zero below this fraction, and not across a jump. */
const MAX_CHANGE_RATIO = 0.2;

/** The closed boundaries of where `holds` is true, as the pairs of grid points that they separate. */
function listBoundaries(holds: PlanePredicate, frame: PlotFrame): Bracket[][] {
  // The grid is larger than the canvas, so that the part of a boundary along its edge is not seen.
  const columnCount = Math.ceil(frame.width / GRID_SPACING) + 3;
  const rowCount = Math.ceil(frame.height / GRID_SPACING) + 3;
  const getGridPoint = (column: number, row: number): Point =>
    toPlanePoint(frame, { x: (column - 1) * GRID_SPACING, y: (row - 1) * GRID_SPACING });
  const values = Array.from({ length: columnCount * rowCount }, (_, index) =>
    Number(holds(getGridPoint(index % columnCount, Math.floor(index / columnCount)))),
  );

  /** d3 puts the value of a grid point at its indexes plus 0.5, and a vertex halfway between two. */
  function createBracket([x = 0, y = 0]: number[]): Bracket {
    const [column, row] = [Math.ceil(x - 0.5), Math.ceil(y - 0.5)];
    const first = getGridPoint(Math.floor(x - 0.5), Math.floor(y - 0.5));
    const second = getGridPoint(column, row);
    const isSecondInside = column < columnCount && values[row * columnCount + column] === 1;
    return isSecondInside ? { inside: second, outside: first } : { inside: first, outside: second };
  }

  const { coordinates } = contours().size([columnCount, rowCount]).smooth(false).contour(values, 1);
  return coordinates.flat().map((ring) => ring.map(createBracket));
}

function narrowBracket(holds: PlanePredicate, bracket: Bracket): Bracket {
  let { inside, outside } = bracket;
  for (let count = 0; count < BISECTION_COUNT; count += 1) {
    const middle = { x: (inside.x + outside.x) / 2, y: (inside.y + outside.y) / 2 };
    if (holds(middle)) inside = middle;
    else outside = middle;
  }
  return { inside, outside };
}

/** The outlines of the visible region where `holds` is true. Fill them by the even-odd rule. */
export function traceRegion(holds: PlanePredicate, frame: PlotFrame): Contour[] {
  return listBoundaries(holds, frame).map((boundary) =>
    boundary.map((bracket) => narrowBracket(holds, bracket).inside),
  );
}

/** The visible curve on which `evaluate` changes sign. Poles, jumps and domain edges are left out. */
export function traceZeroCurve(evaluate: PlaneFunction, frame: PlotFrame): Contour[] {
  const isPositive: PlanePredicate = (point) => evaluate(point) > 0;
  const getChange = ({ inside, outside }: Bracket): number => evaluate(inside) - evaluate(outside);

  function findZero(bracket: Bracket): Point | null {
    const narrowed = narrowBracket(isPositive, bracket);
    const isZero =
      evaluate(narrowed.outside) <= 0 &&
      getChange(narrowed) < MAX_CHANGE_RATIO * getChange(bracket);
    return isZero ? narrowed.inside : null;
  }

  return listBoundaries(isPositive, frame).flatMap((boundary) =>
    splitAtGaps(boundary.map(findZero)),
  );
}

function splitAtGaps(points: readonly (Point | null)[]): Contour[] {
  const pieces: Contour[] = [[]];
  for (const point of points) {
    if (point) pieces.at(-1)?.push(point);
    else pieces.push([]);
  }
  return pieces.filter((piece) => piece.length > 1);
}
