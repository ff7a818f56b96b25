import type { Expression } from '../../expression/expression';
import { isOperandStart, isVariable, type Token } from '../token';
import { parseFactor, parseTerm } from './arithmetic';
import { parseList } from './brackets';
import {
  isAtDerivativeVariable,
  isAtDifferentialSign,
  isAtSlashedDerivative,
} from './differentials';
import type { InputParser } from './parser';
import { createOrderedVariable, parseOrder, parseVariable } from './scripts';

const COORDINATE_PATTERN = /^[xyzt]$/;

function getOrderValue(order: Expression | null): number {
  if (!order) return 1;
  return order.kind === 'number' ? Number(order.text) : NaN;
}

/** `dx` or `dx^2`, and as many more as make up `totalOrder`: `∂x∂y`. In braces, all of them. */
function parseDenominator(
  parser: InputParser,
  totalOrder: Expression | null,
  isBraced: boolean,
): Expression[] {
  const variables: Expression[] = [];
  let remainingOrder = getOrderValue(totalOrder);
  do {
    parser.advance();
    const variable = parseVariable(parser);
    const order = totalOrder || isBraced ? parseOrder(parser) : null;
    remainingOrder -= getOrderValue(order);
    variables.push(createOrderedVariable(variable, order));
  } while (
    isAtDerivativeVariable(parser, 0) &&
    (isBraced || (totalOrder && (remainingOrder > 0 || parser.isAt('∂'))))
  );
  return variables;
}

/** `d/dx(u) v` differentiates the brackets alone, unless they begin a larger factor. */
function parseLaterOperand(parser: InputParser): Expression {
  const isBracketed = parser.isAt('(') || parser.isAt('[');
  const isComplete =
    isBracketed && !['**', '(', '/'].includes(parser.peek(parser.skipAtom(0)).text);
  return isComplete ? parseFactor(parser) : parseTerm(parser);
}

/** The u of `du/dx`. One letter before a bracket is a function: `dy(x)/dx`. */
function parseNumerator(parser: InputParser, isBraced: boolean): Expression | null {
  const token = parser.peek();
  if (parser.isAt('/') || parser.isAt('}')) return null;
  const isCall = token.kind === 'name' && token.text.length === 1 && parser.isAt('(', 1);
  if (!isCall || (isBraced && !parser.isAt('}', parser.skipAtom(1))))
    return isBraced ? parseTerm(parser) : parser.parsePrimary();
  parser.advance();
  return parser.finishNode(
    { kind: 'undefinedCall', name: token.text, children: parseList(parser, ')') },
    token,
  );
}

function finishDerivative(
  parser: InputParser,
  operand: Expression,
  variables: readonly Expression[],
  options: { isFunction: boolean; isPartial: boolean },
  first: Token,
): Expression {
  const names = variables.flatMap((node) => {
    const variable = node.kind === 'tuple' ? node.children[0] : node;
    return variable && 'name' in variable ? variable.name : [];
  });
  parser.dependencies.addDerivative(operand, names, options);
  return parser.finishCall('Derivative', [operand, ...variables], first);
}

/** Whether the operator `(d/dx)`, in brackets of its own, is at the cursor. */
export function isAtBracketedDerivative(parser: InputParser): boolean {
  if (!isAtSlashedDerivative(parser, 1)) return false;
  const slashOffset = parser.skipExponent(2);
  return parser.isAt('/', slashOffset) && parser.isAt(')', parser.skipExponent(slashOffset + 3));
}

/** `d/dx f`, `(d/dx) f`, `dy/dx` and `∂²f/∂x∂y`. */
export function parseSlashedDerivative(parser: InputParser): Expression {
  const first = parser.peek();
  const isBracketed = parser.accept('(');
  const isPartial = parser.advance().text === '∂';
  const totalOrder = parseOrder(parser);
  const numerator = parseNumerator(parser, false);
  if (!parser.accept('/')) throw parser.createUnexpectedTokenError();
  const variables = parseDenominator(parser, totalOrder, false);
  if (isBracketed) parser.expectClosing(')', first);
  return finishDerivative(
    parser,
    numerator ?? parseLaterOperand(parser),
    variables,
    { isFunction: !!numerator, isPartial },
    first,
  );
}

/** Whether the braces at the two offsets hold a derivative's halves. `\frac{da}{db + c}` is a quotient. */
export function isAtStackedDerivative(parser: InputParser, top: number, bottom: number): boolean {
  if (!isAtDifferentialSign(parser, top + 1) || !isAtDerivativeVariable(parser, bottom + 1))
    return false;
  const operandOffset = parser.skipExponent(top + 2);
  const hasOperand = isOperandStart(parser.peek(operandOffset)) || parser.isAt('|', operandOffset);
  let end = bottom + 1;
  while (isAtDerivativeVariable(parser, end)) end = parser.skipExponent(end + 2);
  const isOneTerm = !parser.hasEnclosed('+', top) && !parser.hasEnclosed('-', top);
  return (hasOperand || parser.isAt('}', operandOffset)) && isOneTerm && parser.isAt('}', end);
}

/** `\frac{d}{dx} f` and `\frac{d^2 y}{dx^2}`, from the numerator's brace at the cursor. */
export function parseStackedDerivative(parser: InputParser, first: Token): Expression {
  const isPartial = parser.isAt('∂', 1);
  const [totalOrder, numerator] = parser.enterBrackets(() => {
    parser.advance();
    return [parseOrder(parser), parseNumerator(parser, true)] as const;
  });
  parser.expectClosing('}', first);
  parser.accept('/');
  const variables = parser.enterBrackets(() => parseDenominator(parser, totalOrder, true));
  parser.expectClosing('}', first);
  return finishDerivative(
    parser,
    numerator ?? parseLaterOperand(parser),
    variables,
    { isFunction: !!numerator, isPartial },
    first,
  );
}

/** How many names at the cursor are a subscript without braces: 2 in `∂_xy u`, and 1 in `∂_xu v`. */
function countBareVariables(parser: InputParser): number {
  const isCoordinate = ({ text, isSpaced }: Token): boolean =>
    !isSpaced && (text === parser.peek().text || COORDINATE_PATTERN.test(text));
  let count = 1;
  while (parser.peek(count).kind === 'name' && isCoordinate(parser.peek(count))) count++;
  const next = parser.peek(count);
  return next.isSpaced && (next.kind === 'name' || next.text === '(') ? count : 1;
}

/** The variables of `_x`, `_{xy}` or `_{x,y}`. */
function parseSubscriptVariables(parser: InputParser): Expression[] {
  const [underscore, opening] = [parser.advance(), parser.peek()];
  const isBraced = parser.accept('{');
  const maxCount = isBraced ? Infinity : countBareVariables(parser);
  const variables: Expression[] = [];
  while (variables.length < maxCount && isVariable(parser.peek())) {
    variables.push(parseVariable(parser));
    if (isBraced) parser.accept(',');
  }
  if (variables.length === 0)
    variables.push(
      parser.createMissingPart('Put the variable after this sign, as in ∂_x u', underscore),
    );
  if (isBraced) parser.expectClosing('}', opening);
  return variables;
}

/** The operand of `∂/∂x`, except that the next derivative ends it: the u of `∂_x u ∂_y v`. */
function parseSubscriptOperand(parser: InputParser): Expression {
  const first = parser.peek();
  const end = parser.skipExponent(parser.isAt('(', 1) ? parser.skipAtom(1) : 1);
  if (first.kind !== 'name' || !parser.isAt('∂', end)) return parseLaterOperand(parser);
  const factors = [parseFactor(parser)];
  if (parser.isAt('(')) factors.push(parseFactor(parser));
  return parser.finishProduct(factors, first);
}

/** `∂f/∂x`, or `∂_x u`, `∂_x^2 u`, `∂^2_{xy} u` and `∂_x ∂_y u`. */
export function parsePartialDerivative(parser: InputParser): Expression {
  if (isAtSlashedDerivative(parser)) return parseSlashedDerivative(parser);
  const first = parser.peek();
  const orderedVariables: Expression[] = [];
  while (parser.isAt('_', parser.skipExponent(1)) && parser.accept('∂')) {
    const leadingOrder = parseOrder(parser);
    const variables = parseSubscriptVariables(parser);
    const order = leadingOrder ?? parseOrder(parser);
    // In `∂^2_{xy}`, the 2 only counts the variables.
    if (order && variables.length > 1 && getOrderValue(order) !== variables.length) {
      throw parser.createError('This order doesn’t match the variables', first);
    }
    for (const variable of variables)
      orderedVariables.push(createOrderedVariable(variable, variables.length === 1 ? order : null));
  }
  if (orderedVariables.length === 0)
    throw parser.createError('Write a partial derivative as ∂f/∂x', parser.advance());
  return finishDerivative(
    parser,
    parseSubscriptOperand(parser),
    orderedVariables,
    { isFunction: true, isPartial: true },
    first,
  );
}
