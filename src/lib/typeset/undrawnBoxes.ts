import { mergeAdjacentBoxes, type Box } from '../../utils/geometry';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, type Path } from '../expression/path';
import type { FormulaLayout } from './layout';

/** Pieces of one node that are at most this far apart, in em, share a box: x and ₁ in x₁². */
const MAX_PIECE_GAP = 0.2;

/** The box of the operator before an operand of `node`, if such an operator can be invisible. */
function getInvisibleOperatorBox({ kind }: Expression, { x, y, height }: Box): Box | null {
  if (kind === 'product') return { x, y, width: 0, height };
  return kind === 'power' ? { x, y: y + height, width: 0, height: 0 } : null;
}

/**
 * Adds boxes for the parts of `root` that have no element in `layout`. Such a node takes its
 * descendants' boxes, or else its parent's. An invisible operator stands at its right operand.
 */
export function addUndrawnBoxes(root: Expression, layout: FormulaLayout): FormulaLayout {
  const nodeBoxes = new Map<Path, readonly Box[]>();
  const operators = [...layout.operators];
  const pathsAfterOperator = new Set(operators.map(({ path, index }) => getChildPath(path, index)));

  function collectDrawnBoxes(node: Expression, path: Path): readonly Box[] {
    return (
      layout.nodeBoxes.get(path) ??
      getChildren(node).flatMap((child, index) =>
        collectDrawnBoxes(child, getChildPath(path, index)),
      )
    );
  }

  function visitNode(node: Expression, path: Path, parentBoxes: readonly Box[]): readonly Box[] {
    const pieces = collectDrawnBoxes(node, path);
    const ownBoxes = pieces.length > 1 ? mergeAdjacentBoxes(pieces, MAX_PIECE_GAP) : pieces;
    const boxes = ownBoxes.length > 0 ? ownBoxes : parentBoxes;
    nodeBoxes.set(path, boxes);

    getChildren(node).forEach((child, index) => {
      const childPath = getChildPath(path, index);
      const [childBox] = visitNode(child, childPath, boxes);
      if (index === 0 || !childBox || pathsAfterOperator.has(childPath)) return;
      const box = getInvisibleOperatorBox(node, childBox);
      if (box) operators.push({ path, index, box, isSign: false });
    });
    return boxes;
  }

  visitNode(root, '', []);
  return { ...layout, nodeBoxes, operators };
}
