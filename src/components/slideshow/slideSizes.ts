import type { BoxFitOptions } from '../../lib/typeset/fitFormulaInBox';
import type { TextVariant } from '../ui/tokens';

interface SlideSizes {
  readonly maxFontSize: number;
  /** Null on a stage that is too low for two formulas. */
  readonly previousFormulaBox: BoxFitOptions | null;
  readonly textVariant: TextVariant;
  readonly gap: number;
}

const MIN_HEIGHT_FOR_TWO_FORMULAS = 280;
const MIN_SIDE_FOR_LARGE_TEXT = 500;

export function createFormulaBox(
  width: number,
  height: number,
  maxFontSize: number,
): BoxFitOptions {
  return { width, height, maxFontSize, minFontSize: maxFontSize / 2 };
}

/** Scales a slide with its stage, so that it fills a projector as it fills a phone. */
export function getSlideSizes(width: number, height: number): SlideSizes {
  const showsPrevious = height >= MIN_HEIGHT_FOR_TWO_FORMULAS;
  const maxFontSize = Math.min(width / 7, height / (showsPrevious ? 5 : 3));
  return {
    maxFontSize,
    previousFormulaBox: showsPrevious
      ? createFormulaBox(width, height / 5, 0.55 * maxFontSize)
      : null,
    textVariant: Math.min(width, height) >= MIN_SIDE_FOR_LARGE_TEXT ? 'title' : 'heading',
    gap: height / 30,
  };
}
