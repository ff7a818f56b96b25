import { GREEK_LETTER_NAMES, isGreekLetterName } from '../../expression/names';
import { replaceSpan } from '../readingHints';
import { isOperandEnd } from '../token';
import { FORMULA_BREAK } from './normalizeText';
import type { Scanner } from './scanner';

/** In the order of `GREEK_LETTER_NAMES`. */
const GREEK_LETTERS = 'αβγδεζηθικλμνξοπρστυφχψω';

/** The name that each letter and constant sign stands for. */
export const CHARACTER_NAMES: ReadonlyMap<string, string> = new Map([
  ...GREEK_LETTER_NAMES.flatMap((name, index): [string, string][] => [
    [GREEK_LETTERS.charAt(index), name],
    [GREEK_LETTERS.charAt(index).toUpperCase(), name.charAt(0).toUpperCase() + name.slice(1)],
  ]),
  ...Object.entries({ ϕ: 'phi', ϵ: 'epsilon', ϑ: 'vartheta', ϱ: 'varrho', ħ: 'hbar', '∞': 'oo' }),
  ...Object.entries({ ℕ: 'Naturals', ℤ: 'Integers', ℚ: 'Rationals', ℝ: 'Reals', ℂ: 'Complexes' }),
  ['∅', 'EmptySet'],
]);

/** The sign of the set of numbers that each letter can stand for. */
export const NUMBER_SET_SIGNS: ReadonlyMap<string, string> = new Map(
  Object.entries({ N: 'ℕ', Z: 'ℤ', Q: 'ℚ', R: 'ℝ', C: 'ℂ' }),
);

/** Keyboards have only φ and ε, so these are the second forms only beside the first ones. */
const FIRST_FORMS: ReadonlyMap<string, RegExp> = new Map([
  ['φ', /ϕ|\\phi/g],
  ['ε', /ϵ|\\epsilon/g],
]);

const SPELLINGS: ReadonlyMap<string, string> = new Map([
  ...Array.from(
    `-+±∓*×·/÷=≈<>()[]{},;:.□|‖!'˙°%_?√∛∜∫∑∏∂∇⌊⌋⌈⌉∈∉∪∩∖△⊗⨉∧∨⊕⇒⇔↦¬\n`,
    (sign): [string, string] => [sign, sign],
  ),
  ...Object.entries({
    '**': '^ ** .^ .**',
    '*': '.*',
    '/': './',
    '=': '==',
    ':=': ':=',
    '!=': '!= <> ~= =/=',
    '<=': '<= =<',
    '>=': '>= =>',
    '±': '+- +/-',
    '∓': '-/+',
    '->': '->',
    '⇔': '<=> <->',
    '⇒': '==>',
    '∧': '& &&',
    "' '": '"',
    '˙': '\u0307',
    '˙ ˙': '\u0308',
    '\n': FORMULA_BREAK,
  }).flatMap(([spelling, signs]) =>
    signs.split(' ').map((sign): [string, string] => [sign, spelling]),
  ),
]);

/** Combining accents, by the modifier that each adds to a name. */
const ACCENTS: ReadonlyMap<string, string> = new Map(
  Object.entries({ '\u0302': 'hat', '\u0303': 'tilde', '\u0304': 'bar', '\u20d7': 'vec' }),
);

const SUBSET_MESSAGE = 'Termwise has no subset sign. For “A is a subset of B”, write A ∩ B = A';

export const CODE_MESSAGE = 'This isn’t mathematics, so nothing was run';

export const REFUSALS: ReadonlyMap<string, string> = new Map([
  ['__', CODE_MESSAGE],
  ['...', 'Write out every term, or use Sum(…) for a pattern'],
  ['//', 'For a whole-number division, write floor(a/b)'],
  ['⟨', 'Termwise has no ⟨ ⟩. Write a vector as Matrix([1, 2]), and a dot product as dot(a, b)'],
  ['⊂', SUBSET_MESSAGE],
  ['⊆', SUBSET_MESSAGE],
  ['∘', 'Write a composition as f(g(x))'],
]);

/** The longest sign. A phone's keyboard can put a space inside `<=` and `>=`. */
const SIGN =
  /<=>|<->|==>|=\/=|\+\/-|-\/\+|\.\*\*|\.\.\.|\.[*/^]|\*\*|->|\+-|[<>:] ?=|[!=~]=|=[<>]|<>|&&|\|\||__|\/\/|[^][\udc00-\udfff]?/y;
const RELATION_SIGN = /[=<>∈∉]/g;
/** After an operand, `+-` is two signs in `3+-2`, and one in `3 +- 2` and `-b+-sqrt(d)`. */
const PLUS_MINUS_OPERAND = / |sqrt|√|\\sqrt/y;
const SPACE = / /y;

/** Emits a name that is one letter. After Δ it completes that name: Δx and Δθ. */
export function emitLetter(scanner: Scanner, name: string): void {
  const isLetter = name.length === 1 || (isGreekLetterName(name) && !/^(pi|Delta)$/.test(name));
  if (!scanner.isAfterDelta() || !isLetter) return scanner.emit('name', name);
  scanner.extendName(scanner.tokens.length - 1, [name]);
  scanner.isSpaced = false;
}

/** The name of the letter or constant `character`, if it is one. */
export function findCharacterName(scanner: Scanner, character: string): string | undefined {
  const [name, firstForm] = [CHARACTER_NAMES.get(character), FIRST_FORMS.get(character)];
  return firstForm && scanner.hasMatch(firstForm) ? `var${name}` : name;
}

/** The spelling of the signs that depend on their neighbours, or null if `sign` is two signs here. */
function findSpelling(scanner: Scanner, sign: string): string | null | undefined {
  if (sign.length === 1) return SPELLINGS.get(sign);
  const isBetweenRelations = (): boolean =>
    scanner.isInRelation && scanner.findLastOffset(RELATION_SIGN) >= scanner.offset;
  if (sign === '=>' && isBetweenRelations()) return '⇒';
  if (sign === '||')
    return scanner.isSpaced && scanner.peek(SPACE) && isBetweenRelations() ? '∨' : null;
  if (sign === '+-' && isOperandEnd(scanner.previous) && !scanner.peek(PLUS_MINUS_OPERAND))
    return null;
  return SPELLINGS.get(sign.replace(' ', ''));
}

/** `5!=120` may be a factorial and an equals sign. */
function addFactorialHint(scanner: Scanner): void {
  const span = scanner.getSpan();
  if (span.end - span.start !== '!='.length) return;
  scanner.context.hints.add(
    'Read != as ≠',
    `Use ${scanner.previous?.text}! =`,
    replaceSpan(span, '! = '),
  );
}

/** Scans the character at the offset, or the sign that starts with it. Throws if it means nothing. */
export function scanSign(scanner: Scanner): void {
  const sign = scanner.match(SIGN)?.[0] ?? '';
  let spelling = findSpelling(scanner, sign);
  if (spelling === null) {
    scanner.offset--;
    spelling = sign.charAt(0);
  }
  if (spelling === '(' || spelling === '[' || spelling === '{') scanner.listDepth++;
  else if (spelling === ')' || spelling === ']' || spelling === '}') scanner.listDepth--;
  if (sign === '!=' && scanner.previous?.kind === 'number' && !scanner.isSpaced)
    addFactorialHint(scanner);
  if (spelling === sign) return scanner.emit('operator', spelling);
  if (spelling) return scanner.emitSpelling(spelling);

  const name = findCharacterName(scanner, sign);
  if (name) return emitLetter(scanner, name);
  const [accent, stemIndex] = [ACCENTS.get(sign), scanner.findStemIndex()];
  if (accent && stemIndex >= 0) return scanner.extendName(stemIndex, [accent]);
  const [, numerator, denominator] = /^(\d+)⁄(\d+)$/.exec(sign.normalize('NFKD')) ?? [];
  if (numerator) return scanner.emitSpelling(`\\frac { ${numerator} } { ${denominator} }`);
  const { start, end } = scanner.getSpan();
  const written = scanner.context.text.slice(start, end);
  throw scanner.createError(REFUSALS.get(sign) ?? `“${written}” can’t be used in a formula`);
}
