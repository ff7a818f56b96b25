import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { isBlankStep } from '../../lib/derivation/blankStep';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Expression } from '../../lib/expression/expression';
import { fitFormulaInBox } from '../../lib/typeset/fitFormulaInBox';
import { getCurrentStep } from '../../services/store/sessionStore';
import { useSessionStore } from '../app/AppContext';
import { FormulaSvg } from '../formula/FormulaSvg';
import { Chip } from '../ui/Chip';
import { spacing } from '../ui/tokens';
import { CANVAS_MARGIN, PREVIOUS_STEP_HEIGHTS, type PreviousStepDetail } from './canvasArrangement';

interface StepOrigin {
  /** Null if the previous step is unreadable or too long to show. */
  expression: Expression | null;
  /** The label of the step that leads from it to the current formula. */
  label: string;
}

interface PreviousStepProps extends StepOrigin {
  badge: ReactNode;
  detail: PreviousStepDetail;
  width: number;
}

const MAX_SOURCE_LENGTH = 150;
const MAX_FONT_SIZE = 21;
const MIN_FONT_SIZE = 11;
const MAX_FORMULA_HEIGHT = PREVIOUS_STEP_HEIGHTS.formula - PREVIOUS_STEP_HEIGHTS.label - spacing.md;

/** Null if nothing but a blank start precedes the current step. */
export function usePreviousStep(): StepOrigin | null {
  const step = useSessionStore(getCurrentStep);
  const previousStep = useSessionStore((state) => step && state.open?.steps[step.index - 1]);
  if (!step || !previousStep || isBlankStep(previousStep)) return null;
  const isShort = previousStep.source.length <= MAX_SOURCE_LENGTH;
  return { expression: isShort ? getStepExpression(previousStep) : null, label: step.label };
}

export const PreviousStep = memo(function PreviousStep({
  expression,
  label,
  badge,
  detail,
  width,
}: PreviousStepProps): ReactElement {
  return (
    <View style={[styles.container, { height: PREVIOUS_STEP_HEIGHTS[detail] }]}>
      {detail === 'formula' && expression && <MutedFormula expression={expression} width={width} />}
      <View style={[styles.labelRow, detail === 'formula' && styles.wrappingRow]}>
        <Chip icon={ArrowDown} label={label} numberOfLines={1} />
        {badge}
      </View>
    </View>
  );
});

/** Shows nothing if the formula would be too small to read. History has it in full. */
const MutedFormula = memo(function MutedFormula({
  expression,
  width,
}: {
  expression: Expression;
  width: number;
}): ReactElement | null {
  const { layout, fontSize } = fitFormulaInBox(expression, {
    width,
    height: MAX_FORMULA_HEIGHT,
    maxFontSize: MAX_FONT_SIZE,
    minFontSize: MIN_FONT_SIZE,
  });
  if (fontSize < MIN_FONT_SIZE) return null;
  return <FormulaSvg layout={layout} fontSize={fontSize} color="textMuted" />;
});

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    maxWidth: '100%',
    paddingHorizontal: CANVAS_MARGIN,
    paddingBottom: spacing.xl,
    pointerEvents: 'none',
  },
  wrappingRow: { flexWrap: 'wrap' },
  labelRow: {
    flexDirection: 'row',
    justifyContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
    maxWidth: '100%',
  },
});
