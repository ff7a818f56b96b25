import { ParseError, type TextSpan } from '../../expression/parseError';
import { isOperandEnd, isRelationSign, isSign, type Token } from '../token';
import type { LatexScanner } from './latexScanner';

type Cell = readonly Token[];

const CELL_END = /&|\\\\|\\(?:end|cr)(?![A-Za-z])/y;
const LINES_PATTERN =
  /^(align|aligned|alignat|alignedat|eqnarray|equation|displaymath|math|gather|gathered|split|multline)$/;

/** The tokens before and after the grid of each matrix environment. */
const MATRIX_SPELLINGS = new Map<string, readonly [string, string]>([
  ...['matrix', 'pmatrix', 'Bmatrix', 'smallmatrix', 'array'].map(
    (name) => [name, ['\\matrix (', ')']] as const,
  ),
  ['bmatrix', ['\\matrix [', ']']],
  ['vmatrix', ['{ Determinant ( \\matrix (', ') ) }']],
  ['Vmatrix', ['{ norm ( \\matrix (', ') ) }']],
]);

export function createUnmatchedError(command: string, span: TextSpan): ParseError {
  return new ParseError(`This ${command} is missing its other half`, span);
}

/** Removes the sentence's punctuation from the end of `cell`. */
function trimCell(cell: Cell): Cell {
  return cell.slice(0, cell.findLastIndex(({ text }) => !/^[,.;\n]$/.test(text)) + 1);
}

function getDepthChange({ text }: Token): number {
  return Number(/^[([{]$/.test(text)) - Number(/^[)\]}]$/.test(text));
}

function countOpenBrackets(tokens: readonly Token[]): number {
  return tokens.reduce((depth, token) => depth + getDepthChange(token), 0);
}

/** Scans the rows through `\end`. */
function scanRows(scanner: LatexScanner, name: string, span: TextSpan): Cell[][] {
  const rows: Cell[][] = [[]];
  for (;;) {
    rows.at(-1)?.push(scanner.capture(() => scanner.scanSequence(CELL_END)));
    scanner.start = scanner.offset;
    const separator = scanner.match(CELL_END)?.[0];
    if (!separator) throw createUnmatchedError('\\begin', span);
    if (separator === '\\end') break;
    if (separator !== '&') rows.push([]);
  }
  const endSpan = scanner.getSpan();
  if (scanner.readRawArgument().replace('*', '') !== name)
    throw createUnmatchedError('\\end', endSpan);
  return rows.filter((row) => row.length > 1 || trimCell(row.flat()).length > 0);
}

/** In cases, `&` comes before a condition, unless the cell continues the one before: `x &= 1`. */
function isBeforeCondition(previous: Cell, row: readonly Cell[]): boolean {
  if (row.some(([first]) => first && isRelationSign(first))) return false;
  let depth = 0;
  const hasRelation = previous.some((token) => {
    depth += getDepthChange(token);
    return depth === 0 && isRelationSign(token);
  });
  return isOperandEnd(previous.at(-1)) && !hasRelation;
}

/** Emits each row in brackets of its own, with commas between its entries. */
function emitRows(
  scanner: LatexScanner,
  rows: readonly Cell[][],
  isCases: boolean,
  span: TextSpan,
): void {
  for (const row of rows.map((cells) => cells.map(trimCell))) {
    scanner.emitSpelling('{', span);
    row.forEach((cell, index) => {
      const previous = row[index - 1];
      if (
        previous &&
        (!isCases || (cell.length > 0 && cell[0]?.text !== '+' && isBeforeCondition(previous, row)))
      )
        scanner.emitSpelling(',', span);
      if (cell.length === 0 && !isCases) scanner.emitSpelling('□', span);
      scanner.emitAll(cell);
    });
    scanner.emitSpelling('}', span);
  }
}

/** `\quad` is scanned as a line break. */
function isIndented(row: readonly Cell[]): boolean {
  return row.flat()[0]?.text === '\n';
}

function isIndentedTerm(row: readonly Cell[]): boolean {
  const [, token] = row.flat();
  return isIndented(row) && token !== undefined && isSign(token);
}

/** A row continues the formula above it inside an open bracket, or if it is an indented term. */
function emitLines(scanner: LatexScanner, rows: readonly Cell[][], span: TextSpan): void {
  // An interval such as `[0, 1[` leaves brackets open that no later row closes.
  const isBalanced = countOpenBrackets(rows.flat(2)) === 0;
  const hasHangingIndent = !isIndented(rows[0] ?? []);
  let depth = 0;
  for (const row of rows) {
    const isContinuation = depth > 0 || (hasHangingIndent && isIndentedTerm(row));
    if (isBalanced) depth += countOpenBrackets(row.flat());
    const tokens = depth > 0 ? row.flat() : row.flatMap(trimCell);
    if (!isContinuation) scanner.emitSpelling('\n', span);
    scanner.emitAll(isContinuation && isIndented(row) ? tokens.slice(1) : tokens);
  }
  scanner.emitSpelling('\n', span);
}

/** Scans from after `\begin` through its `\end`. With `isBraced`, a left brace stands before it. */
export function scanEnvironment(scanner: LatexScanner, isBraced = false): void {
  const span = scanner.getSpan();
  const name = scanner.readRawArgument().replace('*', '');
  const isCases = isBraced || /^[dr]?cases$/.test(name);
  const matrixSpelling = MATRIX_SPELLINGS.get(name);
  if (!isCases && !matrixSpelling && !LINES_PATTERN.test(name)) {
    throw new ParseError(`Termwise can’t read the LaTeX environment ${name}`, span);
  }
  if (name === 'array' || name.endsWith('at')) scanner.readRawArgument();
  const rows = scanRows(scanner, name, span);
  const hasRelations = name === 'array' && rows.flat(2).some(isRelationSign);
  const [opening, closing] = isCases ? ['\\cases (', ')'] : (!hasRelations && matrixSpelling) || [];
  if (opening && closing) {
    const tokens = scanner.capture(() => emitRows(scanner, rows, isCases, span));
    return scanner.emitEnclosed(opening, tokens, closing, span);
  }
  emitLines(scanner, rows, span);
}
