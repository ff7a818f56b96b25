import type { StoreApi } from 'zustand/vanilla';
import { isInProcessRequest, runInProcess } from './inProcessOperations';
import {
  createFailure,
  type EngineOp,
  type EngineRequest,
  type EngineResponse,
  type UntypedResponse,
} from './protocol';
import type { EngineTransport } from './transport';
import { createWorkerClient, type EngineStatus } from './workerClient';

export interface MathEngine {
  /** Always resolves. A request that needs SymPy waits while the engine is loading. */
  request<Op extends EngineOp>(request: EngineRequest<Op>): Promise<EngineResponse<Op>>;
  /** Resolves the request `id` as cancelled. Does nothing if it has already ended. */
  cancel(id: string): void;
  readonly status: StoreApi<EngineStatus>;
  /** Starts the engine again after it failed to start. */
  retry(): void;
}

export function createMathEngine(transport: EngineTransport): MathEngine {
  const workerClient = createWorkerClient(transport);
  const inProcessControllers = new Map<string, AbortController>();

  async function sendRequest(request: EngineRequest): Promise<UntypedResponse> {
    if (!isInProcessRequest(request)) return workerClient.request(request);
    const { id } = request;
    const controller = new AbortController();
    inProcessControllers.set(id, controller);
    try {
      const result = await runInProcess(request, controller.signal);
      return controller.signal.aborted ? createFailure(id, 'cancelled') : { id, ok: true, result };
    } catch (error) {
      console.error(`MathEngine: op ${request.op} threw`, error);
      return createFailure(id, 'refused');
    } finally {
      inProcessControllers.delete(id);
    }
  }

  return {
    request: <Op extends EngineOp>(request: EngineRequest<Op>) =>
      sendRequest(request) as Promise<EngineResponse<Op>>,
    cancel(id) {
      inProcessControllers.get(id)?.abort();
      workerClient.cancel(id);
    },
    status: workerClient.status,
    retry: workerClient.retry,
  };
}
