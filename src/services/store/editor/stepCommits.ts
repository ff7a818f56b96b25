import { listUsedDefinitions, type Definitions } from '../../../lib/definitions/definition';
import type { StepDraft, SymbolDefinition } from '../../../lib/derivation/model';
import { getStepExpression } from '../../../lib/derivation/stepExpression';
import { areSymbolsEqual, isPlainSymbol, listUsedNames } from '../../../lib/derivation/stepSymbols';
import type { Snapshot, Step } from '../../../lib/document/document';
import {
  createStep,
  isDirectEdit,
  isEmptyStep,
  updateStepFields,
} from '../../../lib/document/step';
import {
  countLaterSteps,
  discardLaterSteps,
  insertSteps,
  mergeSteps,
  rewriteStep,
  updateStep,
} from '../../../lib/document/stepChanges';
import {
  createAssumptionDraft,
  declareSymbol,
  localizeSymbol,
} from '../../../lib/document/symbolChanges';
import type { EditResult } from '../../../lib/edits/editResult';
import type { Selection } from '../../../lib/edits/selection';
import type { EarlierLineAnswer } from './editorAction';
import type { EditorContext, EditorData } from './editorState';
import { commitSnapshot, getCurrentStep } from './snapshots';

function hasEffect(step: Step, previous: Step): boolean {
  const { addedConditions, removedConditions, addedSymbols, removedSymbolNames } = step;
  const lists = [addedConditions, removedConditions, addedSymbols, removedSymbolNames];
  return step.source !== previous.source || lists.some((list) => list.length > 0);
}

/** Keeps what a result was computed from, unless its verdict alone can tell that it is outdated. */
function recordOperand(step: Step, operand: Step | undefined, definitions: Definitions): Step {
  if (!operand || isDirectEdit(step)) return step;
  const formula = getStepExpression(operand);
  const used = formula ? listUsedDefinitions(formula, definitions) : [];
  const definitionSources = [
    ...new Set([...used.map(({ source }) => source), ...step.definitionSources]),
  ];
  const hasDefinition = definitionSources.length > 0 || formula?.kind === 'definition';
  return step.operation.claimsEquivalence && !hasDefinition
    ? updateStepFields(step, { call: null })
    : updateStepFields(step, { operandSource: operand.source, definitionSources });
}

interface CommitOptions {
  /** What is selected in the last new step. */
  readonly selection?: Selection | null;
  /** If this is the current step, the drafts replace it. */
  readonly amendStepId?: string;
  /** The document that the steps are added to, if that is not the state's own. */
  readonly base?: Snapshot;
  /** Inserts the steps under an earlier line without asking. */
  readonly keepsLaterLines?: boolean;
}

/** Adds a step for each draft that changes something. From an earlier line, it asks first. */
export function commitDrafts(
  state: EditorData,
  drafts: readonly StepDraft[],
  context: EditorContext,
  { selection = null, amendStepId, base = state, keepsLaterLines }: CommitOptions = {},
): EditorData {
  const { step: current, above, definitions } = context.getLine(state);
  const isAmendment = current.id === amendStepId;
  const isInPlace = isAmendment || isEmptyStep(current);
  const operand = isInPlace ? above?.step : current;
  const steps = drafts
    .map((draft) => createStep(draft, context))
    .filter((step, index, all) => isAmendment || hasEffect(step, all[index - 1] ?? current))
    .map((step, index, all) => recordOperand(step, all[index - 1] ?? operand, definitions));
  const [first, ...rest] = steps;
  if (!first) return { ...state, selection, caret: null };
  if (!isInPlace && !keepsLaterLines && countLaterSteps(state) > 0) {
    return { ...state, sheet: null, question: { kind: 'earlierLine', steps } };
  }
  const snapshot = isInPlace
    ? insertSteps(rewriteStep(base, base.currentIndex, first), rest)
    : insertSteps(base, steps);
  const committed = commitSnapshot(state, snapshot, steps);
  return committed.question ? { ...committed, sheet: null } : { ...committed, selection };
}

export function applyEdit(state: EditorData, edit: EditResult, context: EditorContext): EditorData {
  if (!edit.ok) return { ...state, notice: { tone: 'error', message: edit.message } };
  const { expression, label, operation, addedConditions, selection } = edit;
  const draft = { expression, label, operation, addedConditions };
  return commitDrafts({ ...state, notice: null }, [draft], context, { selection });
}

function placeAnswer(state: Snapshot, steps: readonly Step[], answer: EarlierLineAnswer): Snapshot {
  // "Start" has no formula to correct, so the line that stands for it on the page is corrected.
  const index = Math.max(state.currentIndex, 1);
  switch (answer) {
    case 'insertBelow':
      return insertSteps(state, steps);
    case 'discardRest':
      return insertSteps(discardLaterSteps(state), steps);
    case 'correctLine': {
      const atLine = { document: state.document, currentIndex: index };
      return rewriteStep(atLine, index, mergeSteps(getCurrentStep(atLine), steps));
    }
  }
}

export function answerEarlierLine(state: EditorData, answer: EarlierLineAnswer): EditorData {
  if (state.question?.kind !== 'earlierLine') return state;
  const { steps } = state.question;
  const snapshot = placeAnswer(state, steps, answer);
  const committed = commitSnapshot({ ...state, question: null }, snapshot, steps);
  return committed.question ? committed : { ...committed, typing: null };
}

export function answerConditions(state: EditorData, doConditionsHold: boolean): EditorData {
  if (state.question?.kind !== 'conditions') return state;
  const field = doConditionsHold ? 'addedConditions' : 'removedConditions';
  const conditions = [...getCurrentStep(state)[field], ...state.question.conditions];
  const snapshot = updateStep(state, state.currentIndex, { [field]: conditions });
  return commitSnapshot({ ...state, question: null }, snapshot);
}

/** Null makes `name` plain. A step records the change if it alters the current formula's meaning. */
export function setSymbol(
  state: EditorData,
  name: string,
  symbol: SymbolDefinition | null,
  context: EditorContext,
): EditorData {
  const { step, conditions, symbols } = context.getLine(state);
  const expression = getStepExpression(step);
  const getMeaning = (definitions: readonly SymbolDefinition[]): SymbolDefinition[] =>
    definitions.filter((item) => item.name === name && !isPlainSymbol(item));
  const changesFormula =
    expression !== null &&
    listUsedNames(expression, conditions).has(name) &&
    !areSymbolsEqual(getMeaning(symbols), getMeaning(symbol ? [symbol] : []));
  if (!changesFormula) return commitSnapshot(state, declareSymbol(state, name, symbol));
  const draft = createAssumptionDraft(expression, name, symbol);
  return commitDrafts(state, [draft], context, { base: localizeSymbol(state, name) });
}

export function removeCondition(
  state: EditorData,
  condition: string,
  context: EditorContext,
): EditorData {
  const { step, conditions } = context.getLine(state);
  const expression = getStepExpression(step);
  if (!expression || !conditions.includes(condition)) return state;
  const draft: StepDraft = {
    expression,
    label: 'Remove a condition',
    operation: { name: 'removeCondition', claimsEquivalence: false },
    removedConditions: [condition],
  };
  return commitDrafts(state, [draft], context);
}
