import { createConstant, createNumber, createSymbol, createTuple } from '../../expression/builders';
import { areExpressionsEqual } from '../../expression/equality';
import type { Expression } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { isClosingBracket, isOpeningBracket } from '../../expression/tokenCursor';
import { bracketSpan } from '../readingHints';
import { isOperandEnd, isRelationSign, isSign, isVariable, type Token } from '../token';
import { isAtFactor, parseSum, parseTerm } from './arithmetic';
import { parseCall } from './calls';
import { acceptDifferential, isAtFinalDifferential } from './differentials';
import { Level, parseExpression } from './infix';
import type { InputParser, OpenIntegral, OperandRule } from './parser';
import {
  countSideTokens,
  createOrderedVariable,
  parseBound,
  parseLimits,
  parseOrder,
  parseVariable,
  readAssignment,
  type Limits,
} from './scripts';

const PART_END_PATTERN = /^([,;∨∧]|\\and)$/;
const BINDER_PATTERN = /^([∑∏∫]|\\lim)$/;

/** Whether `word` comes after `start`, before the next comma, relation or closing bracket. */
function isWordAhead(parser: InputParser, word: string, start: number): boolean {
  for (let offset = start; ; offset = parser.skipAtom(offset)) {
    const token = parser.peek(offset);
    if (token.text === word) return true;
    const isEnd = token.kind === 'end' || isClosingBracket(token) || isRelationSign(token);
    if (isEnd || PART_END_PATTERN.test(token.text) || BINDER_PATTERN.test(token.text)) return false;
  }
}

/** `from a to b` before or after the body, and `, k = a to b` after it. Null if neither is at the cursor. */
function parseSpokenLimits(parser: InputParser, isBeforeBody: boolean): Limits | null {
  const first = parser.peek();
  const isAfterComma =
    (parser.isAt(',') || parser.isAt(';')) && parser.isAt('=', 2) && isWordAhead(parser, '\\to', 3);
  if (!parser.isAt('\\from') && !isAfterComma) return null;
  parser.advance();
  return parser.withScope({ ...parser.scope, isSpokenBound: isBeforeBody }, () => {
    const lower = parseExpression(parser, Level.relation);
    if (!parser.accept('\\to'))
      throw parser.createError('Give the limits like this: from 0 to 1', first);
    const upper =
      isBeforeBody && !isWordAhead(parser, '\\of', 0) ? parseBound(parser) : parseSum(parser);
    if (isBeforeBody) parser.accept('\\of');
    return [lower, upper];
  });
}

/** The limits between an operator and its body, in signs or in words. Null if there are none. */
function parseLeadingLimits(parser: InputParser): Limits | null {
  const limits = parseSpokenLimits(parser, true) ?? parseLimits(parser);
  parser.accept('\\of');
  return limits[0] || limits[1] ? limits : null;
}

function requireLimits(parser: InputParser, limits: Limits, first: Token): Expression[] {
  const message = `${parser.getText(first)} needs a lower and an upper limit`;
  return limits.map((limit) => limit ?? parser.createMissingPart(message, first));
}

/** The only variable of `body`, x if it has none, and null if it has several. */
function findOnlyVariable(body: Expression): Expression | null {
  const [name = 'x', otherName] = listFreeSymbols(body);
  return otherName ? null : createSymbol(name);
}

/** In `differentiate y = x^2` and `integrate f(x) = 2x`, the body is the right side. */
function skipDefinedName(parser: InputParser, operator: Token): void {
  const name = parser.peek();
  const words = parser.getText(operator);
  if (name.kind !== 'name' || !/ate$|^derivative/i.test(words)) return;
  if (name.text === 'y' && parser.isAt('=', 1)) parser.skip(2);
  else if (
    /ate$/i.test(words) &&
    /^[fgh]$/.test(name.text) &&
    parser.isAt('(', 1) &&
    parser.isAt('=', 4)
  )
    parser.skip(5);
}

/** `∫ f dx`, `∫_a^b f dx`, `∫ dx f` and `integrate f from a to b`. */
export function parseIntegral(parser: InputParser): Expression {
  const first = parser.advance();
  if (parser.isAt('(') && parser.hasEnclosed(',')) return parseCall(parser, 'Integral', first);
  skipDefinedName(parser, first);
  let limits = parseLeadingLimits(parser);
  if (limits) requireLimits(parser, limits, first);
  const integral: OpenIntegral = { bracketDepth: parser.bracketDepth, variable: null };
  const acceptVariable = (): boolean => {
    if (!integral.variable && parser.accept('\\wrt')) integral.variable = parseVariable(parser);
    return !integral.variable && acceptDifferential(parser);
  };
  parser.openIntegrals.push(integral);
  const isVariableFirst = isAtFinalDifferential(parser) && acceptVariable();
  const integrand = !isVariableFirst
    ? parseSum(parser, () => !integral.variable)
    : isAtFactor(parser)
      ? parseTerm(parser)
      : createNumber(1);
  acceptVariable();
  limits ??= parseSpokenLimits(parser, false);
  acceptVariable();
  parser.openIntegrals.pop();

  const bounds = limits ? requireLimits(parser, limits, first).map(readAssignment) : [];
  const variable =
    integral.variable ??
    bounds[0]?.variable ??
    findOnlyVariable(integrand) ??
    parser.createMissingPart('End this integral with its variable, such as dx', first);
  if (bounds.some((bound) => bound.variable && !areExpressionsEqual(bound.variable, variable))) {
    throw parser.createError('The limits name a different variable', first);
  }
  const range =
    bounds.length > 0 ? createTuple([variable, ...bounds.map(({ value }) => value)]) : variable;
  return parser.finishCall('Integral', [integrand, range], first);
}

/** `derivative of f`, by x or by the only variable unless `with respect to t` follows. */
export function parseSpokenDerivative(parser: InputParser): Expression {
  const [first, order] = [parser.advance(), parseOrder(parser)];
  skipDefinedName(parser, first);
  const body = parseSum(parser);
  const variable = parser.accept('\\wrt')
    ? parseVariable(parser)
    : (findOnlyVariable(body) ?? createSymbol('x'));
  return parser.finishCall('Derivative', [body, createOrderedVariable(variable, order)], first);
}

/** Whether the term after the sign at the cursor uses `name`, outside an operator of its own. */
function isNameInNextTerm(parser: InputParser, name: string): boolean {
  let depth = 0;
  for (let offset = 1, token; (token = parser.peek(offset)).kind !== 'end'; offset++) {
    const isBoundary =
      isSign(token) ||
      isRelationSign(token) ||
      isClosingBracket(token) ||
      PART_END_PATTERN.test(token.text);
    if (depth === 0 && isBoundary && isOperandEnd(parser.peek(offset - 1))) return false;
    if (BINDER_PATTERN.test(token.text)) return false;
    if (isVariable(token) && (token.text === name || token.text.replace('_', '') === name))
      return true;
    depth += Number(isOpeningBracket(token)) - Number(isClosingBracket(token));
  }
  return false;
}

/** One term, and each later one that uses the variable: `lim x->2 x^2 + 3x`. */
function parseBody(parser: InputParser, variable: Expression, operator: Token): Expression {
  const name = 'name' in variable ? variable.name : '';
  let isFirstTerm = true;
  return parseSum(parser, () => {
    if (!isNameInNextTerm(parser, name)) return false;
    const message = `Read ${parser.getText(operator).replace('\\', '')} as covering every term with ${name}`;
    if (isFirstTerm)
      parser.context.hints.add(
        message,
        'Cover the first term only',
        bracketSpan(parser.getSpanFrom(operator)),
      );
    isFirstTerm = false;
    return true;
  });
}

/** The variable, start and end in `_{k=1}^n`, `_{1 <= k <= n}` or `_{k >= 0}`. Empty for any other limits. */
function readRange(parser: InputParser, [lower, upper]: Limits, first: Token): Expression[] {
  const operators = lower?.kind === 'relation' ? lower.operators.join() : '';
  const sides = lower ? getChildren(lower) : [];
  if (!upper && operators === '>=') return [...sides, createConstant('oo')];
  if (!upper && operators === '<=,<=') return [...sides.slice(0, 2).reverse(), ...sides.slice(2)];
  const ends = requireLimits(parser, [lower, upper], first).slice(1);
  return operators === '=' ? [...sides, ...ends] : [];
}

/** `∑_{k=1}^n f`, and `sum of f from k = 1 to n`. */
export function defineSeries(name: 'Sum' | 'Product'): OperandRule {
  return (parser) => {
    const first = parser.advance();
    if (parser.isAt('(') && parser.hasEnclosed(',')) return parseCall(parser, name, first);
    const leadingLimits = parseLeadingLimits(parser);
    const leadingBody = leadingLimits ? null : parseSum(parser);
    const limits = leadingLimits ?? parseSpokenLimits(parser, false);
    let range = limits ? readRange(parser, limits, first) : [];
    const onlyVariable =
      limits && range.length === 0 && leadingBody && findOnlyVariable(leadingBody);
    if (onlyVariable) range = [onlyVariable, ...requireLimits(parser, limits, first)];
    const [variable] = range;
    if (!variable)
      throw parser.createError(`Give the range like this: ${first.text}_{k=1}^n`, first);
    return parser.finishCall(
      name,
      [leadingBody ?? parseBody(parser, variable, first), createTuple(range)],
      first,
    );
  };
}

/** The variable, the point and any side of `x -> 0^+`. Without brackets, the point ends at the first gap. */
function parseApproach(
  parser: InputParser,
  isDelimited: boolean,
  first: Token,
): [variable: Expression, ...others: Expression[]] {
  const variable = parseVariable(parser);
  if (variable.kind === 'tuple')
    throw parser.createError('A limit is over one variable at a time', first);
  if (!parser.accept('->')) throw parser.createError('Give the limit like this: lim x->0', first);
  const point = isDelimited
    ? parser.withScope({ ...parser.scope, isLimitPoint: true }, () =>
        parseExpression(parser, Level.setOperation),
      )
    : parseBound(parser);
  const sideTokens = Array.from({ length: countSideTokens(parser, !isDelimited) }, () =>
    parser.advance(),
  );
  const side = sideTokens.find(isSign)?.text;
  return side
    ? [
        variable,
        point,
        { kind: 'keyword', name: 'dir', children: [{ kind: 'string', value: side }] },
      ]
    : [variable, point];
}

/** `lim x->0 f`, `lim_{x->0^+} f`, `lim(x->0) f` and `limit of f as x -> 0`. */
export function parseLimit(parser: InputParser): Expression {
  const first = parser.advance();
  const hasSubscript = parser.accept('_');
  const opening = parser.peek();
  const isBracketed = parser.isAt('{') || parser.isAt('(');
  if (!hasSubscript && !parser.isAt('->', 1 + Number(isBracketed))) {
    if (parser.isAt('(') && parser.hasEnclosed(',')) return parseCall(parser, 'Limit', first);
    const body = parseSum(parser);
    if (!parser.accept('\\as') && !parser.accept(','))
      throw parser.createError('Give the limit like this: lim x->0', first);
    return parser.finishCall('Limit', [body, ...parseApproach(parser, true, first)], first);
  }
  const approach = isBracketed
    ? parser.enterBrackets(() => parseApproach(parser, true, first))
    : parseApproach(parser, false, first);
  if (isBracketed) parser.expectClosing(opening.text === '{' ? '}' : ')', opening);
  parser.accept('\\of');
  return parser.finishCall('Limit', [parseBody(parser, approach[0], first), ...approach], first);
}
