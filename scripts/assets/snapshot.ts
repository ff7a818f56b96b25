import { readFileSync } from 'node:fs';
import { loadPyodide, type PyodideAPI } from 'pyodide';
import writeFileAtomic from 'write-file-atomic';
import { installLibraries } from '../../src/services/engine/worker/libraries';

/**
 * Starts an interpreter whose memory can be saved, from `baseSnapshotFile` if given. Pyodide's
 * snapshot API is private and tied to its exact build, hence the exact version in package.json.
 */
export async function startSnapshotInterpreter(
  libraryArchiveFile: string,
  baseSnapshotFile?: string,
): Promise<PyodideAPI> {
  const pyodide = await loadPyodide({
    _makeSnapshot: true,
    _loadSnapshot: baseSnapshotFile === undefined ? undefined : readFileSync(baseSnapshotFile),
    // SymPy iterates over sets, so a fixed hash seed gives every build the same results.
    env: { PYTHONHASHSEED: '0', PYTHONDONTWRITEBYTECODE: '1' },
  });
  installLibraries(pyodide, readFileSync(libraryArchiveFile));
  return pyodide;
}

export async function saveSnapshot(pyodide: PyodideAPI, outputFile: string): Promise<void> {
  // Freezing keeps the collector from ever traversing the objects that the snapshot holds.
  pyodide.runPython('import gc; gc.collect(); gc.freeze()');
  await writeFileAtomic(outputFile, Buffer.from(pyodide.makeMemorySnapshot()), { fsync: false });
}
