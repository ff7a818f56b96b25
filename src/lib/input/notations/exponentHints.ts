import type { Token } from '../../expression/tokens';
import type { InputParser } from '../inputParser';
import { bracketSpan, replaceSpan } from '../readingHints';

/** Offers `x^(1/2)` for `x^1/2`, and the transpose for `A^T`. `first` starts the exponent just read. */
export function addExponentHints(parser: InputParser, base: Token, first: Token): void {
  const { hints } = parser.context;
  const exponent = parser.getText(parser.getSpanFrom(first));
  if (
    (exponent === '1' || exponent === '-1') &&
    parser.isAt('/') &&
    parser.peek(1).kind === 'number'
  ) {
    const span = { start: first.start, end: parser.peek(1).end };
    hints.add(`Read the exponent as ${exponent}`, `Use ${parser.getText(span)}`, bracketSpan(span));
  } else if (
    exponent === 'T' &&
    /^[A-Z\]]$/.test(base.text) &&
    parser.getText(parser.peek(-2)) === '^'
  ) {
    const span = { start: base.end, end: first.end };
    hints.add('Read ^T as a power', 'Use the transpose', replaceSpan(span, '.T '));
  }
}
