import { useEffect, useEffectEvent } from 'react';
import type { HardwareKey } from '../../services/keyboardService';
import { useServices } from '../app/AppContext';

/**
 * Takes `keys`, which must be a constant, from a text field. `isFocused` must follow the field's
 * `onFocus` and `onBlur`, because Android captures from the view that already has the focus.
 */
export function useHardwareKeys(
  isFocused: boolean,
  keys: readonly HardwareKey[],
  onKeyDown: (key: HardwareKey) => void,
): void {
  const { keyboard } = useServices();
  const handleKeyDown = useEffectEvent(onKeyDown);
  useEffect(() => {
    if (!isFocused) return;
    return keyboard.captureKeys(keys, (key) => handleKeyDown(key));
  }, [isFocused, keyboard, keys]);
}
