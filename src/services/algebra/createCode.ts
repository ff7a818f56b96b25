import { readCodeFunction, type CodeLanguage } from '../../lib/export/codeFunction';
import type { Expression } from '../../lib/expression/expression';
import { printPython } from '../../lib/expression/printPython';
import { getOperand, type OperationTarget } from '../../lib/operations/operation';
import type { MathEngine } from '../engine/mathEngine';
import { createAlgebraClient } from './algebraClient';
import { createFailedOutcome, type OperationOutcome } from './outcome';

type CodeOutcome =
  | { readonly status: 'ready'; readonly code: string }
  | Extract<OperationOutcome, { status: 'failed' }>;

/** The target of a definition is only its value, so its name and parameters are put back. */
function getCopiedFormula(target: OperationTarget): Expression {
  const { written } = target;
  return written?.root.kind === 'definition' && !written.selection
    ? { kind: 'definition', children: [written.root.children[0], target.root] }
    : getOperand(target);
}

/** The selection, or the whole formula, as a function in `language`. */
export async function createCode(
  engine: MathEngine,
  target: OperationTarget,
  language: CodeLanguage,
  signal?: AbortSignal,
): Promise<CodeOutcome> {
  try {
    const { body, ...signature } = readCodeFunction(getCopiedFormula(target));
    const client = createAlgebraClient(engine, target.symbols, { signal });
    const args = { ...signature, expression: printPython(body), language };
    return { status: 'ready', code: await client.request('printCode', args) };
  } catch (error) {
    return createFailedOutcome(error);
  }
}
