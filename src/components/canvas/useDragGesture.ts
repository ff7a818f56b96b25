import { useMemo } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Box, Point } from '../../utils/geometry';
import { SCROLL_SLOP, TAP_SLOP } from './useViewportGesture';

/** Where a drag can start, on the canvas. A touch that moves elsewhere is left to scrolling. */
export interface DragAreas {
  /** The selection, which drags in any direction. */
  readonly selection: Box | null;
  /** The formula, whose parts drag sideways, or in any direction after a long press. */
  readonly formula: Box | null;
}

/** Points are on the canvas. The functions must keep their identity. */
interface DragHandlers {
  getAreas(): DragAreas;
  onMove(start: Point, point: Point): void;
  onEnd(start: Point, point: Point, isReleased: boolean): void;
}

export interface DragGesture {
  readonly gesture: PanGesture;
  /** The finger's distance from where it started. */
  readonly offset: SharedValue<Point>;
  /** For a long press, which has taken the current touch from the page's scroll view. */
  allowAnyDirection(): void;
}

const NO_AREAS: DragAreas = { selection: null, formula: null };

function isInside(box: Box | null, { x, y }: Point): boolean {
  'worklet';
  return !!box && x >= box.x && x <= box.x + box.width && y >= box.y && y <= box.y + box.height;
}

/** The pan that drags a part. */
export function useDragGesture({ getAreas, onMove, onEnd }: DragHandlers): DragGesture {
  const areas = useSharedValue(NO_AREAS);
  const start = useSharedValue<Point>({ x: 0, y: 0 });
  const offset = useSharedValue<Point>({ x: 0, y: 0 });
  const isHeld = useSharedValue(false);
  const isActive = useSharedValue(false);

  const gesture = useMemo(() => {
    const updateAreas = (): void => areas.set(getAreas());
    return Gesture.Pan()
      .withTestId('formula-drag')
      .maxPointers(1)
      .manualActivation(true)
      .onTouchesDown(({ allTouches: [touch] }) => {
        if (touch) start.set({ x: touch.x, y: touch.y });
        isHeld.set(false);
        scheduleOnRN(updateAreas);
      })
      .onTouchesMove(({ allTouches: [touch, secondTouch] }, manager) => {
        if (!touch || secondTouch) return manager.fail();
        if (isActive.get()) return;
        const distanceX = Math.abs(touch.x - start.get().x);
        const distanceY = Math.abs(touch.y - start.get().y);
        const distance = Math.hypot(distanceX, distanceY);
        if (isInside(areas.get().selection, start.get())) {
          if (distance >= SCROLL_SLOP - 1) manager.activate();
        } else if (distance > TAP_SLOP) {
          const isDrag = distanceX > distanceY || isHeld.get();
          if (isDrag && isInside(areas.get().formula, start.get())) manager.activate();
          else manager.fail();
        }
      })
      .onStart(() => isActive.set(true))
      .onFinalize(() => isActive.set(false))
      .onUpdate(({ x, y }) => {
        offset.set({ x: x - start.get().x, y: y - start.get().y });
        scheduleOnRN(onMove, start.get(), { x, y });
      })
      .onEnd(({ x, y }, isReleased) => scheduleOnRN(onEnd, start.get(), { x, y }, isReleased));
  }, [areas, start, isHeld, offset, isActive, getAreas, onMove, onEnd]);

  return { gesture, offset, allowAnyDirection: () => isHeld.set(true) };
}
