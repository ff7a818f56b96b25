import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { GESTURE_TOPICS, INPUT_EXAMPLES, PRIVACY_TOPIC, WORKFLOW_TOPICS } from './helpContent';
import { HelpTopicRow } from './HelpTopicRow';
import { InputExampleRow } from './InputExampleRow';

export function HelpScreen(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen edges={['top', 'left', 'right']}>
      <ScreenHeader title="Help" onBack={router.back} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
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
        <SectionTitle>Type or paste it as you would write it</SectionTitle>
        <Card style={styles.card}>
          {INPUT_EXAMPLES.map((text) => (
            <InputExampleRow key={text} text={text} />
          ))}
        </Card>
        <SectionTitle>Privacy</SectionTitle>
        <Card>
          <HelpTopicRow icon={ShieldCheck} {...PRIVACY_TOPIC} />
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
  card: { gap: spacing.lg },
  linkCard: { paddingVertical: spacing.xs },
});
