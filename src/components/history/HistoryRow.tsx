import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDiffHighlights } from '../../lib/derivation/diffMarks';
import type { Step } from '../../lib/derivation/model';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import { VerdictBadge } from '../checks/VerdictBadge';
import { Formula } from '../formula/Formula';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { describeStep } from './describeStep';
import { StepConditions } from './StepConditions';
import { UnreadableStep } from './UnreadableStep';

const NUMBER_SIZE = 28;
/** Kept free for "Checked", so that a row keeps its height when its verdict arrives. */
const VERDICT_SIZE = { width: 76, height: 22 };
const FORMULA_SIZES = { fontSize: 22, minFontSize: 17 };
const PREVIOUS_FORMULA_SIZES = { fontSize: 16, minFontSize: 13 };

interface HistoryRowProps {
  step: Step;
  previousStep: Step | undefined;
  isCurrent: boolean;
  width: number;
  onPress: (stepIndex: number) => void;
}

export const HistoryRow = memo(function HistoryRow({
  step,
  previousStep,
  isCurrent,
  width,
  onPress,
}: HistoryRowProps): ReactElement {
  const { colors } = useTheme();
  const expression = getStepExpression(step);
  // Replacing the initial 0 removes nothing that the user wrote.
  const hasRemovals = step.diffRemoved.length > 0 && step.index > 1;
  const previousExpression = hasRemovals && previousStep ? getStepExpression(previousStep) : null;
  const formulaWidth = width - NUMBER_SIZE - spacing.sm - 2 * (spacing.lg + sizes.border);

  return (
    <Touchable
      aria-label={describeStep(step)}
      aria-selected={isCurrent}
      accessibilityHint="Restores this step"
      onPress={() => onPress(step.index)}
      style={[styles.row, { width }]}
    >
      <View
        style={[styles.number, { backgroundColor: colors[isCurrent ? 'accent' : 'surfaceMuted'] }]}
      >
        <Text
          variant={step.index < 100 ? 'captionStrong' : 'toolbar'}
          color={isCurrent ? 'onAccent' : 'text'}
          allowFontScaling={false}
        >
          {step.index}
        </Text>
      </View>
      {/* TalkBack would stop on each formula again, after reading the row's label. */}
      <Card
        importantForAccessibility="no-hide-descendants"
        isSelected={isCurrent}
        style={styles.card}
      >
        <View style={styles.header}>
          <Text variant="heading" style={styles.label}>
            {step.label}
          </Text>
          {step.verdict === null && step.operation.claimsEquivalence ? (
            <View style={styles.pendingVerdict} />
          ) : (
            <VerdictBadge verdict={step.verdict} />
          )}
        </View>
        {previousExpression && (
          <Formula
            {...PREVIOUS_FORMULA_SIZES}
            expression={previousExpression}
            highlights={getDiffHighlights(previousExpression, step.diffRemoved, 'removed')}
            color="textMuted"
            maxWidth={formulaWidth}
          />
        )}
        {expression ? (
          <Formula
            {...FORMULA_SIZES}
            expression={expression}
            highlights={getDiffHighlights(expression, step.diffAdded, 'added')}
            maxWidth={formulaWidth}
          />
        ) : (
          <UnreadableStep source={step.source} />
        )}
        <StepConditions conditions={step.conditions} />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { alignSelf: 'center', flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.md },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  card: { flex: 1, gap: spacing.md, paddingTop: spacing.md },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  pendingVerdict: VERDICT_SIZE,
  label: { flexGrow: 1, flexShrink: 1 },
});
