import { createNumber, createSymbol } from '../../expression/builders';
import type { DerivativeMark, Expression } from '../../expression/expression';
import { findMatrixShape } from '../../expression/matrixShape';
import { isUndefinedFunctionName } from '../../expression/names';
import { getDefaultPrimeVariable } from '../../expression/vocabulary';
import { replaceSpan } from '../readingHints';
import type { Token } from '../token';
import { parseList } from './brackets';
import { findDefinedKind } from './definitions';
import type { InputParser } from './parser';
import { convertNestedList, stripDelimiters } from './reinterpretNode';
import { createOrderedVariable } from './scripts';

/** Lower orders are written with primes, so `y^(2)` is a square. */
const ORDER_PATTERN = /^[3-9]$/;

/** Dots differentiate by t, and primes by the variable that `name` already depends on, if there is one. */
function getDerivativeVariable(parser: InputParser, { style }: DerivativeMark, name = ''): string {
  if (style === 'dot') return 't';
  const [variable, otherVariable] = parser.dependencies.get(name) ?? [];
  if (variable && !otherVariable) return variable;
  // Under `v = 2t`, the line `v' = 2` names no variable of its own.
  const hasOwnVariable = parser.hasName('x') || parser.hasName('t');
  return getDefaultPrimeVariable(
    (other) => (hasOwnVariable ? parser.hasName(other) : parser.context.knownNames.has(other)),
    (other) => parser.hasName(other, "'"),
  );
}

/** Whether the brackets at `offset` hold a point, as in `y(t)` and `y(pi/2)`, and not `y(y + 1)`. */
export function isAtPoint(parser: InputParser, offset: number): boolean {
  const tokens = parser.listEnclosedTokens(offset);
  return (
    tokens.length === 1 ||
    tokens.every(({ kind, text }) => kind === 'number' || /^(pi|-|\/)$/.test(text))
  );
}

/** The names in the `⟨x, t⟩` of canonical source, if that is at the cursor. */
function parseHiddenVariables(parser: InputParser): string[] | null {
  if (!parser.accept('⟨')) return null;
  const names: string[] = [];
  while (parser.peek().kind === 'name') names.push(parser.advance().text);
  parser.accept('⟩');
  return names;
}

/** The bracketed argument of `f'(x)`. */
export function parsePrimedCall(
  parser: InputParser,
  name: string,
  mark: DerivativeMark,
  first: Token,
): Expression {
  const [argument, other] = parseList(parser, ')');
  if (!argument || other)
    throw parser.createError('A prime needs a function of one variable', first);
  return parser.finishNode({ kind: 'primedCall', name, mark, children: [argument] }, first);
}

/** The name that `operand` is, if it is a name alone. */
function getName(operand: Expression): string | null {
  return operand.kind === 'symbol' || operand.kind === 'constant' ? operand.name : null;
}

/** `y⟨x⟩`, and the y of `y'`, `y'⟨x⟩` or `y'(0)`, whose mark has been read. */
function finishMarkedName(
  parser: InputParser,
  name: string,
  mark: DerivativeMark | null,
  first: Token,
): Expression {
  const hiddenVariables = parseHiddenVariables(parser);
  const isFunction =
    first.kind === 'undefinedFunction' ||
    isUndefinedFunctionName(name) ||
    findDefinedKind(parser, name) === 'function';
  if (mark && !hiddenVariables && parser.isAt('(') && (isFunction || isAtPoint(parser, 0)))
    return parsePrimedCall(parser, name, mark, first);
  const variables = hiddenVariables ?? (mark ? [getDerivativeVariable(parser, mark, name)] : []);
  if (mark && variables.length > 1)
    throw parser.createError('A prime needs a function of one variable', first);
  // Canonical source can have a symbol beside a function of the same name.
  if (!hiddenVariables || !parser.context.knownNames.has(name))
    parser.dependencies.add(name, variables);
  return parser.record({ kind: 'dependentVariable', name, variables, mark }, first);
}

export function parseDependentVariable(
  parser: InputParser,
  operand: Expression,
  first: Token,
): Expression | null {
  const name = getName(operand);
  return name ? finishMarkedName(parser, name, null, first) : null;
}

/** In physics, ω′ is often a second quantity. It is one if the formula has it, and otherwise on request. */
function readPrimedName(parser: InputParser, name: string, first: Token): Expression | null {
  const { hints, knownNames } = parser.context;
  const primedName = name.replace(/^[^_]+/, '$&_prime');
  if (knownNames.has(primedName)) return parser.record(createSymbol(primedName), first);
  const isUsuallyFunction =
    name === 'y' || isUndefinedFunctionName(name) || parser.dependencies.get(name);
  if (!isUsuallyFunction && first.kind === 'name' && !(parser.isAt('(') && isAtPoint(parser, 0))) {
    const written = `${parser.getText(first)}′`;
    hints.add(
      `Read ${written} as a derivative`,
      `Use one name, ${written}`,
      replaceSpan(parser.peek(-1), '_{prime}'),
    );
  }
  return null;
}

/** `y''`, `ẏ`, `f'(x)` and `(x^2)'`. After a matrix, MATLAB's prime is the transpose. */
export function parseMarks(parser: InputParser, operand: Expression, first: Token): Expression {
  const sign = parser.peek().text;
  let order = 0;
  while (parser.accept(sign)) order++;
  const mark: DerivativeMark = { style: sign === '˙' ? 'dot' : 'prime', order };
  const name = getName(operand);
  if (sign === "'" && order === 1 && !parser.isAt('⟨') && first.kind !== 'undefinedFunction') {
    const isMatrix =
      operand.kind !== 'group' &&
      findMatrixShape(convertNestedList(operand, first), parser.context.symbols);
    if (isMatrix) return parser.finishNode({ kind: 'transpose', children: [operand] }, first);
    const primedName = name && readPrimedName(parser, name, first);
    if (primedName) return primedName;
  }
  if (name) return finishMarkedName(parser, name, mark, first);
  if (operand.kind === 'number' || operand.kind === 'degrees')
    throw parser.createError('A number can’t have a prime', first);
  const variable = parseHiddenVariables(parser)?.[0] ?? getDerivativeVariable(parser, mark);
  if (mark.style === 'prime')
    return parser.finishNode(
      { kind: 'primedGroup', variable, order, children: [stripDelimiters(operand, first)] },
      first,
    );
  const orderNode = order > 1 ? createNumber(order) : null;
  return parser.finishCall(
    'Derivative',
    [operand, createOrderedVariable(createSymbol(variable), orderNode)],
    first,
  );
}

/** The order in the `^(4)` or `^{(4)}` at the cursor. Code and canonical source write powers with `**`. */
function peekOrder(parser: InputParser): number | null {
  const offset = parser.isAt('{', 1) ? 2 : 1;
  const { text } = parser.peek(offset + 1);
  const isBracketed =
    parser.isAt('(', offset) &&
    parser.isAt(')', offset + 2) &&
    parser.skipExponent(0) === 2 * offset + 2;
  return isBracketed && ORDER_PATTERN.test(text) && parser.getText(parser.peek()) !== '**'
    ? Number(text)
    : null;
}

/** `y^(4)` is a derivative if y has a prime elsewhere. Returns null if it is a power. */
export function parseBracketedOrder(
  parser: InputParser,
  operand: Expression,
  first: Token,
): Expression | null {
  const order = operand.kind === 'symbol' ? peekOrder(parser) : null;
  if (order === null || operand.kind !== 'symbol') return null;
  const { name } = operand;
  const { hints } = parser.context;
  const tokenCount = parser.skipExponent(0);
  const span = { start: parser.peek().start, end: parser.peek(tokenCount - 1).end };
  // A calculator writes the cube in `y' = y^(3) - y` with brackets.
  if ((order === 3 && !parser.isAt('{', 1)) || !parser.hasName(name, "'")) {
    if (name === 'y')
      hints.add(
        `Read y^(${order}) as a power`,
        'Use the derivative',
        replaceSpan(span, "'".repeat(order)),
      );
    return null;
  }
  hints.add(
    `Read ${name}^(${order}) as a derivative`,
    'Use a power',
    replaceSpan(span, `^${order} `),
  );
  parser.skip(tokenCount);
  return finishMarkedName(parser, name, { style: 'prime', order }, first);
}
