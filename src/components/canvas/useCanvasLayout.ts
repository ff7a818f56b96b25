import { useMemo } from 'react';
import type { Expression } from '../../lib/expression/expression';
import { fitFormula } from '../../lib/typeset/fitFormula';
import { getDrawnSize, type SizedLayout } from '../../lib/typeset/layout';
import {
  arrangeCanvas,
  CANVAS_MARGIN,
  FONT_SIZES,
  type CanvasArrangement,
  type CanvasContent,
} from './canvasArrangement';
import { useViewport, type ViewportControl } from './useViewport';

interface CanvasLayout extends CanvasArrangement {
  /** At the settled zoom. */
  readonly sized: SizedLayout;
  readonly control: ViewportControl;
}

function fitFormulaOnCanvas(expression: Expression, canvasWidth: number): SizedLayout {
  return fitFormula(expression, { width: canvasWidth - 2 * CANVAS_MARGIN, ...FONT_SIZES });
}

/** Typesets `expression` and positions it. Only a new expression or width typesets again. */
export function useCanvasLayout(
  expression: Expression,
  content: Omit<CanvasContent, 'formula'>,
): CanvasLayout {
  const width = content.canvas.width;
  const { layout, fontSize } = useMemo(
    () => fitFormulaOnCanvas(expression, width),
    [expression, width],
  );
  const arrangement = arrangeCanvas({ ...content, formula: getDrawnSize({ layout, fontSize }) });
  const control = useViewport(arrangement.frame);
  const zoomedFontSize = fontSize * control.settledZoom;
  const sized = useMemo(() => ({ layout, fontSize: zoomedFontSize }), [layout, zoomedFontSize]);
  return { ...arrangement, sized, control };
}
