import { isGreekLetterName, isReservedName } from '../expression/names';
import { PLACEHOLDER_TEXT, type TextRange } from './textBuffer';

/**
 * The unit of cursor movement. An opener includes its function name or power operator (`sqrt(`,
 * `**{`), and a separator is a comma or a fraction bar (`}/{`). An option (`dir="+"`) is not edited.
 */
export interface Token extends TextRange {
  readonly kind:
    'opener' | 'closer' | 'separator' | 'placeholder' | 'operator' | 'operand' | 'option';
  readonly text: string;
}

/** Source that is drawn as one name or number, so that no key can split it. */
const ATOM_PATTERNS = [
  /Approx\("[^"]*", \d+\)|Symbol\("\w+"\)|‹[^›]*›|⟦[^⟦⟧]*⟧/,
  /[A-Za-z]\w*['˙]*⟨[^⟩]*⟩/,
  /\d+\.\d*\[\d+\]|[\d.]+e[+-]?\d+/,
];

const TOKEN_PATTERNS = [
  ...ATOM_PATTERNS,
  /\*\*\{|\}\/\{|\*\*(?!\*\{)|[<>!=:]=|\.T\b/,
  /\w+="[^"]*"/,
  /∇[·×²]?\(/,
  // A call, and the end of (x²)′. One letter before a bracket can be a factor, so it stays apart.
  /(?:Function\("\w+"\)|[A-Za-z]\w+|f(?=\(⟪))['˙]*\(⟪?|\)'+⟨\w+⟩/,
  /[A-Za-z]\w*|[\d.]+|[\uD800-\uDBFF].|\S/,
];

const TOKEN_PATTERN = new RegExp(TOKEN_PATTERNS.map(({ source }) => source).join('|'), 'g');

function getTokenKind(text: string): Token['kind'] {
  if (text === ',' || text === '}/{') return 'separator';
  if (text === PLACEHOLDER_TEXT) return 'placeholder';
  if (/[([{⟪]$/.test(text)) return 'opener';
  if (/^[)\]}]/.test(text)) return 'closer';
  if (text.endsWith('"')) return 'option';
  return /^([-+±∓*·×/^=<>]+|[!:]=|or|and)$/.test(text) ? 'operator' : 'operand';
}

/** Splits any text into tokens, valid input or not. Whitespace yields no token. */
export function scanTokens(text: string): Token[] {
  return Array.from(text.matchAll(TOKEN_PATTERN), ({ 0: match, index }) => ({
    kind: getTokenKind(match),
    text: match,
    start: index,
    end: index + match.length,
  }));
}

/** Whether Backspace removes a token one character at a time, as in a number or a typed name. */
export function isSpelledOut({ text }: Token): boolean {
  return /^([A-Za-z]\w*|[\d.]+)$/.test(text) && !isReservedName(text) && !isGreekLetterName(text);
}

export function endsOperand(token: Token | undefined): boolean {
  return token?.kind === 'operand' || token?.kind === 'closer' || token?.kind === 'placeholder';
}

export function isRelationSign(text: string): boolean {
  return /^([=<>]|[!:]=)/.test(text);
}

export function findTokenBefore(tokens: readonly Token[], offset: number): Token | undefined {
  return tokens.findLast((token) => token.start < offset);
}

export function findTokenAfter(tokens: readonly Token[], offset: number): Token | undefined {
  return tokens.find((token) => token.end > offset);
}

export function listTokensIn(tokens: readonly Token[], { start, end }: TextRange): Token[] {
  return tokens.filter((token) => token.start >= start && token.end <= end);
}
