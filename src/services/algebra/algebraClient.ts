import type { SymbolDefinition } from '../../lib/derivation/model';
import type { MathEngine } from '../engine/mathEngine';
import {
  BACKGROUND_DEADLINE_MS,
  createFailure,
  createRequestId,
  type EngineFailure,
  type EngineOp,
  type EngineRequest,
  type EngineResponse,
} from '../engine/protocol';

type EngineResult<Op extends EngineOp> = Extract<EngineResponse<Op>, { ok: true }>['result'];

export interface RequestOptions {
  readonly signal?: AbortSignal;
  /** Makes each request background work with this deadline. */
  readonly deadlineMs?: number;
}

/** Sends the requests of one operation, which share their symbols and their cancellation. */
export interface AlgebraClient {
  readonly symbols: readonly SymbolDefinition[];
  /** True if the requests have a deadline, as those of a preview do. */
  readonly isBackground: boolean;
  /** A client for work that only adds to a result, and so is not worth a long wait. */
  createBackgroundClient(): AlgebraClient;
  /** Rejects with `EngineFailureError`. */
  request<Op extends EngineOp>(op: Op, args: EngineRequest<Op>['args']): Promise<EngineResult<Op>>;
}

export class EngineFailureError extends Error {
  readonly failure: EngineFailure;

  constructor(failure: EngineFailure) {
    super(`request ${failure.id} failed with reason "${failure.reason}"`);
    this.name = 'EngineFailureError';
    this.failure = failure;
  }
}

export function createAlgebraClient(
  engine: MathEngine,
  symbols: readonly SymbolDefinition[],
  { signal, deadlineMs }: RequestOptions,
): AlgebraClient {
  return {
    symbols,
    isBackground: deadlineMs !== undefined,
    createBackgroundClient: () =>
      createAlgebraClient(engine, symbols, { signal, deadlineMs: BACKGROUND_DEADLINE_MS }),
    async request(op, args) {
      const id = createRequestId();
      if (signal?.aborted) throw new EngineFailureError(createFailure(id, 'cancelled'));
      const cancelRequest = (): void => engine.cancel(id);
      signal?.addEventListener('abort', cancelRequest);
      const response = await engine.request({ id, op, args, symbols, evaluate: true, deadlineMs });
      signal?.removeEventListener('abort', cancelRequest);
      if (!response.ok) throw new EngineFailureError(response);
      return response.result;
    },
  };
}
