import ChartSpline from 'lucide-react-native/icons/chart-spline';
import { useState, type ReactElement } from 'react';
import type { OperationTarget } from '../../lib/operations/operation';
import { canPlot } from '../../lib/plot/plotDefinition';
import { getOperationTarget } from '../../services/store/operationTarget';
import { describeTarget } from '../algebra/operationMenu';
import { useStores } from '../app/AppContext';
import { Button } from '../ui/Button';
import { LoadingIndicator } from '../ui/LoadingIndicator';
import { Screen } from '../ui/Screen';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { useGoBack } from '../ui/useGoBack';
import { PlotHeader } from './PlotHeader';
import { PlotView } from './PlotView';
import { usePreparedPlot } from './usePreparedPlot';

interface PlotMessageProps {
  title: string;
  message: string;
  onRetry?: () => void;
}

function PlotMessage({ title, message, onRetry }: PlotMessageProps): ReactElement {
  const returnToEditor = useGoBack();
  return (
    <>
      <PlotHeader />
      <ScrollableEmptyState icon={ChartSpline} title={title} message={message}>
        {onRetry && <Button label="Try again" onPress={onRetry} />}
        <Button label="Back to the formula" variant="secondary" onPress={returnToEditor} />
      </ScrollableEmptyState>
    </>
  );
}

function TargetPlot({ target }: { target: OperationTarget }): ReactElement {
  const { outcome, retry } = usePreparedPlot(target);
  const subtitle = describeTarget(target);
  if (!outcome) {
    return (
      <>
        <PlotHeader subtitle={subtitle} />
        <LoadingIndicator label="Preparing the plot" />
      </>
    );
  }
  if (outcome.status === 'ready') {
    return (
      <PlotView definition={outcome.definition} symbols={target.symbols} subtitle={subtitle} />
    );
  }
  return (
    <PlotMessage
      title="Can’t plot this"
      message={outcome.message}
      onRetry={outcome.reason === 'refused' ? undefined : retry}
    />
  );
}

export function PlotScreen(): ReactElement {
  const { editor } = useStores();
  const [target] = useState(() => getOperationTarget(editor.getState()));

  return (
    <Screen>
      {target && canPlot(target) ? (
        <TargetPlot target={target} />
      ) : (
        <PlotMessage
          title="Nothing to plot"
          message="Write or select a formula with a variable, such as x² − 2."
        />
      )}
    </Screen>
  );
}
