import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useEditorStore, useSessionStore } from '../app/AppContext';
import { Banner } from '../ui/Banner';
import { spacing } from '../ui/tokens';

const PREFERENCE_KEY = 'isGestureTipDismissed';
const TIP = 'Tap a part to select it, and again to widen. Drag a term to move it.';

/** It follows the last line, so it covers nothing. */
export const GestureTip = memo(function GestureTip(): ReactElement | null {
  const isTyping = useEditorStore((state) => state.mode !== 'off');
  const setPreference = useSessionStore((state) => state.setPreference);
  const isPending = useSessionStore(
    ({ preferences }) => preferences !== null && !(PREFERENCE_KEY in preferences),
  );
  if (!isPending || isTyping) return null;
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

const styles = StyleSheet.create({ tip: { marginTop: spacing.sm } });
