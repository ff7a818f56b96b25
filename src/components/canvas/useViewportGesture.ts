import { useEffect, useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampViewport,
  getScrollRange,
  zoomViewport,
  type FormulaFrame,
  type Viewport,
} from '../../lib/edits/viewport';

type SharedViewport = Readonly<Record<keyof Viewport, SharedValue<number>>>;

/** The axes on which the formula, at the settled zoom, is larger than the canvas. */
export type Overflow = Readonly<Record<'x' | 'y', boolean>>;

/** A finger that moves less than this many points is tapping. */
export const TAP_SLOP = 12;
/** Just below the distance at which the page's scroll view takes a touch. */
export const SCROLL_SLOP = 7;

export function readViewport(shared: SharedViewport, frame: FormulaFrame): Viewport {
  'worklet';
  const { zoom, scrollX, scrollY } = shared;
  return clampViewport(frame, { zoom: zoom.get(), scrollX: scrollX.get(), scrollY: scrollY.get() });
}

function writeViewport({ zoom, scrollX, scrollY }: SharedViewport, viewport: Viewport): void {
  'worklet';
  zoom.set(viewport.zoom);
  scrollX.set(viewport.scrollX);
  scrollY.set(viewport.scrollY);
}

/** A swipe along an axis that does not overflow is left to the page, or to the back gesture. */
function getActiveOffsets(isOverflowing: boolean): [number, number] {
  const offset = isOverflowing ? SCROLL_SLOP : Number.MAX_SAFE_INTEGER;
  return [-offset, offset];
}

/** Pinch and pan. The gesture reads `frame` from a shared value, so an edit does not rebuild it. */
export function useViewportGesture(
  { zoom, scrollX, scrollY }: SharedViewport,
  frame: FormulaFrame,
  { x: overflowsX, y: overflowsY }: Overflow,
  onPinchEnd: (zoom: number) => void,
): ComposedGesture {
  const sharedFrame = useSharedValue(frame);
  useEffect(() => sharedFrame.set(frame), [sharedFrame, frame]);

  return useMemo(() => {
    const shared = { zoom, scrollX, scrollY };
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const current = readViewport(shared, sharedFrame.get());
        const focus = { x: focalX, y: focalY };
        writeViewport(shared, zoomViewport(sharedFrame.get(), current, scaleChange, focus));
      })
      .onEnd(() => scheduleOnRN(onPinchEnd, zoom.get()));

    const pan = Gesture.Pan()
      .enabled(overflowsX || overflowsY)
      .activeOffsetX(getActiveOffsets(overflowsX))
      .activeOffsetY(getActiveOffsets(overflowsY))
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        const current = readViewport(shared, sharedFrame.get());
        const scrolled = { scrollX: current.scrollX - changeX, scrollY: current.scrollY - changeY };
        writeViewport(shared, clampViewport(sharedFrame.get(), { ...current, ...scrolled }));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const current = readViewport(shared, sharedFrame.get());
        const range = getScrollRange(sharedFrame.get(), current.zoom);
        scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, range.x] }));
        scrollY.set(withDecay({ velocity: -velocityY, clamp: [0, range.y] }));
      });

    return Gesture.Simultaneous(pinch, pan);
  }, [zoom, scrollX, scrollY, sharedFrame, overflowsX, overflowsY, onPinchEnd]);
}
