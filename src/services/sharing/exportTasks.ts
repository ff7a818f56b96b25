import moment from 'moment';
import { createExportFileName } from '../../lib/export/exportFileName';
import { listUndrawableCharacters } from '../../lib/export/latexCharacters';
import type { Expression } from '../../lib/expression/expression';
import type { Derivation } from '../../lib/page/derivation';
import { printLatex } from '../../lib/typeset/printLatex';
import type { ExportFormat } from '../engine/inProcessOperations';
import { createRequestId } from '../engine/protocol';
import type { Services } from '../services';

type ExportServices = Pick<Services, 'engine' | 'sharing' | 'clipboard'>;

/** Messages are in the user's words. */
export type ExportOutcome =
  | { readonly state: 'shared' | 'copied'; readonly warning?: string }
  | { readonly state: 'failed'; readonly message: string };

interface TaskContext {
  readonly signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  readonly onProgress: (fraction: number) => void;
}

/** Always resolves. */
export type ExportTask = (context: TaskContext) => Promise<ExportOutcome>;

export interface ExportRequest {
  readonly derivation: Derivation;
  readonly format: ExportFormat;
  readonly showsVerdicts: boolean;
  /** The file's name is made from this. */
  readonly name: string;
}

/** Few Android apps accept text/x-python or text/x-tex. */
const FILE_TYPES = {
  html: { extension: 'html', mimeType: 'text/html' },
  python: { extension: 'py', mimeType: 'text/plain' },
  latexDocument: { extension: 'tex', mimeType: 'text/plain' },
} as const;

const COPY_FAILURE = 'Could not copy to the clipboard';
const SHARE_FAILURE = 'Could not share the file. Free some space and try again.';
const PDF_FAILURE = 'Could not make the PDF. Free some space, or try one problem at a time.';

const MAX_NAMED_CHARACTER_COUNT = 4;

/** Names the characters that pdfLaTeX cannot draw, if `latex` has any. */
function describeUndrawableText(latex: string): string | undefined {
  const characters = listUndrawableCharacters(latex);
  if (characters.length === 0) return undefined;
  const named = characters.slice(0, MAX_NAMED_CHARACTER_COUNT).join(' ');
  const ending = characters.length > MAX_NAMED_CHARACTER_COUNT ? ' and more' : '';
  return `pdfLaTeX has no font for ${named}${ending}, so it prints codes there. LuaLaTeX can print them from the .tex file.`;
}

async function runExportAction(
  action: () => Promise<void>,
  outcome: ExportOutcome,
  failureMessage: string,
): Promise<ExportOutcome> {
  try {
    await action();
    return outcome;
  } catch (error) {
    console.warn('export failed', error);
    return { state: 'failed', message: failureMessage };
  }
}

export function copyFormula(
  { clipboard }: ExportServices,
  expression: Expression,
): Promise<ExportOutcome> {
  return runExportAction(
    () => clipboard.setText(printLatex(expression)),
    { state: 'copied' },
    COPY_FAILURE,
  );
}

/** Copies a LaTeX block, and shares a file of any other format. */
export async function exportDerivation(
  { engine, sharing, clipboard }: ExportServices,
  { derivation, format, showsVerdicts, name }: ExportRequest,
  { signal, onProgress }: TaskContext,
): Promise<ExportOutcome> {
  const id = createRequestId();
  signal.addEventListener('abort', () => engine.cancel(id));
  const paper = sharing.getPaper();
  const options = { date: moment().format('D MMMM YYYY'), paper, showsVerdicts };
  const response = await engine.request({
    id,
    op: 'exportDerivation',
    args: { derivation, format, options, onProgress },
    symbols: [],
    evaluate: false,
  });
  if (!response.ok) return { state: 'failed', message: response.error };
  onProgress(1);

  const content = response.result;
  if (format === 'latexBlock') {
    const outcome = { state: 'copied', warning: describeUndrawableText(content) } as const;
    return runExportAction(() => clipboard.setText(content), outcome, COPY_FAILURE);
  }
  if (format === 'pdf') {
    const request = { fileName: createExportFileName(name, 'pdf'), html: content, paper, signal };
    return runExportAction(() => sharing.sharePdf(request), { state: 'shared' }, PDF_FAILURE);
  }
  const { extension, mimeType } = FILE_TYPES[format];
  const file = { fileName: createExportFileName(name, extension), mimeType, content };
  const warning = format === 'latexDocument' ? describeUndrawableText(content) : undefined;
  return runExportAction(
    () => sharing.shareFile(file),
    { state: 'shared', warning },
    SHARE_FAILURE,
  );
}
