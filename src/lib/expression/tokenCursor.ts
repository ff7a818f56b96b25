import { ParseError, type TextSpan } from './parseError';

/** What the cursor needs of a token. Canonical source and typed input each have more kinds. */
interface CursorToken extends TextSpan {
  readonly kind: string;
  readonly text: string;
}

const OPENING_BRACKETS = ['(', '[', '{'];
const CLOSING_BRACKETS = [')', ']', '}'];

export function isOpeningBracket(token: CursorToken | undefined): boolean {
  return token?.kind === 'operator' && OPENING_BRACKETS.includes(token.text);
}

export function isClosingBracket(token: CursorToken | undefined): boolean {
  return token?.kind === 'operator' && CLOSING_BRACKETS.includes(token.text);
}

/** For the index of each opening bracket, the index of the bracket of any kind that closes it. */
function matchBrackets(tokens: readonly CursorToken[]): Int32Array {
  const closingIndexes = new Int32Array(tokens.length).fill(tokens.length);
  const openingIndexes: number[] = [];
  tokens.forEach((token, index) => {
    if (isOpeningBracket(token)) openingIndexes.push(index);
    const openingIndex = isClosingBracket(token) ? openingIndexes.pop() : undefined;
    if (openingIndex !== undefined) closingIndexes[openingIndex] = index;
  });
  return closingIndexes;
}

/** A position in a list of tokens, and the syntax errors that can be reported there. */
export class TokenCursor<Token extends CursorToken> {
  private index = 0;
  private closingIndexes: Int32Array | undefined;

  constructor(
    protected readonly tokens: readonly Token[],
    readonly text: string,
    private readonly endToken: Token,
  ) {}

  /** Offset -1 is the last consumed token. Offsets outside the list give the end token. */
  peek(offset = 0): Token {
    const index = this.index + offset;
    // A negative index is a property name, and one such read slows every later read here.
    return (index < 0 ? undefined : this.tokens[index]) ?? this.endToken;
  }

  advance(): Token {
    const token = this.peek();
    if (token.kind !== 'end') this.index++;
    return token;
  }

  skip(tokenCount: number): void {
    this.index = Math.min(this.index + tokenCount, this.tokens.length);
  }

  isAt(operator: string, offset = 0): boolean {
    const token = this.peek(offset);
    return token.kind === 'operator' && token.text === operator;
  }

  /** Consumes the next token if it is `operator`. */
  accept(operator: string): boolean {
    if (!this.isAt(operator)) return false;
    this.index++;
    return true;
  }

  /** Consumes and returns the next token's text if it is one of `operators`. */
  acceptAny<Operator extends string>(operators: readonly Operator[]): Operator | undefined {
    const { kind, text } = this.peek();
    const operator = text as Operator;
    if (kind !== 'operator' || !operators.includes(operator)) return undefined;
    this.index++;
    return operator;
  }

  /** The offset of the bracket that closes the one at `offset`, or else of the end. */
  getClosingOffset(offset: number): number {
    this.closingIndexes ??= matchBrackets(this.tokens);
    return (this.closingIndexes[this.index + offset] ?? this.tokens.length) - this.index;
  }

  /** From the start of `first` to the end of the last consumed token. */
  getSpanFrom(first: TextSpan): TextSpan {
    return { start: first.start, end: Math.max(first.start, this.peek(-1).end) };
  }

  getText({ start, end }: TextSpan): string {
    return this.text.slice(start, end);
  }

  createMissingOperandError(): ParseError {
    const [previous, next] = [this.peek(-1), this.peek()];
    if (previous.kind === 'end' && next.kind === 'end')
      return new ParseError('Type a formula', next);
    if (previous.kind === 'end') {
      if (isClosingBracket(next)) return this.createUnexpectedTokenError();
      return new ParseError(`Something is missing before ${this.quoteToken(next)}`, next);
    }
    if (next.kind === 'end' || this.isAt('}')) {
      return new ParseError(`Something is missing after ${this.quoteToken(previous)}`, previous);
    }
    return new ParseError(
      `Something is missing between ${this.quoteToken(previous)} and ${this.quoteToken(next)}`,
      { start: previous.start, end: Math.max(previous.end, next.end) },
    );
  }

  createUnexpectedTokenError(): ParseError {
    const token = this.peek();
    const message = isClosingBracket(token)
      ? 'This closing bracket has no opening one'
      : `${this.quoteToken(token)} isn’t expected here`;
    return new ParseError(message, token);
  }

  private quoteToken(token: Token): string {
    return `“${this.getText(token).trim() || token.text}”`;
  }
}
