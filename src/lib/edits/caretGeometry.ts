import { findMinimum } from '../../utils/findMinimum';
import { getBoxCenter, getDistanceToBox, type Box, type Point } from '../../utils/geometry';
import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, getNode, type Path } from '../expression/path';
import type { FormulaLayout } from '../typeset/layout';
import { getOperandCount, type Caret } from './caret';
import { isOperandList } from './operands';

const NO_BOX: Box = { x: 0, y: 0, width: 0, height: 0 };

/** In em. Keeps a caret clear of the ink. */
const END_GAP = 0.06;

/** Decides between carets at the same distance, such as those after an exponent and its power. */
const CENTER_DISTANCE_WEIGHT = 0.1;

/** Nothing can be multiplied by these, so no caret stands beside them. */
const STATEMENT_KINDS: ReadonlySet<Expression['kind']> = new Set([
  'relation',
  'system',
  'definition',
  'disjunction',
  'tuple',
  'list',
  'keyword',
  'string',
]);

/** Every caret of the formula. Of two carets at one position, the outer one is listed. */
export function listCarets(node: Expression, path: Path = '', isOperand = false): Caret[] {
  const isList = isOperandList(node);
  const childCarets = getChildren(node).flatMap((child, index) =>
    listCarets(child, getChildPath(path, index), isList),
  );
  if (STATEMENT_KINDS.has(node.kind) || (isOperand && !isList)) return childCarets;
  const carets = listGaps(node, path);
  return [...(isOperand && node.kind === 'product' ? carets.slice(1, -1) : carets), ...childCarets];
}

/** The carets before, between and after the operands of `node`. */
export function listGaps(node: Expression, path: Path): Caret[] {
  return Array.from({ length: getOperandCount(node) + 1 }, (_, index) => ({ path, index }));
}

/** The caret nearest to `point`, in em. */
export function findNearestCaret(
  root: Expression,
  layout: FormulaLayout,
  carets: readonly Caret[],
  point: Point,
): Caret | undefined {
  return findMinimum(carets, (caret) => {
    const box = getGapBox(root, layout, caret);
    const verticalOffset = Math.abs(getBoxCenter(box).y - point.y);
    return getDistanceToBox(point, box) + CENTER_DISTANCE_WEIGHT * verticalOffset;
  });
}

/** The index of the term or factor of the node at `path` that is nearest to `point`, in em. */
export function findNearestOperandIndex(
  root: Expression,
  layout: FormulaLayout,
  path: Path,
  point: Point,
): number {
  const getDistanceToOperand = (index: number): number => {
    const boxes = layout.nodeBoxes.get(getChildPath(path, index)) ?? [];
    return Math.min(...boxes.map((box) => getDistanceToBox(point, box)));
  };
  return findMinimum(getChildren(getNode(root, path)).keys(), getDistanceToOperand) ?? 0;
}

/** The zero-width box in which `caret` is drawn: before the sign of the term that follows it. */
export function getCaretBox(root: Expression, layout: FormulaLayout, caret: Caret): Box {
  const gap = getGapBox(root, layout, caret);
  return { ...gap, x: gap.x + Math.min(END_GAP, gap.width / 2), width: 0 };
}

/** The zero-width box of a caret directly before or after the node at `path`. */
export function getEdgeBox(layout: FormulaLayout, path: Path, side: 'before' | 'after'): Box {
  const box = layout.nodeBoxes.get(path)?.at(side === 'before' ? 0 : -1) ?? NO_BOX;
  return { ...box, x: side === 'before' ? box.x - END_GAP : box.x + box.width + END_GAP, width: 0 };
}

/** The space between the operands on both sides of `caret`, their operator included. */
function getGapBox(root: Expression, layout: FormulaLayout, { path, index }: Caret): Box {
  if (index === 0) return getEdgeBox(layout, path, 'before');
  if (index === getOperandCount(getNode(root, path))) return getEdgeBox(layout, path, 'after');
  const left = layout.nodeBoxes.get(getChildPath(path, index - 1))?.at(-1) ?? NO_BOX;
  const right = layout.nodeBoxes.get(getChildPath(path, index))?.[0] ?? NO_BOX;
  const x = left.x + left.width;
  const isLineBreak = right.x < left.x;
  if (isLineBreak) return { ...left, x: x + END_GAP, width: 0 };
  const y = Math.min(left.y, right.y);
  const height = Math.max(left.y + left.height, right.y + right.height) - y;
  return { x, y, width: Math.max(right.x - x, 0), height };
}
