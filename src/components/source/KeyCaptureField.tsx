import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useEditorStore } from '../app/AppContext';
import { KeyCapture } from '../keypad/KeyCapture';
import { useKeyboardCommands } from './useKeyboardCommands';

/** Lets a hardware or system keyboard type in the current line, or act on its selection. */
export function KeyCaptureField(): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const isListening = useEditorStore(
    ({ mode, typing, selection, caret, sheet, question }) =>
      mode === 'formula' ||
      (mode === 'off' && !typing && !sheet && !question && (selection ?? caret) !== null),
  );
  const keyboard = useEditorStore((state) => state.keyboard);
  // The button that changed any of these may have taken the focus.
  const focusKey = useEditorStore(
    useShallow(({ selection, caret, mode, focusRequestCount }) => [
      selection,
      caret,
      mode,
      focusRequestCount,
    ]),
  );
  const { handleCommand, handleEnter, handleHardwareKey } = useKeyboardCommands();
  if (!isScreenFocused || !isListening) return null;
  return (
    <KeyCapture
      keyboard={keyboard}
      focusKey={focusKey}
      onCommand={handleCommand}
      onEnter={handleEnter}
      onHardwareKey={handleHardwareKey}
    />
  );
}
