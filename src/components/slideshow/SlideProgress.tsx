import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

/** With more steps than this, each segment stands for several. */
const MAX_SEGMENT_COUNT = 20;

interface SlideProgressProps {
  stepIndex: number;
  stepCount: number;
}

export function SlideProgress({ stepIndex, stepCount }: SlideProgressProps): ReactElement {
  const { colors } = useTheme();
  const segmentCount = Math.min(stepCount, MAX_SEGMENT_COUNT);
  const filledCount = Math.ceil(((stepIndex + 1) * segmentCount) / stepCount);
  return (
    <View aria-hidden style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? colors.accent : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
  segment: { flex: 1, height: spacing.xs, borderRadius: radii.pill },
});
