import { findTokenAfter, findTokenBefore, scanTokens, type Token } from './scanTokens';
import { findSlot, listTemplates, type SlotPosition } from './templates';
import {
  createBufferWithCursor,
  getSelectedText,
  PLACEHOLDER_TEXT,
  selectRange,
  type TextBuffer,
} from './textBuffer';

export type Direction = 'left' | 'right';

/** Puts the cursor at `offset`, or selects the placeholder that touches it. */
export function snapCursor(text: string, offset: number): TextBuffer {
  const tokens = scanTokens(text);
  const placeholder = [findTokenBefore(tokens, offset), findTokenAfter(tokens, offset)].find(
    (token) => token?.kind === 'placeholder',
  );
  return placeholder ? selectRange(text, placeholder) : createBufferWithCursor(text, offset);
}

function leaveSlot(text: string, position: SlotPosition, direction: Direction): TextBuffer {
  const { template, slotIndex } = position;
  const isRight = direction === 'right';
  const slot = template.slots[slotIndex + (isRight ? 1 : -1)];
  if (!slot) return snapCursor(text, isRight ? template.end : template.start);
  const isSingleArgument =
    template.opener !== '{' && scanTokens(text.slice(slot.start, slot.end)).length === 1;
  if (isSingleArgument) return selectRange(text, slot);
  return snapCursor(text, isRight ? slot.start : slot.end);
}

/** The offset past `token`, or inside the template that `token` opens or closes. */
function getOffsetPast(tokens: readonly Token[], token: Token, direction: Direction): number {
  const templates = listTemplates(tokens);
  return direction === 'right'
    ? (templates.find(({ start }) => start === token.start)?.slots[0]?.start ?? token.end)
    : (templates.find(({ end }) => end === token.end)?.slots.at(-1)?.end ?? token.start);
}

/**
 * Moves over one token, into a template, to its next slot or out of it. Returns null if the cursor
 * is already at that end of the text.
 */
export function moveCursor(buffer: TextBuffer, direction: Direction): TextBuffer | null {
  const { text } = buffer;
  const isRight = direction === 'right';
  const offset = isRight ? buffer.end : buffer.start;
  const tokens = scanTokens(text);
  const position = findSlot(tokens, buffer);
  if (position && (isRight ? offset >= position.slot.end : offset <= position.slot.start)) {
    return leaveSlot(text, position, direction);
  }
  const selectedText = getSelectedText(buffer);
  if (selectedText !== '' && selectedText !== PLACEHOLDER_TEXT)
    return createBufferWithCursor(text, offset);
  const token = isRight ? findTokenAfter(tokens, offset) : findTokenBefore(tokens, offset);
  return token ? snapCursor(text, getOffsetPast(tokens, token, direction)) : null;
}
