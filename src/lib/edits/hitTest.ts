import { findMinimum } from '../../utils/findMinimum';
import { getBoxCenter, getDistance, getDistanceToBox, type Point } from '../../utils/geometry';
import type { Expression } from '../expression/expression';
import { getNode, type Path } from '../expression/path';
import type { FormulaLayout, Glyph, OperatorBox } from '../typeset/layout';
import { getSelectablePath } from './navigation';
import type { OperatorPosition } from './operators';

type TapTarget =
  | { readonly kind: 'node'; readonly path: Path }
  | { readonly kind: 'operator'; readonly position: OperatorPosition };

/** These distances are in points on screen, because a finger does not shrink with the formula. */
const GLYPH_CENTER_RADIUS = 8;
const INVISIBLE_PRODUCT_RADIUS = 3;
const NEAR_MISS_DISTANCE = 28;

/** Among glyphs whose boxes overlap, as a radical's and its radicand's do, the nearer centre is used. */
const CENTER_DISTANCE_WEIGHT = 0.01;

/**
 * The target of a tap at `point`, in em. `fontSize` is the size on screen, zoom included. Returns
 * null for a tap on empty canvas.
 */
export function findTapTarget(
  root: Expression,
  layout: FormulaLayout,
  fontSize: number,
  point: Point,
): TapTarget | null {
  const getCenterDistance = (glyph: Glyph): number => getDistance(point, getBoxCenter(glyph.box));
  const centeredGlyph = findMinimum(layout.glyphs, getCenterDistance);
  if (centeredGlyph && getCenterDistance(centeredGlyph) * fontSize <= GLYPH_CENTER_RADIUS) {
    return getGlyphTarget(root, centeredGlyph);
  }

  const product = layout.operators.find(
    (operator) =>
      getDistanceToBox(point, operator.box) * fontSize <= INVISIBLE_PRODUCT_RADIUS &&
      isProductOperator(root, operator),
  );
  if (product) return { kind: 'operator', position: { path: product.path, index: product.index } };

  const nearestGlyph = findMinimum(
    layout.glyphs,
    (glyph) =>
      getDistanceToBox(point, glyph.box) + CENTER_DISTANCE_WEIGHT * getCenterDistance(glyph),
  );
  const isNearMiss =
    nearestGlyph && getDistanceToBox(point, nearestGlyph.box) * fontSize <= NEAR_MISS_DISTANCE;
  return isNearMiss ? getGlyphTarget(root, nearestGlyph) : null;
}

export function getGlyphTarget(root: Expression, { path, operatorIndex }: Glyph): TapTarget {
  return operatorIndex === null
    ? { kind: 'node', path: getSelectablePath(root, path) }
    : { kind: 'operator', position: { path, index: operatorIndex } };
}

function isProductOperator(root: Expression, { path }: OperatorBox): boolean {
  return getNode(root, path).kind === 'product';
}
