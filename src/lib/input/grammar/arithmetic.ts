import { isFiniteSet, isPair, isSetOperation } from '../../expression/collections';
import type { Expression, Sign } from '../../expression/expression';
import { isVector } from '../../expression/matrixShape';
import { isConstantName, isGreekLetterName } from '../../expression/names';
import { ParseError, type TextSpan } from '../../expression/parseError';
import { SIGNS } from '../../expression/parser';
import { isOpeningBracket } from '../../expression/tokenCursor';
import { isRelational } from '../../expression/validation';
import { bracketSpan, replaceSpan } from '../readingHints';
import { isName, isOperandEnd, isOperandStart, isSign, type Token } from '../token';
import { acceptDifferential, findDifferentialOwner, isAtFinalDifferential } from './differentials';
import { isAtEvaluationBar, parseEvaluation } from './evaluation';
import { describeStrayWord, type InputParser } from './parser';
import { findNegativeTemperature, isAtUnitOfFraction, parseUnitOf } from './quantities';
import { convertToColumn, stripDelimiters } from './reinterpretNode';
import { countSideTokens } from './scripts';

/** Parses an operator and its right operand into `factors`. Returns false if it does not apply. */
type FactorRule = (parser: InputParser, factors: Expression[], first: Token) => boolean;

/** Every factor of a product can have a hint, so the look-ahead of each is bounded. */
const MAX_HINTED_FACTOR_COUNT = 8;

/** From `first` through the factors at the cursor that are written with no space between them. */
function getSpanThroughFactors(parser: InputParser, first: TextSpan): TextSpan {
  let offset = 0;
  let factorCount = 0;
  do offset = parser.skipExponent(parser.skipAtom(offset));
  while (
    ++factorCount < MAX_HINTED_FACTOR_COUNT &&
    isOperandStart(parser.peek(offset)) &&
    !parser.peek(offset).isSpaced
  );
  return { start: first.start, end: parser.peek(offset - 1).end };
}

/** Offers to extend the part that starts at `first` over the factors that follow: `1/2x`. */
export function addScopeHint(parser: InputParser, partName: string, first: Token): void {
  if (
    (parser.peek().kind !== 'name' && !parser.isAt('(')) ||
    findDifferentialOwner(parser) ||
    !isAtFactor(parser)
  )
    return;
  const span = getSpanThroughFactors(parser, first);
  const message = `Read the ${partName} as ${parser.getText(parser.getSpanFrom(first))}`;
  parser.context.hints.add(message, `Use ${parser.getText(span)}`, bracketSpan(span));
}

/** Offers `e^(2x)` for `e^2x`, and `x^(1/2)` for `x^1/2`. */
function addExponentHints(parser: InputParser, base: Token, first: Token): void {
  if (isOpeningBracket(first)) return;
  if ((base.kind === 'number' || isName(base, 'e')) && !parser.peek().isSpaced)
    addScopeHint(parser, 'exponent', first);
  const exponent = parser.isAt('/') && parser.getText(parser.getSpanFrom(first));
  if ((exponent === '1' || exponent === '-1') && parser.peek(1).kind === 'number') {
    const span = { start: first.start, end: parser.peek(1).end };
    parser.context.hints.add(
      `Read the exponent as ${exponent}`,
      `Use ${parser.getText(span)}`,
      bracketSpan(span),
    );
  }
}

/** A power with its unit, if it has one. The keypad can raise the two together. */
export function parseFactor(parser: InputParser): Expression {
  const first = parser.peek();
  const power = parsePower(parser);
  const quantity = parseUnitOf(parser, power, first);
  if (quantity === power || !parser.accept('**')) return quantity;
  const exponent = parser.parseNested(parsePower);
  return parser.finishNode({ kind: 'power', children: [quantity, exponent] }, first);
}

/** A power, with any signs that follow another operator: the `-b` of `a*-b`. */
export function parsePower(parser: InputParser): Expression {
  const first = parser.peek();
  const sign = isSign(first) && parser.acceptAny(SIGNS);
  if (sign) return finishSum(parser, [sign], [parser.parseNested(parsePower)], first);
  let base = parser.parsePrimary();
  for (let node; (node = parser.parseSuffix(base, first));) base = node;
  if (!parser.isAt('**') || (parser.scope.isLimitPoint && countSideTokens(parser) > 0)) return base;
  const baseToken = parser.peek(-1);
  parser.advance();
  const exponentToken = parser.peek();
  const exponent = parser.parseNested(parsePower);
  addExponentHints(parser, baseToken, exponentToken);
  return parser.finishNode({ kind: 'power', children: [base, exponent] }, first);
}

/** A factor, in which scientific notation is one number: the `3×10^4` of `6/3×10^4`. */
export function parseWholeFactor(parser: InputParser, parsePart = parseFactor): Expression {
  const first = parser.peek();
  const factor = parsePart(parser);
  if (
    factor.kind !== 'number' ||
    first.kind !== 'number' ||
    parser.peek(1).text !== '10' ||
    !parser.isAt('**', 2)
  )
    return factor;
  const { hints } = parser.context;
  const span = { start: first.start, end: parser.peek(parser.skipExponent(2) - 1).end };
  const written = parser.getText(span);
  // In code, `*` is only ever a product.
  if (parser.isAt('*') && parser.getText(parser.peek(2)) !== '**') {
    hints.add(
      `Read ${factor.text} apart from its power of 10`,
      `Use ${written} as one number`,
      bracketSpan(span),
    );
  }
  const sign = parser.peek();
  if (!parser.acceptAny(['×', '·'])) return factor;
  hints.add(`Read ${written} as one number`, `Use ${factor.text} alone`, replaceSpan(sign, '*'));
  return parser.finishProduct([factor, parsePart(parser)], first);
}

/** Whether the bar at the cursor, which follows an operand, opens a fence instead of closing one. */
function isAtOpeningBar(parser: InputParser): boolean {
  const bar = parser.peek().text;
  if (!parser.isAt('|') && !parser.isAt('‖')) return false;
  if (parser.scope.fence !== bar) return !isAtEvaluationBar(parser);
  // In `|2|x| - 1|`, the second bar follows a coefficient and the third comes straight after `x`.
  const isAfterCoefficient = parser.peek(-1).kind === 'number' && parser.isAt(bar, -2);
  return isAfterCoefficient && parser.peek(1).kind === 'name' && parser.isAt(bar, 2);
}

/** Whether a factor starts at the cursor, given that an operand precedes it. */
export function isAtFactor(parser: InputParser): boolean {
  const token = parser.peek();
  if (parser.scope.isSpacedList && token.isSpaced) return false;
  return isOperandStart(token) ? !isAtFinalDifferential(parser) : isAtOpeningBar(parser);
}

/** The letter U is a union between two sets: `(0, 1) U (2, 3)`. */
export function isAtUnionLetter(parser: InputParser, left: Expression | undefined): boolean {
  if (!left || !/^[Uu]$/.test(parser.peek().text) || parser.peek().kind !== 'name') return false;
  const isSet =
    isPair(left) ||
    isSetOperation(left) ||
    isFiniteSet(left) ||
    (left.kind === 'call' && left.name === 'Interval');
  return isSet && (isOpeningBracket(parser.peek(1)) || parser.isAt('\\set', 1));
}

/** Before a number, a new long name is a word of a sentence: the `Write` of `Write 0.75 as…`. */
function isProseWord({ context }: InputParser, { kind, text }: Token): boolean {
  const isQuantity =
    context.isLatex ||
    context.knownNames.has(text) ||
    isGreekLetterName(text) ||
    isConstantName(text);
  return kind === 'name' && /^[A-Za-z]{4,}$/.test(text) && !isQuantity;
}

/** Parses a factor that follows the others with no operator. */
function parseAdjacentFactor(parser: InputParser, factors: Expression[]): boolean {
  if (!isAtFactor(parser) || isAtUnionLetter(parser, factors.at(-1))) return false;
  if (acceptDifferential(parser)) return true;
  const [previous, next] = [parser.peek(-1), parser.peek()];
  if (
    previous.kind === 'number' &&
    next.kind === 'number' &&
    !(parser.isAt('**', -2) && parser.isAt('**', 1))
  ) {
    throw new ParseError('There is no operator between these two numbers', {
      start: previous.start,
      end: next.end,
    });
  }
  if (next.kind === 'number' && next.isSpaced && isProseWord(parser, previous)) {
    throw new ParseError(describeStrayWord(previous.text), previous);
  }
  const factor = parseFactor(parser);
  const [condition, other] = next.text === '\\set' && isFiniteSet(factor) ? factor.children : [];
  if (condition && !other && isRelational(condition) && parser.bracketDepth === 0)
    parser.restrictions.push(condition);
  else factors.push(factor);
  return true;
}

function parseMultiplication(parser: InputParser, factors: Expression[]): boolean {
  parser.advance();
  if (!findDifferentialOwner(parser)) factors.push(parseFactor(parser));
  return true;
}

/** Between vectors, `×` and `·` are the cross and dot products. */
function defineVectorProduct(name: 'cross' | 'dot'): FactorRule {
  return (parser, factors, first) => {
    const readVector = (factor: Expression | undefined): Expression | null => {
      // `[0, 1] × [0, 1]` may be a product of intervals.
      if (!factor || (name === 'cross' && isPair(factor))) return null;
      const vector = convertToColumn(factor);
      return isVector(vector, parser.context.symbols) ? vector : null;
    };
    const left = readVector(factors.at(-1));
    if (!left) return parseMultiplication(parser, factors);
    parser.advance();
    const rightToken = parser.peek();
    const right = [parseFactor(parser)];
    while (!readVector(right.at(-1)) && parseAdjacentFactor(parser, right));
    const last = right.at(-1);
    const vector = last?.kind === 'placeholder' ? last : readVector(last);
    if (!vector) {
      right.forEach((factor) => factors.push(factor));
      return true;
    }
    const product = parser.finishProduct([...right.slice(0, -1), vector], rightToken);
    const operands = [left, stripDelimiters(product, rightToken)];
    factors.splice(-1, 1, parser.finishCall(name, operands, first));
    return true;
  };
}

function defineDivision(parseDivisor: (parser: InputParser) => Expression): FactorRule {
  return (parser, factors, first) => {
    const dividend = parser.finishProduct(factors.splice(0), first);
    parser.advance();
    const divisorToken = parser.peek();
    if (isAtUnitOfFraction(parser, dividend)) {
      const children = [dividend, parsePower(parser)] as const;
      const fraction = parser.finishNode({ kind: 'quotient', children }, first);
      factors.push(parseUnitOf(parser, fraction, first));
      return true;
    }
    const divisor = parseDivisor(parser);
    if (divisorToken.kind !== 'operator' || parser.isAt('('))
      addScopeHint(parser, 'denominator', divisorToken);
    factors.push(parser.finishNode({ kind: 'quotient', children: [dividend, divisor] }, first));
    return true;
  };
}

/** A `÷` binds more loosely than a typed fraction: `1/2 ÷ 3/4`. */
function parseSlashedFraction(parser: InputParser): Expression {
  const first = parser.peek();
  const numerator = parseWholeFactor(parser);
  if (!parser.accept('/')) return numerator;
  return parser.finishNode(
    { kind: 'quotient', children: [numerator, parseWholeFactor(parser)] },
    first,
  );
}

/** `20% of 80` and `3/4 of 20`. */
function parseShare(parser: InputParser, factors: Expression[]): boolean {
  const factor = factors.at(-1);
  const share = factor?.kind === 'group' ? factor.children[0] : factor;
  const isShare =
    share?.kind === 'percent' || share?.kind === 'quotient' || share?.kind === 'mixedNumber';
  return isShare && !parser.scope.isSpokenBound && parseMultiplication(parser, factors);
}

const FACTOR_RULES: ReadonlyMap<string, FactorRule> = new Map([
  ['*', parseMultiplication],
  ['×', defineVectorProduct('cross')],
  ['·', defineVectorProduct('dot')],
  ['/', defineDivision(parseWholeFactor)],
  ['÷', defineDivision(parseSlashedFraction)],
  ['\\of', parseShare],
]);

/** Products and quotients, left to right: `a*b/c*d` is `((a*b)/c)*d`. */
function parseProduct(parser: InputParser): Expression {
  const first = parser.peek();
  const factors = [parseFactor(parser)];
  for (;;) {
    const { kind, text } = parser.peek();
    const rule = (kind === 'operator' && FACTOR_RULES.get(text)) || parseAdjacentFactor;
    if (!rule(parser, factors, first)) return parser.finishProduct(factors, first);
  }
}

/** `%` is the remainder between two operands that are spaced alike: `7 % 3`, but not `20% x`. */
export function isAtRemainderSign(parser: InputParser): boolean {
  const next = parser.peek(1);
  if (!parser.isAt('%') || !isOperandStart(next) || parser.context.isLatex) return false;
  const isPercentage =
    parser.peek(-1).kind === 'number' && next.kind !== 'number' && !parser.peek().isSpaced;
  return !isPercentage && parser.peek().isSpaced === next.isSpaced;
}

/** A product, with the operators that bind more loosely than one and more tightly than a sum. */
export function parseTerm(parser: InputParser): Expression {
  const first = parser.peek();
  const isLaterTerm = isSign(parser.peek(-1)) && isOperandEnd(parser.peek(-2));
  let term = parseProduct(parser);
  for (let operator; (operator = parser.acceptAny(['\\mod', '%', '\\choose']));) {
    term = parser.finishCall(
      operator === '\\choose' ? 'binomial' : 'Mod',
      [term, parseProduct(parser)],
      first,
    );
  }
  if (!isAtEvaluationBar(parser)) return term;
  const bar = parser.advance();
  if (isLaterTerm) throw new ParseError('Put brackets around the terms that this bar covers', bar);
  return parseEvaluation(parser, term, first);
}

function finishSum(
  parser: InputParser,
  signs: readonly Sign[],
  children: readonly Expression[],
  first: Token,
): Expression {
  const [term] = children;
  const temperature = findNegativeTemperature(signs[0], term);
  if (temperature) {
    const terms = [parser.record(temperature, first), ...children.slice(1)];
    return finishSum(parser, ['+', ...signs.slice(1)], terms, first);
  }
  return term && children.length === 1 && signs[0] === '+'
    ? term
    : parser.finishNode({ kind: 'sum', signs, children }, first);
}

function isAtNextTerm(parser: InputParser): boolean {
  const { isSpacedList, isLimitPoint } = parser.scope;
  if (!isSign(parser.peek())) return false;
  if (isSpacedList) return !parser.peek().isSpaced || parser.peek(1).isSpaced;
  return !isLimitPoint || countSideTokens(parser) === 0;
}

/** @param canContinue Asked at the sign of each later term. */
export function parseSum(parser: InputParser, canContinue?: () => boolean): Expression {
  const first = parser.peek();
  const signs: Sign[] = [];
  const children: Expression[] = [];
  do {
    signs.push(parser.acceptAny(SIGNS) ?? '+');
    children.push(parseTerm(parser));
  } while (isAtNextTerm(parser) && (canContinue?.() ?? true));
  return finishSum(parser, signs, children, first);
}
