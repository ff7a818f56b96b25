import { createNumber, createQuotient, createSum } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { isOperator } from '../../expression/tokenCursor';
import type { InputParser } from '../inputParser';
import { insertAt } from '../readingHints';

/** `1½`, which is normalized to `1{1/2}`, and `1 1/2`. */
export function parseMixedNumber(parser: InputParser): Expression | null {
  const whole = parser.peek();
  const braceCount = Number(parser.isAt('{', 1));
  if (whole.kind !== 'number' || !parser.isAt('/', 2 + braceCount)) return null;
  const [numerator, denominator] = [parser.peek(1 + braceCount), parser.peek(3 + braceCount)];
  const isMixedNumber =
    [whole, numerator, denominator].every(({ text }) => /^\d+$/.test(text)) &&
    Number(numerator.text) < Number(denominator.text) &&
    (braceCount === 0 || parser.isAt('}', 5)) &&
    !isOperator(parser.peek(-1), '**', '_', '->') &&
    (braceCount === 1 || !parser.isAt('/', -1));
  if (!isMixedNumber) return null;

  for (let count = 4 + 2 * braceCount; count > 0; count--) parser.advance();
  const fraction = `${numerator.text}/${denominator.text}`;
  parser.context.hints.add(
    `Read ${whole.text} ${fraction} as ${whole.text} + ${fraction}`,
    'Multiply them',
    insertAt(whole.end, '*'),
  );
  const quotient = createQuotient(createNumber(numerator.text), createNumber(denominator.text));
  return createSum(['+', '+'], [createNumber(whole.text), quotient]);
}
