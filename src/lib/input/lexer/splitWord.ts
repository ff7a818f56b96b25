import {
  COMMON_FUNCTIONS,
  findCommonFunction,
  GREEK_LETTER_NAMES,
  isConstantName,
  isGreekLetterName,
} from '../../expression/names';

const MAX_MONOMIAL_LENGTH = 3;

const FUNCTION = [...COMMON_FUNCTIONS.keys()]
  .sort((left, right) => right.length - left.length)
  .join('|');
const GREEK = GREEK_LETTER_NAMES.filter((name) => name.length > 3).join('|');
const ARGUMENT = `(?:${GREEK}|phi|pi|[abnt-zA-CX])`;

/** `sinx`, `xlnx`, `sinxcosx`, `sintheta`, `xcos`: short enough to exclude words like `distance`. */
const APPLICATION_PATTERN = new RegExp(
  `^(?:pi|[A-Za-z][xyz]?)?(?:(?:${FUNCTION})(?:${ARGUMENT}[tx-z]?)?){1,3}$`,
);
/** `mgsin` before its argument, and `RTlnK`, whose inner capital no English word has. */
const COEFFICIENT_PATTERN =
  /^[A-Za-z]{2,3}(?:sin|cos|tan|ln)$|^[A-Za-z]{1,2}[A-Z](?:sin|cos|tan|ln)[A-Za-z]$|^x?lne$/;
const APPLICATION_PART_PATTERN = new RegExp(`${FUNCTION}|${GREEK}|phi|pi|.`, 'g');
const PI_PRODUCT_PATTERN = /^(?:[a-z]?pi|pi[a-z]|pi(?:rh|ft|nx|kx)|ipi[a-z])$/;

/** Letters with the digits and subscripts that follow them: `m_1` and `v_1` in `m_1v_1`. */
const PIECE_PATTERN = /([A-Za-z]+)(\d*)((?:_+(?:\d+|[A-Za-z]+\d*)?)*)/g;

function isWholeName(name: string, knownNames: ReadonlySet<string>): boolean {
  return (
    knownNames.has(name) ||
    isConstantName(name) ||
    isGreekLetterName(name) ||
    findCommonFunction(name) !== undefined
  );
}

function splitLetters(letters: string, knownNames: ReadonlySet<string>): string[] {
  if (letters.length === 1 || isWholeName(letters, knownNames)) return [letters];
  const casedLetters = letters.replace(/^[A-Z](?=[a-z]{2})|^[A-Z]{3}(?=[A-Z]$)/, (name) =>
    name.toLowerCase(),
  );
  const application = [letters, casedLetters].find(
    (candidate) => APPLICATION_PATTERN.test(candidate) || COEFFICIENT_PATTERN.test(candidate),
  );
  if (application) return application.match(APPLICATION_PART_PATTERN) ?? [];
  if (PI_PRODUCT_PATTERN.test(letters)) return letters.match(/pi|./g) ?? [];
  return letters.length <= MAX_MONOMIAL_LENGTH ? [...letters] : [letters];
}

/**
 * Splits a word into the names and numbers that it abbreviates: `ax` into `a`, `x`, and `sin2x`
 * into `sin`, `2`, `x`. A longer word such as `mass` stays whole.
 */
export function splitWord(word: string, knownNames: ReadonlySet<string>): string[] {
  const parts: string[] = [];
  for (const match of word.matchAll(PIECE_PATTERN)) {
    const { 0: piece, 1: letters = '', 2: digits = '', 3: subscript = '' } = match;
    if (knownNames.has(piece)) {
      parts.push(piece);
      continue;
    }
    parts.push(...splitLetters(letters, knownNames));
    const lastPart = parts.pop() ?? '';
    if (findCommonFunction(lastPart))
      parts.push(lastPart, ...((digits + subscript).match(/_|\d+|[A-Za-z]+/g) ?? []));
    else parts.push(lastPart + digits + subscript);
  }
  return parts;
}
