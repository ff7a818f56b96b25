import { createCall } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { isNumberSetName } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import { findCommonFunction } from '../functionNames';
import type { InputParser } from '../inputParser';
import { getBarFunction } from '../matrixShape';
import { stripDelimiters } from '../reinterpretNode';
import { createInterval, isSetOperation } from './setsAndLogic';
import { skipAtom } from './lookahead';
import { addWolframMatrixHint } from './wolfram';

const FENCES: ReadonlyMap<string, { closing: string; functionName: string }> = new Map([
  ['|', { closing: '|', functionName: 'Abs' }],
  ['‖', { closing: '‖', functionName: 'norm' }],
  ['⌊', { closing: '⌋', functionName: 'floor' }],
  ['⌈', { closing: '⌉', functionName: 'ceiling' }],
]);

/** The bar of `3|12` and `P(A|B)`, which would read as the start of an absolute value. */
function isAtRelationBar(parser: InputParser): boolean {
  const [previous, next] = [parser.peek(-1), parser.peek(1)];
  const areAlike = previous.kind === next.kind && (next.kind === 'name' || next.kind === 'number');
  const isUnclosed =
    parser.isAt(')', 2) || (parser.peek(2).kind === 'end' && !parser.context.isPartial);
  return parser.isAt('|') && areAlike && isUnclosed && !findCommonFunction(previous.text);
}

/** `|x|`, `‖v‖`, `⌊x⌋` and `⌈x⌉`. */
export function parseFence(parser: InputParser): Expression | null {
  const opening = parser.peek();
  const fence = opening.kind === 'operator' && FENCES.get(opening.text);
  if (!fence) return null;
  if (isAtRelationBar(parser))
    throw new ParseError(
      'This bar is never closed. Termwise has no | for “divides” or “given”',
      opening,
    );
  parser.advance();
  const outerFence = parser.openFence;
  parser.openFence = opening.text;
  const content = parser.parseSide();
  parser.openFence = outerFence;
  parser.expectClosing(fence.closing, opening);
  const operand = stripDelimiters(content, parser.getSpanFrom(opening));
  const name =
    opening.text === '|' ? getBarFunction(operand, parser.context.symbols) : fence.functionName;
  return parser.finishCall(name, [content], opening);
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

/** Whether the typed braces at the cursor stand where only a set can: `x ∈ {3}`, `ℝ - {0}`. */
function isAtSetOperand(parser: InputParser): boolean {
  const previous = parser.peek(-1);
  if (parser.context.isLatex || isOperator(previous, '**', '_')) return false;
  return (
    isOperator(previous, '∈', '∉', '∪', '∩', '∖') ||
    isOperator(parser.peek(skipAtom(parser, 0)), '∪', '∩', '∖') ||
    (isOperator(previous, '-') && isNumberSetName(parser.peek(-2).text))
  );
}

/** Braces group invisibly, as in LaTeX: `x^{2}`. With commas or beside a set sign they are a set. */
export function parseBraces(parser: InputParser): Expression | null {
  const opening = parser.peek();
  if (!parser.isAt('{')) return null;
  const isSetOperand = isAtSetOperand(parser);
  if (!isSetOperand) addWolframMatrixHint(parser);
  const elements = parser.parseList('}');
  const [content] = elements;
  if (!content) throw new ParseError('These braces are empty', parser.getSpanFrom(opening));
  return elements.length === 1 && (!isSetOperand || isSetOperation(content))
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
