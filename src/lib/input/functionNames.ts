import { COMMON_FUNCTIONS, isFunctionName } from '../expression/names';

/** Names from calculators, spreadsheets and other languages, in lower case. */
const FUNCTION_ALIASES: ReadonlyMap<string, string> = new Map([
  ['max', 'Max'],
  ['min', 'Min'],
  ['mod', 'Mod'],
  ['fabs', 'Abs'],
  ['ceil', 'ceiling'],
  ['fact', 'factorial'],
  ['ncr', 'binomial'],
  ['comb', 'binomial'],
  ['binom', 'binomial'],
  ['choose', 'binomial'],
  ['nchoosek', 'binomial'],
  ['npr', 'FallingFactorial'],
  ['perm', 'FallingFactorial'],
  ['conj', 'conjugate'],
  ['arctan2', 'atan2'],
  ['nthroot', 'root'],
  ['squareroot', 'sqrt'],
  ['cuberoot', 'cbrt'],
  ['loge', 'log'],
  ['logbase', 'log'],
  ['pow', 'Pow'],
  ['power', 'Pow'],
  ['int', 'Integral'],
  ['integral', 'Integral'],
  ['fnint', 'Integral'],
  ['derivative', 'Derivative'],
  ['lim', 'Limit'],
  ['sum', 'Sum'],
  ['matrix', 'Matrix'],
  ['array', 'Array'],
  ['piecewise', 'Piecewise'],
  ['determinant', 'det'],
  ['inverse', 'inv'],
  ['tr', 'trace'],
  ['hcf', 'gcd'],
  ['gcf', 'gcd'],
]);

/** SymPy's name for a function that people also apply without brackets, in any letter case. */
export function findCommonFunction(word: string): string | undefined {
  return COMMON_FUNCTIONS.get(word.toLowerCase());
}

/** SymPy's name for the function that `word(` means, if there is one. */
export function findFunction(word: string): string | undefined {
  if (isFunctionName(word)) return word;
  const lowerCaseWord = word.toLowerCase();
  const isMiscased = word.length > 1 && isFunctionName(lowerCaseWord);
  return (
    findCommonFunction(word) ??
    FUNCTION_ALIASES.get(lowerCaseWord) ??
    (isMiscased ? lowerCaseWord : undefined)
  );
}
