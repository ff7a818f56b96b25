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

/** A finger that moves less than this many points is tapping. */
export const TAP_SLOP = 12;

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

/** Pinch and pan. The gesture reads `frame` from a shared value, so an edit does not rebuild it. */
export function useViewportGesture(
  { zoom, scrollX, scrollY }: SharedViewport,
  frame: FormulaFrame,
  settledZoom: number,
  onPinchEnd: (zoom: number) => void,
): ComposedGesture {
  const sharedFrame = useSharedValue(frame);
  useEffect(() => sharedFrame.set(frame), [sharedFrame, frame]);
  const settledRange = getScrollRange(frame, settledZoom);
  const canScroll = settledRange.x > 0 || settledRange.y > 0;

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
      // A formula that fits leaves swipes to the navigator's back gesture.
      .enabled(canScroll)
      .minDistance(TAP_SLOP)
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
  }, [zoom, scrollX, scrollY, sharedFrame, canScroll, onPinchEnd]);
}
