import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ParameterDefinition } from '../../lib/operations/parameters';
import { MathField } from '../mathField/MathField';
import { CheckboxRow } from '../ui/CheckboxRow';
import { Chip } from '../ui/Chip';
import { SegmentedControl } from '../ui/SegmentedControl';
import { TextField } from '../ui/TextField';
import { spacing } from '../ui/tokens';
import { FormulaChoices } from './FormulaChoices';

export interface FieldDefinition extends Omit<ParameterDefinition, 'getInitialValue'> {
  /** The form shows it only on request. */
  readonly isAdvanced?: boolean;
}

interface ParameterFieldProps {
  definition: FieldDefinition;
  text: string;
  suggestions?: readonly string[];
  error: string | null;
  autoFocus: boolean;
  onChange: (text: string) => void;
  onFocus?: () => void;
  onSubmit: () => void;
}

export function ParameterField({
  definition: { label, kind, choices = [], isOptional },
  text,
  suggestions = [],
  error,
  autoFocus,
  onChange,
  onFocus,
  onSubmit,
}: ParameterFieldProps): ReactElement {
  if (kind === 'choice' && suggestions.length > 0) {
    return <FormulaChoices label={label} sources={suggestions} value={text} onChange={onChange} />;
  }
  if (kind === 'choice') {
    return <SegmentedControl label={label} options={choices} value={text} onChange={onChange} />;
  }
  if (kind === 'switch') {
    return (
      <CheckboxRow
        label={label}
        isChecked={text === 'true'}
        onChange={(isChecked) => onChange(String(isChecked))}
      />
    );
  }
  const fieldProps = {
    label,
    value: text,
    error,
    autoFocus,
    placeholder: isOptional ? 'Optional' : undefined,
  };
  if (kind !== 'word') return <MathField {...fieldProps} onChange={onChange} onFocus={onFocus} />;
  return (
    <>
      <TextField
        {...fieldProps}
        isSource
        selectTextOnFocus
        returnKeyType="go"
        submitBehavior="submit"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={suggestion}
              tone={suggestion === text ? 'accent' : 'neutral'}
              onPress={() => onChange(suggestion)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
