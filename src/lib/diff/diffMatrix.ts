import { splitIntoRows } from '../../utils/splitIntoRows';
import { getStructuralHash } from '../expression/equality';
import type { MatrixNode } from '../expression/expression';
import { alignKeys, type IndexPair } from './diffAlignment';

function listRowKeys({ children, columnCount }: MatrixNode): string[] {
  return splitIntoRows(children, columnCount).map((row) => row.map(getStructuralHash).join());
}

function listColumnKeys({ children, columnCount }: MatrixNode): string[] {
  return Array.from({ length: columnCount }, (_, column) =>
    children
      .filter((_entry, index) => index % columnCount === column)
      .map(getStructuralHash)
      .join(),
  );
}

function alignLines(previousKeys: string[], nextKeys: string[]): readonly IndexPair[] {
  return previousKeys.length === nextKeys.length
    ? nextKeys.map((_, index) => [index, index])
    : alignKeys(previousKeys, nextKeys).aligned;
}

/** Pairs the entries of two matrices by row and column, across inserted or deleted ones. */
export function alignEntries(previous: MatrixNode, next: MatrixNode): IndexPair[] {
  const rows = alignLines(listRowKeys(previous), listRowKeys(next));
  const columns = alignLines(listColumnKeys(previous), listColumnKeys(next));
  return rows.flatMap(([previousRow, nextRow]) =>
    columns.map(([previousColumn, nextColumn]): IndexPair => [
      previousRow * previous.columnCount + previousColumn,
      nextRow * next.columnCount + nextColumn,
    ]),
  );
}
