import { isOperator } from '../../expression/tokenCursor';
import type { InputParser } from '../inputParser';
import { insertAt, replaceSpan } from '../readingHints';
import { isName } from '../tokens/tokenKinds';
import { skipAtom } from './lookahead';

const FUNCTION_LETTERS = ['f', 'g', 'h'];

/** Offers `f(x) + g(x)` for the `(f + g)(x)` at the cursor, which will be read as a product. */
export function addFunctionArithmeticHint(parser: InputParser): void {
  const left = parser.peek(1);
  if (!isName(left, ...FUNCTION_LETTERS)) return;
  const rightOffset = isOperator(parser.peek(2), '+', '-', '*', '/') ? 3 : 2;
  const right = parser.peek(rightOffset);
  const argumentOffset = rightOffset + 2;
  const isApplied = parser.isAt(')', rightOffset + 1) && parser.isAt('(', argumentOffset);
  const { hints, knownNames } = parser.context;
  if (!isName(right, ...FUNCTION_LETTERS) || !isApplied) return;
  if (knownNames.has(left.text) || knownNames.has(right.text)) return;

  const closing = parser.peek(skipAtom(parser, argumentOffset) - 1);
  if (!isOperator(closing, ')')) return;
  const argumentSpan = { start: parser.peek(argumentOffset).start, end: closing.end };
  const argument = parser.getText(argumentSpan);
  // The edits for a nested application would overlap these.
  if (/\)\s*\(/.test(argument)) return;
  const head = parser.getText({ start: parser.peek().start, end: argumentSpan.start });
  hints.add(`Read ${head.trim()}(…) as a product`, 'Use functions', [
    ...insertAt(left.end, argument),
    ...insertAt(right.end, argument),
    ...replaceSpan(argumentSpan, ''),
  ]);
}
