import { createNegation } from '../../expression/builders';
import type { Expression, Sign } from '../../expression/expression';
import { ParseError } from '../../expression/parseError';
import { findUnitOffset } from '../../expression/units/unitText';
import { bracketSpan } from '../readingHints';
import type { Token } from '../token';
import type { InputParser } from './parser';

/** Gives `magnitude`, which began at `first`, the unit at the cursor if there is one. */
export function parseUnitOf(parser: InputParser, magnitude: Expression, first: Token): Expression {
  if (parser.peek().kind !== 'unit') return magnitude;
  const unit = parser.advance().text;
  const quantity = parser.finishNode({ kind: 'quantity', unit, children: [magnitude] }, first);
  // `5 ft 3 in` means a sum, and `2 kg 3 m` a product.
  if (parser.peek().kind === 'number' && !parser.scope.isSpacedList) {
    throw new ParseError('Put + or × between these two quantities', parser.peek());
  }
  return quantity;
}

/** Whether the cursor is at the `2 kg` of `1/2 kg`, where the unit belongs to the fraction. */
export function isAtUnitOfFraction(parser: InputParser, dividend: Expression): boolean {
  const [divisor, unit] = [parser.peek(), parser.peek(1)];
  const isFraction = dividend.kind === 'number' && divisor.kind === 'number' && !divisor.isSpaced;
  // Canonical source has brackets wherever a unit belongs to a fraction.
  if (!isFraction || unit.kind !== 'unit' || parser.getText(unit).startsWith('⟦')) return false;
  const span = { start: divisor.start, end: unit.end };
  const message = `Read the denominator as ${divisor.text}`;
  parser.context.hints.add(message, `Use ${parser.getText(span)}`, bracketSpan(span));
  return true;
}

/** −5 °C is a temperature of its own, and not the negative of 5 °C. Null for any other term. */
export function findNegativeTemperature(
  sign: Sign | undefined,
  term: Expression | undefined,
): Expression | null {
  if (sign !== '-' || term?.kind !== 'quantity' || !findUnitOffset(term.unit)) return null;
  const [magnitude] = term.children;
  return magnitude.kind === 'sum' ? null : { ...term, children: [createNegation(magnitude)] };
}
