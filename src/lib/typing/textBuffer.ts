export const PLACEHOLDER_TEXT = '□';

/** Follows the bracket of a function that one key inserted, until the user types that bracket too. */
export const IMPLIED_BRACKET_MARK = '⟪';

/** Enclose the variable of an integral, sum or limit until the user sets it: `‹x›`. */
export const DEFAULT_VARIABLE_MARKS = ['‹', '›'] as const;

export const MARK_PATTERN = /[⟪‹›]/g;

/** Character offsets. `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

/** Text under edit. The range is its selection, or its cursor if `start` equals `end`. */
export interface TextBuffer extends TextRange {
  readonly text: string;
}

/**
 * How the user sees a buffer: as `text` in the source line, or `typeset` in the formula. A typeset
 * buffer holds exponents, numerators and denominators in braces, which group without being drawn,
 * and the marks above. Its text is internal: `convertToReadableText` gives what a user may see.
 */
export type BufferDisplay = 'text' | 'typeset';

export function createBufferWithCursor(text: string, offset: number): TextBuffer {
  return { text, start: offset, end: offset };
}

export function selectRange(text: string, { start, end }: TextRange): TextBuffer {
  return { text, start, end };
}

export function selectAll(text: string): TextBuffer {
  return { text, start: 0, end: text.length };
}

export function getSelectedText({ text, start, end }: TextBuffer): string {
  return text.slice(start, end);
}

/** Puts the cursor at `edge` of the selection. A selected placeholder stays selected. */
export function collapseSelection(buffer: TextBuffer, edge: 'start' | 'end'): TextBuffer {
  const isPlaceholder = getSelectedText(buffer) === PLACEHOLDER_TEXT;
  return isPlaceholder ? buffer : createBufferWithCursor(buffer.text, buffer[edge]);
}

/** Replaces the selection with `insertion` and puts the cursor after it. */
export function insertText({ text, start, end }: TextBuffer, insertion: string): TextBuffer {
  return createBufferWithCursor(
    text.slice(0, start) + insertion + text.slice(end),
    start + insertion.length,
  );
}
