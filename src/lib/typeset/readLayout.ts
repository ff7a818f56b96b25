import { uniteBoxes, type Box } from '../../utils/geometry';
import type { Path } from '../expression/path';
import { FONT_UNITS_PER_EM, type FormulaLayout, type Glyph, type OperatorBox } from './layout';
import { FRAGMENT_ATTRIBUTE, MARK_ATTRIBUTE, type RenderedSvg, type SvgElement } from './mathjax';
import type { MathmlNode } from './mathml';
import { convertToEm, readShape, readViewBox } from './svgShapes';
import { appendTransform, type Transform } from './svgTransform';

/** A token's box spans at least this, in font units, so that `x`, `2` and `−` highlight alike. */
const MIN_ASCENT = 700;
const MIN_DESCENT = 100;

const TOKEN_TAGS: ReadonlySet<string> = new Set(['mi', 'mn', 'mo', 'mtext']);

interface LayoutDraft {
  readonly markedNodes: readonly MathmlNode[];
  readonly fragments: readonly SvgElement[];
  readonly glyphs: Glyph[];
  readonly nodeBoxes: Map<Path, Box[]>;
  readonly operators: OperatorBox[];
  isWrapped: boolean;
}

function extendToLineHeight(inkBox: Box, { y, scaleX: scale }: Transform): Box {
  const height = (MIN_ASCENT + MIN_DESCENT) * scale;
  const strut = convertToEm(inkBox.x * FONT_UNITS_PER_EM, y - MIN_ASCENT * scale, 0, height);
  return uniteBoxes(inkBox, strut);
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
): Box | null {
  const { attributes } = group;
  const transform = appendTransform(parentTransform, attributes.transform);
  const fragmentIndex: string | undefined = attributes[FRAGMENT_ATTRIBUTE];
  const fragment = fragmentIndex !== undefined && draft.fragments[Number(fragmentIndex)];
  if (fragment)
    return readGroup(draft, fragment, { ...transform, scaleX: 1, scaleY: 1 }, parentPath);

  const mark: string | undefined = attributes[MARK_ATTRIBUTE];
  const node = mark === undefined ? undefined : draft.markedNodes[Number(mark)];
  const path = node?.path ?? parentPath;
  const operatorIndex = node?.operator?.index ?? null;
  if (attributes['data-mjx-linebox']) draft.isWrapped = true;

  let box: Box | null = null;
  for (const child of group.children as SvgElement[]) {
    let childBox: Box | null = null;
    if (child.kind === 'g') {
      childBox = readGroup(draft, child, transform, path);
    } else {
      const shape = readShape(child, appendTransform(transform, child.attributes.transform));
      if (shape) draft.glyphs.push({ ...shape, path, operatorIndex });
      childBox = shape && shape.box;
    }
    if (childBox) box = box ? uniteBoxes(box, childBox) : childBox;
  }

  if (box && TOKEN_TAGS.has(attributes['data-mml-node'])) box = extendToLineHeight(box, transform);
  if (node && box) recordBoxes(draft, node, box);
  return box;
}

/** Converts MathJax's SVG to absolute glyphs, with boxes for the nodes that it draws. */
export function readLayout({ svg, markedNodes, fragments }: RenderedSvg): FormulaLayout {
  const viewBox = readViewBox(svg);
  const ascent = Math.max(-viewBox.y, MIN_ASCENT);
  const descent = Math.max(viewBox.y + viewBox.height, MIN_DESCENT);
  const draft: LayoutDraft = {
    markedNodes,
    fragments,
    glyphs: [],
    nodeBoxes: new Map(),
    operators: [],
    isWrapped: false,
  };
  readGroup(draft, svg, { x: 0, y: ascent, scaleX: 1, scaleY: 1 }, '');

  const { glyphs, nodeBoxes, operators, isWrapped } = draft;
  return {
    width: viewBox.width / FONT_UNITS_PER_EM,
    height: (ascent + descent) / FONT_UNITS_PER_EM,
    baseline: ascent / FONT_UNITS_PER_EM,
    isWrapped,
    glyphs,
    nodeBoxes,
    operators,
  };
}
