import type { GestureResponderEvent, MeasureOnSuccessCallback, View } from 'react-native';
import { KeyRollover } from './keyRollover';

const KEY_SIZE = 50;

/** A row of the keys 0, 1 and 2. */
function createKeyRow() {
  const rollover = new KeyRollover();
  const pressedKeys: number[] = [];
  for (const key of [0, 1, 2]) {
    const measure = (callback: MeasureOnSuccessCallback) =>
      callback(0, 0, KEY_SIZE, KEY_SIZE, key * KEY_SIZE, 0);
    const viewRef = { current: { measure } as View };
    rollover.registerKey({ viewRef, press: () => pressedKeys.push(key) });
  }
  return { rollover, pressedKeys };
}

function createTouchEvent(timeStamp: number, keys: number[], changedKeys: number[]) {
  const createTouch = (key: number) => ({ identifier: key, pageX: key * KEY_SIZE, pageY: 0 });
  const nativeEvent = {
    touches: keys.map(createTouch),
    changedTouches: changedKeys.map(createTouch),
  };
  return { timeStamp, nativeEvent } as unknown as GestureResponderEvent;
}

describe('KeyRollover', () => {
  afterEach(() => jest.useRealTimers());

  it('leaves a single touch to its key', () => {
    const { rollover, pressedKeys } = createKeyRow();
    rollover.handleTouchStart(createTouchEvent(1, [1], [1]));
    expect({ pressedKeys, isActive: rollover.isActive }).toEqual({
      pressedKeys: [],
      isActive: false,
    });
  });

  it('presses the held key before the new one', () => {
    const { rollover, pressedKeys } = createKeyRow();
    rollover.handleTouchStart(createTouchEvent(1, [2], [2]));
    rollover.handleTouchStart(createTouchEvent(2, [0, 2], [0]));
    expect(pressedKeys).toEqual([2, 0]);
  });

  it('presses each key once if an event is delivered twice', () => {
    const { rollover, pressedKeys } = createKeyRow();
    const event = createTouchEvent(1, [0, 1], [0, 1]);
    rollover.handleTouchStart(event);
    rollover.handleTouchStart(event);
    expect(pressedKeys).toEqual([0, 1]);
  });

  it('ends only after the task in which the last touch ends', () => {
    jest.useFakeTimers();
    const { rollover } = createKeyRow();
    rollover.handleTouchStart(createTouchEvent(1, [0, 1], [0, 1]));
    rollover.handleTouchEnd(createTouchEvent(2, [], [0, 1]));
    expect(rollover.isActive).toBe(true);
    jest.runOnlyPendingTimers();
    expect(rollover.isActive).toBe(false);
  });
});
