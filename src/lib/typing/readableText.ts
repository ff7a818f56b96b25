import { listTokensIn, scanTokens, type Token } from './scanTokens';
import { isExponent, isFraction, listTemplates } from './templates';
import { MARK_PATTERN, type TextBuffer, type TextRange } from './textBuffer';

const WORD_CHARACTER_PATTERN = /[\w.Α-ω]/;

/** Whether `tokens` are one name, number, call or pair of brackets. */
function isAtom(tokens: readonly Token[]): boolean {
  let depth = 0;
  const isSplit = tokens.slice(0, -1).some(({ kind }) => {
    depth += Number(kind === 'opener') - Number(kind === 'closer');
    return depth === 0;
  });
  return !isSplit && tokens[0]?.text !== '{';
}

/**
 * The text of a typeset buffer as someone would type it in the source line, with the same range:
 * `{1}/{x+1}` is `1/(x+1)`.
 */
export function convertToReadableText({ text, start, end }: TextBuffer): TextBuffer {
  const characters = text.split('').map((character) => character.replace(MARK_PATTERN, ''));
  const tokens = scanTokens(text);

  function replaceBraces(slot: TextRange): void {
    const [opening, closing] = [text.lastIndexOf('{', slot.start - 1), text.indexOf('}', slot.end)];
    const getSpace = (offset: number): string =>
      WORD_CHARACTER_PATTERN.test(text.charAt(offset)) ? ' ' : '';
    const isBare = isAtom(listTokensIn(tokens, slot));
    characters[opening] = isBare ? getSpace(opening - 1) : '(';
    characters[closing] = isBare ? getSpace(closing + 1) : ')';
  }

  for (const template of listTemplates(tokens)) {
    if (isFraction(template) || isExponent(template)) template.slots.forEach(replaceBraces);
  }
  const getOffset = (offset: number): number => characters.slice(0, offset).join('').length;
  return { text: characters.join(''), start: getOffset(start), end: getOffset(end) };
}
