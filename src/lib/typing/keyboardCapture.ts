import type { KeyCommand } from './keyCommand';

/**
 * A text field's text and cursor are what React Native reports for every keyboard, and in the order
 * typed. So an invisible field holds padding with the cursor in the middle, and these functions
 * recover characters, Backspace, Left and Right from its changes.
 */
const PADDING_LENGTH = 256;
/** Cursor jumps beyond this come from keys such as Home and End rather than from repeated arrows. */
const MAX_ARROW_COUNT = 16;

export const CAPTURE_PADDING = ' '.repeat(2 * PADDING_LENGTH);

interface CaptureState {
  readonly text: string;
  /** Typing and Backspace leave this unchanged, so only arrow keys change it. */
  readonly lengthAfterCursor: number;
}

export const INITIAL_CAPTURE: CaptureState = {
  text: CAPTURE_PADDING,
  lengthAfterCursor: PADDING_LENGTH,
};

function repeatCommand(command: KeyCommand, count: number): KeyCommand[] {
  return Array.from({ length: count }, () => command);
}

/** The keys that turn the field's text into `text`. */
export function getTextCommands(state: CaptureState, text: string): KeyCommand[] {
  const before = state.text.slice(0, state.text.length - state.lengthAfterCursor);
  const after = text.slice(0, Math.max(text.length - state.lengthAfterCursor, 0));
  let sharedLength = 0;
  while (sharedLength < before.length && before[sharedLength] === after[sharedLength]) {
    sharedLength += 1;
  }
  const deletions = repeatCommand({ kind: 'backspace' }, before.length - sharedLength);
  const insertion = after.slice(sharedLength);
  if (insertion === '') return deletions;
  // A keyboard inserts one character or composes one word, so anything longer was pasted.
  const isTyped = [...insertion].length === 1 || /^\w+ ?$/.test(insertion);
  return [...deletions, { kind: isTyped ? 'text' : 'paste', text: insertion }];
}

/** The arrow keys that leave `lengthAfterCursor` characters after the field's cursor. */
export function getArrowCommands(state: CaptureState, lengthAfterCursor: number): KeyCommand[] {
  const distance = state.lengthAfterCursor - lengthAfterCursor;
  const count = Math.abs(distance) > MAX_ARROW_COUNT ? 1 : Math.abs(distance);
  return repeatCommand({ kind: 'move', direction: distance > 0 ? 'right' : 'left' }, count);
}

/** Whether the cursor is about to run out of padding on one side. */
export function isPaddingLow({ text, lengthAfterCursor }: CaptureState): boolean {
  return Math.min(lengthAfterCursor, text.length - lengthAfterCursor) <= MAX_ARROW_COUNT;
}
