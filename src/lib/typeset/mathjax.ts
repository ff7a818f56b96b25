import type { MmlNode, TextNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';

import { TEXCLASS } from '../../../generated/mathjax';
import { FONT_UNITS_PER_EM } from './layout';
import { LEAF_KINDS, NodeFactory, TEXT_PROPERTY } from './mathjaxNodes';
import { drawMath, PIXELS_PER_EM, type Drawing } from './mathjaxOutput';
import { createElement, type MathmlNode, type MathmlTag } from './mathml';
import type { SvgElement } from './svgElement';

/** A `maxWidthEm` at which nothing wraps. */
export const UNLIMITED_WIDTH_EM = 1e6;

/** What the nodes of MathJax's input stand for. Each group of its output names one of them. */
interface RenderDraft {
  /** The elements that have a `path` or an `operator`. */
  readonly markedNodes: Map<MmlNode, MathmlNode>;
  /** Deep subtrees, each at its final scale, by the `mspace` at whose origin it is drawn. */
  readonly fragments: Map<MmlNode, SvgElement>;
}

export type RenderedSvg = Drawing & RenderDraft;

/** A subtree that is typeset separately, and the `mspace` that reserves its size. */
interface DeferredNode {
  readonly node: MathmlNode;
  readonly spacer: MmlNode;
}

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
};

const factory = new NodeFactory();

/** Unlike a length in em, it does not shrink with the script level. */
function convertToPixelLength(fontUnits: number): string {
  return `${((fontUnits / FONT_UNITS_PER_EM) * PIXELS_PER_EM).toFixed(4)}px`;
}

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
  const { tag, text, children } = node;
  const converted = factory.create(tag, node.attributes);
  if (LEAF_KINDS.has(tag)) converted.setProperty(TEXT_PROPERTY, text);
  else if (text) converted.appendChild((factory.create('text') as TextNode).setText(text));
  const childDepth = depth + (INFERRED_ROW_TAGS.has(tag) ? 2 : 1);
  for (let index = 0; index < children.length; index++) {
    converted.appendChild(convertNode(children[index]!, childDepth, draft, deferredNodes));
  }
  if (node.texClass) {
    const texClass = TEXCLASS[node.texClass];
    converted.texClass = texClass;
    converted.setProperty('texClass', texClass);
  }
  if (node.path !== undefined || node.operator) draft.markedNodes.set(converted, node);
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
  const { svg, bounds } = renderPass(styledNode, UNLIMITED_WIDTH_EM, draft);
  attributes.set('width', convertToPixelLength(bounds.width));
  attributes.set('height', convertToPixelLength(-bounds.y));
  attributes.set('depth', convertToPixelLength(bounds.y + bounds.height));
  draft.fragments.set(spacer, svg);
}

function renderPass(mathml: MathmlNode, maxWidthEm: number, draft: RenderDraft): Drawing {
  const deferredNodes: DeferredNode[] = [];
  const content = convertNode(mathml, 0, draft, deferredNodes);
  const root = factory.create('math', MATH_ATTRIBUTES, [content]);
  root.setInheritedAttributes({}, true, 0, false);
  for (const deferredNode of deferredNodes) renderFragment(deferredNode, draft);
  return drawMath(root, maxWidthEm);
}

/** Lays out `mathml` with MathJax, wrapping it at operators if it is wider than `maxWidthEm`. */
export function renderMathml(mathml: MathmlNode, maxWidthEm: number): RenderedSvg {
  const draft: RenderDraft = { markedNodes: new Map(), fragments: new Map() };
  return { ...renderPass(mathml, maxWidthEm, draft), ...draft };
}
