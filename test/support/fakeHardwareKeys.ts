import type {
  HardwareKey,
  HardwareKeysModule,
  KeyDownListener,
} from '../../src/services/keyboardService';

export interface FakeHardwareKeys extends HardwareKeysModule {
  getCapturedKeys(): readonly HardwareKey[];
  /** Like the native module, it reports `key` only while that key is captured. */
  pressKey(key: HardwareKey): void;
}

export function createFakeHardwareKeys(): FakeHardwareKeys {
  const listeners = new Set<KeyDownListener>();
  let capturedKeys: readonly HardwareKey[] = [];
  return {
    async setCapturedKeys(keys) {
      capturedKeys = keys;
    },
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    getCapturedKeys: () => capturedKeys,
    pressKey(key) {
      if (capturedKeys.includes(key)) listeners.forEach((listener) => listener({ key }));
    },
  };
}
