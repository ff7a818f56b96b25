import { useEffect, useState } from 'react';
import type { PreviewState } from '../../services/store/previewStore';
import { useStores } from '../app/AppContext';
import { durations } from '../ui/tokens';

type Outcomes = PreviewState['outcomes'];

/** A tap this soon after the rows have moved was aimed at the row that was there before. */
const REACTION_MS = 400;

type Grouping =
  /** The sheet is sliding in, and the rows follow each outcome. */
  | { readonly phase: 'opening' }
  /** The rows stay until every outcome is known. */
  | { readonly phase: 'waiting'; readonly outcomes: Outcomes }
  /** The rows have just moved, and take no taps. */
  | { readonly phase: 'regrouping'; readonly outcomes: Outcomes }
  | { readonly phase: 'final'; readonly outcomes: Outcomes };

interface GroupingOutcomes {
  /** The outcomes that decide which operations have a row. */
  readonly outcomes: Outcomes;
  readonly isRegrouping: boolean;
  /** Keeps the rows where they are from now on. For the user's first touch. */
  keepRows(): void;
}

/** Moves the rows of the Transform sheet at most once after it has opened, and never under a finger. */
export function useGroupingOutcomes(
  outcomes: Outcomes,
  operationIds: readonly string[],
): GroupingOutcomes {
  const { previews } = useStores();
  const [grouping, setGrouping] = useState<Grouping>({ phase: 'opening' });
  const { phase } = grouping;
  const isComplete = (known: Outcomes): boolean => operationIds.every((id) => id in known);
  if (grouping.phase === 'waiting' && isComplete(outcomes)) {
    setGrouping({ phase: isComplete(grouping.outcomes) ? 'final' : 'regrouping', outcomes });
  }

  useEffect(() => {
    if (phase !== 'opening' && phase !== 'regrouping') return undefined;
    const nextPhase = phase === 'opening' ? 'waiting' : 'final';
    const timer = setTimeout(
      () => setGrouping({ phase: nextPhase, outcomes: previews.getState().outcomes }),
      phase === 'opening' ? durations.medium : REACTION_MS,
    );
    return () => clearTimeout(timer);
  }, [phase, previews]);

  const groupingOutcomes = grouping.phase === 'opening' ? outcomes : grouping.outcomes;
  return {
    outcomes: groupingOutcomes,
    isRegrouping: phase === 'regrouping',
    keepRows: () => setGrouping({ phase: 'final', outcomes: groupingOutcomes }),
  };
}
