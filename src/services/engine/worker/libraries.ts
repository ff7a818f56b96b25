import type { PyodideAPI } from 'pyodide';

export const LIBRARY_ARCHIVE_PATH = '/lib/libraries.zip';

/** A snapshot omits the file system, and SymPy imports some of its modules on first use. */
export function installLibraries(pyodide: PyodideAPI, archive: Uint8Array): void {
  pyodide.FS.writeFile(LIBRARY_ARCHIVE_PATH, archive);
}
