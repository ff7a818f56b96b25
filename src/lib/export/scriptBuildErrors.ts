import { splitIntoRows } from '../../utils/splitIntoRows';
import { listBinderVariables } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { MATRIX_METHOD_NAMES } from '../expression/names';
import { getChildren, hasNode } from '../expression/path';
import { hasPlaceholder } from '../expression/symbols';
import { getMatrixShape, isScalar, listMatrixShapes, type Definitions } from './scriptShapes';

/** The engine refuses larger powers too. */
const MAX_POWER_DIGIT_COUNT = 200_000;
const SINGULARITY_TOLERANCE = 1e-12;

const INVERSE_NAMES = ['inv', 'inverse', 'Inverse'];
const SQUARE_MATRIX_FUNCTION_NAMES = [
  ...INVERSE_NAMES,
  'det',
  'Determinant',
  'trace',
  'Trace',
  'eigenvals',
  'eigenvects',
  'charpoly',
  'diagonalize',
];

/** The floating-point value of plain arithmetic, or NaN for anything else. */
function estimateValue(node: Expression): number {
  const values = getChildren(node).map(estimateValue);
  const [first = NaN, second = NaN] = values;
  switch (node.kind) {
    case 'number':
      return Number(node.text);
    case 'group':
      return first;
    case 'sum':
      return values.reduce(
        (total, value, index) => (node.signs[index] === '-' ? total - value : total + value),
        0,
      );
    case 'product':
      return values.reduce((total, value) => total * value, 1);
    case 'quotient':
      return first / second;
    case 'power':
      return first ** second;
    default:
      return NaN;
  }
}

/** Gaussian elimination on a matrix of plain numbers. False for any other node. */
function isSingular(node: Expression): boolean {
  if (node.kind !== 'matrix') return false;
  const entries = node.children.map(estimateValue);
  if (!entries.every(Number.isFinite)) return false;
  let rows = splitIntoRows(entries, node.columnCount);
  while (rows.length > 0) {
    const [[pivot = 0, ...pivotRow] = [], ...otherRows] = rows.sort(
      ([left = 0], [right = 0]) => Math.abs(right) - Math.abs(left),
    );
    if (pivot === 0) return true;
    rows = otherRows.map(([head = 0, ...row]) =>
      row.map((entry, index) => {
        const difference = entry - (head / pivot) * (pivotRow[index] ?? 0);
        return Math.abs(difference) < SINGULARITY_TOLERANCE * Math.abs(entry) ? 0 : difference;
      }),
    );
  }
  return false;
}

function hasShapeMismatch(node: Expression, definitions: Definitions): boolean {
  const children = getChildren(node);
  const [operand] = children;
  if (!operand) return false;
  const shape = getMatrixShape(operand, definitions);
  const isRectangular = shape !== null && shape.rowCount !== shape.columnCount;
  const shapes = listMatrixShapes(children, definitions);
  switch (node.kind) {
    case 'sum':
      return (
        new Set(shapes.map(({ rowCount, columnCount }) => `${rowCount},${columnCount}`)).size > 1 ||
        (shapes.length > 0 && children.some((term) => isScalar(term, definitions)))
      );
    case 'product':
      return shapes.slice(1).some(({ rowCount }, index) => rowCount !== shapes[index]?.columnCount);
    case 'quotient':
      return getMatrixShape(node.children[1], definitions) !== null;
    case 'power':
      return isRectangular;
    case 'transpose':
      return isScalar(operand, definitions);
    case 'index': {
      const [row = NaN, column = NaN] = children.slice(1).map(estimateValue);
      if (!shape) return operand.kind !== 'symbol' && isScalar(operand, definitions);
      return children.length === 3 && (row >= shape.rowCount || column >= shape.columnCount);
    }
    case 'call': {
      const needsSquare = SQUARE_MATRIX_FUNCTION_NAMES.includes(node.name);
      const needsMatrix = needsSquare || MATRIX_METHOD_NAMES.has(node.name);
      return (needsSquare && isRectangular) || (needsMatrix && isScalar(operand, definitions));
    }
    default:
      return false;
  }
}

function isSingularInverse(node: Expression): boolean {
  if (node.kind === 'power')
    return estimateValue(node.children[1]) < 0 && isSingular(node.children[0]);
  return (
    node.kind === 'call' && INVERSE_NAMES.includes(node.name) && node.children.some(isSingular)
  );
}

function isOversizedPower(node: Expression): boolean {
  if (node.kind !== 'power') return false;
  const [base = NaN, exponent = NaN] = node.children.map(estimateValue);
  const digitCount = Math.abs(exponent * Math.log10(Math.abs(base)));
  return base !== 0 && Number.isFinite(base) && digitCount > MAX_POWER_DIGIT_COUNT;
}

/** The `2` of `Integral(x, 2)`. A derivative may have a number there, as its order. */
function hasInvalidVariable(node: Expression): boolean {
  const isDerivative = node.kind === 'call' && (node.name === 'Derivative' || node.name === 'diff');
  return (
    !isDerivative &&
    listBinderVariables(node).some(({ node: variable }) => !Number.isNaN(estimateValue(variable)))
  );
}

/** Why SymPy would fail or hang on `root`, completing "Left out because …", or null. */
export function findBuildError(root: Expression, definitions: Definitions): string | null {
  if (hasPlaceholder(root)) return 'it has a blank to fill in';
  if (hasNode(root, (node) => hasShapeMismatch(node, definitions)))
    return 'its matrix shapes don’t fit';
  if (hasNode(root, isSingularInverse)) return 'it inverts a matrix that has no inverse';
  if (hasNode(root, isOversizedPower)) return 'it is too large to compute';
  return hasNode(root, hasInvalidVariable) ? 'it has a number where a variable belongs' : null;
}
