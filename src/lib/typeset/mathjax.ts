import type { LiteElement } from '@mathjax/src/js/adaptors/lite/Element.js';
import type { MmlNode, TextNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import type { SvgWrapperFactory } from '@mathjax/src/js/output/svg/WrapperFactory.js';

import type * as MathjaxBundle from '../../../generated/mathjax';
import { FONT_UNITS_PER_EM } from './layout';
import { createElement, type MathmlNode, type MathmlTag } from './mathml';
import { readViewBox } from './svgShapes';

export type SvgElement = LiteElement;

/** The attribute of an SVG group that holds an index into `RenderedSvg.markedNodes`. */
export const MARK_ATTRIBUTE = 'data-mark';
/** The attribute of an empty SVG group that holds an index into `RenderedSvg.fragments`. */
export const FRAGMENT_ATTRIBUTE = 'data-fragment';

/** A `maxWidthEm` at which nothing wraps. */
export const UNLIMITED_WIDTH_EM = 1e6;

export interface RenderedSvg {
  readonly svg: SvgElement;
  /** The MathML nodes that have a `path` or an `operator`. */
  readonly markedNodes: readonly MathmlNode[];
  /** Deep subtrees, each at its final scale, with its origin at that of the group that names it. */
  readonly fragments: readonly SvgElement[];
}

interface RenderDraft {
  readonly markedNodes: MathmlNode[];
  readonly fragments: SvgElement[];
}

/** A subtree that is typeset separately, and the `mspace` that reserves its size. */
interface DeferredNode {
  readonly node: MathmlNode;
  readonly spacer: MmlNode;
}

type Renderer = (mathml: MathmlNode, maxWidthEm: number) => RenderedSvg;

const PIXELS_PER_EM = 16;
/** Twice MathJax's default, with which a denominator nearly touches the next line's numerator. */
const LINE_GAP_EM = 0.4;

/**
 * MathJax recurses through `map`, spread arguments and getters, each of which takes native stack on
 * Hermes, and iOS gives it 512 KB. So a subtree below this depth is typeset in a pass of its own.
 */
const MAX_PASS_DEPTH = 32;
/** MathJax puts the children of these elements in a row, which is one more level. */
const INFERRED_ROW_TAGS: ReadonlySet<MathmlTag> = new Set(['msqrt', 'mstyle', 'mtd']);

const MATH_ATTRIBUTES = {
  display: 'block',
  indentalign: 'left',
  indentshift: '1em',
  indentshiftfirst: '0',
  scriptminsize: '0.55em',
};

/** Unlike a length in em, it does not shrink with the script level. */
function convertToPixelLength(fontUnits: number): string {
  return `${((fontUnits / FONT_UNITS_PER_EM) * PIXELS_PER_EM).toFixed(4)}px`;
}

/** The default factory spreads its arguments three times a level, which doubles the stack use. */
function createWrapperFactory(
  mathjax: typeof MathjaxBundle,
): SvgWrapperFactory<unknown, unknown, unknown> {
  class DirectWrapperFactory extends mathjax.SvgWrapperFactory<unknown, unknown, unknown> {
    override wrap<Wrapper>(node: MmlNode, parent: unknown): Wrapper {
      const WrapperClass = this.getNodeClass(node.kind) ?? this.getNodeClass(this.defaultKind);
      return new WrapperClass(this, node, parent) as Wrapper;
    }
  }
  return new DirectWrapperFactory();
}

function createRenderer(): Renderer {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- evaluated on first use, not at launch
  const mathjax: typeof MathjaxBundle = require('../../../generated/mathjax');
  const adaptor = mathjax.liteAdaptor();
  const output = new mathjax.SVG({
    fontCache: 'none',
    displayOverflow: 'linebreak',
    linebreaks: { lineleading: LINE_GAP_EM },
    wrapperFactory: createWrapperFactory(mathjax),
  });
  const document = new mathjax.HTMLDocument(adaptor.createDocument(), adaptor, {
    OutputJax: output,
  });
  const factory = document.mmlFactory;
  const pixelsPerEx = PIXELS_PER_EM * output.font.params.x_height;

  function convertNode(
    node: MathmlNode,
    depth: number,
    draft: RenderDraft,
    deferredNodes: DeferredNode[],
  ): MmlNode {
    if (depth > MAX_PASS_DEPTH && node.path !== undefined && node.children.length > 0) {
      const spacer = factory.create('mspace');
      deferredNodes.push({ node, spacer });
      // A bare `mspace` has no TeX class, so the operators beside it would lose their spacing.
      return factory.create('TeXAtom', {}, [spacer]);
    }
    const childDepth = depth + (INFERRED_ROW_TAGS.has(node.tag) ? 2 : 1);
    const children = node.text
      ? [(factory.create('text') as TextNode).setText(node.text)]
      : node.children.map((child) => convertNode(child, childDepth, draft, deferredNodes));
    const converted = factory.create(node.tag, node.attributes, children);
    if (node.texClass) {
      converted.texClass = mathjax.TEXCLASS[node.texClass];
      converted.setProperty('texClass', converted.texClass);
    }
    if (node.path !== undefined || node.operator) {
      converted.attributes.set(MARK_ATTRIBUTE, draft.markedNodes.push(node) - 1);
    }
    return converted;
  }

  /** Typesets `node` in the style that `spacer` has inherited, and gives `spacer` its size. */
  function renderFragment({ node, spacer }: DeferredNode, draft: RenderDraft): void {
    const { attributes } = spacer;
    const styledNode = createElement('mstyle', [node], {
      displaystyle: attributes.get('displaystyle') === true,
      scriptlevel: String(attributes.get('scriptlevel')),
      'data-cramped': spacer.getProperty('texprimestyle') === true,
    });
    const svg = renderPass(styledNode, UNLIMITED_WIDTH_EM, draft);
    const { y, width, height } = readViewBox(svg);
    attributes.set('width', convertToPixelLength(width));
    attributes.set('height', convertToPixelLength(-y));
    attributes.set('depth', convertToPixelLength(y + height));
    attributes.set(FRAGMENT_ATTRIBUTE, draft.fragments.push(svg) - 1);
  }

  function renderPass(mathml: MathmlNode, maxWidthEm: number, draft: RenderDraft): SvgElement {
    const deferredNodes: DeferredNode[] = [];
    const content = convertNode(mathml, 0, draft, deferredNodes);
    const item = new mathjax.HTMLMathItem('', document.inputJax[0]!, true);
    item.root = factory.create('math', MATH_ATTRIBUTES, [content]);
    item.root.setInheritedAttributes({}, true, 0, false);
    for (const deferredNode of deferredNodes) renderFragment(deferredNode, draft);
    item.setMetrics(PIXELS_PER_EM, pixelsPerEx, maxWidthEm * PIXELS_PER_EM, 1);
    const container = output.typeset(item, document) as SvgElement;
    return adaptor.firstChild(container) as SvgElement;
  }

  return (mathml, maxWidthEm) => {
    const draft: RenderDraft = { markedNodes: [], fragments: [] };
    return { svg: renderPass(mathml, maxWidthEm, draft), ...draft };
  };
}

let renderer: Renderer | undefined;

/** Lays out `mathml` with MathJax, wrapping it at operators if it is wider than `maxWidthEm`. */
export function renderMathml(mathml: MathmlNode, maxWidthEm: number): RenderedSvg {
  renderer ??= createRenderer();
  return renderer(mathml, maxWidthEm);
}
