import { MappedText } from '../mappedText';

/** For each replacement, the characters that it stands for. */
const CHARACTERS_BY_REPLACEMENT: Record<string, string> = {
  // Zero-width characters, direction marks, soft hyphens and variation selectors.
  '': '\u00ad\u200b\u200c\u200d\u200e\u200f\u202a\u202b\u202c\u202d\u202e\u2060\u2066\u2067\u2068\u2069\ufe0e\ufe0f\ufeff`',
  // MathML's function application and invisible times, which web pages leave in copied text,
  // currency signs, and the mark that Word puts after the limits of ∫ and ∑.
  ' ': '\u2061\u2062£€₹▒',
  // Word's invisible brackets, and its mark for the approach under lim.
  '{': '〖',
  '}': '〗',
  _: '┬',
  '\n': '\r\u0085\u2028\u2029',
  '-': '−‐‑‒–—―➖',
  '+': '\u2064➕',
  '*': '×·⋅∙•∗✕✖⨯@',
  '/': '÷∕⁄➗ᐟ',
  '^': 'ˆ',
  ',': '\u2063、',
  "'": '′‘’ʹ´',
  '"': '“”„',
  '|': '∣│',
  '°': 'º˚',
  '=': '≡≔',
  '<=': '≤⩽≦',
  '>=': '≥⩾≧',
  '!=': '≠',
  '->': '→⟶',
  '.T': 'ᵀ',
  '□': '◻⬚☐',
  Δ: '∆',
  σ: 'ς',
  ' oo ': '∞',
  ' hbar ': 'ℏħ',
  ' or ': '∨',
  '⇒': '⟹∴',
  '⇔': '⟺',
  '_{bar}': '\u0304\u0305',
  '_{hat}': '\u0302',
  ' EmptySet ': '∅',
  ' Naturals ': 'ℕ',
  ' Integers ': 'ℤ',
  ' Rationals ': 'ℚ',
  ' Reals ': 'ℝ',
  ' Complexes ': 'ℂ',
};

const CYRILLIC_LOOKALIKES = 'аесорхуАВЕКМНОРСТХ';
const LATIN_LOOKALIKES = 'aecopxyABEKMHOPCTX';

const REPLACEMENTS: ReadonlyMap<string, string> = new Map([
  ...Object.entries(CHARACTERS_BY_REPLACEMENT).flatMap(([replacement, characters]) =>
    Array.from(characters, (character): [string, string] => [character, replacement]),
  ),
  ...Array.from(CYRILLIC_LOOKALIKES, (character, index): [string, string] => [
    character,
    LATIN_LOOKALIKES.charAt(index),
  ]),
]);

const SUPERSCRIPT = '[⁰¹²³⁴-⁹⁺⁻⁽⁾ⁿⁱᵃᵇᶜᵈᵉᶠᵍʰʲᵏˡᵐᵒᵖʳˢᵗᵘᵛʷˣʸᶻᶿ]';
const SUPERSCRIPT_RUN = `${SUPERSCRIPT}+(?:[⁄ᐟ]${SUPERSCRIPT}+)?`;
const SUBSCRIPT_RUN = '[₀-₎ₐ-ₓₕ-ₜᵢᵣᵤᵥⱼ]+';
const VULGAR_FRACTION = '[¼-¾⅐-⅞]';
const UNIT_PATTERN = new RegExp(
  `(${SUPERSCRIPT_RUN})|(${SUBSCRIPT_RUN})|(${VULGAR_FRACTION})|[\\ud800-\\udbff][\\udc00-\\udfff]|[^ -~\\t\\nα-ρσ-ω√∫∑∏∂±°□⌊⌋⌈⌉]|[@\`]`,
  'g',
);

/** NFKC folds math-italic, full-width and raised characters, and every kind of space. */
function foldCharacters(text: string): string {
  const replaceCharacter = (character: string): string => REPLACEMENTS.get(character) ?? character;
  return REPLACEMENTS.get(text) ?? Array.from(text.normalize('NFKC'), replaceCharacter).join('');
}

function normalizeUnit([unit, superscript, subscript, fraction]: RegExpMatchArray): string {
  if (superscript) return `^{${foldCharacters(superscript)}}`;
  if (subscript) return `_{${foldCharacters(subscript)}}`;
  if (fraction) return `{${foldCharacters(fraction)}}`;
  return foldCharacters(unit);
}

/** Reduces the many Unicode spellings of each sign to one: `x² − ½` becomes `x^{2} - {1/2}`. */
export function normalizeText(text: string): Pick<MappedText, 'text' | 'getOriginalSpan'> {
  if (text.search(UNIT_PATTERN) === -1) return { text, getOriginalSpan: (span) => span };
  const normalized = new MappedText(text);
  let end = 0;
  for (const match of text.matchAll(UNIT_PATTERN)) {
    normalized.copy(end, match.index);
    end = match.index + match[0].length;
    const replacement = normalizeUnit(match);
    if (replacement === '') normalized.absorb(end);
    else normalized.append(replacement, { start: match.index, end });
  }
  normalized.copy(end, text.length);
  return normalized;
}
