import type { AngleUnit, Snapshot } from './document';
import {
  deleteProblem,
  joinProblem,
  moveProblem,
  setProblemTitle,
  startProblemAt,
} from './problemChanges';
import { getStep } from './step';
import { deleteLine, replaceLineAbove, updateStep } from './stepChanges';
import { normalizeTitle } from './titles';

/** A change of the page's structure or text. A problem is named by the id of any of its steps. */
export type DocumentChange =
  /** Empty text removes the note, the label or the title from the page. */
  | { readonly type: 'setNote'; readonly stepId: string; readonly text: string }
  | { readonly type: 'setLabel'; readonly stepId: string; readonly text: string }
  | { readonly type: 'setProblemTitle'; readonly stepId: string; readonly text: string }
  | { readonly type: 'deleteLine'; readonly stepId: string }
  /** "Start a new problem here" and "It's a new problem". */
  | { readonly type: 'startProblemAt'; readonly stepId: string }
  /** Makes the problem part of the one before it. */
  | { readonly type: 'joinProblem'; readonly stepId: string }
  /** "I meant to change it", and its reverse. */
  | { readonly type: 'markIntentional'; readonly stepId: string; readonly isIntentional: boolean }
  | { readonly type: 'replaceLineAbove'; readonly stepId: string }
  | { readonly type: 'moveProblem'; readonly stepId: string; readonly offset: -1 | 1 }
  | { readonly type: 'deleteProblem'; readonly stepId: string }
  | { readonly type: 'setAngleUnit'; readonly angleUnit: AngleUnit }
  | { readonly type: 'setPractice'; readonly isPractice: boolean };

function setNote(snapshot: Snapshot, index: number, text: string): Snapshot {
  const note = text.replace(/\r\n?/g, '\n').trim() || null;
  return note === getStep(snapshot.document, index).note
    ? snapshot
    : updateStep(snapshot, index, { note });
}

function setLabel(snapshot: Snapshot, index: number, text: string): Snapshot {
  const step = getStep(snapshot.document, index);
  const customLabel = normalizeTitle(text);
  return customLabel === step.customLabel ? snapshot : updateStep(snapshot, index, { customLabel });
}

/** A change that does not apply, such as one to a step that is gone, returns `snapshot` itself. */
export function applyChange(snapshot: Snapshot, change: DocumentChange): Snapshot {
  const { document, currentIndex } = snapshot;
  if (change.type === 'setAngleUnit') {
    return { document: { ...document, angleUnit: change.angleUnit }, currentIndex };
  }
  if (change.type === 'setPractice') {
    return { document: { ...document, isPractice: change.isPractice }, currentIndex };
  }
  const index = document.steps.findIndex(({ id }) => id === change.stepId);
  if (index < 0) return snapshot;
  switch (change.type) {
    case 'setNote':
      return setNote(snapshot, index, change.text);
    case 'setLabel':
      return setLabel(snapshot, index, change.text);
    case 'setProblemTitle':
      return setProblemTitle(snapshot, index, normalizeTitle(change.text) || null);
    case 'deleteLine':
      return deleteLine(snapshot, index);
    case 'startProblemAt':
      return startProblemAt(snapshot, index);
    case 'joinProblem':
      return joinProblem(snapshot, index);
    case 'markIntentional':
      return updateStep(snapshot, index, { isIntentionalChange: change.isIntentional });
    case 'replaceLineAbove':
      return replaceLineAbove(snapshot, index);
    case 'moveProblem':
      return moveProblem(snapshot, index, change.offset);
    case 'deleteProblem':
      return deleteProblem(snapshot, index);
  }
}
