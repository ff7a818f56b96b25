import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLabelText } from '../../lib/edits/labelText';
import { createSymbol } from '../../lib/expression/builders';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

interface VariablePickerProps {
  names: readonly string[];
  variable: string;
  onChange: (name: string) => void;
}

const LABEL = 'Horizontal axis';

export const VariablePicker = memo(function VariablePicker({
  names,
  variable,
  onChange,
}: VariablePickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={LABEL} style={styles.row}>
      <Text aria-hidden variant="captionStrong" color="textMuted" style={styles.label}>
        {LABEL}
      </Text>
      {names.map((name) => (
        <Chip
          key={name}
          role="radio"
          aria-checked={name === variable}
          label={formatLabelText(createSymbol(name))}
          tone={name === variable ? 'accent' : 'neutral'}
          onPress={() => onChange(name)}
        />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.xs },
  label: { flexGrow: 1 },
});
