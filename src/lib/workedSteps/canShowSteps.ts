import { getChildren } from '../expression/path';
import { hasPlaceholder } from '../expression/symbols';
import type { OperationTarget } from '../operations/operation';

/** Only the engine knows whether it has steps, so this rules out no more than a blank or a leaf. */
export function canShowSteps({ root }: OperationTarget): boolean {
  return !hasPlaceholder(root) && (getChildren(root).length > 0 || root.kind === 'mixedNumber');
}
