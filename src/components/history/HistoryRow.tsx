import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDiffHighlights } from '../../lib/diff/diffMarks';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Line } from '../../lib/page/line';
import { getLineDiff } from '../../lib/page/lineDiff';
import { getRemark, getStepLabel } from '../../lib/page/lineText';
import { VerdictBadge } from '../checks/VerdictBadge';
import { Formula } from '../formula/Formula';
import { MathText } from '../formula/MathText';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { radii, sizes, spacing, typography } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { describeStep } from './describeStep';
import { StepConditions } from './StepConditions';
import { UnreadableStep } from './UnreadableStep';

const NUMBER_SIZE = 28;
const FORMULA_SIZES = { fontSize: 22, minFontSize: 17 };
const PREVIOUS_FONT_SIZE = 17;

interface HistoryRowProps {
  line: Line;
  stepNumber: number;
  /** Set on the first step of a problem. */
  heading: string | null;
  isCurrent: boolean;
  /** A line is not judged while it is being typed. */
  isBeingTyped?: boolean;
  width: number;
  onPress: (stepId: string) => void;
}

export const HistoryRow = memo(function HistoryRow({
  line,
  stepNumber,
  heading,
  isCurrent,
  isBeingTyped = false,
  width,
  onPress,
}: HistoryRowProps): ReactElement {
  const { colors } = useTheme();
  const { step, above, verdict } = line;
  const remark = getRemark(line);
  const diff = getLineDiff(line);
  const expression = getStepExpression(step);
  const previousExpression = above && diff.removed.length > 0 && getStepExpression(above.step);
  const formulaWidth = width - NUMBER_SIZE - spacing.sm - 2 * (spacing.lg + sizes.border);

  return (
    <View style={[styles.container, { width }]}>
      {heading !== null && <MathText text={heading} variant="title" style={styles.heading} />}
      <Touchable
        aria-label={describeStep(line, stepNumber)}
        aria-selected={isCurrent}
        accessibilityHint="Restores this step"
        onPress={() => onPress(step.id)}
        style={styles.row}
      >
        <View
          style={[
            styles.number,
            { backgroundColor: colors[isCurrent ? 'accent' : 'surfaceMuted'] },
          ]}
        >
          <Text
            variant={stepNumber < 100 ? 'captionStrong' : 'toolbar'}
            color={isCurrent ? 'onAccent' : 'text'}
            allowFontScaling={false}
          >
            {stepNumber}
          </Text>
        </View>
        {/* TalkBack would stop on each formula again, after reading the row's label. */}
        <Card
          importantForAccessibility="no-hide-descendants"
          isSelected={isCurrent}
          style={styles.card}
        >
          <View style={styles.header}>
            <MathText text={getStepLabel(step)} variant="heading" style={styles.label} />
            <View style={styles.verdict}>
              {!isBeingTyped && <VerdictBadge verdict={verdict} />}
            </View>
          </View>
          {step.note !== null && <MathText text={step.note} />}
          {previousExpression && (
            <Formula
              fontSize={PREVIOUS_FONT_SIZE}
              expression={previousExpression}
              highlights={getDiffHighlights(previousExpression, diff.removed, 'removed')}
              color="textMuted"
              maxWidth={formulaWidth}
            />
          )}
          {expression ? (
            <Formula
              {...FORMULA_SIZES}
              expression={expression}
              highlights={getDiffHighlights(expression, diff.added, 'added')}
              maxWidth={formulaWidth}
            />
          ) : (
            <UnreadableStep source={step.source} />
          )}
          <StepConditions conditions={line.conditions} />
          {remark !== null && <MathText text={remark} variant="caption" color="textMuted" />}
        </Card>
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { alignSelf: 'center', marginTop: spacing.xs, marginBottom: spacing.sm },
  heading: { marginTop: spacing.md, marginBottom: spacing.md },
  row: { flexDirection: 'row', gap: spacing.sm },
  number: {
    width: NUMBER_SIZE,
    height: NUMBER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm + spacing.xxs,
    borderRadius: radii.pill,
  },
  card: { flex: 1, gap: spacing.md, paddingTop: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  // Room for a check mark is always kept, so that the label does not wrap again when it arrives.
  verdict: {
    minWidth: sizes.smallIcon,
    maxWidth: '50%',
    minHeight: typography.heading.lineHeight,
    justifyContent: 'center',
  },
  label: { flex: 1 },
});
