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

/** Typesets `expression` and positions it. Only a new expression or width typesets again. */
export function useCanvasLayout(
  expression: Expression,
  content: Omit<CanvasContent, 'formula'>,
): CanvasLayout {
  const width = content.canvas.width - 2 * CANVAS_MARGIN;
  const { layout, fontSize } = useMemo(
    () => fitFormula(expression, { width, ...FONT_SIZES }),
    [expression, width],
  );
  const arrangement = arrangeCanvas({ ...content, formula: getDrawnSize({ layout, fontSize }) });
  const control = useViewport(arrangement.frame);
  const zoomedFontSize = fontSize * control.settledZoom;
  const sized = useMemo(() => ({ layout, fontSize: zoomedFontSize }), [layout, zoomedFontSize]);
  return { ...arrangement, sized, control };
}
