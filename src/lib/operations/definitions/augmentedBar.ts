import { isAugmentedMatrix } from '../../expression/augmentedMatrix';
import { readIndex } from '../linearCombination';
import type { OperationDefinition, OperationTarget } from '../operation';
import type { WrittenPlan } from '../plan';
import { findWrittenMatrix, getWrittenMatrix } from './rowOperations';

function planBar(target: OperationTarget, label: string, barIndex?: number): WrittenPlan {
  const { matrix, path } = getWrittenMatrix(target);
  const replacement = { ...matrix, barIndex };
  return { kind: 'written', label, selection: { path }, claimsEquivalence: true, replacement };
}

function getLastBarIndex(target: OperationTarget): number {
  return getWrittenMatrix(target).matrix.columnCount - 1;
}

export const BAR_OPERATIONS: readonly OperationDefinition[] = [
  {
    id: 'addBar',
    label: 'Add an augmented bar',
    section: 'type',
    parameters: [
      {
        name: 'column',
        label: 'After column',
        kind: 'integer',
        getInitialValue: (target) => String(getLastBarIndex(target)),
      },
    ],
    isApplicable({ root }) {
      const matrix = findWrittenMatrix(root)?.matrix;
      return matrix !== undefined && matrix.columnCount > 1 && !isAugmentedMatrix(matrix);
    },
    createPlan({ target, values }) {
      const barIndex = readIndex(values, 'column', getLastBarIndex(target)) + 1;
      return planBar(target, 'Add an augmented bar', barIndex);
    },
  },
  {
    id: 'removeBar',
    label: 'Remove the bar',
    section: 'type',
    parameters: [],
    isApplicable: ({ root }) => findWrittenMatrix(root)?.matrix.barIndex !== undefined,
    createPlan: ({ target }) => planBar(target, 'Remove the bar'),
  },
];
