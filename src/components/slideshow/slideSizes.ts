import type { BoxFitOptions } from '../../lib/typeset/fitFormulaInBox';

export interface SlideSizes {
  readonly formulaBox: BoxFitOptions;
  readonly previousFormulaBox: BoxFitOptions;
  readonly labelFontSize: number;
  readonly gap: number;
}

const MIN_LABEL_FONT_SIZE = 16;

/** Scales a slide with its stage, so that it fills a projector as it fills a phone. */
export function getSlideSizes(width: number, height: number): SlideSizes {
  const maxFontSize = Math.min(width / 7, height / 4);
  const scaleBox = (fontScale: number, heightFraction: number): BoxFitOptions => ({
    width,
    height: heightFraction * height,
    maxFontSize: fontScale * maxFontSize,
    minFontSize: 0.5 * fontScale * maxFontSize,
  });
  return {
    formulaBox: scaleBox(1, 0.42),
    previousFormulaBox: scaleBox(0.55, 0.22),
    labelFontSize: Math.max(MIN_LABEL_FONT_SIZE, maxFontSize / 3.5),
    gap: height / 20,
  };
}
