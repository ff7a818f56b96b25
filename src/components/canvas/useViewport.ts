import { useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  clampViewport,
  clampZoom,
  getFormulaBox,
  getScrollRange,
  revealBox,
  zoomViewport,
  type FormulaFrame,
  type Viewport,
} from '../../lib/edits/viewport';
import { scaleBox, type Box } from '../../utils/geometry';
import { durations } from '../ui/tokens';

export interface ViewportControl {
  /** Follows the fingers, on the UI thread. */
  readonly viewport: DerivedValue<Viewport>;
  /** The zoom at the end of the last pinch, at which the formula is drawn. */
  readonly settledZoom: number;
  readonly gesture: ComposedGesture;
  /** The formula's box on the canvas at this moment. */
  getCurrentBox(): Box;
  /** Scrolls to `box`, which is in the formula's points at the settled zoom. */
  reveal(box: Box): void;
  resetZoom(): void;
}

/** A finger that moves less than this many points is tapping. */
export const TAP_SLOP = 12;

export function useViewport(frame: FormulaFrame): ViewportControl {
  const zoom = useSharedValue(1);
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const [pinchedZoom, setPinchedZoom] = useState(1);
  const settledZoom = clampZoom(frame, pinchedZoom);
  const viewport = useDerivedValue(() => ({
    zoom: zoom.get(),
    scrollX: scrollX.get(),
    scrollY: scrollY.get(),
  }));

  function getViewport(): Viewport {
    'worklet';
    return clampViewport(frame, {
      zoom: zoom.get(),
      scrollX: scrollX.get(),
      scrollY: scrollY.get(),
    });
  }

  function setViewport(next: Viewport): void {
    'worklet';
    zoom.set(next.zoom);
    scrollX.set(next.scrollX);
    scrollY.set(next.scrollY);
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      setViewport(zoomViewport(frame, getViewport(), scaleChange, { x: focalX, y: focalY }));
    })
    .onEnd(() => scheduleOnRN(setPinchedZoom, zoom.get()));

  const settledRange = getScrollRange(frame, settledZoom);
  const pan = Gesture.Pan()
    // A formula that fits leaves swipes to the navigator's back gesture.
    .enabled(settledRange.x > 0 || settledRange.y > 0)
    .minDistance(TAP_SLOP)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const current = getViewport();
      const scrolled = { scrollX: current.scrollX - changeX, scrollY: current.scrollY - changeY };
      setViewport(clampViewport(frame, { ...current, ...scrolled }));
    })
    .onEnd(({ velocityX, velocityY }) => {
      const range = getScrollRange(frame, getViewport().zoom);
      scrollX.set(withDecay({ velocity: -velocityX, clamp: [0, range.x] }));
      scrollY.set(withDecay({ velocity: -velocityY, clamp: [0, range.y] }));
    });

  return {
    viewport,
    settledZoom,
    gesture: Gesture.Simultaneous(pinch, pan),
    getCurrentBox: () => getFormulaBox(frame, getViewport()),
    reveal(box) {
      const current = getViewport();
      const next = revealBox(frame, current, scaleBox(box, 1 / settledZoom));
      const timing = { duration: durations.short };
      if (next.scrollX !== current.scrollX) scrollX.set(withTiming(next.scrollX, timing));
      if (next.scrollY !== current.scrollY) scrollY.set(withTiming(next.scrollY, timing));
    },
    resetZoom() {
      zoom.set(withTiming(1, { duration: durations.medium }));
      setPinchedZoom(1);
    },
  };
}
