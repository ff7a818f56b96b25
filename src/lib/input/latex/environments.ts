import { ParseError, type TextSpan } from '../../expression/parseError';
import { isOperandEnd, isRelationSign, type Token } from '../token';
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

/** Scans the rows through `\end`, without the sentence's punctuation at the end of each cell. */
function scanRows(scanner: LatexScanner, name: string, span: TextSpan): Cell[][] {
  const rows: Cell[][] = [[]];
  for (;;) {
    const cell = scanner.capture(() => scanner.scanSequence(CELL_END));
    rows.at(-1)?.push(cell.slice(0, cell.findLastIndex(({ text }) => !/^[,.;\n]$/.test(text)) + 1));
    scanner.start = scanner.offset;
    const separator = scanner.match(CELL_END)?.[0];
    if (!separator) throw createUnmatchedError('\\begin', span);
    if (separator === '\\end') break;
    if (separator !== '&') rows.push([]);
  }
  const endSpan = scanner.getSpan();
  if (scanner.readRawArgument().replace('*', '') !== name)
    throw createUnmatchedError('\\end', endSpan);
  return rows.filter((row) => row.length > 1 || row[0]?.length);
}

/** In cases, `&` comes before a condition, unless the cell continues the one before: `x &= 1`. */
function isBeforeCondition(previous: Cell, row: readonly Cell[]): boolean {
  if (row.some(([first]) => first && isRelationSign(first))) return false;
  let depth = 0;
  const hasRelation = previous.some((token) => {
    depth += Number(/^[([{]$/.test(token.text)) - Number(/^[)\]}]$/.test(token.text));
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
  for (const row of rows) {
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
  for (const row of rows) {
    scanner.emitAll(row.flat());
    scanner.emitSpelling('\n', span);
  }
}
