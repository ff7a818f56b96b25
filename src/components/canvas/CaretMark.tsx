import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getBoxCenter, scaleBox, type Box } from '../../utils/geometry';
import { radii, spacing, type ColorName } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { getBoxStyle } from './boxStyle';

interface CaretMarkProps {
  /** In em. */
  box: Box;
  fontSize: number;
  color?: ColorName;
}

const CARET_WIDTH = 2;

export function CaretMark({ box, fontSize, color = 'accent' }: CaretMarkProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = getBoxCenter(scaleBox(box, fontSize));
  const height = box.height * fontSize + spacing.xs;
  const position = getBoxStyle({
    x: x - CARET_WIDTH / 2,
    y: y - height / 2,
    width: CARET_WIDTH,
    height,
  });
  return (
    <View testID="caret" style={[styles.caret, position, { backgroundColor: colors[color] }]} />
  );
}

const styles = StyleSheet.create({ caret: { borderRadius: radii.pill, pointerEvents: 'none' } });
