import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { memo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { radii, shadows, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import type { InteractionAction } from './plotInteraction';

const ZOOM_FACTOR = 2;

interface ZoomButtonsProps {
  dispatch: Dispatch<InteractionAction>;
}

export const ZoomButtons = memo(function ZoomButtons({ dispatch }: ZoomButtonsProps): ReactElement {
  const { colors } = useTheme();
  const zoomBy = (factor: number): void => dispatch({ type: 'zoom', factor });
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <IconButton icon={Minus} label="Zoom out" onPress={() => zoomBy(1 / ZOOM_FACTOR)} />
      <IconButton icon={Plus} label="Zoom in" onPress={() => zoomBy(ZOOM_FACTOR)} />
      <IconButton icon={Scan} label="Reset view" onPress={() => dispatch({ type: 'reset' })} />
    </View>
  );
});

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    flexDirection: 'row',
    borderWidth: sizes.border,
    borderRadius: radii.field,
    boxShadow: shadows.floating,
  },
});
