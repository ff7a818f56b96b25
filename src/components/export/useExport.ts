import { useEffect, useRef, useState } from 'react';
import type { ExportFormat } from '../../services/engine/inProcessOperations';
import type { ExportOutcome, ExportTask } from '../../services/sharing/exportTasks';

export type ExportTarget = ExportFormat | 'formulaLatex' | 'sessionFile';

export type ExportStatus = { readonly target: ExportTarget } & (
  { readonly state: 'running'; readonly percentage: number } | ExportOutcome
);

export interface ExportControls {
  /** Of the latest export. */
  readonly status: ExportStatus | null;
  startExport(target: ExportTarget, task: ExportTask): Promise<void>;
}

/**
 * Unmounting cancels a running export. Sharing leaves the caller's sheet open: on iOS the share
 * sheet may still be up, and closing a modal beneath it leaves an invisible one that blocks touches.
 */
export function useExport(): ExportControls {
  const [status, setStatus] = useState<ExportStatus | null>(null);
  const controller = useRef<AbortController>(null);
  useEffect(() => () => controller.current?.abort(), []);

  async function startExport(target: ExportTarget, task: ExportTask): Promise<void> {
    let shownPercentage: number | null = null;
    const onProgress = (fraction: number): void => {
      // Progress arrives every few steps, and each new status renders the whole sheet.
      const percentage = Math.round(100 * fraction);
      if (percentage !== shownPercentage) setStatus({ target, state: 'running', percentage });
      shownPercentage = percentage;
    };
    onProgress(0);
    controller.current = new AbortController();
    const outcome = await task({ signal: controller.current.signal, onProgress });
    setStatus({ target, ...outcome });
  }

  return { status, startExport };
}
