import { getStepExpression } from '../../../lib/derivation/stepExpression';
import type { Snapshot } from '../../../lib/document/document';
import { applyChange } from '../../../lib/document/documentChange';
import { addDefinitionsSection, addProblem } from '../../../lib/document/problemChanges';
import { getProblemAt } from '../../../lib/document/problems';
import { createEmptyStep, getStep, isEmptyStep } from '../../../lib/document/step';
import { insertSteps } from '../../../lib/document/stepChanges';
import { normalizeTitle } from '../../../lib/document/titles';
import { deleteSelection } from '../../../lib/edits/deleteSelection';
import { copyDefinitions, copyLine } from '../../../lib/page/copyLine';
import { defineFromLine } from './definitionActions';
import type { PageAction } from './editorAction';
import type { EditorContext, EditorData } from './editorState';
import {
  commitSnapshot,
  exceedsStepLimit,
  getCurrentStep,
  redo,
  showSnapshot,
  undo,
} from './snapshots';
import { applyEdit, commitDrafts, removeCondition, setSymbol } from './stepCommits';
import { startTyping } from './typingInput';
import { revealSteps, startWalkthrough } from './walkthrough';

function findStepIndex({ document }: EditorData, stepId: string): number {
  return document.steps.findIndex(({ id }) => id === stepId);
}

function goToStep(state: EditorData, stepId: string): EditorData {
  const currentIndex = findStepIndex(state, stepId);
  if (currentIndex < 0 || currentIndex === state.currentIndex) return state;
  return showSnapshot(state, { document: state.document, currentIndex });
}

function typeOverLine(state: EditorData, context: EditorContext): EditorData {
  return startTyping({ ...state, selection: { path: '' }, caret: null, sheet: null }, context);
}

/** The empty line is no change of its own: the run that fills it is what Undo takes back. */
function openNextLine(state: EditorData, context: EditorContext): EditorData {
  if (isEmptyStep(getCurrentStep(state)) || state.document.steps.length === 1) {
    return typeOverLine(state, context);
  }
  const snapshot = insertSteps(state, [createEmptyStep(context)]);
  if (exceedsStepLimit(snapshot)) return commitSnapshot({ ...state, sheet: null }, snapshot);
  return typeOverLine(showSnapshot(state, snapshot), context);
}

/** Commits `snapshot`, whose current line is empty, and starts typing in that line. */
function openEmptyLine(state: EditorData, snapshot: Snapshot, context: EditorContext): EditorData {
  const committed = commitSnapshot(state, snapshot);
  return committed.question ? committed : typeOverLine(committed, context);
}

function openNewProblem(state: EditorData, title: string, context: EditorContext): EditorData {
  const snapshot = addProblem(state, createEmptyStep(context), normalizeTitle(title) || null);
  return openEmptyLine(state, snapshot, context);
}

function typeDefinition(state: EditorData, context: EditorContext): EditorData {
  const first = getProblemAt(state.document, 0);
  if (first.kind === 'problem')
    return openEmptyLine(state, addDefinitionsSection(state, context), context);
  const end = { document: state.document, currentIndex: first.endIndex - 1 };
  return openNextLine(showSnapshot(state, end), context);
}

function copyToNewProblem(state: EditorData, stepId: string, context: EditorContext): EditorData {
  const currentIndex = findStepIndex(state, stepId);
  if (currentIndex <= 0 || isEmptyStep(getStep(state.document, currentIndex))) return state;
  const { number, kind } = getProblemAt(state.document, currentIndex);
  const label = kind === 'problem' ? `From problem ${number}` : 'From the definitions';
  const line = context.getLine({ document: state.document, currentIndex });
  const step = copyLine(line, label, state.document.symbols, context);
  const section = getProblemAt(state.document, 0);
  const sectionEnd = { document: state.document, currentIndex: section.endIndex - 1 };
  const inherited =
    section.kind === 'definitions' ? context.getLine(sectionEnd).definitionsBelow : [];
  const steps = [...copyDefinitions(line, inherited, context), step];
  const [first = step, ...rest] = steps;
  return commitSnapshot(state, insertSteps(addProblem(state, first, null), rest), steps);
}

/** `state` has no active typing run. */
export function reducePageAction(
  state: EditorData,
  action: PageAction,
  context: EditorContext,
): EditorData {
  switch (action.type) {
    case 'select':
      return { ...state, selection: action.selection, caret: null };
    case 'setCaret':
      return { ...state, selection: null, caret: action.caret };
    case 'goToStep':
      return goToStep(state, action.stepId);
    case 'startTyping':
      return startTyping(state, context);
    case 'nextLine':
      return openNextLine(state, context);
    case 'newProblem':
      return openNewProblem(state, action.title ?? '', context);
    case 'useInNewProblem':
      return copyToNewProblem(state, action.stepId, context);
    case 'openDefinitions':
      return typeDefinition(state, context);
    case 'useAsDefinition':
      return defineFromLine(state, context);
    case 'correctLine': {
      const placement = state.currentIndex === 0 ? 'append' : 'replace';
      return startTyping({ ...state, sheet: null }, context, placement);
    }
    case 'applyEdit':
      return applyEdit(state, action.result, context);
    case 'deleteSelection': {
      const expression = getStepExpression(getCurrentStep(state));
      if (!expression || !state.selection) return state;
      return applyEdit(state, deleteSelection(expression, state.selection), context);
    }
    case 'commitDrafts':
      return commitDrafts(state, action.drafts, context, action);
    case 'startWalkthrough':
      return startWalkthrough(state, action.plan, context);
    case 'revealSteps':
      return revealSteps(state, action.stepCount, context);
    case 'closeWalkthrough':
      return { ...state, walkthrough: null };
    case 'saveSymbol':
      return setSymbol(state, action.symbol.name, action.symbol, context);
    case 'deleteSymbol':
      return setSymbol(state, action.name, null, context);
    case 'removeCondition':
      return removeCondition(state, action.condition, context);
    case 'startTask':
      return { ...state, notice: null };
    case 'askAboutConditions': {
      const conditions = context.getLine(state).unconfirmedConditions;
      return { ...state, sheet: null, question: { kind: 'conditions', conditions } };
    }
    case 'openSheet': {
      const { sheet, stepId = getCurrentStep(state).id } = action;
      // The step is gone if it was an empty line, and the sheet must not act on another one.
      return findStepIndex(state, stepId) < 0 ? state : { ...goToStep(state, stepId), sheet };
    }
    case 'undo':
      return undo(state);
    case 'redo':
      return redo(state);
    default:
      return commitSnapshot(state, applyChange(state, action));
  }
}
