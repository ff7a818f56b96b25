export interface Interval {
  readonly min: number;
  readonly max: number;
}

export function isInInterval({ min, max }: Interval, value: number): boolean {
  return value >= min && value <= max;
}

export function getBounds(values: readonly number[]): Interval {
  return { min: Math.min(...values), max: Math.max(...values) };
}

export function getLength({ min, max }: Interval): number {
  return max - min;
}

export function getCenter({ min, max }: Interval): number {
  return (min + max) / 2;
}

export function widenInterval({ min, max }: Interval, margin: number): Interval {
  return { min: min - margin, max: max + margin };
}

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
