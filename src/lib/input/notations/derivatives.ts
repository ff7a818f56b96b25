import { createCall, createNumber, createSymbol, createTuple } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { isUndefinedFunctionName } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { getChildren, withChildren } from '../../expression/path';
import { isOpeningBracket, isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputParser } from '../inputParser';
import { isName } from '../tokens/tokenKinds';
import { skipAtom, skipExponent } from './lookahead';

function isDifferentialSign(token: Token): boolean {
  return isName(token, 'd') || isOperator(token, '∂');
}

function isAtVariable(parser: InputParser, offset: number): boolean {
  const variable = parser.peek(offset + 1);
  return isDifferentialSign(parser.peek(offset)) && (isName(variable) || isOperator(variable, '□'));
}

/** Whether `d/dx`, `dy/dx`, `d^2y/dx^2`, `d(x^2)/dx` or `∂f/∂x` starts at `start`. */
export function isAtDerivative(parser: InputParser, start = 0): boolean {
  if (!isDifferentialSign(parser.peek(start))) return false;
  let offset = skipExponent(parser, start + 1);
  if (isName(parser.peek(offset))) offset++;
  if (isOpeningBracket(parser.peek(offset))) offset = skipAtom(parser, offset);
  return parser.isAt('/', offset) && isAtVariable(parser, offset + 1);
}

export function createOrderedVariable(variable: Expression, order: Expression | null): Expression {
  return order ? createTuple([variable, order]) : variable;
}

function getOrderValue(order: Expression | null): number {
  if (!order) return 1;
  return order.kind === 'number' ? Number(order.text) : NaN;
}

/** `dx` or `dx^2`, and as many more as make up `totalOrder`: `∂x∂y`. */
function parseVariables(
  parser: InputParser,
  totalOrder: Expression | null,
): { names: string[]; nodes: Expression[] } {
  const names: string[] = [];
  const nodes: Expression[] = [];
  let remainingOrder = getOrderValue(totalOrder);
  do {
    parser.advance();
    const variable = parser.parseVariable();
    const order = totalOrder && parser.accept('**') ? parser.parseScript() : null;
    remainingOrder -= getOrderValue(order);
    if ('name' in variable) names.push(variable.name);
    nodes.push(createOrderedVariable(variable, order));
  } while (totalOrder && isAtVariable(parser, 0) && (remainingOrder > 0 || parser.isAt('∂')));
  return { names, nodes };
}

/** `d/dx(u) v` differentiates the brackets alone, unless they begin a larger factor. */
export function parseDerivativeOperand(parser: InputParser): Expression {
  const end = skipAtom(parser, 0);
  const isComplete =
    isOperator(parser.peek(), '(', '[') && !isOperator(parser.peek(end), '**', '(', '/');
  return isComplete ? parser.parseFactor() : parser.parseTerm();
}

export function parseLeibnizDerivative(parser: InputParser): Expression | null {
  const first = parser.peek();
  const isBracketedOperator =
    parser.isAt('(') &&
    parser.isAt('/', skipExponent(parser, 2)) &&
    isAtDerivative(parser, 1) &&
    parser.isAt(')', skipExponent(parser, skipExponent(parser, 2) + 3));
  if (isBracketedOperator) parser.advance();
  else if (!isAtDerivative(parser)) return null;

  const isPartialDerivative = parser.advance().text === '∂';
  const totalOrder = parser.accept('**') ? parser.parseScript() : null;
  const isCall = isName(parser.peek()) && parser.isAt('(', 1) && parser.peek().text.length === 1;
  let operand: Expression | null = null;
  if (isCall) operand = parser.parseUndefinedCall(parser.advance().text, first);
  else if (!parser.isAt('/')) operand = parser.parseNested(() => parser.parsePrimary());
  if (!parser.accept('/')) throw parser.createUnexpectedTokenError();
  const variables = parseVariables(parser, totalOrder);
  if (isBracketedOperator) parser.expectClosing(')', first);

  if (operand) parser.dependencies.addOperand(operand, variables.names);
  operand ??= parseDerivativeOperand(parser);
  if (isPartialDerivative) parser.dependencies.addPartialDerivative(operand, variables.names);
  return parser.finishCall('Derivative', [operand, ...variables.nodes], first);
}

/** Primes differentiate by x, or by t when x is the function or only t is in the formula. */
function getPrimeVariable(parser: InputParser): string {
  const usesTime =
    parser.differentiatedNames.has('x') || (parser.hasName('t') && !parser.hasName('x'));
  return usesTime ? 't' : 'x';
}

/** `f'(x)` is a derivative, and `f'(2)` is its value at a point. */
export function parsePrimedCall(
  parser: InputParser,
  name: string,
  order: Expression | null,
  first: Token,
): Expression {
  const call = parser.parseUndefinedCall(name, first);
  const [argument, ...others] = getChildren(call);
  if (!argument || others.length > 0)
    throw new ParseError('A prime needs a function of one variable', parser.getSpanFrom(first));
  if (argument.kind === 'symbol') {
    return parser.finishCall('Derivative', [call, createOrderedVariable(argument, order)], first);
  }
  const variable = createSymbol(getPrimeVariable(parser));
  const derivative = createCall('Derivative', [
    withChildren(call, [variable]),
    createOrderedVariable(variable, order),
  ]);
  return parser.finishCall('Subs', [derivative, variable, argument], first);
}

/** `y''`, `f'(x)` and `(x^2)'`. */
export function parsePrimes(
  parser: InputParser,
  operand: Expression,
  first: Token,
): Expression | null {
  let primeCount = 0;
  while (parser.accept("'")) primeCount++;
  if (primeCount === 0) return null;
  if (operand.kind === 'number')
    throw new ParseError('A number can’t have a prime', parser.getSpanFrom(first));
  return finishPrimes(parser, operand, primeCount > 1 ? createNumber(primeCount) : null, first);
}

/** The derivative of `operand`, whose primes have been read. A null `order` is the first. */
export function finishPrimes(
  parser: InputParser,
  operand: Expression,
  order: Expression | null,
  first: Token,
): Expression {
  const variableName = getPrimeVariable(parser);
  if (operand.kind === 'symbol') {
    const isCall =
      parser.isAt('(') && (parser.isAt(')', 2) || isUndefinedFunctionName(operand.name));
    if (isCall) return parsePrimedCall(parser, operand.name, order, first);
    parser.dependencies.add(operand.name, [variableName]);
  }
  return parser.finishCall(
    'Derivative',
    [operand, createOrderedVariable(createSymbol(variableName), order)],
    first,
  );
}
