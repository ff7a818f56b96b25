import type { BoxFitOptions } from '../../lib/typeset/fitFormulaInBox';

interface SlideSizes {
  readonly formulaBox: BoxFitOptions;
  readonly previousFormulaBox: BoxFitOptions;
  readonly labelFontSize: number;
  readonly gap: number;
}

const MIN_LABEL_FONT_SIZE = 16;

/** Scales a slide with its stage, so that it fills a projector as it fills a phone. */
export function getSlideSizes(width: number, height: number): SlideSizes {
  const maxFontSize = Math.min(width / 7, height / 5);
  const scaleBox = (fontScale: number, heightFraction: number): BoxFitOptions => ({
    width,
    height: heightFraction * height,
    maxFontSize: fontScale * maxFontSize,
    minFontSize: 0.5 * fontScale * maxFontSize,
  });
  return {
    formulaBox: scaleBox(1, 0.36),
    previousFormulaBox: scaleBox(0.55, 0.19),
    labelFontSize: Math.max(MIN_LABEL_FONT_SIZE, maxFontSize / 4.5),
    gap: height / 15,
  };
}
