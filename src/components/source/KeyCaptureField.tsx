import { useIsFocused } from 'expo-router';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputSelectionChangeEvent } from 'react-native';
import {
  CAPTURE_PADDING,
  getArrowCommands,
  getTextCommands,
  INITIAL_CAPTURE,
  isPaddingLow,
} from '../../lib/typing/keyboardCapture';
import type { TextRange } from '../../lib/typing/textBuffer';
import type { HardwareKey } from '../../services/keyboardService';
import { restoreHyphens } from '../../utils/restoreHyphens';
import { useEditorStore } from '../app/AppContext';
import { LITERAL_INPUT_PROPS } from '../ui/TextField';
import { useFieldFocus } from './useFieldFocus';
import { useHardwareKeys } from './useHardwareKeys';
import { useKeyboardCommands } from './useKeyboardCommands';

const CENTER_OFFSET = INITIAL_CAPTURE.lengthAfterCursor;
const CENTER: TextRange = { start: CENTER_OFFSET, end: CENTER_OFFSET };
const HARDWARE_KEYS: readonly HardwareKey[] = ['ArrowUp', 'ArrowDown', 'Escape'];

interface PaddedFieldProps {
  onReset: () => void;
}

function PaddedField({ onReset }: PaddedFieldProps): ReactElement {
  const fieldRef = useFieldFocus(true);
  const showsSystemKeyboard = useEditorStore((state) => state.keyboard === 'system');
  const target = useEditorStore((state) => state.selection ?? state.caret);
  const mode = useEditorStore((state) => state.mode);
  const { handleCommand, handleEnter, handleHardwareKey } = useKeyboardCommands();
  const [isFocused, setIsFocused] = useState(false);
  useHardwareKeys(isFocused, HARDWARE_KEYS, handleHardwareKey);
  const capture = useRef(INITIAL_CAPTURE);
  // Cursor events from before the field has taken its initial selection are not arrow keys.
  const [isCentered, setIsCentered] = useState(false);

  // The button that changed either of these may have taken the focus.
  useEffect(() => fieldRef.current?.focus(), [fieldRef, target, mode]);

  function handleChangeText(text: string): void {
    const commands = getTextCommands(capture.current, restoreHyphens(capture.current.text, text));
    capture.current = { ...capture.current, text };
    setIsCentered(true);
    commands.forEach(handleCommand);
    if (isPaddingLow(capture.current)) onReset();
  }

  function handleSelectionChange({ nativeEvent }: TextInputSelectionChangeEvent): void {
    const { start, end } = nativeEvent.selection;
    // iOS can select the character that Backspace is about to delete. Longer ranges are padding.
    if (end - start > 1) onReset();
    if (start !== end) return;
    if (!isCentered && Math.abs(end - CENTER_OFFSET) > 1) return;
    setIsCentered(true);
    const lengthAfterCursor = capture.current.text.length - end;
    const commands = getArrowCommands(capture.current, lengthAfterCursor);
    capture.current = { ...capture.current, lengthAfterCursor };
    commands.forEach(handleCommand);
    if (isPaddingLow(capture.current)) onReset();
  }

  return (
    <TextInput
      ref={fieldRef}
      testID="key-capture"
      aria-hidden
      tabIndex={-1}
      {...LITERAL_INPUT_PROPS}
      defaultValue={CAPTURE_PADDING}
      selection={isCentered ? undefined : CENTER}
      showSoftInputOnFocus={showsSystemKeyboard}
      caretHidden
      contextMenuHidden
      disableFullscreenUI
      enterKeyHint="done"
      submitBehavior="submit"
      blurOnSubmit={false}
      onFocus={() => setIsFocused(true)}
      onBlur={() => setIsFocused(false)}
      onChangeText={handleChangeText}
      onSelectionChange={handleSelectionChange}
      onSubmitEditing={handleEnter}
      style={styles.field}
    />
  );
}

/** The invisible field through which a hardware or system keyboard types in the formula. */
export function KeyCaptureField(): ReactElement | null {
  const isScreenFocused = useIsFocused();
  const isListening = useEditorStore(
    ({ mode, typing, selection, caret, sheet, question }) =>
      mode === 'formula' ||
      (mode === 'off' && !typing && !sheet && !question && (selection ?? caret) !== null),
  );
  const keyboard = useEditorStore((state) => state.keyboard);
  const [resetCount, setResetCount] = useState(0);
  if (!isScreenFocused || !isListening) return null;
  // Focusing again would move the cursor on iOS, so a change of keyboard mounts a new field.
  return (
    <PaddedField key={`${keyboard}-${resetCount}`} onReset={() => setResetCount(resetCount + 1)} />
  );
}

const styles = StyleSheet.create({
  field: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
