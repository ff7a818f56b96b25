/**
 * SymPy computes with u⃗ as with a number. That is right for sums and multiples of vectors, and for
 * their derivatives, so only those may reach the user.
 */
import type { Expression } from './expression';
import { findMatrixShape, isVectorName, type DeclaredSymbol } from './matrixShape';
import { getChildren, hasNode } from './path';

export const VECTOR_AS_NUMBER_MESSAGE =
  'A vector can’t be used as a number here. Use · or × between vectors, or define its components';

/** Calls whose value is a vector if their first argument is. */
const LINEAR_NAMES = ['Derivative', 'diff', 'Integral', 'integrate', 'Subs', 'Sum', 'Limit'];
const VECTOR_FUNCTION_NAMES = ['dot', 'cross', 'norm'];

/** Whether the value of `node` is a vector whose components are unknown. */
function isNamedVector(node: Expression, symbols: readonly DeclaredSymbol[]): boolean {
  const children = getChildren(node);
  const isNamed = (child: Expression): boolean => isNamedVector(child, symbols);
  switch (node.kind) {
    case 'symbol':
    case 'dependentVariable':
    case 'undefinedCall':
    case 'primedCall':
      return isVectorName(node.name) && !findMatrixShape(node, symbols);
    case 'group':
    case 'primedGroup':
    case 'sum':
    case 'product':
    case 'quotient':
      return children.some(isNamed);
    case 'call':
      return [...LINEAR_NAMES, 'cross'].includes(node.name) && children.some(isNamed);
    default:
      return false;
  }
}

function usesVectorAsNumber(node: Expression, symbols: readonly DeclaredSymbol[]): boolean {
  const children = getChildren(node);
  const isNamed = (child: Expression): boolean => isNamedVector(child, symbols);
  switch (node.kind) {
    case 'product':
      return (
        children.some(isNamed) &&
        children.filter((child) => isNamed(child) || findMatrixShape(child, symbols)).length > 1
      );
    case 'quotient':
      return isNamed(node.children[1]);
    case 'power':
    case 'matrix':
      return children.some(isNamed);
    case 'relation':
      return node.operators.some((sign) => sign !== '=' && sign !== '!=') && children.some(isNamed);
    case 'call':
      if (VECTOR_FUNCTION_NAMES.includes(node.name)) return false;
      return children.slice(LINEAR_NAMES.includes(node.name) ? 1 : 0).some(isNamed);
    default:
      return false;
  }
}

/** Whether `root` divides by a named vector, multiplies two, or puts one in a power or a function. */
export function hasVectorAsNumber(root: Expression, symbols: readonly DeclaredSymbol[]): boolean {
  return hasNode(root, (node) => usesVectorAsNumber(node, symbols));
}
