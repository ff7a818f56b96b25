import { areExpressionsEqual } from '../../lib/expression/equality';
import type { Expression } from '../../lib/expression/expression';
import type { OperationDefinition } from '../../lib/operations/operation';
import type { AlgebraOutcome } from './algebraTask';

type OutcomeGroups = Record<'distinct' | 'repeated' | 'unchanged', OperationDefinition[]>;

/** An operation is `repeated` if an earlier one has its result, and `distinct` until it has one. */
export function groupByOutcome(
  operations: readonly OperationDefinition[],
  outcomes: Readonly<Partial<Record<string, AlgebraOutcome>>>,
): OutcomeGroups {
  const groups: OutcomeGroups = { distinct: [], repeated: [], unchanged: [] };
  const results: Expression[] = [];
  for (const operation of operations) {
    const outcome = outcomes[operation.id];
    if (outcome?.status !== 'changed') {
      groups[outcome?.status === 'unchanged' ? 'unchanged' : 'distinct'].push(operation);
      continue;
    }
    const { expression } = outcome.draft;
    const isRepeated = results.some((result) => areExpressionsEqual(result, expression));
    groups[isRepeated ? 'repeated' : 'distinct'].push(operation);
    results.push(expression);
  }
  return groups;
}
