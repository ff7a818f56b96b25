import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './Text';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface PillButtonProps {
  label: string;
  icon?: IconComponent;
  /** Tints the one button of a row that is most likely to come next. */
  isMain?: boolean;
  onPress: () => void;
}

/** A quiet button that sits among the content. */
export function PillButton({ label, icon: Icon, isMain, onPress }: PillButtonProps): ReactElement {
  const { colors } = useTheme();
  const color = isMain ? 'accent' : 'text';
  const backgroundColor = isMain ? colors.accentBackground : colors.surfaceMuted;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { backgroundColor }]}>
      {Icon && <Icon size={sizes.smallIcon} color={colors[color]} />}
      <Text variant="smallButton" color={color}>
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
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.pill,
  },
});
