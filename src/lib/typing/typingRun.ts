import type { StepDraft, SymbolDefinition } from '../derivation/model';
import { formatLabelText } from '../edits/labelText';
import { getSelectedExpression, type Selection } from '../edits/selection';
import type { Expression } from '../expression/expression';
import { getBoundNamesAt, listSymbolNames } from '../expression/symbols';
import { parseInput, parsePartialInput, type ReadingHint } from '../input/parseInput';
import { applyKeyCommand, type KeyCommand } from './keyCommand';
import { getCaretCursor, locateBuffer, type TypingPreview } from './preview';
import {
  collapseSelection,
  getSelectedText,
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
  isUnrelated,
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
  readonly symbols: readonly SymbolDefinition[];
  /** Definitions that came with pasted text. */
  readonly addedSymbols: readonly SymbolDefinition[];
  /** The whole text came from the clipboard. */
  readonly isPasted: boolean;
}

/** The range locates the cause in `text`. */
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

export type Reading = AcceptedReading | { readonly ok: false; readonly error: TypingError };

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
  symbols: readonly SymbolDefinition[],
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
    addedSymbols: [],
    isPasted: false,
  };
}

function createTypedDraft(
  { base, addedSymbols }: TypingRun,
  expression: Expression,
  label: string,
): StepDraft {
  const operation = { name: 'type', claimsEquivalence: true };
  const resetsConditions = isUnrelated(base, expression);
  return { expression, label, operation, resetsConditions, addedSymbols };
}

/** The reading of a run that changes nothing. Its draft takes back the step that the run saved. */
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

/** Parses the run's text and puts it at its target. In the formula, operands may still be missing. */
export function readRun(run: TypingRun): Reading {
  if (isUnchanged(run)) return readUnchangedRun(run);
  const { base, target, display, buffer, knownNames, boundNames, symbols } = run;
  const text = buffer.text.trim() === '' ? PLACEHOLDER_TEXT : completeInput(target, buffer.text);
  const parse = display === 'typeset' ? parsePartialInput : parseInput;
  const input = parse(text, knownNames, { boundNames, symbols });
  if (!input.ok) return { ok: false, error: { ...input.error, text } };

  const edit = insertInput(base, target, input.expression);
  if (!edit.ok) {
    return { ok: false, error: { message: edit.message, text, start: 0, end: text.length } };
  }
  const { expression, selection } = edit;
  const label = run.isPasted ? `Paste ${formatLabelText(input.expression)}` : edit.label;
  const draft = createTypedDraft(run, expression, label);
  const accepted = { ok: true, draft, selection, hints: input.hints } as const;
  if (display === 'text') {
    return { ...accepted, preview: { expression, selection: null, cursor: null } };
  }

  const prefixLength = text.length - buffer.text.length;
  const range = { start: buffer.start + prefixLength, end: buffer.end + prefixLength };
  const location = locateBuffer(expression, input.spans, { text, ...range });
  // If the cursor is adjacent to no node, the typed part is selected instead.
  const isLocated = buffer.text !== '' && (location.selection ?? location.cursor) !== null;
  const preview = isLocated ? { expression, ...location } : { expression, selection, cursor: null };
  return { ...accepted, preview };
}

/** The whole formula's text, with the cursor at one edge of the typed part. */
function createWidenedBuffer(run: TypingRun, edge: 'start' | 'end'): TextBuffer | null {
  const { base, target } = run;
  if (target.kind === 'caret' && isUnchanged(run)) return createCaretBuffer(base, target.caret);
  const reading = readRun(run);
  if (!reading.ok) return null;
  const part = createTypesetBuffer(reading.preview.expression, reading.selection ?? { path: '' });
  return collapseSelection(part, edge);
}

/** Continues the run in the whole formula. Returns null if it is there already, or is refused. */
function widenRun(run: TypingRun, edge: 'start' | 'end'): TypingRun | null {
  if (run.display === 'text' || isWholeFormula(run.target)) return null;
  const buffer = createWidenedBuffer(run, edge);
  if (!buffer) return null;
  const initialText = createTypesetBuffer(run.base, { path: '' }).text;
  return { ...run, target: WHOLE_FORMULA, boundNames: new Set(), buffer, initialText };
}

/** Whether `command` applies to the operand left of the run's caret, which is not in the buffer. */
function isSuffixAtCaret({ target, buffer }: TypingRun, command: KeyCommand): boolean {
  const isSuffix =
    command.kind === 'power' ||
    command.kind === 'postfix' ||
    (command.kind === 'text' && command.text === '!');
  return isSuffix && target.kind === 'caret' && target.caret.index > 0 && buffer.text === '';
}

/** Applies one key. A key that reaches past the edge of the typed part goes on in the formula. */
export function applyKey(run: TypingRun, command: KeyCommand): TypingRun {
  const buffer = isSuffixAtCaret(run, command)
    ? null
    : applyKeyCommand(run.buffer, command, run.display);
  if (buffer) return { ...run, buffer };
  const isForward = command.kind === 'move' && command.direction === 'right';
  const widenedRun = widenRun(run, isForward ? 'end' : 'start');
  return widenedRun ? applyKey(widenedRun, command) : run;
}
