import { useEffect, useRef, useState } from 'react';
import { createExportFileName } from '../../lib/export/exportFileName';
import type { Derivation } from '../../lib/page/derivation';
import type { Expression } from '../../lib/expression/expression';
import { printLatex } from '../../lib/typeset/printLatex';
import { createRequestId } from '../../services/engine/protocol';
import { useServices } from '../app/AppContext';

const FILE_TYPES = {
  html: { extension: 'html', mimeType: 'text/html' },
  // Few Android apps accept text/x-python.
  python: { extension: 'py', mimeType: 'text/plain' },
} as const;

export type ExportTarget = keyof typeof FILE_TYPES | 'latex' | 'formulaLatex';

export type ExportStatus =
  | { readonly state: 'idle' }
  | { readonly state: 'running'; readonly target: ExportTarget; readonly percentage: number }
  | { readonly state: 'copied'; readonly target: ExportTarget }
  | { readonly state: 'failed'; readonly message: string };

interface ExportControls {
  readonly status: ExportStatus;
  /** Shares a file, or copies LaTeX. */
  exportDerivation(
    derivation: Derivation,
    format: keyof typeof FILE_TYPES | 'latex',
  ): Promise<void>;
  copyFormula(expression: Expression): Promise<void>;
}

/**
 * Unmounting cancels a running export. Sharing leaves the caller's sheet open: on iOS the share
 * sheet may still be up, and closing a modal beneath it leaves an invisible one that blocks touches.
 */
export function useExport(): ExportControls {
  const { engine, sharing, clipboard } = useServices();
  const [status, setStatus] = useState<ExportStatus>({ state: 'idle' });
  const requestId = useRef<string | null>(null);

  useEffect(
    () => () => {
      if (requestId.current) engine.cancel(requestId.current);
    },
    [engine],
  );

  function reportFailure(error: unknown, message: string): void {
    console.warn('export failed', error);
    setStatus({ state: 'failed', message });
  }

  async function copyText(target: ExportTarget, createText: () => string): Promise<void> {
    try {
      await clipboard.setText(createText());
      setStatus({ state: 'copied', target });
    } catch (error) {
      reportFailure(error, 'Could not copy to the clipboard');
    }
  }

  const exportDerivation: ExportControls['exportDerivation'] = async (derivation, format) => {
    let shownPercentage: number | null = null;
    const onProgress = (fraction: number): void => {
      // Progress arrives every few steps, and each new status renders the whole sheet.
      const percentage = Math.round(100 * fraction);
      if (percentage !== shownPercentage)
        setStatus({ state: 'running', target: format, percentage });
      shownPercentage = percentage;
    };
    onProgress(0);
    requestId.current = createRequestId();
    const response = await engine.request({
      id: requestId.current,
      op: 'exportDerivation',
      args: { derivation, format, onProgress },
      symbols: [],
      evaluate: false,
    });
    requestId.current = null;
    if (!response.ok) return setStatus({ state: 'failed', message: response.error });
    if (format === 'latex') return copyText(format, () => response.result);

    onProgress(1);
    const { extension, mimeType } = FILE_TYPES[format];
    const fileName = createExportFileName(derivation.title, extension);
    try {
      await sharing.shareFile({ fileName, mimeType, content: response.result });
      setStatus({ state: 'idle' });
    } catch (error) {
      reportFailure(error, 'Could not share the file. Free some space and try again.');
    }
  };

  return {
    status,
    exportDerivation,
    copyFormula: (expression) => copyText('formulaLatex', () => printLatex(expression)),
  };
}
