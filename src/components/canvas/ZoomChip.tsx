import Scan from 'lucide-react-native/icons/scan';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../ui/Chip';
import { spacing } from '../ui/tokens';
import type { ViewportControl } from './useViewport';

/** Shows the zoom after a pinch, and resets it. */
export function ZoomChip({ control }: { control: ViewportControl }): ReactElement | null {
  if (control.settledZoom === 1) return null;
  const label = `${Math.round(control.settledZoom * 100)}%`;
  return (
    <View style={styles.corner}>
      <Chip icon={Scan} label={label} aria-label="Reset zoom" onPress={control.resetZoom} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { position: 'absolute', top: 0, right: spacing.lg } });
