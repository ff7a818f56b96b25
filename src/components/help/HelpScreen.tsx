import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { sizes, spacing } from '../ui/tokens';
import { useGoBack } from '../ui/useGoBack';
import { useIsTablet } from '../ui/useIsTablet';
import { useTheme } from '../ui/useTheme';
import { GESTURE_TOPICS, INPUT_EXAMPLES, PRIVACY_TOPIC, WORKFLOW_TOPICS } from './helpContent';
import { HelpTopicRow } from './HelpTopicRow';
import { InputExampleRow } from './InputExampleRow';

export function HelpScreen(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const hasTwoColumns = useIsTablet();
  const goBack = useGoBack();
  return (
    <Screen edges={['top', 'left', 'right']}>
      <ScreenHeader title="Help" onBack={goBack} />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          hasTwoColumns && styles.columns,
          { paddingBottom: bottom + spacing.lg },
        ]}
      >
        <View style={hasTwoColumns && styles.column}>
          <SectionTitle>Edit by touch</SectionTitle>
          <Card style={styles.card}>
            {GESTURE_TOPICS.map((topic) => (
              <HelpTopicRow key={topic.title} {...topic} />
            ))}
          </Card>
          <SectionTitle>Work step by step</SectionTitle>
          <Card style={styles.card}>
            {WORKFLOW_TOPICS.map((topic) => (
              <HelpTopicRow key={topic.title} {...topic} />
            ))}
          </Card>
        </View>
        <View style={hasTwoColumns && styles.column}>
          <SectionTitle>Type or paste it as you would write it</SectionTitle>
          <Card style={styles.card}>
            {INPUT_EXAMPLES.map((text) => (
              <InputExampleRow key={text} text={text} />
            ))}
          </Card>
          <SectionTitle>Privacy</SectionTitle>
          <Card>
            <HelpTopicRow {...PRIVACY_TOPIC} />
          </Card>
          <SectionTitle>About</SectionTitle>
          <Card style={styles.linkCard}>
            <MenuRow
              label="Third-party licences"
              description="Termwise is open source, under the MIT licence"
              icon={Scale}
              trailing={<ChevronRight size={sizes.icon} color={colors.textMuted} />}
              onPress={() => router.navigate('/help/licenses')}
            />
          </Card>
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    paddingHorizontal: spacing.lg,
  },
  columns: { flexDirection: 'row', gap: spacing.xl, maxWidth: 2 * sizes.centeredSheet },
  column: { flex: 1 },
  card: { gap: spacing.lg },
  linkCard: { paddingVertical: spacing.xs },
});
