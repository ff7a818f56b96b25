import { flatMapArray } from '../../../utils/flatMapArray';
import { isFunctionName } from '../../expression/names';
import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { insertAt, replaceSpan } from '../readingHints';
import type { Word } from './operatorWords';
import { trimPunctuation } from './separators';
import {
  areAdjacent,
  createToken,
  getDepthChange,
  isName,
  isOperandEnd,
  isOperandStart,
  isSign,
} from './tokenKinds';

const INSTRUCTION_PATTERN =
  /^(solve|simplify|evaluate|calculate|compute|expand|factor|factori[sz]e|find|plot|graph|what|is|let)$/i;
const CONNECTIVE_PATTERN = /^(if|for|where|when|with)$/;

/** Words that no formula has between two operands. Each could otherwise be a product. */
const STRAY_WORD_PATTERN = /^(of|[Tt]he|to|is|so|than|then)$/;

export function isProseWord(word: string): boolean {
  return (
    INSTRUCTION_PATTERN.test(word) ||
    CONNECTIVE_PATTERN.test(word) ||
    STRAY_WORD_PATTERN.test(word) ||
    /^(from|choose|in)$/.test(word)
  );
}

/** Refuses a word that is left over from a sentence: the `is` of `x is 3`. */
export function refuseStrayWord({ token, getNeighbor }: Word, { knownNames }: InputContext): void {
  if (!STRAY_WORD_PATTERN.test(token.text) || knownNames.has(token.text)) return;
  const [previous, next] = [getNeighbor(-1), getNeighbor(1)];
  const isAfterOperand = !previous || (isOperandEnd(previous) && !areAdjacent(previous, token));
  if (isAfterOperand && isOperandStart(next) && !areAdjacent(token, next)) {
    throw new ParseError(
      `Termwise can’t read the word “${token.text}” here. Write this part with signs`,
      token,
    );
  }
}

/** Whether a colon, or a space and then a formula, follows the token at `index`. */
function isBeforeFormula(tokens: readonly Token[], index: number): boolean {
  const next = tokens[index + 1];
  const isSigned = isSign(next) && areAdjacent(next, tokens[index + 2]);
  const startsFormula = isOperandStart(next) || isOperator(next, '|') || isSigned;
  return isOperator(next, ':') || (startsFormula && !areAdjacent(tokens[index], next));
}

/** Drops a leading `a)`, `(b)` or `Q1.`. `(a) x` could be a product, hence the hint. */
function removeExerciseLabel(
  tokens: readonly Token[],
  { text, hints, isLatex }: InputContext,
): readonly Token[] {
  const start = tokens[0]?.start ?? 0;
  const [label] =
    /^(?:\(?(?:[a-h]|i{1,3}|iv)\)|Q\d+[.:)])(?=\s)/.exec(text.slice(start, start + 8)) ?? [];
  if (!label || isLatex) return tokens;
  const end = start + label.length;
  const lastIndex = tokens.findLastIndex((token) => token.start < end);
  if (!isBeforeFormula(tokens, lastIndex)) return tokens;
  if (label.startsWith('(')) {
    hints.add(`Read ${label} as an exercise’s label`, `Multiply by ${label}`, insertAt(end, '*'));
  }
  return tokens.slice(lastIndex + 1);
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

/** Whether the tokens from `start` on are all inside one round bracket, unlike `(x + 1)(x + 2)`. */
function isOneBracket(tokens: readonly Token[], start: number): boolean {
  if (!isOperator(tokens[start], '(') || !isOperator(tokens.at(-1), ')')) return false;
  let depth = 0;
  return tokens.slice(start, -1).every((token) => (depth += getDepthChange(token)) > 0);
}

/** Drops a leading `Simplify`, `What is`, `Find x if` or `Solve for x:`. */
function removeInstruction(
  tokens: readonly Token[],
  { knownNames }: InputContext,
): readonly Token[] {
  const isInstruction = ({ text }: Token, index: number): boolean => {
    return (
      INSTRUCTION_PATTERN.test(text) &&
      !knownNames.has(text) &&
      !(isFunctionName(text) && isOneBracket(tokens, index + 1)) &&
      isBeforeFormula(tokens, index)
    );
  };
  const isContraction = isName(tokens[0], 'what', 'What') && isOperator(tokens[1], "'");
  if (isContraction && isName(tokens[2], 's')) return tokens.slice(3);
  let start = tokens.findIndex((token, index) => !isInstruction(token, index));
  if (start <= 0) return tokens;
  if (isName(tokens[start], 'for')) start += 2;
  else if (isName(tokens[start]) && isName(tokens[start + 1], 'if', 'when', 'given')) start += 2;
  return tokens.slice(isOperator(tokens[start], ':') ? start + 1 : start);
}

/** Drops the words of an exercise around its formula, and reads `for x > 0` as another part. */
export function removeProse(sentence: readonly Token[], context: InputContext): readonly Token[] {
  const tokens = removeInstruction(
    removeExerciseNumber(removeExerciseLabel(sentence, context), context),
    context,
  );
  const isConnective = (token: Token | undefined): boolean =>
    token?.kind === 'name' &&
    CONNECTIVE_PATTERN.test(token.text) &&
    !context.knownNames.has(token.text);
  if (!tokens.some(isConnective)) return tokens;
  const endsWithUnknown = tokens.length > 2 && isConnective(tokens.at(-2)) && isName(tokens.at(-1));
  const instructionCount = isName(tokens.at(-3), 'solve', 'Solve') ? 1 : 0;
  const formula = endsWithUnknown
    ? trimPunctuation(tokens.slice(0, -2 - instructionCount), context.isPartial)
    : tokens;
  return flatMapArray(formula, (token, index) => {
    if (!isConnective(token) || !isOperandStart(formula[index + 1])) return [token];
    if (isOperator(formula[index - 1], ',')) return [];
    return [isOperandEnd(formula[index - 1]) ? createToken('operator', ';', token) : token];
  });
}
