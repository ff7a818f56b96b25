import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { listTransforms } from '../../lib/operations/catalog';
import type { OperationDefinition } from '../../lib/operations/operation';
import { isPreviewedTransform } from '../../lib/operations/previewCalls';
import { groupByOutcome } from '../../services/algebra/groupByOutcome';
import type { PreviewState } from '../../services/store/previewStore';
import { useStores } from '../app/AppContext';
import { SheetPanel } from '../ui/Sheet';
import { durations } from '../ui/tokens';
import { CommandGrid } from './CommandGrid';
import {
  createOperationCommands,
  describeTarget,
  listFeaturedCommands,
  type OperationMenuProps,
} from './operationMenu';
import { OperationChips } from './OperationChips';
import { PreviewRow } from './PreviewRow';
import { createPreviewedTask, usePreviewOutcomes } from './usePreviews';

/** Follows `outcomes` while the sheet slides in, then stays fixed so that no row moves. */
function useOpeningOutcomes(outcomes: PreviewState['outcomes']): PreviewState['outcomes'] {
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

export function TransformPanel(props: OperationMenuProps): ReactElement {
  const { target, onRun, onClose } = props;
  const outcomes = usePreviewOutcomes(target);
  const openingOutcomes = useOpeningOutcomes(outcomes);
  const transforms = useMemo(() => listTransforms(target), [target]);

  const previewed = transforms.filter(isPreviewedTransform);
  const { distinct, repeated, unchanged } = groupByOutcome(previewed, openingOutcomes);
  // Rewrites that need a parameter, such as Collect, are used least, so they come last.
  const parameterized = transforms
    .filter((operation) => !previewed.includes(operation))
    .sort(
      (left, right) => Number(left.section === 'rewrite') - Number(right.section === 'rewrite'),
    );

  function applyPreview({ id, label }: OperationDefinition): void {
    onRun(createPreviewedTask({ label, operationId: id, parameters: {} }, outcomes[id]));
  }

  return (
    <SheetPanel title="Transform" subtitle={describeTarget(target)} height="tall" onClose={onClose}>
      <CommandGrid commands={listFeaturedCommands(props)} />
      {distinct.map((operation) => (
        <PreviewRow
          key={operation.id}
          label={operation.label}
          outcome={outcomes[operation.id]}
          onPress={() => applyPreview(operation)}
        />
      ))}
      <CommandGrid
        title="Calculus and solving"
        commands={createOperationCommands(parameterized, props)}
      />
      <OperationChips title="Same result as above" operations={repeated} onPress={applyPreview} />
      <OperationChips title="No change here" operations={unchanged} onPress={applyPreview} />
    </SheetPanel>
  );
}
