import { LATEX_SYMBOLS } from './latexSymbols';

const ASCII_ESCAPES = {
  ...Object.fromEntries([...'{}$&#%_'].map((character) => [character, `\\${character}`])),
  '\\': '\\textbackslash{}',
  '^': '\\textasciicircum{}',
  '~': '\\textasciitilde{}',
  '<': '\\textless{}',
  '>': '\\textgreater{}',
  '|': '\\textbar{}',
  '`': '\\textasciigrave{}',
  // Several of babel's languages make this character a command.
  '"': "''",
};

/** pdfLaTeX knows these characters, but stops at them in its default font encoding. */
const T1_COMMANDS = {
  '«': 'guillemotleft',
  '»': 'guillemotright',
  '‹': 'guilsinglleft',
  '›': 'guilsinglright',
  '„': 'quotedblbase',
  '‚': 'quotesinglbase',
  Ð: 'DH',
  ð: 'dh',
  Þ: 'TH',
  þ: 'th',
  Đ: 'DJ',
  đ: 'dj',
  Ŋ: 'NG',
  ŋ: 'ng',
};

/** The same holds for the letters with an ogonek. */
const OGONEK_LETTERS = 'ĄąĘęĮįŲųǪǫ';

/** The math-mode LaTeX of signs that text can have, although no formula does. */
const TEXT_SIGNS = {
  '°': '^\\circ',
  '∛': '\\sqrt[3]{\\phantom{x}}',
  '∜': '\\sqrt[4]{\\phantom{x}}',
  '≡': '\\equiv',
  '≅': '\\cong',
  '∼': '\\sim',
  '∝': '\\propto',
  '∉': '\\notin',
  '⊂': '\\subset',
  '⊆': '\\subseteq',
  '∀': '\\forall',
  '∃': '\\exists',
  '∴': '\\therefore',
  '∵': '\\because',
  '∠': '\\angle',
  '⊥': '\\perp',
  '∥': '\\parallel',
  '∆': '\\Delta',
  '⟹': '\\Longrightarrow',
  '⟺': '\\Longleftrightarrow',
  '⟨': '\\langle',
  '⟩': '\\rangle',
  '⟦': '[\\![',
  '⟧': ']\\!]',
  '✓': '\\checkmark',
  ħ: '\\hbar',
  ℏ: '\\hbar',
  ℓ: '\\ell',
  ℒ: '\\mathcal{L}',
  ℱ: '\\mathcal{F}',
};

const ZERO_WIDTH_SPACE = '\u200b';

const ESCAPES: ReadonlyMap<string, string> = new Map([
  ...[...LATEX_SYMBOLS, ...Object.entries(TEXT_SIGNS)].map(
    ([sign, latex]) => [sign, `\\ensuremath{${latex}}`] as const,
  ),
  ...[...'′″‴'].map((sign) => [sign, `\\ensuremath{{}${LATEX_SYMBOLS.get(sign)}}`] as const),
  ...Object.entries(T1_COMMANDS).map(
    ([character, command]) => [character, `\\UseTextSymbol{T1}{\\${command}}`] as const,
  ),
  ...[...OGONEK_LETTERS].map(
    (letter) => [letter, `\\UseTextAccent{T1}{\\k}{${letter.normalize('NFD').charAt(0)}}`] as const,
  ),
  ['˛', '\\UseTextAccent{T1}{\\k}{}'],
  // The glue lets a justified line end early.
  [ZERO_WIDTH_SPACE, '\\hfil\\allowbreak\\hfilneg{}'],
  ['“', '``'],
  ['”', "''"],
  ...Object.entries(ASCII_ESCAPES),
]);

/** A run of superscripts, of subscripts or of Greek letters, a doubled hyphen, or one character. */
const TOKEN_PATTERN =
  /([⁰¹²³ⁱ⁴-ⁿʰʲʳʷʸˡˢˣᵀᵃᵇᵈᵉᵍᵏᵐᵒᵖᵗᵘᵛᶜᶠᶻᶿ]+)|([₀-₎ₐ-ₜᵢ-ᵥⱼ]+)|([Ά-ώἀ-ῼ]{2,})|(-(?=-))|[^]/gu;

const BLANK_PATTERN = /[\s\p{Cc}]+/gu;
const LONE_SURROGATE_PATTERN = /\p{Cs}/gu;

/** A word this long, such as a link, may break after each of its parts. */
const LONG_WORD_PATTERN = /[!-\u02ff\u0370-\u052f\u2010-\u22ff]{22,}/g;
const WORD_PART_PATTERN = /.{10}(?=.{4})/g;

function escapeToken(
  token: string,
  superscript?: string,
  subscript?: string,
  greekWord?: string,
  hyphen?: string,
): string {
  if (superscript) return `\\textsuperscript{${escapeLatexText(superscript.normalize('NFKC'))}}`;
  if (subscript) return `\\textsubscript{${escapeLatexText(subscript.normalize('NFKC'))}}`;
  if (greekWord) return greekWord;
  if (hyphen) return '-{}';
  return ESCAPES.get(token) ?? token;
}

/**
 * Text-mode LaTeX that prints `text` as one paragraph and runs no command from it. Mathematical
 * signs become commands. Words stay as they are written, in any script.
 */
export function escapeLatexText(text: string): string {
  return text
    .normalize('NFC')
    .replace(BLANK_PATTERN, ' ')
    .replace(LONE_SURROGATE_PATTERN, '\ufffd')
    .replace(LONG_WORD_PATTERN, (word) => word.replace(WORD_PART_PATTERN, `$&${ZERO_WIDTH_SPACE}`))
    .replace(TOKEN_PATTERN, escapeToken);
}
