import {
  use,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Platform, StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { restoreHyphens } from '../../utils/restoreHyphens';
import { FieldLabel } from './FieldLabel';
import { IsOverlayOpeningContext } from './Overlay';
import { Text } from './Text';
import { radii, sizes, spacing, typography } from './tokens';
import { useAnnouncement } from './useAnnouncement';
import { useTheme } from './useTheme';

/** Stops the system keyboard from rewriting mathematics. */
export const LITERAL_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const satisfies TextInputProps;

interface TextFieldProps extends TextInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string | null;
  /** The field holds mathematics or a name: monospace, with no text correction. */
  isSource?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  isSource = false,
  autoFocus = false,
  onChangeText,
  style,
  ref,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle(ref, () => inputRef.current!);

  // Android shows a modal's window before it can take the focus, so `autoFocus` opens no keyboard.
  const isFocusDelayed = autoFocus && Platform.OS === 'android';
  const isOverlayOpening = use(IsOverlayOpeningContext);
  useEffect(() => {
    if (isFocusDelayed && !isOverlayOpening) inputRef.current?.focus();
  }, [isFocusDelayed, isOverlayOpening]);

  const validBorderColor = isFocused ? colors.accent : colors.border;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <FieldLabel>{label}</FieldLabel>}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textMuted}
        disableFullscreenUI
        {...(isSource && LITERAL_INPUT_PROPS)}
        {...props}
        ref={inputRef}
        autoFocus={autoFocus && !isFocusDelayed}
        onChangeText={(text) =>
          onChangeText?.(isSource ? restoreHyphens(props.value ?? '', text) : text)
        }
        onFocus={(event) => {
          setIsFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          props.onBlur?.(event);
        }}
        style={[
          isSource ? typography.source : typography.body,
          styles.input,
          {
            color: colors.text,
            backgroundColor: colors.background,
            borderColor: error ? colors.removed : validBorderColor,
          },
          style,
        ]}
      />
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
  input: {
    minHeight: sizes.touchTarget + spacing.xs,
    paddingHorizontal: spacing.md,
    borderWidth: sizes.focusBorder,
    borderRadius: radii.field,
    fontSize: typography.body.fontSize,
    // iOS shifts single-line input text down when it has a line height.
    lineHeight: undefined,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
