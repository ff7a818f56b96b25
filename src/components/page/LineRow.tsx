import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { speakMathText } from '../../lib/mathText/mathText';
import { describeVerdict } from '../../lib/page/describeVerdict';
import type { Line } from '../../lib/page/line';
import {
  getRemark,
  getVisibleLabel,
  isContinuation,
  listNewConditions,
} from '../../lib/page/lineText';
import { speakExpression } from '../../lib/speech/speakExpression';
import { useDispatch, useServices } from '../app/AppContext';
import { VerdictBadge } from '../checks/VerdictBadge';
import { MathText } from '../formula/MathText';
import { speakCondition, StepConditions } from '../history/StepConditions';
import { sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { getListedExpression, LineFormula } from './LineFormula';
import { LineRemark } from './LineRemark';
import { LINE_INDENT } from './pageMetrics';

interface LineRowProps {
  line: Line;
  /** From 1, within its problem. */
  lineNumber: number;
  width: number;
}

/** Room for a check mark. A longer verdict moves under a formula that leaves it no room. */
const MARGIN_WIDTH = spacing.xxl;

function speakLine(line: Line, lineNumber: number): string {
  const { note } = line.step;
  const remark = getRemark(line);
  const expression = getListedExpression(line);
  const formula = expression ? speakExpression(expression) : 'A long formula';
  const label = getVisibleLabel(line);
  const parts = [
    `Line ${lineNumber}`,
    note && speakMathText(note),
    label && speakMathText(label),
    isContinuation(line) ? `equals ${formula}` : formula,
    ...listNewConditions(line).map((condition) => `where ${speakCondition(condition)}`),
    remark && speakMathText(remark),
    line.verdict && describeVerdict(line.verdict),
  ];
  return parts.filter(Boolean).join(', ');
}

/** A line that is not current. A screen reader reads all of it as one button. */
export const LineRow = memo(function LineRow({
  line,
  lineNumber,
  width,
}: LineRowProps): ReactElement {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { id: stepId, note } = line.step;
  const label = getVisibleLabel(line);

  function makeCurrent(): void {
    if (dispatch({ type: 'goToStep', stepId })) haptics.signalSelection();
  }

  return (
    <Touchable
      testID="line"
      aria-label={speakLine(line, lineNumber)}
      accessibilityHint="Makes this the current line"
      onPress={makeCurrent}
      onLongPress={() => dispatch({ type: 'openSheet', sheet: 'lineOptions', stepId })}
      style={styles.line}
    >
      {note && <MathText text={note} style={styles.note} />}
      {label && <MathText text={label} variant="caption" color="textMuted" style={styles.label} />}
      <View style={styles.formulaRow}>
        <View style={styles.formula}>
          <LineFormula line={line} maxWidth={width - LINE_INDENT - MARGIN_WIDTH} />
        </View>
        <View style={styles.margin}>
          <VerdictBadge
            verdict={line.verdict}
            verdictAbove={line.above?.verdict}
            onPress={() => dispatch({ type: 'openSheet', sheet: 'verdict', stepId })}
          />
        </View>
      </View>
      <StepConditions conditions={listNewConditions(line)} style={styles.detail} />
      <LineRemark line={line} style={styles.detail} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  line: { paddingLeft: LINE_INDENT },
  note: { paddingVertical: spacing.xs },
  label: { marginTop: spacing.xs + spacing.xxs, marginBottom: -spacing.xxs },
  formulaRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  formula: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
    paddingRight: spacing.sm,
  },
  margin: { marginLeft: 'auto', maxWidth: '100%' },
  detail: { paddingBottom: spacing.sm },
});
