import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { DropResult } from '../../lib/dragging/equationDrop';
import type { AcceptedEdit } from '../../lib/edits/editResult';
import { formatLabelText } from '../../lib/edits/labelText';
import { parseSource } from '../../lib/expression/parseSource';
import { listSelectionHighlights } from '../../lib/typeset/highlights';
import { BoxedFormula } from '../formula/BoxedFormula';
import { MathText } from '../formula/MathText';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { CANVAS_PADDING, type CanvasBounds } from './canvasMetrics';

const FORMULA_LIMITS = { height: 56, fontSize: 22 };

interface DropPreviewProps {
  result: DropResult;
  bounds: CanvasBounds;
  showsFormula: boolean;
}

function describeEdit({ label, addedConditions = [] }: Omit<AcceptedEdit, 'operation'>): string {
  const conditions = addedConditions.map((source) => `if ${formatLabelText(parseSource(source))}`);
  return [label, ...conditions].join(', ');
}

/** The line that dropping the dragged part would add, or why it cannot be dropped there. */
export function DropPreview({ result, bounds, showsFormula }: DropPreviewProps): ReactElement {
  return (
    <View testID="drop-preview" style={[styles.preview, { paddingLeft: bounds.indent }]}>
      {result.ok ? (
        <MathText text={describeEdit(result)} variant="captionStrong" color="accent" />
      ) : (
        <Text variant="caption" color="removed">
          {result.message}
        </Text>
      )}
      {result.ok && showsFormula && (
        <BoxedFormula
          expression={result.expression}
          highlights={listSelectionHighlights(result.selection)}
          width={bounds.width - bounds.indent - CANVAS_PADDING.right}
          {...FORMULA_LIMITS}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.sm, paddingVertical: spacing.sm, pointerEvents: 'none' },
});
