import { LRUCache } from 'lru-cache';

import { getStructuralHash } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { buildMathml } from './buildMathml';
import type { FormulaLayout } from './layout';
import { renderMathml, UNLIMITED_WIDTH_EM } from './mathjax';
import { readLayout } from './readLayout';
import { addUndrawnBoxes } from './undrawnBoxes';

interface TypesetOptions {
  /** A wider formula wraps at operators. It stays wider if it has nowhere to wrap. */
  readonly maxWidthEm?: number;
}

interface CacheEntry {
  readonly maxWidthEm: number;
  readonly layout: FormulaLayout;
}

/** A formula can be on screen at several widths at once: in the editor, above it and in a list. */
const MAX_WIDTHS_PER_EXPRESSION = 3;

const MAX_CACHED_GLYPH_COUNT = 100_000;

const cache = new LRUCache<string, readonly CacheEntry[]>({
  max: 500,
  maxSize: MAX_CACHED_GLYPH_COUNT,
  sizeCalculation: (entries) => entries.reduce((sum, { layout }) => sum + layout.glyphs.length, 1),
});

/** Lays out `expression`. Equal trees at the same width give the same memoized object. */
export function typesetExpression(
  expression: Expression,
  { maxWidthEm = UNLIMITED_WIDTH_EM }: TypesetOptions = {},
): FormulaLayout {
  const cacheKey = getStructuralHash(expression);
  const entries = cache.get(cacheKey) ?? [];
  const cachedEntry = entries.find(
    (entry) =>
      entry.maxWidthEm === maxWidthEm ||
      (!entry.layout.isWrapped && entry.layout.width <= maxWidthEm),
  );
  if (cachedEntry) return cachedEntry.layout;

  const svg = renderMathml(buildMathml(expression), maxWidthEm);
  const layout = addUndrawnBoxes(expression, readLayout(svg));
  cache.set(cacheKey, [{ maxWidthEm, layout }, ...entries].slice(0, MAX_WIDTHS_PER_EXPRESSION));
  return layout;
}
