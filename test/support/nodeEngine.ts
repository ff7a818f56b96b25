import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { Worker } from 'node:worker_threads';
import { GENERATED_FILES, WORKER_RESOURCE_FILES } from '../../scripts/assets/paths';
import { createMathEngine, type MathEngine } from '../../src/services/engine/mathEngine';
import {
  createWorkerSupervisor,
  type WorkerCallbacks,
  type WorkerHandle,
} from '../../src/services/engine/page/workerSupervisor';
import type { EngineTransport, TransportEvent } from '../../src/services/engine/transport';

const ANDROID_USER_AGENT =
  'Mozilla/5.0 (Linux; Android 15; wv) Chrome/140.0.0.0 Mobile Safari/537.36';
/** About the stack of a browser's worker. Node's default is 4 MB. */
const STACK_SIZE_MB = 1;

export interface NodeEngine {
  readonly engine: MathEngine;
  /** Ends the engine as the operating system does when it kills the WebView's process. */
  terminatePage(): void;
  dispose(): Promise<void>;
}

let areAssetsCurrent = false;

function buildStaleAssets(): void {
  if (areAssetsCurrent) return;
  const stageNames = ['engine-snapshot', 'worker-script'];
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/buildAssets.ts', ...stageNames]);
  areAssetsCurrent = true;
}

function startThread(userAgent: string): Worker {
  const thread = new Worker(require.resolve('./nodeWorker.js'), {
    workerData: { scriptFile: GENERATED_FILES.workerScript, userAgent },
    resourceLimits: { stackSizeMb: STACK_SIZE_MB },
  });
  // Each file is too large for Node's buffer pool, so it has an ArrayBuffer of its own.
  const entries = Object.entries(WORKER_RESOURCE_FILES).map(
    ([name, file]) => [name, readFileSync(file).buffer] as const,
  );
  const buffers = entries.map(([, buffer]) => buffer);
  thread.postMessage({ type: 'start', resources: Object.fromEntries(entries) }, buffers);
  return thread;
}

/** Stands in for the engine page: the shipped supervisor, with threads for Web Workers. */
function loadPage(userAgent: string, emitEvent: (event: TransportEvent) => void) {
  const threads: Worker[] = [];
  let isClosed = false;

  function startWorker({ onEvent, onError }: WorkerCallbacks): WorkerHandle {
    const thread = startThread(userAgent);
    threads.push(thread);
    thread.on('message', onEvent).on('error', (error) => onError(error.message));
    return {
      run: (command) => thread.postMessage(command),
      terminate: () => void thread.terminate(),
    };
  }

  const { handleCommand } = createWorkerSupervisor(startWorker, (event) => {
    if (!isClosed) emitEvent(event);
  });

  async function close(): Promise<void> {
    isClosed = true;
    await Promise.all(threads.map((thread) => thread.terminate()));
  }

  return { handleCommand, close };
}

/**
 * Creates the real engine: the shipped client, worker script and snapshot, on a worker thread.
 * The snapshot is rebuilt first if the Python sources have changed.
 */
export function createNodeEngine({ userAgent = ANDROID_USER_AGENT } = {}): NodeEngine {
  buildStaleAssets();
  let listener: (event: TransportEvent) => void;
  const emitEvent = (event: TransportEvent) => listener(event);
  let page = loadPage(userAgent, emitEvent);

  const transport: EngineTransport = {
    setListener(value) {
      listener = value;
    },
    send: (command) => page.handleCommand(command),
    reloadPage() {
      void page.close();
      page = loadPage(userAgent, emitEvent);
    },
  };

  return {
    engine: createMathEngine(transport),
    terminatePage: () => emitEvent({ type: 'pageTerminated' }),
    dispose() {
      // Resolves every pending request and stops the client's timer.
      emitEvent({ type: 'startFailed', cause: 'The engine was disposed.' });
      return page.close();
    },
  };
}
