import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconComponent } from './icon';
import { Text } from './Text';
import { radii, sizes, spacing } from './tokens';
import { useTheme } from './useTheme';

interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  /** What the user can do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.icon, { backgroundColor: colors.accentBackground }]}>
        <Icon size={spacing.xxl} color={colors.accent} strokeWidth={sizes.focusBorder} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text color="textMuted" style={styles.text}>
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.xl,
  },
  icon: { padding: spacing.lg, marginBottom: spacing.sm, borderRadius: radii.sheet },
  text: { maxWidth: sizes.maxDialogWidth, textAlign: 'center' },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
});
