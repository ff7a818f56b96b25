import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { parseSource } from '../expression/parseSource';
import type { OperationTarget } from './operation';
import type { StepDescription } from './plan';

/** Replaces the conditions that `rewrite` changes. The others are inherited as they are. */
export function rewriteConditions(
  target: OperationTarget,
  rewrite: (node: Expression) => Expression,
): Required<Pick<StepDescription, 'requiredConditions' | 'removedConditions'>> {
  const isChanged = (node: Expression): boolean => !areExpressionsEqual(rewrite(node), node);
  const changedSources = target.conditions.filter((source) => isChanged(parseSource(source)));
  return {
    requiredConditions: changedSources.map((source) => rewrite(parseSource(source))),
    removedConditions: changedSources,
  };
}
