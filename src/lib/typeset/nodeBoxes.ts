import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, type Path } from '../expression/path';
import { mergeAdjacentBoxes } from './box';
import type { Box } from './layout';

/** Pieces of one node that are at most this far apart, in em, share a box: x and ₁ in x₁². */
const MAX_PIECE_GAP = 0.2;

/**
 * Gives every node of `root` its boxes. A node with no element of its own takes its descendants'
 * boxes, or its parent's if it is not drawn at all.
 */
export function completeNodeBoxes(
  root: Expression,
  drawnBoxes: ReadonlyMap<Path, readonly Box[]>,
): Map<Path, readonly Box[]> {
  const nodeBoxes = new Map<Path, readonly Box[]>();

  function collectDrawnBoxes(node: Expression, path: Path): readonly Box[] {
    return (
      drawnBoxes.get(path) ??
      getChildren(node).flatMap((child, index) =>
        collectDrawnBoxes(child, getChildPath(path, index)),
      )
    );
  }

  function visitNode(node: Expression, path: Path, parentBoxes: readonly Box[]): void {
    const pieces = collectDrawnBoxes(node, path);
    const ownBoxes = pieces.length > 1 ? mergeAdjacentBoxes(pieces, MAX_PIECE_GAP) : pieces;
    const boxes = ownBoxes.length > 0 ? ownBoxes : parentBoxes;
    nodeBoxes.set(path, boxes);
    getChildren(node).forEach((child, index) => visitNode(child, getChildPath(path, index), boxes));
  }

  visitNode(root, '', []);
  return nodeBoxes;
}
