import { splitIntoRows } from '../../utils/splitIntoRows';
import { copyBar } from '../expression/augmentedMatrix';
import { PLACEHOLDER } from '../expression/builders';
import type { Expression, MatrixNode } from '../expression/expression';
import {
  getChildIndex,
  getChildPath,
  getNode,
  getParentPath,
  replaceNode,
  type Path,
} from '../expression/path';
import { createEditResult, refuseEdit, type EditResult } from './editResult';
import type { Selection } from './selection';

export type MatrixAxis = 'row' | 'column';

interface MatrixEntry {
  readonly matrixPath: Path;
  readonly matrix: MatrixNode;
  readonly row: number;
  readonly column: number;
}

const RESIZE_MATRIX = { name: 'resizeMatrix', claimsEquivalence: false };

/** The innermost matrix entry that contains `selection`. A whole matrix gives its last entry. */
export function findMatrixEntry(root: Expression, selection: Selection): MatrixEntry | null {
  const node = getNode(root, selection.path);
  let path = selection.path;
  if (node.kind === 'matrix') path = getChildPath(path, node.children.length - 1);
  for (let parent = getParentPath(path); parent !== null; parent = getParentPath(path)) {
    const matrix = getNode(root, parent);
    if (matrix.kind === 'matrix') {
      const index = getChildIndex(path);
      const row = Math.floor(index / matrix.columnCount);
      return { matrixPath: parent, matrix, row, column: index % matrix.columnCount };
    }
    path = parent;
  }
  return null;
}

export function getLineCount(matrix: MatrixNode, axis: MatrixAxis): number {
  return axis === 'row' ? matrix.rowCount : matrix.columnCount;
}

/** Adds a row or column of placeholders after `entry`, and selects the first of them. */
export function addMatrixLine(root: Expression, entry: MatrixEntry, axis: MatrixAxis): EditResult {
  const { matrix } = entry;
  const rows = splitIntoRows(matrix.children, matrix.columnCount);
  const index = entry[axis] + 1;
  if (axis === 'row') rows.splice(index, 0, Array(matrix.columnCount).fill(PLACEHOLDER));
  else rows.forEach((row) => row.splice(index, 0, PLACEHOLDER));
  const position = { row: 0, column: 0, [axis]: index };
  return replaceRows(root, { ...entry, ...position }, rows, `Add a ${axis}`);
}

/** Removes the row or column of `entry`, and selects the entry that takes its position. */
export function removeMatrixLine(
  root: Expression,
  entry: MatrixEntry,
  axis: MatrixAxis,
): EditResult {
  const lineCount = getLineCount(entry.matrix, axis);
  if (lineCount === 1) return refuseEdit(`A matrix needs at least one ${axis}`);
  const rows = splitIntoRows(entry.matrix.children, entry.matrix.columnCount);
  const index = entry[axis];
  if (axis === 'row') rows.splice(index, 1);
  else rows.forEach((row) => row.splice(index, 1));
  const nextEntry = { ...entry, [axis]: Math.min(index, lineCount - 2) };
  return replaceRows(root, nextEntry, rows, `Remove ${axis} ${index + 1}`);
}

function replaceRows(
  root: Expression,
  { matrixPath, matrix: original, row, column }: MatrixEntry,
  rows: readonly Expression[][],
  label: string,
): EditResult {
  const children = rows.flat();
  const columnCount = children.length / rows.length;
  const matrix: MatrixNode = { kind: 'matrix', rowCount: rows.length, columnCount, children };
  const expression = replaceNode(root, matrixPath, copyBar(matrix, original));
  const selection = { path: getChildPath(matrixPath, row * columnCount + column) };
  return createEditResult({ expression, selection }, label, RESIZE_MATRIX);
}
