import { declareDefinedNames } from '../../../lib/definitions/declaredNames';
import { getStepExpression } from '../../../lib/derivation/stepExpression';
import type { Snapshot } from '../../../lib/document/document';
import { isEmptyStep } from '../../../lib/document/step';
import { PLACEHOLDER } from '../../../lib/expression/builders';
import { printSource } from '../../../lib/expression/printSource';
import { hasQuantity } from '../../../lib/expression/notation';
import { listDependentVariables } from '../../../lib/expression/symbols';
import type { ReadingHint } from '../../../lib/input/parseInput';
import type { KeyCommand } from '../../../lib/typing/keyCommand';
import {
  createBufferWithCursor,
  PLACEHOLDER_TEXT,
  selectAll,
  selectRange,
  type TextBuffer,
  type TextRange,
} from '../../../lib/typing/textBuffer';
import {
  addKnownNames,
  applyKey,
  convertToTextRun,
  createRun,
  isUntouched,
  type TypingRun,
} from '../../../lib/typing/typingRun';
import { isWholeFormula, WHOLE_FORMULA, type TypingTarget } from '../../../lib/typing/typingTarget';
import type { EditorContext, EditorData, Typing } from './editorState';
import { getCurrentStep, getSnapshot, isBlank } from './snapshots';
import { endTyping, readTyping, saveTyping } from './typingSave';

export function createBufferAtEnd(text: string): TextBuffer {
  return createBufferWithCursor(text, text.length);
}

export function getTypingTarget({ selection, caret }: EditorData): TypingTarget | null {
  if (selection) return { kind: 'selection', selection };
  return caret && { kind: 'caret', caret };
}

/** A run on the current line of `snapshot`. The names of the line above keep their reading. */
export function createLineRun(
  snapshot: Snapshot,
  target: TypingTarget,
  context: EditorContext,
): TypingRun {
  const { step, above, symbols, definitionsBelow } = context.getLine(snapshot);
  const run = createRun(
    getStepExpression(step) ?? PLACEHOLDER,
    target,
    declareDefinedNames(symbols, definitionsBelow),
    snapshot.document.angleUnit,
  );
  const formulaAbove = (above && getStepExpression(above.step)) ?? PLACEHOLDER;
  return {
    ...addKnownNames(run, formulaAbove),
    hasUnits: run.hasUnits || hasQuantity(formulaAbove),
    dependentVariables: new Map([
      ...listDependentVariables(formulaAbove),
      ...run.dependentVariables,
    ]),
  };
}

/** A run in the source field. It starts empty on a blank line, so that typing replaces the 0 or □. */
export function createSourceRun(
  snapshot: Snapshot,
  context: EditorContext,
  text?: string,
): TypingRun {
  const initialText = getCurrentStep(snapshot).source;
  const isInitial = text === undefined || text === initialText;
  const buffer = createBufferAtEnd(isInitial && isBlank(snapshot) ? '' : (text ?? initialText));
  const run = createLineRun(snapshot, WHOLE_FORMULA, context);
  return { ...run, display: 'text', buffer, initialText };
}

/** Replaces the active run. In the formula, its reading shows at once. */
export function updateRun(
  state: EditorData,
  run: TypingRun,
  requestedSelection: TextRange | null = null,
): EditorData {
  const { typing, notice } = state;
  if (!typing) return state;
  const reading = run.display === 'typeset' ? readTyping(run) : null;
  // The message of a fault waits for a pause in typing. The fault itself is marked at once.
  const error = reading?.ok ? null : typing.error;
  const preview = reading?.preview ?? typing.preview;
  // A notice's action applies to the formula as it was before this text.
  const isNoticeStale = notice?.action && run.buffer.text !== run.initialText;
  return {
    ...state,
    typing: { ...typing, run, requestedSelection, preview, error },
    notice: isNoticeStale ? null : notice,
  };
}

/** An empty line is always typed in place. */
export function beginTyping(
  state: EditorData,
  run: TypingRun,
  context: EditorContext,
  placement: Typing['placement'] = isEmptyStep(getCurrentStep(state)) ? 'replace' : 'append',
): EditorData {
  const typing: Typing = {
    run,
    base: getSnapshot(state),
    placement,
    stepId: placement === 'replace' ? getCurrentStep(state).id : context.createId(),
    isPartial: !isWholeFormula(run.target),
    preview: null,
    error: null,
    requestedSelection: null,
    stored: null,
  };
  return updateRun({ ...state, typing, endedTyping: null, hints: [] }, run);
}

/** Opens the keypad over the selection, at the caret, or else at the end of the formula. */
export function startTyping(
  state: EditorData,
  context: EditorContext,
  placement?: Typing['placement'],
): EditorData {
  if (!getStepExpression(getCurrentStep(state))) return state;
  const target = getTypingTarget(state);
  const run = createLineRun(state, target ?? WHOLE_FORMULA, context);
  const buffer = target ? run.buffer : createBufferAtEnd(run.buffer.text);
  return beginTyping({ ...state, mode: 'formula' }, { ...run, buffer }, context, placement);
}

/** A run that is active in the formula goes on in the source field, and still makes one step. */
export function startSourceTyping(state: EditorData, context: EditorContext): EditorData {
  const { mode, typing } = state;
  if (mode === 'source') return state;
  const inField = { ...state, mode: 'source', selection: null, caret: null } as const;
  if (!typing) return beginTyping(inField, createSourceRun(state, context), context);
  if (typing.run.display === 'text') return inField;
  const reading = readTyping(typing.run);
  if (!reading.ok) return updateRun(inField, convertToTextRun(typing.run));
  const { addedSymbols, knownNames } = typing.run;
  const { expression } = reading.draft;
  const sourceRun = createSourceRun(typing.base, context, printSource(expression));
  const run = addKnownNames({ ...sourceRun, addedSymbols, knownNames }, expression);
  return saveTyping(updateRun(inField, run), context).state;
}

function getRunAfterKey({ run, base }: Typing, command: KeyCommand): TypingRun {
  const isBlankSelected = isBlank(base) && isUntouched(run);
  // The page draws the "=" that continues the line above.
  const isLeadingEquals = command.kind === 'text' && command.text.trim() === '=';
  if (isBlankSelected && isLeadingEquals && base.currentIndex > 0) return run;
  // Templates wrap the selection, except the starting 0, which they replace.
  const wrapsSelection = command.kind !== 'move' && command.kind !== 'backspace';
  const buffer = isBlankSelected && wrapsSelection ? selectAll(PLACEHOLDER_TEXT) : run.buffer;
  return applyKey({ ...run, buffer }, command);
}

export function pressKey(
  state: EditorData,
  command: KeyCommand,
  context: EditorContext,
): EditorData {
  const started = state.typing ? state : startTyping(state, context);
  if (!started.typing) return state;
  const run = getRunAfterKey(started.typing, command);
  const { start, end } = run.buffer;
  if (run.display === 'text') return updateRun(started, run, { start, end });
  return updateRun({ ...started, mode: started.mode === 'off' ? 'formula' : started.mode }, run);
}

export function changeSourceText(
  state: EditorData,
  text: string,
  context: EditorContext,
): EditorData {
  const started = startSourceTyping(state, context);
  if (!started.typing) return started;
  const { run } = started.typing;
  const lengthAfterCursor = run.buffer.text.length - run.buffer.end;
  const buffer = createBufferWithCursor(text, Math.max(text.length - lengthAfterCursor, 0));
  return updateRun(started, { ...run, buffer });
}

export function changeSourceSelection(state: EditorData, selection: TextRange): EditorData {
  if (!state.typing || state.mode !== 'source') return state;
  const { run } = state.typing;
  return updateRun(state, { ...run, buffer: selectRange(run.buffer.text, selection) });
}

/** After its run has ended, a hint resumes the run, so that the step is amended. */
export function applyHint(
  state: EditorData,
  { alternativeText }: ReadingHint,
  context: EditorContext,
): EditorData {
  const resumed = state.typing ? state : { ...state, ...state.endedTyping };
  if (!resumed.typing) return state;
  const buffer = createBufferAtEnd(alternativeText);
  const cursor = { start: buffer.start, end: buffer.end };
  const updated = updateRun(resumed, { ...resumed.typing.run, buffer }, cursor);
  const saved = state.typing ? saveTyping(updated, context).state : endTyping(updated, context);
  return { ...saved, focusRequestCount: state.focusRequestCount + 1 };
}
