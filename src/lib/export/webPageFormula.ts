import escapeHtml from 'escape-html';

import type { Expression } from '../expression/expression';
import { speakExpression } from '../speech/speakExpression';
import {
  createHighlightOutline,
  listPaintLayers,
  type FormulaHighlight,
  type PaintLayer,
} from '../typeset/highlights';
import { FONT_UNITS_PER_EM, type Glyph } from '../typeset/layout';
import { typesetExpression } from '../typeset/typesetExpression';

/** The element ID of each outline that a page uses, so that the page defines it once. */
export type GlyphIds = Map<string, string>;

/** About what a phone shows at the smallest size that the page's styles allow. */
const MAX_WIDTH_EM = 17;

function renderGlyph({ outline, origin: { x, y }, fallbackText }: Glyph, ids: GlyphIds): string {
  if (fallbackText) {
    const { content, fontSize } = fallbackText;
    return `<text x="${x}" y="${y}" font-size="${fontSize}">${escapeHtml(content)}</text>`;
  }
  const id = ids.get(outline) ?? `g${ids.size}`;
  ids.set(outline, id);
  return `<use href="#${id}" x="${x}" y="${y}"/>`;
}

function renderLayer({ tone, glyphs, boxes }: PaintLayer, ids: GlyphIds): string {
  const content = glyphs.map((glyph) => renderGlyph(glyph, ids)).join('');
  if (!tone) return content;
  const outline = createHighlightOutline(boxes, FONT_UNITS_PER_EM);
  return `<g class="${tone}"><path class="highlight" d="${outline}"/>${content}</g>`;
}

/** An inline SVG aligned to the text's baseline. It adds the outlines that it uses to `ids`. */
export function renderFormula(
  expression: Expression,
  ids: GlyphIds,
  highlights: readonly FormulaHighlight[] = [],
): string {
  const layout = typesetExpression(expression, { maxWidthEm: MAX_WIDTH_EM });
  const { width, height, baseline } = layout;
  const size = [width, height].map((length) => Math.round(length * FONT_UNITS_PER_EM)).join(' ');
  const style = `--width:${width.toFixed(2)}em;vertical-align:${(baseline - height).toFixed(2)}em`;
  const label = escapeHtml(speakExpression(expression));
  // The plain glyphs come last, because a highlight can lie behind some of them.
  const layers = listPaintLayers(layout, highlights).reverse();
  const content = layers.map((layer) => renderLayer(layer, ids)).join('');
  return `<svg role="img" aria-label="${label}" viewBox="0 0 ${size}" style="${style}">${content}</svg>`;
}

export function renderGlyphDefinitions(ids: GlyphIds): string {
  const paths = [...ids].map(([outline, id]) => `<path id="${id}" d="M0 0${outline}"/>`);
  return `<svg class="glyphs" aria-hidden="true"><defs>${paths.join('')}</defs></svg>`;
}
