import { createNumber, createPower } from '../../expression/builders';
import { isFiniteSet } from '../../expression/collections';
import type { Expression } from '../../expression/expression';
import { findCommonFunction, findFunction } from '../../expression/names';
import { getChildren } from '../../expression/path';
import { isOpeningBracket } from '../../expression/tokenCursor';
import { bracketSpan, insertAt } from '../readingHints';
import { isName, type Token } from '../token';
import {
  addScopeHint,
  isAtFactor,
  parseFactor,
  parsePower,
  parseSum,
  parseWholeFactor,
} from './arithmetic';
import { parseArgument } from './brackets';
import {
  findCalledFunction,
  isAtUndefinedCall,
  parseCall,
  parseSquareCall,
  parseUndefinedCall,
} from './calls';
import { findDifferentialOwner, isAtSlashedDerivative } from './differentials';
import type { InputParser, OperandRule } from './parser';
import { parseOrder, parseScript, parseVariable } from './scripts';

const TRIGONOMETRIC_PATTERN = /^(sin|cos|tan|cot|sec|csc)h?$/;

export function isMinusOne(node: Expression | null): boolean {
  const [term] = node?.kind === 'sum' && node.signs.join() === '-' ? node.children : [];
  return term?.kind === 'number' && term.text === '1';
}

/** The `dx` of `sin x dx + y dy = 0`, which no integral owns. */
function isAtSpacedDifferential(parser: InputParser): boolean {
  const [sign, variable] = [parser.peek(), parser.peek(1)];
  return isName(sign, 'd') && sign.isSpaced && !variable.isSpaced && /^[xyt]$/.test(variable.text);
}

/** Whether the factor at the cursor still belongs to an argument written without brackets. */
function continuesArgument(parser: InputParser, factors: readonly Expression[]): boolean {
  const next = parser.peek();
  const [coefficient] = factors;
  const numbers = coefficient?.kind === 'quotient' ? coefficient.children : [coefficient];
  const isCoefficient = factors.length === 1 && numbers.every((part) => part?.kind === 'number');
  if (!isAtFactor(parser)) return false;
  if (next.kind === 'operator')
    return isCoefficient && !next.isSpaced && /^([({√]|\\frac)$/.test(next.text);
  if (next.kind !== 'name') return next.kind === 'symbol';
  if (
    findCommonFunction(next.text) ||
    isAtSlashedDerivative(parser) ||
    findDifferentialOwner(parser) ||
    isAtSpacedDifferential(parser)
  )
    return false;
  const isCall =
    parser.isAt('(', 1) && (findCalledFunction(parser) !== undefined || isAtUndefinedCall(parser));
  return !isCall && (isCoefficient || !isName(next, 'e'));
}

/** The `2x` of `sin 2x cos x`: factors up to the next function, bracket or operator. */
function parseBareArgument(parser: InputParser, functionToken: Token): Expression {
  const first = parser.peek();
  const factors = [parseWholeFactor(parser)];
  while (first.text !== '|' && first.text !== '\\bars' && continuesArgument(parser, factors))
    factors.push(parseFactor(parser));
  const argument = parser.finishProduct(factors, first);
  if (parser.isAt('/') && parser.peek(1).kind === 'number') {
    const span = { start: first.start, end: parser.peek(1).end };
    const name = parser.getText(functionToken).replace('\\', '');
    const message = `Read ${name} as applying to ${parser.getText(parser.getSpanFrom(first))} alone`;
    parser.context.hints.add(message, `Use ${name}(${parser.getText(span)})`, bracketSpan(span));
  }
  return argument;
}

/** A radical covers one factor: `√2x` is `sqrt(2)*x`. */
function parseRadicand(parser: InputParser): Expression {
  const first = parser.peek();
  if (isOpeningBracket(first)) return parser.parsePrimary();
  const radicand = parseWholeFactor(parser, parsePower);
  addScopeHint(parser, 'root', first);
  return radicand;
}

/** `∛x` and `∜x`. */
export function defineRadical(name: string, index?: number): OperandRule {
  return (parser) => {
    const first = parser.advance();
    return parser.finishCall(
      name,
      [parseRadicand(parser), ...(index ? [createNumber(index)] : [])],
      first,
    );
  };
}

/** `√x`. Word writes the nth root of x as `√(n&x)`. */
export function parseSquareRoot(parser: InputParser): Expression {
  const [first, opening] = [parser.advance(), parser.peek()];
  if (!parser.isAt('(') || !parser.isAt('∧', 2))
    return parser.finishCall('sqrt', [parseRadicand(parser)], first);
  const [index, radicand] = parser.enterBrackets(() => {
    const degree = parseVariable(parser);
    parser.advance();
    return [degree, parseSum(parser)] as const;
  });
  parser.expectClosing(')', opening);
  return parser.finishCall('root', [radicand, index], first);
}

/** `ⁿ√x`, whose index is scanned as an exponent. */
export function parseRaisedRoot(parser: InputParser): Expression {
  if (!parser.isAt('√', parser.skipExponent(0))) return parser.createMissingOperand();
  const [first, index] = [parser.advance(), parseScript(parser)];
  if (!parser.accept('√')) throw parser.createUnexpectedTokenError();
  return parser.finishCall('root', [parseRadicand(parser), index], first);
}

/** LaTeX's `\sqrt[n]{x}`. */
export function parseIndexedRoot(parser: InputParser): Expression {
  const [first, index, radicand] = [parser.advance(), parseArgument(parser), parseArgument(parser)];
  const isCube = index.kind === 'number' && index.text === '3';
  return parser.finishCall(
    isCube ? 'cbrt' : 'root',
    isCube ? [radicand] : [radicand, index],
    first,
  );
}

function parseApplication(parser: InputParser, name: string, first: Token): Expression {
  parser.accept('\\of');
  if (parser.isAt('(')) return parseCall(parser, name, first);
  if (parser.isAt('[')) return parseSquareCall(parser, name, first);
  const isRadical = name === 'sqrt' || name === 'cbrt';
  return parser.finishCall(
    name,
    [isRadical ? parseRadicand(parser) : parseBareArgument(parser, first)],
    first,
  );
}

/** `sin-1(x)` and `sin2(x)` can be sin⁻¹(x) and sin²(x), with the superscript lost. */
function isAtLostSuperscript(parser: InputParser, name: string): boolean {
  const signCount = Number(parser.isAt('-'));
  const isDigit = parser.peek(signCount).text === (signCount === 1 ? '1' : '2');
  return (
    isDigit &&
    parser.isAt('(', signCount + 1) &&
    !parser.peek().isSpaced &&
    TRIGONOMETRIC_PATTERN.test(name)
  );
}

/** A function in textbook notation: `sin x`, `sin^2(x)`, `sin^-1 x`, `log_2 8`, `Sqrt[x]`. */
export function parseCommonFunction(parser: InputParser, name: string): Expression {
  const first = parser.advance();
  const { hints } = parser.context;
  const base = name === 'log' && parser.accept('_') ? parseScript(parser) : null;
  const hasLostSuperscript = isAtLostSuperscript(parser, name);
  const isInverse = hasLostSuperscript && parser.isAt('-');
  if (hasLostSuperscript && !isInverse)
    hints.add(`Read 2 as a factor inside ${name}`, `Use ${name}^2`, insertAt(first.end, '^'));
  const exponent = isInverse ? parseScript(parser) : parseOrder(parser);
  if (isMinusOne(exponent) && TRIGONOMETRIC_PATTERN.test(name))
    return parseApplication(parser, `a${name}`, first);
  let call = parseApplication(parser, name, first);
  const args = getChildren(call);
  if (base) call = parser.finishCall(name, [...args, base], first);
  else if (args.length === 1 && /^log$/i.test(first.text))
    hints.add('Read log as the natural logarithm', 'Use base 10', insertAt(first.end, '_{10}'));
  else if (
    first.text === 'ln' &&
    /^\\?ln ?\(\d+,\d+\)$/.test(parser.getText(parser.getSpanFrom(first)))
  ) {
    throw parser.createError(
      'ln has no base. If this is one number, write its decimals after a point',
      first,
    );
  }
  return exponent ? parser.finishNode(createPower(call, exponent), first) : call;
}

/** A name that the input marks as a function: `\max\{a, b\}`, `\operatorname{tr} A`, `Function("y")(x)`. */
export function parseMarkedFunction(parser: InputParser): Expression {
  // The rule for primes takes the name, and then its argument.
  if (/^['˙⟨]$/.test(parser.peek(1).text)) return parser.parseNamedLeaf();
  const first = parser.advance();
  const name = first.kind === 'function' ? findFunction(first.text) : undefined;
  if (parser.isAt('('))
    return name ? parseCall(parser, name, first) : parseUndefinedCall(parser, first.text, first);
  const rootIndex = name === 'RootOf' && parser.accept('_') ? [parseScript(parser)] : [];
  if (parser.isAt('_') || parser.isAt('**'))
    throw parser.createError(`Termwise can’t read a subscript or power on ${first.text}`, first);
  const isEnclosed = isOpeningBracket(parser.peek()) || parser.isAt('\\set');
  const operand =
    isEnclosed || (parser.isAt('\\matrix') && name === 'Array')
      ? parser.parsePrimary()
      : parseBareArgument(parser, first);
  const args =
    isEnclosed && (operand.kind === 'list' || isFiniteSet(operand))
      ? getChildren(operand)
      : [operand];
  if (name === 'Array' && operand.kind === 'matrix') {
    return parser.finishNode(
      { kind: 'array', shape: [operand.rowCount, operand.columnCount], children: operand.children },
      first,
    );
  }
  if (!name)
    return parser.finishNode({ kind: 'undefinedCall', name: first.text, children: args }, first);
  return parser.finishCall(rootIndex.length > 0 ? 'CRootOf' : name, [...args, ...rootIndex], first);
}
