import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Line } from '../../lib/page/line';
import { getRemark, getVisibleLabel } from '../../lib/page/lineText';
import { getVerdictText } from '../../lib/page/verdictText';
import type { Size } from '../../utils/geometry';
import { VerdictBadge } from '../checks/VerdictBadge';
import { MathText } from '../formula/MathText';
import { StepConditions } from '../history/StepConditions';
import { radii, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const MIN_SIDE_FOR_LARGE_TEXT = 600;
const TEXT_SIZES = {
  regular: { label: 'heading', note: 'body', conditionFontSize: 20 },
  large: { label: 'slideLabel', note: 'slideNote', conditionFontSize: 30 },
} as const;

interface SlideTextProps {
  line: Line;
  stage: Size;
}

function getTextSizes({ width, height }: Size): (typeof TEXT_SIZES)[keyof typeof TEXT_SIZES] {
  return TEXT_SIZES[Math.min(width, height) >= MIN_SIDE_FOR_LARGE_TEXT ? 'large' : 'regular'];
}

/** A slide shows no check mark, but never presents a wrong line as if it were right. */
function isFaulty({ verdict }: Line): boolean {
  return verdict?.status === 'followsMistake' || getVerdictText(verdict)?.mark === 'warning';
}

export function hasSlideText(line: Line): boolean {
  const text = getVisibleLabel(line) ?? line.step.note ?? getRemark(line);
  return text !== null || line.conditions.length > 0 || isFaulty(line);
}

export function SlideLabel({ line, stage }: SlideTextProps): ReactElement | null {
  const { colors } = useTheme();
  const label = getVisibleLabel(line);
  if (label === null) return null;
  return (
    <View style={[styles.label, { backgroundColor: colors.surfaceMuted }]}>
      <MathText text={label} variant={getTextSizes(stage).label} />
    </View>
  );
}

/** A step's fault, conditions, remark and note, as children of the view that spaces them. */
export function SlideCaption({ line, stage }: SlideTextProps): ReactElement {
  const { note: variant, conditionFontSize } = getTextSizes(stage);
  const remark = getRemark(line);
  return (
    <>
      {isFaulty(line) && (
        <View style={styles.verdict}>
          <VerdictBadge verdict={line.verdict} />
        </View>
      )}
      <StepConditions conditions={line.conditions} fontSize={conditionFontSize} />
      {remark !== null && <MathText text={remark} variant={variant} color="textMuted" />}
      {line.step.note !== null && <MathText text={line.step.note} variant={variant} />}
    </>
  );
}

const styles = StyleSheet.create({
  // The mistake's underline paints below the formula's box.
  verdict: { paddingTop: spacing.md },
  label: {
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.card,
  },
});
