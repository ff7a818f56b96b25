import { hasQuantity } from '../expression/notation';
import { getChildren } from '../expression/path';
import { hasPlaceholder } from '../expression/symbols';
import type { OperationTarget } from '../operations/operation';

/**
 * False for a formula that has a placeholder or a unit, or is one leaf. Only the engine knows
 * whether any other formula has worked steps.
 */
export function canShowSteps({ root }: OperationTarget): boolean {
  if (hasPlaceholder(root) || hasQuantity(root)) return false;
  return getChildren(root).length > 0 || root.kind === 'mixedNumber';
}
