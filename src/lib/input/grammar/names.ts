import { isNumericFunction } from '../../expression/arity';
import { createNumber, createPower } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { findMatrixShape } from '../../expression/matrixShape';
import {
  findCommonFunction,
  findFunction,
  isConstantName,
  isGreekLetterName,
} from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { getChildren } from '../../expression/path';
import { insertAt, replaceSpan } from '../readingHints';
import { isName, isOperandStart } from '../token';
import { parseTerm } from './arithmetic';
import {
  findCalledFunction,
  isAtUndefinedCall,
  parseCall,
  parseSquareCall,
  parseUndefinedCall,
} from './calls';
import { isAtDefinedFunction } from './definitions';
import { parseSlashedDerivative } from './derivatives';
import { acceptDifferential, isAtSlashedDerivative } from './differentials';
import { isMinusOne, parseCommonFunction } from './functions';
import type { InputParser } from './parser';
import { parsePrimedCall } from './primes';
import { convertNestedList } from './reinterpretNode';
import { parseScript } from './scripts';

/** Whether the bracket after the name at the cursor holds `t` or a shift of it, as in `δ(t - 2)`. */
function isBeforeShiftedTime(parser: InputParser): boolean {
  return isName(parser.peek(2), 't') && [')', '-', '+'].some((text) => parser.isAt(text, 3));
}

/** `δ(t - 2)` is an impulse. `u(t - 2)` can as well be a speed times a time, so it gets a hint. */
function parseSignal(parser: InputParser): Expression | null {
  const token = parser.peek();
  const { hints, knownNames } = parser.context;
  if (knownNames.has(token.text) || !isBeforeShiftedTime(parser)) return null;
  if (token.text === 'u' && !parser.isAt(')', 3)) {
    hints.add('Read u(…) as a product', 'Use the unit step', replaceSpan(token, ' Heaviside'));
  }
  if (token.text !== 'delta') return null;
  hints.add('Read δ(…) as the delta function', 'Multiply by δ', insertAt(token.end, '*'));
  return parseCall(parser, 'DiracDelta', parser.advance());
}

/** A name before `(`: a call, or a factor before a bracket. */
function parseBeforeBracket(parser: InputParser): Expression {
  const token = parser.peek();
  const name = token.text;
  const { hints, isLatex } = parser.context;
  if (name === 'Function')
    throw new ParseError('Put one name in quotes after this, such as Function("y")', token);
  if (!isConstantName(name) && isAtDefinedFunction(parser)) {
    return parseUndefinedCall(parser, name, parser.advance());
  }
  const signal = parseSignal(parser);
  if (signal) return signal;
  const functionName = findCalledFunction(parser);
  if (functionName || isAtUndefinedCall(parser)) {
    parser.advance();
    const call = functionName
      ? parseCall(parser, functionName, token)
      : parseUndefinedCall(parser, name, token);
    const canBeFactor =
      !functionName || (functionName === name && name.length <= 2) || isGreekLetterName(name);
    if (canBeFactor && getChildren(call).length === 1)
      hints.add(`Read ${name}(…) as a function`, `Multiply by ${name}`, insertAt(token.end, '*'));
    return call;
  }
  if (isConstantName(name) || (parser.peek(1).isSpaced && !isLatex)) return parser.parseNamedLeaf();
  // `u(x, t)` cannot be a product.
  if (parser.hasEnclosed(',', 1)) return parseUndefinedCall(parser, name, parser.advance());
  if (parser.isAt(')', 3)) {
    const marked = isLatex ? `\\operatorname{${parser.getText(token)}}` : ` Function("${name}")`;
    hints.add(
      `Read ${name}(…) as a product`,
      `Use a function, ${name}`,
      replaceSpan(token, marked),
    );
  }
  return parser.parseNamedLeaf();
}

/** `f^2(x)` is a power, `f^(2)(x)` a derivative and `f^-1(x)` the inverse function. */
function parseFunctionPower(parser: InputParser): Expression {
  const token = parser.advance();
  parser.advance();
  const isOrder = parser.isAt('(', parser.isAt('{') ? 1 : 0);
  const exponent = parseScript(parser);
  if (!parser.isAt('(')) throw parser.createUnexpectedTokenError();
  if (isMinusOne(exponent))
    return parseUndefinedCall(parser, token.text.replace(/^./, '$&_inv'), token);
  if (!isOrder)
    return parser.finishNode(
      createPower(parseUndefinedCall(parser, token.text, token), exponent),
      token,
    );
  const order =
    exponent.kind === 'number' && /^[1-9]\d?$/.test(exponent.text) ? Number(exponent.text) : null;
  if (order) return parsePrimedCall(parser, token.text, { style: 'prime', order }, token);
  const call = parseUndefinedCall(parser, token.text, token);
  const [variable] = getChildren(call);
  if (variable?.kind !== 'symbol')
    throw parser.createError('Write this derivative with Derivative(…) and Subs(…)', token);
  return parser.finishCall(
    'Derivative',
    [call, { kind: 'tuple', children: [variable, exponent] }],
    token,
  );
}

/** f is a function before any exponent and a bracket, while g and h are only before `^-1`. */
function isAtFunctionPower(parser: InputParser, name: string): boolean {
  if (!/^[fgh](_\d+)?$/.test(name) || !parser.isAt('(', parser.skipExponent(1))) return false;
  const exponent = parser.getText({
    start: parser.peek(2).start,
    end: parser.peek(parser.skipExponent(1) - 1).end,
  });
  return name === 'f' || /^[{(]?[-−⁻] ?[1¹][})]?$/.test(exponent);
}

/** Wolfram's functions are capitalized words. `Area[1]` and a known name's `Max[1]` are entries. */
function findWolframFunction(parser: InputParser, name: string): string | undefined {
  const isQuantity =
    parser.context.knownNames.has(name) || isGreekLetterName(name) || isConstantName(name);
  return /^[A-Z][a-z]\w/.test(name) && !isQuantity && !parser.peek(1).isSpaced
    ? findFunction(name)
    : undefined;
}

/** `floor of x`, and before a matrix `inverse of A` or `eigenvalues of [[1, 2], [3, 4]]`. */
function parseSpokenCall(parser: InputParser, name: string): Expression {
  const [first, word] = [parser.advance(), parser.advance()];
  const operand = convertNestedList(parseTerm(parser), first);
  if (isNumericFunction(name) || findMatrixShape(operand, parser.context.symbols))
    return parser.finishCall(name, [operand], first);
  throw new ParseError(`Termwise reads “${first.text} of” only before a matrix`, word);
}

/** Decides, from what follows it, whether the name at the cursor is an operator, a call or a leaf. */
export function parseName(parser: InputParser): Expression {
  const token = parser.peek();
  const name = token.text;
  const next = parser.peek(1);
  if (name === 'd') {
    if (isAtSlashedDerivative(parser)) return parseSlashedDerivative(parser);
    // In `∫ dx/x`, the differential stands for 1.
    if (acceptDifferential(parser)) return parser.record(createNumber(1), token);
  }
  const commonName = name.length > 1 && findCommonFunction(name);
  const isVariable =
    commonName &&
    (next.text === '⟨' || (parser.context.knownNames.has(name) && !isOperandStart(next)));
  if (commonName && !isVariable) return parseCommonFunction(parser, commonName);
  if (next.kind !== 'operator') return parser.parseNamedLeaf();
  if (next.text === '(') return parseBeforeBracket(parser);
  if (next.text === '**' && isAtFunctionPower(parser, name)) return parseFunctionPower(parser);
  const spokenName =
    next.text === '\\of' &&
    name.length > 3 &&
    !parser.context.knownNames.has(name) &&
    findFunction(name);
  if (spokenName) return parseSpokenCall(parser, spokenName);
  const wolframName = next.text === '[' && findWolframFunction(parser, name);
  return wolframName
    ? parseSquareCall(parser, wolframName, parser.advance())
    : parser.parseNamedLeaf();
}
