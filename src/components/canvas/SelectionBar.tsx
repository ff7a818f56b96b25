import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '../ui/Card';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { shadows, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { SELECTION_BAR_HEIGHT } from './canvasArrangement';
import type { Command } from './selectionCommands';

interface SelectionBarProps {
  primaryCommands: readonly Command[];
  contextCommands: readonly Command[];
  /** Puts both kinds of command in one row. */
  isCompact: boolean;
  canvasWidth: number;
}

const MAX_BUTTON_WIDTH = 60;
const ICON_SIZE = 20;

export function SelectionBar({
  primaryCommands,
  contextCommands,
  isCompact,
  canvasWidth,
}: SelectionBarProps): ReactElement {
  const { colors } = useTheme();
  const fittingWidth = (canvasWidth - 2 * spacing.lg) / primaryCommands.length;
  const buttonWidth = Math.max(sizes.touchTarget, Math.min(MAX_BUTTON_WIDTH, fittingWidth));
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Card role="toolbar" aria-label="Selection" style={styles.bar}>
        {primaryCommands.map(({ label, accessibleName = label, icon: Icon, run }) => (
          <Touchable
            key={accessibleName}
            aria-label={accessibleName}
            onPress={run}
            style={[styles.button, { width: buttonWidth }]}
          >
            <Icon size={ICON_SIZE} color={colors.text} />
            <Text variant="toolbar" numberOfLines={1} adjustsFontSizeToFit>
              {label}
            </Text>
          </Touchable>
        ))}
      </Card>
      {contextCommands.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.chipScroller}
          contentContainerStyle={styles.chips}
        >
          {contextCommands.map(({ label, accessibleName = label, icon, run }) => (
            <Chip
              key={accessibleName}
              aria-label={accessibleName}
              label={label}
              icon={icon}
              onPress={run}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%', alignItems: 'center', pointerEvents: 'box-none' },
  compactContainer: { flexDirection: 'row', paddingLeft: spacing.xs },
  bar: {
    flexDirection: 'row',
    height: SELECTION_BAR_HEIGHT,
    padding: 0,
    paddingHorizontal: spacing.xxs,
    boxShadow: shadows.floating,
  },
  button: { alignItems: 'center', justifyContent: 'center', gap: spacing.xxs },
  chipScroller: { flexGrow: 0, maxWidth: '100%' },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingTop: spacing.xxs },
});
