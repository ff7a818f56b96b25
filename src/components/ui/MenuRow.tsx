import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from './useTheme';

interface MenuRowProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  description?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
  trailing?: ReactNode;
}

export function MenuRow({
  label,
  description,
  icon: Icon,
  isDestructive = false,
  trailing,
  ...props
}: MenuRowProps): ReactElement {
  const { colors } = useTheme();
  const color = isDestructive ? 'removed' : 'text';
  return (
    <Touchable aria-label={label} accessibilityHint={description} {...props} style={styles.row}>
      {Icon && <Icon size={sizes.icon} color={colors[color]} />}
      <View style={styles.texts}>
        <Text variant="label" color={color}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="textMuted">
            {description}
          </Text>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
