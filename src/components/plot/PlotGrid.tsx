import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { printGridLines } from '../../lib/plot/svgPaths';
import { getAxisTicks } from '../../lib/plot/ticks';
import type { PlotFrame } from '../../lib/plot/viewport';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

interface PlotGridProps {
  frame: PlotFrame;
}

export function PlotGrid({ frame }: PlotGridProps): ReactElement {
  const { colors } = useTheme();
  const { x, y } = getAxisTicks(frame);
  const isZero = (value: number): boolean => value === 0;
  const axes = printGridLines(frame, x.major.filter(isZero), y.major.filter(isZero));
  return (
    <Svg width={frame.width} height={frame.height} fill="none">
      <Path d={printGridLines(frame, x.minor, y.minor)} stroke={colors.gridMinor} />
      <Path d={printGridLines(frame, x.major, y.major)} stroke={colors.gridMajor} />
      <Path d={axes} stroke={colors.textMuted} strokeWidth={sizes.focusBorder} />
    </Svg>
  );
}
