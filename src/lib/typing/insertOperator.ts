import { getFunctionDefinition } from '../expression/functionTable';
import { moveCursor } from './moveCursor';
import {
  endsOperand,
  findTokenBefore,
  isRelationSign,
  listTokensIn,
  scanTokens,
  type Token,
} from './scanTokens';
import {
  findSlot,
  getFunctionName,
  isBraced,
  isExponent,
  isFraction,
  type SlotPosition,
} from './templates';
import {
  createBufferWithCursor,
  insertText,
  PLACEHOLDER_TEXT,
  type TextBuffer,
} from './textBuffer';

/** The slot whose last operand the cursor follows, or null. */
function findEndedSlot(buffer: TextBuffer): SlotPosition | null {
  const tokens = scanTokens(buffer.text);
  const position = findSlot(tokens, buffer);
  const isAfterOperand =
    buffer.start === buffer.end && endsOperand(findTokenBefore(tokens, buffer.start));
  return position && isAfterOperand && buffer.end >= position.slot.end ? position : null;
}

function hasOuterOperator(tokens: readonly Token[]): boolean {
  let depth = 0;
  return tokens.some(({ kind }) => {
    depth += Number(kind === 'opener') - Number(kind === 'closer');
    return depth === 0 && kind === 'operator';
  });
}

/** Whether the slot is a denominator that was typed as in text: the (x + 1)² of 1/(x + 1)². */
function isBracketedDenominator(
  text: string,
  { template, slot, slotIndex }: SlotPosition,
): boolean {
  if (!isFraction(template) || slotIndex !== 1) return false;
  const tokens = listTokensIn(scanTokens(text), slot);
  return tokens[0]?.text === '(' && !hasOuterOperator(tokens);
}

function isEndedByOperator(
  { text, end }: TextBuffer,
  position: SlotPosition,
  operator: string,
): boolean {
  const { template } = position;
  if (isRelationSign(operator.trim())) {
    const isComplete = !text.slice(end, template.end).includes(PLACEHOLDER_TEXT);
    return isComplete && getFunctionName(template) !== 'Piecewise';
  }
  return isBracketedDenominator(text, position) || (isExponent(template) && operator !== '/');
}

/**
 * Moves the cursor out of the templates that `operator` ends. An operator after an exponent or a
 * bracketed denominator continues on the baseline, though a fraction stays in an exponent. A
 * relation ends every completed template, because it can only be at the top level.
 */
export function leaveEndedTemplates(buffer: TextBuffer, operator: string): TextBuffer {
  const position = findEndedSlot(buffer);
  if (!position || !isEndedByOperator(buffer, position, operator)) return buffer;
  return leaveEndedTemplates(createBufferWithCursor(buffer.text, position.template.end), operator);
}

/** Two operator keys stay two operators (× × is no power, + − no ±), apart from ≤ and ≥. */
export function insertOperatorKey(original: TextBuffer, operator: string): TextBuffer {
  const buffer = leaveEndedTemplates(original, operator);
  const previous = buffer.text.charAt(buffer.start - 1);
  const wouldMerge = /[-+±*/^=<>!]/.test(previous) && !/^[<>]=$/.test(previous + operator);
  const isBeforeExponent = buffer.text.startsWith('**', buffer.end);
  return insertText(buffer, `${wouldMerge ? ' ' : ''}${operator}${isBeforeExponent ? ' ' : ''}`);
}

/** What a comma at the end of the slot at `position` does. */
function getCommaEffect({ template, slotIndex }: SlotPosition): 'advance' | 'leave' | 'insert' {
  if (isBraced(template)) return 'leave';
  const name = getFunctionName(template);
  const { arity: [, maxArity] = [0, Infinity], binder } = getFunctionDefinition(name);
  const hasFixedSlots = ['Matrix', 'Array', 'Piecewise'].includes(name) || binder !== undefined;
  if (slotIndex < template.slots.length - 1) {
    return hasFixedSlots || maxArity < Infinity ? 'advance' : 'insert';
  }
  return name === 'Matrix' || template.slots.length >= maxArity ? 'leave' : 'insert';
}

/** A comma moves to the next entry of a matrix or slot of a function, and otherwise separates. */
export function insertComma(buffer: TextBuffer): TextBuffer {
  const isBlank = buffer.text.slice(buffer.start, buffer.end) === PLACEHOLDER_TEXT;
  const position = findEndedSlot(
    isBlank ? createBufferWithCursor(buffer.text, buffer.end) : buffer,
  );
  const effect = position && getCommaEffect(position);
  if (effect === 'advance') return moveCursor(buffer, 'right') ?? buffer;
  if (!position || effect === 'insert') return insertText(buffer, ',');
  return insertComma(createBufferWithCursor(buffer.text, position.template.end));
}

/** Moves `,00` back into the root or fraction that its comma left, since it starts no number. */
export function rejoinThousands(buffer: TextBuffer): TextBuffer {
  const match = /\d([)}]+)(,0\d)$/.exec(buffer.text.slice(0, buffer.start));
  if (!match) return buffer;
  const [, closers = '', digits = ''] = match;
  const start = match.index + 1;
  const { text } = insertText({ ...buffer, start }, digits + closers);
  return createBufferWithCursor(text, start + digits.length);
}

/** The first operator that has no operand on its left: the × of `3x + × 2`. */
export function findStrayOperator(tokens: readonly Token[]): Token | undefined {
  return tokens.find((token, index) => {
    const previous = tokens[index - 1];
    if (!previous || endsOperand(previous) || token.kind !== 'operator') return false;
    // From a keyboard, `->` and `=<` are single signs.
    const isPartOfSign = previous.kind === 'operator' && previous.end === token.start;
    return /^[*/^]/.test(token.text) || (isRelationSign(token.text) && !isPartOfSign);
  });
}
