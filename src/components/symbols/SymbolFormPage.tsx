import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Assumption, SymbolDefinition } from '../../lib/derivation/model';
import { formatLabelText } from '../../lib/edits/labelText';
import { createSymbol } from '../../lib/expression/builders';
import { findContradiction, toggleAssumption } from '../../lib/symbols/assumptions';
import {
  createPlainSymbol,
  createSymbolForm,
  parseSymbolForm,
  type SymbolForm,
  type SymbolFormErrors,
} from '../../lib/symbols/symbolForm';
import { SegmentedControl } from '../ui/SegmentedControl';
import { SheetPanel } from '../ui/SheetPanel';
import { TextField } from '../ui/TextField';
import { spacing } from '../ui/tokens';
import { AssumptionPicker } from './AssumptionPicker';

const KIND_OPTIONS = [
  { value: 'scalar', label: 'Scalar' },
  { value: 'matrix', label: 'Matrix' },
] as const;

const DIMENSION_FIELDS = [
  { name: 'rows', label: 'Rows' },
  { name: 'cols', label: 'Columns' },
] as const;

interface SymbolFormPageProps {
  /** Null adds a symbol. */
  definition: SymbolDefinition | null;
  declaredNames: readonly string[];
  onSave: (definition: SymbolDefinition) => void;
  onBack: () => void;
  onClose: () => void;
}

export function SymbolFormPage({
  definition,
  declaredNames,
  onSave,
  onBack,
  onClose,
}: SymbolFormPageProps): ReactElement {
  const [form, setForm] = useState(() => createSymbolForm(definition ?? createPlainSymbol('')));
  const [errors, setErrors] = useState<SymbolFormErrors>({});

  function changeField<Name extends keyof SymbolForm>(name: Name, value: SymbolForm[Name]): void {
    setForm({ ...form, [name]: value });
    setErrors({ ...errors, [name]: null });
  }

  function changeAssumption(assumption: Assumption): void {
    const assumptions = toggleAssumption(form.assumptions, assumption);
    const contradiction = findContradiction(assumptions);
    if (contradiction) setErrors({ ...errors, assumptions: contradiction });
    else changeField('assumptions', assumptions);
  }

  function submitForm(): void {
    const result = parseSymbolForm(form, definition ? [] : declaredNames);
    if (result.ok) onSave(result.definition);
    else setErrors(result.errors);
  }

  return (
    <SheetPanel
      title={definition ? `Edit ${formatLabelText(createSymbol(definition.name))}` : 'New symbol'}
      height="tall"
      onBack={onBack}
      onClose={onClose}
      action={{ label: 'Save', onPress: submitForm }}
    >
      <View style={styles.fields}>
        {!definition && (
          <TextField
            label="Name"
            placeholder="x, theta, A, v_0"
            isSource
            autoFocus
            value={form.name}
            error={errors.name}
            onChangeText={(text) => changeField('name', text)}
          />
        )}
        <SegmentedControl
          label="Kind"
          options={KIND_OPTIONS}
          value={form.kind}
          onChange={(kind) => changeField('kind', kind)}
        />
        {form.kind === 'scalar' ? (
          <AssumptionPicker
            assumptions={form.assumptions}
            error={errors.assumptions}
            onToggle={changeAssumption}
          />
        ) : (
          <View style={styles.dimensions}>
            {DIMENSION_FIELDS.map(({ name, label }) => (
              <View key={name} style={styles.dimension}>
                <TextField
                  label={label}
                  inputMode="numeric"
                  selectTextOnFocus
                  value={form[name]}
                  error={errors[name]}
                  onChangeText={(text) => changeField(name, text)}
                />
              </View>
            ))}
          </View>
        )}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  dimensions: { flexDirection: 'row', gap: spacing.md },
  dimension: { flex: 1 },
});
