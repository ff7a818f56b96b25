import { expandNotation } from '../expression/notation';
import { hasNode } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { getLiteralValue, hasCallOf, removeGroups } from '../operations/nodes';
import { getOperand, type OperationTarget } from '../operations/operation';
import { getValueType } from '../operations/valueType';
import type { CatalogFunction } from './catalog';

/** Mostly what the Transform sheet and the type menu lack. */
const SUGGESTED_NAMES = {
  matrix: 'diagonalize LUdecomposition QRdecomposition jordan_form columnspace norm exp det',
  array: 'shape reshape permutedims tensorcontraction tensorproduct derive_by_array',
  differentialEquation: 'dsolve classify_ode checkodesol simplify',
  system: 'solve linsolve nonlinsolve linear_eq_to_matrix groebner',
  relation: 'solve solveset nsolve simplify factor expand',
  list: 'Max Min Add Mul gcd_list lcm_list interpolate fft',
  integer: 'factorint isprime divisors gcd lcm binomial factorial nextprime',
  number: 'N nsimplify continued_fraction minimal_polynomial floor Abs',
  polynomial: 'roots discriminant div gcd diff integrate stationary_points degree',
  expression: 'diff integrate series limit singularities maximum minimum laplace_transform',
};

function classifyOperand(target: OperationTarget): keyof typeof SUGGESTED_NAMES {
  const operand = removeGroups(getOperand(target));
  const valueType = getValueType(operand, target.symbols);
  if (valueType === 'matrix' || valueType === 'array') return valueType;
  if (isRelational(operand)) {
    if (hasCallOf(expandNotation(operand), ['Derivative', 'diff'])) return 'differentialEquation';
    return operand.kind === 'system' ? 'system' : 'relation';
  }
  if (operand.kind === 'list' || operand.kind === 'tuple') return 'list';
  if (Number.isInteger(getLiteralValue(operand))) return 'integer';
  if (listFreeSymbols(operand).length === 0) return 'number';
  const isPolynomial = !hasNode(operand, (node) =>
    node.kind === 'power'
      ? node.children[1].kind !== 'number'
      : !['number', 'symbol', 'group', 'sum', 'product'].includes(node.kind),
  );
  return isPolynomial ? 'polynomial' : 'expression';
}

/** The functions that suit the selection, for an empty query. */
export function listSuggestedFunctions(
  catalog: readonly CatalogFunction[],
  target: OperationTarget,
): CatalogFunction[] {
  const names = SUGGESTED_NAMES[classifyOperand(target)].split(' ');
  return names.flatMap((name) => catalog.filter((definition) => definition.name === name));
}
