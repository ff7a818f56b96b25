import { flatMapArray } from '../../../utils/flatMapArray';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { findCommonFunction } from '../functionNames';
import { areAdjacent, createToken, isName } from './tokenKinds';

/** Words whose subscript is a base or a bound, not part of a name. */
const OPERATOR_WORD_PATTERN = /^(?:int|lim|sum|prod)$/;

function isNamePart(token: Token | undefined): token is Token {
  return token?.kind === 'name' || (token?.kind === 'number' && /^\d+$/.test(token.text));
}

/** Gives a word's trailing `_`, and the one in `int_0`, a token of its own. */
function detachUnderscore(token: Token): Token[] {
  const match = token.kind === 'name' ? /^(?:(\w+)_|(int|lim)_([^_]+))$/.exec(token.text) : null;
  if (!match) return [token];
  const [, stem, operatorWord = '', bound] = match;
  const word = stem ?? operatorWord;
  const offset = Math.min(token.start + word.length, token.end);
  const boundSpan = { start: Math.min(offset + 1, token.end), end: token.end };
  return [
    createToken('name', word, { start: token.start, end: offset }),
    createToken('operator', '_', { start: offset, end: boundSpan.start }),
    ...(bound ? [createToken(/^\d+$/.test(bound) ? 'number' : 'name', bound, boundSpan)] : []),
  ];
}

/** The tokens of a subscript at `index` that can be part of a name, and the last token it spans. */
function readSubscript(
  tokens: readonly Token[],
  index: number,
): { text: string; lastIndex: number } | null {
  const first = tokens[index];
  if (isNamePart(first)) return { text: first.text, lastIndex: index };
  if (!isOperator(first, '{', '(')) return null;
  let text = '';
  let lastIndex = index + 1;
  for (let token; isNamePart((token = tokens[lastIndex])); lastIndex++) text += token.text;
  // `a_{2n}` is an entry of a sequence, while `v_{0x}` is a name.
  if (/^\d+[ijkmn]$/.test(text)) return null;
  return text !== '' && isOperator(tokens[lastIndex], '}', ')') ? { text, lastIndex } : null;
}

/** Joins `x_{12}`, `θ_1` and `x_θ` into single names, and `Δx` into `Delta_x`. */
export function joinSubscripts(scannedTokens: readonly Token[], text: string): readonly Token[] {
  if (!scannedTokens.some((token) => token.text.includes('_') || token.text === 'Delta'))
    return scannedTokens;
  const tokens = flatMapArray(scannedTokens, detachUnderscore);
  const result: Token[] = [];
  for (let index = 0, token; (token = tokens[index]); index++) {
    const stem = result.at(-1);
    let suffix = null;
    if (stem?.kind === 'name' && isOperator(token, '_')) {
      const isOneWord = stem === tokens[index - 1];
      const isOperatorWord =
        isOneWord && (OPERATOR_WORD_PATTERN.test(stem.text) || findCommonFunction(stem.text));
      suffix = isOperatorWord ? null : readSubscript(tokens, index + 1);
    } else if (stem && /^[Δ∆]$/.test(text.slice(stem.start, stem.end)) && isName(token)) {
      suffix = areAdjacent(stem, token) ? { text: token.text, lastIndex: index } : null;
    }
    if (stem && suffix) {
      index = suffix.lastIndex;
      const span = { start: stem.start, end: (tokens[index] ?? token).end };
      result[result.length - 1] = createToken('name', `${stem.text}_${suffix.text}`, span);
    } else {
      result.push(token);
    }
  }
  return result;
}
