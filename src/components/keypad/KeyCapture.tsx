import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputSelectionChangeEvent } from 'react-native';
import {
  CAPTURE_PADDING,
  getArrowCommands,
  getTextCommands,
  INITIAL_CAPTURE,
  isPaddingLow,
} from '../../lib/typing/keyboardCapture';
import type { KeyCommand } from '../../lib/typing/keyCommand';
import type { TextRange } from '../../lib/typing/textBuffer';
import type { HardwareKey } from '../../services/keyboardService';
import { restoreHyphens } from '../../utils/restoreHyphens';
import { LITERAL_INPUT_PROPS } from '../ui/TextField';
import type { KeyboardKind } from './Keypad';
import { useHardwareKeys } from './useHardwareKeys';

const CENTER_OFFSET = INITIAL_CAPTURE.lengthAfterCursor;
const CENTER: TextRange = { start: CENTER_OFFSET, end: CENTER_OFFSET };
const HARDWARE_KEYS: readonly HardwareKey[] = ['ArrowUp', 'ArrowDown', 'Escape'];

interface KeyCaptureProps {
  keyboard: KeyboardKind;
  /** The field takes the focus back whenever this changes. */
  focusKey: unknown;
  onCommand: (command: KeyCommand) => void;
  onEnter: () => void;
  onHardwareKey: (key: HardwareKey) => void;
}

function PaddedField(props: KeyCaptureProps & { onReset: () => void }): ReactElement {
  const { keyboard, focusKey, onCommand, onEnter, onHardwareKey, onReset } = props;
  const fieldRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  useHardwareKeys(isFocused, HARDWARE_KEYS, onHardwareKey);
  const capture = useRef(INITIAL_CAPTURE);
  // Cursor events from before the field has taken its initial selection are not arrow keys.
  const [isCentered, setIsCentered] = useState(false);

  useEffect(() => fieldRef.current?.focus(), [focusKey]);
  useEffect(() => {
    const field = fieldRef.current;
    return () => field?.blur();
  }, []);

  function handleChangeText(text: string): void {
    const commands = getTextCommands(capture.current, restoreHyphens(capture.current.text, text));
    capture.current = { ...capture.current, text };
    setIsCentered(true);
    commands.forEach((command) => onCommand(command));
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
    commands.forEach((command) => onCommand(command));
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
      showSoftInputOnFocus={keyboard === 'system'}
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
      onSubmitEditing={onEnter}
      style={styles.field}
    />
  );
}

/** The invisible field through which a hardware or system keyboard types in a formula. */
export function KeyCapture(props: KeyCaptureProps): ReactElement {
  const [resetCount, setResetCount] = useState(0);
  // Focusing again would move the cursor on iOS, so a change of keyboard mounts a new field.
  const key = `${props.keyboard}-${resetCount}`;
  return <PaddedField key={key} {...props} onReset={() => setResetCount(resetCount + 1)} />;
}

const styles = StyleSheet.create({
  field: { position: 'absolute', width: 1, height: 1, opacity: 0 },
});
