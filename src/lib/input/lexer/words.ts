import {
  findCommonFunction,
  findFunction,
  GREEK_LETTER_NAMES,
  isConstantName,
  isGreekLetterName,
  isUndefinedFunctionName,
} from '../../expression/names';
import { CONSTANT_ALIASES } from '../../expression/vocabulary';
import { insertAt, replaceSpan } from '../readingHints';
import { isOperator } from '../token';
import type { Scanner } from './scanner';
import { splitWord } from './splitWord';

const VARIABLE = `(?:${GREEK_LETTER_NAMES.join('|')}|[A-Za-z])`;
const CALCULUS_SIGN = new RegExp(
  `∫|\\b[Ii]nt(?:egral|egrate)?(?![a-z])|/[ {]*d${VARIABLE}\\b`,
  'g',
);
const TRAILING_DIFFERENTIALS = new RegExp(`(?:d${VARIABLE}){1,3}$`);
const DIFFERENTIAL_PART = new RegExp(VARIABLE, 'g');
const VARIABLE_T = /\b(?:t|sint|dt)\b/g;
/** The rest of `d2y/dx2`, a derivative that lost its superscripts when it was copied. */
const LOST_ORDER = /\/d([a-z])([2-9])\b/y;
const BRACKET = /\s*\(/y;
const OPERAND = /\s*[\w([{|Α-ω√]/y;
const FUNCTION_NAME = /\s+([A-Za-z]+)/y;
/** The `⟨x⟩` of canonical source follows a whole name, and so does an option's quoted value. */
const AFTER_WHOLE_NAME = /['˙]*⟨|\s*=\s*["']/y;
const OPTION_SIGN = /=/y;

/** Option names, method names, known names and function names are never split. */
function isWholeWord(scanner: Scanner, word: string): boolean {
  const { previous, context } = scanner;
  if (context.knownNames.has(word) || isConstantName(word) || isGreekLetterName(word)) return true;
  if (isOperator(previous, '.') || scanner.peek(AFTER_WHOLE_NAME)) return true;
  if (scanner.peek(BRACKET)) {
    const isNamedFunction = isUndefinedFunctionName(word) && !/^[fgh]_?\d+[A-Za-z]/.test(word);
    return isNamedFunction || findFunction(word) !== undefined;
  }
  if (word === 'cost') return !context.knownNames.has('t') && !scanner.hasMatch(VARIABLE_T);
  return isOperator(previous, ',') && /^(?!xyz)[a-z]{3}$/.test(word) && !!scanner.peek(OPTION_SIGN);
}

/** The spelling of a word that is shorthand for several tokens, or else null. */
function expandShorthand(scanner: Scanner, word: string): string | null {
  const { previous, tokens, context } = scanner;
  const base = /^log(\d+)$/i.exec(word)?.[1];
  if (
    base &&
    scanner.peek(OPERAND) &&
    !findCommonFunction(scanner.peek(FUNCTION_NAME)?.[1] ?? '')
  ) {
    return `log _ ${base}`;
  }
  const isAfterNumber =
    previous?.kind === 'number' && !/^(\*\*|_)$/.test(tokens.at(-2)?.text ?? '');
  if (isAfterNumber && /^x10$/i.test(word) && scanner.peek(/ ?(\^|\*\*)/y)) return '× 10';
  const lostOrder = /^d[2-9][A-Za-z]$/.test(word) && scanner.match(LOST_ORDER);
  if (lostOrder) return `d ** ${word[1]} ${word[2]} / d ${lostOrder[1]} ** ${lostOrder[2]}`;
  if (!/^A(sin|cos|tan)$/.test(word)) return null;
  const name = word.slice(1);
  const edits = replaceSpan(scanner.getSpan(), `a${name}`);
  context.hints.add(`Read ${word} as A·${name}`, 'Use the inverse function', edits);
  return `A ${name}`;
}

function addSplitHint(scanner: Scanner, word: string, parts: readonly string[]): void {
  const { hints } = scanner.context;
  const span = scanner.getSpan();
  if (word === 'cost') {
    hints.add('Read cost as cos t', 'Use one name, cost', replaceSpan(span, 'Symbol("cost")'));
  } else if (/^a(sin|cos|tan)$/.test(parts[0] ?? '')) {
    const label = `Use a·${word.slice(1)}`;
    hints.add(`Read ${parts[0]} as an inverse function`, label, insertAt(span.start + 1, ' '));
  } else if (word === 'In' && scanner.peek(OPERAND)) {
    hints.add('Read In as I·n', 'Use ln', replaceSpan(span, 'ln'));
  } else if (!parts.some(findCommonFunction)) {
    const [label, maker] = scanner.peek(BRACKET)
      ? ['a function', 'Function']
      : ['one name', 'Symbol'];
    const edits = replaceSpan(span, ` ${maker}("${word}")`);
    hints.add(`Read ${word} as ${parts.join('·')}`, `Use ${label}, ${word}`, edits);
  }
}

function listWordParts(scanner: Scanner, word: string): string[] {
  const { knownNames } = scanner.context;
  const alias = knownNames.has(word) ? undefined : CONSTANT_ALIASES.get(word.toLowerCase());
  if (alias || isWholeWord(scanner, word)) return [alias ?? word];
  const differentials =
    word.includes('d') && scanner.hasMatch(CALCULUS_SIGN) && TRAILING_DIFFERENTIALS.exec(word);
  if (differentials) {
    const factors = splitWord(word.slice(0, differentials.index), knownNames);
    return [...factors, ...(differentials[0].match(DIFFERENTIAL_PART) ?? [])];
  }
  const parts = splitWord(word, knownNames);
  if (parts.length === 1) return parts;
  const lastTexts = scanner.tokens.slice(-3).map(({ text }) => text);
  const hasSubscript = word.includes('_') || scanner.text[scanner.offset] === '_';
  if (!hasSubscript && !lastTexts.join('').includes('∂_')) addSplitHint(scanner, word, parts);
  // In `mg(h + 1)`, g is a quantity and not a function.
  return /(mg|gh|bh)$/.test(word) && scanner.peek(BRACKET) ? [...parts, '*'] : parts;
}

/** Emits the names, numbers and operators that `word`, which has just been consumed, stands for. */
export function emitWord(scanner: Scanner, word: string): void {
  const shorthand = expandShorthand(scanner, word);
  const parts = shorthand ? shorthand.split(' ') : listWordParts(scanner, word);
  const isSpelledOut = parts.length > 1 && parts.join('').length === scanner.offset - scanner.start;
  let offset = scanner.start;
  for (const part of parts) {
    const span = isSpelledOut
      ? scanner.getSpan(offset, (offset += part.length))
      : scanner.getSpan();
    scanner.emitPart(part.replace(/^0+(?=\d)/, ''), span);
  }
}
