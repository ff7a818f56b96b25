import type { PageCommand, PageEvent, RunCommand } from '../transport';
import type { WorkerEvent } from '../worker/messages';

/** The user can cancel after 2 s. That leaves a slow phone 1.5 s to start a standby worker. */
const STANDBY_DELAY_MS = 500;

export interface WorkerHandle {
  run(command: RunCommand): void;
  terminate(): void;
}

export interface WorkerCallbacks {
  onEvent(event: WorkerEvent): void;
  /** Called for an uncaught exception, after which the worker is unusable. */
  onError(message: string): void;
}

interface SupervisedWorker {
  readonly handle: WorkerHandle;
  /** Null while the worker is starting. */
  startEvent: PageEvent | null;
}

interface WorkerSupervisor {
  handleCommand(command: PageCommand): void;
}

/**
 * Owns the worker. Only terminating it stops a user's computation, so a slow request gets a
 * standby worker, which replaces the active one at once. It is dropped again to save memory.
 */
export function createWorkerSupervisor(
  startWorker: (callbacks: WorkerCallbacks) => WorkerHandle,
  postEvent: (event: PageEvent) => void,
): WorkerSupervisor {
  let activeWorker = createWorker();
  let standbyWorker: SupervisedWorker | null = null;
  let standbyTimeout: ReturnType<typeof setTimeout> | undefined;
  let lastRequestId = '';

  function createWorker(): SupervisedWorker {
    const worker: SupervisedWorker = {
      startEvent: null,
      handle: startWorker({
        onEvent: (event) => handleWorkerEvent(worker, event),
        onError: (cause) =>
          handleWorkerEvent(
            worker,
            worker.startEvent
              ? { type: 'crashed', id: lastRequestId }
              : { type: 'startFailed', cause },
          ),
      }),
    };
    return worker;
  }

  function takeStandbyWorker(): SupervisedWorker | null {
    clearTimeout(standbyTimeout);
    const worker = standbyWorker;
    standbyWorker = null;
    return worker;
  }

  function handleWorkerEvent(worker: SupervisedWorker, event: PageEvent): void {
    worker.startEvent ??= event;
    if (worker !== activeWorker) return;
    // The app answers a crash with `restartWorker`, which uses the standby worker.
    if (event.type !== 'crashed') takeStandbyWorker()?.handle.terminate();
    postEvent(event);
  }

  function runRequest(command: RunCommand): void {
    lastRequestId = command.id;
    activeWorker.handle.run(command);
    if (command.deadlineMs !== undefined) return;
    standbyTimeout = setTimeout(() => {
      standbyWorker = createWorker();
    }, STANDBY_DELAY_MS);
  }

  function restartWorker(): void {
    activeWorker.handle.terminate();
    activeWorker = takeStandbyWorker() ?? createWorker();
    if (activeWorker.startEvent) postEvent(activeWorker.startEvent);
  }

  return {
    handleCommand: (command) => (command.type === 'run' ? runRequest(command) : restartWorker()),
  };
}
