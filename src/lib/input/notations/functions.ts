import { createNegation, createNumber, createPower } from '../../expression/builders';
import { areExpressionsEqual } from '../../expression/equality';
import type { Expression } from '../../expression/expression';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { findCommonFunction } from '../functionNames';
import type { InputParser } from '../inputParser';
import { bracketSpan, insertAt, replaceSpan } from '../readingHints';
import { areAdjacent, isName } from '../tokens/tokenKinds';
import { isAtDerivative } from './derivatives';
import { skipExponent } from './lookahead';
import { parseReorderedCall } from './wolfram';
import { isCalledName } from './calledNames';

const MINUS_ONE = createNegation(createNumber(1));
const TRIGONOMETRIC_PATTERN = /^(sin|cos|tan|cot|sec|csc)h?$/;

/** Whether the factor at the cursor still belongs to an argument written without brackets. */
function continuesArgument(parser: InputParser, factors: readonly Expression[]): boolean {
  const next = parser.peek();
  const [coefficient] = factors;
  const numbers = coefficient?.kind === 'quotient' ? coefficient.children : [coefficient];
  const isCoefficient = factors.length === 1 && numbers.every((part) => part?.kind === 'number');
  if (isOperator(next, '(', '{', '√')) return isCoefficient && areAdjacent(parser.peek(-1), next);
  if (next.kind !== 'name' || findCommonFunction(next.text) || isAtDerivative(parser)) return false;
  const isExponential = isName(next, 'e') && !isCoefficient;
  const isCall = parser.isAt('(', 1) && isCalledName(parser);
  return !isExponential && !isCall;
}

/** The `2x` of `sin 2x cos x`: factors up to the next function, bracket or operator. */
function parseBareArgument(parser: InputParser, functionToken: Token): Expression {
  const first = parser.peek();
  const factors = [parser.parseFactor()];
  while (!isOperator(first, '|') && continuesArgument(parser, factors))
    factors.push(parser.parseFactor());
  const argument = parser.finishProduct(factors, first);
  if (parser.isAt('/') && parser.peek(1).kind === 'number') {
    const span = { start: first.start, end: parser.peek(1).end };
    const name = parser.getText(functionToken);
    parser.context.hints.add(
      `Read ${name} as applying to ${parser.getText(parser.getSpanFrom(first))} alone`,
      `Use ${name}(${parser.getText(span)})`,
      bracketSpan(span),
    );
  }
  return argument;
}

/** A radical covers one factor: `√2x` is `sqrt(2)*x`. */
function parseRadicand(parser: InputParser): Expression {
  const first = parser.peek();
  if (isOperator(first, '(', '[', '{')) return parser.parseNested(() => parser.parsePrimary());
  const radicand = parser.parseFactor();
  parser.addScopeHint('root', first);
  return radicand;
}

/** Word writes the nth root of x as `√(n&x)`. */
function parseWordRoot(parser: InputParser): Expression {
  const [first, opening] = [parser.advance(), parser.advance()];
  const index = parser.parseVariable();
  parser.advance();
  const radicand = parser.parseSum();
  parser.expectClosing(')', opening);
  return parser.finishCall('root', [radicand, index], first);
}

/** `√x`, `∛x`, `∜x` and `ⁿ√x`. */
export function parseRadical(parser: InputParser): Expression | null {
  const first = parser.peek();
  if (parser.isAt('√') && parser.isAt('(', 1) && parser.isAt('and', 3))
    return parseWordRoot(parser);
  if (parser.accept('√')) return parser.finishCall('sqrt', [parseRadicand(parser)], first);
  if (parser.accept('∛')) return parser.finishCall('cbrt', [parseRadicand(parser)], first);
  if (parser.accept('∜'))
    return parser.finishCall('root', [parseRadicand(parser), createNumber(4)], first);
  if (!parser.isAt('**') || !parser.isAt('√', skipExponent(parser, 0))) return null;
  parser.advance();
  const index = parser.parseScript();
  if (!parser.accept('√')) throw parser.createUnexpectedTokenError();
  return parser.finishCall('root', [parseRadicand(parser), index], first);
}

/** `sin-1(x)` and `sin2(x)` can be sin⁻¹(x) and sin²(x), with the superscript lost. */
function isAtLostSuperscript(parser: InputParser, name: string): boolean {
  const signCount = Number(parser.isAt('-'));
  const digit = parser.peek(signCount);
  return (
    TRIGONOMETRIC_PATTERN.test(name) &&
    digit.text === (signCount === 1 ? '1' : '2') &&
    parser.isAt('(', signCount + 1) &&
    areAdjacent(parser.peek(-1), parser.peek())
  );
}

function parseApplication(parser: InputParser, name: string, first: Token): Expression {
  if (parser.isAt('(')) return parser.parseCall(name, first);
  if (parser.isAt('['))
    return parser.finishCall(name, [parser.parseNested(() => parser.parsePrimary())], first);
  const isRadical = name === 'sqrt' || name === 'cbrt';
  return parser.finishCall(
    name,
    [isRadical ? parseRadicand(parser) : parseBareArgument(parser, first)],
    first,
  );
}

/** A function in textbook notation: `sin x`, `sin^2(x)`, `sin^-1 x`, `log_2 8`, `Sqrt[x]`. */
export function parseCommonFunction(parser: InputParser, name: string): Expression {
  const first = parser.advance();
  const reorderedCall = parseReorderedCall(parser, first);
  if (reorderedCall) return reorderedCall;
  const base = name === 'log' && parser.accept('_') ? parser.parseScript() : null;
  const hasLostSuperscript = isAtLostSuperscript(parser, name);
  const isInverse = hasLostSuperscript && parser.isAt('-');
  if (hasLostSuperscript && !isInverse) {
    const message = `Read 2 as a factor inside ${name}`;
    parser.context.hints.add(message, `Use ${name}^2`, insertAt(first.end, '^'));
  }
  const exponent = isInverse || parser.accept('**') ? parser.parseScript() : null;
  if (exponent && areExpressionsEqual(exponent, MINUS_ONE) && TRIGONOMETRIC_PATTERN.test(name)) {
    return parseApplication(parser, `a${name}`, first);
  }
  let call = parseApplication(parser, name, first);
  if (call.kind === 'call' && base) call = parser.finishCall(name, [...call.children, base], first);
  else if (call.kind === 'call' && call.children.length === 1 && /^log$/i.test(first.text)) {
    parser.context.hints.add(
      'Read log as the natural logarithm',
      'Use base 10',
      replaceSpan(first, 'log_{10}'),
    );
  }
  return exponent ? parser.finishNode(createPower(call, exponent), first) : call;
}
