import { isIdentifier } from '../../expression/names';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { createToken, isName } from './tokenKinds';

/**
 * Joins each `Symbol("d")` into one name token. Its text keeps the quotes, so that no rule takes it
 * for a constant, a function or a differential.
 */
export function joinLiteralNames(tokens: readonly Token[]): readonly Token[] {
  if (!tokens.some(({ kind }) => kind === 'string')) return tokens;
  const result: Token[] = [];
  for (let index = 0, token; (token = tokens[index]); index++) {
    const [name, closing] = [tokens[index + 2], tokens[index + 3]];
    const isCall =
      isName(token, 'Symbol') && isOperator(tokens[index + 1], '(') && isOperator(closing, ')');
    if (isCall && closing && name?.kind === 'string' && isIdentifier(name.text)) {
      result.push(createToken('name', `"${name.text}"`, { start: token.start, end: closing.end }));
      index += 3;
    } else {
      result.push(token);
    }
  }
  return result;
}

/** The name in a token from `joinLiteralNames`, or null for any other token. */
export function readLiteralName({ kind, text }: Token): string | null {
  return kind === 'name' && text.startsWith('"') ? text.slice(1, -1) : null;
}
