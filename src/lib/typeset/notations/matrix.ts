import {
  createElement,
  createFenced,
  createFunctionName,
  createOperator,
  createOverline,
  createRow,
  createTable,
  createUprightIdentifier,
  withPath,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  buildOperandList,
  defineUnary,
  getChildOperand,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';
import { applyFunction } from './elementaryFunction';
import { INVERSE_SIGN } from './name';
import { attachSuperscript } from './power';

const TRANSPOSE_SIGN = createUprightIdentifier('T');

export function splitEvenly<Item>(items: readonly Item[], partCount: number): Item[][] {
  const partLength = items.length / partCount;
  return Array.from({ length: partCount }, (_, index) =>
    items.slice(index * partLength, (index + 1) * partLength),
  );
}

function createGrid(
  cells: readonly MathmlNode[],
  columnCount: number,
  barIndex?: number,
): MathmlNode {
  const rowCount = columnCount === 0 ? 0 : cells.length / columnCount;
  const table = createTable(splitEvenly(cells, rowCount), 'center', barIndex);
  // A wrapped entry would read as an extra row.
  return createElement('mstyle', [table], { linebreak: 'nobreak' });
}

function buildEntryGrid({ children }: Operand, columnCount: number, barIndex?: number): MathmlNode {
  const entries = children.map((entry) => buildOperand(entry));
  return createGrid(entries, columnCount, barIndex);
}

export function buildMatrix(matrix: Operand, columnCount: number): Notation {
  const barIndex = matrix.expression.kind === 'matrix' ? matrix.expression.barIndex : undefined;
  const mathml = createFenced('[', buildEntryGrid(matrix, columnCount, barIndex), ']');
  return { mathml, precedence: Precedence.atom };
}

/** The last two axes form matrices, and each earlier pair of axes forms a matrix of those. */
function createArrayBlock(entries: readonly Operand[], shape: readonly number[]): MathmlNode {
  const [firstEntry] = entries;
  if (shape.length === 0 && firstEntry) return buildOperand(firstEntry);

  const axisCount = shape.length % 2 === 0 ? 2 : 1;
  const columnCount = shape[axisCount - 1] ?? 0;
  const rowCount = axisCount === 2 ? (shape[0] ?? 0) : 1;
  const blocks = splitEvenly(entries, rowCount * columnCount).map((blockEntries) =>
    createArrayBlock(blockEntries, shape.slice(axisCount)),
  );
  return createFenced('[', createGrid(blocks, columnCount), ']');
}

export function buildArray({ children }: Operand, shape: readonly number[]): Notation {
  return { mathml: createArrayBlock(children, shape), precedence: Precedence.atom };
}

export function buildTranspose(transpose: Operand): Notation {
  return attachSuperscript(getChildOperand(transpose, 0), TRANSPOSE_SIGN);
}

/** Indexes are a subscript, unless that would read as a name: `A[0]` is not A₀. */
export function buildIndex(index: Operand): Notation {
  const base = buildOperand(getChildOperand(index, 0), Precedence.atom);
  const indexes = index.children.slice(1);
  const mathml =
    indexes.length === 1 || base.tag === 'msub'
      ? createRow(base, createFenced('[', buildOperandList(indexes), ']'))
      : createElement('msub', [base, buildOperandList(indexes)]);
  return { mathml, precedence: Precedence.atom };
}

/** A matrix literal takes bars in place of its brackets. */
const buildDeterminant = defineUnary((argument) => {
  const { expression, path } = argument;
  if (expression.kind !== 'matrix') return applyFunction(createFunctionName('det'), argument);
  const grid = withPath(buildEntryGrid(argument, expression.columnCount), path);
  return { mathml: createFenced('|', grid, '|'), precedence: Precedence.atom };
});

function defineSuperscript(superscript: MathmlNode): CallNotationBuilder {
  return defineUnary((argument) => attachSuperscript(argument, superscript));
}

export const MATRIX_NOTATIONS: CallNotations = {
  Determinant: buildDeterminant,
  det: buildDeterminant,
  Inverse: defineSuperscript(INVERSE_SIGN),
  inv: defineSuperscript(INVERSE_SIGN),
  Transpose: defineSuperscript(TRANSPOSE_SIGN),
  transpose: defineSuperscript(TRANSPOSE_SIGN),
  Adjoint: defineSuperscript(createOperator('†', 'ORD')),
  adjoint: defineSuperscript(createOperator('†', 'ORD')),
  Identity: defineUnary((size) => ({
    mathml: createElement('msub', [createUprightIdentifier('𝕀'), buildOperand(size)]),
    precedence: Precedence.atom,
  })),
  conjugate: defineUnary((argument) => ({
    mathml: createOverline(buildOperand(argument)),
    precedence: Precedence.factor,
  })),
};
