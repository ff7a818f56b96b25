/** MathJax's SVG output, reduced to the tree of groups and glyphs that `readLayout` reads. */
import type { LiteNode } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import type { SvgWrapper } from '@mathjax/src/js/output/svg/Wrapper.js';

import { HTMLDocument, HTMLMathItem, LiteAdaptor, SVG } from '../../../generated/mathjax';
import type { Box } from '../../utils/geometry';
import { WrapperFactory } from './mathjaxWrappers';
import { convertToFontUnits, createSvgElement, type SvgElement } from './svgElement';

export interface Drawing {
  /** Its y axis points up from the baseline. */
  readonly svg: SvgElement;
  /** In font units, with y pointing down from the baseline. */
  readonly bounds: Box;
}

export const PIXELS_PER_EM = 16;
/** Twice MathJax's default, with which a denominator nearly touches the next line's numerator. */
const LINE_GAP_EM = 0.4;
/** The extent of a formula that has no ink, so that fitting it never divides by zero. */
const MIN_EXTENT_EM = 0.016;

class SvgAdaptor extends LiteAdaptor {
  override node(kind: string, attributes = {}, children: LiteNode[] = []): SvgElement {
    const element = createSvgElement(kind, attributes);
    for (const child of children) this.append(element, child);
    return element;
  }
}

class SvgOutput extends SVG<LiteNode, unknown, unknown> {
  /** Draws into `parent` without the root `<svg>`, whose CSS nothing reads. */
  override processMath(wrapper: SvgWrapper<LiteNode, unknown, unknown>, parent: SvgElement): void {
    const { w: width, h: ascent, d: descent } = wrapper.getOuterBBox();
    parent.attributes.bounds = {
      x: 0,
      y: convertToFontUnits(-ascent),
      width: convertToFontUnits(Math.max(width, MIN_EXTENT_EM)),
      height: convertToFontUnits(Math.max(ascent + descent, MIN_EXTENT_EM)),
    } satisfies Box;
    wrapper.toSVG([parent]);
  }
}

const adaptor = new SvgAdaptor();
const output = new SvgOutput({
  displayOverflow: 'linebreak',
  linebreaks: { lineleading: LINE_GAP_EM },
  wrapperFactory: new WrapperFactory(),
});
const document = new HTMLDocument(adaptor.createDocument(), adaptor, { OutputJax: output });

/** Lays out a `math` node whose attributes have been inherited, and wraps it at `maxWidthEm`. */
export function drawMath(root: MmlNode, maxWidthEm: number): Drawing {
  const item = new HTMLMathItem('', document.inputJax[0]!, true);
  item.root = root;
  const pixelsPerEx = PIXELS_PER_EM * output.font.params.x_height;
  item.setMetrics(PIXELS_PER_EM, pixelsPerEx, maxWidthEm * PIXELS_PER_EM, 1);
  const svg = output.typeset(item, document) as SvgElement;
  return { svg, bounds: svg.attributes.bounds };
}
