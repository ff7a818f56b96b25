import { createTuple } from '../../expression/builders';
import { isFiniteSet, isNestedList } from '../../expression/collections';
import { canBeOption, createCallNode, readApproximation } from '../../expression/constructors';
import type { Expression } from '../../expression/expression';
import {
  findFunction,
  isConstantName,
  isGreekLetterName,
  isUndefinedFunctionName,
} from '../../expression/names';
import { getChildren } from '../../expression/path';
import { isOperandEnd, type Token } from '../token';
import { parseList } from './brackets';
import { findDefinedKind } from './definitions';
import { parseElement } from './infix';
import type { InputParser } from './parser';
import { isAtPoint } from './primes';

/** SymPy's name for each function whose two arguments Wolfram orders the other way round. */
const REORDERED_FUNCTIONS: ReadonlyMap<string, string> = new Map([
  ['Log', 'log'],
  ['ArcTan', 'atan2'],
]);

/** Source prints an option as `n=6` and an equation as `n = 6`. */
function isAtKeyword(parser: InputParser, functionName: string): boolean {
  const { kind, text } = parser.peek();
  if (kind !== 'name' || !parser.isAt('=', 1)) return false;
  return (
    parser.peek(2).kind === 'string' ||
    (!parser.peek(1).isSpaced && canBeOption(text, functionName))
  );
}

function parseKeyword(parser: InputParser): Expression {
  const name = parser.advance();
  parser.advance();
  return parser.finishNode(
    { kind: 'keyword', name: name.text, children: [parseElement(parser)] },
    name,
  );
}

/** The bracketed arguments of a known function whose name began at `first`. */
export function parseCall(parser: InputParser, name: string, first: Token): Expression {
  const args = parseList(parser, ')', (_parser, index) =>
    index > 0 && isAtKeyword(parser, name) ? parseKeyword(parser) : parseElement(parser),
  );
  return parser.finishNode(createCallNode(name, args, parser.getSpanFrom(first)), first);
}

export function parseUndefinedCall(parser: InputParser, name: string, first: Token): Expression {
  const children = parseList(parser, ')');
  const approximation = name === 'Approx' && first.kind === 'name' && readApproximation(children);
  return parser.finishNode(approximation || { kind: 'undefinedCall', name, children }, first);
}

/** In Wolfram's calls, braces are a tuple, and nested braces are a matrix. */
function convertWolframList(node: Expression): Expression {
  if (!isFiniteSet(node)) return node;
  if (!node.children.every(isFiniteSet)) return createTuple(node.children);
  return {
    kind: 'list',
    children: node.children.map((row): Expression => ({
      kind: 'list',
      children: getChildren(row),
    })),
  };
}

/** `Integrate[f, {x, 0, 1}]` and `sin[x]`. In `Det[[1, 2], [3, 4]]`, the brackets are the matrix's. */
export function parseSquareCall(parser: InputParser, name: string, first: Token): Expression {
  const list = parser.parsePrimary();
  const args =
    list.kind === 'list' && !isNestedList(list) ? list.children.map(convertWolframList) : [list];
  const reorderedName = args.length === 2 && REORDERED_FUNCTIONS.get(first.text);
  return parser.finishNode(
    createCallNode(
      reorderedName || name,
      reorderedName ? args.reverse() : args,
      parser.getSpanFrom(first),
    ),
    first,
  );
}

function hasDerivative(parser: InputParser, name: string): boolean {
  const isDependent = parser.dependencies.get(name) !== undefined;
  return isDependent || parser.hasName(name, "'") || parser.hasName(name, '˙');
}

/** `N(t)` and `N(1 - p)` mean a count, while `N(pi)` and `N(x/3, 5)` are SymPy's numeric value. */
function isAtCountName(parser: InputParser): boolean {
  if (hasDerivative(parser, 'N')) return true;
  if (parser.hasEnclosed(',', 1)) return false;
  for (let offset = 2, end = parser.skipAtom(1); offset < end; offset++) {
    const { kind, text } = parser.peek(offset);
    if (
      kind === 'symbol' ||
      (kind === 'name' && !isConstantName(text) && (text === 'N' || !findFunction(text)))
    )
      return true;
  }
  return false;
}

/** The function that the name at the cursor calls. `γ(x - v*t)` is a product, unlike `Γ(x)`. */
export function findCalledFunction(parser: InputParser): string | undefined {
  const token = parser.peek();
  const name = token.text;
  if (findDefinedKind(parser, name)) return undefined;
  const isGreekCharacter = isGreekLetterName(name) && !/^[a-z]/i.test(parser.getText(token));
  if (isGreekCharacter && name !== 'Gamma' && name !== 'zeta') return undefined;
  return isConstantName(name) || (name === 'N' && isAtCountName(parser))
    ? undefined
    : findFunction(name);
}

/** Whether the name at the cursor, which a `(` follows, is a function that has no definition. */
export function isAtUndefinedCall(parser: InputParser): boolean {
  const name = parser.peek().text;
  const { isLatex, knownNames } = parser.context;
  // The current in `di/dt = 3, i(0) = 0` is not the imaginary unit.
  if (isConstantName(name) && !hasDerivative(parser, name)) return false;
  if (findDefinedKind(parser, name) === 'value') return false;
  // A name that has a derivative is a function in `y(0)`, and a factor in `y(y + 1)`.
  if (hasDerivative(parser, name) && isAtPoint(parser, 1)) return true;
  if (parser.isSequenceName(name)) return true;
  const hasOneLetter = /^(name|symbol)$/.test(parser.peek(2).kind) && parser.isAt(')', 3);
  const isDefinition = parser.isAt('=', 4) && !isOperandEnd(parser.peek(-1));
  if (hasOneLetter && (isLatex || isDefinition)) return true;
  const isKnownQuantity = name.length > 1 && knownNames.has(name) && !/^[fgh][\d_]/.test(name);
  return isUndefinedFunctionName(name) && !isKnownQuantity;
}
