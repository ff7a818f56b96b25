import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakExpression } from '../../lib/speech/speakExpression';
import type { AlgebraOutcome } from '../../services/algebra/algebraTask';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useSheetLayout } from '../ui/useSheetLayout';
import { useTheme } from '../ui/useTheme';
import { ResultPreview } from './ResultPreview';

const RESULT_HEIGHT = 40;
const MAX_RESULT_HEIGHT = 96;

interface PreviewRowProps {
  label: string;
  /** Undefined while it is being computed. */
  outcome: AlgebraOutcome | undefined;
  onPress: () => void;
}

function describeOutcome(outcome: AlgebraOutcome): string {
  if (outcome.status === 'changed') return speakExpression(outcome.replacement);
  if (outcome.status !== 'failed') return 'No change';
  return outcome.reason === 'refused' ? 'Not possible here' : 'Tap to compute';
}

/** A transform and its result. Only a result of several lines changes the height as it arrives. */
export function PreviewRow({ label, outcome, onPress }: PreviewRowProps): ReactElement {
  const { colors } = useTheme();
  const width = useSheetLayout().width - 2 * spacing.lg;

  function renderResult(): ReactElement {
    if (!outcome) {
      return <View style={[styles.skeleton, { backgroundColor: colors.surfaceMuted }]} />;
    }
    if (outcome.status !== 'changed') {
      return (
        <Text variant="caption" color="textMuted">
          {describeOutcome(outcome)}
        </Text>
      );
    }
    return (
      <ResultPreview
        expression={outcome.replacement}
        maxWidth={width}
        height={RESULT_HEIGHT}
        maxHeight={MAX_RESULT_HEIGHT}
      />
    );
  }

  return (
    <Touchable
      aria-label={outcome ? `${label}: ${describeOutcome(outcome)}` : label}
      aria-busy={!outcome}
      onPress={onPress}
      style={[styles.row, { borderBottomColor: colors.border }]}
    >
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <View style={styles.result}>{renderResult()}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingVertical: spacing.sm, borderBottomWidth: sizes.border },
  result: { minHeight: RESULT_HEIGHT, justifyContent: 'center' },
  skeleton: { width: 2 * sizes.touchTarget, height: spacing.lg, borderRadius: radii.highlight },
});
