import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import type { ParameterDefinition } from '../../lib/operations/parameters';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

export interface FieldDefinition extends Omit<ParameterDefinition, 'getInitialValue'> {
  /** The form shows it only on request. */
  readonly isAdvanced?: boolean;
}

interface ParameterFieldProps {
  definition: FieldDefinition;
  text: string;
  error: string | null;
  autoFocus: boolean;
  onChange: (text: string) => void;
  onSubmit: () => void;
}

export function ParameterField({
  definition: { label, kind, choices = [], isOptional },
  text,
  error,
  autoFocus,
  onChange,
  onSubmit,
}: ParameterFieldProps): ReactElement {
  const { colors } = useTheme();
  if (kind === 'choice') {
    return <SegmentedControl label={label} options={choices} value={text} onChange={onChange} />;
  }
  if (kind === 'switch') {
    return (
      <View style={styles.switchRow}>
        <Text aria-hidden variant="label" style={styles.switchLabel}>
          {label}
        </Text>
        <Switch
          accessibilityLabel={label}
          value={text === 'true'}
          trackColor={{ true: colors.accent, false: colors.switchTrack }}
          thumbColor={colors.switchThumb}
          onValueChange={(isOn) => onChange(String(isOn))}
        />
      </View>
    );
  }
  return (
    <TextField
      label={label}
      isSource
      value={text}
      error={error}
      placeholder={isOptional ? 'Optional' : undefined}
      inputMode={kind === 'integer' ? 'numeric' : 'text'}
      autoFocus={autoFocus}
      selectTextOnFocus
      returnKeyType="go"
      submitBehavior="submit"
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
    />
  );
}

const styles = StyleSheet.create({
  switchRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  switchLabel: { flex: 1 },
});
