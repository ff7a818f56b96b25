import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import type { HelpTopic } from './helpContent';

interface HelpSectionProps {
  title: string;
  topics: readonly HelpTopic[];
}

export function HelpSection({ title, topics }: HelpSectionProps): ReactElement {
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <Card style={styles.card}>
        {topics.map((topic) => (
          <View key={topic.title} accessible style={styles.row}>
            <IconTile icon={topic.icon} />
            <View style={styles.texts}>
              <Text variant="heading">{topic.title}</Text>
              <Text variant="caption" color="textMuted">
                {topic.description}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  texts: { flex: 1 },
});
