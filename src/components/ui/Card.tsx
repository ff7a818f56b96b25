import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { radii, sizes, spacing } from './tokens';
import { useTheme } from './useTheme';

interface CardProps extends ViewProps {
  isSelected?: boolean;
}

export function Card({ isSelected = false, style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  const borderColor = isSelected ? colors.accent : colors.border;
  return (
    <View
      {...props}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: sizes.border, borderRadius: radii.card, padding: spacing.lg },
});
