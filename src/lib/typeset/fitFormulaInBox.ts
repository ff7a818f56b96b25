import type { Expression } from '../expression/expression';
import { fitFormula, type FitOptions } from './fitFormula';
import type { SizedLayout } from './layout';

export interface BoxFitOptions extends FitOptions {
  readonly height: number;
}

/** Like `fitFormula`, for a view that cannot scroll: it goes below `minFontSize` if it must. */
export function fitFormulaInBox(expression: Expression, options: BoxFitOptions): SizedLayout {
  const { width, height } = options;
  let fitted = fitFormula(expression, options);
  const heightRatio = height / (fitted.layout.height * fitted.fontSize);
  if (fitted.layout.isWrapped && heightRatio < 1) {
    // Smaller type also needs fewer lines, so the height falls with the square of the size.
    const minFontSize = fitted.fontSize * Math.sqrt(heightRatio);
    fitted = fitFormula(expression, { ...options, minFontSize });
  }
  const { layout, fontSize } = fitted;
  return { layout, fontSize: Math.min(fontSize, width / layout.width, height / layout.height) };
}
