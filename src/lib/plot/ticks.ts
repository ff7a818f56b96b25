import { getVisibleInterval, type Interval, type PlotFrame } from './viewport';

interface Ticks {
  /** The positions that have a label. */
  readonly major: readonly number[];
  readonly minor: readonly number[];
}

export type AxisTicks = Record<'x' | 'y', Ticks>;

/** In screen points. */
const MIN_TICK_SPACING = 44;
const DIGIT_WIDTH = 9;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const PLAIN_MAGNITUDES: Interval = { min: 1e-4, max: 1e6 };
const MAX_DIGIT_COUNT = 14;

/** The smallest of 1, 2 or 5 times a power of ten that is at least `minimumStep`. */
export function getRoundStep(minimumStep: number): number {
  const exponent = Math.floor(Math.log10(minimumStep));
  const mantissa = [1, 2, 5].find((factor) => factor * 10 ** exponent >= minimumStep) ?? 10;
  return Number(`${mantissa}e${exponent}`);
}

/** The multiples of `step` in `interval`. They stay the same while the interval is panned. */
export function listMultiples({ min, max }: Interval, step: number): number[] {
  const firstIndex = Math.ceil(min / step);
  const length = Math.floor(max / step) - firstIndex + 1;
  return Array.from({ length }, (_, offset) => (firstIndex + offset) * step);
}

export function widenInterval({ min, max }: Interval, margin: number): Interval {
  return { min: min - margin, max: max + margin };
}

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

/** Writes `value` with at most `digitCount` significant digits: `−0.25`, `1.5×10⁶`. */
export function formatNumber(value: number, digitCount = MAX_DIGIT_COUNT): string {
  const rounded = Number(value.toPrecision(Math.min(digitCount, MAX_DIGIT_COUNT)));
  const magnitude = Math.abs(rounded);
  if (magnitude === 0 || (magnitude >= PLAIN_MAGNITUDES.min && magnitude < PLAIN_MAGNITUDES.max)) {
    return String(rounded).replace('-', '−');
  }
  const [mantissa = '', exponent = ''] = rounded.toExponential().split(/e\+?/);
  const superscript = exponent
    .replace('-', '⁻')
    .replace(/\d/g, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return `${mantissa.replace('-', '−')}×10${superscript}`;
}
