import { MAX_STEP_COUNT, type Snapshot, type Step } from '../../../lib/document/document';
import { getStep, isDirectEdit, isEmptyStep } from '../../../lib/document/step';
import { areDocumentsEqual } from '../../../lib/document/stepChanges';
import type { EditorData } from './editorState';

export function getSnapshot({ document, currentIndex }: Snapshot): Snapshot {
  return { document, currentIndex };
}

export function getCurrentStep({ document, currentIndex }: Snapshot): Step {
  return getStep(document, currentIndex);
}

/** Whether the current line has no formula of the user's yet: it is empty, or the starting 0. */
export function isBlank(snapshot: Snapshot): boolean {
  return snapshot.currentIndex === 0 || isEmptyStep(getCurrentStep(snapshot));
}

export function haveSameFormula(first: Snapshot, second: Snapshot): boolean {
  const [firstStep, secondStep] = [getCurrentStep(first), getCurrentStep(second)];
  return firstStep.id === secondStep.id && firstStep.source === secondStep.source;
}

/** Shows `snapshot`, and drops what belonged to the previous formula. Undo is not affected. */
export function showSnapshot(state: EditorData, snapshot: Snapshot): EditorData {
  const next = { ...state, ...getSnapshot(snapshot), endedTyping: null, hints: [] };
  if (haveSameFormula(state, snapshot)) return next;
  const step = getCurrentStep(snapshot);
  const isNewStep = !state.document.steps.includes(step);
  return {
    ...next,
    // A blank line is selected, so that typing replaces it.
    selection: isBlank(snapshot) ? { path: '' } : null,
    caret: null,
    notice: null,
    question: null,
    isChangeAnimated: !(isNewStep && (isDirectEdit(step) || isEmptyStep(step))),
  };
}

/** Makes `before` what Undo returns to, unless the document is still the same. */
export function recordUndoPoint(state: EditorData, before: Snapshot): EditorData {
  if (areDocumentsEqual(before.document, state.document)) return state;
  return { ...state, undoStack: [...state.undoStack, getSnapshot(before)], redoStack: [] };
}

export function exceedsStepLimit({ document }: Snapshot): boolean {
  return document.steps.length > MAX_STEP_COUNT;
}

/** Changes the document as one undoable action. If it is full, `newSteps` await an answer. */
export function commitSnapshot(
  state: EditorData,
  snapshot: Snapshot,
  newSteps: readonly Step[] = [],
): EditorData {
  if (exceedsStepLimit(snapshot)) {
    return { ...state, question: { kind: 'stepLimit', steps: newSteps } };
  }
  return recordUndoPoint(showSnapshot(state, snapshot), state);
}

export function undo(state: EditorData): EditorData {
  const snapshot = state.undoStack.at(-1);
  if (!snapshot) return state;
  return {
    ...showSnapshot(state, snapshot),
    isChangeAnimated: true,
    undoStack: state.undoStack.slice(0, -1),
    redoStack: [...state.redoStack, getSnapshot(state)],
  };
}

export function redo(state: EditorData): EditorData {
  const snapshot = state.redoStack.at(-1);
  if (!snapshot) return state;
  return {
    ...showSnapshot(state, snapshot),
    isChangeAnimated: true,
    undoStack: [...state.undoStack, getSnapshot(state)],
    redoStack: state.redoStack.slice(0, -1),
  };
}
