import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getDrawingTransform, OVERSCAN } from '../../lib/plot/drawnFrame';
import type { PlotFrame } from '../../lib/plot/viewport';

interface DrawingLayerProps {
  /** The frame in which `children` are drawn. */
  drawnFrame: PlotFrame;
  frame: PlotFrame;
  children: ReactNode;
}

/**
 * Moves a drawing with a gesture. Android paints each changed SVG into a new bitmap in software,
 * which is too slow for every frame.
 */
export function DrawingLayer({ drawnFrame, frame, children }: DrawingLayerProps): ReactElement {
  const { offset, magnification } = getDrawingTransform(drawnFrame, frame);
  const transform = [{ translateX: offset.x }, { translateY: offset.y }, { scale: magnification }];
  return (
    <View testID="plot-drawing" style={[styles.layer, { transform }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: -OVERSCAN, pointerEvents: 'none' },
});
