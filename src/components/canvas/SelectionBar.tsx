import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { clamp } from '../../utils/clamp';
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

/** Every selection's commands fill this width, so that Widen stays under the finger. */
const MAX_BAR_WIDTH = 360;
const MAX_BUTTON_WIDTH = 72;
const ICON_SIZE = 20;

export function SelectionBar({
  primaryCommands,
  contextCommands,
  isCompact,
  canvasWidth,
}: SelectionBarProps): ReactElement {
  const { colors } = useTheme();
  const barWidth = Math.min(MAX_BAR_WIDTH, canvasWidth - 2 * spacing.lg);
  const buttonWidth = clamp(barWidth / primaryCommands.length, sizes.touchTarget, MAX_BUTTON_WIDTH);
  return (
    <View style={[styles.container, isCompact && styles.compactContainer]}>
      <Card role="toolbar" aria-label="Selection" style={styles.bar}>
        {primaryCommands.map(({ label, accessibleName = label, icon: Icon, run }) => (
          <Touchable
            key={accessibleName}
            aria-label={accessibleName}
            disabled={!run}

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
