/** Compiles SymPy and mpmath from the virtual environment to a bytecode archive. */
import { readFileSync } from 'node:fs';
import { loadPyodide } from 'pyodide';
import writeFileAtomic from 'write-file-atomic';
import { GENERATED_FILES } from './paths';
import { getPackageDirectory, LIBRARY_NAMES } from './pythonPackages';
import { COMPACT_BYTECODE_ENV } from './snapshot';

async function buildLibraryArchive(): Promise<void> {
  const pyodide = await loadPyodide({ env: COMPACT_BYTECODE_ENV });
  for (const name of LIBRARY_NAMES) {
    pyodide.mountNodeFS(`/sources/${name}`, getPackageDirectory(name));
  }
  pyodide.runPython(readFileSync('scripts/assets/compile_libraries.py', 'utf8'));
  pyodide.runPython('compile_libraries("/sources", "/output.zip")');
  const archive = Buffer.from(pyodide.FS.readFile('/output.zip'));
  await writeFileAtomic(GENERATED_FILES.libraryArchive, archive);
}

void buildLibraryArchive();
