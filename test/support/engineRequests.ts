import { createRequestId, type EngineRequest } from '../../src/services/engine/protocol';

export const QUADRATIC = 'Symbol("x")**2 + 2*Symbol("x") + 1';
export const FACTORED_QUADRATIC = '(x + 1)**2';

/** Expanding this runs for minutes. */
export const RUNAWAY_POWER = '(Symbol("a") + Symbol("b") + Symbol("c") + Symbol("d") + 1)**150';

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

export function createRunawayRequest(deadlineMs?: number): EngineRequest<'applyTransform'> {
  return createTransformRequest('expand', RUNAWAY_POWER, deadlineMs);
}

/** Matches the response to `createFactorRequest`. */
export const FACTOR_RESPONSE = { ok: true, result: { results: [{ source: FACTORED_QUADRATIC }] } };
