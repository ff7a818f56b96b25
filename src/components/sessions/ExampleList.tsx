import { router, useNavigation } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { EXAMPLES, type Example } from '../../lib/document/examples';
import { useSessionStore } from '../app/AppContext';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

export function ExampleList(): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const openExample = useSessionStore((state) => state.openExample);
  const isListReady = useSessionStore((state) => state.listStatus === 'ready');

  // The focus check makes the second tap of a double tap do nothing.
  function showExample(example: Example): void {
    if (navigation.isFocused()) router.push(`/session/${openExample(example)}`);
  }

  return (
    <View style={styles.list}>
      {EXAMPLES.map((example) => (
        <Touchable
          key={example.title}
          aria-label={`Example: ${example.title}`}
          accessibilityHint={example.description}
          disabled={!isListReady}
          onPress={() => showExample(example)}
        >
          <Card importantForAccessibility="no-hide-descendants" style={styles.example}>
            <View style={styles.texts}>
              <Text variant="heading">{example.title}</Text>
              <Text variant="caption" color="textMuted">
                {example.description}
              </Text>
            </View>
            <ChevronRight size={sizes.icon} color={colors.textMuted} />
          </Card>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  example: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
});
