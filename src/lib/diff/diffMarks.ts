import type { Expression } from '../expression/expression';
import { getChildIndex, getChildPath, getNode, getParentPath, type Path } from '../expression/path';
import type { FormulaHighlight } from '../typeset/highlights';
import { getChildSlot, getOperatorSlot, type Region, type SlotRegion } from '../typeset/regions';

/**
 * A changed part of a tree. `0.1` is the node at that path, `0.1#2` is that
 * node's operator before its child 2, and `0.1#` is its notation without its children.
 */
export type DiffMark = string;

const SEPARATOR = '#';

/** The kinds whose children and operators stand in one row, so that neighbours share a highlight. */
const ROW_KINDS: ReadonlySet<Expression['kind']> = new Set(['sum', 'product', 'relation']);

export function createOperatorMark(path: Path, childIndex: number): DiffMark {
  return `${path}${SEPARATOR}${childIndex}`;
}

export function createNotationMark(path: Path): DiffMark {
  return `${path}${SEPARATOR}`;
}

function convertToRegion(root: Expression, mark: DiffMark): Region {
  const [path = '', operatorIndex] = mark.split(SEPARATOR);
  if (operatorIndex === '') return { path, isNotationOnly: true };
  if (operatorIndex !== undefined) {
    // A power draws no operator, so its exponent stands for it.
    if (getNode(root, path).kind === 'power') return { path: getChildPath(path, 1) };
    const slot = getOperatorSlot(Number(operatorIndex));
    return { path, firstSlot: slot, lastSlot: slot };
  }
  const parentPath = getParentPath(path);
  const parent = parentPath === null ? null : getNode(root, parentPath);
  if (parentPath === null || !parent || !ROW_KINDS.has(parent.kind)) return { path };
  const slot = getChildSlot(getChildIndex(path));
  return { path: parentPath, firstSlot: slot, lastSlot: slot };
}

/**
 * Joins consecutive slots of one node. Neighbouring terms or factors also join across the operator
 * between them, but the sides of a relation do not.
 */
function mergeSlotRegions(root: Expression, regions: SlotRegion[]): SlotRegion[] {
  regions.sort((first, second) =>
    first.path === second.path
      ? first.firstSlot - second.firstSlot
      : Number(first.path > second.path) - Number(first.path < second.path),
  );
  const merged: SlotRegion[] = [];
  for (const region of regions) {
    const previous = merged.at(-1);
    const gap = previous?.path === region.path ? region.firstSlot - previous.lastSlot : Infinity;
    const isAcrossOperator =
      gap === 2 && region.firstSlot % 2 === 1 && getNode(root, region.path).kind !== 'relation';
    if (previous && (gap <= 1 || isAcrossOperator)) {
      merged[merged.length - 1] = { ...previous, lastSlot: region.lastSlot };
    } else {
      merged.push(region);
    }
  }
  return merged;
}

/** The highlights for `marks` in `expression`. Adjacent terms and their signs share one. */
export function getDiffHighlights(
  expression: Expression,
  marks: readonly DiffMark[],
  tone: 'added' | 'removed',
): FormulaHighlight[] {
  const regions = marks.map((mark) => convertToRegion(expression, mark));
  const slotRegions = regions.filter((region) => 'firstSlot' in region);
  const otherRegions = regions.filter((region) => !('firstSlot' in region));
  return [...mergeSlotRegions(expression, slotRegions), ...otherRegions].map((region) => ({
    region,
    tone,
  }));
}
