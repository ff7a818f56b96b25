import { hasQuantity } from '../expression/notation';
import { getChildren } from '../expression/path';
import { hasPlaceholder } from '../expression/symbols';
import type { OperationTarget } from '../operations/operation';

/** Only the engine knows whether it has steps, so this rules out no more than a blank, a leaf or units. */
export function canShowSteps({ root }: OperationTarget): boolean {
  if (hasPlaceholder(root) || hasQuantity(root)) return false;
  return getChildren(root).length > 0 || root.kind === 'mixedNumber';
}
