import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from './useTheme';

export function LoadingIndicator({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={label}
      color={colors.textMuted}
      style={styles.indicator}
    />
  );
}

const styles = StyleSheet.create({ indicator: { flex: 1 } });
