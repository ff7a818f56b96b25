import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import type { HelpTopic } from './helpContent';

export function HelpTopicRow({ icon: Icon, title, description }: HelpTopic): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors.accentBackground }]}>
        <Icon size={sizes.icon} color={colors.accent} />
      </View>
      <View style={styles.texts}>
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  icon: { padding: spacing.sm, borderRadius: radii.key },
  texts: { flex: 1 },
});
