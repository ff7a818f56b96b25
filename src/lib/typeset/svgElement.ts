import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

import { FONT_UNITS_PER_EM } from './layout';

/** An element of MathJax's output, positioned by numbers, which need no formatting and parsing. */
export interface SvgElement extends LiteElement {
  /** In font units. The translation precedes `scale`. */
  x: number;
  y: number;
  /** A `transform` attribute replaces it. */
  scale: number;
  /** The node of MathJax's input that this group draws. */
  node: MmlNode | null;
}

export function createSvgElement(kind: string, attributes: LiteElement['attributes']): SvgElement {
  return {
    kind,
    attributes,
    children: [],
    // MathJax declares these two without null, which is their initial value.
    parent: null!,
    styles: null!,
    x: 0,
    y: 0,
    scale: 1,
    node: null,
  };
}

/** Rounds to a tenth of a unit, as MathJax does with the lengths that it writes as attributes. */
export function convertToFontUnits(em: number): number {
  return Math.round(em * FONT_UNITS_PER_EM * 10) / 10;
}
