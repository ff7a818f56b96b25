import { readCodeFunction, type CodeLanguage } from '../../lib/export/codeFunction';
import { printPython } from '../../lib/expression/printPython';
import { getOperand, type OperationTarget } from '../../lib/operations/operation';
import type { MathEngine } from '../engine/mathEngine';
import { createAlgebraClient } from './algebraClient';
import { createFailedOutcome, type OperationOutcome } from './outcome';

type CodeOutcome =
  | { readonly status: 'ready'; readonly code: string }
  | Extract<OperationOutcome, { status: 'failed' }>;

/** The selection, or the whole formula, as a function in `language`. */
export async function createCode(
  engine: MathEngine,
  target: OperationTarget,
  language: CodeLanguage,
  signal?: AbortSignal,
): Promise<CodeOutcome> {
  try {
    const { body, ...signature } = readCodeFunction(getOperand(target));
    const client = createAlgebraClient(engine, target.symbols, { signal });
    const args = { ...signature, expression: printPython(body), language };
    return { status: 'ready', code: await client.request('printCode', args) };
  } catch (error) {
    return createFailedOutcome(error);
  }
}
