import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';
import { spacing } from './tokens';

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="captionStrong" color="textMuted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ title: { marginTop: spacing.lg, marginBottom: spacing.sm } });
