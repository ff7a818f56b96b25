import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../ui/icon';
import { SectionTitle } from '../ui/SectionTitle';
import { Text } from '../ui/Text';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

export interface Command {
  readonly label: string;
  /** A command with an icon is emphasized. */
  readonly icon?: IconComponent;
  readonly onPress: () => void;
}

interface CommandGridProps {
  title?: string;
  commands: readonly Command[];
}

export function CommandGrid({ title, commands }: CommandGridProps): ReactElement | null {
  const { colors } = useTheme();
  if (commands.length === 0) return null;
  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <View style={[styles.grid, title === undefined && styles.untitledGrid]}>
        {commands.map(({ label, icon: Icon, onPress }) => (
          <Touchable
            key={label}
            aria-label={label}
            onPress={onPress}
            style={[
              styles.tile,
              { backgroundColor: Icon ? colors.accentBackground : colors.background },
            ]}
          >
            {Icon && <Icon size={sizes.icon} color={colors.accent} />}
            <Text variant="label" color={Icon ? 'accent' : 'text'} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  untitledGrid: { marginVertical: spacing.xs },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
  label: { flexShrink: 1 },
});
