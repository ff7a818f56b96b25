import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakExpression } from '../../lib/speech/speakExpression';
import type { AlgebraOutcome } from '../../services/algebra/algebraTask';
import { BoxedFormula } from '../formula/BoxedFormula';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useSheetLayout } from '../ui/useSheetLayout';
import { useTheme } from '../ui/useTheme';

const RESULT_HEIGHT = 48;
const RESULT_FONT_SIZE = 19;
const RESULT_WIDTH_RATIO = 0.55;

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

/** A transform and its result. The height is the same before and after the result arrives. */
export function PreviewRow({ label, outcome, onPress }: PreviewRowProps): ReactElement {
  const { colors } = useTheme();
  const width = useSheetLayout().width * RESULT_WIDTH_RATIO;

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
      <BoxedFormula
        expression={outcome.replacement}
        width={width}
        height={RESULT_HEIGHT}
        fontSize={RESULT_FONT_SIZE}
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
      <Text
        variant="label"
        color={outcome?.status === 'unchanged' ? 'textMuted' : 'text'}
        style={styles.label}
      >
        {label}
      </Text>
      <View style={[styles.result, { maxWidth: width }]}>{renderResult()}</View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm + spacing.xxs,
    borderBottomWidth: sizes.border,
  },
  label: { flex: 1 },
  result: { height: RESULT_HEIGHT, alignItems: 'flex-end', justifyContent: 'center' },
  skeleton: { width: 2 * sizes.touchTarget, height: spacing.lg, borderRadius: radii.highlight },
});
