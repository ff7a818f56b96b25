import { isNumberSetName } from '../../expression/names';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { findCommonFunction, findFunction } from '../functionNames';
import type { InputContext } from '../inputContext';
import {
  areAdjacent,
  createToken,
  DERIVATIVE,
  DIFFERENTIAL,
  isName,
  isOperandEnd,
  isOperandStart,
  isSign,
} from './tokenKinds';

/** Where a phrase stands: before an operand, between two, or after one. */
type Fixity = 'prefix' | 'infix' | 'suffix';

interface Phrase {
  readonly words: readonly string[];
  readonly fixity: Fixity;
  readonly replacement: readonly string[];
}

function definePhrases(fixity: Fixity, replacements: Record<string, string>): Phrase[] {
  return Object.entries(replacements).map(([words, replacement]) => ({
    words: words.split(' '),
    fixity,
    replacement: replacement.split(' '),
  }));
}

/** A phrase comes before any shorter one that it starts with. */
const PHRASES: readonly Phrase[] = [
  ...definePhrases('prefix', {
    'square root of': '√',
    'square root': '√',
    'sqrt of': '√',
    'cube root of': '∛',
    'cube root': '∛',
    'derivative of': DERIVATIVE,
    'second derivative of': `${DERIVATIVE} ** 2`,
    'third derivative of': `${DERIVATIVE} ** 3`,
    'absolute value of': 'abs',
    'arc sin': 'asin',
    'arc cos': 'acos',
    'arc tan': 'atan',
    differentiate: DERIVATIVE,
    'integral of': '∫',
    'limit as': 'lim',
    'lim as': 'lim',
    'log base': 'log _',
    tg: 'tan',
    ctg: 'cot',
  }),
  ...definePhrases('infix', {
    plus: '+',
    minus: '-',
    times: '*',
    'multiplied by': '*',
    'divided by': '/',
    over: '/',
    'to the power of': '**',
    'to the power': '**',
    'raised to the power of': '**',
    'raised to': '**',
    equals: '=',
    'is less than': '<',
    'is greater than': '>',
    approaches: '->',
    'tends to': '->',
    'not in': '∉',
    'with respect to': DIFFERENTIAL,
    wrt: DIFFERENTIAL,
  }),
  ...definePhrases('suffix', { squared: '** 2', cubed: '** 3', percent: '%' }),
];

const FIRST_WORDS: ReadonlySet<string> = new Set(PHRASES.flatMap(({ words }) => words[0] ?? []));

export function isPhraseWord(word: string): boolean {
  return FIRST_WORDS.has(word.toLowerCase());
}

function isPhraseAt(tokens: readonly Token[], index: number, { words, fixity }: Phrase): boolean {
  const isMatch = words.every((word, offset) => {
    const token = tokens[index + offset];
    return token?.kind === 'name' && token.text.toLowerCase() === word;
  });
  const [last, next] = [tokens[index + words.length - 1], tokens[index + words.length]];
  const isSigned = isSign(next) && areAdjacent(next, tokens[index + words.length + 1]);
  const isBeforeOperand = isOperandStart(next) || (isSigned && !areAdjacent(last, next));
  return (
    isMatch &&
    (fixity === 'prefix' || isOperandEnd(tokens[index - 1])) &&
    (fixity === 'suffix' || isBeforeOperand)
  );
}

function createPhraseTokens(texts: readonly string[], first: Token, last: Token): Token[] {
  const span = { start: first.start, end: last.end };
  return texts.map((text) => {
    if (/^\d/.test(text)) return createToken('number', text, span);
    return createToken(/^[a-z]/.test(text) ? 'name' : 'operator', text, span);
  });
}

/** `x in [0, 1]` and `(0, 1) U (2, 3)`: words that are operators only beside a set. */
function findSetOperator(tokens: readonly Token[], index: number): string | undefined {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isBeforeList =
    isOperator(next, '(', '[', '{') &&
    [3, 4].some((offset) => isOperator(tokens[index + offset], ','));
  const isBeforeSet = isBeforeList || isNumberSetName(next?.text ?? '');
  if (isName(token, 'in') && isOperandEnd(previous) && isBeforeSet) return '∈';
  const isAfterList =
    isOperator(previous, ')', ']', '}') &&
    [3, 4].some((offset) => isOperator(tokens[index - offset], ','));
  return isName(token, 'U') && isAfterList && isBeforeList ? '∪' : undefined;
}

/** The `the` of `the square root of 2` and `the sum`, and the `of` of `sin of x`. */
function isFiller(tokens: readonly Token[], index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  if (isName(token, 'of'))
    return findCommonFunction(previous?.text ?? '') !== undefined && isOperandStart(next);
  if (!next || !isName(token, 'the', 'The')) return false;
  return isPhraseWord(next.text) || findFunction(next.text) !== undefined;
}

/** Replaces mathematics that is written in words, such as `square root of 2`, by its signs. */
export function replacePhrases(tokens: readonly Token[], { knownNames }: InputContext): Token[] {
  const result: Token[] = [];
  /** After `limit as` and `log base`, the next `of` only introduces the operand. */
  let isOfPending = false;
  for (let index = 0, token; (token = tokens[index]); index++) {
    const isWord = token.kind === 'name' && !knownNames.has(token.text);
    const word = isWord ? token.text.toLowerCase() : '';
    const phrase = FIRST_WORDS.has(word)
      ? PHRASES.find(
          (candidate) => candidate.words[0] === word && isPhraseAt(tokens, index, candidate),
        )
      : undefined;
    const setOperator = isWord && isName(token, 'in', 'U') && findSetOperator(tokens, index);
    if (phrase) {
      index += phrase.words.length - 1;
      result.push(...createPhraseTokens(phrase.replacement, token, tokens[index] ?? token));
      isOfPending ||= ['lim', 'log'].includes(phrase.replacement[0] ?? '');
    } else if (isOfPending && isName(token, 'of')) {
      isOfPending = false;
    } else if (!isWord || !isFiller(tokens, index)) {
      result.push(setOperator ? createToken('operator', setOperator, token) : token);
    }
  }
  return result;
}
