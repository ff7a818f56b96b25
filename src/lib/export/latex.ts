import { isEmptyStep } from '../document/step';
import type { Derivation } from '../page/derivation';
import { escapeLatexText } from '../typeset/latexText';
import { listCharacterDefinitions } from './latexCharacters';
import { listUnicodeFontLines } from './latexFonts';
import { LATEX_FORMULA_WIDTH, printMathText, printRow, splitRow, type SplitRow } from './latexRows';
import { PAPER_MARGIN } from './paper';
import { findRelationColumn } from './relationColumn';
import { generateSections, type WorksheetOptions, type WorksheetSection } from './worksheet';

/** amsmath's matrices have at most 10 columns by default, and the app's have at most 100. */
const WIDE_MATRIX_PATTERN = /(?: & (?:(?!\\\\|\n| & ).)*){10}/;
const MAX_MATRIX_COLUMN_COUNT = 100;
/** A block with more rows than this may not fit on one page. */
const MAX_UNBROKEN_ROW_COUNT = 8;
const MAX_INTERTEXT_PARAGRAPH_COUNT = 4;
/** In characters of LaTeX. */
const MAX_INTERTEXT_LENGTH = 300;

const RESIZEBOX_FALLBACK = String.raw`% With graphicx loaded, wide formulas shrink to fit.
\providecommand{\resizebox}[3]{\mbox{#3}}`;

function printParagraphs(text: string | null): string[] {
  return (text?.split('\n') ?? []).filter((line) => line.trim() !== '').map(printMathText);
}

function printHeading({ heading, isSolved }: WorksheetSection): string[] {
  const parts = [
    ...(heading === null ? [] : [printMathText(heading)]),
    ...(isSolved ? ['\\hfill{\\normalfont\\small\\checkmark{} Solved}'] : []),
  ];
  return parts.length > 0 ? [`\\subsection*{${parts.join('')}}`] : [];
}

/** `\intertext` keeps the rows around it aligned, but a page cannot end inside it. */
function fitsBetweenRows(paragraphs: readonly string[]): boolean {
  return (
    paragraphs.length <= MAX_INTERTEXT_PARAGRAPH_COUNT &&
    paragraphs.join('').length <= MAX_INTERTEXT_LENGTH
  );
}

/** Paragraphs, and the rows of the `align*` that follows them. */
interface Passage {
  readonly paragraphs: readonly string[];
  readonly rows: string[];
}

function printPassage({ paragraphs, rows }: Passage): string {
  const environment = ['\\begin{align*}', rows.join(' \\\\\n'), '\\end{align*}'];
  // An empty line before a display would add an empty paragraph to the page.
  return [paragraphs.join('\n\n'), ...(rows.length > 0 ? environment : [])].join('\n').trim();
}

/** Yields an empty chunk twice for each row, and returns the section's text. */
function* generateSection(section: WorksheetSection): Generator<string, string> {
  const splitRows: SplitRow[] = [];
  for (const row of section.rows) {
    splitRows.push(splitRow(row));
    yield '';
  }
  const column = findRelationColumn(splitRows, LATEX_FORMULA_WIDTH);
  const passages: Passage[] = [];
  let paragraphs = printHeading(section);
  for (const split of splitRows) {
    const { line, note, remark } = split.row;
    paragraphs.push(...printParagraphs(note));
    if (isEmptyStep(line.step)) continue;
    const row = printRow(split, column);
    const passage = passages.at(-1);
    if (!passage || !fitsBetweenRows(paragraphs)) passages.push({ paragraphs, rows: [row] });
    else if (paragraphs.length === 0) passage.rows.push(row);
    else passage.rows.push(`\\intertext{${paragraphs.join('\\newline ')}}\n${row}`);
    paragraphs = printParagraphs(remark);
    yield '';
  }
  if (paragraphs.length > 0) passages.push({ paragraphs, rows: [] });
  return passages.map(printPassage).join('\n\n');
}

function* generateBody(
  derivation: Derivation,
  options: WorksheetOptions,
): Generator<string, string> {
  const blocks: string[] = [];
  for (const section of generateSections(derivation, options, LATEX_FORMULA_WIDTH)) {
    blocks.push(yield* generateSection(section));
  }
  return blocks.join('\n\n');
}

/** The settings and definitions without which `body` would not compile. */
function listRequirements(body: string): string[] {
  const columnLimit = `\\setcounter{MaxMatrixCols}{${MAX_MATRIX_COLUMN_COUNT}}`;
  return [
    ...(WIDE_MATRIX_PATTERN.test(body) ? [columnLimit] : []),
    ...listCharacterDefinitions(body),
  ];
}

/**
 * An `align*` for each problem, to paste into a document that loads amsmath and amssymb. What it
 * needs depends on every step, so each step yields two empty chunks and the text comes at the end.
 */
export function* generateLatexBlock(
  derivation: Derivation,
  options: WorksheetOptions,
): Generator<string> {
  const body = yield* generateBody(derivation, options);
  const isLong = body.split('\\\\\n').length > MAX_UNBROKEN_ROW_COUNT;
  yield [
    ...(isLong ? ['\\allowdisplaybreaks'] : []),
    ...(body.includes('\\resizebox') ? [RESIZEBOX_FALLBACK] : []),
    ...listRequirements(body),
    `${body}\n`,
  ].join('\n');
}

/** A complete document around the same text as `generateLatexBlock`, in the same chunks. */
export function* generateLatexDocument(
  derivation: Derivation,
  options: WorksheetOptions,
): Generator<string> {
  const body = `\\section*{${escapeLatexText(derivation.title)}}
${escapeLatexText(options.date)}\\par\\medskip

${yield* generateBody(derivation, options)}`;
  yield [
    `\\documentclass[11pt,${options.paper}paper,fleqn]{article}`,
    '\\usepackage{amsmath,amssymb,graphicx}',
    `\\usepackage[margin=${PAPER_MARGIN}bp,includefoot]{geometry}`,
    '\\setlength{\\parindent}{0pt}',
    '\\setlength{\\parskip}{0.5ex}',
    '\\raggedright',
    '\\allowdisplaybreaks',
    ...listRequirements(body),
    ...listUnicodeFontLines(body),
    '',
    '\\begin{document}',
    body,
    '\\end{document}\n',
  ].join('\n');
}
