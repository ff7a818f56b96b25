import type { HardwareKey, HardwareKeysModule } from '../src/services/keyboardService';

let capturedKeys: readonly HardwareKey[] = [];

/** The stand-in for the native module, on the page's key events. */
export const browserHardwareKeys: HardwareKeysModule = {
  async setCapturedKeys(keys) {
    capturedKeys = keys;
  },

  addListener(_eventName, listener) {
    function handleKeyDown(event: KeyboardEvent): void {
      const key = capturedKeys.find((capturedKey) => capturedKey === event.key);
      if (!key || event.shiftKey || event.ctrlKey || event.altKey || event.metaKey) return;
      event.preventDefault();
      listener({ key });
    }
    // react-native-web's text fields stop key events from bubbling.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return {
      remove: () => document.removeEventListener('keydown', handleKeyDown, { capture: true }),
    };
  },
};
