import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, getNode, splitPath, type Path } from '../expression/path';
import { findCrossing } from './crossing';
import { getOperandSpan, type Selection } from '../edits/selection';

/** Whether the node at `path` is one of several terms or factors, or the divisor of a side. */
function isMovableOperand(root: Expression, path: Path): boolean {
  const span = getOperandSpan(root, { path });
  if (span) return getChildren(getNode(root, span.path)).length > 1;
  const role = findCrossing(root, { path })?.role;
  return (role === 'factor' || role === 'divisor') && getNode(root, path).kind !== 'product';
}

/**
 * What a drag picks up when it starts on the unselected node at `path`: the outermost term or
 * factor around it, or else its whole side of a relation. Null if nothing there can move.
 */
export function findDraggedPart(root: Expression, path: Path): Selection | null {
  let ancestorPath: Path = '';
  for (const index of splitPath(path)) {
    ancestorPath = getChildPath(ancestorPath, index);
    if (isMovableOperand(root, ancestorPath)) return { path: ancestorPath };
  }
  const crossing = findCrossing(root, { path });
  return crossing && { path: crossing.sidePath };
}
