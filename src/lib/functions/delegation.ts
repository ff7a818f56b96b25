import { getOperation } from '../operations/catalog';
import {
  getOperand,
  type OperationDefinition,
  type OperationTarget,
} from '../operations/operation';
import { getValueType } from '../operations/valueType';
import { loadFunctionCatalog, type CatalogFunction } from './catalog';

interface Delegation {
  readonly operation: OperationDefinition;
  /** True for the constructor of an unevaluated form, such as `Integral`. */
  readonly isUnevaluated: boolean;
}

const OPERATION_IDS = new Map([
  ['charpoly', 'characteristicPolynomial'],
  ['det', 'determinant'],
  ['diff', 'differentiate'],
  ['doit', 'evaluate'],
  ['eigenvals', 'eigenvalues'],
  ['eigenvects', 'eigenvectors'],
  ['evalf', 'numericValue'],
  ['integrate', 'integrate'],
  ['inv', 'inverse'],
  ['inverse', 'inverse'],
  ['limit', 'limit'],
  ['nullspace', 'nullSpace'],
  ['rank', 'rank'],
  ['rref', 'rowReduce'],
  ['series', 'series'],
  ['solve', 'solve'],
  ['subs', 'substitute'],
  ['summation', 'sum'],
  ['trace', 'trace'],
  ['transpose', 'transpose'],
]);

const UNEVALUATED_OPERATION_IDS = new Map([
  ['Derivative', 'differentiate'],
  ['Integral', 'integrate'],
  ['Limit', 'limit'],
  ['Sum', 'sum'],
]);

const ALWAYS_DELEGATED_NAMES = ['solve', 'subs'];

/** The function whose form opens when `definition` is chosen: `solve` of a matrix is Ax = b. */
export function resolveFunction(
  definition: CatalogFunction,
  target: OperationTarget,
): CatalogFunction {
  const isMatrix = getValueType(getOperand(target), target.symbols) === 'matrix';
  if (definition.name !== 'solve' || !isMatrix) return definition;
  return loadFunctionCatalog().find(({ name }) => name === 'LUsolve') ?? definition;
}

/**
 * The catalog operation that stands in for the function `name`, so that Search gives the same
 * answer as the menus. SymPy's own `solve` drops periodic solutions, for example.
 */
export function findDelegation(name: string, target: OperationTarget): Delegation | null {
  const operationId = OPERATION_IDS.get(name) ?? UNEVALUATED_OPERATION_IDS.get(name);
  if (operationId === undefined) return null;
  const operation = getOperation(operationId);
  const isUnevaluated = UNEVALUATED_OPERATION_IDS.has(name);
  const isDelegated = operation.isApplicable(target) || ALWAYS_DELEGATED_NAMES.includes(name);
  return isDelegated ? { operation, isUnevaluated } : null;
}
