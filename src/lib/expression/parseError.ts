/** A range of UTF-16 offsets. `end` is exclusive. */
export interface TextSpan {
  readonly start: number;
  readonly end: number;
}

/** Text that is not a formula. The message is written for the user. */
export class ParseError extends Error implements TextSpan {
  readonly start: number;
  readonly end: number;

  constructor(message: string, span: TextSpan) {
    super(message);
    this.name = 'ParseError';
    this.start = span.start;
    this.end = span.end;
  }
}
