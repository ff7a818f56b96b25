import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { useTheme } from '../ui/useTheme';
import type { Command } from './selectionCommands';

interface SelectionBarProps {
  primaryCommands: readonly Command[];
  contextCommands: readonly Command[];
}

/** The bar has one width for every selection, so that Widen stays under the finger. */
const MAX_BAR_WIDTH = 400;
const ICON_SIZE = 20;

export function SelectionBar({
  primaryCommands,
  contextCommands,
}: SelectionBarProps): ReactElement {
  const { colors } = useTheme();
  const isSingleRow = useIsPhoneLandscape();
  return (
    <View style={isSingleRow && styles.singleRow}>
      <View
        role="toolbar"
        aria-label="Selection"
        style={[styles.bar, { backgroundColor: colors.surfaceMuted }]}
      >
        {primaryCommands.map(({ label, accessibleName = label, icon: Icon, run }) => (
          <Touchable
            key={accessibleName}
            aria-label={accessibleName}
            disabled={!run}
            onPress={run}
            style={styles.button}
          >
            <Icon size={ICON_SIZE} color={colors.text} />
            <Text variant="toolbar" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.chipScroller}
        contentContainerStyle={styles.chips}
      >
        {contextCommands.map(({ label, accessibleName = label, icon, tone, run }) => (
          <Chip
            key={accessibleName}
            aria-label={accessibleName}
            label={label}
            icon={icon}
            tone={tone}
            onPress={run}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  singleRow: { flexDirection: 'row', gap: spacing.sm },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: MAX_BAR_WIDTH,
    height: sizes.button,
    borderRadius: radii.card,
  },
  button: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  // It reaches the window's edge, where a cut chip shows that the row scrolls.
  chipScroller: { marginRight: -spacing.lg },
  chips: { alignItems: 'center', gap: spacing.sm, paddingRight: spacing.lg },
});
