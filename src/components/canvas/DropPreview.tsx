import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { AcceptedEdit, EditResult } from '../../lib/edits/editResult';
import { formatLabelText } from '../../lib/edits/labelText';
import { parseSource } from '../../lib/expression/parseSource';
import { fitFormulaInBox } from '../../lib/typeset/fitFormulaInBox';
import { listSelectionHighlights } from '../../lib/typeset/highlights';
import { FormulaSvg } from '../formula/FormulaSvg';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { shadows, sizes, spacing } from '../ui/tokens';

const MIN_HEIGHT = 104;
/** From the formula's top edge. The dragged part passes between the two. */
export const DROP_PREVIEW_OFFSET = -(MIN_HEIGHT + sizes.touchTarget + spacing.lg);

const FORMULA_LIMITS = { height: 52, maxFontSize: 22, minFontSize: 14 };

interface DropPreviewProps {
  result: EditResult;
  width: number;
  showsFormula: boolean;
}

/** What dropping the dragged part would give, or why it cannot be dropped there. */
export function DropPreview({ result, width, showsFormula }: DropPreviewProps): ReactElement {
  return (
    <View style={styles.container}>
      <Card testID="drop-preview" style={[styles.card, { maxWidth: width }]}>
        {result.ok ? (
          <>
            <Text variant="captionStrong" color="textMuted" numberOfLines={1}>
              {[result.label, ...(result.addedConditions ?? []).map(formatCondition)].join(', ')}
            </Text>
            {showsFormula && <ResultFormula result={result} width={width - 2 * spacing.xl} />}
          </>
        ) : (
          <Text variant="caption" color="removed" style={styles.reason}>
            {result.message}
          </Text>
        )}
      </Card>
    </View>
  );
}

function ResultFormula({ result, width }: { result: AcceptedEdit; width: number }): ReactElement {
  const { expression, selection } = result;
  const sized = fitFormulaInBox(expression, { width, ...FORMULA_LIMITS });
  return <FormulaSvg {...sized} highlights={listSelectionHighlights(selection)} />;
}

function formatCondition(source: string): string {
  return `if ${formatLabelText(parseSource(source))}`;
}

const styles = StyleSheet.create({
  container: { minHeight: MIN_HEIGHT, justifyContent: 'flex-end', pointerEvents: 'none' },
  card: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    boxShadow: shadows.floating,
  },
  reason: { textAlign: 'center' },
});
