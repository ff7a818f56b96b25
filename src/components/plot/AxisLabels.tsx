import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../lib/plot/formatNumber';
import type { AxisTicks } from '../../lib/plot/ticks';
import { toScreenX, toScreenY, type PlotFrame } from '../../lib/plot/viewport';
import { clamp } from '../../utils/clamp';
import { Text } from '../ui/Text';
import { spacing, typography } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

interface AxisLabelsProps {
  frame: PlotFrame;
  ticks: AxisTicks;
}

interface TickLabelProps {
  value: number;
  /** The top left corner of the label's box. */
  x: number;
  y: number;
  align: 'flex-start' | 'center' | 'flex-end';
}

const BOX_WIDTH = 120;
const LINE_HEIGHT = typography.toolbar.lineHeight;
const DIGIT_WIDTH = 7;
const GAP = spacing.xs;

function TickLabel({ value, x, y, align }: TickLabelProps): ReactElement {
  const { colors } = useTheme();
  const transform = [{ translateX: x }, { translateY: y }];
  return (
    <View style={[styles.box, { alignItems: align, transform }]}>
      <Text
        variant="toolbar"
        color="textMuted"
        allowFontScaling={false}
        style={[styles.text, { backgroundColor: colors.surface }]}
      >
        {formatNumber(value)}
      </Text>
    </View>
  );
}

/** The numbers along each axis. They stay at the canvas's edge when the axis leaves it. */
export function AxisLabels({ frame, ticks }: AxisLabelsProps): ReactElement {
  const rowY = clamp(toScreenY(frame, 0) + GAP, GAP, frame.height - LINE_HEIGHT - GAP);
  const columnWidth = DIGIT_WIDTH * Math.max(...ticks.y.major.map((y) => formatNumber(y).length));
  const axisX = Math.min(toScreenX(frame, 0), frame.width);
  const isLeftOfAxis = axisX > columnWidth + 2 * GAP;
  const column = {
    x: isLeftOfAxis ? axisX - GAP - BOX_WIDTH : Math.max(axisX, 0) + GAP,
    align: isLeftOfAxis ? 'flex-end' : 'flex-start',
  } as const;
  const hasOrigin = ticks.x.major.includes(0) && ticks.y.major.includes(0);
  const isLabeled = (value: number): boolean => value !== 0 || !hasOrigin;
  const fitsInside = (position: number, length: number): boolean =>
    position >= LINE_HEIGHT && position <= length - LINE_HEIGHT;
  return (
    <View aria-hidden testID="axis-labels" style={styles.layer}>
      {hasOrigin && <TickLabel value={0} {...column} y={rowY} />}
      {ticks.x.major
        .filter((x) => isLabeled(x) && fitsInside(toScreenX(frame, x), frame.width))
        .map((x) => (
          <TickLabel
            key={x}
            value={x}
            x={toScreenX(frame, x) - BOX_WIDTH / 2}
            y={rowY}
            align="center"
          />
        ))}
      {ticks.y.major
        .filter((y) => isLabeled(y) && fitsInside(toScreenY(frame, y), frame.height))
        .map((y) => (
          <TickLabel key={y} value={y} {...column} y={toScreenY(frame, y) - LINE_HEIGHT / 2} />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  box: { position: 'absolute', width: BOX_WIDTH },
  text: { paddingHorizontal: spacing.xxs, borderRadius: spacing.xs, fontVariant: ['tabular-nums'] },
});
