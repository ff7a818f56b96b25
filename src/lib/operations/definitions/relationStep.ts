import type { Expression, RelationNode } from '../../expression/expression';
import { getNode } from '../../expression/path';
import { createRelation } from '../../expression/builders';
import type { OperationTarget } from '../operation';
import type { WrittenPlan } from '../plan';
import { listSides, reverseRelationOperator } from '../sides';
import { findEnclosingStatement, mapRelations } from '../statements';
import { getValueType, isNoncommutative } from '../valueType';

/** What a step makes of one relation. */
export interface RelationStep {
  readonly result: Expression;
  readonly conditions?: readonly Expression[];
}

export function isInStatement(target: OperationTarget): boolean {
  return findEnclosingStatement(target) !== null;
}

/** The relation around the selection, or the whole system or disjunction if none is selected. */
export function getStatement(target: OperationTarget): Expression {
  return getNode(target.root, findEnclosingStatement(target)?.path ?? '');
}

/** Whether the sides are matrices, arrays or other values for which the rules of numbers fail. */
export function hasNoncommutativeSide(target: OperationTarget): boolean {
  return listSides(getStatement(target)).some((side) => isNoncommutative(side, target.symbols));
}

/** Whether the selection is in a statement whose sides can be added and multiplied, as sets cannot. */
export function isInArithmeticStatement(target: OperationTarget): boolean {
  return (
    isInStatement(target) &&
    listSides(getStatement(target)).every((side) => getValueType(side, target.symbols) !== 'other')
  );
}

/** Whether the selection is in a statement whose sides are numbers. */
export function isInScalarStatement(target: OperationTarget): boolean {
  return isInStatement(target) && !hasNoncommutativeSide(target);
}

export function mapRelationSides(
  relation: RelationNode,
  mapSide: (side: Expression) => Expression,
  isReversed = false,
): RelationNode {
  const operators = isReversed
    ? relation.operators.map(reverseRelationOperator)
    : relation.operators;
  return createRelation(operators, relation.children.map(mapSide));
}

/** Writes out `rewriteRelation` for each relation of `getStatement(target)`. */
export function planRelationStep(
  target: OperationTarget,
  label: string,
  rewriteRelation: (relation: RelationNode) => RelationStep,
): WrittenPlan {
  const requiredConditions: Expression[] = [];
  const replacement = mapRelations(getStatement(target), (relation) => {
    const { result, conditions = [] } = rewriteRelation(relation);
    requiredConditions.push(...conditions);
    return result;
  });
  return {
    kind: 'written',
    label,
    selection: findEnclosingStatement(target) ?? { path: '' },
    claimsEquivalence: true,
    replacement,
    requiredConditions,
  };
}
