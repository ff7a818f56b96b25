import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../ui/icon';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../ui/tokens';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

interface ToolbarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
  /** Only a switch that is on looks selected. */
  isActive?: boolean;
  minWidth?: number;
}

export function ToolbarButton({
  label,
  icon: Icon,
  isActive = false,
  minWidth,
  ...props
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={[styles.button, { minWidth }]}>
      <View style={[styles.pill, isActive && { backgroundColor: colors.accentBackground }]}>
        <Icon size={sizes.icon} color={isActive ? colors.accent : colors.text} />
      </View>
      <Text
        variant="toolbar"
        color={isActive ? 'accent' : 'textMuted'}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The widths don't depend on the labels, so no button moves when the type menu's title changes.
  button: { flex: 1, alignItems: 'center', gap: spacing.xs },
  pill: {
    width: sizes.button,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
