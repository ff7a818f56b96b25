import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Change, Difference } from '../../lib/checks/comparison';
import { getStepExpression, parseStoredSource } from '../../lib/derivation/stepExpression';
import { replaceSelection, type Replacement } from '../../lib/edits/selection';
import { printSource } from '../../lib/expression/printSource';
import type { Line } from '../../lib/page/line';
import { getMistake, listMistakeHighlights } from '../../lib/page/mistakeHighlights';
import { listSelectionHighlights, type FormulaHighlight } from '../../lib/typeset/highlights';
import { Formula } from '../formula/Formula';
import { MathText } from '../formula/MathText';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

interface EvidenceTableProps {
  line: Line;
  above: Line;
  evidence: Difference;
  showsCorrection: boolean;
}

interface EvidenceRowProps {
  caption: string;
  source: string;
  highlights?: readonly FormulaHighlight[];
  /** Null if the line has no value, and undefined if no values are known. */
  value?: string | null;
  /** Stands above the value. */
  valueCaption?: string;
}

const FONT_SIZES = { fontSize: 20, minFontSize: 15 };

const SOLUTION_CHANGES: Partial<Record<Change, string>> = {
  lostSolution: 'solves the line above, so this line loses a solution.',
  gainedSolution: 'solves only this line, so it gains a solution.',
};

const SUBSTITUTION_CAPTIONS: Partial<Record<Change, string>> = {
  notSolution: 'The equation becomes',
  unmetCondition: 'The condition becomes',
};

function createCorrection({ step }: Line, { wrongPart }: Difference): Replacement | null {
  const expression = getStepExpression(step);
  const part = wrongPart && parseStoredSource(wrongPart.correction);
  return expression && part && replaceSelection(expression, { path: wrongPart.path }, part);
}

function EvidenceRow({
  caption,
  source,
  highlights,
  value,
  valueCaption,
}: EvidenceRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Formula source={source} highlights={highlights} align="left" {...FONT_SIZES} />
      </View>
      <View style={styles.value}>
        {valueCaption && <MathText text={valueCaption} variant="captionStrong" />}
        {value && <Formula source={value} align="right" {...FONT_SIZES} />}
        {value === null && <Text color="textMuted">no value</Text>}
      </View>
    </View>
  );
}

/** A line that differs under the line above, each with its value at the point that shows it. */
export function EvidenceTable(props: EvidenceTableProps): ReactElement {
  const { line, above, evidence, showsCorrection } = props;
  const { colors } = useTheme();
  const { change, point, previousValue, nextValue } = evidence;
  const hasValues = previousValue !== null || nextValue !== null;
  const correction = showsCorrection ? createCorrection(line, evidence) : null;
  const solutionChange = SOLUTION_CHANGES[change];
  // Without a named mistake, the sheet's own sentence says this.
  const isNamed = getMistake(line.verdict) !== undefined;
  const subject = change === 'derivative' ? 'The derivatives at' : 'With';
  const substitutionCaption = SUBSTITUTION_CAPTIONS[change];
  if (substitutionCaption && previousValue !== null) {
    return (
      <View style={[styles.table, { backgroundColor: colors.background }]}>
        <EvidenceRow caption="This line" source={line.step.source} />
        {point !== null && <MathText text={`With $${point}$`} variant="captionStrong" />}
        <EvidenceRow caption={substitutionCaption} source={previousValue} />
      </View>
    );
  }
  return (
    <View style={[styles.table, { backgroundColor: colors.background }]}>
      <EvidenceRow
        caption="The line above"
        source={above.step.source}
        value={hasValues ? previousValue : undefined}
        valueCaption={point !== null && hasValues ? `${subject} $${point}$` : undefined}
      />
      <EvidenceRow
        caption="This line"
        source={line.step.source}
        highlights={listMistakeHighlights(line)}
        value={hasValues ? nextValue : undefined}
      />
      {correction && (
        <EvidenceRow
          caption="Corrected"
          source={printSource(correction.expression)}
          highlights={listSelectionHighlights(correction.selection)}
        />
      )}
      {isNamed && solutionChange && point !== null && (
        <MathText text={`$${point}$ ${solutionChange}`} variant="caption" color="textMuted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.md, padding: spacing.md, borderRadius: radii.field },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  line: { flex: 1, gap: spacing.sm },
  value: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.sm },
});
