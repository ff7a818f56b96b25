import Plus from 'lucide-react-native/icons/plus';
import Radical from 'lucide-react-native/icons/radical';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EXAMPLES, type Example } from '../../lib/document/examples';
import { formatCount } from '../../utils/formatCount';
import { Formula } from '../formula/Formula';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';

const FORMULA_FONT_SIZE = 17;
const FORMULA_WIDTH = 140;

interface EmptySessionListProps {
  onCreate: () => void;
  onOpenExample: (example: Example) => void;
}

export function EmptySessionList({ onCreate, onOpenExample }: EmptySessionListProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <ScrollView
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
    >
      <View style={styles.section}>
        <EmptyState
          icon={Radical}
          title="No sessions yet"
          message="Write a formula, then rework it by touch, one step at a time."
        >
          <Button icon={Plus} label="New session" onPress={onCreate} />
        </EmptyState>
      </View>
      <View style={styles.section}>
        <SectionTitle>Or open an example</SectionTitle>
        {EXAMPLES.map((example) => (
          <Touchable
            key={example.title}
            aria-label={`Example: ${example.title}`}
            onPress={() => onOpenExample(example)}
          >
            <Card importantForAccessibility="no-hide-descendants" style={styles.example}>
              <View style={styles.texts}>
                <Text variant="heading">{example.title}</Text>
                <Text variant="caption" color="textMuted">
                  {formatCount(example.problems.flatMap(({ lines }) => lines).length, 'step')}
                </Text>
              </View>
              <View>
                <Formula
                  source={example.problems[0].lines[0].source}
                  fontSize={FORMULA_FONT_SIZE}
                  maxWidth={FORMULA_WIDTH}
                />
              </View>
            </Card>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The two sections stack on a phone and sit side by side where both fit.
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  section: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: sizes.maxDialogWidth },
  example: {
    minHeight: sizes.button + spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
