import { diffTrees } from '../../lib/diff/diffTrees';
import type { Derivation } from '../../lib/page/derivation';
import { generateLatexBlock, generateLatexDocument } from '../../lib/export/latex';
import { generateScript } from '../../lib/export/script';
import { generatePrintPage, generateWebPage } from '../../lib/export/webPage';
import type { WorksheetOptions } from '../../lib/export/worksheet';
import type { Expression } from '../../lib/expression/expression';
import { loadFunctionCatalog, type CatalogFunction } from '../../lib/functions/catalog';
import { parseInput } from '../../lib/input/parseInput';

/** The longest that an export keeps the JavaScript thread before it lets the interface update. */
const TIME_SLICE_MS = 12;

export type ExportFormat = 'pdf' | 'html' | 'python' | 'latexBlock' | 'latexDocument';

interface Exporter {
  readonly generate: (derivation: Derivation, options: WorksheetOptions) => Generator<string>;
  /** About how many chunks `generate` yields for each step, which measures its progress. */
  readonly chunksPerStep: number;
}

/** The text of `pdf` is the page that the sharing service prints. */
const EXPORTERS: Readonly<Record<ExportFormat, Exporter>> = {
  pdf: { generate: generatePrintPage, chunksPerStep: 2 },
  html: { generate: generateWebPage, chunksPerStep: 2 },
  python: { generate: generateScript, chunksPerStep: 1 },
  latexBlock: { generate: generateLatexBlock, chunksPerStep: 2 },
  latexDocument: { generate: generateLatexDocument, chunksPerStep: 2 },
};

interface ExportArguments {
  readonly derivation: Derivation;
  readonly format: ExportFormat;
  readonly options: WorksheetOptions;
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress?: (fraction: number) => void;
}

/** The operations that src/lib answers, so they work while Python is loading. */
export interface InProcessOperations {
  parseInput: {
    args: { readonly text: string; readonly knownNames: ReadonlySet<string> };
    result: ReturnType<typeof parseInput>;
  };
  diffTrees: {
    args: { readonly previous: Expression; readonly next: Expression };
    result: ReturnType<typeof diffTrees>;
  };
  exportDerivation: { args: ExportArguments; result: string };
  listFunctions: { args: Record<string, never>; result: readonly CatalogFunction[] };
}

type InProcessOp = keyof InProcessOperations;

interface InProcessRequest<Op extends InProcessOp> {
  readonly op: Op;
  readonly args: InProcessOperations[Op]['args'];
}

/** Stops early, with incomplete text, once `signal` is aborted. */
async function exportDerivation(
  { derivation, format, options, onProgress }: ExportArguments,
  signal: AbortSignal,
): Promise<string> {
  const { generate, chunksPerStep } = EXPORTERS[format];
  const chunks: string[] = [];
  let sliceEndTime = performance.now() + TIME_SLICE_MS;
  for (const chunk of generate(derivation, options)) {
    chunks.push(chunk);
    if (performance.now() < sliceEndTime) continue;
    onProgress?.(Math.min(1, chunks.length / (chunksPerStep * derivation.steps.length)));
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal.aborted) break;
    sliceEndTime = performance.now() + TIME_SLICE_MS;
  }
  return chunks.join('');
}

const HANDLERS: {
  [Op in InProcessOp]: (args: InProcessOperations[Op]['args'], signal: AbortSignal) => unknown;
} = {
  parseInput: ({ text, knownNames }) => parseInput(text, knownNames),
  diffTrees: ({ previous, next }) => diffTrees(previous, next),
  exportDerivation,
  listFunctions: loadFunctionCatalog,
};

export function isInProcessRequest(request: {
  readonly op: string;
}): request is InProcessRequest<InProcessOp> {
  return request.op in HANDLERS;
}

export async function runInProcess<Op extends InProcessOp>(
  { op, args }: InProcessRequest<Op>,
  signal: AbortSignal,
): Promise<unknown> {
  return HANDLERS[op](args, signal);
}
