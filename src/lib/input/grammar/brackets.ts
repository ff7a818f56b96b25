import { createTuple } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { findCommonFunction } from '../../expression/names';
import { getBarFunction } from '../../expression/matrixShape';
import { ParseError } from '../../expression/parseError';
import { isRelational } from '../../expression/validation';
import { insertAt } from '../readingHints';
import { isOperandEnd, isSign, type Token } from '../token';
import { createInterval, Level, parseElement, parseExpression } from './infix';
import type { InputParser, OperandRule } from './parser';
import { convertNestedList, convertToColumn, stripDelimiters } from './reinterpretNode';

type ItemRule = (parser: InputParser, index: number) => Expression;

/** Where else the round bracket at the cursor could close, if the input ends before it does. */
function findEarlierClosing(parser: InputParser): Token | undefined {
  const isClosed = parser.peek(parser.getClosingOffset(0)).kind !== 'end';
  if (isClosed || parser.context.isPartial || !parser.isAt('(')) return undefined;
  const tokens = parser.listEnclosedTokens();
  const isAfterOperand = (index: number): boolean =>
    index > 0 && (isOperandEnd(tokens[index - 1]) || tokens[index - 1]?.text === '(');
  return (
    tokens.find(({ text }, index) => text === '(' && tokens[index - 1]?.kind === 'number') ??
    tokens.findLast(
      (token, index) => (isSign(token) || token.text === '/') && isAfterOperand(index),
    )
  );
}

/** The items from the opening bracket at the cursor up to its closing one. Allows a trailing comma. */
function parseItems(parser: InputParser, closing: string, parseItem: ItemRule): Expression[] {
  const earlierClosing = findEarlierClosing(parser);
  if (earlierClosing) {
    const label = `Close it before “${parser.getText(earlierClosing)}”`;
    parser.context.hints.add(
      'Closed the open bracket at the end',
      label,
      insertAt(earlierClosing.start, ')'),
    );
  }
  return parser.enterBrackets(() => {
    const items: Expression[] = [];
    while (!parser.isAt(closing) || (items.length === 0 && parser.context.isPartial)) {
      items.push(parseItem(parser, items.length));
      if (!parser.accept(',') && !parser.accept(';')) break;
    }
    return items;
  });
}

/** Parses from the opening bracket at the cursor through `closing`. */
export function parseList(
  parser: InputParser,
  closing: string,
  parseItem: ItemRule = parseElement,
): Expression[] {
  const opening = parser.peek();
  const items = parseItems(parser, closing, parseItem);
  parser.expectClosing(closing, opening);
  return items;
}

/** One expression in braces, which do not show: an argument of a LaTeX command, or a keypad slot. */
export function parseArgument(parser: InputParser): Expression {
  const opening = parser.peek();
  if (!parser.isAt('{')) return parser.createMissingOperand();
  const content = parser.enterBrackets(() => parseExpression(parser));
  parser.expectClosing('}', opening);
  return content;
}

/** A group, a tuple, a statement in brackets, or the interval `(0, 1]`. */
export function parseRoundBrackets(parser: InputParser): Expression {
  const opening = parser.peek();
  const items = parseItems(parser, ')', parseElement);
  const [content] = items;
  if (items.length === 2 && parser.accept(']'))
    return parser.finishNode(createInterval(items, true, false), opening);
  const isTuple = !content || items.length > 1 || parser.isAt(',', -1);
  // Closing `(x + 1 = 0` at the end would only hide that a bracket is missing from one side.
  if (
    !isTuple &&
    isRelational(content) &&
    parser.peek().kind === 'end' &&
    !parser.context.isPartial
  ) {
    throw new ParseError('This bracket is never closed', opening);
  }
  parser.expectClosing(')', opening);
  if (isTuple) return parser.finishNode(createTuple(items), opening);
  return isRelational(content)
    ? content
    : parser.finishNode({ kind: 'group', children: [content] }, opening);
}

/** MATLAB's `[1 2; 3 4]` and NumPy's `[1 2]` separate their entries by spaces alone. */
function hasSpacedEntries(tokens: readonly Token[]): boolean {
  if (tokens.some(({ text }) => text === ',')) return false;
  const isNumeric = tokens.every(({ kind, text }) => kind === 'number' || text === '-');
  const hasAdjacentNumbers = tokens.some(
    ({ kind }, index) => kind === 'number' && tokens[index + 1]?.kind === 'number',
  );
  return (isNumeric && hasAdjacentNumbers) || tokens.some(({ text }) => text === ';');
}

function parseRows(parser: InputParser): Expression[][] {
  const rows: Expression[][] = [[]];
  while (!parser.isAt(']') || (parser.isAt('[', -1) && parser.context.isPartial)) {
    rows.at(-1)?.push(parseElement(parser));
    const next = parser.peek();
    const isNextEntry =
      parser.scope.isSpacedList &&
      next.isSpaced &&
      (isSign(next) || next.kind !== 'operator' || next.text === '(');
    if (parser.accept(';')) rows.push([]);
    else if (!parser.accept(',') && !isNextEntry) break;
  }
  return rows;
}

/** A list, the rows of a matrix, or the interval `[0, 1)`. */
export function parseSquareBrackets(parser: InputParser): Expression {
  const opening = parser.peek();
  const isSpacedList = hasSpacedEntries(parser.listEnclosedTokens());
  const rows = parser.enterBrackets(() => parseRows(parser), { isSpacedList });
  const [items = []] = rows;
  if (rows.length === 1 && items.length === 2 && parser.accept(')'))
    return parser.finishNode(createInterval(items, false, true), opening);
  parser.expectClosing(']', opening);
  const createList = (children: readonly Expression[]): Expression =>
    parser.finishNode({ kind: 'list', children }, opening);
  if (rows.length === 1) return createList(items);
  const filledRows = rows.filter((row) => row.length > 0);
  // NumPy prints each row in brackets of its own, one a line.
  const isNested = filledRows.every((row) => row.length === 1 && row[0]?.kind === 'list');
  if (isNested) return createList(filledRows.flat());
  return parser.finishNode(
    convertNestedList(createList(filledRows.map(createList)), parser.getSpanFrom(opening)),
    opening,
  );
}

/** The bar of `3|12` and `P(A|B)`, which would read as the start of an absolute value. */
function isAtRelationBar(parser: InputParser): boolean {
  const [previous, next] = [parser.peek(-1), parser.peek(1)];
  const areAlike = previous.kind === next.kind && (next.kind === 'name' || next.kind === 'number');
  const isUnclosed =
    parser.isAt(')', 2) || (parser.peek(2).kind === 'end' && !parser.context.isPartial);
  return parser.isAt('|') && areAlike && isUnclosed && !findCommonFunction(previous.text);
}

/** Bars are an absolute value, or around a matrix its determinant, or around a vector its norm. */
function finishBars(parser: InputParser, written: Expression, opening: Token): Expression {
  const content = convertToColumn(written);
  const operand = stripDelimiters(content, parser.getSpanFrom(opening));
  return parser.finishCall(getBarFunction(operand, parser.context.symbols), [content], opening);
}

/** LaTeX's `\left| … \right|`. */
export function parseSizedBars(parser: InputParser): Expression {
  const opening = parser.advance();
  return finishBars(parser, parseArgument(parser), opening);
}

/** `|x|`, `‖v‖`, `⌊x⌋` and `⌈x⌉`. */
export function defineFence(closing: string, functionName?: string): OperandRule {
  return (parser) => {
    const opening = parser.peek();
    if (isAtRelationBar(parser)) {
      throw new ParseError(
        'This bar is never closed. Termwise has no | for “divides” or “given”',
        opening,
      );
    }
    const content = parser.enterBrackets(() => parseExpression(parser, Level.setOperation), {
      fence: opening.text,
    });
    parser.expectClosing(closing, opening);
    if (!functionName) return finishBars(parser, content, opening);
    const argument = functionName === 'norm' ? convertToColumn(content) : content;
    return parser.finishCall(functionName, [argument], opening);
  };
}
