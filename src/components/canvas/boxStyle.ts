import type { ViewStyle } from 'react-native';
import type { Box } from '../../utils/geometry';

/** Positions a view over `box`, which is in points. */
export function getBoxStyle({ x, y, width, height }: Box): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
