import { useEffect, useState } from 'react';
import type { PreviewState } from '../../services/store/previewStore';
import { useStores } from '../app/AppContext';
import { durations } from '../ui/tokens';

/** Follows `outcomes` while the sheet slides in, then stays fixed so that no row moves. */
export function useOpeningOutcomes(outcomes: PreviewState['outcomes']): PreviewState['outcomes'] {
  const { previews } = useStores();
  const [fixedOutcomes, setFixedOutcomes] = useState<PreviewState['outcomes'] | null>(null);
  useEffect(() => {
    const timer = setTimeout(
      () => setFixedOutcomes(previews.getState().outcomes),
      durations.medium,
    );
    return () => clearTimeout(timer);
  }, [previews]);
  return fixedOutcomes ?? outcomes;
}
