import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface Option {
  readonly label: string;
  readonly icon: IconComponent;
  readonly isDestructive?: boolean;
  readonly onPress: () => void;
}

/** A sheet's commands, one to a row. `false` stands for one that does not apply. */
export function OptionList({ options }: { options: readonly (Option | false)[] }): ReactElement {
  const { colors } = useTheme();

  function renderOption(option: Option, index: number): ReactElement {
    const { label, icon: Icon, isDestructive, onPress } = option;
    const color = isDestructive ? 'removed' : 'text';
    return (
      <Touchable
        key={label}
        aria-label={label}
        onPress={onPress}
        style={[styles.row, index > 0 && [styles.divider, { borderTopColor: colors.border }]]}
      >
        <Icon size={sizes.icon} color={colors[color]} />
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return <View>{options.filter((option) => option !== false).map(renderOption)}</View>;
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  divider: { borderTopWidth: sizes.border },
  label: { flex: 1 },
});
