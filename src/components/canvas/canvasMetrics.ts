import type { Expression } from '../../lib/expression/expression';
import { fitFormula } from '../../lib/typeset/fitFormula';
import type { FormulaLayout, SizedLayout } from '../../lib/typeset/layout';
import type { Box, Point } from '../../utils/geometry';
import { EQUALS_SIGN_WIDTH_EM } from '../formula/equalsSignLayout';
import { spacing } from '../ui/tokens';

/** The room that the page gives the current formula, in points. */
export interface CanvasBounds {
  readonly width: number;
  /** A taller formula scrolls inside the canvas. */
  readonly maxHeight: number;
  /** From the canvas's left edge to the page's column of formulas. */
  readonly indent: number;
}

const FONT_SIZES = { maxFontSize: 34, minFontSize: 22 } as const;
/** The canvas reaches this far into the view above it, to take taps that just miss the formula. */
export const CANVAS_OVERLAP = 20;
/** The bottom padding holds the selection handles. */
export const CANVAS_PADDING = { top: spacing.sm, right: spacing.md, bottom: spacing.xl } as const;
/** Keeps the canvas at one height while letters, digits and exponents come and go. */
export const MIN_FORMULA_HEIGHT = 36;
const LONG_FORMULA_GLYPH_COUNT = 200;

/** A long formula is drawn only once: a second copy, animated or previewed, would delay input. */
export function isLongFormula(layout: FormulaLayout): boolean {
  return layout.glyphs.length > LONG_FORMULA_GLYPH_COUNT;
}

/** Converts `point` on the canvas, where `layout` is drawn in `formulaBox`, to em. */
export function convertToEm({ x, y }: Point, formulaBox: Box, layout: FormulaLayout): Point {
  const fontSize = formulaBox.width / layout.width;
  return { x: (x - formulaBox.x) / fontSize, y: (y - formulaBox.y) / fontSize };
}

/** Shrinks `expression` to fit `bounds`, and wraps it at the smallest size. */
export function fitFormulaOnCanvas(
  expression: Expression,
  { width, maxHeight, indent }: CanvasBounds,
  hasEqualsSign: boolean,
): SizedLayout {
  const signWidth = hasEqualsSign ? EQUALS_SIGN_WIDTH_EM * FONT_SIZES.maxFontSize : 0;
  const { layout, fontSize } = fitFormula(expression, {
    width: width - indent - signWidth - CANVAS_PADDING.right,
    ...FONT_SIZES,
  });
  const fittingSize = (maxHeight - CANVAS_PADDING.top - CANVAS_PADDING.bottom) / layout.height;
  return { layout, fontSize: Math.max(FONT_SIZES.minFontSize, Math.min(fontSize, fittingSize)) };
}
