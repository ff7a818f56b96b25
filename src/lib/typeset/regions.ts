import { mergeAdjacentBoxes, type Box } from '../../utils/geometry';
import { getChildPath, type Path } from '../expression/path';
import type { FormulaLayout, Glyph } from './layout';
import { getLayoutIndex } from './layoutIndex';

/**
 * A node, or its children from `range.start` up to but excluding `range.end`. A range of terms
 * includes the first term's sign; a node alone does not include the sign before it.
 */
export interface FormulaRegion {
  readonly path: Path;
  readonly range?: { readonly start: number; readonly end: number };
}

/**
 * Consecutive operators and children of a node. Slot 2i is the operator before child i, and slot
 * 2i + 1 is child i.
 */
export interface SlotRegion {
  readonly path: Path;
  readonly firstSlot: number;
  readonly lastSlot: number;
}

/** What a node draws around its children: a function's name and brackets, a radical sign. */
interface NotationRegion {
  readonly path: Path;
  readonly isNotationOnly: true;
}

export type Region = FormulaRegion | SlotRegion | NotationRegion;

/** Glyphs of one notation that are at most this far apart, in em, share a box. */
const MAX_NOTATION_GAP = 0.3;

export function getOperatorSlot(childIndex: number): number {
  return 2 * childIndex;
}

export function getChildSlot(childIndex: number): number {
  return 2 * childIndex + 1;
}

/** The node at `path`, or the operator before it. */
interface Part {
  readonly path: Path;
  readonly isOperator: boolean;
}

function listSlotParts({ path, firstSlot, lastSlot }: SlotRegion): Part[] {
  return Array.from({ length: lastSlot - firstSlot + 1 }, (_, offset) => {
    const slot = firstSlot + offset;
    return { path: getChildPath(path, Math.floor(slot / 2)), isOperator: slot % 2 === 0 };
  });
}

function listParts(layout: FormulaLayout, region: FormulaRegion | SlotRegion): Part[] {
  if ('firstSlot' in region) return listSlotParts(region);
  const { path, range } = region;
  if (!range) return [{ path, isOperator: false }];
  const leadingOperator = getLayoutIndex(layout).operators.get(getChildPath(path, range.start));
  const firstSlot = leadingOperator?.isSign
    ? getOperatorSlot(range.start)
    : getChildSlot(range.start);
  return listSlotParts({ path, firstSlot, lastSlot: getChildSlot(range.end - 1) });
}

function listGlyphIndexes(layout: FormulaLayout, { path, isOperator }: Part): readonly number[] {
  const { nodeGlyphs, operatorGlyphs } = getLayoutIndex(layout);
  if (isOperator) return operatorGlyphs.get(path) ?? [];
  let childCount = 0;
  while (layout.nodeBoxes.has(getChildPath(path, childCount))) childCount += 1;
  const childParts = listSlotParts({ path, firstSlot: 0, lastSlot: getChildSlot(childCount - 1) });
  const childIndexes = childParts.flatMap((part) => listGlyphIndexes(layout, part));
  return [...(nodeGlyphs.get(path) ?? []), ...childIndexes];
}

/** The glyphs of `region`, in the order of `layout.glyphs`. */
export function getRegionGlyphs(layout: FormulaLayout, region: Region): Glyph[] {
  const glyphIndexes =
    'isNotationOnly' in region
      ? [...(getLayoutIndex(layout).nodeGlyphs.get(region.path) ?? [])]
      : listParts(layout, region).flatMap((part) => listGlyphIndexes(layout, part));
  return glyphIndexes
    .sort((first, second) => first - second)
    .flatMap((index) => layout.glyphs[index] ?? []);
}

/** The boxes that cover `region`, one per line. Empty if `layout` has no such region. */
export function getRegionBoxes(layout: FormulaLayout, region: Region): readonly Box[] {
  if ('isNotationOnly' in region) {
    const glyphBoxes = getRegionGlyphs(layout, region).map((glyph) => glyph.box);
    return mergeAdjacentBoxes(glyphBoxes, MAX_NOTATION_GAP);
  }
  const parts = listParts(layout, region);
  const boxes = parts.flatMap(({ path, isOperator }) =>
    isOperator
      ? (getLayoutIndex(layout).operators.get(path)?.box ?? [])
      : (layout.nodeBoxes.get(path) ?? []),
  );
  return parts.length === 1 ? boxes : mergeAdjacentBoxes(boxes, layout.width);
}
