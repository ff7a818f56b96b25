import { uniteBoxes, type Box } from '../../utils/geometry';
import type { Path } from '../expression/path';
import { FONT_UNITS_PER_EM, type FormulaLayout, type Glyph, type OperatorBox } from './layout';
import type { RenderedSvg } from './mathjax';
import type { MathmlNode } from './mathml';
import type { SvgElement } from './svgElement';
import { readShape } from './svgShapes';
import { appendTransform, type Transform } from './svgTransform';

/** A token's box spans at least this, in font units, so that `x`, `2` and `−` highlight alike. */
const MIN_ASCENT = 700;
const MIN_DESCENT = 100;

interface LayoutDraft extends Pick<RenderedSvg, 'markedNodes' | 'fragments'> {
  readonly glyphs: Glyph[];
  readonly nodeBoxes: Map<Path, Box[]>;
  readonly operators: OperatorBox[];
  isWrapped: boolean;
}

/** The transform of a drawing whose baseline starts at (`x`, `y`). MathJax's y axis points up. */
function createOrigin(x: number, y: number): Transform {
  return { x, y, scaleX: 1, scaleY: -1 };
}

function extendToLineHeight(inkBox: Box, { y: baseline, scaleX: scale }: Transform): Box {
  const top = Math.min(inkBox.y, (baseline - MIN_ASCENT * scale) / FONT_UNITS_PER_EM);
  const bottom = Math.max(
    inkBox.y + inkBox.height,
    (baseline + MIN_DESCENT * scale) / FONT_UNITS_PER_EM,
  );
  return { x: inkBox.x, y: top, width: inkBox.width, height: bottom - top };
}

function recordBoxes(draft: LayoutDraft, { tag, path, operator }: MathmlNode, box: Box): void {
  if (path !== undefined) {
    const boxes = draft.nodeBoxes.get(path);
    if (boxes) boxes.push(box);
    else draft.nodeBoxes.set(path, [box]);
  }
  if (operator) {
    // MathJax draws a fraction's bar last.
    const barBox = tag === 'mfrac' ? draft.glyphs.at(-1)?.box : undefined;
    draft.operators.push({ ...operator, box: barBox ?? box });
  }
}

/** Records the glyphs and boxes under `group`, and returns the group's own box. */
function readGroup(
  draft: LayoutDraft,
  group: SvgElement,
  parentTransform: Transform,
  parentPath: Path,
): Box | undefined {
  const { node, children } = group;
  const transform = appendTransform(parentTransform, group);
  const fragment = node && draft.fragments.get(node);
  if (fragment)
    return readGroup(draft, fragment, createOrigin(transform.x, transform.y), parentPath);

  const mathml = node ? draft.markedNodes.get(node) : undefined;
  const path = mathml?.path ?? parentPath;
  const operatorIndex = mathml?.operator?.index ?? null;
  if (group.attributes['data-mjx-linebox']) draft.isWrapped = true;

  let box: Box | undefined;
  for (let index = 0; index < children.length; index++) {
    const child = children[index] as SvgElement;
    let childBox: Box | undefined;
    if (child.kind === 'g') {
      childBox = readGroup(draft, child, transform, path);
    } else {
      const shape = readShape(child, appendTransform(transform, child));
      if (shape) {
        const { outline, origin, fallbackText } = shape;
        childBox = shape.box;
        draft.glyphs.push({ outline, origin, fallbackText, box: childBox, path, operatorIndex });
      }
    }
    if (childBox) box = box ? uniteBoxes(box, childBox) : childBox;
  }

  if (box && node?.isToken) box = extendToLineHeight(box, transform);
  if (mathml && box) recordBoxes(draft, mathml, box);
  return box;
}

/** Converts MathJax's SVG to absolute glyphs, with boxes for the nodes that it draws. */
export function readLayout({ svg, bounds, markedNodes, fragments }: RenderedSvg): FormulaLayout {
  const ascent = Math.max(-bounds.y, MIN_ASCENT);
  const descent = Math.max(bounds.y + bounds.height, MIN_DESCENT);
  const draft: LayoutDraft = {
    markedNodes,
    fragments,
    glyphs: [],
    nodeBoxes: new Map(),
    operators: [],
    isWrapped: false,
  };
  readGroup(draft, svg, createOrigin(0, ascent), '');

  const { glyphs, nodeBoxes, operators, isWrapped } = draft;
  return {
    width: bounds.width / FONT_UNITS_PER_EM,
    height: (ascent + descent) / FONT_UNITS_PER_EM,
    baseline: ascent / FONT_UNITS_PER_EM,
    isWrapped,
    glyphs,
    nodeBoxes,
    operators,
  };
}
