import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Line } from '../../lib/page/line';
import { getLineDiff } from '../../lib/page/lineDiff';
import { getStepLabel } from '../../lib/page/lineText';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { StepConditions } from '../history/StepConditions';
import { UnreadableStep } from '../history/UnreadableStep';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { SlideFormula } from './SlideFormula';
import { getSlideSizes } from './slideSizes';

interface SlideProps {
  line: Line;
  isAnimated: boolean;
  width: number;
  height: number;
}

/** The label stays at one height on every slide, with the previous formula above it. */
export const Slide = memo(function Slide({
  line,
  isAnimated,
  width,
  height,
}: SlideProps): ReactElement {
  const { colors } = useTheme();
  const { formulaBox, previousFormulaBox, labelFontSize, gap } = useMemo(
    () => getSlideSizes(width, height),
    [width, height],
  );
  const { step, above } = line;
  const diff = getLineDiff(line);
  const expression = getStepExpression(step);
  const previousExpression = above && getStepExpression(above.step);
  const unreadableStep = <UnreadableStep source={step.source} />;
  const labelPadding = { paddingHorizontal: labelFontSize, paddingVertical: labelFontSize / 4 };

  return (
    <View importantForAccessibility="no-hide-descendants" style={[styles.slide, { gap }]}>
      <View style={[styles.upperPart, { gap }]}>
        {previousExpression && (
          <FormulaErrorBoundary expression={previousExpression} fallback={null}>
            <SlideFormula
              expression={previousExpression}
              marks={diff.removed}
              tone="removed"
              box={previousFormulaBox}
            />
          </FormulaErrorBoundary>
        )}
        <View style={[styles.label, labelPadding, { backgroundColor: colors.surfaceMuted }]}>
          {above && (
            <View>
              <ArrowDown size={labelFontSize} color={colors.text} />
            </View>
          )}
          <Text
            variant="heading"
            numberOfLines={2}
            allowFontScaling={false}
            style={[styles.labelText, { fontSize: labelFontSize, lineHeight: 1.4 * labelFontSize }]}
          >
            {getStepLabel(step)}
          </Text>
        </View>
      </View>
      <View style={[styles.lowerPart, { gap }]}>
        {expression ? (
          <FormulaErrorBoundary expression={expression} fallback={unreadableStep}>
            <SlideFormula
              expression={expression}
              marks={diff.added}
              tone="added"
              box={formulaBox}
              fromExpression={isAnimated ? previousExpression : null}
            />
          </FormulaErrorBoundary>
        ) : (
          unreadableStep
        )}
        <StepConditions
          conditions={line.conditions}
          fontSize={labelFontSize}
          style={styles.conditions}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  slide: { flex: 1 },
  upperPart: { flex: 4, alignItems: 'center', justifyContent: 'flex-end' },
  lowerPart: { flex: 5, alignItems: 'center' },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    borderRadius: radii.sheet,
  },
  labelText: { flexShrink: 1, textAlign: 'center' },
  conditions: { justifyContent: 'center' },
});
