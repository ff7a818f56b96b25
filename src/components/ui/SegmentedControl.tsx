import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldLabel } from './FieldLabel';
import { Text } from './Text';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { readonly value: Value; readonly label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A choice of one option. The options wrap onto further rows if they do not fit. */
export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <View
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.background }]}
      >
        {options.map((option) => {
          const isChecked = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChecked}
              onPress={() => onChange(option.value)}
              style={[styles.option, isChecked && { backgroundColor: colors.accent }]}
            >
              <Text variant="label" color={isChecked ? 'onAccent' : 'text'}>
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs, borderRadius: radii.field },
  option: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.key,
  },
});
