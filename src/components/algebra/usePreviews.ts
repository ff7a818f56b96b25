import { useEffect } from 'react';
import type { OperationTarget } from '../../lib/operations/operation';
import type { PreviewState } from '../../services/store/previewStore';
import { useAlgebraStore, usePreviewStore, useStores } from '../app/AppContext';

const NO_OUTCOMES: PreviewState['outcomes'] = {};

/** Keeps the previews of `target` computing. Null stops them. */
export function usePreviewScheduler(target: OperationTarget | null): void {
  const { startPreviews, stopPreviews } = useStores().previews.getState();
  const evaluate = useAlgebraStore((state) => !state.isUnevaluated);
  useEffect(() => {
    if (!target) return;
    // The effects of a tap run before its paint, which planning the previews must not delay.
    const timer = setTimeout(() => void startPreviews({ target, evaluate }));
    return () => {
      clearTimeout(timer);
      stopPreviews();
    };
  }, [target, evaluate, startPreviews, stopPreviews]);
}

export function usePreviewOutcomes(target: OperationTarget): PreviewState['outcomes'] {
  return usePreviewStore((state) =>
    state.subject?.target === target ? state.outcomes : NO_OUTCOMES,
  );
}
