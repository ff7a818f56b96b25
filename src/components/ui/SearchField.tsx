import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import {
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
  type TextInput,
  type TextInputProps,
} from 'react-native';
import { IconButton } from './IconButton';
import { LITERAL_INPUT_PROPS, TextField } from './TextField';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from './tokens';
import { useTheme } from './useTheme';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends Pick<
  TextInputProps,
  'placeholder' | 'autoFocus' | 'returnKeyType' | 'submitBehavior' | 'onSubmitEditing'
> {
  label: string;
  style?: StyleProp<ViewStyle>;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({
  query,
  onChange,
  style,
  ...fieldProps
}: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <View style={[styles.container, style]}>
      <TextField
        {...LITERAL_INPUT_PROPS}
        ref={input}
        role="searchbox"
        isLabelHidden
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        returnKeyType="search"
        style={styles.input}
        onChangeText={onChange}
        {...fieldProps}
      />
      <View style={styles.searchIcon}>
        <Search size={sizes.icon} color={colors.textMuted} />
      </View>
      {query !== '' && (
        <IconButton
          icon={CircleX}
          label="Clear search"
          color="textMuted"
          style={styles.clearButton}
          onPress={clearQuery}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
  input: { paddingHorizontal: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
