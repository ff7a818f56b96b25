/** Saves an interpreter with SymPy imported, so that a change to the engine need not repeat that. */
import { readFileSync } from 'node:fs';
import { LIBRARY_ARCHIVE_PATH } from '../../src/services/engine/worker/libraries';
import { GENERATED_FILES } from './paths';
import { saveSnapshot, startSnapshotInterpreter } from './snapshot';

async function buildLibrarySnapshot(): Promise<void> {
  const pyodide = await startSnapshotInterpreter();
  pyodide.runPython(`import sys; sys.path.append("${LIBRARY_ARCHIVE_PATH}")`);
  pyodide.runPython(readFileSync('scripts/assets/preload_libraries.py', 'utf8'));
  await saveSnapshot(pyodide, GENERATED_FILES.librarySnapshot);
}

void buildLibrarySnapshot();
