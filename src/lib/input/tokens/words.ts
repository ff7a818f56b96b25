import { flatMapArray } from '../../../utils/flatMapArray';
import {
  GREEK_LETTER_NAMES,
  isConstantName,
  isGreekLetterName,
  isUndefinedFunctionName,
} from '../../expression/names';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { findCommonFunction, findFunction } from '../functionNames';
import type { InputContext } from '../inputContext';
import { insertAt, replaceSpan } from '../readingHints';
import { findWordOperator, INTEGRAL_WORDS, type Word } from './operatorWords';
import { refuseStrayWord } from './prose';
import { expandShorthand } from './shorthands';
import { splitWord } from './splitWord';
import { findTimesSign, isArithmeticText } from './timesSign';
import { areAdjacent, createToken, isName, isOperandStart } from './tokenKinds';

export const NAME_ALIASES: ReadonlyMap<string, string> = new Map([
  ['pi', 'pi'],
  ['inf', 'oo'],
  ['infty', 'oo'],
  ['infinity', 'oo'],
]);

const VARIABLE = `(?:${GREEK_LETTER_NAMES.join('|')}|[A-Za-z])`;
const DIFFERENTIAL_PATTERN = new RegExp(`^d${VARIABLE}$`);
const TRAILING_DIFFERENTIALS_PATTERN = new RegExp(`(?:d${VARIABLE}){1,3}$`);
const DIFFERENTIAL_PART_PATTERN = new RegExp(VARIABLE, 'g');

/** Properties of the whole input that decide how a word reads. */
interface WordContext extends InputContext {
  readonly hasDifferentials: boolean;
  /** Whether `cost` is cos t. */
  readonly hasVariableT: boolean;
  /** Whether every letter could be a multiplication sign. */
  readonly isArithmetic: boolean;
}

/** Option names, method names, known names and function names are never split. */
function isWholeWord({ token, getNeighbor }: Word, context: WordContext): boolean {
  const { text } = token;
  const [previous, next] = [getNeighbor(-1), getNeighbor(1)];
  if (context.knownNames.has(text) || isConstantName(text) || isOperator(previous, '.'))
    return true;
  if (isGreekLetterName(text)) return true;
  if (isOperator(next, '(')) {
    const isNamedFunction =
      isUndefinedFunctionName(text) && !/^([fgh]\d+|[fgh]_\d+)[A-Za-z]/.test(text);
    return isNamedFunction || findFunction(text) !== undefined;
  }
  if (isOperator(next, '=')) {
    const isOption =
      isOperator(previous, ',') && /^[a-z]{3}$/.test(text) && areAdjacent(token, next);
    if (getNeighbor(2)?.kind === 'string' || (isOption && text !== 'xyz')) return true;
  }
  return text === 'cost' && !context.hasVariableT;
}

function listWordParts({ token, getNeighbor }: Word, context: WordContext): string[] {
  const next = getNeighbor(1);
  const shorthand = expandShorthand({ token, getNeighbor }, context);
  if (shorthand) return shorthand;
  if (isWholeWord({ token, getNeighbor }, context)) return [token.text];

  // The brackets of `mv_{0x}` keep its subscript whole.
  const [, stem, subscript] = /^([A-Za-z]+)(_[^_]+)$/.exec(token.text) ?? [];
  if (stem && /[})]/.test(context.text.charAt(token.end - 1))) {
    const stemParts = splitWord(stem, context.knownNames);
    return [...stemParts.slice(0, -1), `${stemParts.at(-1)}${subscript}`];
  }
  const differentials = context.hasDifferentials && TRAILING_DIFFERENTIALS_PATTERN.exec(token.text);
  if (differentials) {
    const factors = splitWord(token.text.slice(0, differentials.index), context.knownNames);
    return [...factors, ...(differentials[0].match(DIFFERENTIAL_PART_PATTERN) ?? [])];
  }
  const parts = splitWord(token.text, context.knownNames);
  const isDerivativeSubscript = [-2, -3].some(
    (offset) => isOperator(getNeighbor(offset), '∂') && isOperator(getNeighbor(offset + 1), '_'),
  );
  if (parts.length > 1 && !token.text.includes('_') && !isDerivativeSubscript)
    addSplitHint(token, parts, next, context);
  // In `mg(h + 1)`, g is a quantity and not a function.
  return isOperator(next, '(') && /(mg|gh|bh)$/.test(token.text) ? [...parts, '*'] : parts;
}

function addSplitHint(
  token: Token,
  parts: readonly string[],
  next: Token | undefined,
  { hints }: InputContext,
): void {
  const { text } = token;
  if (parts.some(findCommonFunction)) {
    if (text === 'cost') {
      hints.add('Read cost as cos t', 'Use one name, cost', replaceSpan(token, 'Symbol("cost")'));
    } else if (/^a(sin|cos|tan)$/.test(parts[0] ?? '')) {
      const label = `Use a·${text.slice(1)}`;
      hints.add(`Read ${parts[0]} as an inverse function`, label, insertAt(token.start + 1, ' '));
    }
    return;
  }
  if (text === 'In' && isOperandStart(next)) {
    hints.add('Read In as I·n', 'Use ln', replaceSpan(token, 'ln'));
    return;
  }
  const [label, constructorName] = isOperator(next, '(')
    ? ['a function', 'Function']
    : ['one name', 'Symbol'];
  hints.add(
    `Read ${text} as ${parts.join('·')}`,
    `Use ${label}, ${text}`,
    replaceSpan(token, ` ${constructorName}("${text}")`),
  );
}

function createPartTokens(token: Token, parts: readonly string[]): Token[] {
  const hasExactOffsets = parts.join('').length === token.end - token.start;
  let offset = token.start;
  return parts.map((part) => {
    const span = hasExactOffsets ? { start: offset, end: (offset += part.length) } : token;
    if (/^\d/.test(part)) return createToken('number', part.replace(/^0+(?=\d)/, ''), span);
    return createToken(/^[A-Za-z]/.test(part) ? 'name' : 'operator', part, span);
  });
}

function resolveWord(word: Word, context: WordContext): Token[] {
  const { token } = word;
  if (token.text.length === 1) return [findTimesSign(word, context, context.isArithmetic) ?? token];
  const operator = findWordOperator(word, context);
  if (operator) return [createToken('operator', operator, token)];
  refuseStrayWord(word, context);
  const isSpelledOut = token.end - token.start > 1 && !context.knownNames.has(token.text);
  const alias = isSpelledOut && NAME_ALIASES.get(token.text.toLowerCase());
  return createPartTokens(token, alias ? [alias] : listWordParts(word, context));
}

/** Replaces each word by the names, numbers and operators that it means. */
export function resolveWords(tokens: readonly Token[], context: InputContext): Token[] {
  const wordContext: WordContext = {
    ...context,
    hasDifferentials: tokens.some(
      (token, index) =>
        isOperator(token, '∫') ||
        (isName(token) && INTEGRAL_WORDS.includes(token.text)) ||
        (isOperator(tokens[index - 1], '/') && DIFFERENTIAL_PATTERN.test(token.text)),
    ),
    isArithmetic:
      !context.isLatex && !context.knownNames.has('x') && isArithmeticText(context.text),
    hasVariableT:
      context.knownNames.has('t') || tokens.some((token) => isName(token, 't', 'sint', 'dt')),
  };
  return flatMapArray(tokens, (token, index) => {
    if (token.kind !== 'name') return [token];
    return resolveWord({ token, getNeighbor: (offset) => tokens[index + offset] }, wordContext);
  });
}
