import type { Expression } from '../../lib/expression/expression';
import { fitFormulaInBox, type BoxFitOptions } from '../../lib/typeset/fitFormulaInBox';
import { getDrawnSize, type SizedLayout } from '../../lib/typeset/layout';
import type { Size } from '../../utils/geometry';
import { MIN_FORMULA_FONT_SIZE } from '../ui/tokens';

/** The formula's share of the stage's width when the text stands beside it. */
export const FORMULA_COLUMN_RATIO = 0.64;
/** The formula's share of the stage's height when a typical text stands under it. */
const TYPICAL_HEIGHT_RATIO = 0.65;
/** A text that would leave the formula less of the stage's height scrolls instead. */
const MIN_HEIGHT_RATIO = 0.55;
const PREVIOUS_FONT_SCALE = 0.6;
const MAX_PREVIOUS_HEIGHT_RATIO = 0.25;

/** The type grows with the stage, so that a step fills a projector as it fills a phone. */
function createBox(stage: Size, width: number, height: number): BoxFitOptions {
  const maxFontSize = Math.min(stage.width / 6, stage.height / 3.5);
  return { width, height, maxFontSize, minFontSize: maxFontSize / 2.2 };
}

export function getColumnBox(stage: Size): BoxFitOptions {
  return createBox(stage, FORMULA_COLUMN_RATIO * stage.width, stage.height);
}

/** The formula's box when texts that are `textHeight` high in all stand above and under it. */
export function getStackedBox(stage: Size, textHeight: number): BoxFitOptions {
  const height = Math.max(stage.height - textHeight, MIN_HEIGHT_RATIO * stage.height);
  return createBox(stage, stage.width, height);
}

/** Whether `expression` is larger with its text beside it than under it, as a matrix often is. */
export function prefersColumns(expression: Expression, stage: Size): boolean {
  if (stage.width <= stage.height) return false;
  const stackedBox = createBox(stage, stage.width, TYPICAL_HEIGHT_RATIO * stage.height);
  const inColumn = fitFormulaInBox(expression, getColumnBox(stage));
  const stacked = fitFormulaInBox(expression, stackedBox);
  return inColumn.fontSize > stacked.fontSize && !inColumn.layout.isWrapped;
}

/**
 * Fits the previous step's formula into the `freeHeight` that the step's own formula and text
 * leave. Returns null if it would be illegible there.
 */
export function fitPreviousFormula(
  expression: Expression,
  formula: SizedLayout,
  stage: Size,
  freeHeight: number,
): SizedLayout | null {
  const height = Math.min(
    freeHeight - getDrawnSize(formula).height,
    MAX_PREVIOUS_HEIGHT_RATIO * stage.height,
  );
  if (height < MIN_FORMULA_FONT_SIZE) return null;
  const fitted = fitFormulaInBox(expression, {
    width: stage.width,
    height,
    maxFontSize: PREVIOUS_FONT_SCALE * formula.fontSize,
    minFontSize: MIN_FORMULA_FONT_SIZE,
  });
  return fitted.fontSize < MIN_FORMULA_FONT_SIZE || fitted.layout.isWrapped ? null : fitted;
}
