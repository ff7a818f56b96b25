import type { Interval } from './interval';

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const PLAIN_MAGNITUDES: Interval = { min: 1e-4, max: 1e6 };
const MAX_DIGIT_COUNT = 14;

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
