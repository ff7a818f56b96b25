import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { MmlNode, TextNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

import type * as MathjaxBundle from '../../../generated/mathjax';
import type { MathmlNode } from './mathml';

export type SvgElement = LiteElement;

/** The attribute of an SVG group that holds an index into `RenderedSvg.markedNodes`. */
export const MARK_ATTRIBUTE = 'data-mark';

export interface RenderedSvg {
  readonly svg: SvgElement;
  /** The MathML nodes that have a `path` or an `operator`. */
  readonly markedNodes: readonly MathmlNode[];
}

type Renderer = (mathml: MathmlNode, maxWidthEm: number) => RenderedSvg;

const PIXELS_PER_EM = 16;
/** Twice MathJax's default, with which a denominator nearly touches the next line's numerator. */
const LINE_GAP_EM = 0.4;

const MATH_ATTRIBUTES = {
  display: 'block',
  indentalign: 'left',
  indentshift: '1em',
  indentshiftfirst: '0',
  scriptminsize: '0.55em',
};

function createRenderer(): Renderer {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use, not at launch
  const mathjax: typeof MathjaxBundle = require('../../../generated/mathjax');
  const adaptor = mathjax.liteAdaptor();
  const output = new mathjax.SVG({
    fontCache: 'none',
    displayOverflow: 'linebreak',
    linebreaks: { lineleading: LINE_GAP_EM },
  });
  const document = new mathjax.HTMLDocument(adaptor.createDocument(), adaptor, {
    OutputJax: output,
  });
  const factory = document.mmlFactory;
  const pixelsPerEx = PIXELS_PER_EM * output.font.params.x_height;

  function convertNode(node: MathmlNode, markedNodes: MathmlNode[]): MmlNode {
    const children = node.text
      ? [(factory.create('text') as TextNode).setText(node.text)]
      : node.children.map((child) => convertNode(child, markedNodes));
    const converted = factory.create(node.tag, node.attributes, children);
    if (node.texClass) {
      converted.texClass = mathjax.TEXCLASS[node.texClass];
      converted.setProperty('texClass', converted.texClass);
    }
    if (node.path !== undefined || node.operator) {
      converted.attributes.set(MARK_ATTRIBUTE, markedNodes.push(node) - 1);
    }
    return converted;
  }

  return (mathml, maxWidthEm) => {
    const markedNodes: MathmlNode[] = [];
    const item = new mathjax.HTMLMathItem('', document.inputJax[0]!, true);
    item.root = factory.create('math', MATH_ATTRIBUTES, [convertNode(mathml, markedNodes)]);
    item.root.setInheritedAttributes({}, true, 0, false);
    item.setMetrics(PIXELS_PER_EM, pixelsPerEx, maxWidthEm * PIXELS_PER_EM, 1);
    const container = output.typeset(item, document) as SvgElement;
    return { svg: adaptor.firstChild(container) as SvgElement, markedNodes };
  };
}

let renderer: Renderer | undefined;

/** Lays out `mathml` with MathJax, wrapping it at operators if it is wider than `maxWidthEm`. */
export function renderMathml(mathml: MathmlNode, maxWidthEm: number): RenderedSvg {
  renderer ??= createRenderer();
  return renderer(mathml, maxWidthEm);
}
