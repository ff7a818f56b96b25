import type { SymbolDefinition } from '../derivation/model';
import type { Expression } from '../expression/expression';
import { expandNotation, isNotationNode } from '../expression/notation';
import { hasNode } from '../expression/path';

export type ValueType = 'scalar' | 'matrix' | 'array' | 'other';

const MATRIX_CALL_NAMES = new Set([
  ...['Identity', 'ZeroMatrix', 'OneMatrix', 'Inverse', 'Transpose', 'Adjoint', 'BlockMatrix'],
  ...['Matrix', 'HadamardProduct', 'KroneckerProduct', 'MatMul', 'MatAdd', 'MatPow', 'tomatrix'],
  ...['eye', 'zeros', 'ones', 'diag', 'hessian', 'jacobian', 'inv', 'pinv', 'transpose'],
  ...['adjugate', 'adjoint', 'cross', 'rot_axis1', 'rot_axis2', 'rot_axis3'],
]);

const ARRAY_CALL_NAMES = new Set(['Array', 'tensorproduct', 'permutedims', 'derive_by_array']);

/** Calls whose value has the type of their first argument. */
const TYPE_PRESERVING_CALL_NAMES = new Set([
  ...['Derivative', 'diff', 'Integral', 'integrate', 'Sum', 'summation'],
  ...['conjugate', 'exp', 'expand', 'simplify'],
]);

const NON_SCALAR_CALL_NAMES = new Set([
  ...['FiniteSet', 'Interval', 'Union', 'Intersection', 'Complement', 'ProductSet', 'ImageSet'],
  ...['ConditionSet', 'Range', 'Dict', 'Lambda', 'And', 'Or', 'Not', 'Contains'],
]);

const SCALAR_CONSTANT_NAMES = new Set([
  ...['pi', 'e', 'i', 'oo', 'EulerGamma', 'GoldenRatio', 'TribonacciConstant', 'Catalan'],
]);

function combineTypes(types: readonly ValueType[]): ValueType {
  return (['other', 'array', 'matrix'] as const).find((type) => types.includes(type)) ?? 'scalar';
}

/** What kind of value `node` has, judging by its syntax and the symbols' definitions. */
export function getValueType(node: Expression, symbols: readonly SymbolDefinition[]): ValueType {
  const getType = (child: Expression): ValueType => getValueType(child, symbols);
  if (isNotationNode(node)) return getType(expandNotation(node));
  switch (node.kind) {
    case 'number':
    case 'placeholder':
    case 'undefinedCall':
    case 'index':
      return 'scalar';
    case 'constant':
      return SCALAR_CONSTANT_NAMES.has(node.name) ? 'scalar' : 'other';
    case 'symbol':
      return symbols.find(({ name }) => name === node.name)?.kind ?? 'scalar';
    case 'matrix':
    case 'array':
      return node.kind;
    case 'transpose':
      return 'matrix';
    case 'group':
    case 'sum':
    case 'product':
    case 'quotient':
    case 'power':
      return combineTypes(node.children.map(getType));
    case 'call':
      if (MATRIX_CALL_NAMES.has(node.name)) return 'matrix';
      if (ARRAY_CALL_NAMES.has(node.name)) return 'array';
      if (NON_SCALAR_CALL_NAMES.has(node.name)) return 'other';
      return TYPE_PRESERVING_CALL_NAMES.has(node.name)
        ? combineTypes(node.children.slice(0, 1).map(getType))
        : 'scalar';
    default:
      return 'other';
  }
}

/** Whether the order matters when `node` is multiplied by another such value. */
export function isNoncommutative(node: Expression, symbols: readonly SymbolDefinition[]): boolean {
  const noncommutativeNames = symbols
    .filter(({ kind, assumptions }) => kind === 'scalar' && !assumptions.includes('commutative'))
    .map(({ name }) => name);
  return (
    getValueType(node, symbols) !== 'scalar' ||
    hasNode(node, (part) => part.kind === 'symbol' && noncommutativeNames.includes(part.name))
  );
}
