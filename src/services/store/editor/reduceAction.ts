import type { Snapshot } from '../../../lib/document/document';
import type { SessionRecord } from '../../../lib/document/sessionRecord';
import { isEmptyStep } from '../../../lib/document/step';
import { countLaterSteps } from '../../../lib/document/stepChanges';
import { paste } from './clipboard';
import type { ClipboardItem, EditorAction, PageAction } from './editorAction';
import type { EditorContext, EditorData, Notice } from './editorState';
import { answerNumberedList, findListItems, offerProblems } from './numberedList';
import { reducePageAction } from './pageActions';
import { getCurrentStep, getSnapshot, isBlank } from './snapshots';
import { answerConditions, answerEarlierLine } from './stepCommits';
import {
  applyHint,
  changeSourceSelection,
  changeSourceText,
  pressKey,
  startSourceTyping,
  startTyping,
} from './typingInput';
import { restoreTyping } from './typingRestore';
import { discardTyping, endTyping, KEYBOARD_CLOSED, saveTyping } from './typingSave';

const INVALID_TEXT_NOTICE: Notice = {
  tone: 'info',
  message: 'Correct or discard what you typed first',
};

export function createEditorData(snapshot: Snapshot): EditorData {
  return {
    ...getSnapshot(snapshot),
    ...KEYBOARD_CLOSED,
    session: null,
    comparisons: new Map(),
    undoStack: [],
    redoStack: [],
    selection: isBlank(snapshot) ? { path: '' } : null,
    caret: null,
    typing: null,
    endedTyping: null,
    hints: [],
    sheet: null,
    question: null,
    walkthrough: null,
    notice: null,
    isChangeAnimated: false,
    focusRequestCount: 0,
  };
}

export function openRecord(record: SessionRecord, context: EditorContext): EditorData {
  const { session, comparisons, typing, pendingSteps: steps } = record;
  const state = { ...createEditorData(record), session, comparisons };
  if (typing) return restoreTyping(state, typing, context);
  if (steps.length === 0) return state;
  const kind = countLaterSteps(state) > 0 ? 'earlierLine' : 'stepLimit';
  return { ...state, question: { kind, steps } };
}

/** What must be stored of `state`, or null while no session is open. */
export function getRecord(state: EditorData): SessionRecord | null {
  const { session, document, currentIndex, typing, question, comparisons } = state;
  const pendingSteps = question && 'steps' in question && !typing ? question.steps : [];
  const stored = typing?.stored ?? null;
  return session && { session, document, currentIndex, typing: stored, pendingSteps, comparisons };
}

function enterPage(state: EditorData, context: EditorContext): EditorData {
  const awaitsFormula = state.document.steps.length === 1 || isEmptyStep(getCurrentStep(state));
  return state.session && awaitsFormula && !state.typing ? startTyping(state, context) : state;
}

function leavePage(state: EditorData, context: EditorContext): EditorData {
  const ended = endTyping(state, context);
  return { ...ended, ...KEYBOARD_CLOSED, question: state.question, sheet: null, notice: null };
}

/** A numbered list goes through the source field, unless it would overwrite typing there. */
function pasteItem(state: EditorData, item: ClipboardItem, context: EditorContext): EditorData {
  const run = state.typing?.run;
  const hasText = run && run.buffer.text !== '' && run.buffer.text !== run.initialText;
  if (hasText || !findListItems(item.source, state)) return paste(state, item, context);
  return offerProblems(changeSourceText(state, item.source, context), state);
}

export interface Transition {
  readonly state: EditorData;
  /** False if the action was refused, or awaits an answer. */
  readonly isDone: boolean;
}

function reduceAfterTyping(
  state: EditorData,
  action: PageAction,
  context: EditorContext,
): Transition {
  const ended = endTyping(state, context);
  if (ended.typing) {
    const notice = ended.typing.error ? INVALID_TEXT_NOTICE : ended.notice;
    return { state: { ...ended, notice }, isDone: false };
  }
  const next = reducePageAction(ended, action, context);
  const isRefusedEdit = next.notice !== ended.notice && next.notice?.tone === 'error';
  return { state: next, isDone: next.question === null && !isRefusedEdit };
}

/** Every change of the Editor's state. An action that is not typing ends the typing run first. */
export function reduceAction(
  state: EditorData,
  action: Exclude<EditorAction, { type: 'openSession' }>,
  context: EditorContext,
): Transition {
  const accept = (next: EditorData): Transition => ({ state: next, isDone: true });
  switch (action.type) {
    case 'pressKey':
      return accept(pressKey(state, action.command, context));
    case 'startSourceTyping':
      return accept(startSourceTyping(state, context));
    case 'changeSourceText':
      return accept(offerProblems(changeSourceText(state, action.text, context), state));
    case 'changeSourceSelection':
      return accept(changeSourceSelection(state, action.selection));
    case 'applyHint':
      return accept(applyHint(state, action.hint, context));
    case 'paste':
      return accept(pasteItem(state, action.item, context));
    case 'saveTyping':
      return accept(state.question ? state : saveTyping(state, context).state);
    case 'submitTyping': {
      const ended = endTyping(state, context);
      return ended.typing ? { state: ended, isDone: false } : accept(ended);
    }
    case 'closeKeyboard':
      return accept(
        state.mode === 'off' ? state : { ...endTyping(state, context), ...KEYBOARD_CLOSED },
      );
    case 'discardTyping':
      return accept(discardTyping(state));
    case 'setKeyboard':
      return accept({ ...state, keyboard: action.keyboard });
    case 'requestFocus':
      return accept({ ...state, focusRequestCount: state.focusRequestCount + 1 });
    case 'updateSession':
      return accept({ ...state, session: state.session && { ...state.session, ...action.fields } });
    case 'enterPage':
      return accept(enterPage(state, context));
    case 'leavePage':
      return accept(leavePage(state, context));
    case 'answerEarlierLine':
      return accept(answerEarlierLine(state, action.answer));
    case 'answerConditions':
      return accept(answerConditions(state, action.doConditionsHold));
    case 'answerNumberedList':
      return accept(answerNumberedList(state, context));
    case 'cancelQuestion':
      return accept({ ...state, question: null });
    case 'closeSheet':
      return accept({ ...state, sheet: null });
    case 'showNotice':
      return accept({ ...state, notice: action.notice });
    case 'dismissNotice':
      return accept({ ...state, notice: null });
    case 'addComparison': {
      const comparisons = new Map(state.comparisons).set(action.key, action.result);
      return accept({ ...state, comparisons });
    }
    default:
      return reduceAfterTyping(state, action, context);
  }
}
