import type { StepCall } from '../../lib/derivation/model';
import { loadFunctionCatalog } from '../../lib/functions/catalog';
import { OPERATIONS } from '../../lib/operations/catalog';
import { createOperationTask, type AlgebraTask } from './algebraTask';
import { createFunctionTask, getFunctionOperationId } from './runFunction';

/** The task that repeats a stored `call`, or null if this version has no such operation. */
export function findRecomputeTask({ operationId, parameters }: StepCall): AlgebraTask | null {
  const operation = OPERATIONS.find(({ id }) => id === operationId);
  if (operation) return createOperationTask({ label: operation.label, operationId, parameters });
  const entry = loadFunctionCatalog().find((item) => getFunctionOperationId(item) === operationId);
  return entry ? createFunctionTask(entry, parameters) : null;
}
