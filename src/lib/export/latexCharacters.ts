/**
 * pdfLaTeX stops at any character that it has no definition for. These functions define such
 * characters with the fonts that come with amssymb, so that the text itself can stay as written.
 */
import { LATEX_SYMBOLS } from '../typeset/latexSymbols';

/** LaTeX defines these: most of Latin-1 and Latin Extended-A, dashes, quotes and the euro sign. */
const DEFINED_PATTERN = /[\0-\x7f¡-ĥĨ-ķĹ-ľŁ-ňŊ-ťŨ-žȘ-ț–—‘’•…€]/u;
/** Joiners, direction marks and variation selectors. */
const INVISIBLE_PATTERN = /[\p{Cf}\ufe00-\ufe0f]/u;

/** Runs of the AMS Cyrillic font's letters, by the code of the first. */
const CYRILLIC_RUNS = {
  0: 'ЊЉЏЭІЄЂЋњљџэієђћЮЖЙЁѴѲЅЯюжйёѵѳѕя',
  65: 'АБЦДЕФГХИЈКЛМНОПЧРСТУВЩШЫЗ',
  94: 'ЬЪ',
  97: 'абцдефгхијклмнопчрстувщшыз',
  125: '№ьъ',
};

/** The Greek letters that TeX has no command for, because a Latin letter has the same shape. */
const LATIN_SHAPES = { greek: 'ΑΒΕΖΗΙΚΜΝΟΡΤΧ', latin: 'ABEZHIKMNOPTX' };

const LETTERS: ReadonlyMap<string, string> = new Map([
  ...Object.entries(CYRILLIC_RUNS).flatMap(([firstCode, letters]) =>
    [...letters].map(
      (letter, offset) => [letter, `\\CyrillicLetter{${Number(firstCode) + offset}}`] as const,
    ),
  ),
  ...[...LATEX_SYMBOLS].map(([sign, latex]) => [sign, `\\ensuremath{${latex}}`] as const),
  ...[...LATIN_SHAPES.greek].map(
    (letter, index) => [letter, LATIN_SHAPES.latin.charAt(index)] as const,
  ),
  ['ο', '\\ensuremath{o}'],
  // The font lacks these two, which are Г and г with an upturn.
  ['Ґ', '\\CyrillicLetter{71}\\llap{\\rule[1.5ex]{.04em}{.45ex}\\kern.05em}'],
  ['ґ', '\\CyrillicLetter{103}\\llap{\\rule[.95ex]{.04em}{.4ex}\\kern.04em}'],
]);

/** The marks that attach to the letter itself. Decomposition puts them before any accent. */
const ATTACHED_MARKS: ReadonlyMap<string, (letter: string) => string> = new Map([
  ['\u031b', (letter: string) => `${letter}\\kern-.12em'`],
  ['\u0323', (letter: string) => `\\d{${letter}}`],
]);

/** Math accents, which unlike text accents can be stacked and stand on any letter. */
const ACCENTS: ReadonlyMap<string, string> = new Map([
  ['\u0300', '\\grave'],
  ['\u0301', '\\acute'],
  ['\u0302', '\\hat'],
  ['\u0303', '\\tilde'],
  ['\u0304', '\\bar'],
  ['\u0306', '\\breve'],
  ['\u0307', '\\dot'],
  ['\u0308', '\\ddot'],
  ['\u0309', '\\overset{\\smash{,}}'],
  ['\u030c', '\\check'],
]);

/** LaTeX that draws `character`, or null if no standard font can. */
function drawCharacter(character: string): string | null {
  if (INVISIBLE_PATTERN.test(character)) return '';
  const [base = '', ...marks] = LETTERS.has(character) ? character : character.normalize('NFD');
  const letter = /[A-Za-z]/.test(base) ? base : LETTERS.get(base);
  const areKnown = marks.every((mark) => ATTACHED_MARKS.has(mark) || ACCENTS.has(mark));
  if (letter === undefined || !areKnown) return null;
  const text = marks.reduce((latex, mark) => ATTACHED_MARKS.get(mark)?.(latex) ?? latex, letter);
  const accents = marks.flatMap((mark) => ACCENTS.get(mark) ?? []);
  if (accents.length === 0) return text;
  const math = accents.reduce((latex, accent) => `${accent}{${latex}}`, `\\text{${text}}`);
  return `\\ensuremath{${math}}`;
}

function listUndefinedCharacters(latex: string): string[] {
  const characters = new Set(latex.match(/[^\0-\x7f]/gu));
  return [...characters].filter((character) => !DEFINED_PATTERN.test(character)).sort();
}

/** The characters of `latex` that pdfLaTeX prints as their code, such as U+4E2D. */
export function listUndrawableCharacters(latex: string): string[] {
  return listUndefinedCharacters(latex).filter((character) => drawCharacter(character) === null);
}

function formatHex(code: number): string {
  return code.toString(16).toUpperCase().padStart(4, '0');
}

function printDefinition(character: string): string {
  const utf16 = character.split('').map((unit) => formatHex(unit.charCodeAt(0)));
  const code = formatHex(character.codePointAt(0) ?? 0);
  const drawing = drawCharacter(character) ?? `\\CharacterCode{${code}}`;
  return `\\ProvideCharacter{${character}}{${utf16.join('')}}{${drawing}}`;
}

/**
 * `\DeclareUnicodeCharacter` works only in a preamble, and would replace a package's definition.
 * The ActualText lets a PDF reader find and copy the character.
 */
const PROVIDE_CHARACTER = String.raw`% Characters that pdfLaTeX lacks, unless a package such as babel supplies them.
\providecommand{\ProvideCharacter}[3]{\ifcsname u8:\detokenize{#1}\endcsname\else
  \expandafter\def\csname u8:\detokenize{#1}\endcsname{\leavevmode
    \special{pdf:page:/Span<</ActualText<FEFF#2>>>BDC}#3\special{pdf:page:EMC}}\fi}`;

/** The commands that definitions use. A box keeps the font from joining т and с into ц. */
const HELPER_COMMANDS = {
  '\\CyrillicLetter': String.raw`\DeclareFontFamily{U}{wncy}{}
\DeclareFontShape{U}{wncy}{m}{n}{<->wncyr10}{}
\DeclareFontShape{U}{wncy}{bx}{n}{<->wncyb10}{}
\providecommand{\CyrillicLetter}[1]{\mbox{\fontencoding{U}\fontfamily{wncy}\selectfont\char#1}}`,
  '\\CharacterCode': String.raw`% pdfLaTeX has no font for these, so it prints their codes.
\providecommand{\CharacterCode}[1]{{\fboxsep=1pt\fbox{\normalfont\tiny U+#1}}\hfil\allowbreak\hfilneg}`,
};

/** The lines that let pdfLaTeX print every character of `latex`, in a preamble or after it. */
export function listCharacterDefinitions(latex: string): string[] {
  const definitions = listUndefinedCharacters(latex).map(printDefinition);
  if (definitions.length === 0) return [];
  const helpers = Object.entries(HELPER_COMMANDS).flatMap(([command, helper]) =>
    definitions.some((definition) => definition.includes(command)) ? helper : [],
  );
  return [PROVIDE_CHARACTER, ...helpers, ...definitions];
}
