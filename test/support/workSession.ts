import type { ParameterTexts } from '../../src/lib/operations/parameters';
import { createOperationTask } from '../../src/services/algebra/algebraTask';
import type { MathEngine } from '../../src/services/engine/mathEngine';
import { createAlgebraStore } from '../../src/services/store/algebraStore';
import type { EditorStore } from '../../src/services/store/editorStore';
import { createSnapshot } from './sessionFixtures';
import { openSnapshot } from './stepChecking';
import { typeLines } from './typedLines';

/** A session that is worked through the app's stores, as its buttons do. Refusals throw. */
export interface WorkSession {
  readonly editorStore: EditorStore;
  typeLines(...texts: string[]): void;
  /** A result under an earlier line is inserted below it. */
  applyOperation(operationId: string, parameters?: ParameterTexts): Promise<void>;
  goToLine(index: number): void;
  getSource(): string;
}

const NO_HAPTICS = { signalSelection() {}, signalCommit() {} };

export function startWorkSession(engine: MathEngine): WorkSession {
  const editorStore = openSnapshot(createSnapshot());
  const algebraStore = createAlgebraStore({ engine, haptics: NO_HAPTICS, editorStore });
  const { dispatch } = editorStore.getState();
  return {
    editorStore,
    typeLines(...texts) {
      const message = typeLines(editorStore, texts);
      if (message !== null) throw new Error(`typeLines: ${message}`);
    },
    async applyOperation(operationId, parameters = {}) {
      const task = createOperationTask({ label: operationId, operationId, parameters });
      const failure = await algebraStore.getState().tryTask(task);
      if (failure) throw new Error(`${operationId}: ${failure.message}`);
      dispatch({ type: 'answerEarlierLine', answer: 'insertBelow' });
    },
    goToLine(index) {
      dispatch({ type: 'goToStep', stepId: editorStore.getState().page.getLine(index).step.id });
    },
    getSource: () => editorStore.getState().line.step.source,
  };
}
