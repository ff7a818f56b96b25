import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Difference } from '../../lib/checks/comparison';
import type { Line } from '../../lib/page/line';
import type { FormulaHighlight } from '../../lib/typeset/highlights';
import { Formula } from '../formula/Formula';
import { MathText } from '../formula/MathText';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { listMistakeHighlights } from './mistakeHighlights';

interface EvidenceTableProps {
  line: Line;
  above: Line;
  evidence: Difference;
}

interface EvidenceRowProps {
  caption: string;
  source: string;
  highlights?: readonly FormulaHighlight[];
  /** Null if the line has no value, and undefined if no values are known. */
  value: string | null | undefined;
}

const FONT_SIZES = { fontSize: 20, minFontSize: 15 };

function EvidenceRow({ caption, source, highlights, value }: EvidenceRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.line}>
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Formula source={source} highlights={highlights} align="left" {...FONT_SIZES} />
      </View>
      <View style={styles.value}>
        {value && <Formula source={value} align="right" {...FONT_SIZES} />}
        {value === null && <Text color="textMuted">no value</Text>}
      </View>
    </View>
  );
}

/** A line that differs under the line above, each with its value at the point that shows it. */
export function EvidenceTable({ line, above, evidence }: EvidenceTableProps): ReactElement {
  const { colors } = useTheme();
  const { change, point, previousValue, nextValue } = evidence;
  const hasValues = previousValue !== null || nextValue !== null;
  const subject = change === 'derivative' ? 'The derivatives at' : 'With';
  return (
    <View style={[styles.table, { backgroundColor: colors.background }]}>
      {point !== null && hasValues && (
        <MathText text={`${subject} $${point}$`} variant="captionStrong" style={styles.point} />
      )}
      <EvidenceRow
        caption="The line above"
        source={above.step.source}
        value={hasValues ? previousValue : undefined}
      />
      <EvidenceRow
        caption="This line"
        source={line.step.source}
        highlights={listMistakeHighlights(line)}
        value={hasValues ? nextValue : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  table: { gap: spacing.md, padding: spacing.md, borderRadius: radii.field },
  point: { position: 'absolute', top: spacing.md, right: spacing.md, maxWidth: '55%' },
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.lg },
  line: { flex: 1, gap: spacing.sm },
  value: { maxWidth: '40%' },
});
