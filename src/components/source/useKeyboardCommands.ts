import {
  getChildSelection,
  getNextSelection,
  getParentSelection,
  getPreviousSelection,
} from '../../lib/edits/navigation';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import type { HardwareKey } from '../../services/keyboardService';
import { useStores } from '../app/AppContext';

interface KeyboardCommands {
  handleCommand(command: KeyCommand): void;
  handleEnter(): void;
  handleHardwareKey(key: HardwareKey): void;
}

/** What a keyboard does in the formula. Until typing starts, its keys act on the selection. */
export function useKeyboardCommands(): KeyboardCommands {
  const { typing, editor } = useStores();
  const isTyping = (): boolean => typing.getState().run !== null;

  /** Key events can arrive in one batch, in which an earlier key has already ended the selection. */
  function hasTarget(): boolean {
    const { selection, caret } = editor.getState();
    return isTyping() || selection !== null || caret !== null;
  }

  function handleEscape(): void {
    if (isTyping()) typing.getState().cancelTyping();
    else editor.getState().select(null);
  }

  function handleVerticalArrow(isUp: boolean): void {
    const { expression, selection, select } = editor.getState();
    if (isTyping() || !expression || !selection) {
      // The slots of a template are in one sequence, with a numerator before its denominator.
      typing.getState().pressKey({ kind: 'move', direction: isUp ? 'left' : 'right' });
    } else {
      const getRelative = isUp ? getParentSelection : getChildSelection;
      select(getRelative(expression, selection) ?? selection);
    }
  }

  return {
    handleCommand(command) {
      if (!hasTarget()) return;
      const { expression, selection, select, deleteSelection } = editor.getState();
      if (isTyping() || !expression || !selection || command.kind === 'text') {
        typing.getState().pressKey(command);
      } else if (command.kind === 'move') {
        const getAdjacent = command.direction === 'right' ? getNextSelection : getPreviousSelection;
        select(getAdjacent(expression, selection) ?? selection);
      } else {
        deleteSelection();
      }
    },

    handleEnter() {
      if (isTyping()) typing.getState().submitTyping();
      else if (hasTarget()) typing.getState().startTyping();
    },

    handleHardwareKey(key) {
      if (key === 'Escape') handleEscape();
      else if (hasTarget()) handleVerticalArrow(key === 'ArrowUp');
    },
  };
}
