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
import { ScreenHeader } from '../ui/ScreenHeader';
import { ScrollableEmptyState } from '../ui/ScrollableEmptyState';
import { useGoBack } from '../ui/useGoBack';
import { PlotView } from './PlotView';
import { usePreparedPlot } from './usePreparedPlot';

interface PlotMessageProps {
  title: string;
  message: string;
  onRetry?: () => void;
  onBack: () => void;
}

function PlotMessage({ title, message, onRetry, onBack }: PlotMessageProps): ReactElement {
  return (
    <ScrollableEmptyState icon={ChartSpline} title={title} message={message}>
      {onRetry && <Button label="Try again" onPress={onRetry} />}
      <Button label="Back to the formula" variant="secondary" onPress={onBack} />
    </ScrollableEmptyState>
  );
}

interface TargetPlotProps {
  target: OperationTarget;
  onBack: () => void;
}

function TargetPlot({ target, onBack }: TargetPlotProps): ReactElement {
  const { outcome, retry } = usePreparedPlot(target);
  if (!outcome) return <LoadingIndicator label="Preparing the plot" />;
  if (outcome.status === 'ready') {
    return <PlotView definition={outcome.definition} symbols={target.symbols} />;
  }
  return (
    <PlotMessage
      title="Can’t plot this"
      message={outcome.message}
      onRetry={outcome.reason === 'refused' ? undefined : retry}
      onBack={onBack}
    />
  );
}

export function PlotScreen(): ReactElement {
  const { editor } = useStores();
  const returnToEditor = useGoBack();
  const [target] = useState(() => getOperationTarget(editor.getState()));

  return (
    <Screen>
      <ScreenHeader
        title="Plot"
        subtitle={target ? describeTarget(target) : undefined}
        onBack={returnToEditor}
      />
      {target && canPlot(target) ? (
        <TargetPlot target={target} onBack={returnToEditor} />
      ) : (
        <PlotMessage
          title="Nothing to plot"
          message="Write or select a formula with a variable, such as x² − 2."
          onBack={returnToEditor}
        />
      )}
    </Screen>
  );
}
