import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StepDraft } from '../../lib/derivation/model';
import type { Selection } from '../../lib/edits/selection';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import {
  createOperationTask,
  createTaskFailure,
  runTaskSafely,
  type AlgebraFailure,
  type AlgebraTask,
} from '../algebra/algebraTask';
import type { MathEngine } from '../engine/mathEngine';
import type { HapticsService } from '../hapticsService';
import type { EditorStore, Notice } from './editorStore';
import { getOperationTarget } from './operationTarget';
import { hasStepChanged, type SessionStore } from './sessionStore';
import type { TypingStore } from './typingStore';

interface AlgebraState {
  readonly isUnevaluated: boolean;
  readonly runningTask: AlgebraTask | null;
  toggleUnevaluated(): void;
  /** Runs `task` on the selection and commits its result. A form shows the returned failure. */
  tryTask(task: AlgebraTask): Promise<AlgebraFailure | null>;
  /** Like `tryTask`, but a failure becomes the Editor's notice. */
  runTask(task: AlgebraTask): Promise<void>;
  cancelTask(): void;
}

export type AlgebraStore = StoreApi<AlgebraState>;

interface AlgebraDependencies {
  readonly engine: MathEngine;
  readonly haptics: HapticsService;
  readonly sessionStore: SessionStore;
  readonly editorStore: EditorStore;
  readonly typingStore: TypingStore;
}

const STEPS_NOTICE: Notice = {
  tone: 'info',
  message: 'The steps that lead here are in History',
  linksToHistory: true,
};

export function createAlgebraStore(dependencies: AlgebraDependencies): AlgebraStore {
  const { engine, haptics, sessionStore, editorStore, typingStore } = dependencies;
  let controller: AbortController | null = null;

  /** Returns the id of the last new step, or null if no step was added. */
  function commitDrafts(
    drafts: readonly StepDraft[],
    selection: Selection | null,
    amendStepId?: string,
  ): string | null {
    const result = sessionStore.getState().commitSteps(drafts, { amendStepId });
    store.setState({ isUnevaluated: false });
    if (result.status !== 'committed') return null;
    editorStore.getState().select(selection);
    haptics.signalCommit();
    return result.stepId;
  }

  function showNotice(tone: Notice['tone'], message: string, action?: Notice['action']): void {
    editorStore.getState().showNotice({ tone, message, action });
  }

  function createFollowUpAction(
    call: OperationCall | undefined,
    target: OperationTarget,
    amendStepId?: string,
  ): Notice['action'] {
    if (!call) return undefined;
    const onPress = (): void => void runOnTarget(createOperationTask(call), target, amendStepId);
    return { label: call.label, onPress };
  }

  async function tryOnTarget(
    task: AlgebraTask,
    target: OperationTarget,
    amendStepId?: string,
  ): Promise<AlgebraFailure | null> {
    controller?.abort();
    controller = new AbortController();
    const { signal } = controller;
    editorStore.getState().dismissNotice();
    store.setState({ runningTask: task });
    const evaluate = !store.getState().isUnevaluated;
    const outcome = await runTaskSafely(task, engine, { target, evaluate, signal });
    if (signal.aborted) return createTaskFailure('cancelled');
    controller = null;
    store.setState({ runningTask: null });

    switch (outcome.status) {
      case 'failed':
        return outcome;
      case 'unchanged':
        store.setState({ isUnevaluated: false });
        showNotice('info', outcome.note);
        return null;
      case 'steps':
        if (commitDrafts(outcome.drafts, null)) editorStore.getState().showNotice(STEPS_NOTICE);
        return null;
      case 'changed': {
        const stepId = commitDrafts([outcome.draft], outcome.selection, amendStepId);
        if (stepId && outcome.note) {
          showNotice('info', outcome.note, createFollowUpAction(outcome.followUp, target, stepId));
        }
        return null;
      }
    }
  }

  async function runOnTarget(
    task: AlgebraTask,
    target: OperationTarget,
    amendStepId?: string,
  ): Promise<void> {
    const failure = await tryOnTarget(task, target, amendStepId);
    if (!failure || failure.reason === 'cancelled') return;
    const followUp = 'followUp' in failure ? failure.followUp : undefined;
    showNotice('error', failure.message, createFollowUpAction(followUp, target));
  }

  const getTarget = (): OperationTarget | null =>
    getOperationTarget(sessionStore.getState(), editorStore.getState());

  const store = createStore<AlgebraState>((set, get) => ({
    isUnevaluated: false,
    runningTask: null,
    toggleUnevaluated: () => set({ isUnevaluated: !get().isUnevaluated }),
    async tryTask(task) {
      const target = getTarget();
      return target && tryOnTarget(task, target);
    },
    async runTask(task) {
      const target = getTarget();
      if (target) await runOnTarget(task, target);
    },
    cancelTask() {
      controller?.abort();
      controller = null;
      set({ runningTask: null });
    },
  }));

  // A result applies only to the step that it was asked for.
  sessionStore.subscribe((state, previous) => {
    if (hasStepChanged(state, previous) && controller) store.getState().cancelTask();
    if (state.open?.session.id !== previous.open?.session.id) {
      store.setState({ isUnevaluated: false });
    }
  });

  // Typed text builds on the formula that its run started from, and would overwrite a later result.
  typingStore.subscribe(({ run }, previous) => {
    if (!run || run === previous.run || run.buffer.text === run.initialText) return;
    if (controller) store.getState().cancelTask();
    if (editorStore.getState().notice?.action) editorStore.getState().dismissNotice();
  });
  return store;
}
