import { createNumber } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import type { Token } from '../../expression/tokens';
import type { InputParser } from '../inputParser';
import { replaceSpan } from '../readingHints';
import { finishPrimes } from './derivatives';
import { skipExponent } from './lookahead';

/** Lower orders are written with primes, so `y^(2)` is a square. */
const ORDER_PATTERN = /^[3-9]$/;

/** The order in the `^(4)` or `^{(4)}` at the cursor, or null if there is none. */
function peekOrder(parser: InputParser): number | null {
  // Code and canonical source write `**`, which is always a power.
  if (!parser.isAt('**') || parser.getText(parser.peek()) === '**') return null;
  const offset = parser.isAt('{', 1) ? 2 : 1;
  const { text } = parser.peek(offset + 1);
  const isBracketed =
    parser.isAt('(', offset) &&
    parser.isAt(')', offset + 2) &&
    (offset === 1 || parser.isAt('}', offset + 3));
  return isBracketed && ORDER_PATTERN.test(text) ? Number(text) : null;
}

/** `y^(4)` is a derivative if y has a prime elsewhere. Returns null if it is a power. */
export function parseBracketedOrder(
  parser: InputParser,
  operand: Expression,
  first: Token,
): Expression | null {
  const order = peekOrder(parser);
  if (order === null || operand.kind !== 'symbol') return null;
  const { name } = operand;
  const { hints } = parser.context;
  const tokenCount = skipExponent(parser, 0);
  const span = { start: parser.peek().start, end: parser.peek(tokenCount - 1).end };
  // A calculator writes the cube in `y' = y^(3) - y` with brackets.
  const isLikelyCube = order === 3 && !parser.isAt('{', 1);
  if (isLikelyCube || !parser.differentiatedNames.has(name)) {
    if (name !== 'y') return null;
    const primes = replaceSpan(span, "'".repeat(order));
    hints.add(`Read y^(${order}) as a power`, 'Use the derivative', primes);
    return null;
  }
  const power = replaceSpan(span, `^${order} `);
  hints.add(`Read ${name}^(${order}) as a derivative`, 'Use a power', power);
  for (let index = 0; index < tokenCount; index++) parser.advance();
  return finishPrimes(parser, operand, createNumber(order), first);
}
