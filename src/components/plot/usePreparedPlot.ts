import { useEffect, useState } from 'react';
import type { OperationTarget } from '../../lib/operations/operation';
import { preparePlot, type PlotOutcome } from '../../services/plot/preparePlot';
import { useServices } from '../app/AppContext';

interface PreparedPlot {
  /** Null while the plot is being prepared. */
  readonly outcome: PlotOutcome | null;
  retry(): void;
}

export function usePreparedPlot(target: OperationTarget): PreparedPlot {
  const { engine } = useServices();
  const [outcome, setOutcome] = useState<PlotOutcome | null>(null);
  const isPending = outcome === null;

  useEffect(() => {
    if (!isPending) return;
    const controller = new AbortController();
    void preparePlot(engine, target, controller.signal).then((result) => {
      if (!controller.signal.aborted) setOutcome(result);
    });
    return () => controller.abort();
  }, [engine, target, isPending]);

  return {
    outcome,
    retry() {
      if (engine.status.getState().state === 'failed') engine.retry();
      setOutcome(null);
    },
  };
}
