import { getChildPath, type Path } from '../expression/path';
import { mergeAdjacentBoxes } from './box';
import type { Box, FormulaLayout, Glyph } from './layout';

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
export interface NotationRegion {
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

/** Returns null if `region` is a whole node. */
function convertToSlots(
  layout: FormulaLayout,
  region: FormulaRegion | SlotRegion,
): SlotRegion | null {
  if ('firstSlot' in region) return region;
  const { path, range } = region;
  if (!range) return null;
  const hasLeadingSign = layout.operators.some(
    (operator) => operator.isSign && operator.index === range.start && operator.path === path,
  );
  const firstSlot = hasLeadingSign ? getOperatorSlot(range.start) : getChildSlot(range.start);
  return { path, firstSlot, lastSlot: getChildSlot(range.end - 1) };
}

/** The slot of the node at `path` that holds `glyph`, or null if none does. */
function findSlot(glyph: Glyph, path: Path): number | null {
  if (glyph.path === path) {
    return glyph.operatorIndex === null ? null : getOperatorSlot(glyph.operatorIndex);
  }
  const prefix = path === '' ? '' : `${path}.`;
  if (!glyph.path.startsWith(prefix)) return null;
  return getChildSlot(Number.parseInt(glyph.path.slice(prefix.length), 10));
}

export function getRegionGlyphs(layout: FormulaLayout, region: Region): Glyph[] {
  const { path } = region;
  if ('isNotationOnly' in region) return layout.glyphs.filter((glyph) => glyph.path === path);

  const slots = convertToSlots(layout, region);
  return layout.glyphs.filter((glyph) => {
    const slot = findSlot(glyph, path);
    if (!slots) return slot !== null || glyph.path === path;
    return slot !== null && slot >= slots.firstSlot && slot <= slots.lastSlot;
  });
}

/** The boxes that cover `region`, one per line. Empty if `layout` has no such region. */
export function getRegionBoxes(layout: FormulaLayout, region: Region): readonly Box[] {
  if ('isNotationOnly' in region) {
    const glyphBoxes = getRegionGlyphs(layout, region).map((glyph) => glyph.box);
    return mergeAdjacentBoxes(glyphBoxes, MAX_NOTATION_GAP);
  }
  const slots = convertToSlots(layout, region);
  if (!slots) return layout.nodeBoxes.get(region.path) ?? [];

  const operatorBoxes = new Map(
    layout.operators
      .filter((operator) => operator.path === region.path)
      .map((operator) => [getOperatorSlot(operator.index), [operator.box]]),
  );
  const boxes: Box[] = [];
  for (let slot = slots.firstSlot; slot <= slots.lastSlot; slot += 1) {
    const slotBoxes =
      slot % 2 === 0
        ? operatorBoxes.get(slot)
        : layout.nodeBoxes.get(getChildPath(region.path, (slot - 1) / 2));
    boxes.push(...(slotBoxes ?? []));
  }
  return mergeAdjacentBoxes(boxes, layout.width);
}
