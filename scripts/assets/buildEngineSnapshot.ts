/** Saves the interpreter that ships: the library snapshot with the engine imported and warm. */
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ENGINE_PYTHON_DIRECTORY, GENERATED_FILES } from './paths';
import { saveSnapshot, startSnapshotInterpreter } from './snapshot';

async function buildEngineSnapshot(): Promise<void> {
  const pyodide = await startSnapshotInterpreter(
    GENERATED_FILES.lazyModuleArchive,
    GENERATED_FILES.librarySnapshot,
  );
  pyodide.mountNodeFS('/engine', path.resolve(ENGINE_PYTHON_DIRECTORY));
  pyodide.runPython('import sys; sys.path.append("/engine")');
  pyodide.runPython(readFileSync('scripts/assets/preload_engine.py', 'utf8'));
  await saveSnapshot(pyodide, GENERATED_FILES.engineSnapshot);
}

buildEngineSnapshot().catch((error: Error) => {
  // The message is the Python traceback. Node's own report would add Pyodide's minified source.
  console.error(error.message);
  process.exitCode = 1;
});
