import type { Caret } from '../../src/lib/edits/caret';
import { listCarets } from '../../src/lib/edits/caretGeometry';
import type { EditResult } from '../../src/lib/edits/editResult';
import { isOperandList } from '../../src/lib/edits/operands';
import { getOperator, type OperatorPosition } from '../../src/lib/edits/operators';
import type { Selection } from '../../src/lib/edits/selection';
import type { Expression } from '../../src/lib/expression/expression';
import { parseSource } from '../../src/lib/expression/parseSource';
import { getChildren, getNode, listPaths } from '../../src/lib/expression/path';
import { printSource, printSourceWithSpans } from '../../src/lib/expression/printSource';
import { getChildSpan, getSelectionRange, getSpan } from '../../src/lib/typing/sourceRange';

// Marked source is canonical source with one position in it: a selection, `x + «y»`, an operator,
// `a ‹+› b`, or a caret, `a‸ + b`.

function parseWithoutMarks(markedSource: string): Expression {
  return parseSource(markedSource.replace(/[«»‹›‸]/g, ''));
}

function findMarked<Position>(
  markedSource: string,
  positions: readonly Position[],
  printMarked: (position: Position) => string,
): Position {
  const position = positions.find((candidate) => printMarked(candidate) === markedSource);
  if (!position) throw new Error(`"${markedSource}" marks no position in canonical source`);
  return position;
}

/** Every node, then every range of terms or factors. */
export function listSelections(root: Expression): Selection[] {
  const ranges = listPaths(root).flatMap((path) => {
    const node = getNode(root, path);
    const indexes = isOperandList(node) ? [...getChildren(node).keys()] : [];
    return indexes.flatMap((start) =>
      indexes.slice(start).map((last) => ({ path, range: { start, end: last + 1 } })),
    );
  });
  return [...listPaths(root).map((path) => ({ path })), ...ranges];
}

export function listOperators(root: Expression): OperatorPosition[] {
  return listPaths(root)
    .flatMap((path) => getChildren(getNode(root, path)).map((_, index) => ({ path, index })))
    .filter((position) => getOperator(root, position) !== null);
}

export function printSelection(root: Expression, selection: Selection | null): string {
  if (!selection) return printSource(root);
  const printed = printSourceWithSpans(root);
  const { start, end } = getSelectionRange(root, printed, selection);
  const { source } = printed;
  return `${source.slice(0, start)}«${source.slice(start, end)}»${source.slice(end)}`;
}

export function parseSelection(markedSource: string): { root: Expression; selection: Selection } {
  const root = parseWithoutMarks(markedSource);
  const selection = findMarked(markedSource, listSelections(root), (candidate) =>
    printSelection(root, candidate),
  );
  return { root, selection };
}

export function printCaret(root: Expression, { path, index }: Caret): string {
  const printed = printSourceWithSpans(root);
  const { start, end } = getSpan(printed, path);
  let offset = index === 0 ? start : end;
  if (index > 0 && isOperandList(getNode(root, path))) {
    offset = getChildSpan(root, printed, path, index - 1).end;
  }
  return `${printed.source.slice(0, offset)}‸${printed.source.slice(offset)}`;
}

export function parseCaret(markedSource: string): { root: Expression; caret: Caret } {
  const root = parseWithoutMarks(markedSource);
  const caret = findMarked(markedSource, listCarets(root), (item) => printCaret(root, item));
  return { root, caret };
}

function printOperator(root: Expression, { path, index }: OperatorPosition): string {
  const printed = printSourceWithSpans(root);
  const { source } = printed;
  const start =
    index === 0 ? getSpan(printed, path).start : getChildSpan(root, printed, path, index - 1).end;
  const end = getChildSpan(root, printed, path, index).start;
  return (
    source.slice(0, start) + source.slice(start, end).replace(/\S+/, '‹$&›') + source.slice(end)
  );
}

export function parseOperator(markedSource: string): {
  root: Expression;
  position: OperatorPosition;
} {
  const root = parseWithoutMarks(markedSource);
  const position = findMarked(markedSource, listOperators(root), (candidate) =>
    printOperator(root, candidate),
  );
  return { root, position };
}

/** The marked source of an accepted edit, or the message of a refused one. */
export function printEditResult(result: EditResult): string {
  return result.ok ? printSelection(result.expression, result.selection) : result.message;
}
