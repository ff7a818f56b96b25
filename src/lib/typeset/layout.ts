import type { Box, Size } from '../../utils/geometry';
import type { Path } from '../expression/path';

/** Outlines use integer font units, which keeps their path data short. */
export const FONT_UNITS_PER_EM = 1000;

/** A character, a rule such as a fraction bar, or one piece of a tall bracket. */
export interface Glyph {
  /** SVG path data in font units, relative to `origin`. Empty if `fallbackText` is set. */
  readonly outline: string;
  /** In font units. */
  readonly origin: { readonly x: number; readonly y: number };
  /** Characters that the math font lacks, drawn in a system font. `fontSize` is in font units. */
  readonly fallbackText: { readonly content: string; readonly fontSize: number } | null;
  /** Covers the ink only: a minus sign is 0.04 em tall. */
  readonly box: Box;
  /** The node that draws this glyph. Required brackets belong to the node that they enclose. */
  readonly path: Path;
  /** The `index` of the OperatorBox of `path` that this glyph draws, if it draws an operator. */
  readonly operatorIndex: number | null;
}

/**
 * The operator of node `path` that precedes its child `index`: a sum's sign (a leading sign has
 * index 0), a product's dot or zero-width invisible product, a relation's sign, a fraction bar, or
 * the zero-size joint at the bottom left of an exponent.
 */
export interface OperatorBox {
  readonly path: Path;
  readonly index: number;
  readonly box: Box;
  /** True for the sign of a term, which a range of terms includes. */
  readonly isSign: boolean;
}

/** Lengths and boxes are in em, with the origin at the formula's top left corner. */
export interface FormulaLayout {
  readonly width: number;
  readonly height: number;
  /** The y coordinate of the first line's baseline. */
  readonly baseline: number;
  readonly isWrapped: boolean;
  readonly glyphs: readonly Glyph[];
  /**
   * At least one box for every node: one per line, or one per piece if the node is drawn in pieces,
   * as an integral's `(x, 0, 1)` is. A node that is not drawn has its parent's boxes.
   */
  readonly nodeBoxes: ReadonlyMap<Path, readonly Box[]>;
  readonly operators: readonly OperatorBox[];
}

/** A layout with the font size, in points, at which it is drawn. */
export interface SizedLayout {
  readonly layout: FormulaLayout;
  readonly fontSize: number;
}

export function getLayoutBounds({ width, height }: FormulaLayout): Box {
  return { x: 0, y: 0, width, height };
}

/** In points. */
export function getDrawnSize({ layout, fontSize }: SizedLayout): Size {
  return { width: layout.width * fontSize, height: layout.height * fontSize };
}
