import type { AngleUnit } from './document';

/** A change of the page's structure or text. A problem is named by the id of any of its steps. */
export type DocumentChange =
  /** Empty text removes the note, the title, or the user's label. */
  | { readonly type: 'setNote'; readonly stepId: string; readonly text: string }
  | { readonly type: 'setLabel'; readonly stepId: string; readonly text: string }
  | { readonly type: 'setProblemTitle'; readonly stepId: string; readonly text: string }
  | { readonly type: 'deleteLine'; readonly stepId: string }
  /** "Start a new problem here" and "It's a new problem". */
  | { readonly type: 'startProblemAt'; readonly stepId: string }
  /** Makes the problem part of the one before it. */
  | { readonly type: 'joinProblem'; readonly stepId: string }
  | { readonly type: 'useInNewProblem'; readonly stepId: string }
  /** "I meant to change it", and its reverse. */
  | { readonly type: 'markIntentional'; readonly stepId: string; readonly isIntentional: boolean }
  | { readonly type: 'replaceLineAbove'; readonly stepId: string }
  | { readonly type: 'moveProblem'; readonly stepId: string; readonly offset: -1 | 1 }
  | { readonly type: 'deleteProblem'; readonly stepId: string }
  | { readonly type: 'setAngleUnit'; readonly angleUnit: AngleUnit }
  | { readonly type: 'setPractice'; readonly isPractice: boolean };
