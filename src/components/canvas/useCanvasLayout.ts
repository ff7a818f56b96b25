import { useMemo, useState } from 'react';
import { clampZoom, type FormulaFrame } from '../../lib/edits/viewport';
import type { Expression } from '../../lib/expression/expression';
import { getDrawnSize, type SizedLayout } from '../../lib/typeset/layout';
import { EQUALS_SIGN_WIDTH_EM } from '../formula/equalsSignLayout';
import {
  CANVAS_OVERLAP,
  CANVAS_PADDING,
  fitFormulaOnCanvas,
  MIN_FORMULA_HEIGHT,
  type CanvasBounds,
} from './canvasMetrics';
import { useViewport, type ViewportControl } from './useViewport';

interface CanvasLayout {
  /** At the settled zoom. */
  readonly sized: SizedLayout;
  readonly frame: FormulaFrame;
  readonly canvasHeight: number;
  readonly control: ViewportControl;
}

/** Typesets `expression`, and makes the canvas as tall as it, within `bounds`. */
export function useCanvasLayout(
  expression: Expression,
  bounds: CanvasBounds,
  hasEqualsSign: boolean,
): CanvasLayout {
  const { layout, fontSize } = useMemo(
    () => fitFormulaOnCanvas(expression, bounds, hasEqualsSign),
    [expression, bounds, hasEqualsSign],
  );
  const size = getDrawnSize({ layout, fontSize });
  const [pinchedZoom, setPinchedZoom] = useState(1);
  const settledZoom = clampZoom(size, pinchedZoom);

  const paddingHeight = CANVAS_PADDING.top + CANVAS_PADDING.bottom;
  const fittingHeight = Math.min(size.height * settledZoom, bounds.maxHeight - paddingHeight);
  const x = bounds.indent + (hasEqualsSign ? EQUALS_SIGN_WIDTH_EM * fontSize : 0);
  const area = {
    x,
    y: CANVAS_OVERLAP + CANVAS_PADDING.top,
    width: bounds.width - x - CANVAS_PADDING.right,
    height: Math.ceil(Math.max(fittingHeight, MIN_FORMULA_HEIGHT)),
  };
  const frame = { ...size, area };
  const control = useViewport(frame, settledZoom, setPinchedZoom);
  const zoomedFontSize = fontSize * settledZoom;
  const sized = useMemo(() => ({ layout, fontSize: zoomedFontSize }), [layout, zoomedFontSize]);
  return { sized, frame, canvasHeight: CANVAS_OVERLAP + area.height + paddingHeight, control };
}
