import type { LineComparison } from '../../../lib/checks/comparison';
import type { StepDraft, SymbolDefinition } from '../../../lib/derivation/model';
import type { DocumentChange } from '../../../lib/document/documentChange';
import type { Session, SessionRecord } from '../../../lib/document/sessionRecord';
import type { Caret } from '../../../lib/edits/caret';
import type { EditResult } from '../../../lib/edits/editResult';
import type { Selection } from '../../../lib/edits/selection';
import type { ReadingHint } from '../../../lib/input/parseInput';
import type { KeyCommand } from '../../../lib/typing/keyCommand';
import type { TextRange } from '../../../lib/typing/textBuffer';
import type { WalkthroughPlan } from '../../workedSteps/walkthroughPlan';
import type { EditorData, Notice, SheetName } from './editorState';

/** The system clipboard holds only `source`. The rest keeps its meaning within the app. */
export interface ClipboardItem {
  readonly source: string;
  /** Null for text from another app. */
  readonly symbolNames: readonly string[] | null;
  readonly symbols: readonly SymbolDefinition[];
}

export type EarlierLineAnswer = 'insertBelow' | 'correctLine' | 'discardRest';

/** These leave a typing run active, or end it in their own way. */
export type TypingAction =
  /** Starts typing over the selection or at the caret if no run is active. */
  | { readonly type: 'pressKey'; readonly command: KeyCommand }
  | { readonly type: 'startSourceTyping' }
  | { readonly type: 'changeSourceText'; readonly text: string }
  | { readonly type: 'changeSourceSelection'; readonly selection: TextRange }
  /** Switches to the hint's other reading. */
  | { readonly type: 'applyHint'; readonly hint: ReadingHint }
  | { readonly type: 'paste'; readonly item: ClipboardItem }
  /** Saves valid text without ending the run: after a pause, and before the app is suspended. */
  | { readonly type: 'saveTyping' }
  /** Enter: ends the run and closes the keyboard, which stays open if the text is invalid. */
  | { readonly type: 'submitTyping' }
  /** Ends the run if it can, and closes the keyboard either way. */
  | { readonly type: 'closeKeyboard' }
  /** Discard and Escape: drops the run together with its step. */
  | { readonly type: 'discardTyping' }
  | { readonly type: 'setKeyboard'; readonly keyboard: EditorData['keyboard'] }
  | { readonly type: 'requestFocus' };

/** These neither need nor end a typing run. */
export type SessionAction =
  | { readonly type: 'openSession'; readonly record: SessionRecord | null }
  | { readonly type: 'updateSession'; readonly fields: Partial<Omit<Session, 'id'>> }
  /** The page appears. A blank session opens the keypad. */
  | { readonly type: 'enterPage' }
  /** The page disappears. Text that cannot become a step stays with the session. */
  | { readonly type: 'leavePage' }
  | { readonly type: 'answerEarlierLine'; readonly answer: EarlierLineAnswer }
  | { readonly type: 'answerConditions'; readonly doConditionsHold: boolean }
  /** Makes a problem of each item. */
  | { readonly type: 'answerNumberedList' }
  | { readonly type: 'cancelQuestion' }
  | { readonly type: 'closeSheet' }
  | { readonly type: 'showNotice'; readonly notice: Notice }
  | { readonly type: 'dismissNotice' }
  | { readonly type: 'addComparison'; readonly key: string; readonly result: LineComparison };

/** These first end the typing run. They are refused if its text is invalid or needs an answer. */
export type PageAction =
  | DocumentChange
  /** Null clears the selection and the caret. */
  | { readonly type: 'select'; readonly selection: Selection | null }
  | { readonly type: 'setCaret'; readonly caret: Caret }
  | { readonly type: 'goToStep'; readonly stepId: string }
  /** Types in the formula: over the selection, at the caret, or else at its end. */
  | { readonly type: 'startTyping' }
  /** Opens an empty line below the current one. It is removed again if it stays empty. */
  | { readonly type: 'nextLine' }
  /** Opens an empty problem at the end of the page. */
  | { readonly type: 'newProblem'; readonly title?: string }
  /** Copies the line, with its conditions and symbols, to a new problem at the end of the page. */
  | { readonly type: 'useInNewProblem'; readonly stepId: string }
  /** Opens an empty line in the Definitions section, which is added if the page has none. */
  | { readonly type: 'openDefinitions' }
  /** Makes a definition of the equation on the current line. */
  | { readonly type: 'useAsDefinition' }
  /** Types in the current line, in place. */
  | { readonly type: 'correctLine' }
  /** Commits an accepted edit as one step, or shows why it was refused. */
  | { readonly type: 'applyEdit'; readonly result: EditResult }
  | { readonly type: 'deleteSelection' }
  /** If `amendStepId` is the current step, the drafts replace it. */
  | {
      readonly type: 'commitDrafts';
      readonly drafts: readonly StepDraft[];
      readonly selection?: Selection | null;
      readonly amendStepId?: string;
    }
  | { readonly type: 'startWalkthrough'; readonly plan: WalkthroughPlan }
  | { readonly type: 'revealSteps'; readonly stepCount: number }
  | { readonly type: 'closeWalkthrough' }
  | { readonly type: 'saveSymbol'; readonly symbol: SymbolDefinition }
  | { readonly type: 'deleteSymbol'; readonly name: string }
  | { readonly type: 'removeCondition'; readonly condition: string }
  /** An operation is about to run on the current line. */
  | { readonly type: 'startTask' }
  | { readonly type: 'askAboutConditions' }
  /** With `stepId`, that step becomes current first. */
  | { readonly type: 'openSheet'; readonly sheet: SheetName; readonly stepId?: string }
  | { readonly type: 'undo' }
  | { readonly type: 'redo' };

export type EditorAction = TypingAction | SessionAction | PageAction;
