import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { OperationTarget } from '../../lib/operations/operation';
import { listPreviewCalls } from '../../lib/operations/previewCalls';
import { createOperationTask, runTaskSafely, type AlgebraOutcome } from '../algebra/algebraTask';
import type { MathEngine } from '../engine/mathEngine';

export const PREVIEW_DEADLINE_MS = 400;

interface PreviewSubject {
  readonly target: OperationTarget;
  readonly evaluate: boolean;
}

export interface PreviewState {
  readonly subject: PreviewSubject | null;
  /** The outcomes for `subject` so far, by operation id. */
  readonly outcomes: Readonly<Partial<Record<string, AlgebraOutcome>>>;
  /** Drops the outcomes of another subject, and computes this one's in the background. */
  startPreviews(subject: PreviewSubject): Promise<void>;
  stopPreviews(): void;
}

export type PreviewStore = StoreApi<PreviewState>;

export function createPreviewStore(engine: MathEngine): PreviewStore {
  let controller: AbortController | null = null;

  return createStore<PreviewState>((set, get) => ({
    subject: null,
    outcomes: {},

    async startPreviews(subject) {
      if (shallow(subject, get().subject)) return;
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      set({ subject, outcomes: {} });
      const request = { ...subject, signal, deadlineMs: PREVIEW_DEADLINE_MS };
      const queue = listPreviewCalls(subject.target);
      const firstAttemptCount = queue.length;
      for (const [index, call] of queue.entries()) {
        const outcome = await runTaskSafely(createOperationTask(call), engine, request);
        if (signal.aborted) return;
        // A cold engine is slow, and SymPy's cache keeps the interrupted work: try once more.
        const isOverdue = outcome.status === 'failed' && outcome.reason === 'deadline';
        if (isOverdue && index < firstAttemptCount) queue.push(call);
        else set({ outcomes: { ...get().outcomes, [call.operationId]: outcome } });
      }
    },

    stopPreviews() {
      controller?.abort();
      if (get().subject) set({ subject: null, outcomes: {} });
    },
  }));
}
