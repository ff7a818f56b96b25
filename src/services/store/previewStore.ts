import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { OperationTarget } from '../../lib/operations/operation';
import { listPreviewCalls } from '../../lib/operations/previewCalls';
import { createOperationTask, runTaskSafely, type AlgebraOutcome } from '../algebra/algebraTask';
import type { MathEngine } from '../engine/mathEngine';
import { BACKGROUND_DEADLINE_MS, MAX_BACKGROUND_ATTEMPT_COUNT } from '../engine/protocol';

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
      const request = { ...subject, signal, deadlineMs: BACKGROUND_DEADLINE_MS };
      const queue = listPreviewCalls(subject.target).map((call) => ({ call, attemptCount: 1 }));
      for (const { call, attemptCount } of queue) {
        const outcome = await runTaskSafely(createOperationTask(call), engine, request);
        if (signal.aborted) return;
        const hasExceededDeadline = outcome.status === 'failed' && outcome.reason === 'deadline';
        if (hasExceededDeadline && attemptCount < MAX_BACKGROUND_ATTEMPT_COUNT) {
          queue.push({ call, attemptCount: attemptCount + 1 });
        } else {
          set({ outcomes: { ...get().outcomes, [call.operationId]: outcome } });
        }
      }
    },

    stopPreviews() {
      controller?.abort();
      if (get().subject) set({ subject: null, outcomes: {} });
    },
  }));
}
