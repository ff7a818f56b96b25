import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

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
  icon,
  isDestructive = false,
  trailing,
  ...props
}: MenuRowProps): ReactElement {
  return (
    <Touchable aria-label={label} accessibilityHint={description} {...props} style={styles.row}>
      {icon && <IconTile icon={icon} isDestructive={isDestructive} />}
      <View style={styles.texts}>
        <Text variant="label" color={isDestructive ? 'removed' : 'text'}>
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
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
