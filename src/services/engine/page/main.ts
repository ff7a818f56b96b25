/** Entry point of the engine page: relays messages between the app's WebView and the worker. */
import type { PageCommand, PageEvent } from '../transport';
import type { WorkerCommand, WorkerEvent, WorkerResources } from '../worker/messages';
import { readEmbeddedFile } from './embeddedFiles';
import {
  createWorkerSupervisor,
  type WorkerCallbacks,
  type WorkerHandle,
} from './workerSupervisor';

declare const ReactNativeWebView: { postMessage(message: string): void };

const NO_WEBASSEMBLY_CAUSE =
  'WebAssembly is turned off on this device. If Lockdown Mode is on, exclude Termwise from it in Settings.';

function postEvent(event: PageEvent): void {
  ReactNativeWebView.postMessage(JSON.stringify(event));
}

async function readResources(): Promise<WorkerResources> {
  const [snapshot, wasm, standardLibrary, libraries] = await Promise.all([
    readEmbeddedFile('snapshot'),
    readEmbeddedFile('wasm'),
    readEmbeddedFile('standardLibrary'),
    readEmbeddedFile('libraries'),
  ]);
  return { snapshot, wasm, standardLibrary, libraries };
}

function createWorker(scriptUrl: string, { onEvent, onError }: WorkerCallbacks): Worker {
  // A classic worker: Chromium refuses a module worker from a blob: URL on a file: page.
  const worker = new Worker(scriptUrl);
  worker.onmessage = ({ data }: MessageEvent<WorkerEvent>) => onEvent(data);
  worker.onerror = (event) => {
    event.preventDefault();
    onError(event.message);
  };
  return worker;
}

/** The snapshot takes longest to unpack, so it does not wait for `scriptUrl`. */
function startWorker(scriptUrl: Promise<string>, callbacks: WorkerCallbacks): WorkerHandle {
  const pendingWorker = scriptUrl.then((url) => createWorker(url, callbacks));
  Promise.all([pendingWorker, readResources()])
    .then(([worker, resources]) => {
      const command: WorkerCommand = { type: 'start', resources };
      worker.postMessage(command, Object.values(resources));
    })
    .catch((error: unknown) => callbacks.onError(String(error)));
  return {
    run: (command) => void pendingWorker.then((worker) => worker.postMessage(command)),
    terminate: () => void pendingWorker.then((worker) => worker.terminate()),
  };
}

function startPage(): void {
  const scriptUrl = readEmbeddedFile('workerScript').then((script) =>
    URL.createObjectURL(new Blob([script])),
  );
  const supervisor = createWorkerSupervisor(
    (callbacks) => startWorker(scriptUrl, callbacks),
    postEvent,
  );
  // Messages are dispatched on `window` on iOS and on `document` on Android. Capturing gets both.
  window.addEventListener(
    'message',
    ({ data }: MessageEvent<string>) => supervisor.handleCommand(JSON.parse(data) as PageCommand),
    { capture: true },
  );
}

if (typeof WebAssembly === 'undefined') {
  postEvent({ type: 'startFailed', cause: NO_WEBASSEMBLY_CAUSE });
} else {
  startPage();
}
