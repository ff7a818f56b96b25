import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { areAdjacent, createToken, isRelationOperator } from './tokenKinds';

function isPair(
  tokens: readonly Token[],
  index: number,
  firstSign: string,
  secondSign: string,
): boolean {
  const [first, second] = [tokens[index], tokens[index + 1]];
  return (
    isOperator(first, firstSign) && isOperator(second, secondSign) && areAdjacent(first, second)
  );
}

/** Between two relations, `=>` is an implication and `||` is `or`. Elsewhere `=>` is ≥. */
export function joinAsciiSigns(tokens: readonly Token[]): Token[] {
  const firstRelationIndex = tokens.findIndex(isRelationOperator);
  const lastRelationIndex = tokens.findLastIndex(isRelationOperator);
  const result: Token[] = [];
  for (let index = 0, token; (token = tokens[index]); index++) {
    if (token.text !== '<=' && token.text !== '=' && token.text !== '|') {
      result.push(token);
      continue;
    }
    const isBetweenRelations = firstRelationIndex < index && index + 1 < lastRelationIndex;
    const isSpaced =
      !areAdjacent(tokens[index - 1], token) && !areAdjacent(tokens[index + 1], tokens[index + 2]);
    let sign = null;
    if (isPair(tokens, index, '<=', '>')) sign = '⇔';
    else if (isPair(tokens, index, '=', '>')) sign = isBetweenRelations ? '⇒' : '>=';
    else if (isPair(tokens, index, '|', '|') && isBetweenRelations && isSpaced) sign = 'or';
    if (sign) index++;
    result.push(
      sign
        ? createToken('operator', sign, { start: token.start, end: (tokens[index] ?? token).end })
        : token,
    );
  }
  return result;
}
