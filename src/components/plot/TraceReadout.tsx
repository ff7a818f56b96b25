import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { isInInterval } from '../../lib/plot/interval';
import { formatCoordinates, type TracePoint } from '../../lib/plot/trace';
import { getVisibleInterval, toScreenPoint, type PlotFrame } from '../../lib/plot/viewport';
import { clamp } from '../../utils/clamp';
import type { Size } from '../../utils/geometry';
import { Text } from '../ui/Text';
import { radii, shadows, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { getCurveStyle } from './curveStyles';
import { POINT_KIND_LABELS } from './describePoints';

interface TraceReadoutProps {
  frame: PlotFrame;
  trace: TracePoint;
}

const DOT_SIZE = 16;
/** Keeps the readout clear of the finger on the dot. */
const READOUT_DISTANCE = 28;

/** The traced point, with its coordinates above it. */
export function TraceReadout({ frame, trace }: TraceReadoutProps): ReactElement | null {
  const { colors } = useTheme();
  const [size, setSize] = useState<Size | null>(null);
  if (!isInInterval(getVisibleInterval(frame, 'x'), trace.x)) return null;

  const color = colors[getCurveStyle(trace.curveIndex).color];
  const isDefined = Number.isFinite(trace.y);
  const isFilled = isDefined && trace.kind !== 'hole';
  const point = toScreenPoint(frame, { x: trace.x, y: isDefined ? trace.y : 0 });
  const { width, height } = size ?? { width: 0, height: 0 };
  const fitsAbove = point.y > height + READOUT_DISTANCE + spacing.sm;
  const top = fitsAbove ? point.y - READOUT_DISTANCE - height : point.y + READOUT_DISTANCE;
  const readoutTransform = [
    { translateX: clamp(point.x - width / 2, spacing.sm, frame.width - width - spacing.sm) },
    { translateY: clamp(top, spacing.sm, frame.height - height - spacing.sm) },
  ];
  const dotTransform = [{ translateX: point.x }, { translateY: clamp(point.y, 0, frame.height) }];
  return (
    <View aria-hidden style={styles.layer}>
      <View
        testID="trace-dot"
        style={[
          styles.dot,
          {
            backgroundColor: isFilled ? color : colors.surface,
            borderColor: isFilled ? colors.surface : color,
            transform: dotTransform,
          },
        ]}
      />
      <View
        testID="trace-readout"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={[
          styles.readout,
          { backgroundColor: colors.text, opacity: size ? 1 : 0, transform: readoutTransform },
        ]}
      >
        {trace.kind && (
          <Text variant="toolbar" color="border">
            {POINT_KIND_LABELS[trace.kind]}
          </Text>
        )}
        <Text variant="heading" color="surface" style={styles.coordinates}>
          {formatCoordinates(trace, frame.scale)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    left: -DOT_SIZE / 2,
    top: -DOT_SIZE / 2,
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2 * sizes.border,
    boxShadow: shadows.key,
  },
  readout: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radii.key,
    boxShadow: shadows.floating,
  },
  coordinates: { fontVariant: ['tabular-nums'] },
});
