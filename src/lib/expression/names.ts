import sympyMethodNames from '../../../generated/sympyMethodNames.json';
import sympyNames from '../../../generated/sympyNames.json';
import type { ConstantName } from './expression';
import { FUNCTION_TABLE } from './functionTable';

function splitWords(words: string): string[] {
  return words.trim().split(/\s+/);
}

const CONSTANT_NAMES: readonly ConstantName[] = [
  'pi',
  'e',
  'i',
  'oo',
  'zoo',
  'nan',
  'EulerGamma',
  'GoldenRatio',
  'TribonacciConstant',
  'Catalan',
  'True',
  'False',
  'None',
  'EmptySet',
  'UniversalSet',
  'Naturals',
  'Naturals0',
  'Integers',
  'Rationals',
  'Reals',
  'Complexes',
];

/** In alphabetical order, as in Unicode. */
export const GREEK_LETTER_NAMES: readonly string[] = splitWords(`
  alpha beta gamma delta epsilon zeta eta theta iota kappa lambda mu nu xi omicron pi rho sigma tau
  upsilon phi chi psi omega`);

/** Second forms of Greek letters, which are names of their own: φ beside ϕ. */
export const GREEK_VARIANT_NAMES: readonly string[] = splitWords(
  'varepsilon vartheta varpi varrho varsigma varphi',
);

const NAME_MODIFIERS = ['hat', 'bar', 'tilde', 'vec', 'bold', 'prime', 'inv'] as const;

/** A part of a name that is drawn on its stem, such as the `hat` of `y_hat`. */
export type NameModifier = (typeof NAME_MODIFIERS)[number];

export interface NameParts {
  readonly stem: string;
  readonly modifiers: readonly NameModifier[];
  readonly subscripts: readonly string[];
}

/** Methods of SymPy's matrices and arrays, which source spells as functions: `rref(A)`. */
export const MATRIX_METHOD_NAMES: ReadonlySet<string> = new Set(sympyMethodNames);

function mapSpellings(kind: 'words' | 'aliases'): ReadonlyMap<string, string> {
  return new Map(
    [...FUNCTION_TABLE].flatMap(([name, definition]) =>
      (definition[kind] ?? []).map((spelling) => [spelling, name] as const),
    ),
  );
}

/** SymPy's name for each word that people apply without brackets: `sin x`, `lnx`. */
export const COMMON_FUNCTIONS = mapSpellings('words');

const functionAliases = mapSpellings('aliases');
const constantNames: ReadonlySet<string> = new Set(CONSTANT_NAMES);
const greekLetterNames: ReadonlySet<string> = new Set(GREEK_LETTER_NAMES);
const functionNames: ReadonlySet<string> = new Set(sympyNames);

export function isIdentifier(name: string): boolean {
  return /^[A-Za-z]\w*$/.test(name);
}

export function isConstantName(name: string): name is ConstantName {
  return constantNames.has(name);
}

export function isNumberSetName(name: string): boolean {
  return /^(Naturals0?|Integers|Rationals|Reals|Complexes)$/.test(name);
}

function isNameModifier(part: string): part is NameModifier {
  return NAME_MODIFIERS.some((modifier) => modifier === part);
}

/** `y_hat_i` is ŷᵢ, `R_mu_nu` has two subscripts, and `x1` has the same one as `x_1`. */
export function splitName(name: string): NameParts {
  const [stem = name, ...parts] = name.replace(/^([A-Za-z]+)(\d+)$/, '$1_$2').split('_');
  if (parts.includes('')) return { stem: name, modifiers: [], subscripts: [] };
  return {
    stem,
    modifiers: parts.filter(isNameModifier),
    subscripts: parts.filter((part) => !isNameModifier(part)),
  };
}

/** `theta`, `Theta` and `vartheta` alike. */
export function isGreekLetterName(name: string): boolean {
  const lowercaseName = name.charAt(0).toLowerCase() + name.slice(1);
  return greekLetterNames.has(lowercaseName) || GREEK_VARIANT_NAMES.includes(name);
}

/** Whether `name(…)` is a call of a SymPy function, class or matrix method. */
export function isFunctionName(name: string): boolean {
  return functionNames.has(name);
}

/** SymPy's name for a function that people also apply without brackets, in any letter case. */
export function findCommonFunction(word: string): string | undefined {
  return COMMON_FUNCTIONS.get(word.toLowerCase());
}

/** SymPy's name for the function that typed `word(` means, if there is one. */
export function findFunction(word: string): string | undefined {
  if (isFunctionName(word)) return word;
  const lowerCaseWord = word.toLowerCase();
  const isMiscased = word.length > 1 && isFunctionName(lowerCaseWord);
  return (
    findCommonFunction(word) ??
    functionAliases.get(lowerCaseWord) ??
    (isMiscased ? lowerCaseWord : undefined)
  );
}

/** Whether the bare name has a meaning in source, so that a variable needs `Symbol("name")`. */
export function isSourceKeyword(name: string): boolean {
  return isConstantName(name) || name === 'or' || name === 'and';
}

/** Whether `name` is unavailable for a declared symbol. `gamma`, `lambda`, `E` and `I` are free. */
export function isReservedName(name: string): boolean {
  return isSourceKeyword(name) || COMMON_FUNCTIONS.has(name);
}

/** `xyz` and `nRT`, but not `foo`: people write a monomial's letters in order, or with capitals. */
function isMonomialName(name: string): boolean {
  if (!/^[A-Za-z]{1,3}$/.test(name)) return false;
  const isAscending = [...new Set(name)].sort().join('') === name;
  return name.length < 3 || isAscending || /.[A-Z]/.test(name);
}

/** `xsin` in `xsin(x)`. */
function endsWithCommonFunction(name: string): boolean {
  return [0, 1, 2].some((start) => COMMON_FUNCTIONS.has(name.slice(start).toLowerCase()));
}

/** Whether `name(x)` reads as an undefined function when typed, without `Function("name")`. */
export function isUndefinedFunctionName(name: string): boolean {
  const stem = name.replace(/[\d_].*/, '');
  if (/^[fgh]$/.test(stem)) return true;
  return !(
    isFunctionName(name) ||
    isSourceKeyword(name) ||
    isGreekLetterName(stem) ||
    isMonomialName(stem) ||
    endsWithCommonFunction(stem)
  );
}
