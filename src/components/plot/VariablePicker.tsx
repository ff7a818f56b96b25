import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatLabelText } from '../../lib/edits/labelText';
import { createSymbol } from '../../lib/expression/builders';
import { FieldLabel } from '../ui/FieldLabel';
import { radii, sizes, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import { useTheme } from '../ui/useTheme';
import { VariableName } from './VariableName';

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
  const { colors } = useTheme();
  const checkedColors = { borderColor: colors.accent, backgroundColor: colors.accentBackground };
  return (
    <View role="radiogroup" aria-label={LABEL} style={styles.row}>
      <View style={styles.label}>
        <FieldLabel>{LABEL}</FieldLabel>
      </View>
      <View style={styles.row}>
        {names.map((name) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={formatLabelText(createSymbol(name))}
            aria-checked={name === variable}
            onPress={() => onChange(name)}
            style={styles.target}
          >
            <View
              style={[
                styles.option,
                name === variable ? checkedColors : { borderColor: colors.border },
              ]}
            >
              <VariableName name={name} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xs,
  },
  label: { flexGrow: 1 },
  target: { minWidth: sizes.touchTarget, height: sizes.touchTarget, paddingVertical: spacing.xs },
  option: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderWidth: sizes.focusBorder,
    borderRadius: radii.key,
  },
});
