import type { ApproximationNode } from './expression';

/** Numbers from 10⁻⁴ up are written without an exponent, while all of their digits are known. */
const MIN_POSITIONAL_EXPONENT = -4;

/**
 * The literal that is shown for `approximation`, rounded half up and without trailing zeros that
 * its full value lacks. It rounds the digits themselves, since a value can exceed a double.
 */
export function formatApproximation({ text, digitCount }: ApproximationNode): string {
  const [mantissa = '', writtenExponent = '0'] = text.split('e');
  const [whole = '', decimals = ''] = mantissa.split('.');
  const digits = (whole + decimals).replace(/^0+/, '');
  if (digits === '') return '0';

  const keptDigits = digits.replace(/0+$/, '').slice(0, digitCount);
  const roundsUp = digits.charAt(digitCount) >= '5';
  const rounded = String(BigInt(keptDigits) + BigInt(roundsUp));
  const carry = rounded.length - keptDigits.length;
  const exponent = Number(writtenExponent) + digits.length - decimals.length - 1 + carry;
  const shownDigits = rounded.slice(0, digitCount);

  if (exponent < MIN_POSITIONAL_EXPONENT || exponent >= digitCount) {
    return `${insertPoint(shownDigits, 1)}e${exponent}`;
  }
  return exponent < 0
    ? `0.${'0'.repeat(-exponent - 1)}${shownDigits}`
    : insertPoint(shownDigits, exponent + 1);
}

function insertPoint(digits: string, index: number): string {
  if (digits.length <= index) return digits.padEnd(index, '0');
  return `${digits.slice(0, index)}.${digits.slice(index)}`;
}
