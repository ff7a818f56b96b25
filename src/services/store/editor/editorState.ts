import type { Premises } from '../../../lib/document/conditions';
import type { Snapshot, Step } from '../../../lib/document/document';
import type { Session, StoredTyping } from '../../../lib/document/sessionRecord';
import type { ChangeContext } from '../../../lib/document/step';
import type { Caret } from '../../../lib/edits/caret';
import type { Selection } from '../../../lib/edits/selection';
import type { Expression } from '../../../lib/expression/expression';
import type { ReadingHint } from '../../../lib/input/parseInput';
import type { Comparisons, Line } from '../../../lib/page/line';
import type { Page } from '../../../lib/page/page';
import type { TypingPreview } from '../../../lib/typing/preview';
import type { TextRange } from '../../../lib/typing/textBuffer';
import type { TypingError, TypingRun } from '../../../lib/typing/typingRun';
import type { WalkthroughPlan } from '../../workedSteps/walkthroughPlan';

export interface Notice {
  readonly tone: 'error' | 'info';
  readonly message: string;
  readonly action?: { readonly label: string; readonly onPress: () => void };
}

/** What the user must answer before a change goes ahead. */
export type Question =
  /** `steps` were made from a line that is not the last of its problem. */
  | { readonly kind: 'earlierLine'; readonly steps: readonly Step[] }
  /** `steps` do not fit in the session. */
  | { readonly kind: 'stepLimit'; readonly steps: readonly Step[] }
  /** The text in the source field is a list of exercises, whose items are `texts`. */
  | { readonly kind: 'numberedList'; readonly texts: readonly string[] }
  /** An operation needs to know whether `conditions` hold on the current line. */
  | { readonly kind: 'conditions'; readonly conditions: readonly string[] };

export type SheetName =
  | 'transform'
  | 'type'
  | 'search'
  | 'symbols'
  | 'export'
  | 'lineOptions'
  | 'problemOptions'
  | 'sessionOptions'
  | 'verdict'
  | 'note'
  | 'label'
  | 'problemTitle'
  | 'rename';

/** A hint, or worked steps that the user reveals one at a time. */
export interface Walkthrough {
  readonly plan: WalkthroughPlan;
  readonly shownCount: number;
  /** The page before the first step, and after the last one shown. */
  readonly start: Snapshot;
  readonly end: Snapshot;
}

/** A typing run with what it takes to save it again, or to take it back. */
export interface Typing {
  readonly run: TypingRun;
  /** The document before the run. Each save applies the run's whole text to it. */
  readonly base: Snapshot;
  readonly placement: StoredTyping['placement'];
  /** The id of the step that the run adds or rewrites. */
  readonly stepId: string;
  /** True if the run started in one part of the formula. */
  readonly isPartial: boolean;
  /** The run's last valid reading. */
  readonly preview: TypingPreview | null;
  readonly error: TypingError | null;
  /** Where the keypad has put the source field's cursor, until the field reports its own. */
  readonly requestedSelection: TextRange | null;
  /** The run as of its last save, in the form that survives a restart. */
  readonly stored: StoredTyping | null;
}

/** The state that actions change. */
export interface EditorData extends Snapshot {
  /** Null while no session is open. The document is then a blank one. */
  readonly session: Session | null;
  readonly comparisons: Comparisons;
  /** Oldest first. */
  readonly undoStack: readonly Snapshot[];
  readonly redoStack: readonly Snapshot[];
  /** At most one of `selection` and `caret` is set. */
  readonly selection: Selection | null;
  readonly caret: Caret | null;
  /** Where keys go. */
  readonly mode: 'off' | 'source' | 'formula';
  readonly keyboard: 'keypad' | 'system';
  /** It outlasts `mode` while its text is invalid or awaits an answer. */
  readonly typing: Typing | null;
  /** The run that made the current step, kept so that one of its `hints` can still be applied. */
  readonly endedTyping: Pick<EditorData, 'typing' | 'undoStack'> | null;
  readonly hints: readonly ReadingHint[];
  /** While a sheet is open, a hardware keyboard does not type over the selection. */
  readonly sheet: SheetName | null;
  readonly question: Question | null;
  /** The latest one. `getOpenWalkthrough` says whether it still applies. */
  readonly walkthrough: Walkthrough | null;
  readonly notice: Notice | null;
  /** False if the current formula comes from a direct edit, whose result must appear at once. */
  readonly isChangeAnimated: boolean;
  /** Increments when the field that receives keys must take the focus back. */
  readonly focusRequestCount: number;
}

/** What an action needs beside the state. */
export interface EditorContext extends ChangeContext {
  /** Derives the current line of `snapshot`. */
  getLine(snapshot: Snapshot): Line;
}

/** The state that follows from `EditorData`. */
export interface EditorView {
  readonly page: Page;
  /** The current line. */
  readonly line: Line;
  /** The current line's formula, or null if its source is unreadable. */
  readonly expression: Expression | null;
  /** What operations take for granted. It keeps its identity while equal, so previews go on. */
  readonly premises: Premises;
  readonly canUndo: boolean;
  readonly canRedo: boolean;
}
