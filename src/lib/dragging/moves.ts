import type { SymbolDefinition } from '../derivation/model';
import type { Expression } from '../expression/expression';
import { getChildren, getNode } from '../expression/path';
import { getOperandCount, type Caret } from '../edits/caret';
import { listGaps } from '../edits/caretGeometry';
import { findCrossing } from './crossing';
import type { AcceptedEdit, EditResult } from '../edits/editResult';
import { moveAcross } from './moveAcross';
import { reorderOperands } from './reorder';
import { getOperandSpan, type Selection } from '../edits/selection';

interface Move {
  readonly label: string;
  readonly result: AcceptedEdit;
}

/** The gaps that the selection can be dragged to, those beside it included. Empty if it is fixed. */
export function listDropTargets(root: Expression, selection: Selection): Caret[] {
  const span = getOperandSpan(root, selection);
  const crossing = findCrossing(root, selection);
  const originPath = span?.path ?? selection.path;
  const origin = getNode(root, originPath);
  const canReorder = span !== null && span.end - span.start < getChildren(origin).length;
  if (!crossing) return canReorder ? listGaps(origin, originPath) : [];

  const otherSide = getNode(root, crossing.otherSidePath);
  const otherGaps = listGaps(otherSide, crossing.otherSidePath);
  const isBetweenTerms = crossing.role === 'term' && otherSide.kind === 'sum';
  const outerGaps = otherGaps.filter(({ index }) => index === 0 || index === otherGaps.length - 1);
  return [...listGaps(origin, originPath), ...(isBetweenTerms ? otherGaps : outerGaps)];
}

/** The result of dropping the selection on one of its drop targets, or null if nothing moves. */
export function moveSelection(
  root: Expression,
  selection: Selection,
  target: Caret,
  symbols: readonly SymbolDefinition[],
): EditResult | null {
  const crossing = findCrossing(root, selection);
  if (target.path === crossing?.otherSidePath) {
    return moveAcross(root, selection, crossing, target.index, symbols);
  }
  const span = getOperandSpan(root, selection);
  if (!span || (target.index >= span.start && target.index <= span.end)) return null;
  return reorderOperands(root, span, target.index, symbols);
}

/** The allowed moves for a menu: across the relation sign, and one position left and right. */
export function listMoves(
  root: Expression,
  selection: Selection | null,
  symbols: readonly SymbolDefinition[],
): Move[] {
  if (!selection) return [];
  const otherSidePath = findCrossing(root, selection)?.otherSidePath;
  const span = getOperandSpan(root, selection);
  return listDropTargets(root, selection)
    .filter(({ path, index }) =>
      path === otherSidePath
        ? index === getOperandCount(getNode(root, path))
        : span !== null && (index === span.start - 1 || index === span.end + 1),
    )
    .reverse()
    .map((target) => moveSelection(root, selection, target, symbols))
    .flatMap((result) => (result?.ok ? [{ label: result.label, result }] : []));
}
