import {
  getChildSelection,
  getNextSelection,
  getParentSelection,
  getPreviousSelection,
} from '../../lib/edits/navigation';
import type { Selection } from '../../lib/edits/selection';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import type { HardwareKey } from '../../services/keyboardService';
import { useDispatch, useStores } from '../app/AppContext';

interface KeyboardCommands {
  handleCommand(command: KeyCommand): void;
  handleEnter(): void;
  handleHardwareKey(key: HardwareKey): void;
}

/** What a keyboard does in the formula. Until typing starts, its keys act on the selection. */
export function useKeyboardCommands(): KeyboardCommands {
  const { editor } = useStores();
  const dispatch = useDispatch();
  const select = (selection: Selection | null): boolean => dispatch({ type: 'select', selection });
  const isTyping = (): boolean => editor.getState().typing !== null;

  /** Key events can arrive in one batch, in which an earlier key has already ended the selection. */
  function hasTarget(): boolean {
    const { selection, caret } = editor.getState();
    return isTyping() || selection !== null || caret !== null;
  }

  function handleEscape(): void {
    if (isTyping()) dispatch({ type: 'discardTyping' });
    else select(null);
  }

  function handleVerticalArrow(isUp: boolean): void {
    const { expression, selection } = editor.getState();
    if (isTyping() || !expression || !selection) {
      // The slots of a template are in one sequence, with a numerator before its denominator.
      dispatch({ type: 'pressKey', command: { kind: 'move', direction: isUp ? 'left' : 'right' } });
    } else {
      const getRelative = isUp ? getParentSelection : getChildSelection;
      select(getRelative(expression, selection) ?? selection);
    }
  }

  return {
    handleCommand(command) {
      if (!hasTarget()) return;
      const { expression, selection } = editor.getState();
      if (isTyping() || !expression || !selection || 'text' in command) {
        dispatch({ type: 'pressKey', command });
      } else if (command.kind === 'move') {
        const getAdjacent = command.direction === 'right' ? getNextSelection : getPreviousSelection;
        select(getAdjacent(expression, selection) ?? selection);
      } else {
        dispatch({ type: 'deleteSelection' });
      }
    },

    handleEnter() {
      if (isTyping()) dispatch({ type: 'submitTyping' });
      else if (hasTarget()) dispatch({ type: 'startTyping' });
    },

    handleHardwareKey(key) {
      if (key === 'Escape') handleEscape();
      else if (hasTarget()) handleVerticalArrow(key === 'ArrowUp');
    },
  };
}
