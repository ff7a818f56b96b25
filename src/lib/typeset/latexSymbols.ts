import { GREEK_LETTERS } from './greekLetters';

/** The math-mode LaTeX of each character that is not written as itself. */
export const LATEX_SYMBOLS: ReadonlyMap<string, string> = new Map([
  ...[...GREEK_LETTERS].map(([name, letter]) => [letter, `\\${name}`] as const),
  ...Object.entries({
    '−': '-',
    '±': '\\pm',
    '∓': '\\mp',
    '⋅': '\\cdot',
    '·': '\\cdot',
    '×': '\\times',
    '÷': '\\div',
    '≠': '\\ne',
    '≤': '\\le',
    '≥': '\\ge',
    '≈': '\\approx',
    '∘': '\\circ',
    '%': '\\%',
    '′': "'",
    '″': "''",
    '‴': "'''",
    '∞': '\\infty',
    '∂': '\\partial',
    '∇': '\\nabla',
    '√': '\\surd',
    '∫': '\\int',
    '∑': '\\sum',
    '∏': '\\prod',
    '→': '\\to',
    '←': '\\gets',
    '↔': '\\leftrightarrow',
    '↦': '\\mapsto',
    '⇒': '\\Rightarrow',
    '⇔': '\\Leftrightarrow',
    '∧': '\\land',
    '∨': '\\lor',
    '¬': '\\lnot',
    '⊕': '\\oplus',
    '⊗': '\\otimes',
    '⨉': '\\mathbin{\\times}',
    '∈': '\\in',
    '∣': '\\mid',
    '∪': '\\cup',
    '∩': '\\cap',
    '∖': '\\setminus',
    '△': '\\mathbin{\\triangle}',
    '∅': '\\emptyset',
    '†': '\\dagger',
    '□': '\\square',
    '{': '\\{',
    '}': '\\}',
    '‖': '\\|',
    '⌊': '\\lfloor',
    '⌋': '\\rfloor',
    '⌈': '\\lceil',
    '⌉': '\\rceil',
    ℕ: '\\mathbb{N}',
    ℤ: '\\mathbb{Z}',
    ℚ: '\\mathbb{Q}',
    ℝ: '\\mathbb{R}',
    ℂ: '\\mathbb{C}',
    '𝕌': '\\mathbb{U}',
    '𝕀': '\\mathbb{I}',
  }),
]);

/** The functions that LaTeX has a command for. */
export const LATEX_FUNCTION_NAMES: ReadonlySet<string> = new Set(
  'sin cos tan cot sec csc sinh cosh tanh coth arcsin arccos arctan ln log det arg gcd lim max min'.split(
    ' ',
  ),
);

const TEXT_ESCAPES: ReadonlyMap<string, string> = new Map([
  ...[...'{}$&#%_'].map((character) => [character, `\\${character}`] as const),
  ['\\', '\\textbackslash{}'],
  ['^', '\\textasciicircum{}'],
  ['~', '\\textasciitilde{}'],
  ['<', '\\textless{}'],
  ['>', '\\textgreater{}'],
  ['|', '\\textbar{}'],
  ['“', '``'],
  ['”', "''"],
]);

const SUPERSCRIPT_PATTERN = /[⁰¹²³⁴-⁹⁺⁻ⁿ]/;
const SUBSCRIPT_PATTERN = /[₀-₉]/;

function escapeCharacter(character: string): string {
  const escape = TEXT_ESCAPES.get(character);
  if (escape) return escape;
  const symbol = LATEX_SYMBOLS.get(character);
  if (symbol) return `\\ensuremath{${symbol}}`;
  if (SUPERSCRIPT_PATTERN.test(character)) {
    return `\\textsuperscript{${escapeCharacter(character.normalize('NFKC'))}}`;
  }
  if (SUBSCRIPT_PATTERN.test(character)) return `\\textsubscript{${character.normalize('NFKC')}}`;
  return character;
}

/** Text-mode LaTeX that prints `text` on one line and runs no command from it. */
export function escapeLatexText(text: string): string {
  return [...text.replace(/[\s\u0000-\u001f\u007f]+/g, ' ')].map(escapeCharacter).join('');
}
