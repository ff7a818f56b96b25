/** A worker thread that runs the shipped worker script in the global scope of a Web Worker. */
const { readFileSync } = require('node:fs');
const { compileFunction } = require('node:vm');
const { parentPort, workerData } = require('node:worker_threads');

const { scriptFile, userAgent } = workerData;

Object.defineProperties(globalThis, {
  self: { value: globalThis },
  WorkerGlobalScope: { value: Object },
  location: { value: new URL('blob:null/worker') },
  navigator: { value: { userAgent } },
  postMessage: { value: (message) => parentPort.postMessage(message) },
});

// Shadowing `process` makes Pyodide take the code paths of a browser.
compileFunction(readFileSync(scriptFile, 'utf8'), ['process'], { filename: scriptFile })();
parentPort.on('message', (data) => globalThis.onmessage({ data }));
