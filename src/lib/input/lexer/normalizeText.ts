import type { TextSpan } from '../../expression/parseError';

/** Ends a formula in LaTeX too, where an ordinary line break is only a space. */
export const FORMULA_BREAK = '\u2028';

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
  '\n': '\r\u0085\u2029',
  '-': '−‐‑‒–—―➖',
  '+': '\u2064➕',
  '*': '∗@',
  '×': '✕✖⨯',
  '·': '⋅∙•',
  '÷': '➗',
  '/': '∕⁄ᐟ',
  '^': 'ˆ',
  ',': '\u2063、',
  "'": '′‘’ʹ´',
  '"': '“”„',
  '|': '∣│',
  '°': 'º˚',
  '=': '≡',
  ':=': '≔≝≜',
  '<=': '≤⩽≦',
  '>=': '≥⩾≧',
  '!=': '≠',
  '≈': '≃≅≒',
  '->': '→⟶',
  '.T': 'ᵀ',
  '□': '◻⬚☐',
  Δ: '∆',
  σ: 'ς',
  ħ: 'ℏ',
  '⇒': '⟹∴',
  '⇔': '⟺',
  '\u0304': '\u0305',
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
const SUBSCRIPT_RUN = '[₀-₎ₐ-ₓₕ-ₜᵢᵣᵤᵥⱼ]+(?:,[₀-₉]+)*';
/** Common signs, and characters that would lose their meaning if they were folded. */
const KEPT_CHARACTERS = ' -~\\t\\nα-ρσ-ω√∫∑∏∂±°□×·÷⟨⟩∉˙ϕϵϑϱℕℤℚℝℂ¼-¾⅐-⅞①-⒛';
/** A run of superscripts, a run of subscripts, or one other character that is to be folded. */
const SEGMENT_PATTERN = new RegExp(
  `(${SUPERSCRIPT_RUN})|(${SUBSCRIPT_RUN})|[\\ud800-\\udbff][\\udc00-\\udfff]|[^${KEPT_CHARACTERS}]|[@\`]`,
  'g',
);

/** NFKD folds math-italic, full-width and raised characters and spaces, and detaches accents. */
function foldCharacters(text: string): string {
  const replaceCharacter = (character: string): string => REPLACEMENTS.get(character) ?? character;
  return REPLACEMENTS.get(text) ?? Array.from(text.normalize('NFKD'), replaceCharacter).join('');
}

function normalizeSegment({ 0: segment, 1: superscript, 2: subscript }: RegExpExecArray): string {
  if (superscript) return `^{${foldCharacters(segment)}}`;
  return subscript ? `_{${foldCharacters(segment)}}` : foldCharacters(segment);
}

export interface NormalizedText {
  readonly text: string;
  /** Where the characters from `start` to `end` were written. */
  readonly getOriginalSpan: (start: number, end: number) => TextSpan;
}

/** Reduces the many Unicode spellings of each sign to one: `x² − 1` becomes `x^{2} - 1`. */
export function normalizeText(original: string): NormalizedText {
  if (original.search(SEGMENT_PATTERN) === -1) {
    return { text: original, getOriginalSpan: (start, end) => ({ start, end }) };
  }
  const starts: number[] = [];
  const ends: number[] = [];
  let text = '';
  let offset = 0;
  function copyUntil(end: number): void {
    text += original.slice(offset, end);
    while (offset < end) {
      starts.push(offset);
      ends.push(++offset);
    }
  }
  for (const match of original.matchAll(SEGMENT_PATTERN)) {
    copyUntil(match.index);
    offset += match[0].length;
    text += normalizeSegment(match);
    while (starts.length < text.length) {
      starts.push(match.index);
      ends.push(offset);
    }
  }
  copyUntil(original.length);
  function getOriginalSpan(start: number, end: number): TextSpan {
    const originalStart = starts[start] ?? original.length;
    return { start: originalStart, end: Math.max(originalStart, ends[end - 1] ?? 0) };
  }
  return { text, getOriginalSpan };
}
