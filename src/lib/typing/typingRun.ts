import type { StepDraft, SymbolDefinition } from '../derivation/model';
import { TYPED_LINE } from '../document/step';
import { formatLabelText } from '../edits/labelText';
import { getSelectedExpression, type Selection } from '../edits/selection';
import { isNumericFunction } from '../expression/arity';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { hasQuantity } from '../expression/notation';
import type { DeclaredSymbol } from '../expression/matrixShape';
import { listNodes } from '../expression/path';
import { getBoundNamesAt, listDependentVariables, listSymbolNames } from '../expression/symbols';
import type { AngleUnit, ReadingHint } from '../input/parseInput';
import { applyKeyCommand, type KeyCommand } from './keyCommand';
import { pasteOperand } from './pasteOperand';
import { getCaretCursor, locateBuffer, locateFault, type TypingPreview } from './preview';
import { convertToReadableText } from './readableText';
import { parseBuffer } from './parseBuffer';
import { buildTypedFormula } from './typedFormula';
import {
  collapseSelection,
  getSelectedText,
  insertText,
  PLACEHOLDER_TEXT,
  selectAll,
  type BufferDisplay,
  type TextBuffer,
  type TextRange,
} from './textBuffer';
import { createCaretBuffer, createTypesetBuffer } from './typesetBuffer';
import {
  completeInput,
  getTargetPath,
  insertInput,
  insertTypedFormula,
  isWholeFormula,
  WHOLE_FORMULA,
  type TypingTarget,
} from './typingTarget';

/** The typing between two other actions. It becomes at most one step. */
export interface TypingRun {
  /** The formula before the run. */
  readonly base: Expression;
  readonly target: TypingTarget;
  readonly display: BufferDisplay;
  readonly buffer: TextBuffer;
  /** Text that stands for `base` itself. */
  readonly initialText: string;
  /** Names that read as one symbol, never as a product of letters. */
  readonly knownNames: ReadonlySet<string>;
  /** The variables of the sums and integrals around the target. */
  readonly boundNames: ReadonlySet<string>;
  readonly symbols: readonly DeclaredSymbol[];
  readonly angleUnit: AngleUnit;
  /** The formula's functions that are written without arguments, with their variables. */
  readonly dependentVariables: ReadonlyMap<string, readonly string[]>;
  readonly hasUnits: boolean;
  /** Definitions that came with pasted text. */
  readonly addedSymbols: readonly SymbolDefinition[];
  /** The whole text came from the clipboard. */
  readonly isPasted: boolean;
}

/** The range locates the cause in `text`, which is readable text. */
export interface TypingError extends TextRange {
  readonly message: string;
  readonly text: string;
}

export interface AcceptedReading {
  readonly ok: true;
  readonly draft: StepDraft;
  /** The part of the draft's formula that the text became. */
  readonly selection: Selection | null;
  readonly preview: TypingPreview;
  readonly hints: readonly ReadingHint[];
}

export interface RefusedReading {
  readonly ok: false;
  readonly error: TypingError;
  /** What was typed in the formula, with its fault. Null for the source line's text. */
  readonly preview?: TypingPreview | null;
}

export type Reading = AcceptedReading | RefusedReading;

/** Inside its binder, the variable `i` or `e` is typed as the bare letter. */
function printSelectedText(
  base: Expression,
  selection: Selection,
  boundNames: ReadonlySet<string>,
): string {
  const { text } = createTypesetBuffer(getSelectedExpression(base, selection), { path: '' });
  return text.replace(/Symbol\("([ei])"\)/g, (quotedName, name: string) =>
    boundNames.has(name) ? name : quotedName,
  );
}

/** Starts with the target's text selected, so that keys replace or wrap it. */
export function createRun(
  base: Expression,
  target: TypingTarget,
  symbols: readonly DeclaredSymbol[],
  angleUnit: AngleUnit = 'radians',
): TypingRun {
  const boundNames = getBoundNamesAt(base, getTargetPath(target));
  const text =
    target.kind === 'selection' ? printSelectedText(base, target.selection, boundNames) : '';
  return {
    base,
    target,
    display: 'typeset',
    buffer: selectAll(text),
    initialText: text,
    knownNames: new Set([...listSymbolNames(base), ...symbols.map(({ name }) => name)]),
    boundNames,
    symbols,
    angleUnit,
    dependentVariables: new Map(listDependentVariables(base)),
    hasUnits: hasQuantity(base),
    addedSymbols: [],
    isPasted: false,
  };
}

/** Keeps the names of `formula` whole, as text that is printed from it requires: `ab` is no product. */
export function addKnownNames(run: TypingRun, formula: Expression): TypingRun {
  return { ...run, knownNames: new Set([...run.knownNames, ...listSymbolNames(formula)]) };
}

function createTypedDraft(
  { addedSymbols }: TypingRun,
  expression: Expression,
  label: string,
): StepDraft {
  return { expression, label, operation: TYPED_LINE, addedSymbols };
}

/** The reading of a run that changes nothing. Its draft holds `run.base` itself. */
export function readUnchangedRun(run: TypingRun): AcceptedReading {
  const { base, target, display } = run;
  const selection = target.kind === 'selection' && display === 'typeset' ? target.selection : null;
  const cursor = target.kind === 'caret' ? getCaretCursor(base, target.caret) : null;
  const draft = createTypedDraft({ ...run, addedSymbols: [] }, base, 'Edit formula');
  return {
    ok: true,
    draft,
    selection,
    preview: { expression: base, selection, cursor },
    hints: [],
  };
}

/** Whether the run still has the text and selection that it started with. */
export function isUntouched({ buffer, initialText }: TypingRun): boolean {
  return buffer.text === initialText && getSelectedText(buffer) === initialText;
}

function isUnchanged(run: TypingRun): boolean {
  const { buffer, initialText, display, target } = run;
  if (buffer.text.trim() === '') {
    // Emptied text otherwise leaves a placeholder.
    const isBlankFormula = isWholeFormula(target) && initialText === '0';
    return display === 'text' || target.kind === 'caret' || isBlankFormula;
  }
  return display === 'text' ? buffer.text === initialText : isUntouched(run);
}

/** The run's text as a user may see it: in the source line, on the clipboard or in storage. */
export function getRunText(run: TypingRun): string {
  return convertToTextRun(run).buffer.text;
}

/** The same run, continued in the source line. */
export function convertToTextRun(run: TypingRun): TypingRun {
  if (run.display === 'text') return run;
  const initialText = convertToReadableText(selectAll(run.initialText)).text;
  return { ...run, display: 'text', buffer: convertToReadableText(run.buffer), initialText };
}

/** The formula with the run's keys drawn at its target, and `faultRange` of them marked. */
export function previewKeys(run: TypingRun, faultRange?: TextRange): TypingPreview | null {
  const typed = buildTypedFormula(run.buffer.text, run.knownNames);
  if (!typed) return null;
  const root = insertTypedFormula(run.base, run.target, typed.expression);
  const preview = locateBuffer(root, typed.spans, run.buffer) ?? {
    expression: root,
    selection: null,
    cursor: null,
  };
  return {
    ...preview,
    isAsTyped: true,
    fault: faultRange && locateFault(root, typed.spans, faultRange),
  };
}

/** `range` locates the cause in the run's buffer. */
function refuseRun(run: TypingRun, message: string, { start, end }: TextRange): RefusedReading {
  const cause = { text: run.buffer.text, start: Math.max(start, 0), end: Math.max(end, 0) };
  if (run.display === 'text') return { ok: false, error: { message, ...cause }, preview: null };
  return {
    ok: false,
    error: { message, ...convertToReadableText(cause) },
    preview: previewKeys(run, cause),
  };
}

function shiftRange({ start, end }: TextRange, distance: number): TextRange {
  return { start: start + distance, end: end + distance };
}

/** Radians while the buffer holds an angle in radians from `base`, which must not gain a °. */
function getAngleUnit(run: TypingRun): AngleUnit {
  if (run.angleUnit === 'radians' || run.display === 'text') return run.angleUnit;
  const hasRadianAngle = listNodes(run.base).some((node) => {
    if (node.kind !== 'call' || !isNumericFunction(node.name)) return false;
    const { text } = createTypesetBuffer(node, { path: '' });
    const input = run.buffer.text.includes(text) ? parseBuffer(text, 'typeset', run) : null;
    return input?.ok && !areExpressionsEqual(input.expression, node);
  });
  return hasRadianAngle ? 'radians' : 'degrees';
}

/** Parses the run's text and puts it at its target. In the formula, operands may still be missing. */
export function readRun(run: TypingRun): Reading {
  if (isUnchanged(run)) return readUnchangedRun(run);
  const { base, target, display, buffer } = run;
  const isEmpty = buffer.text.trim() === '';
  const text = isEmpty ? PLACEHOLDER_TEXT : completeInput(target, buffer.text);
  const prefixLength = text.length - buffer.text.length;
  const input = parseBuffer(text, display, { ...run, angleUnit: getAngleUnit(run) });
  if (!input.ok) return refuseRun(run, input.error.message, shiftRange(input.error, -prefixLength));

  const edit = insertInput(base, target, input.expression);
  if (!edit.ok) return refuseRun(run, edit.message, selectAll(buffer.text));
  const { expression, selection } = edit;
  const label = run.isPasted ? `Paste ${formatLabelText(input.expression)}` : edit.label;
  const draft = createTypedDraft(run, expression, label);
  const accepted = { ok: true, draft, selection, hints: input.hints } as const;
  const plainPreview = {
    expression,
    selection: display === 'text' ? null : selection,
    cursor: null,
  };
  if (display === 'text' || isEmpty) return { ...accepted, preview: plainPreview };

  // The cursor can be where the parsed formula has no node, such as between two signs.
  const preview =
    locateBuffer(expression, input.spans, { text, ...shiftRange(buffer, prefixLength) }) ??
    previewKeys(run) ??
    plainPreview;
  return { ...accepted, preview };
}

/**
 * Continues the run in the whole formula, with the cursor at one edge of the typed part. Returns
 * null if it is there already, or is refused.
 */
function widenRun(run: TypingRun, edge: 'start' | 'end'): TypingRun | null {
  const { base, target, display } = run;
  const reading = display === 'text' || isWholeFormula(target) ? null : readRun(run);
  if (!reading?.ok) return null;
  const { expression } = reading.draft;
  const buffer =
    target.kind === 'caret' && isUnchanged(run)
      ? createCaretBuffer(base, target.caret)
      : collapseSelection(createTypesetBuffer(expression, reading.selection ?? { path: '' }), edge);
  return {
    ...addKnownNames(run, expression),
    target: WHOLE_FORMULA,
    boundNames: new Set(),
    buffer,
    initialText: createTypesetBuffer(base, { path: '' }).text,
  };
}

/** Whether `command` continues the operand left of the run's caret, which is not in the buffer. */
function continuesOperandAtCaret({ target, buffer }: TypingRun, command: KeyCommand): boolean {
  if (target.kind !== 'caret' || target.caret.index === 0 || buffer.text !== '') return false;
  return command.kind === 'text'
    ? /^[-+±*/^=<>!°%',)]/.test(command.text)
    : ['operator', 'power', 'postfix', 'fraction', 'closeBracket'].includes(command.kind);
}

/** The edge of the typed part that an arrow has brought the cursor to, if any. */
function findReachedEdge(buffer: TextBuffer, command: KeyCommand): 'start' | 'end' | null {
  if (command.kind !== 'move' || buffer.start < buffer.end) return null;
  if (command.direction === 'left') return buffer.start === 0 ? 'start' : null;
  return buffer.end === buffer.text.length ? 'end' : null;
}

/** Pastes a formula as one operand. Other text is inserted as it is, and selected if it is faulty. */
function pasteText(run: TypingRun, text: string): TypingRun {
  const input = parseBuffer(text, 'text', run);
  if (input.ok && !/^\s*\+/.test(text)) {
    const buffer = pasteOperand(run.buffer, input.expression);
    return addKnownNames({ ...run, buffer }, input.expression);
  }
  const pasted = { ...run, buffer: insertText(run.buffer, text) };
  return readRun(pasted).ok
    ? pasted
    : { ...run, buffer: { ...pasted.buffer, start: run.buffer.start } };
}

/** Applies one key. A key that reaches the edge of the typed part goes on in the whole formula. */
export function applyKey(run: TypingRun, command: KeyCommand): TypingRun {
  if (command.kind === 'paste' && run.display === 'typeset') return pasteText(run, command.text);
  const buffer = continuesOperandAtCaret(run, command)
    ? null
    : applyKeyCommand(run.buffer, command, run.display);
  if (buffer) {
    const edge = findReachedEdge(buffer, command);
    return (edge && widenRun({ ...run, buffer }, edge)) ?? { ...run, buffer };
  }
  const isForward = command.kind === 'move' && command.direction === 'right';
  const widenedRun = widenRun(run, isForward ? 'end' : 'start');
  return widenedRun ? applyKey(widenedRun, command) : run;
}
