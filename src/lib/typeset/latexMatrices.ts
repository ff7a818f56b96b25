import type { NameContext } from './latexNames';
import {
  createCommaSeparatedRow,
  createElement,
  createFenced,
  createFunctionName,
  createOperator,
  createParenthesized,
  createRow,
  withLatexCommand,
  type MathmlNode,
} from './mathml';
import {
  buildOperand,
  buildOperandList,
  createAtom,
  getChildOperand,
  Precedence,
  type Notation,
  type Operand,
} from './notation';
import { buildArray, buildMatrix, splitEvenly } from './notations/matrix';

function isLetter({ tag, text, attributes }: MathmlNode): boolean {
  return tag === 'mi' && attributes?.mathvariant !== 'bold' && /^[A-Za-z]$/.test(text);
}

/** `v[k]`, with marked brackets wherever plain ones would paste back as a factor. */
export function buildEntry(entry: Operand, { constantNames }: NameContext): Notation {
  const base = buildOperand(getChildOperand(entry, 0), Precedence.atom);
  const indexes = entry.children.slice(1).map((index) => buildOperand(index));
  const content = createCommaSeparatedRow(indexes);
  // In a subscript, i pastes back as a variable.
  if (isLetter(base) && indexes.length > 1 && !constantNames.has('i')) {
    return createAtom(createElement('msub', [base, content]));
  }
  if (isLetter(base) && indexes.every((index) => isLetter(index) || index.tag === 'mn')) {
    return createAtom(createRow(base, createFenced('[', content, ']')));
  }
  const opening = withLatexCommand(createOperator('[', 'OPEN'), 'mathopen');
  const closing = withLatexCommand(createOperator(']', 'CLOSE'), 'mathclose');
  return createAtom(createRow(base, opening, content, closing));
}

function createNestedLists(entries: readonly Operand[], shape: readonly number[]): MathmlNode {
  const [length = 0, ...innerShape] = shape;
  const content =
    innerShape.length === 0
      ? buildOperandList(entries)
      : createCommaSeparatedRow(
          splitEvenly(entries, length).map((part) => createNestedLists(part, innerShape)),
        );
  return createFenced('[', content, ']');
}

function isGrid({ expression }: Operand): boolean {
  return expression.kind === 'matrix' || expression.kind === 'array';
}

/** A grid of grids pastes back as an array. Any other array needs its name. */
export function buildLatexArray(array: Operand, shape: readonly number[]): Notation | null {
  const hasPlainEntries = !array.children.some(isGrid);
  // An outer grid with a single row reads as one axis, so it cannot stand for two.
  const isGridOfGrids = shape.length === 3 || (shape.length === 4 && shape[0] !== 1);
  if (hasPlainEntries && isGridOfGrids) return null;
  const content =
    hasPlainEntries && shape.length === 2
      ? buildArray(array, shape).mathml
      : createParenthesized(createNestedLists(array.children, shape));
  return createAtom(createRow(createFunctionName('Array'), content));
}

/** Round brackets keep a matrix of matrices from pasting back as an array. */
export function buildBlockMatrix(matrix: Operand, columnCount: number): Notation | null {
  if (!matrix.children.every(isGrid)) return null;
  const [, grid = createRow()] = buildMatrix(matrix, columnCount).mathml.children;
  return createAtom(createParenthesized(grid));
}
