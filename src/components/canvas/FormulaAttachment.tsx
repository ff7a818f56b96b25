import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';
import {
  getFormulaBox,
  INITIAL_VIEWPORT,
  type FormulaFrame,
  type Viewport,
} from '../../lib/edits/viewport';
import { clamp } from '../../utils/clamp';

interface FormulaAttachmentProps {
  frame: FormulaFrame;
  viewport: DerivedValue<Viewport>;
  edge: 'top' | 'bottom';
  /** From the formula's `edge` to the top of this view, in points. */
  offset: number;
  minTop?: number;
  maxTop?: number;
  children: ReactNode;
}

/** A full-width row that follows an edge of the formula as it zooms, and keeps its own size. */
export function FormulaAttachment({
  frame,
  viewport,
  edge,
  offset,
  minTop = -Infinity,
  maxTop = Infinity,
  children,
}: FormulaAttachmentProps): ReactElement {
  function getTop(current: Viewport): number {
    'worklet';
    const box = getFormulaBox(frame, current);
    const top = box.y + (edge === 'bottom' ? box.height : 0) + offset;
    return clamp(top, minTop, maxTop);
  }
  const initialTop = getTop(INITIAL_VIEWPORT);
  const liveStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: getTop(viewport.get()) - initialTop }],
  }));
  return (
    <Animated.View style={[styles.row, { top: initialTop }, liveStyle]}>{children}</Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, alignItems: 'center', pointerEvents: 'box-none' },
});
