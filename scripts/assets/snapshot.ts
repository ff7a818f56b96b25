import { readFileSync } from 'node:fs';
import { loadPyodide, type PyodideAPI } from 'pyodide';
import writeFileAtomic from 'write-file-atomic';
import { installLibraries } from '../../src/services/engine/worker/libraries';

/** Leaves out the column numbers, which only the carets of a traceback use. */
export const COMPACT_BYTECODE_ENV = { PYTHONNODEBUGRANGES: '1' };

const WASM_PAGE_SIZE = 65_536;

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
    env: { PYTHONHASHSEED: '0', PYTHONDONTWRITEBYTECODE: '1', ...COMPACT_BYTECODE_ENV },
  });
  installLibraries(pyodide, readFileSync(libraryArchiveFile));
  return pyodide;
}

/**
 * The memory grows by a fifth at a time, so it ends in megabytes that were never allocated. Pyodide
 * sizes the restored memory by the snapshot, and grows it on demand. The allocator marks the end of
 * its heap with a non-zero word, and one more page is kept after that.
 */
function dropUnusedPages(snapshot: Uint8Array): Uint8Array {
  const zeroCount = snapshot.length - 1 - snapshot.findLastIndex((byte) => byte !== 0);
  const unusedPageCount = Math.max(0, Math.floor(zeroCount / WASM_PAGE_SIZE) - 1);
  return snapshot.subarray(0, snapshot.length - unusedPageCount * WASM_PAGE_SIZE);
}

export async function saveSnapshot(pyodide: PyodideAPI, outputFile: string): Promise<void> {
  // Freezing keeps the collector from ever traversing the objects that the snapshot holds.
  pyodide.runPython('import gc; gc.collect(); gc.freeze()');
  const snapshot = dropUnusedPages(pyodide.makeMemorySnapshot());
  await writeFileAtomic(outputFile, Buffer.from(snapshot), { fsync: false });
}
