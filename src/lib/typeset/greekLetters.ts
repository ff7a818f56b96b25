import { GREEK_LETTER_NAMES, GREEK_VARIANT_NAMES } from '../expression/names';

/** In the order of GREEK_LETTER_NAMES. A space stands for a letter that looks like a Latin one. */
const LOWERCASE_LETTERS = 'αβγδϵζηθικλμνξ πρστυϕχψω';
const UPPERCASE_LETTERS = '  ΓΔ   Θ  Λ  Ξ Π Σ ΥΦ ΨΩ';
/** In the order of GREEK_VARIANT_NAMES. */
const VARIANT_LETTERS = 'εϑϖϱςφ';

/** The character of each name that is typeset as a Greek letter: `theta` is θ. */
export const GREEK_LETTERS: ReadonlyMap<string, string> = new Map(
  GREEK_LETTER_NAMES.flatMap((name, index): [string, string][] => [
    [name, LOWERCASE_LETTERS.charAt(index)],
    [name.charAt(0).toUpperCase() + name.slice(1), UPPERCASE_LETTERS.charAt(index)],
  ])
    .concat(GREEK_VARIANT_NAMES.map((name, index) => [name, VARIANT_LETTERS.charAt(index)]))
    .filter(([, letter]) => letter !== ' '),
);
