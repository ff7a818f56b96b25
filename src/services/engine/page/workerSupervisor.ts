import type { PageCommand, PageEvent, RunCommand } from '../transport';
import type { WorkerEvent } from '../worker/messages';

export interface WorkerHandle {
  run(command: RunCommand): void;
  terminate(): void;
}

export interface WorkerCallbacks {
  onEvent(event: WorkerEvent): void;
  /** Called for an uncaught exception, after which the worker is unusable. */
  onError(message: string): void;
}

interface WorkerSupervisor {
  handleCommand(command: PageCommand): void;
}

/** Owns the worker, and replaces it on request: only terminating it stops a user's computation. */
export function createWorkerSupervisor(
  startWorker: (callbacks: WorkerCallbacks) => WorkerHandle,
  postEvent: (event: PageEvent) => void,
): WorkerSupervisor {
  let activeWorker = createWorker();
  /** Null until `activeWorker` has been given a request. */
  let lastRequestId: string | null = null;

  function createWorker(): WorkerHandle {
    function relayEvent(event: PageEvent): void {
      if (worker === activeWorker) postEvent(event);
    }
    const worker = startWorker({
      onEvent: relayEvent,
      onError: (cause) =>
        relayEvent(
          lastRequestId === null
            ? { type: 'startFailed', cause }
            : { type: 'crashed', id: lastRequestId },
        ),
    });
    return worker;
  }

  function runRequest(command: RunCommand): void {
    lastRequestId = command.id;
    activeWorker.run(command);
  }

  function restartWorker(): void {
    activeWorker.terminate();
    lastRequestId = null;
    activeWorker = createWorker();
  }

  return {
    handleCommand: (command) => (command.type === 'run' ? runRequest(command) : restartWorker()),
  };
}
