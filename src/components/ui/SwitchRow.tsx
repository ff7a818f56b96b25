import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { Text } from './Text';
import { sizes, spacing } from './tokens';
import { useTheme } from './useTheme';

interface SwitchRowProps {
  label: string;
  description: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A setting that takes effect at once. */
export function SwitchRow({ label, description, isOn, onChange }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      </View>
      <Switch
        aria-label={label}
        value={isOn}
        trackColor={{ false: colors.gridMajor, true: colors.accent }}
        onValueChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.button, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
