import { getSignedTerms } from '../edits/operands';
import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { isCallOf } from './nodes';

/** The same for expressions of which `isReordering` holds. */
export function getOrderFreeKey(node: Expression): string {
  if (node.kind === 'group') return getOrderFreeKey(node.children[0]);
  if (node.kind === 'sum') {
    const termKeys = getSignedTerms(node).map(({ sign, term }) => sign + getOrderFreeKey(term));
    return `sum(${termKeys.sort().join()})`;
  }
  const childKeys = getChildren(node).map(getOrderFreeKey);
  if (node.kind === 'product') return `product(${childKeys.sort().join()})`;
  if (node.kind === 'power') return `power(${childKeys.join()})`;
  if (node.kind === 'constant') return node.name;
  if (isCallOf(node, ['exp'])) return `power(e,${childKeys.join()})`;
  return `${JSON.stringify({ ...node, children: undefined })}(${childKeys.join()})`;
}

/**
 * Whether two expressions differ only in the order of terms and factors, in redundant brackets, or
 * in writing `exp(x)` as `e**x`. SymPy does all three unasked, so they are not worth a step.
 */
export function isReordering(first: Expression, second: Expression): boolean {
  return getOrderFreeKey(first) === getOrderFreeKey(second);
}
