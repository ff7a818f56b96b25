import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import type { HelpTopic } from './helpContent';

export function HelpTopicRow({ icon, title, description }: HelpTopic): ReactElement {
  return (
    <View accessible style={styles.row}>
      <IconTile icon={icon} />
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
  texts: { flex: 1 },
});
