import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { use, useEffect, useEffectEvent, useId, type ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { useStore } from 'zustand';
import { speakExpression } from '../../lib/speech/speakExpression';
import { createFieldRun, readFieldRun } from '../../lib/typing/fieldRun';
import type { HardwareKey } from '../../services/keyboardService';
import { useServices } from '../app/AppContext';
import { KeyCapture } from '../keypad/KeyCapture';
import { FieldLabel } from '../ui/FieldLabel';
import { IconButton } from '../ui/IconButton';
import { IsOverlayOpeningContext } from '../ui/Overlay';
import { Text } from '../ui/Text';
import { LITERAL_INPUT_PROPS } from '../ui/TextField';
import { radii, sizes, spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { useTheme } from '../ui/useTheme';
import { FieldFormula } from './FieldFormula';
import { useMathForm } from './mathFormStore';

const PASTE_ICON_SIZE = 18;

interface MathFieldProps {
  label: string;
  /** Canonical source or typed text. */
  value: string;
  /** Gives canonical source, '' for an empty field, or else the typed text while it is invalid. */
  onChange: (text: string) => void;
  error?: string | null;
  placeholder?: string;
  autoFocus?: boolean;
  onFocus?: () => void;
}

/** A labelled field that holds a typeset formula. It must be inside a `MathForm`. */
export function MathField(props: MathFieldProps): ReactElement {
  const { label, value, placeholder, autoFocus = false } = props;
  const { colors } = useTheme();
  const { clipboard } = useServices();
  const { store, fieldContext, submit } = useMathForm();
  const { activateField, deactivateField, pressKey, requestFocus } = store.getState();
  const id = useId();
  const onChange = useLatestCallback(props.onChange);
  const active = useStore(store, ({ activeField }) =>
    activeField?.id === id ? activeField : null,
  );
  const keyboard = useStore(store, (state) => state.keyboard);
  const focusRequestCount = useStore(store, (state) => state.focusRequestCount);
  // Android gives a modal's window the focus only once it has opened.
  const isOverlayOpening = use(IsOverlayOpeningContext);

  const { preview, errorMessage } =
    active?.reading ?? readFieldRun(createFieldRun(value, fieldContext));
  const error = errorMessage ?? props.error;
  const spokenValue = preview ? speakExpression(preview.expression) : undefined;
  useAnnouncement(error);
  useAnnouncement(active && spokenValue, { interrupts: true });

  function startTyping(): void {
    activateField({ id, run: createFieldRun(value, fieldContext), value, onChange });
    props.onFocus?.();
  }

  const restartIfReplaced = useEffectEvent(() => {
    // A value that the form itself has set replaces what was being typed.
    const field = store.getState().activeField;
    if (field?.id === id && field.value !== value) startTyping();
  });
  useEffect(() => restartIfReplaced(), [value]);

  const startIfAutoFocused = useEffectEvent(() => autoFocus && startTyping());
  useEffect(() => {
    startIfAutoFocused();
    return () => {
      if (store.getState().activeField?.id === id) store.getState().deactivateField();
    };
  }, [store, id]);

  // A second tap keeps the selected value, and puts the cursor after it.
  function handlePress(): void {
    if (!active) return startTyping();
    if (active.reading.preview?.selection?.path === '')
      pressKey({ kind: 'move', direction: 'right' });
    requestFocus();
  }

  function handleHardwareKey(key: HardwareKey): void {
    if (key === 'Escape') deactivateField();
    else pressKey({ kind: 'move', direction: key === 'ArrowUp' ? 'left' : 'right' });
  }

  async function paste(): Promise<void> {
    requestFocus();
    const text = (await clipboard.getText()).trim();
    if (text !== '') pressKey({ kind: 'paste', text });
  }

  const validBorderColor = active ? colors.accent : colors.border;
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View
        style={[
          styles.box,
          {
            backgroundColor: colors.background,
            borderColor: error ? colors.removed : validBorderColor,
          },
        ]}
      >
        {/* This unseen input is the field for screen readers, dictation and the Tab key. */}
        <TextInput
          aria-label={label}
          aria-valuetext={spokenValue}
          tabIndex={active ? -1 : 0}
          {...LITERAL_INPUT_PROPS}
          value={value}
          showSoftInputOnFocus={false}
          caretHidden
          onFocus={startTyping}
          onChangeText={onChange}
          onSubmitEditing={submit}
          style={styles.input}
        />
        <FieldFormula
          preview={preview}
          placeholder={placeholder}
          isActive={active !== null}
          onPress={handlePress}
        />
        {active && (
          <>
            <KeyCapture
              keyboard={keyboard}
              focusKey={`${focusRequestCount} ${isOverlayOpening}`}
              onCommand={pressKey}
              onEnter={submit}
              onHardwareKey={handleHardwareKey}
            />
            <IconButton
              icon={ClipboardPaste}
              iconSize={PASTE_ICON_SIZE}
              label={`Paste into ${label}`}
              color="textMuted"
              onPress={() => void paste()}
            />
          </>
        )}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="removed">
          {error}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    minHeight: sizes.touchTarget + spacing.xs,
    borderWidth: sizes.focusBorder,
    borderRadius: radii.field,
    overflow: 'hidden',
  },
  input: {
    ...StyleSheet.absoluteFill,
    color: 'transparent',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
