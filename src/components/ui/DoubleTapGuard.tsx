import { useId, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore } from 'zustand';
import type { Point } from '../../utils/geometry';
import { sizes } from './tokens';

const DOUBLE_TAP_MS = 400;
const GUARD_RADIUS = sizes.touchTarget / 2;

/** A tap that a second one could still turn into a double tap. `x` and `y` are in the window. */
interface RecentTap extends Point {
  readonly layerId: string;
  /** Of the touch event, which an overlay and the screen that renders it both receive. */
  readonly timestamp: number;
}

interface TouchLayer {
  readonly id: string;
  /** For the `onTouchEndCapture` of the layer's root view. */
  recordTap(event: GestureResponderEvent): void;
}

const recentTapStore = createStore<{ tap: RecentTap | null }>(() => ({ tap: null }));

/** Whether `tap` fell on a guard, which must then stay. */
function isGuarded({ layerId, x, y, timestamp }: RecentTap): boolean {
  const { tap: first } = recentTapStore.getState();
  if (!first || first.layerId === layerId || first.timestamp === timestamp) return false;
  return Math.max(Math.abs(x - first.x), Math.abs(y - first.y)) <= GUARD_RADIUS;
}

/** A layer is a screen or an overlay: something that a tap in another layer can open or uncover. */
export function useTouchLayer(): TouchLayer {
  const id = useId();
  return {
    id,
    recordTap({ nativeEvent: { changedTouches }, timeStamp: timestamp }) {
      const [touch] = changedTouches;
      if (!touch) return;
      const tap = { layerId: id, x: touch.pageX, y: touch.pageY, timestamp };
      if (isGuarded(tap)) return;
      recentTapStore.setState({ tap });
      setTimeout(() => {
        if (recentTapStore.getState().tap === tap) recentTapStore.setState({ tap: null });
      }, DOUBLE_TAP_MS);
    },
  };
}

/**
 * Covers the position of a tap that another layer has just received, so that the second tap of a
 * double tap does not press whatever this layer shows there. It must be the layer's last child.
 */
export function DoubleTapGuard({ layerId }: { layerId: string }): ReactElement | null {
  const tap = useStore(recentTapStore, (state) =>
    state.tap?.layerId === layerId ? null : state.tap,
  );
  if (!tap) return null;
  return (
    <View
      testID="double-tap-guard"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.guard, { left: tap.x - GUARD_RADIUS, top: tap.y - GUARD_RADIUS }]}
    />
  );
}

const styles = StyleSheet.create({
  guard: { position: 'absolute', width: 2 * GUARD_RADIUS, height: 2 * GUARD_RADIUS },
});
