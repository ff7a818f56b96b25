import { createSum } from '../expression/builders';
import type { Expression, Sign } from '../expression/expression';

export interface SignedTerm {
  readonly sign: Sign;
  readonly term: Expression;
}

/** Any expression other than a sum is one positive term. */
export function getSignedTerms(expression: Expression): SignedTerm[] {
  if (expression.kind !== 'sum') return [{ sign: '+', term: expression }];
  return expression.children.map((term, index) => ({ sign: expression.signs[index] ?? '+', term }));
}

/** No terms give 0. */
export function createSumOfTerms(terms: readonly SignedTerm[]): Expression {
  return createSum(
    terms.map(({ sign }) => sign),
    terms.map(({ term }) => term),
  );
}

/** Any expression other than a product is one factor. */
export function getFactors(expression: Expression): readonly Expression[] {
  return expression.kind === 'product' ? expression.children : [expression];
}

/** Whether `expression` is a sign in front of one term, such as `-x`. */
export function isSingleTermSum(expression: Expression): boolean {
  return expression.kind === 'sum' && expression.children.length === 1;
}

/** Whether the children of `expression` are terms or factors. */
export function isOperandList(expression: Expression): boolean {
  return expression.kind === 'sum' || expression.kind === 'product';
}
