import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from './icon';
import { sizes, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from './useTheme';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  iconSize?: number;
}

export function IconButton({
  icon: Icon,
  label,
  color = 'text',
  iconSize = sizes.icon,
  style,
  ...props
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, style]}>
      <Icon size={iconSize} color={colors[color]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
