import { isFunctionName } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { replaceSpan } from '../readingHints';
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

/** Whether a colon, or a space and then a formula, follows the token at `index`. */
function isBeforeFormula(tokens: readonly Token[], index: number): boolean {
  const next = tokens[index + 1];
  const isSigned = isSign(next) && areAdjacent(next, tokens[index + 2]);
  const startsFormula = isOperandStart(next) || isOperator(next, '|') || isSigned;
  return isOperator(next, ':') || (startsFormula && !areAdjacent(tokens[index], next));
}

/** Drops a leading `1.` or `1)`. Mathematica writes a coefficient as `2. x`, hence the hint. */
function removeExerciseNumber(tokens: readonly Token[], { hints }: InputContext): readonly Token[] {
  const [first, second] = tokens;
  if (first?.kind !== 'number') return tokens;
  if (isOperator(second, ')') && isBeforeFormula(tokens, 1)) return tokens.slice(2);
  if (!first.text.endsWith('.') || !isOperandStart(second) || !isBeforeFormula(tokens, 0))
    return tokens;
  const value = first.text.slice(0, -1);
  hints.add(
    `Read ${first.text} as an exercise’s number`,
    `Multiply by ${value}`,
    replaceSpan(first, `${value}*`),
  );
  return tokens.slice(1);
}

/** Drops a leading `Simplify`, `What is` or `Solve for x:`. */
function removeInstruction(
  tokens: readonly Token[],
  { knownNames }: InputContext,
): readonly Token[] {
  const isInstruction = ({ text }: Token, index: number): boolean => {
    const isCall =
      isFunctionName(text) && isOperator(tokens[index + 1], '(') && isOperator(tokens.at(-1), ')');
    return (
      INSTRUCTION_PATTERN.test(text) &&
      !knownNames.has(text) &&
      !isCall &&
      isBeforeFormula(tokens, index)
    );
  };
  let start = tokens.findIndex((token, index) => !isInstruction(token, index));
  if (start <= 0) return tokens;
  if (isName(tokens[start], 'for')) start += 2;
  return tokens.slice(isOperator(tokens[start], ':') ? start + 1 : start);
}

/** Refuses `from 0 to 1`, which would otherwise read as a product of variables. */
function refuseSpokenLimits(tokens: readonly Token[]): void {
  const word = tokens.find((token) => isName(token, 'from'));
  if (word && tokens.some((token) => isName(token, 'to'))) {
    throw new ParseError('Give the limits like this: ∫_0^1 or ∑_{k=1}^n', word);
  }
}

/** Refuses `10 choose 3`, which would otherwise read as a product. */
function refuseSpokenBinomial(tokens: readonly Token[]): void {
  const word = tokens.find(
    (token, index) =>
      isName(token, 'choose') &&
      isOperandEnd(tokens[index - 1]) &&
      isOperandStart(tokens[index + 1]),
  );
  if (word) throw new ParseError('Write “n choose k” as binomial(n, k)', word);
}

/** `5C2` is 5 times the constant `C2`, or a calculator's number of combinations. */
function addCombinationHints(tokens: readonly Token[], { hints }: InputContext): void {
  tokens.forEach((token, index) => {
    const total = tokens[index - 1];
    if (total?.kind !== 'number' || !/^C\d+$/.test(token.text)) return;
    const binomial = `binomial(${total.text}, ${token.text.slice(1)})`;
    hints.add(
      `Read as ${total.text} times ${token.text}`,
      `Use ${binomial}`,
      replaceSpan({ start: total.start, end: token.end }, binomial),
    );
  });
}

/** Drops the words of an exercise around its formula, and reads `for x > 0` as another part. */
export function removeProse(sentence: readonly Token[], context: InputContext): Token[] {
  refuseSpokenLimits(sentence);
  refuseSpokenBinomial(sentence);
  addCombinationHints(sentence, context);
  const tokens = removeInstruction(removeExerciseNumber(sentence, context), context);
  const isConnective = (token: Token | undefined): boolean =>
    token?.kind === 'name' &&
    CONNECTIVE_PATTERN.test(token.text) &&
    !context.knownNames.has(token.text);
  const endsWithUnknown = tokens.length > 2 && isConnective(tokens.at(-2)) && isName(tokens.at(-1));
  const formula = endsWithUnknown ? tokens.slice(0, -2) : tokens;
  return formula.flatMap((token, index) => {
    if (!isConnective(token) || !isOperandStart(formula[index + 1])) return [token];
    if (isOperator(formula[index - 1], ',')) return [];
    return [isOperandEnd(formula[index - 1]) ? createToken('operator', ';', token) : token];
  });
}
