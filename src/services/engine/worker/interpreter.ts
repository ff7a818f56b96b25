import { loadPyodide, type Lockfile, type PyodideAPI } from 'pyodide';
import { info } from 'pyodide/pyodide-lock.json';
import { releaseBuffer } from '../../../utils/releaseBuffer';
import type { PythonRequest, PythonResponse } from '../transport';
import { createDeadlineBuffer } from './deadline';
import { installLibraries } from './libraries';
import type { WorkerResources } from './messages';

/** Never requested: `serveResources` answers for it. The `invalid` domain is reserved. */
const INDEX_URL = 'https://pyodide.invalid/';
const EMPTY_LOCK_FILE = { info, packages: {} } as Lockfile;

export interface Interpreter {
  /** Returns null if the request was interrupted at its deadline. Throws on a fatal error. */
  runRequest(request: PythonRequest, deadlineMs: number | undefined): PythonResponse | null;
}

/** Pyodide fetches its binaries by URL. Each is served once, which also releases its memory. */
function serveResources({ wasm, standardLibrary }: WorkerResources): void {
  const wasmHeaders = { 'Content-Type': 'application/wasm' };
  const responses = new Map([
    [`${INDEX_URL}pyodide.asm.wasm`, new Response(wasm, { headers: wasmHeaders })],
    [`${INDEX_URL}python_stdlib.zip`, new Response(standardLibrary)],
  ]);
  installFetch(responses);
}

function installFetch(responses: Map<string, Response>): void {
  globalThis.fetch = async (input) => {
    const url = String(input);
    const response = responses.get(url);
    if (!response) throw new TypeError(`fetch: no bundled resource for url ${url}`);
    responses.delete(url);
    return response;
  };
}

function createInterpreter(pyodide: PyodideAPI): Interpreter {
  const runPythonRequest: (requestJson: string) => string | undefined =
    pyodide.pyimport('termwise_worker').run_request;
  return {
    runRequest(request, deadlineMs) {
      // Polling slows Python by about a third, so it is on only for requests with a deadline.
      const buffer = deadlineMs === undefined ? undefined : createDeadlineBuffer(deadlineMs);
      pyodide.setInterruptBuffer(buffer as Int32Array);
      const responseJson = runPythonRequest(JSON.stringify(request));
      return responseJson === undefined ? null : (JSON.parse(responseJson) as PythonResponse);
    },
  };
}

export async function restoreInterpreter(resources: WorkerResources): Promise<Interpreter> {
  serveResources(resources);
  const pyodide = await loadPyodide({
    indexURL: INDEX_URL,
    lockFileContents: EMPTY_LOCK_FILE,
    _loadSnapshot: resources.snapshot,
  });
  installLibraries(pyodide, new Uint8Array(resources.libraries));
  // Pyodide has copied every resource, but keeps a reference to the snapshot.
  Object.values(resources).forEach(releaseBuffer);
  return createInterpreter(pyodide);
}
