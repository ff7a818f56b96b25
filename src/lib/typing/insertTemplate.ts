import { endsOperand, findTokenBefore, scanTokens } from './scanTokens';
import { findSlot, isFraction, listTemplates } from './templates';
import {
  createBufferWithCursor,
  getSelectedText,
  insertText,
  PLACEHOLDER_TEXT,
  selectRange,
  type TextBuffer,
} from './textBuffer';

const NAME_AT_END = /[A-Za-zΑ-ω](\w*[^\W_])?$/;
const WORD_AT_START = /^[A-Za-z\d.Α-ω]/;

/**
 * Whether `left` and `right` would merge into one name or number (`x` and `2`, `2` and `e`), or
 * read as a remainder (`5%` and `2`).
 */
function needsSpace(left: string, right: string): boolean {
  const leftEnd = left.slice(-32);
  if (/_\d+$/.test(leftEnd) && /^\d/.test(right)) return false;
  if (leftEnd.endsWith('%')) return /^[\w.(Α-ω]/.test(right);
  if (NAME_AT_END.test(leftEnd)) return WORD_AT_START.test(right);
  return /[\d.]$/.test(leftEnd) && /^e/i.test(right);
}

/** Like `insertText`, but `operand` never merges with the name or number beside it. */
export function insertOperand(buffer: TextBuffer, operand: string): TextBuffer {
  const space = needsSpace(buffer.text.slice(0, buffer.start), operand) ? ' ' : '';
  const { text, end } = insertText(buffer, space + operand);
  const [before, after] = [text.slice(0, end), text.slice(end)];
  return createBufferWithCursor(needsSpace(before, after) ? `${before} ${after}` : text, end);
}

/**
 * Inserts `template` and selects its first placeholder. Selected text moves into that placeholder
 * and stays selected, so the next key either replaces it or, if it is an arrow, keeps it.
 */
export function insertTemplate(buffer: TextBuffer, template: string): TextBuffer {
  const slotOffset = template.indexOf(PLACEHOLDER_TEXT);
  if (slotOffset < 0) return insertOperand(buffer, template);
  const content = getSelectedText(buffer) || PLACEHOLDER_TEXT;
  const suffix = template.slice(slotOffset + 1);
  const { text, end } = insertOperand(buffer, template.slice(0, slotOffset) + content + suffix);
  const contentEnd = end - suffix.length;
  return selectRange(text, { start: contentEnd - content.length, end: contentEnd });
}

/** Selects the fraction or mixed number that ends at the cursor, if there is one. */
function selectPrecedingFraction(buffer: TextBuffer): TextBuffer {
  const fraction = listTemplates(scanTokens(buffer.text)).find(
    (template) => isFraction(template) && template.end === buffer.start,
  );
  if (!fraction || buffer.start < buffer.end) return buffer;
  const before = findTokenBefore(scanTokens(buffer.text), fraction.start);
  const start = before && /^\d+$/.test(before.text) ? before.start : fraction.start;
  return { ...buffer, start };
}

/**
 * Appends `suffix`, such as `**{□}` or `!`, to the selection or to the operand before the cursor.
 * Without either it inserts a placeholder for that operand.
 */
export function insertPostfix(original: TextBuffer, suffix: string): TextBuffer {
  const hiddenVariables = /⟨[^⟨⟩]*⟩$/.exec(original.text.slice(0, original.end));
  if (hiddenVariables && /^['˙]$/.test(suffix)) {
    // A prime stands between a name and its hidden variable: `y'⟨x⟩`.
    const { text } = insertText(
      createBufferWithCursor(original.text, hiddenVariables.index),
      suffix,
    );
    return createBufferWithCursor(text, original.end + suffix.length);
  }
  // A suffix directly after a fraction would apply to its denominator alone.
  const buffer = selectPrecedingFraction(original);
  const selectedText = getSelectedText(buffer);
  const hasOperand = endsOperand(findTokenBefore(scanTokens(buffer.text), buffer.start));
  if (selectedText === PLACEHOLDER_TEXT || (selectedText === '' && !hasOperand)) {
    return insertTemplate(buffer, PLACEHOLDER_TEXT + suffix);
  }
  const isCompound = scanTokens(selectedText).length > 1;
  const operand = isCompound ? `(${selectedText})` : selectedText;
  return insertTemplate(insertText(buffer, operand), suffix);
}

/** Whether the comma at `offset` groups the digits of a number: `1,000`. */
function isThousandsSeparator(text: string, offset: number): boolean {
  return /^\d,\d{3}(?!\d)/.test(text.slice(offset - 1, offset + 5));
}

/** The offset at which the term that ends at `offset` starts. */
function findTermStart(text: string, offset: number): number {
  let depth = 0;
  let start = offset;
  for (const token of scanTokens(text.slice(0, offset)).reverse()) {
    const isInTerm =
      endsOperand(token) || /^[*/^]+$/.test(token.text) || isThousandsSeparator(text, token.start);
    if (depth === 0 && !isInTerm) break;
    if (token.kind === 'closer') depth += 1;
    if (token.kind === 'opener') depth -= 1;
    start = token.start;
  }
  return start;
}

/** Makes the selection, or the term before the cursor, the numerator of a new fraction. */
export function insertFraction(buffer: TextBuffer): TextBuffer {
  const { text, start, end } = buffer;
  const hasTerm = start === end && endsOperand(findTokenBefore(scanTokens(text), start));
  // After an extra closing bracket the search runs past the start of the slot.
  const slotStart = findSlot(scanTokens(text), buffer)?.slot.start ?? 0;
  const termStart = Math.min(Math.max(findTermStart(text, start), slotStart), start);
  const numerator = hasTerm ? { text, start: termStart, end } : buffer;
  const fraction = insertTemplate(numerator, '{□}/{□}');
  if (getSelectedText(fraction) === PLACEHOLDER_TEXT) return fraction;
  const denominatorStart = fraction.end + '}/{'.length;
  return selectRange(fraction.text, { start: denominatorStart, end: denominatorStart + 1 });
}
