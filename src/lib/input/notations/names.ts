import { createConstant, createPower } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { isConstantName, isFunctionName, isGreekLetterName } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import type { Token } from '../../expression/tokens';
import { findCommonFunction } from '../functionNames';
import type { InputParser } from '../inputParser';
import { NUMBER_SET_LETTERS } from '../latex/symbols';
import { bracketSpan, insertAt, replaceSpan } from '../readingHints';
import { areAdjacent, isName, isOperandStart } from '../tokens/tokenKinds';
import { findCalledFunction, isCalledName } from './calledNames';
import { parsePrimedCall } from './derivatives';
import { parseCommonFunction } from './functions';
import { getSpanThroughFactors, hasCommaInBrackets, skipExponent } from './lookahead';

/** The constant that the variable just read can also mean: SymPy's `E`, Python's `3j`, `x ∈ R`. */
function findConstantReading(
  parser: InputParser,
  token: Token,
): { label: string; text: string } | undefined {
  const previous = parser.peek(-2);
  if (token.text === 'E') return { label: 'Use Euler’s number', text: 'e' };
  const isPythonUnit = token.text === 'j' && previous.kind === 'number' && !parser.context.isLatex;
  if (token.text === 'I' || isPythonUnit) return { label: 'Use the imaginary unit', text: 'i' };
  const set = parser.isAt('∈', -2) ? NUMBER_SET_LETTERS.get(token.text) : undefined;
  return set ? { label: `Use ${set}`, text: set } : undefined;
}

function addProductHint(parser: InputParser, token: Token, call: Expression): void {
  if (!('children' in call) || call.children.length !== 1) return;
  parser.context.hints.add(
    `Read ${token.text}(…) as a function`,
    `Multiply by ${token.text}`,
    insertAt(token.end, '*'),
  );
}

function parseCalledName(parser: InputParser): Expression {
  const functionName = findCalledFunction(parser);
  const token = parser.advance();
  const call = functionName
    ? parser.parseCall(functionName, token)
    : parser.parseUndefinedCall(token.text, token);
  const isShortName = functionName === token.text && functionName.length <= 2;
  if (!functionName || isShortName || isGreekLetterName(token.text)) {
    addProductHint(parser, token, call);
  }
  return call;
}

/** `f^2(x)` is a power, and `f^(2)(x)` is a derivative. */
function parseFunctionPower(parser: InputParser): Expression {
  const token = parser.advance();
  parser.advance();
  const isOrder = parser.isAt('(', parser.isAt('{') ? 1 : 0);
  const exponent = parser.parseScript();
  if (exponent.kind === 'sum' && exponent.signs[0] === '-') {
    throw new ParseError(
      'Give an inverse function its own name, such as g(x)',
      parser.getSpanFrom(token),
    );
  }
  if (!parser.isAt('(')) throw parser.createUnexpectedTokenError();
  if (isOrder) return parsePrimedCall(parser, token.text, exponent, token);
  return parser.finishNode(
    createPower(parser.parseUndefinedCall(token.text, token), exponent),
    token,
  );
}

/** `floor` in `floor x`. */
function isUncalledFunction(name: string, knownNames: ReadonlySet<string>): boolean {
  return (
    name.length > 1 && isFunctionName(name) && !isGreekLetterName(name) && !knownNames.has(name)
  );
}

/** `x2` beside `x` is often x² that lost its superscript when it was copied. */
function isLostPower(parser: InputParser, name: string): boolean {
  if (!/^[a-z][2-9]$/.test(name)) return false;
  const letter = name.charAt(0);
  const isSequence = parser.hasName(`${letter}1`) || parser.context.knownNames.has(name);
  return parser.hasName(letter) && !isSequence;
}

function parseQuantity(parser: InputParser): Expression {
  const token = parser.advance();
  const name = token.text;
  const { hints, isLatex, knownNames } = parser.context;
  if (isConstantName(name)) return createConstant(name);
  const isBeforeBracket = parser.isAt('(') && (isLatex || areAdjacent(token, parser.peek()));
  // `u(x, t)` cannot be a product.
  if (isBeforeBracket && hasCommaInBrackets(parser)) return parser.parseUndefinedCall(name, token);

  const alternative = knownNames.has(name) ? undefined : findConstantReading(parser, token);
  if (isBeforeBracket && parser.isAt(')', 2)) {
    hints.add(
      `Read ${name}(…) as a product`,
      `Use a function, ${name}`,
      replaceSpan(token, ` Function("${name}")`),
    );
  } else if (isName(parser.peek()) && isUncalledFunction(name, knownNames)) {
    const span = getSpanThroughFactors(parser, parser.peek());
    hints.add(
      `Read ${name} as a variable`,
      `Use ${name}(${parser.getText(span)})`,
      bracketSpan(span),
    );
  } else if (isLostPower(parser, name)) {
    const power = `${name.charAt(0)}^${name.charAt(1)}`;
    hints.add(`Read ${name} as one name`, `Use ${power}`, replaceSpan(token, power));
  } else if (alternative) {
    hints.add(
      `Read ${name} as a variable`,
      alternative.label,
      replaceSpan(token, ` ${alternative.text} `),
    );
  }
  return parser.createNamedLeaf(token);
}

/** Resolves the name at the cursor to a call, a constant or a symbol. */
export function parseTypedName(parser: InputParser): Expression {
  const { text } = parser.peek();
  const commonName = findCommonFunction(text);
  const isVariable = parser.context.knownNames.has(text) && !isOperandStart(parser.peek(1));
  if (commonName && !isVariable) return parseCommonFunction(parser, commonName);
  if (parser.isAt('(', 1) && isCalledName(parser)) return parseCalledName(parser);
  const isFunctionPower =
    text === 'f' && parser.isAt('**', 1) && parser.isAt('(', skipExponent(parser, 1));
  return isFunctionPower ? parseFunctionPower(parser) : parseQuantity(parser);
}
