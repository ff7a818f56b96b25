/**
 * MathJax's SVG wrappers, each of which lays out and draws one node. These subclasses skip CSS,
 * colours, links and font sizes, which no notation uses, and write positions as numbers.
 */
import type { MmlNode } from '@mathjax/src/js/core/MmlTree/MmlNode.js';
import type { BBox } from '@mathjax/src/js/util/BBox.js';

import { SvgWrapper, SvgWrapperFactory } from '../../../generated/mathjax';
import { LEAF_KINDS, TEXT_PROPERTY } from './mathjaxNodes';
import { convertToFontUnits, createSvgElement, type SvgElement } from './svgElement';

type Wrapper = SvgWrapper<SvgElement, unknown, unknown>;
type WrapperClass = new (factory: unknown, node: MmlNode, parent?: Wrapper) => Wrapper;

/** By script level. Deeper levels have `MIN_SCRIPT_SCALE`, where TeX's 0.5 is hard to tap. */
const SCRIPT_SCALES = [1, 1 / Math.SQRT2];
const MIN_SCRIPT_SCALE = 0.55;

function appendElement(parent: SvgElement, element: SvgElement): SvgElement {
  parent.children.push(element);
  element.parent = parent;
  return element;
}

function createWrapperClass(Base: WrapperClass): WrapperClass {
  return class extends Base {
    // eslint-disable-next-line @typescript-eslint/no-useless-constructor -- the default one spreads its arguments, which takes native stack on Hermes
    constructor(factory: unknown, node: MmlNode, parent?: Wrapper) {
      super(factory, node, parent);
    }

    protected override getStyles(): void {}

    protected override getScale(): void {
      const { bbox, node, parent } = this;
      if (node.kind === 'text') return;
      bbox.scale = SCRIPT_SCALES[node.attributes.get('scriptlevel') as number] ?? MIN_SCRIPT_SCALE;
      bbox.rscale = parent ? bbox.scale / parent.bbox.scale : bbox.scale;
    }

    /** The code points of `text` in `variant`: an italic x is U+1D465. */
    protected override unicodeChars(text: string, variant = this.variant): number[] {
      const { chars } = this.font.getVariant(variant);
      const codePoints: number[] = [];
      for (const character of text) {
        const codePoint = character.codePointAt(0)!;
        const metrics = chars[codePoint];
        codePoints.push((Array.isArray(metrics) && metrics[3]?.smp) || codePoint);
      }
      return codePoints;
    }

    /** Creates the node's group, or one group for each of its lines. */
    protected override standardSvgNodes(parents: SvgElement[]): SvgElement[] {
      const groups =
        parents.length > 1 || this.breakCount > 0
          ? this.createSvgNodes(parents)
          : (this.dom = [appendElement(parents[0]!, createSvgElement('g', {}))]);
      // MathJax draws a scale with three decimals.
      const scale = Math.round(this.bbox.rscale * 1000) / 1000;
      for (let index = 0; index < this.dom.length; index++) {
        const group = this.dom[index]!;
        group.node = this.node;
        group.scale = scale;
      }
      return groups;
    }

    /** A row's own method makes a line box for each child, which only a line break needs. */
    override addChildren(parents: SvgElement[]): void {
      if (this.breakCount > 0) super.addChildren(parents);
      else SvgWrapper.prototype.addChildren.call(this, parents);
    }

    override place(x: number, y: number, element?: SvgElement): void {
      const target = element ?? this.dom[0]!;
      const offsetX = element ? x : x + this.dx * this.bbox.rscale;
      if (offsetX !== 0) target.x += convertToFontUnits(offsetX);
      if (y !== 0) target.y += convertToFontUnits(y);
    }

    /** Gives a glyph the font's own string, which `getGlyphOutline` then need not hash again. */
    override placeChar(
      codePoint: number,
      x: number,
      y: number,
      parent: SvgElement,
      variant = this.variant,
      isBuffered = false,
    ): number {
      const { 2: width, 3: options } = this.getVariantChar(variant, codePoint);
      if (options?.p === undefined) {
        return super.placeChar(codePoint, x, y, parent, variant, isBuffered);
      }
      const fallbackWidth = this.addUtext(x, y, parent, variant);
      const glyph = appendElement(parent, createSvgElement('path', { d: options.p }));
      this.place(x + fallbackWidth, y, glyph);
      return fallbackWidth + width;
    }
  };
}

/** Measures and draws the text of a node of `LEAF_KINDS`. */
function createLeafClass(Base: WrapperClass): WrapperClass {
  return class extends Base {
    private readonly codePoints = this.remapChars(this.unicodeChars(this.getText()));

    override getText(): string {
      return this.node.getProperty(TEXT_PROPERTY) as string;
    }

    protected override getVariant(): void {
      this.variant = this.node.attributes.get('mathvariant') as string;
    }

    protected override getSpace(): void {
      this.getTeXSpacing(false, false);
    }

    protected override computeBBox(bbox: BBox): void {
      const { codePoints, variant } = this;
      const isIdentifier = this.node.kind === 'mi';
      bbox.empty();
      for (let index = 0; index < codePoints.length; index++) {
        const codePoint = codePoints[index]!;
        const { 0: h, 1: d, 2: w, 3: options } = this.getVariantChar(variant, codePoint);
        const size = options?.unknown
          ? this.jax.measureText(String.fromCodePoint(codePoint), variant)
          : { h, d, w };
        bbox.w += size.w;
        if (size.h > bbox.h) bbox.h = size.h;
        if (size.d > bbox.d) bbox.d = size.d;
        if (isIdentifier && options && !options.unknown) {
          // The italic correction of the last letter, and the offsets of an accent on a single one.
          bbox.ic = options.ic ?? 0;
          bbox.dx = options.dx ?? 0;
          bbox.sk = codePoints.length === 1 ? (options.sk ?? 0) : 0;
        }
      }
      bbox.w += bbox.ic;
      bbox.clean();
    }

    override toSVG(parents: SvgElement[]): void {
      const { codePoints, variant } = this;
      const group = this.standardSvgNodes(parents)[0]!;
      let x = 0;
      for (let index = 0; index < codePoints.length; index++) {
        x += this.placeChar(codePoints[index]!, x, 0, group, variant, true);
      }
      this.addUtext(x, 0, group, variant);
    }
  };
}

export class WrapperFactory extends SvgWrapperFactory<SvgElement, unknown, unknown> {
  constructor() {
    super();
    for (const kind of this.getKinds()) {
      const Base = createWrapperClass(this.getNodeClass(kind) as WrapperClass);
      const NodeWrapper = LEAF_KINDS.has(kind) ? createLeafClass(Base) : Base;
      this.setNodeClass(kind, NodeWrapper as ReturnType<this['getNodeClass']>);
    }
  }

  /** The default one spreads its arguments three times a level, which doubles the stack use. */
  override wrap<Result>(node: MmlNode, parent?: Wrapper): Result {
    const NodeWrapper = this.getNodeClass(node.kind) ?? this.getNodeClass(this.defaultKind);
    return new NodeWrapper(this, node, parent) as Result;
  }
}
