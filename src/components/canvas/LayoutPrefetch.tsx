import { useDeferredValue, useEffect, type ReactElement } from 'react';
import type { Expression } from '../../lib/expression/expression';
import { useEditorStore } from '../app/AppContext';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { fitFormulaOnCanvas } from './useCanvasLayout';

interface LayoutPrefetchProps {
  canvasWidth: number;
}

function CachedLayout({
  expression,
  canvasWidth,
}: LayoutPrefetchProps & { expression: Expression }): null {
  useEffect(() => void fitFormulaOnCanvas(expression, canvasWidth), [expression, canvasWidth]);
  return null;
}

/**
 * Draws nothing. It typesets the result of a button between the press and the release, so that the
 * layout is cached when the edit happens. It is deferred so that the pressed state paints first.
 */
export function LayoutPrefetch({ canvasWidth }: LayoutPrefetchProps): ReactElement | null {
  const expression = useDeferredValue(useEditorStore((state) => state.upcomingExpression));
  if (!expression) return null;
  return (
    <FormulaErrorBoundary expression={expression} fallback={null}>
      <CachedLayout expression={expression} canvasWidth={canvasWidth} />
    </FormulaErrorBoundary>
  );
}
