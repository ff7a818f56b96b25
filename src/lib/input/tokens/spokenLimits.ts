import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { INTEGRAL_WORDS } from './operatorWords';
import { createToken, isName, isOperandEnd, isRelationOperator } from './tokenKinds';

type Tokens = readonly Token[];

function createOperator(text: string, origin: Token): Token {
  return createToken('operator', text, origin);
}

/** Each brace takes the span of the token beside it, or of `origin` if there is none. */
function enclose(tokens: Tokens, origin: Token): Token[] {
  return [
    createOperator('{', tokens[0] ?? origin),
    ...tokens,
    createOperator('}', tokens.at(-1) ?? origin),
  ];
}

/** The tokens before and after the first that matches. Without a match, all are before it. */
function splitAt(tokens: Tokens, isSeparator: (token: Token) => boolean): [Tokens, Tokens] {
  const index = tokens.findIndex(isSeparator);
  return index === -1 ? [tokens, []] : [tokens.slice(0, index), tokens.slice(index + 1)];
}

function dropOf(tokens: Tokens): Tokens {
  return isName(tokens[0], 'of') ? tokens.slice(1) : tokens;
}

/** `limit of f as x -> 0`. */
function rewriteLimit(word: Token, rest: Tokens): Tokens | null {
  const [body, approach] = splitAt(dropOf(rest), (token) => isName(token, 'as'));
  if (!isOperator(approach[1], '->') || approach.some(isRelationOperator)) return null;
  const head = [createOperator('lim', word), createOperator('_', word)];
  return [...head, ...enclose(approach, word), ...enclose(body, word)];
}

/** `f from a to b`, `from a to b of f` and `f, k = a to b`, after an integral's or a sum's word. */
function rewriteRange(sign: string, word: Token, rest: Tokens): Tokens | null {
  const [start, end] = splitAt(dropOf(rest), (token) => isName(token, 'to'));
  const hasFrom = start.some((token) => isName(token, 'from'));
  const [leadingBody, lower] = splitAt(start, (token) =>
    hasFrom ? isName(token, 'from') : isOperator(token, ','),
  );
  const [upper, trailingBody] = splitAt(end, (token) => isName(token, 'of'));
  const hasOneBody = leadingBody.length > 0 !== trailingBody.length > 0;
  if (!hasOneBody || lower.length === 0 || upper.length === 0) return null;
  if (upper.some(isRelationOperator)) return null;

  const body = leadingBody.length > 0 ? leadingBody : trailingBody;
  return [
    createOperator(sign, word),
    createOperator('_', word),
    ...enclose(lower, word),
    createOperator('**', word),
    ...enclose(upper, word),
    ...(sign === '∫' ? body : enclose(body, word)),
  ];
}

function rewriteOperator([word, ...rest]: Tokens): Tokens | null {
  if (!word) return null;
  const text = word.text.toLowerCase();
  if (text === 'lim' || text === 'limit') return rewriteLimit(word, rest);
  if (text === '∫' || INTEGRAL_WORDS.includes(text)) return rewriteRange('∫', word, rest);
  return ['∑', 'sum', 'sigma'].includes(text) ? rewriteRange('∑', word, rest) : null;
}

/**
 * Moves limits that are given in words to the operator that starts the formula. Refuses them
 * anywhere else, where they would read as a product of variables.
 */
export function resolveSpokenLimits(tokens: Tokens): Tokens {
  const findWord = (word: string): Token | undefined =>
    tokens.find((token, index) => isName(token, word) && isOperandEnd(tokens[index - 1]));
  const end = findWord('to');
  if (!end && !findWord('as')) return tokens;
  const rewrittenTokens = rewriteOperator(tokens);
  if (rewrittenTokens) return rewrittenTokens;

  const hasBigOperator = tokens.some(
    (token) => isOperator(token, '∑', '∏', '∫') || isName(token, 'Sigma', 'sum'),
  );
  const word = tokens.find((token) => isName(token, 'from')) ?? (hasBigOperator ? end : undefined);
  if (word && end) throw new ParseError('Give the limits like this: ∫_0^1 or ∑_{k=1}^n', word);
  return tokens;
}
