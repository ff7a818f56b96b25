import escapeHtml from 'escape-html';

import type { Box, Size } from '../../utils/geometry';
import type { Expression } from '../expression/expression';
import { speakExpression } from '../speech/speakExpression';
import {
  createHighlightOutline,
  listPaintLayers,
  type FormulaHighlight,
  type PaintLayer,
} from '../typeset/highlights';
import { FONT_UNITS_PER_EM, type FormulaLayout, type Glyph } from '../typeset/layout';
import { typesetExpression } from '../typeset/typesetExpression';

/** The element ID of each outline that a page uses, so that the page defines it once. */
export type GlyphIds = Map<string, string>;

/** One of several layouts that share a baseline. `x` is in em. */
export interface PlacedLayout {
  readonly layout: FormulaLayout;
  readonly x: number;
  readonly highlights: readonly FormulaHighlight[];
}

/** A horizontal strip of a drawing, in em from its top. */
interface Band {
  readonly top: number;
  readonly bottom: number;
}

/** The width at which a formula inside a sentence wraps, so that it fits a phone. */
const MAX_INLINE_WIDTH_EM = 16;

export const UNLIMITED_SIZE: Size = { width: Infinity, height: Infinity };

function formatFontUnits(...lengths: number[]): string {
  return lengths.map((length) => Math.round(length * FONT_UNITS_PER_EM)).join(' ');
}

function renderGlyph({ outline, origin: { x, y }, fallbackText }: Glyph, ids: GlyphIds): string {
  if (fallbackText) {
    const { content, fontSize } = fallbackText;
    return `<text x="${x}" y="${y}" font-size="${fontSize}">${escapeHtml(content)}</text>`;
  }
  const id = ids.get(outline) ?? `g${ids.size}`;
  ids.set(outline, id);
  return `<use href="#${id}" x="${x}" y="${y}"/>`;
}

/** What `layer` has inside the band from `top` to `bottom`. */
function renderLayer(layer: PaintLayer, { top, bottom }: Band, ids: GlyphIds): string {
  const isInside = ({ y, height }: Box): boolean =>
    y + height / 2 >= top && y + height / 2 < bottom;
  const glyphs = layer.glyphs.filter(({ box }) => isInside(box));
  const content = glyphs.map((glyph) => renderGlyph(glyph, ids)).join('');
  if (!layer.tone) return content;
  const outline = createHighlightOutline(layer.boxes.filter(isInside), FONT_UNITS_PER_EM);
  return `<g class="${layer.tone}"><path class="highlight" d="${outline}"/>${content}</g>`;
}

/** One band for each line that `layout` wraps into, which is drawn `y` em below the top. */
function listLineBands(layout: FormulaLayout, y: number, height: number): Band[] {
  const tops = (layout.nodeBoxes.get('') ?? []).slice(1).map((box) => y + box.y);
  return [0, ...tops].map((top, index) => ({ top, bottom: tops[index] ?? height }));
}

/**
 * Inline SVG that sits on the text's baseline, and adds the outlines that it uses to `ids`. It shrinks
 * to fit `maxSize`, in em. If it is too tall, each wrapped line is an SVG that a page can end after.
 */
export function renderLayouts(
  parts: readonly PlacedLayout[],
  label: string,
  ids: GlyphIds,
  maxSize: Size = UNLIMITED_SIZE,
): string {
  const baseline = Math.max(...parts.map(({ layout }) => layout.baseline));
  const drawings = parts.map(({ layout, x, highlights }) => ({
    layout,
    x,
    y: baseline - layout.baseline,
    // The plain glyphs come last, because a highlight can lie behind some of them.
    layers: listPaintLayers(layout, highlights).reverse(),
  }));
  const width = Math.max(...drawings.map(({ layout, x }) => x + layout.width));
  const height = Math.max(...drawings.map(({ layout, y }) => y + layout.height));
  const last = drawings.at(-1);
  const bands =
    last && height > maxSize.height
      ? listLineBands(last.layout, last.y, height)
      : [{ top: 0, bottom: height }];

  function renderBand({ top, bottom }: Band, index: number): string {
    const content = drawings.map(({ x, y, layers }) => {
      const band = { top: top - y, bottom: bottom - y };
      const shapes = layers.map((layer) => renderLayer(layer, band, ids)).join('');
      return x || y ? `<g transform="translate(${formatFontUnits(x, y)})">${shapes}</g>` : shapes;
    });
    const scale = Math.min(1, maxSize.width / width, maxSize.height / (bottom - top));
    const descent = index === 0 ? scale * (bottom - baseline) : 0;
    const style = `width:${(scale * width).toFixed(2)}em;vertical-align:${(-descent).toFixed(2)}em`;
    const role =
      index === 0 ? `role="img" aria-label="${escapeHtml(label)}"` : 'aria-hidden="true"';
    const viewBox = formatFontUnits(0, top, width, bottom - top);
    return `<svg ${role} viewBox="${viewBox}" style="${style}">${content.join('')}</svg>`;
  }

  return bands.map(renderBand).join('<br>');
}

export function renderInlineFormula(expression: Expression, ids: GlyphIds): string {
  const layout = typesetExpression(expression, { maxWidthEm: MAX_INLINE_WIDTH_EM });
  return renderLayouts([{ layout, x: 0, highlights: [] }], speakExpression(expression), ids);
}

export function renderGlyphDefinitions(ids: GlyphIds): string {
  const paths = [...ids].map(([outline, id]) => `<path id="${id}" d="M0 0${outline}"/>`);
  return `<svg class="glyphs" aria-hidden="true"><defs>${paths.join('')}</defs></svg>`;
}
