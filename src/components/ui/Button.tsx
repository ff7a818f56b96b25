import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './Text';
import { radii, sizes, spacing, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from './useTheme';

export type ButtonVariant = 'primary' | 'tinted' | 'secondary' | 'destructive' | 'plain' | 'link';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  icon?: IconComponent;
  /** Gives a filled button the height of a header's other buttons. */
  isCompact?: boolean;
}

const VARIANT_COLORS: Record<ButtonVariant, { foreground: ColorName; background?: ColorName }> = {
  primary: { foreground: 'onAccent', background: 'accent' },
  tinted: { foreground: 'accent', background: 'accentBackground' },
  secondary: { foreground: 'text', background: 'surfaceMuted' },
  destructive: { foreground: 'removed', background: 'removedBackground' },
  plain: { foreground: 'accent' },
  link: { foreground: 'accent' },
};

export function Button({
  label,
  variant = 'primary',
  icon: Icon,
  isCompact = false,
  style,
  ...props
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[
        styles.button,
        background && [
          isCompact ? styles.compact : styles.filled,
          { backgroundColor: colors[background] },
        ],
        style,
      ]}
    >
      {Icon && <Icon size={sizes.icon} color={colors[foreground]} />}
      <Text
        variant={variant === 'link' ? 'smallButton' : 'heading'}
        color={foreground}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  filled: { minHeight: sizes.button, paddingHorizontal: spacing.xl },
  compact: { paddingHorizontal: spacing.lg, borderRadius: radii.field },
  label: { flexShrink: 1, textAlign: 'center' },
});
