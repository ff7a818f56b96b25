import type { Expression } from '../expression/expression';
import type { SizedLayout } from './layout';
import { typesetExpression } from './typesetExpression';

/** All in points. */
export interface FitOptions {
  readonly width: number;
  readonly maxFontSize: number;
  readonly minFontSize: number;
}

/**
 * Shrinks `expression` to fit `width`, and wraps it once it reaches `minFontSize`. The result is
 * still wider than `width` if it has nowhere to wrap, as a matrix does not.
 */
export function fitFormula(
  expression: Expression,
  { width, maxFontSize, minFontSize }: FitOptions,
): SizedLayout {
  const layout = typesetExpression(expression, { maxWidthEm: width / minFontSize });
  const fittingFontSize = layout.isWrapped ? minFontSize : width / layout.width;
  return { layout, fontSize: Math.max(minFontSize, Math.min(maxFontSize, fittingFontSize)) };
}
