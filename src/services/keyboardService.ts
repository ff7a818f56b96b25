/** The hardware keys that a text field does not report. */
export type HardwareKey = 'ArrowUp' | 'ArrowDown' | 'Escape';

export type KeyDownListener = (event: { readonly key: HardwareKey }) => void;

/** The interface of the native module in `modules/hardware-keys`. */
export interface HardwareKeysModule {
  /** Replaces the keys that go to `onKeyDown` instead of the focused text field. */
  setCapturedKeys(keys: readonly HardwareKey[]): Promise<void>;
  addListener(eventName: 'onKeyDown', listener: KeyDownListener): { remove(): void };
}

export interface KeyboardService {
  /** Takes `keys` from the text field that has the focus, until the returned function is called. */
  captureKeys(keys: readonly HardwareKey[], onKeyDown: (key: HardwareKey) => void): () => void;
}

/** `nativeModule` is null where the module is not linked, and then no key is captured. */
export function createKeyboardService(nativeModule: HardwareKeysModule | null): KeyboardService {
  // When the focus moves, the next field's capture can start before the previous one ends.
  const captures = new Set<{ readonly keys: readonly HardwareKey[] }>();

  function updateCapturedKeys(): void {
    const capturedKeys = new Set([...captures].flatMap(({ keys }) => keys));
    void nativeModule?.setCapturedKeys([...capturedKeys]);
  }

  return {
    captureKeys(keys, onKeyDown) {
      const capture = { keys };
      const subscription = nativeModule?.addListener('onKeyDown', ({ key }) => {
        if (keys.includes(key)) onKeyDown(key);
      });
      captures.add(capture);
      updateCapturedKeys();
      return () => {
        subscription?.remove();
        captures.delete(capture);
        updateCapturedKeys();
      };
    },
  };
}
