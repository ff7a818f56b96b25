import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { OperationTarget } from '../../lib/operations/operation';
import { listSuggestionCandidates, rankSuggestions } from '../../lib/operations/suggestions';
import { speakExpression } from '../../lib/speech/speakExpression';
import { createPreviewedTask } from '../../services/algebra/algebraTask';
import { useStores } from '../app/AppContext';
import { BoxedFormula } from '../formula/BoxedFormula';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { usePreviewOutcomes } from './usePreviews';

const RESULT_BOX = { width: 220, height: 36, fontSize: 18 };

/** The best few results for the selection, each one tap away. */
export function SuggestionRow({ target }: { target: OperationTarget }): ReactElement | null {
  const { algebra } = useStores();
  const outcomes = usePreviewOutcomes(target);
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
          <Card style={styles.card}>
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {outcome.draft.label}
            </Text>
            <View style={styles.result}>
              <BoxedFormula expression={outcome.replacement} {...RESULT_BOX} />
            </View>
          </Card>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    maxWidth: RESULT_BOX.width + spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.field,
  },
  result: { minHeight: RESULT_BOX.height, justifyContent: 'center', marginVertical: spacing.xxs },
});
