import { clamp } from '../../utils/clamp';
import type { Box } from '../../utils/geometry';
import type { Glyph } from './layout';

/** An outline in font units, positioned relative to the glyph's reference point. */
export interface Outline {
  /** Relative path data that starts at (`startX`, `startY`), so placing it needs no rewrite. */
  readonly pathData: string;
  readonly startX: number;
  readonly startY: number;
  readonly bounds: Box;
}

const COMMAND_PATTERN = /([MLC])([^MLCZ]+)/g;
const NUMBER_PATTERN = /-?[\d.]+/g;

/**
 * Scales `absolutePathData`, which is in the TeX font's form: only the commands M, L, C and Z, and
 * no M before the first point. Points are clamped to `clip`, which clips exactly the straight
 * extenders of tall brackets and overlines.
 */
export function createOutline(
  absolutePathData: string,
  scaleX: number,
  scaleY: number,
  clip?: Box,
): Outline {
  const xValues: number[] = [];
  const yValues: number[] = [];
  let pathData = '';
  let currentX = 0;
  let currentY = 0;

  for (const [, command = '', coordinateText = ''] of `M${absolutePathData}`.matchAll(
    COMMAND_PATTERN,
  )) {
    const isStart = xValues.length === 0;
    const coordinates = (coordinateText.match(NUMBER_PATTERN) ?? []).map(Number);
    const offsets: number[] = [];
    let x = 0;
    let y = 0;
    for (let index = 0; index < coordinates.length; index += 2) {
      x = (coordinates[index] ?? 0) * scaleX;
      y = (coordinates[index + 1] ?? 0) * scaleY;
      x = Math.round(clip ? clamp(x, clip.x, clip.x + clip.width) : x);
      y = Math.round(clip ? clamp(y, clip.y, clip.y + clip.height) : y);
      offsets.push(x - currentX, y - currentY);
    }
    // The font has an end point at every extreme, so control points do not widen the bounds.
    xValues.push(x);
    yValues.push(y);
    currentX = x;
    currentY = y;
    // Filling closes each subpath, so Z is not needed.
    if (!isStart) pathData += command.toLowerCase() + offsets.join(' ').replaceAll(' -', '-');
  }

  const left = Math.min(...xValues);
  const top = Math.min(...yValues);
  const width = Math.max(...xValues) - left;
  const height = Math.max(...yValues) - top;
  const [startX = 0] = xValues;
  const [startY = 0] = yValues;
  return { pathData, startX, startY, bounds: { x: left, y: top, width, height } };
}

/** Wound like the font's glyphs, so that overlaps in a merged path do not cancel. */
export function createRectangleOutline(
  { x, y, width, height }: Box,
  scaleX: number,
  scaleY: number,
): Outline {
  const startX = Math.round(x * scaleX);
  const startY = Math.round(y * scaleY);
  const offsetX = Math.round((x + width) * scaleX) - startX;
  const offsetY = Math.round((y + height) * scaleY) - startY;
  return {
    pathData: `l${offsetX} 0l0 ${offsetY}l${-offsetX} 0`.replaceAll(' -', '-'),
    startX,
    startY,
    bounds: {
      x: Math.min(startX, startX + offsetX),
      y: Math.min(startY, startY + offsetY),
      width: Math.abs(offsetX),
      height: Math.abs(offsetY),
    },
  };
}

/** The font's glyphs at the three script sizes bound this cache. */
const outlinesByGlyph = new Map<string, Map<number, Outline>>();

/** The memoized outline of a font glyph at `scale`, with y pointing down. */
export function getGlyphOutline(absolutePathData: string, scale: number): Outline {
  const cachedOutline = outlinesByGlyph.get(absolutePathData)?.get(scale);
  if (cachedOutline) return cachedOutline;
  const outline = createOutline(absolutePathData, scale, -scale);
  const outlinesByScale = outlinesByGlyph.get(absolutePathData) ?? new Map<number, Outline>();
  outlinesByGlyph.set(absolutePathData, outlinesByScale.set(scale, outline));
  return outline;
}

/** One SVG path, in font units, that fills all of `glyphs`. */
export function mergeOutlines(glyphs: readonly Glyph[]): string {
  return glyphs.map(({ origin, outline }) => `M${origin.x} ${origin.y}${outline}`).join('');
}
