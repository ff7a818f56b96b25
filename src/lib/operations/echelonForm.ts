/** Reads from the written entries of a matrix what Gauss–Jordan elimination would do next. */
import { splitIntoRows } from '../../utils/splitIntoRows';
import type { Expression, MatrixNode } from '../expression/expression';
import { getLiteralValue } from './nodes';

export type Row = readonly Expression[];

export interface Elimination {
  readonly index: number;
  readonly pivotIndex: number;
  readonly entry: Expression;
  readonly pivot: Expression;
}

export function listRows({ children, columnCount }: MatrixNode): Row[] {
  return splitIntoRows(children, columnCount);
}

/** The column of the first entry that is not 0, or the length of a row of zeros. */
export function findLeadingColumn(row: Row): number {
  const column = row.findIndex((entry) => getLiteralValue(entry) !== 0);
  return column < 0 ? row.length : column;
}

/** The entries that a leading entry can clear: those below it first, then those above, upwards. */
export function listEliminations(rows: readonly Row[]): Elimination[] {
  const eliminations = rows.flatMap((pivotRow, pivotIndex) => {
    const column = findLeadingColumn(pivotRow);
    return rows.flatMap((row, index) => {
      const [entry, pivot] = [row[column], pivotRow[column]];
      if (!entry || !pivot || getLiteralValue(entry) === 0) return [];
      const startsAlike = findLeadingColumn(row) === column;
      return (startsAlike ? index > pivotIndex : index < pivotIndex)
        ? [{ index, pivotIndex, entry, pivot }]
        : [];
    });
  });
  return [
    ...eliminations.filter(({ index, pivotIndex }) => index > pivotIndex),
    ...eliminations.filter(({ index, pivotIndex }) => index < pivotIndex).reverse(),
  ];
}

/** The first two rows whose leading entries are out of order. */
export function findMisorderedRows(rows: readonly Row[]): readonly [number, number] | null {
  const columns = rows.map(findLeadingColumn);
  const pairs = columns.map(
    (column, index) =>
      [index, columns.findIndex((other, later) => later > index && other < column)] as const,
  );
  return pairs.find(([, later]) => later >= 0) ?? null;
}

/** The index of the first row whose leading entry is not 1, or -1. */
export function findUnscaledRow(rows: readonly Row[]): number {
  return rows.findIndex((row) => {
    const leadingEntry = row[findLeadingColumn(row)];
    return leadingEntry !== undefined && getLiteralValue(leadingEntry) !== 1;
  });
}

export function isReducedEchelonForm(matrix: MatrixNode): boolean {
  const rows = listRows(matrix);
  return (
    findUnscaledRow(rows) < 0 && !findMisorderedRows(rows) && listEliminations(rows).length === 0
  );
}
