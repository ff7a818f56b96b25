import type { ColorName } from '../ui/tokens';

interface CurveStyle {
  readonly color: ColorName;
  /** The SVG dash pattern, which tells the curves apart without colour. */
  readonly dashes?: readonly number[];
}

export const CURVE_WIDTH = 2.5;

const COLORS = ['curveBlue', 'curveOrange', 'curvePurple', 'curveSlate'] as const;
const DASH_PATTERNS = [undefined, [9, 6], [1, 5], [10, 5, 1, 5], [4, 5]];

export function getCurveStyle(curveIndex: number): CurveStyle {
  return {
    color: COLORS[curveIndex % COLORS.length] ?? COLORS[0],
    dashes: DASH_PATTERNS[curveIndex % DASH_PATTERNS.length],
  };
}
