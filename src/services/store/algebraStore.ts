import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StepDraft } from '../../lib/derivation/model';
import { getProblemAt } from '../../lib/document/problems';
import type { Selection } from '../../lib/edits/selection';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import {
  createOperationTask,
  createTaskFailure,
  runTaskSafely,
  type AlgebraFailure,
  type AlgebraTask,
} from '../algebra/algebraTask';
import { findRecomputeTask } from '../algebra/recomputeTask';
import { checkLinesWhile } from '../checks/startStepChecks';
import type { MathEngine } from '../engine/mathEngine';
import type { HapticsService } from '../hapticsService';
import { getCurrentStep, haveSameFormula } from './editor/snapshots';
import type { EditorStore, Notice } from './editorStore';
import { getOperationTarget, getRecomputeTarget } from './operationTarget';

interface AlgebraState {
  readonly isUnevaluated: boolean;
  readonly runningTask: AlgebraTask | null;
  toggleUnevaluated(): void;
  /** Runs `task` on the selection and commits its result. A form shows the returned failure. */
  tryTask(task: AlgebraTask): Promise<AlgebraFailure | null>;
  /** Like `tryTask`, but a failure becomes the Editor's notice. */
  runTask(task: AlgebraTask): Promise<void>;
  /** Makes an outdated line current, and replaces it with what its operation gives now. */
  recomputeLine(stepId: string): Promise<void>;
  cancelTask(): void;
}

export type AlgebraStore = StoreApi<AlgebraState>;

interface AlgebraDependencies {
  readonly engine: MathEngine;
  readonly haptics: HapticsService;
  readonly editorStore: EditorStore;
}

export function createAlgebraStore(dependencies: AlgebraDependencies): AlgebraStore {
  const { engine, haptics, editorStore } = dependencies;
  const { dispatch } = editorStore.getState();
  let controller: AbortController | null = null;
  /** The task that runs once the user has said whether the conditions hold. */
  let postponedTask: AlgebraTask | null = null;

  /** Returns the id of the last new step, or null if the drafts await a confirmation. */
  function commitDrafts(
    drafts: readonly StepDraft[],
    selection: Selection | null,
    amendStepId?: string,
  ): string | null {
    store.setState({ isUnevaluated: false });
    if (!dispatch({ type: 'commitDrafts', drafts, selection, amendStepId })) return null;
    haptics.signalCommit();
    return getCurrentStep(editorStore.getState()).id;
  }

  function showNotice(tone: Notice['tone'], message: string, action?: Notice['action']): void {
    dispatch({ type: 'showNotice', notice: { tone, message, action } });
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

  function startTask(task: AlgebraTask): AbortSignal {
    controller?.abort();
    controller = new AbortController();
    dispatch({ type: 'dismissNotice' });
    store.setState({ runningTask: task });
    return controller.signal;
  }

  async function tryOnTarget(
    task: AlgebraTask,
    target: OperationTarget,
    amendStepId?: string,
  ): Promise<AlgebraFailure | null> {
    const signal = startTask(task);
    const evaluate = !store.getState().isUnevaluated;
    const { line, document } = editorStore.getState();
    const { title } = getProblemAt(document, line.index);
    const outcome = await runTaskSafely(task, engine, { target, line, title, evaluate, signal });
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
        dispatch({ type: 'startWalkthrough', plan: outcome.plan });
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
    showNotice(
      'error',
      failure.message,
      createFollowUpAction(failure.followUp, target, amendStepId),
    );
  }

  const hasOpenConditions = (): boolean =>
    editorStore.getState().line.unconfirmedConditions.length > 0;

  /** A typed line has the conditions above it only if it follows, so `task` waits for its verdict. */
  async function settleConditions(task: AlgebraTask): Promise<boolean> {
    const signal = startTask(task);
    await checkLinesWhile(dependencies, ({ line }) => line.verdict === null && !signal.aborted);
    if (signal.aborted) return false;
    if (!hasOpenConditions()) return true;
    store.getState().cancelTask();
    postponedTask = task;
    dispatch({ type: 'askAboutConditions' });
    return false;
  }

  /** Ends the typing, and calls `run` on the selection unless the user must answer something first. */
  async function runOnSelection<Result>(
    task: AlgebraTask,
    run: (task: AlgebraTask, target: OperationTarget) => Promise<Result>,
  ): Promise<Result | null> {
    if (!dispatch({ type: 'startTask' })) return null;
    const mustWait = task.needsVerdict || hasOpenConditions();
    if (mustWait && !(await settleConditions(task))) return null;
    const state = editorStore.getState();
    const target = getOperationTarget(state);
    if (target) return run(task, target);
    store.getState().cancelTask();
    if (state.line.definitionError) showNotice('error', state.line.definitionError);
    return null;
  }

  const store = createStore<AlgebraState>((set, get) => ({
    isUnevaluated: false,
    runningTask: null,
    toggleUnevaluated: () => set({ isUnevaluated: !get().isUnevaluated }),
    tryTask: (task) => runOnSelection(task, tryOnTarget),
    async runTask(task) {
      await runOnSelection(task, runOnTarget);
    },
    async recomputeLine(stepId) {
      if (!dispatch({ type: 'goToStep', stepId })) return;
      const state = editorStore.getState();
      const { call, unevaluated } = state.line.step;
      const [task, target] = [call && findRecomputeTask(call), getRecomputeTarget(state)];
      if (!task || !target) return showNotice('error', 'This line can’t be worked out again');
      set({ isUnevaluated: unevaluated });
      await runOnTarget(task, target, stepId);
    },
    cancelTask() {
      controller?.abort();
      controller = null;
      set({ runningTask: null });
    },
  }));

  editorStore.subscribe((state, previous) => {
    // A result applies only to the formula that it was asked for, and would overwrite newer typing.
    const run = state.typing?.run;
    const hasNewText = run && run !== previous.typing?.run && run.buffer.text !== run.initialText;
    if (controller && (hasNewText || !haveSameFormula(state, previous)))
      store.getState().cancelTask();
    if (state.session?.id !== previous.session?.id) store.setState({ isUnevaluated: false });

    if (!postponedTask || state.question !== null) return;
    const task = postponedTask;
    postponedTask = null;
    if (haveSameFormula(state, previous) && !hasOpenConditions())
      void store.getState().runTask(task);
  });
  return store;
}
