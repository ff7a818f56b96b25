import type { KeyCommand } from '../../lib/typing/keyCommand';
import { useServices, useStores } from '../app/AppContext';

/** Sends a keypad key to the typing store, with a haptic tick. */
export function usePressKey(): (command: KeyCommand) => void {
  const { typing } = useStores();
  const { haptics } = useServices();
  return (command) => {
    haptics.signalSelection();
    typing.getState().pressKey(command);
  };
}
