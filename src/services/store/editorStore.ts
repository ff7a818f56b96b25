import { createStore, type StoreApi } from 'zustand/vanilla';
import { isBlankStep } from '../../lib/derivation/blankStep';
import { isDirectEdit } from '../../lib/derivation/directEdit';
import type { Step } from '../../lib/derivation/model';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Caret } from '../../lib/edits/caret';
import { deleteSelection } from '../../lib/edits/deleteSelection';
import type { EditResult } from '../../lib/edits/editResult';
import type { Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getCurrentStep, type SessionStore } from './sessionStore';

export interface Notice {
  readonly tone: 'error' | 'info';
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
  /** Offers to open History, in place of `action`. */
  readonly linksToHistory?: true;
}

interface EditorData {
  /** The current step's formula. Null if no session is open or the step is unreadable. */
  readonly expression: Expression | null;
  /** At most one of `selection` and `caret` is set. */
  readonly selection: Selection | null;
  readonly caret: Caret | null;
  readonly notice: Notice | null;
}

export interface EditorState extends EditorData {
  /** False if `expression` comes from a new direct edit, whose result must appear at once. */
  readonly isChangeAnimated: boolean;
  /** The result of the button that had the last touch start. The canvas prefetches its layout. */
  readonly upcomingExpression: Expression | null;
  /** Null clears the selection and the caret. */
  select(selection: Selection | null): void;
  setCaret(caret: Caret): void;
  /** Commits an accepted edit as one step, or shows why it was refused. True if it added a step. */
  applyEdit(result: EditResult): boolean;
  deleteSelection(): void;
  setUpcomingExpression(expression: Expression): void;
  showNotice(notice: Notice): void;
  dismissNotice(): void;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(sessionStore: SessionStore): EditorStore {
  const store = createStore<EditorState>((set, get) => ({
    ...getDataForStep(getCurrentStep(sessionStore.getState())),
    isChangeAnimated: false,
    upcomingExpression: null,

    select: (selection) => set({ selection, caret: null }),

    setCaret: (caret) => set({ caret, selection: null }),

    applyEdit(result) {
      if (!result.ok) {
        set({ notice: { tone: 'error', message: result.message } });
        return false;
      }
      const { expression, label, operation, addedConditions, selection } = result;
      const { status } = sessionStore
        .getState()
        .commitSteps([{ expression, label, operation, addedConditions }]);
      if (status !== 'pending') set({ selection, caret: null, notice: null });
      return status === 'committed';
    },

    deleteSelection() {
      const { expression, selection, applyEdit } = get();
      if (expression && selection) applyEdit(deleteSelection(expression, selection));
    },

    setUpcomingExpression: (upcomingExpression) => set({ upcomingExpression }),

    showNotice: (notice) => set({ notice }),

    dismissNotice: () => set({ notice: null }),
  }));

  sessionStore.subscribe((state, previousState) => {
    const step = getCurrentStep(state);
    const previousStep = getCurrentStep(previousState);
    if (step?.id !== previousStep?.id || step?.source !== previousStep?.source) {
      const isNewStep = step && step.id !== previousState.open?.steps[step.index]?.id;
      const isChangeAnimated = !(isNewStep && isDirectEdit(step));
      store.setState({ ...getDataForStep(step), isChangeAnimated });
    }
  });
  return store;
}

/** A blank step is selected, so that typing replaces it. */
function getDataForStep(step: Step | null): EditorData {
  return {
    expression: step && getStepExpression(step),
    selection: isBlankStep(step) ? { path: '' } : null,
    caret: null,
    notice: null,
  };
}
