import { createRequestId, type EngineRequest } from '../../src/services/engine/protocol';

export const QUADRATIC = 'Symbol("x")**2 + 2*Symbol("x") + 1';
export const FACTORED_QUADRATIC = '(x + 1)**2';

/** Expanding this runs for minutes. */
export const LONG_RUNNING_SOURCE = '(a + b + c + d + 1)**50';
const LONG_RUNNING_OPERAND = LONG_RUNNING_SOURCE.replace(/[a-z]/g, 'Symbol("$&")');

export function createTransformRequest(
  transform: string,
  operand: string,
  deadlineMs?: number,
): EngineRequest<'applyTransform'> {
  return {
    id: createRequestId(),
    op: 'applyTransform',
    args: { transform, operands: [operand], parameters: {} },
    symbols: [],
    evaluate: true,
    deadlineMs,
  };
}

export function createFactorRequest(deadlineMs?: number): EngineRequest<'applyTransform'> {
  return createTransformRequest('factor', QUADRATIC, deadlineMs);
}

export function createLongRunningRequest(deadlineMs?: number): EngineRequest<'applyTransform'> {
  return createTransformRequest('expand', LONG_RUNNING_OPERAND, deadlineMs);
}

/** Matches the response to `createFactorRequest`. */
export const FACTOR_RESPONSE = { ok: true, result: { results: [{ source: FACTORED_QUADRATIC }] } };
