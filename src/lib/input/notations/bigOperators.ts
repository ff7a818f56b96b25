import { createConstant, createNumber, createSymbol, createTuple } from '../../expression/builders';
import { areExpressionsEqual } from '../../expression/equality';
import type { Expression, Sign } from '../../expression/expression';
import { ParseError } from '../../expression/parseError';
import { SIGNS } from '../../expression/parser';
import { getChildren } from '../../expression/path';
import { listFreeSymbols } from '../../expression/symbols';
import { isOpeningBracket, isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputParser } from '../inputParser';
import { bracketSpan } from '../readingHints';
import {
  areAdjacent,
  DERIVATIVE,
  DIFFERENTIAL,
  getDepthChange,
  isName,
  isOperandEnd,
  isSign,
  isTermBoundary,
} from '../tokens/tokenKinds';
import { createOrderedVariable } from './derivatives';

/** A bound or a limit point without brackets: a script, which `2pi` and `pi/2` extend. */
function parseBound(parser: InputParser): Expression {
  const first = parser.peek();
  const sign = parser.acceptAny(SIGNS) ?? '+';
  const isBracketed = isOpeningBracket(parser.peek());
  const continuesWith = (isMatch: boolean): boolean =>
    isMatch && !isBracketed && areAdjacent(parser.peek(-1), parser.peek());
  let bound = parser.parseScript();
  if (continuesWith(isName(parser.peek(), 'pi')))
    bound = parser.finishProduct([bound, parser.parseScript()], first);
  if (continuesWith(parser.isAt('/')) && parser.accept('/')) {
    bound = parser.finishNode({ kind: 'quotient', children: [bound, parser.parseScript()] }, first);
  }
  return parser.finishSum([sign], [bound], first);
}

/** `_a^b` in either order. A limit that is not written is null. */
export function parseLimits(
  parser: InputParser,
): [lower: Expression | null, upper: Expression | null] {
  const upper = parser.accept('**') ? parseBound(parser) : null;
  // Pasted text often loses the underscore, and nobody means the power in `∫0^1`.
  const isBareLower =
    !parser.context.isLatex && /^[01]$/.test(parser.peek().text) && parser.isAt('**', 1);
  const lower = parser.accept('_') || isBareLower ? parseBound(parser) : null;
  return [lower, upper ?? (parser.accept('**') ? parseBound(parser) : null)];
}

/** The variable and the value of the limit `x=a`. The limit `a` has no variable. */
export function readAssignment(limit: Expression): { variable?: Expression; value: Expression } {
  const isAssignment = limit.kind === 'relation' && limit.operators.join() === '=';
  const [variable, value = limit] = isAssignment ? limit.children : [];
  return { variable, value };
}

/** Both limits, or none if neither is written. */
function requireLimits(
  parser: InputParser,
  limits: (Expression | null)[],
  first: Token,
): Expression[] {
  if (limits.every((limit) => !limit)) return [];
  const message = `${parser.getText(first)} needs a lower and an upper limit`;
  return limits.map((limit) => limit ?? parser.createMissingPart(message, first));
}

/** The variable, start and end in `_{k=1}^n`, `_{1 <= k <= n}` or `_{k >= 0}`. */
function parseRange(parser: InputParser, first: Token): Expression[] {
  const [lower, upper] = parseLimits(parser);
  const operators = lower?.kind === 'relation' ? lower.operators.join() : '';
  const sides = lower ? getChildren(lower) : [];
  if (!upper && operators === '>=') return [...sides, createConstant('oo')];
  if (!upper && operators === '<=,<=') return [...sides.slice(0, 2).reverse(), ...sides.slice(2)];
  const ends = requireLimits(parser, [lower, upper], first).slice(1);
  return operators === '=' ? [...sides, ...ends] : [];
}

/** Whether the term after the sign at the cursor uses `variable`, outside an operator of its own. */
function isVariableInNextTerm(parser: InputParser, variable: Expression): boolean {
  let depth = 0;
  for (let offset = 1, token; (token = parser.peek(offset)).kind !== 'end'; offset++) {
    if (depth === 0 && isTermBoundary(token) && isOperandEnd(parser.peek(offset - 1))) return false;
    if (isOperator(token, '∑', '∏', '∫', 'lim')) return false;
    if (isName(token) && areExpressionsEqual(parser.createNamedLeaf(token), variable)) return true;
    depth += getDepthChange(token);
  }
  return false;
}

/** One term, and each later one that uses the variable: `lim x->2 x^2 + 3x`. */
function parseBody(parser: InputParser, variable: Expression, operator: Token): Expression {
  const first = parser.peek();
  const name = 'name' in variable ? variable.name : '';
  const signs: Sign[] = [parser.acceptAny(SIGNS) ?? '+'];
  const children = [parser.parseTerm()];
  const firstTermSpan = parser.getSpanFrom(operator);
  while (isSign(parser.peek()) && isVariableInNextTerm(parser, variable)) {
    signs.push(parser.acceptAny(SIGNS) ?? '+');
    children.push(parser.parseTerm());
  }
  if (children.length > 1) {
    const message = `Read ${parser.getText(operator)} as covering every term with ${name}`;
    parser.context.hints.add(message, 'Cover the first term only', bracketSpan(firstTermSpan));
  }
  return parser.finishSum(signs, children, first);
}

/** With no `dx`, an integral is over its only variable. */
function inferVariable(parser: InputParser, integrand: Expression, first: Token): Expression {
  const names = listFreeSymbols(integrand);
  if (names.length <= 1) return createSymbol(names[0] ?? 'x');
  return parser.createMissingPart('End this integral with its variable, such as dx', first);
}

/** `∫ f dx`, `∫_a^b f dx` and `∫ dx f`. */
export function parseIntegral(parser: InputParser): Expression | null {
  const first = parser.peek();
  if (!parser.accept('∫')) return null;
  const limits = requireLimits(parser, parseLimits(parser), first).map(readAssignment);
  const bounds = limits.map(({ value }) => value);
  let integrand: Expression;
  let variable: Expression;
  if (parser.accept(DIFFERENTIAL)) {
    variable = parser.parseVariable();
    integrand = parser.isAtFactor() ? parser.parseTerm() : createNumber(1);
  } else {
    integrand = parser.parseSum();
    variable = parser.accept(DIFFERENTIAL)
      ? parser.parseVariable()
      : (limits[0]?.variable ?? inferVariable(parser, integrand, first));
  }
  if (limits.some((limit) => limit.variable && !areExpressionsEqual(limit.variable, variable))) {
    throw new ParseError('The limits name a different variable', parser.getSpanFrom(first));
  }
  const range = bounds.length > 0 ? createTuple([variable, ...bounds]) : variable;
  return parser.finishCall('Integral', [integrand, range], first);
}

/** `derivative of f`, by x or by the only variable unless `with respect to t` follows. */
export function parseSpokenDerivative(parser: InputParser): Expression | null {
  const first = parser.peek();
  if (!parser.accept(DERIVATIVE)) return null;
  const order = parser.accept('**') ? parser.parseScript() : null;
  const body = parser.parseSum();
  const names = listFreeSymbols(body);
  const variable = parser.accept(DIFFERENTIAL)
    ? parser.parseVariable()
    : createSymbol((names.length === 1 && names[0]) || 'x');
  return parser.finishCall('Derivative', [body, createOrderedVariable(variable, order)], first);
}

/** `∑_{i=1}^n f` and `∏_{i=1}^n f`. */
export function parseSeries(parser: InputParser): Expression | null {
  const first = parser.peek();
  const operator = parser.acceptAny(['∑', '∏']);
  if (!operator) return null;
  const name = operator === '∑' ? 'Sum' : 'Product';
  if (parser.isAt('(')) return parser.parseCall(name, first);
  const range = parseRange(parser, first);
  const [variable] = range;
  if (!variable) {
    throw new ParseError(
      `Give the range like this: ${operator}_{k=1}^n`,
      parser.getSpanFrom(first),
    );
  }
  return parser.finishCall(name, [parseBody(parser, variable, first), createTuple(range)], first);
}

/** `lim x->0 f`, `lim_{x->0^+} f` and `lim(x->0) f`. */
export function parseLimit(parser: InputParser): Expression | null {
  const first = parser.peek();
  if (!parser.accept('lim')) return null;
  parser.accept('_');
  const opening = parser.peek();
  const bracket = parser.acceptAny(['{', '(']);
  const variable = parser.parseVariable();
  if (variable.kind === 'tuple') {
    throw new ParseError('A limit is over one variable at a time', parser.getSpanFrom(first));
  }
  if (!parser.accept('->')) {
    throw new ParseError('Give the limit like this: lim x->0', parser.getSpanFrom(first));
  }
  const point = bracket ? parser.parseSide() : parseBound(parser);
  const side = parser.acceptAny(['side+', 'side-']);
  if (bracket) parser.expectClosing(bracket === '{' ? '}' : ')', opening);
  const options: Expression[] = side
    ? [{ kind: 'keyword', name: 'dir', children: [{ kind: 'string', value: side.slice(-1) }] }]
    : [];
  return parser.finishCall(
    'Limit',
    [parseBody(parser, variable, first), variable, point, ...options],
    first,
  );
}
