import { isGreekLetterName, splitName } from '../../expression/names';
import { ParseError, type TextSpan } from '../../expression/parseError';
import type { InputContext } from '../inputContext';
import { isOperandEnd, isOperandStart, isRelationSign, isSign, type Token } from '../token';
import { normalizeText, type NormalizedText } from './normalizeText';

const MAX_NAME_PART_COUNT = 20;
const LEADING_PUNCTUATION: ReadonlySet<string> = new Set('=⇒⇔');
const TRAILING_PUNCTUATION: ReadonlySet<string> = new Set('.,;?');

/** A line break separates two formulas, unless an operator carries one across it. */
function resolveLineBreaks(tokens: readonly Token[]): Token[] {
  const result: Token[] = [];
  let previousLine: readonly Token[] = [];
  for (let start = 0, end = 0; start < tokens.length; start = ++end) {
    while (end < tokens.length && tokens[end]?.text !== '\n') end++;
    const line = tokens.slice(start, end);
    const [first, last] = [line[0], result.at(-1)];
    if (!first) continue;
    const isNewFormula =
      isOperandStart(first) ||
      ((isSign(first) || first.text === '|') &&
        [line, previousLine].every((part) => part.some(isRelationSign)));
    if (last && isOperandEnd(last) && isNewFormula) {
      result.push({
        kind: 'operator',
        text: ';',
        start: last.end,
        end: first.start,
        isSpaced: true,
      });
    }
    line.forEach((token) => result.push(token));
    previousLine = line;
  }
  return result;
}

/** A position in normalized text, and the tokens before it. Both lexers are functions over one. */
export class Scanner {
  readonly text: string;
  tokens: Token[] = [];
  /** Where the current lexeme starts. */
  start = 0;
  offset = 0;
  isSpaced = false;
  /** The number of open brackets that can hold a list. */
  listDepth = 0;
  /** Whether a relation sign has been scanned since the last comma. */
  isInRelation = false;
  private hasLineBreak = false;
  private readonly normalized: NormalizedText;
  private readonly searchResults = new Map<RegExp, number>();

  constructor(
    formula: string,
    readonly context: InputContext,
  ) {
    this.normalized = normalizeText(formula);
    this.text = this.normalized.text;
  }

  get previous(): Token | undefined {
    return this.tokens.at(-1);
  }

  /** The match of the sticky `pattern` at the offset, without consuming it. */
  peek(pattern: RegExp): RegExpExecArray | null {
    pattern.lastIndex = this.offset;
    return pattern.exec(this.text);
  }

  /** Consumes the match of the sticky `pattern` at the offset, if there is one. */
  match(pattern: RegExp): RegExpExecArray | null {
    const match = this.peek(pattern);
    if (match) this.offset = pattern.lastIndex;
    return match;
  }

  /** The offset of the last match of the global `pattern` in the whole text, or -1. */
  findLastOffset(pattern: RegExp): number {
    let offset = this.searchResults.get(pattern);
    if (offset === undefined) {
      offset = [...this.text.matchAll(pattern)].at(-1)?.index ?? -1;
      this.searchResults.set(pattern, offset);
    }
    return offset;
  }

  hasMatch(pattern: RegExp): boolean {
    return this.findLastOffset(pattern) >= 0;
  }

  /** Where the current lexeme, or the given part of the text, was written. */
  getSpan(start = this.start, end = this.offset): TextSpan {
    return this.normalized.getOriginalSpan(start, end);
  }

  createError(message: string): ParseError {
    return new ParseError(message, this.getSpan());
  }

  emit(kind: Token['kind'], text: string, { start, end } = this.getSpan()): void {
    const token = { kind, text, start, end, isSpaced: this.isSpaced };
    this.tokens.push(token);
    this.isSpaced = text === '\n';
    if (kind !== 'operator') return;
    if (text === '\n') this.hasLineBreak = true;
    if (text === ',') this.isInRelation = false;
    else if (isRelationSign(token)) this.isInRelation = true;
  }

  /** Emits one part of a spelling, whose first character tells its kind. */
  emitPart(text: string, span = this.getSpan()): void {
    const first = text.charAt(0);
    const isLetter = (first >= 'a' && first <= 'z') || (first >= 'A' && first <= 'Z');
    this.emit(isLetter ? 'name' : first >= '0' && first <= '9' ? 'number' : 'operator', text, span);
  }

  /** Emits the tokens of `spelling`, which spaces separate: `log _ 10`. */
  emitSpelling(spelling: string, span = this.getSpan()): void {
    for (const part of spelling.split(' ')) if (part) this.emitPart(part, span);
  }

  /** The index of the name that a subscript or accent here belongs to, before any primes, or -1. */
  findStemIndex(): number {
    const index = this.tokens.findLastIndex(({ text }) => text !== "'" && text !== '˙');
    return this.tokens[index]?.kind === 'name' ? index : -1;
  }

  /** Whether the current lexeme directly follows Δ, and so completes its name. */
  isAfterDelta(): boolean {
    const before =
      this.previous?.text === 'Delta'
        ? this.text.slice(Math.max(0, this.start - 8), this.start)
        : '';
    return /Δ$|\\Delta ?\{?$/.test(before);
  }

  /** Joins `parts` to the name at `index`: `x_12`, `R_mu_nu`, and `y_hat_i` with its accent first. */
  extendName(index: number, parts: readonly string[]): void {
    const token = this.tokens[index];
    if (!token) throw new RangeError(`extendName: no token at index ${index}`);
    if (token.text.split('_').length > MAX_NAME_PART_COUNT)
      throw this.createError('This name has too many subscripts');
    const suffix = parts.reduce((text, part, partIndex) => {
      const isSeparate = isGreekLetterName(part) || isGreekLetterName(parts[partIndex - 1] ?? '');
      return text + (partIndex === 0 || isSeparate ? '_' : '') + part;
    }, '');
    const isModifier = splitName(`x${suffix}`).subscripts.length === 0;
    const text = isModifier ? token.text.replace(/^[^_]+/, `$&${suffix}`) : token.text + suffix;
    this.tokens[index] = { ...token, text, end: Math.max(token.end, this.getSpan().end) };
  }

  /** The tokens, without the punctuation around a formula in a sentence or a spreadsheet cell. */
  finish(): Token[] {
    const tokens = this.hasLineBreak ? resolveLineBreaks(this.tokens) : this.tokens;
    const start = tokens.findIndex(({ text }) => !LEADING_PUNCTUATION.has(text));
    const end = tokens.findLastIndex(
      ({ kind, text }) =>
        kind !== 'operator' ||
        !(TRAILING_PUNCTUATION.has(text) || (text === '=' && !this.context.isPartial)),
    );
    return start === -1 ? [] : tokens.slice(start, end + 1);
  }
}
