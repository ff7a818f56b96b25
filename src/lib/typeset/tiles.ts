import { doBoxesIntersect, type Box } from '../../utils/geometry';
import type { PaintLayer } from './highlights';

export interface Tile {
  readonly bounds: Box;
  readonly layers: readonly PaintLayer[];
}

/** Covers `bounds` with tiles of at most `maxSize` a side, each with what it must paint. */
export function splitIntoTiles(
  layers: readonly PaintLayer[],
  bounds: Box,
  maxSize: number,
): Tile[] {
  if (bounds.width <= maxSize && bounds.height <= maxSize) return [{ bounds, layers }];

  const tiles: Tile[] = [];
  for (let top = 0; top < bounds.height; top += maxSize) {
    for (let left = 0; left < bounds.width; left += maxSize) {
      const tileBounds = {
        x: bounds.x + left,
        y: bounds.y + top,
        width: Math.min(maxSize, bounds.width - left),
        height: Math.min(maxSize, bounds.height - top),
      };
      const tileLayers = layers.map(({ tone, glyphs, boxes }) => ({
        tone,
        glyphs: glyphs.filter((glyph) => doBoxesIntersect(glyph.box, tileBounds)),
        boxes: boxes.filter((box) => doBoxesIntersect(box, tileBounds)),
      }));
      tiles.push({ bounds: tileBounds, layers: tileLayers });
    }
  }
  return tiles;
}
