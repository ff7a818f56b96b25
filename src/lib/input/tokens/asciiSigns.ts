import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import {
  areAdjacent,
  createToken,
  getDepthChange,
  isOperandEnd,
  isRelationOperator,
} from './tokenKinds';

/** The sign that the token at `index` and the next one spell together, if any. */
function findJoinedSign(
  tokens: readonly Token[],
  index: number,
  isBetweenRelations: boolean,
): string | null {
  const first = tokens[index];
  const second = tokens[index + 1];
  if (first?.kind !== 'operator' || second?.kind !== 'operator') return null;
  const pair = first.text + second.text;
  // A phone's keyboard can put a space inside these.
  if (pair === '<=' || pair === '>=') return pair;
  if (!areAdjacent(first, second)) return null;
  const previous = tokens[index - 1];
  switch (pair) {
    case '<=>':
      return '⇔';
    case '=>':
      return isBetweenRelations ? '⇒' : '>=';
    case '+-':
      return isOperandEnd(previous) ? null : '±';
    case '.*':
    case './':
    case '.**':
      return second.text;
    case '||': {
      const isSpaced = !areAdjacent(previous, first) && !areAdjacent(second, tokens[index + 2]);
      return isBetweenRelations && isSpaced ? 'or' : null;
    }
    default:
      return null;
  }
}

/**
 * Joins the signs that ASCII spells in two parts. Between two relations, `=>` and `->` are an
 * implication and `||` is `or`. Elsewhere `=>` is ≥.
 */
export function joinAsciiSigns(tokens: readonly Token[]): readonly Token[] {
  const hasJoinedSign = tokens.some(
    (token, index) => token.text === '->' || findJoinedSign(tokens, index, true),
  );
  if (!hasJoinedSign) return tokens;
  const firstRelationIndex = tokens.findIndex(isRelationOperator);
  const lastRelationIndex = tokens.findLastIndex(isRelationOperator);
  const result: Token[] = [];
  let depth = 0;
  let isAfterLimit = false;
  for (let index = 0, token; (token = tokens[index]); index++) {
    depth += getDepthChange(token);
    isAfterLimit ||= token.kind === 'name' && /^lim/i.test(token.text);
    const isBetweenRelations = firstRelationIndex < index && index + 1 < lastRelationIndex;
    const isImplication =
      isBetweenRelations && depth === 0 && !isAfterLimit && isOperator(token, '->');
    const sign = findJoinedSign(tokens, index, isBetweenRelations);
    if (sign) {
      const end = (tokens[++index] ?? token).end;
      result.push(createToken('operator', sign, { start: token.start, end }));
    } else {
      result.push(isImplication ? createToken('operator', '⇒', token) : token);
    }
  }
  return result;
}
