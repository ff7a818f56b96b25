import { ParseError } from '../../expression/parseError';
import { REFUSALS } from '../lexer/signs';
import { scanEnvironment } from './environments';
import type { LatexScanner } from './latexScanner';
import { SIGN_COMMANDS } from './symbols';

const RIGHT = /\\right(?![A-Za-z])/y;
const FENCE_END = /\\right(?![A-Za-z])|\}/y;
const DELIMITER = /\\([A-Za-z]+|[^])|[^]/y;
/** A table that has no brackets of its own. */
const BARE_TABLE = /\\begin(?= *\{(?:array|matrix|aligned|gathered|align|split)\*?\})/y;

/** The spelling of the delimiter after `\left` or `\right`. */
function readDelimiter(scanner: LatexScanner): string {
  scanner.skipSpaces();
  const [written = '', command] = scanner.match(DELIMITER) ?? [];
  const spelling = command ? SIGN_COMMANDS.get(command) : written;
  if (spelling !== undefined && !REFUSALS.has(spelling)) return spelling;
  throw scanner.createError(
    REFUSALS.get(spelling ?? '') ?? `Termwise can’t read the bracket ${written}`,
  );
}

/** The tokens that stand for the fences `left` and `right`. */
function getSpellings(left: string, right: string, isTable: boolean): [string, string] {
  if (left === '.' && right === '|') return ['\\evaluate {', '}'];
  if (left === '|' && right === '|') return ['\\bars {', '}'];
  if (left === '‖' && right === '‖') return ['‖ {', '} ‖'];
  if (isTable && (left === '(' || left === '[' || left === '\\set {')) return ['', ''];
  if (left === '\\set {' && right === '.') return ['{', '}'];
  // `]0, 1[` is the open interval.
  if (left === ']' || right === '[') return [left === '[' ? '[' : '(', right === ']' ? ']' : ')'];
  return [left === '.' ? '' : left, right === '.' ? '' : right];
}

/** Scans from after `\left` through the delimiter of its `\right`. */
export function scanFence(scanner: LatexScanner): void {
  const span = scanner.getSpan();
  const left = readDelimiter(scanner);
  let isTable = false;
  const tokens = scanner.capture(() => {
    scanner.listDepth++;
    scanner.skipSpaces();
    scanner.start = scanner.offset;
    const hasTable = scanner.match(BARE_TABLE) !== null;
    if (hasTable) scanEnvironment(scanner, left === '\\set {');
    const tokenCount = scanner.tokens.length;
    scanner.scanSequence(FENCE_END);
    isTable = hasTable && scanner.tokens.length === tokenCount;
    scanner.listDepth--;
  });
  if (!scanner.match(RIGHT)) throw new ParseError('This bracket is never closed', span);
  const [opening, closing] = getSpellings(left, readDelimiter(scanner), isTable);
  // Only a plain square bracket directly after a letter is an index.
  scanner.isSpaced ||= opening === '[';
  scanner.emitEnclosed(opening, tokens, closing, span);
}
