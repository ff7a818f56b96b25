import { listUsedDefinitions } from '../definitions/definition';
import type { OperationTarget } from '../operations/operation';
import { selectDefinedValue } from '../operations/resolveTarget';
import type { WorkedStep } from './workedStep';

/** The step that writes out the defined names of a resolved `target`, or null if it has none. */
export function findDefinitionStep(target: OperationTarget): WorkedStep | null {
  const { root, written, definitions } = target;
  const formula = written && selectDefinedValue(written).root;
  if (!formula || !definitions || formula === root) return null;
  const names = listUsedDefinitions(formula, definitions).map(({ name }) => name);
  const title = names.length > 1 ? 'Use the definitions' : 'Use the definition';
  const operation = { name: 'workedSolution', claimsEquivalence: true };
  return {
    title,
    hint: 'Write what each defined name stands for.',
    draft: { expression: root, label: title, operation },
  };
}
