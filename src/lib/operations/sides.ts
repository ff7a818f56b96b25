import { createSumOfTerms, getFactors, getSignedTerms } from '../edits/operands';
import { createProduct, createQuotient, createSum } from '../expression/builders';
import type { Expression, RelationNode, RelationOperator } from '../expression/expression';
import { getChildren, mapChildren } from '../expression/path';
import { isRelational } from '../expression/validation';
import { getLiteralValue } from './nodes';

const REVERSED_OPERATORS: Record<RelationOperator, RelationOperator> = {
  '=': '=',
  '!=': '!=',
  '<': '>',
  '<=': '>=',
  '>': '<',
  '>=': '<=',
};

/** The operator after the sides are swapped, or multiplied by a negative value. */
export function reverseRelationOperator(operator: RelationOperator): RelationOperator {
  return REVERSED_OPERATORS[operator];
}

/** Whether `relation` compares sizes, as `<` does and `=` and `!=` do not. */
export function isOrdering(relation: RelationNode): boolean {
  return relation.operators.some((operator) => operator !== reverseRelationOperator(operator));
}

/** Writes `factor` in front of `side`. A negation in `factor` leads the whole product. */
export function multiplySide(side: Expression, factor: Expression): Expression {
  const [term] = getChildren(factor);
  if (factor.kind === 'sum' && factor.children.length === 1 && term) {
    return createSum(factor.signs, [getLiteralValue(term) === 1 ? side : multiplySide(side, term)]);
  }
  return createProduct([...getFactors(factor), ...getFactors(side)]);
}

export function divideSide(side: Expression, divisor: Expression): Expression {
  return createQuotient(side, divisor);
}

export function addToSide(side: Expression, addend: Expression): Expression {
  return createSumOfTerms([...getSignedTerms(side), ...getSignedTerms(addend)]);
}

export function subtractFromSide(side: Expression, subtrahend: Expression): Expression {
  return createSumOfTerms([...getSignedTerms(side), { sign: '-', term: subtrahend }]);
}

/** The sides of every relation in `node`, or `node` itself if it has no relation. */
export function listSides(node: Expression): Expression[] {
  return isRelational(node) ? getChildren(node).flatMap(listSides) : [node];
}

/** Replaces each of `listSides(node)`. `mapSide` also receives the index in that list. */
export function mapSides(
  node: Expression,
  mapSide: (side: Expression, index: number) => Expression,
): Expression {
  let index = 0;
  const visitNode = (part: Expression): Expression =>
    isRelational(part) ? mapChildren(part, visitNode) : mapSide(part, index++);
  return visitNode(node);
}
