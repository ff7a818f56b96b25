import type { Curve } from '../../lib/plot/plotDefinition';
import type { ColorName } from '../ui/tokens';

interface CurveStyle {
  readonly color: ColorName;
  /** The SVG dash pattern, which tells the curves apart without colour. */
  readonly dashes?: readonly number[];
}

export const CURVE_WIDTH = 2.5;

const COLORS = ['curveBlue', 'curveTeal', 'curvePurple', 'curveSlate'] as const;
const DASH_PATTERNS = [undefined, [9, 6], [1, 5], [10, 5, 1, 5], [4, 5]];

/** A boundary is dashed exactly if it is excluded, as in a textbook. */
const BOUNDARY_DASH_PATTERNS = { included: undefined, excluded: [9, 6] };

export function getCurveStyle(curveIndex: number, curve?: Curve): CurveStyle {
  return {
    color: COLORS[curveIndex % COLORS.length] ?? COLORS[0],
    dashes: curve?.boundary
      ? BOUNDARY_DASH_PATTERNS[curve.boundary]
      : DASH_PATTERNS[curveIndex % DASH_PATTERNS.length],
  };
}
