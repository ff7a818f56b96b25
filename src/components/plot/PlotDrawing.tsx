import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import {
  printDots,
  printGridLines,
  printSolutionBands,
  type CurvePaths,
} from '../../lib/plot/svgPaths';
import type { AxisTicks } from '../../lib/plot/ticks';
import { isPointVisible, toScreenPoint } from '../../lib/plot/viewport';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { CURVE_WIDTH, getCurveStyle } from './curveStyles';
import type { InteractionState } from './plotInteraction';

interface PlotDrawingProps {
  state: InteractionState;
  ticks: AxisTicks;
  curvePaths: readonly CurvePaths[];
}

const MARKER_RADIUS = 4.5;
const SHADING_OPACITY = 0.13;

/** The grid, the axes, the curves and the marked points. */
export function PlotDrawing({ state, ticks, curvePaths }: PlotDrawingProps): ReactElement {
  const { colors } = useTheme();
  const { plot, frame, markedPoints } = state;
  const listAxis = (values: readonly number[]): number[] => values.filter((value) => value === 0);
  const markers = markedPoints
    .filter((point) => isPointVisible(frame, point))
    .map((point) => toScreenPoint(frame, point));
  const bands = printSolutionBands(plot, frame);
  return (
    <Svg width={frame.width} height={frame.height} fill="none">
      <Path d={printGridLines(frame, ticks.x.minor, ticks.y.minor)} stroke={colors.gridMinor} />
      <Path d={printGridLines(frame, ticks.x.major, ticks.y.major)} stroke={colors.gridMajor} />
      {bands !== '' && <Path d={bands} fill={colors.accent} fillOpacity={SHADING_OPACITY} />}
      {curvePaths.map(
        ({ shading }, index) =>
          shading !== '' && (
            <Path
              key={index}
              d={shading}
              fill={colors[getCurveStyle(index).color]}
              fillOpacity={SHADING_OPACITY}
            />
          ),
      )}
      <Path
        d={printGridLines(frame, listAxis(ticks.x.major), listAxis(ticks.y.major))}
        stroke={colors.textMuted}
        strokeWidth={sizes.focusBorder}
      />
      {curvePaths.map(({ line }, index) => {
        const { color, dashes } = getCurveStyle(index);
        return (
          <Path
            key={index}
            testID="plot-curve"
            d={line}
            fill={plot.isDiscrete ? colors[color] : 'none'}
            stroke={colors[color]}
            strokeWidth={CURVE_WIDTH}
            strokeDasharray={dashes}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        );
      })}
      <Path
        d={printDots(markers, MARKER_RADIUS)}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={sizes.focusBorder}
      />
    </Svg>
  );
}
