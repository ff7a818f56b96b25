import { getNextSelection, getPreviousSelection } from '../../lib/edits/navigation';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import { useStores } from '../app/AppContext';

interface KeyboardCommands {
  handleCommand(command: KeyCommand): void;
  handleEnter(): void;
  handleEscape(): void;
}

/** What a keyboard does in the formula. Until typing starts, its keys act on the selection. */
export function useKeyboardCommands(): KeyboardCommands {
  const { typing, editor } = useStores();
  const isTyping = (): boolean => typing.getState().run !== null;

  return {
    handleCommand(command) {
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
      else typing.getState().startTyping();
    },

    handleEscape() {
      if (isTyping()) typing.getState().cancelTyping();
      else editor.getState().select(null);
    },
  };
}
