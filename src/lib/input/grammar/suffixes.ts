import { bindConstants } from '../../expression/binders';
import { createDegrees } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { findMatrixShape } from '../../expression/matrixShape';
import { findFunction, MATRIX_METHOD_NAMES } from '../../expression/names';
import { getChildren, withChildren } from '../../expression/path';
import { insertAt, replaceSpan } from '../readingHints';
import { takesAngle } from '../resolve/angles';
import { isName } from '../token';
import { isAtRemainderSign } from './arithmetic';
import { parseList } from './brackets';
import { parseEvaluation } from './evaluation';
import type { InputParser, SuffixRule } from './parser';
import { convertNestedList } from './reinterpretNode';
import { parseScript, parseVariable } from './scripts';

export const parseFactorial: SuffixRule = (parser, operand, first) => {
  parser.advance();
  return parser.finishCall(parser.accept('!') ? 'factorial2' : 'factorial', [operand], first);
};

export const parseDegrees: SuffixRule = (parser, operand, first) => {
  parser.advance();
  const { kind, text } = parser.peek();
  if (kind === 'name' && /^[CF]$/.test(text) && !parser.context.knownNames.has(text)) {
    parser.advance();
    return parser.finishNode({ kind: 'quantity', unit: `°${text}`, children: [operand] }, first);
  }
  const [angle] = takesAngle(operand) ? getChildren(operand) : [];
  // Textbooks write sin(x + 30)°. In canonical source, the same text is the sine's value in degrees.
  if (angle && parser.context.isLatex)
    return parser.finishNode(withChildren(operand, [createDegrees(angle)]), first);
  const angleSpan = angle && parser.records.get(angle);
  if (angleSpan) {
    const edits = [
      ...insertAt(angleSpan.start, '('),
      ...insertAt(angleSpan.end, ')°'),
      ...replaceSpan(parser.peek(-1), ''),
    ];
    parser.context.hints.add(
      'Read ° as applying to the function’s value',
      'Put it on the angle',
      edits,
    );
  }
  return parser.finishNode({ kind: 'degrees', children: [operand] }, first);
};

export const parsePercent: SuffixRule = (parser, operand, first) =>
  !isAtRemainderSign(parser) && parser.accept('%')
    ? parser.finishNode({ kind: 'percent', children: [operand] }, first)
    : null;

/** The indexes in the brackets at the cursor. */
function parseIndexes(parser: InputParser, closing: string): Expression[] {
  const opening = parser.peek();
  const indexes = parseList(parser, closing);
  if (indexes.length === 0) throw parser.createError('An index is missing', opening);
  return indexes;
}

/** `A[0, 1]`, `v[k]` and beside it `v[k - 1]` are entries, while `x[x + 1]` and `2[x]` are products. */
export const parseEntry: SuffixRule = (parser, operand, first) => {
  const previous = parser.peek(-1);
  if (!parser.accept('\\entry')) {
    // A list is never an index, so `A[[1], [2]]` is a product of matrices.
    const isMatrix = parser.isAt('[', 1) || parser.hasEnclosed(';');
    if (previous.kind === 'number' || parser.peek().isSpaced || isMatrix) return null;
    const isIndex =
      parser.skipAtom(0) === 3 ||
      parser.hasEnclosed(',') ||
      parser.hasName(previous.text, '[', ']');
    if (!isIndex) return null;
  }
  return parser.finishNode(
    { kind: 'index', children: [operand, ...parseIndexes(parser, ']')] },
    first,
  );
};

/** `a_{n+1}`, `A_{i,j}`, `‖v‖_2` and `[F]_a^b`. A name's one-word subscript is already part of it. */
export const parseSubscript: SuffixRule = (parser, operand, first) => {
  if (operand.kind === 'list') return parseEvaluation(parser, operand, first);
  const isNorm = parser.isAt('‖', -1);
  const isNumeral = parser.peek(-1).kind === 'number';
  parser.advance();
  if (isNorm)
    return parser.finishCall('norm', [...getChildren(operand), parseScript(parser)], first);
  const closing = parser.isAt('{') ? '}' : parser.isAt('(') && ')';
  // In a subscript, i is an index and never the imaginary unit.
  const indexes = (closing ? parseIndexes(parser, closing) : [parseVariable(parser)]).map((index) =>
    bindConstants(index, ['i']),
  );
  if (isNumeral)
    throw parser.createError(
      'Termwise reads numbers in base 10 only, so a number can’t have a subscript',
      first,
    );
  return parser.finishNode({ kind: 'index', children: [operand, ...indexes] }, first);
};

/** `A.T` and `A.det()`, as in Python. */
export const parseMember: SuffixRule = (parser, operand, first) => {
  const member = parser.peek(1);
  const name = parser.isAt('(', 2) && findFunction(member.text);
  const isMethod = name && (/^[a-z]/.test(name) || MATRIX_METHOD_NAMES.has(name));
  if (!isName(member, 'T') && !isMethod) return null;
  parser.skip(2);
  if (!isMethod || member.text === 'T')
    return parser.finishNode({ kind: 'transpose', children: [operand] }, first);
  // In partial input, empty brackets would get a placeholder.
  const hasArguments = !parser.isAt(')', 1);
  if (!hasArguments) parser.skip(2);
  return parser.finishCall(name, [operand, ...(hasArguments ? parseList(parser, ')') : [])], first);
};

/** `^T` on a matrix is its transpose. Canonical source's `A**T` is a power. */
export const parseRaisedT: SuffixRule = (parser, operand, first) => {
  const isBraced = parser.isAt('{', 1) && parser.isAt('}', 3);
  const letter = parser.peek(isBraced ? 2 : 1);
  if (!isName(letter, 'T')) return null;
  const { knownNames, symbols, hints } = parser.context;
  const sign = parser.peek();
  if (parser.getText(sign) === '**' && (!isBraced || knownNames.has('T'))) return null;
  if (findMatrixShape(convertNestedList(operand, first), symbols)) {
    parser.advance();
    parseScript(parser);
    return parser.finishNode({ kind: 'transpose', children: [operand] }, first);
  }
  const isCapital = (node: Expression): boolean =>
    node.kind === 'symbol' ? /^[A-Z]$/.test(node.name) : getChildren(node).some(isCapital);
  if (isCapital(operand)) {
    const span = { start: sign.start, end: parser.peek(isBraced ? 3 : 1).end };
    hints.add('Read ^T as a power', 'Use the transpose', replaceSpan(span, '.T '));
  }
  return null;
};
