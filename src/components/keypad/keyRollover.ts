import { createContext, type RefObject } from 'react';
import type { GestureResponderEvent, NativeTouchEvent, View } from 'react-native';

interface RegisteredKey {
  readonly viewRef: RefObject<View | null>;
  readonly press: () => void;
}

/**
 * Presses the keys of concurrent touches. React Native has one responder, so the second touch's
 * `Pressable` never fires. From the start of a second touch until the last one ends, keys are found
 * by position and pressed in the order that their touches started.
 */
export class KeyRollover {
  /** While true, a key must ignore its own press event. */
  isActive = false;
  private readonly keys = new Set<RegisteredKey>();
  private lastEventTime: number | undefined;
  private endTimer: ReturnType<typeof setTimeout> | undefined;

  /** Returns the function that unregisters `key`. */
  registerKey(key: RegisteredKey): () => void {
    this.keys.add(key);
    return () => void this.keys.delete(key);
  }

  readonly handleTouchStart = ({ nativeEvent, timeStamp }: GestureResponderEvent): void => {
    clearTimeout(this.endTimer);
    const touches = Array.from(nativeEvent.touches);
    if (touches.length === 1) this.isActive = false;
    // iOS sends the same event to each target of touches that start at the same time.
    if (touches.length === 1 || (this.isActive && timeStamp === this.lastEventTime)) return;

    const newTouches = Array.from(nativeEvent.changedTouches);
    const heldTouches = touches.filter(
      (touch) => !newTouches.some(({ identifier }) => identifier === touch.identifier),
    );
    const untypedTouches = this.isActive ? newTouches : [...heldTouches, ...newTouches];
    this.isActive = true;
    this.lastEventTime = timeStamp;
    untypedTouches.forEach((touch) => this.pressKeyAt(touch));
  };

  /** The rollover ends after the press event of the last touch, which comes in the same task. */
  readonly handleTouchEnd = ({ nativeEvent }: GestureResponderEvent): void => {
    if (this.isActive && nativeEvent.touches.length === 0)
      this.endTimer = setTimeout(() => (this.isActive = false));
  };

  private pressKeyAt({ pageX, pageY }: NativeTouchEvent): void {
    for (const { viewRef, press } of [...this.keys]) {
      viewRef.current?.measure((_left, _top, width, height, x, y) => {
        if (pageX >= x && pageX < x + width && pageY >= y && pageY < y + height) press();
      });
    }
  }
}

export const KeyRolloverContext = createContext<KeyRollover | null>(null);
