import { clamp } from '../../utils/clamp';
import type { Point } from '../../utils/geometry';
import type { Predicate } from './compileExpression';
import { listMultiples, widenInterval, type Interval } from './interval';
import type { RealFunction } from './realFunctions';
import { findBoundary, findDomainEdge } from './search';
import { getVisibleInterval, toScreenX, toScreenY, type PlotFrame } from './viewport';

/** Screen points that are joined by straight lines. */
export type Polyline = Point[];

/** `x` is a coordinate of the plane, and `screenY` is NaN outside the domain. */
interface Sample {
  readonly x: number;
  readonly screenY: number;
}

/** In screen points, as are the tolerances. */
const SAMPLE_SPACING = 4;
const FLATNESS_TOLERANCE = 0.15;
const JUMP_TOLERANCE = 0.75;
const MAX_SUBDIVISION_DEPTH = 3;
const JUMP_BISECTION_COUNT = 40;
/** Off centre, since `sign(x)` at the centre of its jump lies on the chord and would look flat. */
const SPLIT_FRACTION = 0.46;

function listSamplePositions(frame: PlotFrame): number[] {
  const step = SAMPLE_SPACING / frame.scale.x;
  return listMultiples(widenInterval(getVisibleInterval(frame, 'x'), 2 * step), step);
}

/** The visible curve. It ends at each edge of its domain, and is split at each pole and jump. */
export function sampleCurve(evaluate: RealFunction, frame: PlotFrame): Polyline[] {
  const polylines: Polyline[] = [];

  function takeSample(x: number): Sample {
    const y = evaluate(x);
    // Far off the canvas all heights look the same, and need no refinement.
    const screenY = clamp(toScreenY(frame, y), -frame.height, 2 * frame.height);
    return { x, screenY: Number.isFinite(y) ? screenY : NaN };
  }

  function extendPolyline({ x, screenY }: Sample): void {
    polylines.at(-1)?.push({ x: toScreenX(frame, x), y: screenY });
  }

  function startPolyline(sample: Sample): void {
    polylines.push([]);
    extendPolyline(sample);
  }

  /** Follows the steeper half: a continuous rise shrinks with the interval, and a jump does not. */
  function splitAtJump(start: Sample, end: Sample): void {
    let [left, right] = [start, end];
    for (let count = 0; count < JUMP_BISECTION_COUNT; count += 1) {
      if (Math.abs(right.screenY - left.screenY) < JUMP_TOLERANCE) return;
      const middle = takeSample(left.x + SPLIT_FRACTION * (right.x - left.x));
      if (Number.isNaN(middle.screenY)) break;
      const leftRise = Math.abs(middle.screenY - left.screenY);
      if (leftRise > Math.abs(right.screenY - middle.screenY)) right = middle;
      else left = middle;
    }
    extendPolyline(left);
    startPolyline(right);
  }

  /** Draws up to `end`. If `start` is in the domain, it has been drawn already. */
  function drawInterval(start: Sample, end: Sample, depth: number): void {
    const hasStart = !Number.isNaN(start.screenY);
    const hasEnd = !Number.isNaN(end.screenY);
    if (!hasStart && !hasEnd) return;
    if (!hasEnd) {
      return drawInterval(start, takeSample(findDomainEdge(evaluate, start.x, end.x)), depth);
    }
    if (!hasStart) {
      const edge = takeSample(findDomainEdge(evaluate, end.x, start.x));
      startPolyline(edge);
      return drawInterval(edge, end, depth);
    }
    const middle = takeSample(start.x + SPLIT_FRACTION * (end.x - start.x));
    const chordY = start.screenY + SPLIT_FRACTION * (end.screenY - start.screenY);
    if (Math.abs(middle.screenY - chordY) < FLATNESS_TOLERANCE) return extendPolyline(end);
    if (depth === MAX_SUBDIVISION_DEPTH) {
      splitAtJump(start, end);
      return extendPolyline(end);
    }
    drawInterval(start, middle, depth + 1);
    drawInterval(middle, end, depth + 1);
  }

  const samples = listSamplePositions(frame).map(takeSample);
  samples.forEach((sample, index) => {
    const previous = samples[index - 1];
    if (previous) drawInterval(previous, sample, 0);
    else if (!Number.isNaN(sample.screenY)) startPolyline(sample);
  });
  return polylines;
}

/** The visible screen points of a function of an integer, thinned where they would overlap. */
export function sampleSequence(evaluate: RealFunction, frame: PlotFrame): Point[] {
  const step = Math.ceil(SAMPLE_SPACING / frame.scale.x);
  return listMultiples(getVisibleInterval(frame, 'x'), step)
    .map((x) => ({ x: toScreenX(frame, x), y: toScreenY(frame, evaluate(x)) }))
    .filter(({ y }) => y >= 0 && y <= frame.height);
}

/** The intervals of screen x in which `holds` is true. */
export function sampleIntervals(holds: Predicate, frame: PlotFrame): Interval[] {
  const intervals: Interval[] = [];
  const positions = listSamplePositions(frame);
  const results = positions.map((x) => holds(x));
  let min = 0;
  positions.forEach((x, index) => {
    if (!results[index]) return;
    const findEdge = (neighbor = x): number => toScreenX(frame, findBoundary(holds, x, neighbor));
    if (!results[index - 1]) min = findEdge(positions[index - 1]);
    if (!results[index + 1]) intervals.push({ min, max: findEdge(positions[index + 1]) });
  });
  return intervals;
}
