import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Line } from '../../lib/page/line';
import { getLineDiff } from '../../lib/page/lineDiff';
import { getRemark, getVisibleLabel } from '../../lib/page/lineText';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { MathText } from '../formula/MathText';
import { StepConditions } from '../history/StepConditions';
import { UnreadableStep } from '../history/UnreadableStep';
import { radii, sizes, spacing, typography } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { SlideFormula } from './SlideFormula';
import { createFormulaBox, getSlideSizes } from './slideSizes';

interface SlideProps {
  line: Line;
  isAnimated: boolean;
  width: number;
  height: number;
}

/** The formula gets the height that the note, the label and the conditions leave. */
export const Slide = memo(function Slide({
  line,
  isAnimated,
  width,
  height,
}: SlideProps): ReactElement {
  const { colors } = useTheme();
  const [formulaHeight, setFormulaHeight] = useState<number | null>(null);
  const { maxFontSize, previousFormulaBox, textVariant, gap } = useMemo(
    () => getSlideSizes(width, height),
    [width, height],
  );
  const formulaBox = useMemo(
    () => (formulaHeight === null ? null : createFormulaBox(width, formulaHeight, maxFontSize)),
    [width, formulaHeight, maxFontSize],
  );
  const { step, above } = line;
  const label = getVisibleLabel(line);
  const remark = getRemark(line);
  const diff = getLineDiff(line);
  const expression = getStepExpression(step);
  const previousExpression = above && getStepExpression(above.step);
  const unreadableStep = <UnreadableStep source={step.source} />;
  const { fontSize } = typography[textVariant];

  return (
    <View importantForAccessibility="no-hide-descendants" style={[styles.slide, { gap }]}>
      {previousFormulaBox && (
        <View style={[styles.previousFormula, { height: previousFormulaBox.height + gap }]}>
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
        </View>
      )}
      {label !== null && (
        <View style={[styles.label, { backgroundColor: colors.surfaceMuted }]}>
          {above && (
            <View>
              <ArrowDown size={fontSize} color={colors.text} />
            </View>
          )}
          <MathText text={label} variant={textVariant} />
        </View>
      )}
      {step.note !== null && <MathText text={step.note} style={styles.text} />}
      <View
        onLayout={({ nativeEvent }) => setFormulaHeight(nativeEvent.layout.height)}
        style={styles.formula}
      >
        {!expression && unreadableStep}
        {expression && formulaBox && (
          <FormulaErrorBoundary expression={expression} fallback={unreadableStep}>
            <SlideFormula
              expression={expression}
              marks={diff.added}
              tone="added"
              box={formulaBox}
              fromExpression={isAnimated ? previousExpression : null}
            />
          </FormulaErrorBoundary>
        )}
      </View>
      <StepConditions conditions={line.conditions} fontSize={fontSize} style={styles.conditions} />
      {remark !== null && <MathText text={remark} color="textMuted" style={styles.text} />}
    </View>
  );
});

const styles = StyleSheet.create({
  slide: { flex: 1, alignItems: 'center', paddingBottom: spacing.xs },
  previousFormula: { justifyContent: 'flex-end' },
  label: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
  },
  text: { maxWidth: sizes.maxContentWidth, overflow: 'hidden' },
  formula: { flex: 1, minHeight: '30%', alignItems: 'center', justifyContent: 'center' },
  conditions: { justifyContent: 'center' },
});
