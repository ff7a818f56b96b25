import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import type { OperationDefinition } from '../../lib/operations/operation';
import type { AlgebraOutcome } from './algebraTask';

type OutcomeGroups = Record<'distinct' | 'repeated' | 'refused', OperationDefinition[]>;

/**
 * An operation is `repeated` if an earlier one has its result, and `distinct` until it has one.
 * One that changes nothing is in no group.
 */
export function groupByOutcome(
  operations: readonly OperationDefinition[],
  outcomes: Readonly<Partial<Record<string, AlgebraOutcome>>>,
): OutcomeGroups {
  const groups: OutcomeGroups = { distinct: [], repeated: [], refused: [] };
  const results: Expression[] = [];
  for (const operation of operations) {
    const outcome = outcomes[operation.id];
    if (outcome?.status === 'changed') {
      const { expression } = outcome.draft;
      const isRepeated = results.some((result) => areExpressionsEqual(result, expression));
      groups[isRepeated ? 'repeated' : 'distinct'].push(operation);
      results.push(expression);
    } else if (outcome?.status !== 'unchanged') {
      const isRefused = outcome?.status === 'failed' && outcome.reason === 'refused';
      groups[isRefused ? 'refused' : 'distinct'].push(operation);
    }
  }
  return groups;
}
