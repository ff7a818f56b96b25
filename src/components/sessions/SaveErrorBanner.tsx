import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSessionStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { spacing } from '../ui/tokens';

/** Stays until the automatic retry has written every change. */
export function SaveErrorBanner(): ReactElement | null {
  const saveError = useSessionStore((state) => state.saveError);
  if (saveError === null) return null;
  return <Banner tone="error" message={saveError} style={styles.banner} />;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
