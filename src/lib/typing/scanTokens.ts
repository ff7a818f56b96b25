import { isGreekLetterName, isReservedName } from '../expression/names';
import { PLACEHOLDER_TEXT, type TextRange } from './textBuffer';

/**
 * The unit of cursor movement. An opener includes its function name or power operator (`sqrt(`,
 * `**{`), and a separator is a comma or a fraction bar (`}/{`).
 */
export interface Token extends TextRange {
  readonly kind: 'opener' | 'closer' | 'separator' | 'placeholder' | 'operator' | 'operand';
  readonly text: string;
}

const TOKEN_PATTERN = /\*\*\{|\}\/\{|\*\*|[<>!=]=|[A-Za-z]\w*\(?|[\d.]+|[\uD800-\uDBFF].|\S/g;

function getTokenKind(text: string): Token['kind'] {
  if (text === ',' || text === '}/{') return 'separator';
  if (text === PLACEHOLDER_TEXT) return 'placeholder';
  if (/[([{]$/.test(text)) return 'opener';
  if (/^[)\]}]$/.test(text)) return 'closer';
  return /^([-+±∓*/^=<>]+|!=|or)$/.test(text) ? 'operator' : 'operand';
}

function createToken(text: string, start: number): Token {
  return { kind: getTokenKind(text), text, start, end: start + text.length };
}

/** Splits any text into tokens, valid input or not. Whitespace yields no token. */
export function scanTokens(text: string): Token[] {
  return [...text.matchAll(TOKEN_PATTERN)].flatMap(({ 0: match, index }) => {
    const isLetterBeforeBracket = /^[A-Za-z]\($/.test(match);
    return isLetterBeforeBracket
      ? [createToken(match.charAt(0), index), createToken('(', index + 1)]
      : [createToken(match, index)];
  });
}

/** Whether Backspace removes a token one character at a time, as in a number or a typed name. */
export function isSpelledOut({ text }: Token): boolean {
  return /^[\w.]+$/.test(text) && !isReservedName(text) && !isGreekLetterName(text);
}

export function findTokenBefore(tokens: readonly Token[], offset: number): Token | undefined {
  return tokens.findLast((token) => token.start < offset);
}

export function findTokenAfter(tokens: readonly Token[], offset: number): Token | undefined {
  return tokens.find((token) => token.end > offset);
}
