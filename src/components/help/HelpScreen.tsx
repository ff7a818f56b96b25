import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Scale from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ExampleList } from '../sessions/ExampleList';
import { Card } from '../ui/Card';
import { MenuRow } from '../ui/MenuRow';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { SectionTitle } from '../ui/SectionTitle';
import { sizes, spacing } from '../ui/tokens';
import { useGoBack } from '../ui/useGoBack';
import { useIsTablet } from '../ui/useIsTablet';
import { useTheme } from '../ui/useTheme';
import { BackupCard } from './BackupCard';
import {
  GESTURE_TOPICS,
  INPUT_EXAMPLES,
  PRIVACY_TOPIC,
  SHARING_TOPICS,
  WORKFLOW_TOPICS,
} from './helpContent';
import { HelpSection } from './HelpSection';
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
          <SectionTitle>Examples</SectionTitle>
          <ExampleList />
          <HelpSection title="Edit by touch" topics={GESTURE_TOPICS} />
          <HelpSection title="Work step by step" topics={WORKFLOW_TOPICS} />
        </View>
        <View style={hasTwoColumns && styles.column}>
          <SectionTitle>Type or paste it as you would write it</SectionTitle>
          <Card style={styles.card}>
            {INPUT_EXAMPLES.map((text) => (
              <InputExampleRow key={text} text={text} />
            ))}
          </Card>
          <HelpSection title="Share and keep" topics={SHARING_TOPICS} />
          <BackupCard />
          <HelpSection title="Privacy" topics={[PRIVACY_TOPIC]} />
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
