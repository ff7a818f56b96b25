import { formatNumber } from './formatNumber';
import { getRoundStep, listMultiples, type Interval } from './interval';
import { getVisibleInterval, type PlotFrame } from './viewport';

interface Ticks {
  /** The positions that have a label. */
  readonly major: readonly number[];
  readonly minor: readonly number[];
}

export type AxisTicks = Record<'x' | 'y', Ticks>;

/** In screen points. */
const MIN_TICK_SPACING = 44;
const DIGIT_WIDTH = 9;

function getTicks(interval: Interval, minimumStep: number): Ticks {
  const step = getRoundStep(minimumStep);
  const divisionCount = step.toExponential().startsWith('2') ? 4 : 5;
  return {
    major: listMultiples(interval, step),
    minor: listMultiples(interval, step / divisionCount),
  };
}

/** Ticks at round numbers, far enough apart for their labels. */
export function getAxisTicks(frame: PlotFrame): AxisTicks {
  const getSpacedTicks = (axis: 'x' | 'y', spacing: number): Ticks =>
    getTicks(getVisibleInterval(frame, axis), spacing / frame.scale[axis]);
  const labelWidths = getSpacedTicks('x', MIN_TICK_SPACING).major.map(
    (x) => DIGIT_WIDTH * formatNumber(x).length,
  );
  return {
    x: getSpacedTicks('x', Math.max(MIN_TICK_SPACING, ...labelWidths)),
    y: getSpacedTicks('y', MIN_TICK_SPACING),
  };
}
