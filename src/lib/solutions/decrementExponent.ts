import { getSignedTerms } from '../edits/operands';
import { createNegation, createNumber, createQuotient, createSum } from '../expression/builders';
import type { Expression } from '../expression/expression';

/** `exponent - 1`, worked out if `exponent` is an integer or a fraction of integers. */
export function decrementExponent(exponent: Expression): Expression {
  const fraction = readFraction(exponent);
  if (!fraction) return createSum(['+', '-'], [exponent, createNumber(1)]);
  const numerator = fraction.numerator - fraction.denominator;
  const absoluteNumerator = createNumber(Math.abs(numerator));
  const magnitude =
    fraction.denominator === 1
      ? absoluteNumerator
      : createQuotient(absoluteNumerator, createNumber(fraction.denominator));
  return numerator < 0 ? createNegation(magnitude) : magnitude;
}

function readFraction(node: Expression): { numerator: number; denominator: number } | null {
  const [entry, ...otherTerms] = getSignedTerms(node);
  if (!entry || otherTerms.length > 0 || !['+', '-'].includes(entry.sign)) return null;
  const parts = entry.term.kind === 'quotient' ? entry.term.children : [entry.term];
  const [numerator = NaN, denominator = 1] = parts.map((part) =>
    part.kind === 'number' ? Number(part.text) : NaN,
  );
  if (!Number.isSafeInteger(numerator) || !Number.isSafeInteger(denominator)) return null;
  return { numerator: entry.sign === '-' ? -numerator : numerator, denominator };
}
