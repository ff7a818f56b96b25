import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radii, sizes, spacing } from './tokens';
import { Touchable } from './Touchable';
import { useTheme } from './useTheme';

const CHECK_STROKE_WIDTH = 3;

interface CheckboxRowProps {
  label: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** A form's on-or-off option. The whole row is the touch target. */
export function CheckboxRow({ label, isChecked, onChange }: CheckboxRowProps): ReactElement {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { borderColor: colors.accent, backgroundColor: colors.accent }
    : { borderColor: colors.textMuted };
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <View style={[styles.box, boxColors]}>
        {isChecked && (
          <Check size={sizes.smallIcon} color={colors.onAccent} strokeWidth={CHECK_STROKE_WIDTH} />
        )}
      </View>
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  box: {
    width: spacing.xl,
    height: spacing.xl,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: sizes.focusBorder,
    borderRadius: radii.highlight,
  },
  label: { flex: 1 },
});
