import type { Expression } from '../../lib/expression/expression';
import { hasQuantity } from '../../lib/expression/notation';
import { listPlusMinusBranches } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { hasPlaceholder } from '../../lib/expression/symbols';
import type { AlgebraClient } from './algebraClient';

/** Rejects if `formula`, which a step wrote without computing, has units that don't match. */
export async function checkDimensions(client: AlgebraClient, formula: Expression): Promise<void> {
  if (!hasQuantity(formula) || hasPlaceholder(formula)) return;
  await client.request('applyTransform', {
    transform: 'checkDimensions',
    operands: listPlusMinusBranches(formula).map((branch) => printPython(branch)),
    parameters: {},
  });
}
