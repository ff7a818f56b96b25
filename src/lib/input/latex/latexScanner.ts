import { MAX_BRACKET_DEPTH, TOO_DEEP_MESSAGE } from '../../expression/limits';
import type { TextSpan } from '../../expression/parseError';
import type { InputContext } from '../inputContext';
import { Scanner } from '../lexer/scanner';
import type { Token } from '../token';

const SPACES = /[ \t\n~]+/y;
const COMMENT = /%[^\n\u2028]*/y;
const GROUP_END = /\}/y;
/** The braces and backslashes that decide where a group ends. */
const GROUP_SIGN = /\\[^]|[{}]/g;
/** These divide the innermost group, fence or cell in two. */
const INFIX_COMMAND = /\\(over|choose)(?![A-Za-z])/y;

/** For the offset of each opening brace, that of its closing one. */
export function matchBraces(text: string): Map<number, number> {
  const ends = new Map<number, number>();
  const starts: number[] = [];
  for (const { 0: sign, index } of text.matchAll(GROUP_SIGN)) {
    if (sign === '{') starts.push(index);
    else if (sign === '}') ends.set(starts.pop() ?? -1, index);
  }
  return ends;
}

/** Adds LaTeX's groups and arguments to the scanner. */
export class LatexScanner extends Scanner {
  private depth = 0;
  private groupEnds: ReadonlyMap<number, number> | undefined;

  /** @param scanItem Scans one character or command, with the arguments that it takes. */
  constructor(
    formula: string,
    context: InputContext,
    private readonly scanItem: (scanner: LatexScanner, isArgument: boolean) => void,
  ) {
    super(formula, context);
  }

  /** Skips spaces and comments, and returns the next character. It is empty at the end. */
  skipSpaces(): string {
    for (;;) {
      const character = this.text.charAt(this.offset);
      // After a number, `%` is a percent sign that lacks its backslash.
      const isComment =
        character === '%' &&
        !/\d ?$/.test(this.text.slice(Math.max(0, this.offset - 2), this.offset));
      const isSpace = character <= ' ' || character === '~';
      if (!(isComment ? this.match(COMMENT) : isSpace && this.match(SPACES))) return character;
      this.isSpaced = true;
    }
  }

  private scanNested(isArgument: boolean): void {
    this.start = this.offset;
    if (++this.depth > MAX_BRACKET_DEPTH) throw this.createError(TOO_DEEP_MESSAGE);
    this.scanItem(this, isArgument);
    this.depth--;
  }

  /** Scans items up to the sticky `end`, which it leaves unconsumed, or to the end of the text. */
  scanSequence(end: RegExp): void {
    const firstIndex = this.tokens.length;
    for (let character; (character = this.skipSpaces()) !== '' && !this.peek(end);) {
      this.start = this.offset;
      const infix = character === '\\' && this.match(INFIX_COMMAND)?.[1];
      if (!infix) {
        this.scanNested(false);
        continue;
      }
      if (++this.depth > MAX_BRACKET_DEPTH) throw this.createError(TOO_DEEP_MESSAGE);
      const [span, top] = [this.getSpan(), this.tokens.splice(firstIndex)];
      const start = top[0]?.start ?? span.start;
      this.emitSpelling(infix === 'over' ? '\\frac {' : '\\binom {', { start, end: start });
      this.emitAll(top);
      this.emitSpelling('} {', span);
      this.scanSequence(end);
      this.emit('operator', '}', this.getSpan(this.offset));
      this.depth--;
    }
  }

  /** Scans the content of one group, or one item. Braces left open close at the end of the text. */
  scanContent(): void {
    const character = this.skipSpaces();
    if (character === '' || character === '}') return;
    if (character !== '{') return this.scanNested(true);
    this.offset++;
    this.scanSequence(GROUP_END);
    this.match(GROUP_END);
  }

  /** Scans one argument into braces. A missing or empty argument is a placeholder. */
  scanArgument(canHoldList = false): void {
    const outerListDepth = this.listDepth;
    this.listDepth = Number(canHoldList);
    this.skipSpaces();
    this.isSpaced = false;
    const opening = this.getSpan(this.offset);
    this.emit('operator', '{', opening);
    const tokenCount = this.tokens.length;
    this.scanContent();
    if (this.tokens.length === tokenCount) this.emit('operator', '□', opening);
    this.emit('operator', '}', this.getSpan(this.offset - 1));
    this.listDepth = outerListDepth;
  }

  /** Consumes one argument, and returns it as written, without its braces. */
  readRawArgument(): string {
    if (this.skipSpaces() !== '{') return this.match(/\\[A-Za-z]+|[^}]/y)?.[0] ?? '';
    const start = this.offset + 1;
    const end = (this.groupEnds ??= matchBraces(this.text)).get(this.offset) ?? this.text.length;
    this.offset = Math.min(end + 1, this.text.length);
    return this.text.slice(start, end);
  }

  /** The tokens that `scan` emits, instead of emitting them. */
  capture(scan: () => void): Token[] {
    const [outerTokens, wasSpaced] = [this.tokens, this.isSpaced];
    const tokens: Token[] = (this.tokens = []);
    scan();
    [this.tokens, this.isSpaced] = [outerTokens, wasSpaced];
    return tokens;
  }

  emitAll(tokens: readonly Token[]): void {
    for (const token of tokens) this.tokens.push(token);
    this.isSpaced = false;
  }

  /** Emits `tokens` between the spellings `opening` and `closing`, which were written at `span`. */
  emitEnclosed(opening: string, tokens: readonly Token[], closing: string, span: TextSpan): void {
    this.emitSpelling(opening, span);
    this.emitAll(tokens);
    this.emitSpelling(closing, this.getSpan(this.offset - 1));
  }
}
