/** The three row operations. */
import { createProduct } from '../../expression/builders';
import type { Expression, MatrixNode } from '../../expression/expression';
import { getChildren, splitPath, type Path } from '../../expression/path';
import {
  findLeadingColumn,
  findMisorderedRows,
  findUnscaledRow,
  listEliminations,
  listRows,
  type Elimination,
  type Row,
} from '../echelonForm';
import {
  addMultiple,
  formatCombination,
  negateFactor,
  printRatio,
  readFactor,
  readIndex,
} from '../linearCombination';
import { createComparison, ONE, ZERO } from '../nodes';
import {
  getSelection,
  type OperationDefinition,
  type OperationInput,
  type OperationTarget,
} from '../operation';
import { OperationError } from '../operationError';
import type { ParameterDefinition } from '../parameters';
import type { StepDescription, TransformPlan } from '../plan';
import { listRestrictions } from '../restrictions';
import { isEquation } from '../statements';

const SUBSCRIPT_DIGITS = '₀₁₂₃₄₅₆₇₈₉';

/** The matrix that is the whole formula, or that `A = […]` names. */
export function findWrittenMatrix(root: Expression): { matrix: MatrixNode; path: Path } | null {
  if (root.kind === 'matrix') return { matrix: root, path: '' };
  const [name, matrix, other] = isEquation(root) ? getChildren(root) : [];
  const isNamed = name?.kind === 'symbol' && matrix?.kind === 'matrix' && !other;
  return isNamed ? { matrix, path: '1' } : null;
}

export function getWrittenMatrix({ root }: OperationTarget): { matrix: MatrixNode; path: Path } {
  const found = findWrittenMatrix(root);
  if (!found) throw new OperationError('This needs a matrix');
  return found;
}

function getRows(target: OperationTarget): Row[] {
  return listRows(getWrittenMatrix(target).matrix);
}

function hasSeveralRows({ root }: OperationTarget): boolean {
  return (findWrittenMatrix(root)?.matrix.rowCount ?? 0) > 1;
}

function findSelectedRow(target: OperationTarget): number | undefined {
  const { matrix, path } = getWrittenMatrix(target);
  const entryIndex = splitPath(getSelection(target).path)[splitPath(path).length];
  return entryIndex === undefined ? undefined : Math.floor(entryIndex / matrix.columnCount);
}

function formatRowName(index: number): string {
  return `R${String(index + 1).replace(/\d/g, (digit) => SUBSCRIPT_DIGITS.charAt(Number(digit)))}`;
}

function createRowParameter(
  name: string,
  label: string,
  getInitialIndex: (target: OperationTarget) => number,
): ParameterDefinition {
  const getInitialValue = (target: OperationTarget): string => String(getInitialIndex(target) + 1);
  return { name, label, kind: 'integer', rowIndex: 0, getInitialValue };
}

function readRowPair({ target, values }: OperationInput): readonly [number, number] {
  const rowCount = getRows(target).length;
  const index = readIndex(values, 'row', rowCount);
  const otherIndex = readIndex(values, 'otherRow', rowCount);
  if (index === otherIndex) throw new OperationError('Choose another row', 'otherRow');
  return [index, otherIndex];
}

/** The new matrix is row-equivalent to `A = […]` and not equal to it, so it stands alone. */
function describeRowStep(target: OperationTarget, label: string): StepDescription {
  const selection = { path: getWrittenMatrix(target).path };
  return { label, selection, claimsEquivalence: true, valueChange: {} };
}

/** Computes row `index` from `entries`, and leaves the other rows as written. */
function planRowChange(
  target: OperationTarget,
  label: string,
  index: number,
  entries: Row,
): TransformPlan {
  const { matrix } = getWrittenMatrix(target);
  const replaceRow = (newRow: Row): MatrixNode => ({
    ...matrix,
    children: listRows(matrix).flatMap((row, rowIndex) => (rowIndex === index ? newRow : row)),
  });
  return {
    ...describeRowStep(target, label),
    kind: 'transform',
    transform: 'collectLikeTerms',
    getSideTask: () => ({ operand: replaceRow(entries) }),
    formatResult: (result) =>
      result.kind === 'matrix' ? replaceRow(listRows(result)[index] ?? entries) : result,
  };
}

function suggestElimination(target: OperationTarget): Elimination {
  const eliminations = listEliminations(getRows(target));
  const selectedIndex = findSelectedRow(target);
  return (
    eliminations.find(({ index }) => index === selectedIndex) ??
    eliminations[0] ?? { index: 1, pivotIndex: 0, entry: ONE, pivot: ONE }
  );
}

const addRowMultiple: OperationDefinition = {
  id: 'addRowMultiple',
  label: 'Add a multiple of a row',
  section: 'type',
  parameters: [
    createRowParameter('row', 'Change row', (target) => suggestElimination(target).index),
    createRowParameter('otherRow', 'Add row', (target) => suggestElimination(target).pivotIndex),
    {
      name: 'factor',
      label: 'Times',
      kind: 'expression',
      rowIndex: 0,
      getInitialValue(target) {
        const { entry, pivot } = suggestElimination(target);
        return printRatio(negateFactor(entry), pivot);
      },
    },
  ],
  isApplicable: hasSeveralRows,
  createPlan(input) {
    const { target, values } = input;
    const [index, otherIndex] = readRowPair(input);
    const factor = readFactor(values, 'factor', target);
    const rows = getRows(target);
    const entries = (rows[index] ?? []).map((entry, column) =>
      addMultiple(entry, factor, rows[otherIndex]?.[column] ?? ZERO),
    );
    const multiples = [
      { factor: ONE, name: formatRowName(index) },
      { factor, name: formatRowName(otherIndex) },
    ];
    return {
      ...planRowChange(target, formatCombination(multiples, ''), index, entries),
      requiredConditions: listRestrictions(factor),
    };
  },
};

function suggestScaledRow(target: OperationTarget): number {
  return findSelectedRow(target) ?? Math.max(findUnscaledRow(getRows(target)), 0);
}

const scaleRow: OperationDefinition = {
  id: 'scaleRow',
  label: 'Multiply a row',
  section: 'type',
  parameters: [
    createRowParameter('row', 'Row', suggestScaledRow),
    {
      name: 'factor',
      label: 'Multiply by',
      kind: 'expression',
      rowIndex: 0,
      getInitialValue(target) {
        const row = getRows(target)[suggestScaledRow(target)] ?? [];
        const factor = printRatio(ONE, row[findLeadingColumn(row)] ?? ONE);
        return factor === '1' ? '' : factor;
      },
    },
  ],
  isApplicable: hasSeveralRows,
  createPlan({ target, values }) {
    const rows = getRows(target);
    const index = readIndex(values, 'row', rows.length);
    const factor = readFactor(values, 'factor', target);
    const entries = (rows[index] ?? []).map((entry) => createProduct([factor, entry]));
    const label = formatCombination([{ factor, name: formatRowName(index) }], '');
    return {
      ...planRowChange(target, label, index, entries),
      requiredConditions: [...listRestrictions(factor), createComparison(factor, '!=')],
      contradictionMessage: 'Multiplying by zero loses the row',
    };
  },
};

function suggestSwap(target: OperationTarget): readonly [number, number] {
  const selectedIndex = findSelectedRow(target);
  return selectedIndex ? [0, selectedIndex] : (findMisorderedRows(getRows(target)) ?? [0, 1]);
}

const swapRows: OperationDefinition = {
  id: 'swapRows',
  label: 'Swap rows',
  section: 'type',
  parameters: [
    createRowParameter('row', 'Swap row', (target) => suggestSwap(target)[0]),
    createRowParameter('otherRow', 'With row', (target) => suggestSwap(target)[1]),
  ],
  isApplicable: hasSeveralRows,
  createPlan(input) {
    const [first, second] = readRowPair(input);
    const { matrix } = getWrittenMatrix(input.target);
    const rows = listRows(matrix);
    [rows[first], rows[second]] = [rows[second] ?? [], rows[first] ?? []];
    return {
      ...describeRowStep(input.target, `${formatRowName(first)} ↔ ${formatRowName(second)}`),
      kind: 'written',
      replacement: { ...matrix, children: rows.flat() },
    };
  },
};

export const ROW_OPERATIONS = [addRowMultiple, scaleRow, swapRows];
