import type { Expression } from '../expression/expression';
import { getChildren, getNode } from '../expression/path';
import { getOperandSpan, selectSpan, type OperandSpan, type Selection } from './selection';

export type SelectionEdge = 'start' | 'end';

/** Takes in the adjacent term or factor at `edge`. Returns null if there is none. */
export function extendSelection(
  root: Expression,
  selection: Selection,
  edge: SelectionEdge,
): Selection | null {
  const span = getOperandSpan(root, selection);
  if (!span) return null;
  const index = edge === 'start' ? span.start - 1 : span.end;
  const hasOperand = index >= 0 && index < getChildren(getNode(root, span.path)).length;
  return hasOperand ? moveSpanEdge(root, span, edge, index) : null;
}

/** Selects `span` with `edge` on the operand at `index`. An edge never passes the other one. */
export function moveSpanEdge(
  root: Expression,
  span: OperandSpan,
  edge: SelectionEdge,
  index: number,
): Selection {
  return edge === 'start'
    ? selectSpan(root, { ...span, start: Math.min(index, span.end - 1) })
    : selectSpan(root, { ...span, end: Math.max(index, span.start) + 1 });
}
