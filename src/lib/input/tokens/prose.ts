import { isFunctionName } from '../../expression/names';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import {
  areAdjacent,
  createToken,
  isName,
  isOperandEnd,
  isOperandStart,
  isSign,
} from './tokenKinds';

const INSTRUCTION_PATTERN =
  /^(solve|simplify|evaluate|calculate|compute|expand|factor|factori[sz]e|find|what|is|let)$/i;
const CONNECTIVE_PATTERN = /^(if|for|where|when|with)$/;

/** The token count of an exercise's number (`1.` or `1)`) and its instruction (`Solve for x:`). */
function countLeadingProse(tokens: readonly Token[], knownNames: ReadonlySet<string>): number {
  const isProseEnd = (index: number): boolean => {
    const next = tokens[index + 1];
    const isBeforeFormula =
      isOperandStart(next) ||
      isOperator(next, '|') ||
      (isSign(next) && areAdjacent(next, tokens[index + 2]));
    return isOperator(next, ':') || (isBeforeFormula && !areAdjacent(tokens[index], next));
  };
  let count = 0;
  if (/^\d+\.$/.test(tokens[0]?.text ?? '') && isOperandStart(tokens[1]) && isProseEnd(0))
    count = 1;
  else if (tokens[0]?.kind === 'number' && isOperator(tokens[1], ')') && isProseEnd(1)) count = 2;

  const numberTokenCount = count;
  for (let word; (word = tokens[count]) && INSTRUCTION_PATTERN.test(word.text); count++) {
    const isCall =
      isFunctionName(word.text) &&
      isOperator(tokens[count + 1], '(') &&
      isOperator(tokens.at(-1), ')');
    if (knownNames.has(word.text) || isCall || !isProseEnd(count)) break;
  }
  if (count === numberTokenCount) return count;
  if (isName(tokens[count], 'for')) count += 2;
  return isOperator(tokens[count], ':') ? count + 1 : count;
}

/** Drops the words of an exercise around its formula, and reads `for x > 0` as another part. */
export function removeProse(tokens: readonly Token[], knownNames: ReadonlySet<string>): Token[] {
  const isConnective = (token: Token | undefined): boolean =>
    token?.kind === 'name' && CONNECTIVE_PATTERN.test(token.text) && !knownNames.has(token.text);
  const endsWithUnknown = tokens.length > 2 && isConnective(tokens.at(-2)) && isName(tokens.at(-1));
  const formula = tokens.slice(
    countLeadingProse(tokens, knownNames),
    endsWithUnknown ? -2 : undefined,
  );
  return formula.flatMap((token, index) => {
    if (!isConnective(token) || !isOperandStart(formula[index + 1])) return [token];
    if (isOperator(formula[index - 1], ',')) return [];
    return [isOperandEnd(formula[index - 1]) ? createToken('operator', ';', token) : token];
  });
}
