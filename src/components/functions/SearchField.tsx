import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { LITERAL_INPUT_PROPS, TextField } from '../ui/TextField';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps {
  query: string;
  onChange: (query: string) => void;
  onSubmit: () => void;
}

export function SearchField({ query, onChange, onSubmit }: SearchFieldProps): ReactElement {
  const { colors } = useTheme();
  const input = useRef<TextInput>(null);

  function clearQuery(): void {
    onChange('');
    input.current?.focus();
  }

  return (
    <View style={styles.container}>
      <TextField
        {...LITERAL_INPUT_PROPS}
        ref={input}
        role="searchbox"
        label="Search functions"
        isLabelHidden
        placeholder="Name, or what it does"
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        autoFocus
        returnKeyType="go"
        submitBehavior="submit"
        style={styles.input}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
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
  container: { justifyContent: 'center', marginHorizontal: spacing.lg, marginBottom: spacing.xs },
  input: { paddingHorizontal: sizes.touchTarget },
  searchIcon: { position: 'absolute', left: spacing.md, pointerEvents: 'none' },
  clearButton: { position: 'absolute', right: 0 },
});
