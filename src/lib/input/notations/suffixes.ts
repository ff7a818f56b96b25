import { bindConstants } from '../../expression/binders';
import { createConstant, createNumber, createQuotient } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { MATRIX_METHOD_NAMES } from '../../expression/names';
import { getChildren } from '../../expression/path';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { findFunction } from '../functionNames';
import type { InputParser } from '../inputParser';
import { findMatrixShape } from '../matrixShape';
import { convertNestedList } from '../reinterpretNode';
import { areAdjacent, isOperandStart } from '../tokens/tokenKinds';
import { parseBracketedOrder } from './bracketedOrders';
import { parsePrimes } from './derivatives';
import { parseEvaluation } from './evaluation';
import { hasCommaInBrackets, skipAtom } from './lookahead';

/** `%` is the remainder between two operands that are spaced alike: `7 % 3`, but not `20% x`. */
export function isAtModulo(parser: InputParser): boolean {
  if (!parser.isAt('%') || !isOperandStart(parser.peek(1))) return parser.isAt('mod');
  const [previous, token, next] = [parser.peek(-1), parser.peek(), parser.peek(1)];
  const isPercentage =
    previous.kind === 'number' && next.kind !== 'number' && areAdjacent(previous, token);
  return !isPercentage && areAdjacent(previous, token) === areAdjacent(token, next);
}

/** `A[0, 1]`, `v[k]` and beside it `v[k - 1]` are entries, while `x[x + 1]` and `2[x]` are products. */
export function isAtIndex(parser: InputParser): boolean {
  const previous = parser.peek(-1);
  if (!parser.isAt('[') || previous.kind === 'number' || !areAdjacent(previous, parser.peek()))
    return false;
  return (
    hasCommaInBrackets(parser) ||
    skipAtom(parser, 0) === 3 ||
    parser.indexedNames.has(previous.text)
  );
}

/** `a_{n+1}` and `A_{i,j}`. A name's one-word subscript is already part of that name. */
function parseSubscript(parser: InputParser, operand: Expression, first: Token): Expression | null {
  if (!parser.isAt('_')) return null;
  if (operand.kind === 'list') return parseEvaluation(parser, operand, first);
  const isNorm = parser.isAt('‖', -1);
  parser.advance();
  if (isNorm)
    return parser.finishCall('norm', [...getChildren(operand), parser.parseScript()], first);
  if (!isOperator(parser.peek(), '{', '(')) {
    return parser.finishNode({ kind: 'index', children: [operand, parser.parseVariable()] }, first);
  }
  const indexes = parser.parseList(parser.isAt('{') ? '}' : ')');
  if (indexes.length === 0) throw parser.createMissingOperandError();
  // In a subscript, i is an index and never the imaginary unit.
  const children = [operand, ...indexes.map((index) => bindConstants(index, ['i']))];
  return parser.finishNode({ kind: 'index', children }, first);
}

/** `A.det()`, as in Python. */
function parseMethod(parser: InputParser, operand: Expression, first: Token): Expression | null {
  const name = parser.isAt('.') && parser.isAt('(', 2) && findFunction(parser.peek(1).text);
  if (!name || (/^[A-Z]/.test(name) && !MATRIX_METHOD_NAMES.has(name))) return null;
  parser.advance();
  parser.advance();
  return parser.finishCall(name, [operand, ...parser.parseList(')')], first);
}

/** `A^T` on a matrix. Canonical source's `A**T` is a power. */
function parseTranspose(parser: InputParser, operand: Expression, first: Token): Expression | null {
  const isBraced = parser.isAt('{', 1) && parser.isAt('}', 3);
  if (!parser.isAt('**') || parser.peek(isBraced ? 2 : 1).text !== 'T') return null;
  const { knownNames, symbols } = parser.context;
  if (parser.getText(parser.peek()) === '**' && (!isBraced || knownNames.has('T'))) return null;
  if (!findMatrixShape(convertNestedList(operand, first), symbols)) return null;
  parser.advance();
  parser.parseScript();
  return parser.finishNode({ kind: 'transpose', children: [operand] }, first);
}

/** Applies one typed suffix to `operand`, or returns null if none follows. */
export function parseTypedSuffix(
  parser: InputParser,
  operand: Expression,
  first: Token,
): Expression | null {
  if (parser.accept('!')) {
    return parser.finishCall(parser.accept('!') ? 'factorial2' : 'factorial', [operand], first);
  }
  if (parser.accept('°')) {
    const product = parser.finishProduct([operand, createConstant('pi')], first);
    return parser.finishNode(createQuotient(product, createNumber(180)), first);
  }
  if (!isAtModulo(parser) && parser.accept('%')) {
    return parser.finishNode(createQuotient(operand, createNumber(100)), first);
  }
  return (
    parsePrimes(parser, operand, first) ??
    parseBracketedOrder(parser, operand, first) ??
    parseTranspose(parser, operand, first) ??
    parseSubscript(parser, operand, first) ??
    parseMethod(parser, operand, first)
  );
}
