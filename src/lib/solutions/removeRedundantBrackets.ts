import { createSumOfTerms, getFactors, getSignedTerms, isSingleTermSum } from '../edits/operands';
import { createProduct } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { mapChildren } from '../expression/path';

/**
 * Removes the brackets that a textbook would not write, from a formula that was assembled from
 * parts: `a + (-b)` becomes `a - b`, and `2*(3*x)` becomes `2*3*x`. Nothing is computed.
 */
export function removeRedundantBrackets(root: Expression): Expression {
  if (root.kind === 'group') return removeRedundantBrackets(root.children[0]);
  const node = mapChildren(root, removeRedundantBrackets);
  if (node.kind === 'sum') {
    return createSumOfTerms(
      getSignedTerms(node).flatMap((entry) =>
        entry.sign === '+' ? getSignedTerms(entry.term) : [entry],
      ),
    );
  }
  if (node.kind !== 'product') return node;
  const [first, ...others] = node.children.flatMap(getFactors);
  if (!first || !isSingleTermSum(first)) return createProduct(node.children.flatMap(getFactors));
  return createSumOfTerms(
    getSignedTerms(first).map(({ sign, term }) => ({
      sign,
      term: createProduct([...getFactors(term), ...others]),
    })),
  );
}
