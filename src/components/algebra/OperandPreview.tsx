import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Expression } from '../../lib/expression/expression';
import { Formula } from '../formula/Formula';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const FONT_SIZE = 22;

interface OperandPreviewProps {
  operand: Expression;
  /** Names the parameter that receives `operand`. */
  label?: string;
}

export function OperandPreview({ operand, label }: OperandPreviewProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      {label !== undefined && (
        <Text variant="captionStrong" color="textMuted">
          {label}
        </Text>
      )}
      <View style={[styles.box, { backgroundColor: colors.background }]}>
        <Formula expression={operand} fontSize={FONT_SIZE} align="center" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: { padding: spacing.md, borderRadius: radii.field },
});
