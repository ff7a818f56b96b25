import { insertOperand } from './insertTemplate';
import { snapCursor } from './moveCursor';
import { findTokenBefore, isSpelledOut, scanTokens } from './scanTokens';
import { findSlot, isFraction, listTemplates, type SlotPosition } from './templates';
import {
  createBufferWithCursor,
  getSelectedText,
  insertText,
  PLACEHOLDER_TEXT,
  selectRange,
  type BufferDisplay,
  type TextBuffer,
  type TextRange,
} from './textBuffer';

/** Removes the selection. A slot that this empties gets its placeholder back. */
function deleteSelection(buffer: TextBuffer): TextBuffer {
  const slot = findSlot(scanTokens(buffer.text), buffer)?.slot;
  if (slot && buffer.start <= slot.start && buffer.end >= slot.end) {
    const { text, end } = insertText(buffer, PLACEHOLDER_TEXT);
    return snapCursor(text, end);
  }
  const isAtEnd = /^\s*([)\]},]|$)/.test(buffer.text.slice(buffer.end));
  const start = isAtEnd ? buffer.text.slice(0, buffer.start).trimEnd().length : buffer.start;
  return insertText({ ...buffer, start }, '');
}

function getSlotContent(text: string, slot: TextRange | undefined): string {
  const content = slot ? text.slice(slot.start, slot.end) : '';
  return content === PLACEHOLDER_TEXT ? '' : content;
}

/** Handles Backspace at the start of a slot: it steps to the previous slot or removes the template. */
function deleteAtSlotStart(text: string, { template, slot, slotIndex }: SlotPosition): TextBuffer {
  const previousSlot = template.slots[slotIndex - 1];
  const isEmptyDenominator = isFraction(template) && getSlotContent(text, slot) === '';
  if (previousSlot && !isEmptyDenominator) return snapCursor(text, previousSlot.end);

  const [content = '', ...otherContents] = template.slots.map((each) => getSlotContent(text, each));
  const wholeTemplate = selectRange(text, template);
  // Prefilled slots hold a name or one digit. Anything else is the user's, and takes a second press.
  const holdsOtherInput = otherContents.some(
    (other) => !/^([a-z]*|‹.*›|[01]|10|True)$/.test(other),
  );
  if (holdsOtherInput) return wholeTemplate;
  if (content === '') return deleteSelection(wholeTemplate);
  const unwrapped = insertOperand(wholeTemplate, content);
  return previousSlot
    ? unwrapped
    : createBufferWithCursor(unwrapped.text, unwrapped.end - content.length);
}

/**
 * Removes the selection, or the digit, letter, token or empty template before the cursor. Returns
 * null if the cursor is at the start of the text.
 */
export function deleteBackward(buffer: TextBuffer, display: BufferDisplay): TextBuffer | null {
  const { text, start, end } = buffer;
  const tokens = scanTokens(text);
  const position = findSlot(tokens, buffer);
  if (position && start <= position.slot.start) {
    const isEmptySlot = end >= position.slot.end && getSelectedText(buffer) === PLACEHOLDER_TEXT;
    if (isEmptySlot || (start === end && display === 'typeset')) {
      return deleteAtSlotStart(text, position);
    }
  }
  const token = findTokenBefore(tokens, start);
  const isMissingOperand =
    getSelectedText(buffer) === PLACEHOLDER_TEXT && token?.kind === 'operator';
  if (isMissingOperand) return deleteSelection({ text, start: token.start, end });
  if (start < end) return deleteSelection(buffer);
  if (!token) return null;
  const lastSlot = listTemplates(tokens)
    .find((template) => template.end === token.end)
    ?.slots.at(-1);
  if (lastSlot && display === 'typeset') {
    return deleteBackward(snapCursor(text, lastSlot.end), display);
  }
  const isPartial = isSpelledOut(token) || start < token.end;
  const deletionStart = isPartial ? Math.min(start, token.end) - 1 : token.start;
  return deleteSelection({ text, start: deletionStart, end: start });
}
