import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** An error, a glyph that was dropped, or a box that sticks out of the text. */
const FAULT_PATTERN =
  /^(?:!|Missing character|Overfull \\[hv]box).*(?:\n(?!!|Missing|Overfull).*){0,3}/gm;

/** In points. A box that sticks out by less is well inside the paper's margin. */
const OVERFLOW_TOLERANCE = 20;

function isTolerated(fault: string): boolean {
  return Number(/^Overfull \\hbox \(([\d.]+)pt/.exec(fault)?.[1]) < OVERFLOW_TOLERANCE;
}

/** Compiles `source` with pdflatex, and returns the faults that it reports. */
export function listLatexFaults(source: string): string[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'termwise-latex-'));
  try {
    // Level 2 writes a missing character to the terminal.
    writeFileSync(path.join(directory, 'export.tex'), `\\tracinglostchars=2\n${source}`);
    const { error, status, stdout } = spawnSync(
      'pdflatex',
      ['-halt-on-error', '-interaction=nonstopmode', '-no-shell-escape', 'export.tex'],
      { cwd: directory, encoding: 'utf8', maxBuffer: Infinity },
    );
    if (error) throw error;
    const faults = (stdout.match(FAULT_PATTERN) ?? []).filter((fault) => !isTolerated(fault));
    return status === 0 ? faults : [...faults, `pdflatex exited with status ${status}`];
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** `block` pasted into a plain article that loads only `packages`. */
export function pasteIntoArticle(block: string, packages = 'amsmath,amssymb'): string {
  return `\\documentclass{article}\n\\usepackage{${packages}}\n\\begin{document}\n${block}\\end{document}\n`;
}
