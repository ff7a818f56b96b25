import { useEffect, useRef, useState, type ReactElement } from 'react';
import {
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
  type TextInputKeyPressEvent,
} from 'react-native';
import type { HardwareKey } from '../../services/keyboardService';
import { restoreHyphens } from '../../utils/restoreHyphens';
import { useDispatch, useEditorStore } from '../app/AppContext';
import { useHardwareKeys } from '../keypad/useHardwareKeys';
import { Text } from '../ui/Text';
import { LITERAL_INPUT_PROPS } from '../ui/TextField';
import { MAX_BAR_FONT_SCALE, sizes, spacing, typography } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { MarkedSource } from './MarkedSource';
import { useDisplayedSource } from './useDisplayedSource';
import { useFieldFocus } from './useFieldFocus';

/** A change of keyboard and a press on the keypad blur the field only for a moment. */
const BLUR_DELAY_MS = 120;
/** The advance width of `fonts.mono`. */
const CHARACTER_WIDTH_EM = 0.6;
const MAX_LINE_COUNT = 4;
/** Enough text to fill `MAX_LINE_COUNT` lines of the widest screen. */
const MAX_SIZING_LENGTH = 1000;
const HARDWARE_KEYS: readonly HardwareKey[] = ['Escape'];

export function SourceField(): ReactElement {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const dispatch = useDispatch();
  const isEditing = useEditorStore((state) => state.mode === 'source');
  const showsSystemKeyboard = useEditorStore((state) => state.keyboard === 'system');
  const requestedSelection = useEditorStore((state) => state.typing?.requestedSelection);
  const { text, mark } = useDisplayedSource();
  const fieldRef = useFieldFocus(isEditing);
  const [width, setWidth] = useState(0);
  const blurTimer = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isFocused, setIsFocused] = useState(false);
  useHardwareKeys(isFocused, HARDWARE_KEYS, () => dispatch({ type: 'discardTyping' }));

  useEffect(() => () => clearTimeout(blurTimer.current), [isEditing]);

  function handleFocus(): void {
    setIsFocused(true);
    clearTimeout(blurTimer.current);
    dispatch({ type: 'startSourceTyping' });
  }

  function handleBlur(): void {
    setIsFocused(false);
    if (isEditing)
      blurTimer.current = setTimeout(() => dispatch({ type: 'closeKeyboard' }), BLUR_DELAY_MS);
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key !== 'Enter') return;
    event.preventDefault();
    dispatch({ type: 'submitTyping' });
  }

  const fontSize = typography.source.fontSize * Math.min(fontScale, MAX_BAR_FONT_SCALE);
  const columnCount = Math.floor(width / (fontSize * CHARACTER_WIDTH_EM));
  const maxLineCount = height < sizes.compactHeight ? 2 : MAX_LINE_COUNT;
  return (
    <View style={styles.field} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <TextInput
        ref={fieldRef}
        aria-label="Source"
        {...LITERAL_INPUT_PROPS}
        multiline
        value={text}
        placeholder="Type a formula"
        placeholderTextColor={colors.textMuted}
        selection={requestedSelection ?? undefined}
        showSoftInputOnFocus={showsSystemKeyboard}
        disableFullscreenUI
        enterKeyHint="done"
        submitBehavior="submit"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onFocus={handleFocus}
        onBlur={handleBlur}
        onChangeText={(newText) =>
          dispatch({ type: 'changeSourceText', text: restoreHyphens(text, newText) })
        }
        onSelectionChange={({ nativeEvent: { selection } }) =>
          dispatch({ type: 'changeSourceSelection', selection })
        }
        onKeyPress={handleKeyPress}
        onSubmitEditing={() => dispatch({ type: 'submitTyping' })}
        style={[
          typography.source,
          styles.input,
          isEditing && styles.scrollingInput,
          { color: colors.text },
        ]}
      />
      {/* At rest this covers the input, which cannot mark part of its text. In use it sizes it. */}
      <View
        aria-hidden
        style={[styles.cover, isEditing ? styles.invisible : { backgroundColor: colors.surface }]}
      >
        {isEditing ? (
          <Text
            variant="source"
            numberOfLines={maxLineCount}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {text.slice(0, MAX_SIZING_LENGTH) || ' '}
          </Text>
        ) : (
          <MarkedSource text={text} mark={mark} tone="accent" columnCount={columnCount} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1 },
  input: {
    ...StyleSheet.absoluteFill,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  // Padding scrolls with the text, and would show part of the next line.
  scrollingInput: { top: spacing.md, bottom: spacing.md, paddingTop: 0, paddingBottom: 0 },
  cover: { minHeight: sizes.touchTarget, paddingVertical: spacing.md, pointerEvents: 'none' },
  invisible: { opacity: 0 },
});
