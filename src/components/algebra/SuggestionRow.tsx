import Eye from 'lucide-react-native/icons/eye';
import { useMemo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { OperationTarget } from '../../lib/operations/operation';
import { listSuggestionCandidates, rankSuggestions } from '../../lib/operations/suggestions';
import { speakExpression } from '../../lib/speech/speakExpression';
import { createPreviewedTask } from '../../services/algebra/algebraTask';
import { useEditorStore, useStores } from '../app/AppContext';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { ResultPreview } from './ResultPreview';
import { usePreviewOutcomes } from './usePreviews';

const RESULT_HEIGHTS = { height: 36, maxHeight: 56 };
const MAX_RESULT_WIDTH = 360;

/** The best few results for the selection, each one tap away. */
export function SuggestionRow({ target }: { target: OperationTarget }): ReactElement | null {
  const { algebra } = useStores();
  const outcomes = usePreviewOutcomes(target);
  const isPractice = useEditorStore(({ document }) => document.isPractice);
  const [revealedTarget, setRevealedTarget] = useState<OperationTarget | null>(null);
  const maxWidth = Math.min(MAX_RESULT_WIDTH, useWindowDimensions().width - 4 * spacing.lg);
  const hasOutcomes = Object.keys(outcomes).length > 0;
  const candidates = useMemo(
    () => (hasOutcomes ? listSuggestionCandidates(target) : []),
    [hasOutcomes, target],
  );
  const suggestions = rankSuggestions(
    target,
    candidates.flatMap((call) => {
      const outcome = outcomes[call.operationId];
      return outcome?.status === 'changed' ? [{ call, outcome }] : [];
    }),
  );
  if (suggestions.length === 0) return null;
  // Even a label, such as "Add 9 to both sides", would give the next step away.
  if (isPractice && revealedTarget !== target) {
    return (
      <View style={[styles.row, styles.revealRow]}>
        <Button
          label="Show suggestions"
          variant="plain"
          icon={Eye}
          isCompact
          onPress={() => setRevealedTarget(target)}
        />
      </View>
    );
  }

  return (
    <ScrollView
      testID="suggestions"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
    >
      {suggestions.map(({ call, outcome }) => (
        <Touchable
          key={call.operationId}
          aria-label={`${outcome.draft.label}: ${speakExpression(outcome.replacement)}`}
          onPress={() => algebra.getState().runTask(createPreviewedTask(call, target, outcome))}
        >
          <Card style={[styles.card, { maxWidth: maxWidth + spacing.xxl }]}>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {outcome.draft.label}
            </Text>
            <View style={styles.result}>
              <ResultPreview
                expression={outcome.replacement}
                maxWidth={maxWidth}
                {...RESULT_HEIGHTS}
              />
            </View>
          </Card>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  revealRow: { alignItems: 'flex-start' },
  card: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.field,
  },
  result: { marginVertical: spacing.xxs },
});
