import { memo, type Dispatch, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import type { MarkedPoint } from '../../lib/plot/markedPoints';
import type { Point } from '../../utils/geometry';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { describePoint } from './describePoints';
import type { InteractionAction } from './plotInteraction';

interface MarkedPointRowProps {
  points: readonly MarkedPoint[];
  selectedPoint: Point | null;
  scale: Point;
  dispatch: Dispatch<InteractionAction>;
}

const MAX_CHIP_COUNT = 24;

/** The marked points as buttons, which give their coordinates without a tap on the canvas. */
export const MarkedPointRow = memo(function MarkedPointRow({
  points,
  selectedPoint,
  scale,
  dispatch,
}: MarkedPointRowProps): ReactElement {
  const skippedCount = Math.max(0, Math.floor((points.length - MAX_CHIP_COUNT) / 2));
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {points.length === 0 && (
        <Text variant="caption" color="textMuted">
          Tap a curve to read its values.
        </Text>
      )}
      {points.slice(skippedCount, skippedCount + MAX_CHIP_COUNT).map((point, index) => {
        const isSelected = point.x === selectedPoint?.x && point.y === selectedPoint.y;
        return (
          <Chip
            key={index}
            label={describePoint(point, scale)}
            tone={isSelected ? 'accent' : 'neutral'}
            aria-selected={isSelected}
            onPress={() => dispatch({ type: 'selectPoint', point })}
          />
        );
      })}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: spacing.lg },
  chips: {
    minHeight: sizes.touchTarget + spacing.sm,
    alignItems: 'center',
    gap: spacing.sm,
  },
});
