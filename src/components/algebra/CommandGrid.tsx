import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../ui/icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

const ICON_SIZE = 18;

export interface Command {
  readonly label: string;
  /** Shown instead of `label` where the grid's title says the rest. */
  readonly shortLabel?: string;
  /** A command with an icon is emphasized, and as many of them share a row as fit. */
  readonly icon?: IconComponent;
  readonly onPress: () => void;
}

interface CommandGridProps {
  title?: string;
  commands: readonly Command[];
}

export function CommandGrid({ title, commands }: CommandGridProps): ReactElement | null {
  const { colors, isDark } = useTheme();
  const tileColor = isDark ? colors.surfaceMuted : colors.background;
  if (commands.length === 0) return null;
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.grid, title === undefined && styles.untitledGrid]}>
        {commands.map(({ label, shortLabel = label, icon: Icon, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={onPress}
            style={[styles.cell, !Icon && styles.halfCell]}
          >
            <View
              style={[styles.tile, { backgroundColor: Icon ? colors.accentBackground : tileColor }]}
            >
              {Icon && <Icon size={ICON_SIZE} color={colors.accent} />}
              <Text
                variant={Icon ? 'smallButton' : 'label'}
                color={Icon ? 'accent' : 'text'}
                style={styles.label}
              >
                {shortLabel}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  untitledGrid: { marginTop: 0, marginBottom: 0 },
  cell: { flexGrow: 1, maxWidth: '100%', padding: spacing.xs },
  // Two cells share a row, unless a label needs more than half of it.
  halfCell: { minWidth: '50%' },
  tile: {
    flexGrow: 1,
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
