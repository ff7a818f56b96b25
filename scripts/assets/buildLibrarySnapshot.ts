/**
 * Saves an interpreter with SymPy imported, so that a change to the engine need not repeat that,
 * and the archive of the modules that it has not imported.
 */
import { readFileSync } from 'node:fs';
import writeFileAtomic from 'write-file-atomic';
import { LIBRARY_ARCHIVE_PATH } from '../../src/services/engine/worker/libraries';
import { GENERATED_FILES } from './paths';
import { saveSnapshot, startSnapshotInterpreter } from './snapshot';

async function buildLibrarySnapshot(): Promise<void> {
  const pyodide = await startSnapshotInterpreter(GENERATED_FILES.libraryArchive);
  pyodide.runPython(readFileSync('scripts/assets/preload_libraries.py', 'utf8'));
  pyodide.runPython(`preload_libraries("${LIBRARY_ARCHIVE_PATH}")`);
  const archive = Buffer.from(pyodide.FS.readFile(LIBRARY_ARCHIVE_PATH));
  await writeFileAtomic(GENERATED_FILES.lazyModuleArchive, archive);
  await saveSnapshot(pyodide, GENERATED_FILES.librarySnapshot);
}

void buildLibrarySnapshot();
