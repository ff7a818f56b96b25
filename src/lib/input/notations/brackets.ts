import { createCall } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { ParseError } from '../../expression/parseError';
import type { InputParser } from '../inputParser';
import { createInterval } from './setsAndLogic';
import { skipAtom } from './lookahead';

const FENCES: ReadonlyMap<string, { closing: string; functionName: string }> = new Map([
  ['|', { closing: '|', functionName: 'Abs' }],
  ['‖', { closing: '‖', functionName: 'norm' }],
  ['⌊', { closing: '⌋', functionName: 'floor' }],
  ['⌈', { closing: '⌉', functionName: 'ceiling' }],
]);

/** `|x|`, `‖v‖`, `⌊x⌋` and `⌈x⌉`. */
export function parseFence(parser: InputParser): Expression | null {
  const opening = parser.peek();
  const fence = opening.kind === 'operator' && FENCES.get(opening.text);
  if (!fence) return null;
  parser.advance();
  const outerFence = parser.openFence;
  parser.openFence = opening.text;
  const content = parser.parseSide();
  parser.openFence = outerFence;
  parser.expectClosing(fence.closing, opening);
  const isDeterminant = fence.functionName === 'Abs' && content.kind === 'matrix';
  return parser.finishCall(isDeterminant ? 'Determinant' : fence.functionName, [content], opening);
}

/** Whether the bar at the cursor, which follows an operand, opens a fence instead of closing one. */
export function isAtOpeningBar(parser: InputParser): boolean {
  const bar = parser.peek().text;
  if (!parser.isAt('|') && !parser.isAt('‖')) return false;
  if (parser.openFence !== bar) return true;
  // In `|2|x| - 1|`, the second bar follows a coefficient and the third comes straight after `x`.
  return (
    parser.peek(-1).kind === 'number' &&
    parser.peek(1).kind === 'name' &&
    parser.isAt(bar, 2) &&
    parser.isAt(bar, -2)
  );
}

/** Braces group invisibly, as in LaTeX: `x^{2}`. With commas they are a set. */
export function parseBraces(parser: InputParser): Expression | null {
  const opening = parser.peek();
  if (!parser.isAt('{')) return null;
  const elements = parser.parseList('}');
  const [content] = elements;
  if (!content) throw new ParseError('These braces are empty', parser.getSpanFrom(opening));
  return elements.length === 1
    ? content
    : parser.finishNode(createCall('FiniteSet', elements), opening);
}

/** `[0, 1)` and `(0, 1]`. */
export function parseHalfOpenInterval(parser: InputParser): Expression | null {
  const opening = parser.peek();
  const isLeftOpen = parser.isAt('(');
  if (!isLeftOpen && !parser.isAt('[')) return null;
  const closing = isLeftOpen ? ']' : ')';
  if (!parser.isAt(closing, skipAtom(parser, 0) - 1)) return null;
  const bounds = parser.parseList(closing);
  if (bounds.length !== 2) throw parser.createMismatchError(parser.peek(-1), opening);
  return parser.finishNode(createInterval(bounds, isLeftOpen, !isLeftOpen), opening);
}
