import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { padBox, scaleBox } from '../../utils/geometry';
import { radii, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { getBoxStyle } from './boxStyle';
import type { EquationDrop } from './useEquationDrop';

interface DropOutlineProps {
  drop: EquationDrop;
  fontSize: number;
}

/** Marks the equation that a dragged one would go into. */
export function DropOutline({ drop: { box, result }, fontSize }: DropOutlineProps): ReactElement {
  const { colors } = useTheme();
  const color = result.ok ? colors.accent : colors.removed;
  const position = getBoxStyle(padBox(scaleBox(box, fontSize), spacing.xs, spacing.xs));
  return <View testID="drop-outline" style={[styles.outline, position, { borderColor: color }]} />;
}

const styles = StyleSheet.create({
  outline: {
    borderWidth: sizes.focusBorder,
    borderStyle: 'dashed',
    borderRadius: radii.key,
    pointerEvents: 'none',
  },
});
