import type { ComposedGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import {
  getFormulaBox,
  getScrollRange,
  revealBox,
  type FormulaFrame,
  type Viewport,
} from '../../lib/edits/viewport';
import { scaleBox, type Box } from '../../utils/geometry';
import { durations } from '../ui/tokens';
import { readViewport, useViewportGesture, type Overflow } from './useViewportGesture';

export interface ViewportControl {
  /** Follows the fingers, on the UI thread. */
  readonly viewport: DerivedValue<Viewport>;
  /** The zoom at the end of the last pinch, at which the formula is drawn. */
  readonly settledZoom: number;
  readonly overflow: Overflow;
  readonly gesture: ComposedGesture;
  /** The formula's box on the canvas at this moment. */
  getCurrentBox(): Box;
  /** Scrolls to `box`, which is in the formula's points at the settled zoom. */
  reveal(box: Box): void;
  resetZoom(): void;
}

export function useViewport(
  frame: FormulaFrame,
  settledZoom: number,
  onZoomSettle: (zoom: number) => void,
): ViewportControl {
  const zoom = useSharedValue(settledZoom);
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);
  const range = getScrollRange(frame, settledZoom);
  const overflow = { x: range.x >= 1, y: range.y >= 1 };
  const viewport = useDerivedValue(() => ({
    zoom: zoom.get(),
    scrollX: scrollX.get(),
    scrollY: scrollY.get(),
  }));

  const gesture = useViewportGesture({ zoom, scrollX, scrollY }, frame, overflow, onZoomSettle);

  function getViewport(): Viewport {
    return readViewport({ zoom, scrollX, scrollY }, frame);
  }

  return {
    viewport,
    settledZoom,
    overflow,
    gesture,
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
      onZoomSettle(1);
    },
  };
}
