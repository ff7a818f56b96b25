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

async function sendResources(worker: Worker): Promise<void> {
  const [snapshot, wasm, standardLibrary, libraries] = await Promise.all([
    readEmbeddedFile('snapshot'),
    readEmbeddedFile('wasm'),
    readEmbeddedFile('standardLibrary'),
    readEmbeddedFile('libraries'),
  ]);
  const resources: WorkerResources = { snapshot, wasm, standardLibrary, libraries };
  const command: WorkerCommand = { type: 'start', resources };
  worker.postMessage(command, Object.values(resources));
}

function startWorker(scriptUrl: string, { onEvent, onError }: WorkerCallbacks): WorkerHandle {
  // A classic worker: Chromium refuses a module worker from a blob: URL on a file: page.
  const worker = new Worker(scriptUrl);
  worker.onmessage = ({ data }: MessageEvent<WorkerEvent>) => onEvent(data);
  worker.onerror = (event) => {
    event.preventDefault();
    onError(event.message);
  };
  sendResources(worker).catch((error: unknown) => onError(String(error)));
  return { run: (command) => worker.postMessage(command), terminate: () => worker.terminate() };
}

async function startPage(): Promise<void> {
  const scriptUrl = URL.createObjectURL(new Blob([await readEmbeddedFile('workerScript')]));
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
  startPage().catch((error: unknown) => postEvent({ type: 'startFailed', cause: String(error) }));
}
