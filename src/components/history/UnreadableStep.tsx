import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SourceExcerpt } from '../formula/BoxedFormula';
import { Text } from '../ui/Text';
import { radii, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

export const UNREADABLE_STEP_MESSAGE = 'This step can’t be read. It is kept as it was saved.';

/** Replaces the formula of a step whose stored row is damaged. */
export function UnreadableStep({ source }: { source: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.warningBackground }]}>
      <Text variant="captionStrong" color="warning">
        {UNREADABLE_STEP_MESSAGE}
      </Text>
      <SourceExcerpt source={source} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.xs, padding: spacing.md, borderRadius: radii.field },
});
