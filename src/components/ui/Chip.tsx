import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './Text';
import { radii, sizes, spacing, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';
import { useTheme } from './useTheme';

type ChipTone = 'neutral' | 'accent';

interface ChipProps extends Omit<TouchableProps, 'children' | 'style'> {
  label: string;
  tone?: ChipTone;
  icon?: IconComponent;
}

const TONE_COLORS: Record<ChipTone, { foreground: ColorName; background: ColorName }> = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accent', background: 'accentBackground' },
};

/** A small label. With `onPress` it is a button whose touch target has the full height. */
export function Chip({ label, tone = 'neutral', icon: Icon, ...props }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = TONE_COLORS[tone];
  const body = (
    <View
      style={[
        styles.chip,
        props.onPress && styles.pressableChip,
        { backgroundColor: colors[background] },
      ]}
    >
      {Icon && <Icon size={sizes.smallIcon} color={colors[foreground]} />}
      <Text variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
  if (!props.onPress) return body;
  return (
    <Touchable aria-label={label} {...props} style={styles.target}>
      {body}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
    justifyContent: 'center',
  },
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  pressableChip: { paddingVertical: spacing.sm },
  label: { flexShrink: 1 },
});
