import type { MmlNode, TextNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import fc from 'fast-check';

import { HTMLDocument, HTMLMathItem, LiteAdaptor, SVG, TEXCLASS } from '../../../generated/mathjax';
import { notationArbitrary } from '../../../test/support/notationArbitrary';
import { createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { buildMathml } from './buildMathml';
import { FONT_UNITS_PER_EM } from './layout';
import { renderMathml, UNLIMITED_WIDTH_EM } from './mathjax';
import type { MathmlNode } from './mathml';

const adaptor = new LiteAdaptor();
const output = new SVG();
const document = new HTMLDocument(adaptor.createDocument(), adaptor, { OutputJax: output });
const factory = document.mmlFactory;

function createStockNode({ tag, text, children, attributes, texClass }: MathmlNode): MmlNode {
  const content = text
    ? [(factory.create('text') as TextNode).setText(text)]
    : children.map(createStockNode);
  const node = factory.create(tag, attributes, content);
  if (texClass) {
    node.texClass = TEXCLASS[texClass];
    node.setProperty('texClass', node.texClass);
  }
  return node;
}

/** The size in em that MathJax's own nodes and wrappers give to `mathml`. */
function measureWithStockClasses(mathml: MathmlNode) {
  const item = new HTMLMathItem('', document.inputJax[0]!, true);
  const attributes = { display: 'block', scriptminsize: '0.55em' };
  item.root = factory.create('math', attributes, [createStockNode(mathml)]);
  item.root.setInheritedAttributes({}, true, 0, false);
  item.setMetrics(16, 16 * output.font.params.x_height, 16 * UNLIMITED_WIDTH_EM, 1);
  return output.getBBox(item, document);
}

function expectStockSize(expression: Expression): void {
  const mathml = buildMathml(expression);
  const { bounds } = renderMathml(mathml, UNLIMITED_WIDTH_EM);
  const { w, h, d } = measureWithStockClasses(mathml);
  expect(bounds.width).toBeCloseTo(w * FONT_UNITS_PER_EM, 0);
  expect(-bounds.y).toBeCloseTo(h * FONT_UNITS_PER_EM, 0);
  expect(bounds.height).toBeCloseTo((h + d) * FONT_UNITS_PER_EM, 0);
}

it("gives every notation the size that MathJax's own classes give it", () => {
  fc.assert(fc.property(notationArbitrary, expectStockSize), { seed: 1, numRuns: 200 });
});

it("measures letters outside the font as MathJax's own classes do", () => {
  expectStockSize(createSymbol('aж日b'));
});
