import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { getFormulaBox, INITIAL_VIEWPORT, type FormulaFrame } from '../../lib/edits/viewport';
import { PaintedRegionContext } from '../formula/FormulaPainting';
import { usePaintedRegion } from './usePaintedRegion';
import type { ViewportControl } from './useViewport';

interface ZoomLayerProps {
  frame: FormulaFrame;
  control: ViewportControl;
  /** The formula's width in em. */
  layoutWidth: number;
  /** Drawn at `control.settledZoom`. */
  children: ReactNode;
}

/**
 * Positions the formula. The outer view follows the fingers. The inner view is laid out at the
 * settled zoom and scaled back by it, so that at rest the scales cancel and the glyphs are sharp.
 */
export function ZoomLayer({ frame, control, layoutWidth, children }: ZoomLayerProps): ReactElement {
  const { viewport, settledZoom } = control;
  const { width, height } = frame;
  const paintedRegion = usePaintedRegion(frame, viewport, width / layoutWidth);
  const unzoomedBox = getFormulaBox(frame, INITIAL_VIEWPORT);
  const liveStyle = useAnimatedStyle(() => {
    const box = getFormulaBox(frame, viewport.get());
    return {
      transform: [
        { translateX: box.x - unzoomedBox.x + (box.width - width) / 2 },
        { translateY: box.y - unzoomedBox.y + (box.height - height) / 2 },
        { scale: box.width / width },
      ],
    };
  });
  const settledStyle = {
    left: (width * (1 - settledZoom)) / 2,
    top: (height * (1 - settledZoom)) / 2,
    width: width * settledZoom,
    height: height * settledZoom,
    transform: [{ scale: 1 / settledZoom }],
  };
  return (
    <Animated.View
      style={[styles.layer, { left: unzoomedBox.x, top: unzoomedBox.y, width, height }, liveStyle]}
    >
      <View style={[styles.layer, settledStyle]}>
        <PaintedRegionContext value={paintedRegion}>{children}</PaintedRegionContext>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { position: 'absolute' } });
