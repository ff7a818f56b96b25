import { padBox, type Box } from '../../utils/geometry';
import type { FormulaLayout, Glyph } from './layout';
import { getRegionBoxes, getRegionGlyphs, type Region } from './regions';

export type HighlightTone = 'selected' | 'added' | 'removed' | 'mistake';

export interface FormulaHighlight {
  readonly region: Region;
  readonly tone: HighlightTone;
}

/** Glyphs that share a colour, and the boxes behind them. `tone` is null for the plain glyphs. */
export interface PaintLayer {
  readonly tone: HighlightTone | null;
  readonly glyphs: readonly Glyph[];
  readonly boxes: readonly Box[];
}

/** In em. */
const HORIZONTAL_PADDING = 0.13;
const VERTICAL_PADDING = 0.17;
const CORNER_RADIUS = 0.22;

/** In em: how far highlights and overhanging glyphs can reach outside a layout. */
export const PAINT_OVERFLOW = 0.45;

export function listSelectionHighlights(selection: Region | null): FormulaHighlight[] {
  return selection ? [{ region: selection, tone: 'selected' }] : [];
}

/** Splits `layout` into one layer per tone in use, after the layer of plain glyphs. */
export function listPaintLayers(
  layout: FormulaLayout,
  highlights: readonly FormulaHighlight[],
): PaintLayer[] {
  const tonesByGlyph = new Map<Glyph, HighlightTone>();
  const boxesByTone = new Map<HighlightTone | null, Box[]>([[null, []]]);
  for (const { region, tone } of highlights) {
    for (const glyph of getRegionGlyphs(layout, region)) tonesByGlyph.set(glyph, tone);
    const boxes = boxesByTone.get(tone) ?? [];
    boxesByTone.set(tone, boxes);
    for (const box of getRegionBoxes(layout, region)) {
      boxes.push(padBox(box, HORIZONTAL_PADDING, VERTICAL_PADDING));
    }
  }
  return [...boxesByTone].map(([tone, boxes]) => ({
    tone,
    boxes,
    glyphs: layout.glyphs.filter((glyph) => (tonesByGlyph.get(glyph) ?? null) === tone),
  }));
}

/** One SVG path of rounded rectangles, with `unitsPerEm` path units to the em. */
export function createHighlightOutline(boxes: readonly Box[], unitsPerEm: number): string {
  const scaleLength = (length: number): number => Math.round(length * unitsPerEm);
  return boxes
    .map((box) => {
      const radius = scaleLength(Math.min(CORNER_RADIUS, box.width / 2, box.height / 2));
      const width = scaleLength(box.width) - 2 * radius;
      const height = scaleLength(box.height) - 2 * radius;
      const arc = `a${radius} ${radius} 0 0 1 `;
      return [
        `M${scaleLength(box.x) + radius} ${scaleLength(box.y)}`,
        `h${width}${arc}${radius} ${radius}`,
        `v${height}${arc}${-radius} ${radius}`,
        `h${-width}${arc}${-radius} ${-radius}`,
        `v${-height}${arc}${radius} ${-radius}z`,
      ].join('');
    })
    .join('');
}
