import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from '../ui/icon';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, radii, sizes, spacing, type ColorName } from '../ui/tokens';
import { Touchable, type TouchableProps } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';

type Emphasis = 'primary' | 'active' | 'none';

interface ToolbarButtonProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  icon: IconComponent;
  emphasis?: Emphasis;
}

const EMPHASIS_COLORS: Record<Emphasis, { icon: ColorName; label: ColorName; pill?: ColorName }> = {
  primary: { icon: 'onAccent', label: 'accent', pill: 'accent' },
  active: { icon: 'accent', label: 'accent', pill: 'accentBackground' },
  none: { icon: 'text', label: 'textMuted' },
};

export function ToolbarButton({
  label,
  icon: Icon,
  emphasis = 'none',
  ...props
}: ToolbarButtonProps): ReactElement {
  const { colors } = useTheme();
  const colorNames = EMPHASIS_COLORS[emphasis];
  return (
    <Touchable aria-label={label} {...props} style={styles.button}>
      <View style={[styles.pill, colorNames.pill && { backgroundColor: colors[colorNames.pill] }]}>
        <Icon size={sizes.icon} color={colors[colorNames.icon]} />
      </View>
      <Text
        variant="toolbar"
        color={colorNames.label}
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
  button: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: spacing.xs },
  pill: {
    width: sizes.button,
    height: spacing.xxl,
    // The pill overflows a narrow button, which leaves more width between the labels.
    marginHorizontal: (sizes.touchTarget - sizes.button) / 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
