import { bindConstants } from './binders';
import type { Expression } from './expression';
import { MAX_SOURCE_LENGTH, TOO_LONG_MESSAGE } from './limits';
import { ParseError } from './parseError';
import { Parser } from './parser';
import { tokenizeSource } from './tokens';
import { checkTreeSize } from './validation';

export { ParseError };

/** Reads canonical source, which needs no context. Throws a ParseError for anything else. */
export function parseSource(source: string): Expression {
  const span = { start: 0, end: source.length };
  if (source.length > MAX_SOURCE_LENGTH) throw new ParseError(TOO_LONG_MESSAGE, span);
  const root = new Parser(tokenizeSource(source), source).parseFormula();
  checkTreeSize(root, span);
  return bindConstants(root, []);
}
