/** Compiles SymPy and mpmath from the virtual environment to a bytecode archive. */
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { loadPyodide } from 'pyodide';
import writeFileAtomic from 'write-file-atomic';
import { GENERATED_FILES, VENV_PYTHON } from './paths';

function getPackageDirectory(name: string): string {
  const program = `import ${name}; print(${name}.__path__[0])`;
  return execFileSync(VENV_PYTHON, ['-c', program], { encoding: 'utf8' }).trim();
}

async function buildLibraryArchive(): Promise<void> {
  const pyodide = await loadPyodide();
  for (const name of ['sympy', 'mpmath']) {
    pyodide.mountNodeFS(`/sources/${name}`, getPackageDirectory(name));
  }
  pyodide.runPython(readFileSync('scripts/assets/compile_libraries.py', 'utf8'));
  pyodide.runPython('compile_libraries("/sources", "/output.zip")');
  const archive = Buffer.from(pyodide.FS.readFile('/output.zip'));
  await writeFileAtomic(GENERATED_FILES.libraryArchive, archive);
}

void buildLibraryArchive();
