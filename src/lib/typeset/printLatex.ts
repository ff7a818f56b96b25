import type { Expression } from '../expression/expression';
import { isLatexWord } from '../expression/vocabulary';
import { buildMathml } from './buildMathml';
import { showHiddenVariables } from './latexDerivatives';
import { createLatexOverride } from './latexNotations';
import { LATEX_FUNCTION_NAMES, LATEX_SYMBOLS } from './latexSymbols';
import { escapeLatexText } from './latexText';
import { getLeadingElement, getTrailingElement, INVISIBLE_TIMES, type MathmlNode } from './mathml';

/** The amsmath environment for a table after each opening fence. */
const TABLE_ENVIRONMENTS: ReadonlyMap<string, string> = new Map([
  ['[', 'bmatrix'],
  ['(', 'pmatrix'],
  ['|', 'vmatrix'],
  ['{', 'cases'],
]);

const ACCENT_COMMANDS: ReadonlyMap<string, string> = new Map([
  ['^', '\\hat'],
  ['¯', '\\bar'],
  ['~', '\\tilde'],
  ['\u20d7', '\\vec'],
  ['˙', '\\dot'],
  ['¨', '\\ddot'],
]);

/** Fences that look the same on both sides, so only `\left` and `\right` tell them apart. */
const SYMMETRIC_FENCES: ReadonlySet<string> = new Set(['|', '‖', '']);

/** A command, with its argument if that is a word, or else a run of one-letter variables. */
const LETTER_RUN_PATTERN =
  /\\(?:begin|end|text|mathrm|mathnormal|operatorname)\{(?:\\_|[\w .+`-])*|\\[A-Za-z]+|([A-Za-z]{2,})/g;

/** The notation of `formula` in LaTeX, which differs from the screen's where that is ambiguous. */
export function buildLatexMathml(formula: Expression): MathmlNode {
  const expression = showHiddenVariables(formula);
  return buildMathml(expression, createLatexOverride(expression));
}

/** Math-mode LaTeX for `buildLatexMathml`'s result, or for a part of it. */
export function printLatexMathml(mathml: MathmlNode): string {
  return separateLetters(printNode(mathml).replace(/ {2,}/g, ' ').trim(), isLatexWord);
}

/**
 * Math-mode LaTeX for amsmath and amssymb, in the notation that the app shows. `parseInput` reads
 * it back with the same meaning.
 */
export function printLatex(formula: Expression): string {
  const latex = printLatexMathml(buildLatexMathml(formula));
  // With no command in it, the text pastes back as typed input, in which `mass` is one name.
  return latex.includes('\\') ? latex : separateLetters(latex, () => true);
}

/** Puts spaces between one-letter variables that would paste back as a word: `s i n`. */
function separateLetters(latex: string, isWord: typeof isLatexWord): string {
  return latex.replace(LETTER_RUN_PATTERN, (match, letters: string | undefined, offset: number) => {
    const isBeforeBracket = latex[offset + match.length] === '(';
    return letters && isWord(letters, isBeforeBracket) ? [...letters].join(' ') : match;
  });
}

/** Concatenates `parts`, with a space wherever a command would run into a letter or digit. */
function joinParts(parts: readonly string[]): string {
  const visibleParts = parts.filter((part) => part !== '');
  return visibleParts
    .map((part, index) => {
      const followsCommand = /\\[A-Za-z]+$/.test(visibleParts[index - 1] ?? '');
      const followsScript = /[_^]\w$/.test(visibleParts[index - 1] ?? '');
      return (followsCommand || followsScript) && /^\w/.test(part) ? ` ${part}` : part;
    })
    .join('');
}

function printSymbol(text: string): string {
  return LATEX_SYMBOLS.get(text) ?? text;
}

function printIdentifier({ text, texClass, attributes }: MathmlNode): string {
  const symbol = LATEX_SYMBOLS.get(text);
  if (attributes?.mathvariant === 'bold')
    return symbol ? `\\boldsymbol{${symbol}}` : `\\mathbf{${text}}`;
  if (symbol) return symbol;
  const name = text.replaceAll('_', '\\_');
  if (texClass === 'OP') {
    return LATEX_FUNCTION_NAMES.has(text) ? `\\${text}` : `\\operatorname{${name}}`;
  }
  return text.length > 1 || attributes?.mathvariant === 'normal' ? `\\mathrm{${name}}` : name;
}

function printOperator({ text, texClass }: MathmlNode): string {
  if (text === INVISIBLE_TIMES) return '';
  if (text === 'or') return ' \\quad\\text{or}\\quad ';
  if (text === 'mod') return ' \\bmod ';
  if (texClass === 'BIN' || texClass === 'REL') return ` ${printSymbol(text)} `;
  return texClass === 'PUNCT' ? `${text} ` : printSymbol(text);
}

/** A matrix or cases get their environment from their fences. */
function printTable({ children: rows, attributes }: MathmlNode): string {
  const body = rows.map((row) => row.children.map(printNode).join(' & ')).join(' \\\\ ');
  const environment = attributes?.latexEnvironment;
  return environment ? `\\begin{${environment}} ${body} \\end{${environment}}` : body;
}

/** The `cc|c` of the grid of an augmented matrix, and null for any other `content`. */
function printRuledColumns({ tag, children: [table] }: MathmlNode): string | null {
  const lines = tag === 'mstyle' ? table?.attributes?.columnlines : undefined;
  if (!table || typeof lines !== 'string') return null;
  const barIndex = lines.split(' ').indexOf('solid') + 1;
  const columnCount = table.children[0]?.children.length ?? barIndex;
  return `${'c'.repeat(barIndex)}|${'c'.repeat(columnCount - barIndex)}`;
}

function printFenced(open: MathmlNode, content: MathmlNode, close: MathmlNode): string {
  const columns = printRuledColumns(content);
  if (columns)
    return `\\left[\\begin{array}{${columns}} ${printNode(content)} \\end{array}\\right]`;
  const environment = TABLE_ENVIRONMENTS.get(open.text);
  if (environment && (content.tag === 'mtable' || content.tag === 'mstyle')) {
    return `\\begin{${environment}} ${printNode(content)} \\end{${environment}}`;
  }
  if (content.attributes?.linethickness === '0') {
    return `\\binom${content.children.map(printArgument).join('')}`;
  }
  const isSized = content.isTall || SYMMETRIC_FENCES.has(open.text);
  return joinParts([
    isSized ? `\\left${printSymbol(open.text) || '.'}` : printSymbol(open.text),
    printNode(content),
    isSized ? `\\right${printSymbol(close.text) || '.'}` : printSymbol(close.text),
  ]);
}

function printArgument(node: MathmlNode): string {
  return `{${printNode(node)}}`;
}

function printRootIndex(index: MathmlNode): string {
  const latex = printNode(index);
  // `\sqrt` strips one pair of braces, and a table's bare & would then end a cell of `align`.
  if (latex.includes('\\begin')) return `{{${latex}}}`;
  // A bracket would end the optional argument.
  return latex.includes(']') ? `{${latex}}` : latex;
}

function printScript(marker: '_' | '^', script: MathmlNode | undefined): string {
  if (!script) return '';
  const latex = printNode(script);
  if (/^'+$/.test(latex)) return latex;
  return /^[A-Za-z\d]$/.test(latex) ? `${marker}${latex}` : `${marker}{${latex}}`;
}

function printScripted(base: MathmlNode, subscript?: MathmlNode, superscript?: MathmlNode): string {
  // TeX refuses a second superscript, as in a limit at x² from the left.
  const hasSuperscript = ['msup', 'msubsup'].includes(getTrailingElement(base).tag);
  // It also drops the braces around an accented letter, unless they hold something else too.
  const filler = getLeadingElement(base).tag === 'mover' ? '{}' : '';
  const baseLatex = hasSuperscript ? `{${printNode(base)}${filler}}` : printNode(base);
  return baseLatex + printScript('_', subscript) + printScript('^', superscript);
}

function printNode(node: MathmlNode): string {
  const latex = printElement(node);
  return node.latexCommand ? `\\${node.latexCommand}{${latex}}` : latex;
}

function printElement(node: MathmlNode): string {
  const { tag, text, children } = node;
  const [first = node, second = node, third = node] = children;
  switch (tag) {
    case 'mi':
      return printIdentifier(node);
    case 'mn':
      return text;
    case 'mo':
      return printOperator(node);
    case 'mtext':
      return `\\text{${escapeLatexText(text)}}`;
    case 'mspace':
      return '\\,';
    case 'mrow':
      return node.isFenced ? printFenced(first, second, third) : joinParts(children.map(printNode));
    case 'mstyle':
    case 'mtr':
    case 'mtd':
      return joinParts(children.map(printNode));
    case 'mtable':
      return printTable(node);
    case 'mfrac':
      return `\\frac${printArgument(first)}${printArgument(second)}`;
    case 'msqrt':
      return `\\sqrt${printArgument(first)}`;
    case 'mroot':
      return `\\sqrt[${printRootIndex(second)}]${printArgument(first)}`;
    case 'msub':
    case 'munder':
      return printScripted(first, second);
    case 'msup':
      return printScripted(first, undefined, second);
    case 'msubsup':
    case 'munderover':
      return printScripted(first, second, third);
    case 'mover':
      return `${ACCENT_COMMANDS.get(second.text) ?? '\\overline'}${printArgument(first)}`;
  }
}
