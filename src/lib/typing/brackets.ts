import { insertTemplate } from './insertTemplate';
import {
  endsOperand,
  findTokenAfter,
  findTokenBefore,
  isRelationSign,
  scanTokens,
} from './scanTokens';
import {
  findSlot,
  getFunctionName,
  isBraced,
  isExponent,
  listEnclosingTemplates,
  type Template,
} from './templates';
import {
  createBufferWithCursor,
  getSelectedText,
  IMPLIED_BRACKET_MARK,
  insertText,
  PLACEHOLDER_TEXT,
  selectRange,
  type BufferDisplay,
  type TextBuffer,
} from './textBuffer';

/** Functions that are drawn without round brackets, but are typed with them: √(x + 1). */
const BRACKET_HIDING_NAMES = ['sqrt', 'cbrt', 'exp'];

/** Functions whose notation has no round brackets, typed or drawn. */
const BRACKETLESS_NAMES = `Abs floor ceiling root binomial Integral Derivative Limit Sum Product
  Piecewise Matrix Array`.split(/\s+/);

/** Marks the bracket of a key's function, `sin(□)`, as one that the user has not typed. */
export function markImpliedBracket(template: string): string {
  const name = /^(\w+)\(□/.exec(template)?.[1];
  if (name === undefined || BRACKETLESS_NAMES.includes(name)) return template;
  return template.replace('(', `(${IMPLIED_BRACKET_MARK}`);
}

/** Whether the user sees no closing bracket of `template`, and has typed no opening one. */
function hasNoBrackets(template: Template): boolean {
  const name = getFunctionName(template);
  const isImplied = template.opener.endsWith(IMPLIED_BRACKET_MARK);
  return (
    isBraced(template) ||
    BRACKETLESS_NAMES.includes(name) ||
    (isImplied && BRACKET_HIDING_NAMES.includes(name))
  );
}

function hasUnclosedBracket(text: string): boolean {
  return text.split('(').length > text.split(')').length;
}

/** The end of the slot or the side of a relation that the cursor is in. */
function findOperandsEnd(buffer: TextBuffer): number {
  const tokens = scanTokens(buffer.text);
  let depth = 0;
  let end = buffer.end;
  for (const token of tokens.filter(({ start }) => start >= buffer.end)) {
    const isBoundary =
      token.kind === 'closer' || token.kind === 'separator' || isRelationSign(token.text);
    if (depth === 0 && isBoundary) break;
    depth += Number(token.kind === 'opener') - Number(token.kind === 'closer');
    end = token.end;
  }
  return end;
}

/**
 * Inserts a pair of brackets. Directly after a function's key it is that function's own bracket.
 * In front of an operand, the pair encloses all that follows, and text gets only the opening one.
 */
export function openBracket(buffer: TextBuffer, display: BufferDisplay): TextBuffer {
  const { text, start, end } = buffer;
  if (text[start - 1] === IMPLIED_BRACKET_MARK && getSelectedText(buffer) === PLACEHOLDER_TEXT) {
    return selectRange(text.slice(0, start - 1) + text.slice(start), {
      start: start - 1,
      end: start,
    });
  }
  const next = findTokenAfter(scanTokens(text), end);
  const isBeforeOperand =
    start === end && (next?.kind === 'operand' || (next?.kind === 'opener' && next.text !== '**{'));
  if (!isBeforeOperand) return insertTemplate(buffer, '(□)');
  if (display === 'text') return insertText(buffer, '(');
  const closed = insertText(createBufferWithCursor(text, findOperandsEnd(buffer)), ')');
  return insertText(createBufferWithCursor(closed.text, start), '(');
}

/** Moves past the bracket that the cursor is in, or inserts one if an opening one needs it. */
function closeTextBracket(buffer: TextBuffer): TextBuffer {
  const template = findSlot(scanTokens(buffer.text), buffer)?.template;
  return template?.opener.endsWith('(') && !hasUnclosedBracket(buffer.text)
    ? createBufferWithCursor(buffer.text, template.end)
    : insertText(buffer, ')');
}

/** Moves the closing bracket of `group` back to the cursor, if operands follow it in the group. */
function shortenGroup(buffer: TextBuffer, group: Template): TextBuffer | null {
  const { text, start, end } = buffer;
  const isPlainGroup =
    group.opener === '(' && group.slots.length === 1 && text[group.end - 1] === ')';
  const hasRest = text.slice(end, group.end - 1).trim() !== '';
  if (!isPlainGroup || !hasRest || start < end) return null;
  if (!endsOperand(findTokenBefore(scanTokens(text), start))) return null;
  return insertText(
    createBufferWithCursor(text.slice(0, group.end - 1) + text.slice(group.end), start),
    ')',
  );
}

/**
 * Closes the innermost bracket that the user can see, leaving any root, fraction or exponent in
 * it. Brackets that fill an exponent end it, as in text: 2^(n + 1)x.
 */
export function closeBracket(buffer: TextBuffer, display: BufferDisplay): TextBuffer {
  if (display === 'text') return closeTextBracket(buffer);
  const { text } = buffer;
  const templates = listEnclosingTemplates(scanTokens(text), buffer);
  const index = templates.findIndex((template) => !hasNoBrackets(template));
  const [closed, parent] = index < 0 ? [] : templates.slice(index);
  if (closed) {
    const slot = parent && isExponent(parent) ? parent.slots[0] : undefined;
    const fillsExponent = parent && slot?.start === closed.start && slot.end === closed.end;
    const shortened = index === 0 ? shortenGroup(buffer, closed) : null;
    return shortened ?? createBufferWithCursor(text, fillsExponent ? parent.end : closed.end);
  }
  const call = templates.find((template) => !isBraced(template));
  if (call && !hasUnclosedBracket(text)) return createBufferWithCursor(text, call.end);
  const outermost = templates.at(-1);
  return insertText(outermost ? createBufferWithCursor(text, outermost.end) : buffer, ')');
}
