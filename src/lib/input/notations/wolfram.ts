import type { Expression } from '../../expression/expression';
import { getChildren } from '../../expression/path';
import type { Token } from '../../expression/tokens';
import type { InputParser } from '../inputParser';
import { replaceSpan } from '../readingHints';
import { REORDERED_FUNCTIONS } from '../tokens/wolframCalls';
import { hasCommaInBrackets, skipAtom } from './lookahead';

/** `Log[b, x]` and `ArcTan[x, y]`, after their name `first`. Null for any other call. */
export function parseReorderedCall(parser: InputParser, first: Token): Expression | null {
  const name = REORDERED_FUNCTIONS.get(first.text);
  if (!name || !parser.isAt('[') || !hasCommaInBrackets(parser)) return null;
  return parser.finishCall(name, parser.parseList(']').reverse(), first);
}

/** Offers the derivative for `D[f, x]`, which starts at `first` and has been read as `entry`. */
export function addWolframDerivativeHint(
  { context: { hints, knownNames } }: InputParser,
  entry: Expression,
  first: Token,
): void {
  const [stem, , variable] = getChildren(entry);
  const isCall = stem?.kind === 'symbol' && first.text === 'D' && !knownNames.has('D');
  if (!isCall || !variable || variable.kind === 'number') return;
  hints.add('Read D[…] as an entry', 'Use the derivative', replaceSpan(first, 'Derivative'));
}

/** Offers the matrix for the `{{1, 2}, {3, 4}}` at the cursor, which will be read as sets. */
export function addWolframMatrixHint(parser: InputParser): void {
  if (parser.context.isLatex || !parser.isAt('{', 1)) return;
  const braceOffsets = [0];
  const columnCounts: number[] = [];
  let offset = 0;
  do {
    const start = offset + 1;
    if (!parser.isAt('{', start)) return;
    offset = skipAtom(parser, start);
    braceOffsets.push(start, offset - 1);
    let columnCount = 1;
    for (let inner = start + 1; inner < offset; inner = skipAtom(parser, inner))
      columnCount += Number(parser.isAt(',', inner));
    columnCounts.push(columnCount);
  } while (parser.isAt(',', offset));
  const isGrid = columnCounts.every((count) => count > 1 && count === columnCounts[0]);
  if (!isGrid || columnCounts.length === 1 || !parser.isAt('}', offset)) return;
  const edits = [...braceOffsets, offset].flatMap((braceOffset) =>
    replaceSpan(parser.peek(braceOffset), parser.isAt('{', braceOffset) ? '[' : ']'),
  );
  parser.context.hints.add('Read as a set of sets', 'Use a matrix', edits);
}
