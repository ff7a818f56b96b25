import { doBoxesIntersect, uniteBoxes, type Box } from '../../utils/geometry';
import type { Expression } from '../expression/expression';
import { getChildPath, getParentPath, type Path } from '../expression/path';
import { listPaintLayers, type PaintLayer } from '../typeset/highlights';
import { FONT_UNITS_PER_EM, type FormulaLayout, type Glyph } from '../typeset/layout';
import { getDiffHighlights } from './diffMarks';
import type { NodeMatch } from './diffNode';
import { diffTrees } from './diffTrees';

/**
 * `kept` glyphs slide. `removed` and `added` ones fade in their highlights, and `addedPlain` is the
 * added glyphs without theirs. `leaving` and `entering` ones are unchanged but cannot slide, as a
 * bracket that grew cannot, so they cross-fade.
 */
export type TransitionRole = 'kept' | 'removed' | 'added' | 'addedPlain' | 'leaving' | 'entering';

/** Glyphs that animate together: the previous layout's if they fade out, else the next one's. */
export interface TransitionPart {
  readonly role: TransitionRole;
  readonly layers: readonly PaintLayer[];
  readonly bounds: Box;
  /** In em: the glyphs' position in the next layout minus their position in the previous one. */
  readonly shift: { readonly x: number; readonly y: number };
}

interface TypesetFormula {
  readonly expression: Expression;
  readonly layout: FormulaLayout;
}

interface Slide {
  readonly shift: TransitionPart['shift'];
  readonly previousGlyphs: Glyph[];
  readonly nextGlyphs: Glyph[];
}

/** Each slide is a native view. The glyphs of any further slides cross-fade. */
const MAX_SLIDE_COUNT = 12;

/** In font units: shifts that differ by rounding alone share a slide. */
const SHIFT_TOLERANCE = 20;

const NO_SHIFT = { x: 0, y: 0 };

/** An operator follows the child that it precedes; any other glyph follows its own node. */
function getAnchorPath({ path, operatorIndex }: Glyph): Path {
  return operatorIndex === null ? path : getChildPath(path, operatorIndex);
}

function getGlyphKey(glyph: Glyph, anchorPath: Path): string {
  return `${anchorPath} ${glyph.operatorIndex === null}`;
}

function findPreviousPath(matches: ReadonlyMap<Path, NodeMatch>, nextPath: Path): Path | null {
  for (let path: Path | null = nextPath; path !== null; path = getParentPath(path)) {
    const match = matches.get(path);
    if (!match) continue;
    if (path === nextPath) return match.previousPath;
    if (!match.isIdentical) return null;
    const relativePath = path === '' ? nextPath : nextPath.slice(path.length + 1);
    return match.previousPath === '' ? relativePath : `${match.previousPath}.${relativePath}`;
  }
  return null;
}

/** Maps each glyph of `next` that `previous` draws too to the glyph of `previous`. */
function pairGlyphs(
  previous: FormulaLayout,
  next: FormulaLayout,
  matches: NodeMatch[],
): Map<Glyph, Glyph> {
  const matchesByNextPath = new Map(matches.map((match) => [match.nextPath, match]));
  const candidatesByKey = new Map<string, Glyph[]>();
  for (const glyph of previous.glyphs) {
    const key = getGlyphKey(glyph, getAnchorPath(glyph));
    const candidates = candidatesByKey.get(key) ?? [];
    candidates.push(glyph);
    candidatesByKey.set(key, candidates);
  }

  const pairs = new Map<Glyph, Glyph>();
  for (const glyph of next.glyphs) {
    const previousPath = findPreviousPath(matchesByNextPath, getAnchorPath(glyph));
    if (previousPath === null) continue;
    const candidates = candidatesByKey.get(getGlyphKey(glyph, previousPath)) ?? [];
    const index = candidates.findIndex((candidate) => candidate.outline === glyph.outline);
    const [previousGlyph] = index === -1 ? [] : candidates.splice(index, 1);
    if (previousGlyph) pairs.set(glyph, previousGlyph);
  }
  return pairs;
}

/** Groups the glyphs that both layouts draw by their shift, largest group first. */
function listSlides(previous: FormulaLayout, next: FormulaLayout, matches: NodeMatch[]): Slide[] {
  const pairs = pairGlyphs(previous, next, matches);
  const newGlyphs = next.glyphs.filter((glyph) => !pairs.has(glyph));
  const newPaths = new Set(newGlyphs.map(({ path }) => path));
  // The corners of a bracket whose middle piece changed would come apart from it as they slide.
  const isPieceOfNewShape = ({ path, box }: Glyph): boolean =>
    newPaths.has(path) &&
    newGlyphs.some((glyph) => glyph.path === path && doBoxesIntersect(glyph.box, box));

  const slides = new Map<string, Slide>();
  for (const [glyph, previousGlyph] of pairs) {
    if (isPieceOfNewShape(glyph)) continue;
    const x = glyph.origin.x - previousGlyph.origin.x;
    const y = glyph.origin.y - previousGlyph.origin.y;
    const key = `${Math.round(x / SHIFT_TOLERANCE)} ${Math.round(y / SHIFT_TOLERANCE)}`;
    const shift = { x: x / FONT_UNITS_PER_EM, y: y / FONT_UNITS_PER_EM };
    const slide = slides.get(key) ?? { shift, previousGlyphs: [], nextGlyphs: [] };
    slide.previousGlyphs.push(previousGlyph);
    slide.nextGlyphs.push(glyph);
    slides.set(key, slide);
  }
  return [...slides.values()]
    .sort((first, second) => second.nextGlyphs.length - first.nextGlyphs.length)
    .slice(0, MAX_SLIDE_COUNT);
}

function createPart(role: TransitionRole, layer: PaintLayer, shift = NO_SHIFT): TransitionPart[] {
  const boxes = [...layer.boxes, ...layer.glyphs.map((glyph) => glyph.box)];
  if (boxes.length === 0) return [];
  return [{ role, layers: [layer], bounds: boxes.reduce(uniteBoxes), shift }];
}

function createPlainLayer(glyphs: readonly Glyph[]): PaintLayer {
  return { tone: null, glyphs, boxes: [] };
}

/** Splits the change from `previous` to `next` into a few parts, in painting order. */
export function planTransition(previous: TypesetFormula, next: TypesetFormula): TransitionPart[] {
  const { removed, added, matches } = diffTrees(previous.expression, next.expression);
  const slides = listSlides(previous.layout, next.layout, matches);
  const slidingGlyphs = new Set(
    slides.flatMap((slide) => [...slide.previousGlyphs, ...slide.nextGlyphs]),
  );
  const listFadingGlyphs = (layer: PaintLayer): Glyph[] =>
    layer.glyphs.filter((glyph) => !slidingGlyphs.has(glyph));

  const removedHighlights = getDiffHighlights(previous.expression, removed, 'removed');
  const outgoingParts = listPaintLayers(previous.layout, removedHighlights).flatMap((layer) =>
    createPart(layer.tone ? 'removed' : 'leaving', { ...layer, glyphs: listFadingGlyphs(layer) }),
  );
  const slidingParts = slides.flatMap(({ nextGlyphs, shift }) =>
    createPart('kept', createPlainLayer(nextGlyphs), shift),
  );
  const addedHighlights = getDiffHighlights(next.expression, added, 'added');
  const incomingParts = listPaintLayers(next.layout, addedHighlights).flatMap((layer) => {
    const plainLayer = createPlainLayer(listFadingGlyphs(layer));
    if (!layer.tone) return createPart('entering', plainLayer);
    return [...createPart('addedPlain', plainLayer), ...createPart('added', layer)];
  });
  const parts = [...outgoingParts, ...incomingParts, ...slidingParts];
  // A highlight's fill can lie behind plain glyphs, as a new root's does behind its radicand.
  const isHighlighted = ({ role }: TransitionPart): boolean =>
    role === 'removed' || role === 'added';
  return [...parts.filter(isHighlighted), ...parts.filter((part) => !isHighlighted(part))];
}
