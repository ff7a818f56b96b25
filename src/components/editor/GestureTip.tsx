import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSessionStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { sizes, spacing } from '../ui/tokens';

const PREFERENCE_KEY = 'isGestureTipDismissed';
const TIP = 'Tap a part to select it, and again to widen. Touch and hold between terms to insert.';

export const GestureTip = memo(function GestureTip(): ReactElement | null {
  const { height } = useWindowDimensions();
  const setPreference = useSessionStore((state) => state.setPreference);
  const isPending = useSessionStore(
    ({ preferences }) => preferences !== null && !(PREFERENCE_KEY in preferences),
  );
  if (!isPending || height < sizes.shortHeight) return null;
  return (
    <Banner
      tone="info"
      message={TIP}
      dismissLabel="Dismiss the tip"
      onDismiss={() => setPreference(PREFERENCE_KEY, 'true')}
      style={styles.tip}
    />
  );
});

const styles = StyleSheet.create({ tip: { marginHorizontal: spacing.lg } });
