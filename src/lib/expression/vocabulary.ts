import { findCommonFunction, findFunction, isGreekLetterName, isSourceKeyword } from './names';

/** Where a phrase stands: before an operand, between two, after one, or as one. */
export type Fixity = 'prefix' | 'infix' | 'suffix' | 'operand';

export interface Phrase {
  readonly fixity: Fixity;
  /** The source of a regular expression, in which a space stands for any run of spaces. */
  readonly pattern: string;
  /** The tokens that the phrase means, separated by spaces. `\word` is an operator. */
  readonly spelling: string;
}

/** For each spelling, its phrases. A phrase comes before any shorter one that it starts with. */
const PHRASE_TABLE: Record<Fixity, Record<string, readonly string[]>> = {
  prefix: {
    '√': ['square root(?: of)?', 'sqrt of', 'root of', 'root(?! ?\\()'],
    '∛': ['cube root(?: of)?'],
    '\\derivative': ['derivative of', 'derivative(?! ?[([])', 'differentiate'],
    '\\derivative ** 2': ['second derivative of'],
    '\\derivative ** 3': ['third derivative of'],
    '∫': ['integral of', 'integral(?![([])', 'integrate(?![([])', 'int(?![([])'],
    '∑': ['sum of', 'sum(?![([])'],
    '∏': ['product of', 'prod(?![([])'],
    '\\lim': [
      'limit (?:of|as)',
      'lim (?:of|as)',
      'limit(?=[_ ]|\\(\\S ?->)',
      'lim(?=[_ ]|\\(\\S ?->)',
    ],
    '-': ['negative'],
    abs: ['absolute value of'],
    asin: ['arc sin'],
    acos: ['arc cos'],
    atan: ['arc tan'],
    tan: ['tg'],
    cot: ['ctg'],
    ln: ['natural log(?:arithm)?'],
    'log _': ['log base'],
    'log _ 10': ['lg'],
    '\\the': ['the'],
    '\\from': ['from'],
    '\n': ['if', 'for', 'where', 'when', 'with(?! respect)', 'given(?: that)?'],
  },
  infix: {
    '+': ['plus(?! or minus)'],
    '±': ['plus or minus'],
    '-': ['minus'],
    '×': ['times', 'multiplied by'],
    '÷': ['divided by'],
    '/': ['over'],
    '**': ['to the power(?: of)?', 'raised to(?: the power(?: of)?)?'],
    '=': ['equals', 'is equal to'],
    '<=': ['is less than or equal to'],
    '>=': ['is greater than or equal to'],
    '<': ['is less than'],
    '>': ['is greater than'],
    '->': ['approaches', 'tends to', 'goes to'],
    '∈': ['in'],
    '∉': ['not in'],
    '\\mod': ['mod(?!\\()'],
    '\\choose': ['choose', 'ncr(?!\\()'],
    '\\wrt': ['with respect to', 'wrt'],
    '\\as': ['as'],
    '\\of': ['of'],
    '\\to': ['to'],
    '\\stray': ['is', 'so', 'than', 'then'],
  },
  suffix: {
    '** 2': ['squared'],
    '** 3': ['cubed'],
    '%': ['percent'],
    '°': ['deg(?!\\()', 'degree(?!\\()', 'degrees'],
  },
  operand: {
    EmptySet: ['no (?:real )?(?:solution|root)s?'],
    Reals: ['all real(?:s| numbers| values)'],
  },
};

function groupPhrases(): Map<string, Phrase[]> {
  const phrasesByWord = new Map<string, Phrase[]>();
  for (const fixity of ['prefix', 'infix', 'suffix', 'operand'] as const) {
    for (const [spelling, patterns] of Object.entries(PHRASE_TABLE[fixity])) {
      for (const pattern of patterns) {
        const word = pattern.replace(/[^a-z].*/, '');
        const others = phrasesByWord.get(word) ?? [];
        phrasesByWord.set(word, [...others, { fixity, pattern, spelling }]);
      }
    }
  }
  return phrasesByWord;
}

/** The phrases that are operators, by their first word in lower case. */
export const PHRASES: ReadonlyMap<string, readonly Phrase[]> = groupPhrases();

/** The words that start an exercise, as alternatives of a regular expression. */
export const INSTRUCTION_WORDS =
  'solve|simplify|evaluate|calculate|compute|expand|factor|factori[sz]e|find|determine|work out|show that|prove(?: that)?|verify(?: that)?|plot|graph|sketch|what|is|let';

/** Other spellings of constants, in lower case. */
export const CONSTANT_ALIASES: ReadonlyMap<string, string> = new Map([
  ['pi', 'pi'],
  ['inf', 'oo'],
  ['infty', 'oo'],
  ['infinity', 'oo'],
]);

/** The spelling of the words that LaTeX's `\text` holds in formulas. */
export const TEXT_WORDS: ReadonlyMap<string, string> = new Map([
  ...['if', 'for', 'when', 'where', 'with'].map((word): [string, string] => [word, '\n']),
  ['or', '∨'],
  ['and', '\\and'],
  ['mod', '\\mod'],
  ['otherwise', 'True'],
  ['else', 'True'],
  ['elsewhere', 'True'],
  ...['no solution', 'no solutions', 'no real solutions'].map((words): [string, string] => [
    words,
    'EmptySet',
  ]),
  ['all real numbers', 'Reals'],
  ['undefined', 'nan'],
]);

const OTHER_WORD_PATTERN = new RegExp(`^(d[a-z]|symbol|function|${INSTRUCTION_WORDS})$`);

/** Whether input can read the word `name` as something other than a variable of that name. */
export function isSyntaxWord(name: string): boolean {
  if (name.length === 1 || isGreekLetterName(name)) return name === 'pi';
  const word = name.toLowerCase();
  return (
    isSourceKeyword(name) ||
    findCommonFunction(name) !== undefined ||
    [TEXT_WORDS, CONSTANT_ALIASES, PHRASES].some((words) => words.has(word)) ||
    OTHER_WORD_PATTERN.test(word)
  );
}

/** In LaTeX each letter is its own variable, unless the word is plainly a function or prose. */
export function isLatexWord(letters: string, isBeforeBracket: boolean): boolean {
  if (letters.length <= 2) return letters === 'or' || findCommonFunction(letters) !== undefined;
  return (
    (isBeforeBracket && findFunction(letters) !== undefined) ||
    findCommonFunction(letters) !== undefined ||
    letters === 'and' ||
    PHRASES.has(letters.toLowerCase())
  );
}

/** Charge, current, angle, population and temperature. */
const TIME_DEPENDENT_NAMES = ['q', 'Q', 'I', 'theta', 'N', 'P', 'T'];

/**
 * Primes differentiate by x. They differentiate by t when x or x₁ has a prime, or when the formula has no
 * x but has t, or a prime on a quantity that customarily varies with time.
 */
export function getDefaultPrimeVariable(
  hasName: (name: string) => boolean,
  isPrimed: (name: string) => boolean,
): string {
  const suggestsTime = hasName('t') || TIME_DEPENDENT_NAMES.some(isPrimed);
  return ['x', 'x_1'].some(isPrimed) || (suggestsTime && !hasName('x')) ? 't' : 'x';
}
