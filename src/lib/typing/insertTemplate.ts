import { findTokenAfter, findTokenBefore, scanTokens, type Token } from './scanTokens';
import { findSlot, isExponent, isFraction, listTemplates } from './templates';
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

/** Whether `left` and `right` would merge into one name or number (`x` and `2`, `2` and `e`). */
function needsSpace(left: string, right: string): boolean {
  const leftEnd = left.slice(-32);
  if (/_\d+$/.test(leftEnd) && /^\d/.test(right)) return false;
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

function endsOperand(token: Token | undefined): boolean {
  return token?.kind === 'operand' || token?.kind === 'closer' || token?.kind === 'placeholder';
}

/** Selects the fraction that ends at the cursor, if there is one. */
function selectPrecedingFraction(buffer: TextBuffer): TextBuffer {
  const fraction = listTemplates(scanTokens(buffer.text)).find(
    (template) => isFraction(template) && template.end === buffer.start,
  );
  return fraction && buffer.start === buffer.end ? selectRange(buffer.text, fraction) : buffer;
}

/**
 * Appends `suffix`, such as `**{□}` or `!`, to the selection or to the operand before the cursor.
 * Without either it inserts a placeholder for that operand.
 */
export function insertPostfix(original: TextBuffer, suffix: string): TextBuffer {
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

/** The offset at which the term that ends at `offset` starts. */
function findTermStart(text: string, offset: number): number {
  let depth = 0;
  let start = offset;
  for (const token of scanTokens(text.slice(0, offset)).reverse()) {
    const isFactorOperator = /^[*/^]+$/.test(token.text);
    if (depth === 0 && !endsOperand(token) && !isFactorOperator) break;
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
  const numerator = hasTerm ? { text, start: findTermStart(text, start), end } : buffer;
  const fraction = insertTemplate(numerator, '{□}/{□}');
  if (getSelectedText(fraction) === PLACEHOLDER_TEXT) return fraction;
  const denominatorStart = fraction.end + '}/{'.length;
  return selectRange(fraction.text, { start: denominatorStart, end: denominatorStart + 1 });
}

/** Inserts a pair of brackets, or only the opening one in front of an operand. */
export function openBracket(buffer: TextBuffer): TextBuffer {
  const nextKind = findTokenAfter(scanTokens(buffer.text), buffer.end)?.kind;
  const isBeforeOperand = nextKind === 'operand' || nextKind === 'opener';
  return buffer.start === buffer.end && isBeforeOperand
    ? insertText(buffer, '(')
    : insertTemplate(buffer, '(□)');
}

function hasUnclosedBracket(text: string, opening: string, closing: string): boolean {
  return text.split(opening).length > text.split(closing).length;
}

/** Whether the cursor is in an exponent or a fraction. */
export function isInBraces({ text, start }: TextBuffer): boolean {
  return hasUnclosedBracket(text.slice(0, start), '{', '}');
}

/** Moves past the enclosing round bracket, or inserts one if an opening bracket still needs it. */
export function closeBracket(buffer: TextBuffer): TextBuffer {
  const { text } = buffer;
  const template = findSlot(scanTokens(text), buffer)?.template;
  if (!template) return insertText(buffer, ')');
  const afterTemplate = createBufferWithCursor(text, template.end);
  if (template.opener.endsWith('{')) return closeBracket(afterTemplate);
  const isBalanced = isInBraces(buffer) || !hasUnclosedBracket(text, '(', ')');
  return isBalanced && template.opener.endsWith('(') ? afterTemplate : insertText(buffer, ')');
}

/**
 * Inserts an operator. At the end of an exponent a sign continues on the baseline, and a relation
 * leaves every completed template, because it can only be at the top level.
 */
export function insertOperator(buffer: TextBuffer, operator: string): TextBuffer {
  const { text, start, end } = buffer;
  const tokens = scanTokens(text);
  const position = findSlot(tokens, buffer);
  const isAfterOperand = start === end && endsOperand(findTokenBefore(tokens, start));
  if (!position || !isAfterOperand || end < position.slot.end) return insertText(buffer, operator);
  const { template } = position;
  const isComplete = !text.slice(end, template.end).includes(PLACEHOLDER_TEXT);
  const leavesTemplate = /^[=<>]|^!=/.test(operator)
    ? isComplete && template.opener !== 'Piecewise('
    : operator !== '*' && isExponent(template);
  return leavesTemplate
    ? insertOperator(createBufferWithCursor(text, template.end), operator)
    : insertText(buffer, operator);
}
