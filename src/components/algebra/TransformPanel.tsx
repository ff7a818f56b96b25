import Eye from 'lucide-react-native/icons/eye';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { listTransforms } from '../../lib/operations/catalog';
import type { OperationDefinition } from '../../lib/operations/operation';
import { isPreviewedTransform } from '../../lib/operations/previewCalls';
import { createPreviewedTask } from '../../services/algebra/algebraTask';
import { groupByOutcome } from '../../services/algebra/groupByOutcome';
import { useEditorStore } from '../app/AppContext';
import { SheetPanel } from '../ui/SheetPanel';
import { CommandGrid } from './CommandGrid';
import {
  createOperationCommands,
  describeTarget,
  isFeatured,
  listFeaturedCommands,
  type OperationMenuProps,
} from './operationMenu';
import { OperationChips } from './OperationChips';
import { PreviewRow } from './PreviewRow';
import { useGroupingOutcomes } from './useGroupingOutcomes';
import { usePreviewOutcomes } from './usePreviews';

export function TransformPanel(props: OperationMenuProps): ReactElement {
  const { target, onRun, onClose } = props;
  const outcomes = usePreviewOutcomes(target);
  const isPractice = useEditorStore(({ document }) => document.isPractice);
  const [showsResults, setShowsResults] = useState(!isPractice);
  const transforms = useMemo(() => listTransforms(target), [target]);

  const previewed = transforms.filter(isPreviewedTransform);
  const grouping = useGroupingOutcomes(
    outcomes,
    previewed.map(({ id }) => id),
  );
  const { distinct, repeated, refused } = groupByOutcome(previewed, grouping.outcomes);
  // Rewrites that need a parameter, such as Collect, are used least, so they come last.
  const parameterized = transforms
    .filter((operation) => !previewed.includes(operation) && !isFeatured(operation, target))
    .sort(
      (left, right) => Number(left.section === 'rewrite') - Number(right.section === 'rewrite'),
    );

  function applyPreview({ id, label }: OperationDefinition): void {
    onRun(createPreviewedTask({ label, operationId: id, parameters: {} }, target, outcomes[id]));
  }

  const panelProps = { title: 'Transform', subtitle: describeTarget(target), onClose };
  if (!showsResults) {
    const reveal = { label: 'Show results', icon: Eye, onPress: () => setShowsResults(true) };
    return (
      <SheetPanel {...panelProps} height="tall">
        <CommandGrid commands={[...listFeaturedCommands(transforms, props), reveal]} />
        <CommandGrid title="Rewrite" commands={createOperationCommands(previewed, props)} />
        <CommandGrid title="More" commands={createOperationCommands(parameterized, props)} />
      </SheetPanel>
    );
  }
  return (
    <SheetPanel {...panelProps} height="tall">
      <CommandGrid commands={listFeaturedCommands(transforms, props)} />
      <View
        testID="transform-results"
        onTouchStart={grouping.keepRows}
        style={grouping.isRegrouping && styles.inert}
      >
        {distinct.map((operation) => (
          <PreviewRow
            key={operation.id}
            label={operation.label}
            outcome={outcomes[operation.id]}
            onPress={() => applyPreview(operation)}
          />
        ))}
        <CommandGrid title="More" commands={createOperationCommands(parameterized, props)} />
        <OperationChips title="Same result as above" operations={repeated} onPress={applyPreview} />
        <OperationChips
          title="Tap to see why these have no result"
          operations={refused}
          onPress={applyPreview}
        />
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({ inert: { pointerEvents: 'none' } });
