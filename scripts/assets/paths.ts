/** Paths relative to the project root, which is the working directory of every script. */

export const VENV_PYTHON = '.venv/bin/python';

export const ENGINE_PYTHON_DIRECTORY = 'src/services/engine/python';

export const GENERATED_FILES = {
  sympyNames: 'generated/sympyNames.json',
  sympyMethodNames: 'generated/sympyMethodNames.json',
  functionCatalog: 'generated/functionCatalog.json',
  licenses: 'generated/licenses.json',
  mathjax: 'generated/mathjax.js',
  libraryArchive: 'generated/engine/libraries.zip',
  lazyModuleArchive: 'generated/engine/lazyModules.zip',
  librarySnapshot: 'generated/engine/libraries.snapshot',
  engineSnapshot: 'generated/engine/engine.snapshot',
  workerScript: 'generated/engine/worker.js',
  enginePage: 'generated/engine.html',
} as const;

/** The file behind each member of `WorkerResources`. */
export const WORKER_RESOURCE_FILES = {
  snapshot: GENERATED_FILES.engineSnapshot,
  wasm: 'node_modules/pyodide/pyodide.asm.wasm',
  standardLibrary: 'node_modules/pyodide/python_stdlib.zip',
  libraries: GENERATED_FILES.lazyModuleArchive,
} as const;
