import type { StepDraft } from '../../../lib/derivation/model';
import type { Snapshot, Step } from '../../../lib/document/document';
import { getProblemAt } from '../../../lib/document/problems';
import type { StoredTyping } from '../../../lib/document/sessionRecord';
import { createStep, isEmptyStep, TYPED_LINE } from '../../../lib/document/step';
import {
  countLaterSteps,
  dropEmptyLine,
  insertSteps,
  rewriteStep,
} from '../../../lib/document/stepChanges';
import { PARTIAL_EDIT } from '../../../lib/edits/editResult';
import { printSource } from '../../../lib/expression/printSource';
import { getRunLocation } from '../../../lib/typing/storedRun';
import { getRunText, readRun, type Reading, type TypingRun } from '../../../lib/typing/typingRun';
import { isWholeFormula } from '../../../lib/typing/typingTarget';
import { checkTypedDefinition } from './definitionActions';
import type { EditorContext, EditorData, Question, Typing } from './editorState';
import { exceedsStepLimit, getCurrentStep, recordUndoPoint, showSnapshot } from './snapshots';
import { keepInstruction } from './typedInstruction';

export const KEYBOARD_CLOSED = { mode: 'off', keyboard: 'keypad' } as const;

const LEADING_EQUALS_PATTERN = /^(\s*)=(?![=<>])/;

/** A line may start with the "=" that continues the line above. It is no part of the formula. */
export function readTyping(run: TypingRun): Reading {
  if (run.display !== 'text' || !isWholeFormula(run.target)) return readRun(run);
  const text = run.buffer.text.replace(LEADING_EQUALS_PATTERN, '$1 ');
  const reading = readRun({ ...run, buffer: { ...run.buffer, text } });
  return reading.ok ? reading : { ok: false, error: { ...reading.error, text: run.buffer.text } };
}

/** Whether the source field shows the typed text, because it is typed there or is no formula. */
export function isShownAsText({ run, preview, error }: Typing): boolean {
  return run.display === 'text' || error !== null || preview?.isAsTyped === true;
}

function describeTypedStep({ base, placement, isPartial }: Typing): Partial<StepDraft> {
  if (placement === 'append') return { operation: isPartial ? PARTIAL_EDIT : TYPED_LINE };
  const step = getCurrentStep(base);
  if (!isEmptyStep(step)) {
    const { claimsEquivalence } = step.operation;
    return { operation: { ...TYPED_LINE, claimsEquivalence }, label: 'Corrected by hand' };
  }
  const isFirst = getProblemAt(base.document, base.currentIndex).startIndex === base.currentIndex;
  return { operation: TYPED_LINE, label: isFirst ? 'New formula' : step.label };
}

/** Null if the run leaves its formula as it was. */
function createTypedStep(typing: Typing, draft: StepDraft, context: EditorContext): Step | null {
  if (printSource(draft.expression) === getCurrentStep(typing.base).source) return null;
  if (draft.expression === typing.run.base) return null;
  const typedDraft = { ...draft, ...describeTypedStep(typing) };
  return createStep(typedDraft, { ...context, createId: () => typing.stepId });
}

/** The document with the run's step in it, or the question that must be answered first. */
function placeStep({ base, placement }: Typing, step: Step | null): Snapshot | Question {
  if (!step) return base;
  if (placement === 'replace') return rewriteStep(base, base.currentIndex, step);
  if (countLaterSteps(base) > 0) return { kind: 'earlierLine', steps: [step] };
  const snapshot = insertSteps(base, [step]);
  return exceedsStepLimit(snapshot) ? { kind: 'stepLimit', steps: [step] } : snapshot;
}

function storeTyping(typing: Typing, reading: Reading, { currentIndex }: Snapshot): StoredTyping {
  const { run, base, placement } = typing;
  return {
    text: reading.ok ? printSource(reading.draft.expression) : getRunText(run),
    location: reading.ok ? null : getRunLocation(run),
    placement,
    baseStep: getCurrentStep(base),
    hasAddedStep: currentIndex > base.currentIndex,
  };
}

interface SaveResult {
  readonly state: EditorData;
  /** Set if the text is valid, but cannot become a step unasked. */
  readonly question: Question | null;
}

/** Shows the run's reading now, and makes it a step if it is valid and needs no confirmation. */
export function saveTyping(state: EditorData, context: EditorContext): SaveResult {
  const { typing } = state;
  if (!typing) return { state, question: null };
  const reading = checkTypedDefinition(readTyping(typing.run), typing, context);
  if (!reading.ok) {
    const stored = storeTyping(typing, reading, state);
    const invalidTyping = { ...typing, error: reading.error, stored };
    return { state: { ...state, typing: invalidTyping, hints: [] }, question: null };
  }
  const step = createTypedStep(typing, reading.draft, context);
  const current = getCurrentStep(state);
  const isSaved = step?.id === current.id && step.source === current.source;
  const placed = isSaved ? state : placeStep(typing, step);
  const saved = 'kind' in placed ? state : showSnapshot(state, placed);
  const stored = step && storeTyping(typing, reading, saved);
  return {
    state: {
      ...saved,
      typing: { ...typing, preview: reading.preview, error: null, stored },
      hints: reading.hints,
    },
    question: 'kind' in placed ? placed : null,
  };
}

/**
 * Saves the run and ends it as one undoable action. The run stays if its text is invalid or raises
 * a question.
 */
export function endTyping(state: EditorData, context: EditorContext): EditorData {
  const { state: saved, question } = saveTyping(state, context);
  const { typing, hints } = saved;
  if (!typing || typing.error) return saved;
  if (question) return { ...saved, ...KEYBOARD_CLOSED, question };
  const snapshot = keepInstruction(dropEmptyLine(saved), typing.run);
  const ended = showSnapshot({ ...saved, ...KEYBOARD_CLOSED, typing: null }, snapshot);
  return {
    ...recordUndoPoint(ended, dropEmptyLine(typing.base)),
    hints,
    endedTyping: hints.length > 0 ? { typing, undoStack: saved.undoStack } : null,
  };
}

/** Drops the run together with the step that it has saved. */
export function discardTyping(state: EditorData): EditorData {
  const closed = { ...state, ...KEYBOARD_CLOSED, typing: null, notice: null, question: null };
  return showSnapshot(closed, dropEmptyLine(state.typing?.base ?? state));
}
