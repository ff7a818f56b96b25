import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { formatSummarySuffix } from './functionSummary';

const RECEIVER_LABELS = { matrix: 'Matrix', array: 'Array' };

interface FunctionRowProps {
  definition: CatalogFunction;
  onChoose: (definition: CatalogFunction) => void;
}

export const FunctionRow = memo(function FunctionRow({
  definition,
  onChoose,
}: FunctionRowProps): ReactElement {
  const { colors } = useTheme();
  const { name, title, summary, receiver } = definition;
  return (
    <Touchable
      aria-label={`${title}, ${name}: ${summary}`}
      style={[styles.row, { borderBottomColor: colors.border }]}
      onPress={() => onChoose(definition)}
    >
      <View style={styles.heading}>
        <Text variant="heading" style={styles.title}>
          {title}
        </Text>
        {receiver !== null && (
          <View style={[styles.tag, { backgroundColor: colors.accentBackground }]}>
            <Text variant="toolbar" color="accent">
              {RECEIVER_LABELS[receiver]}
            </Text>
          </View>
        )}
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={2}>
        <Text variant="caption" color="accent">
          {name}
        </Text>
        {formatSummarySuffix(definition)}
      </Text>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    gap: spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderBottomWidth: sizes.border,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
  tag: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs, borderRadius: radii.pill },
});
