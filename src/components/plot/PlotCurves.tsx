import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { printDots, printSolutionBands, type CurvePaths } from '../../lib/plot/svgPaths';
import { isPointVisible, toScreenPoint } from '../../lib/plot/viewport';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { CURVE_WIDTH, getCurveStyle } from './curveStyles';
import type { InteractionState } from './plotInteraction';

interface PlotCurvesProps {
  state: InteractionState;
  curvePaths: readonly CurvePaths[];
}

const MARKER_RADIUS = 4;
const SHADING_OPACITY = 0.13;

/** The curves, the shaded solutions and the marked points. */
export function PlotCurves({ state, curvePaths }: PlotCurvesProps): ReactElement {
  const { colors } = useTheme();
  const { plot, frame, markedPoints } = state;
  const markers = markedPoints
    .filter((point) => isPointVisible(frame, point))
    .map((point) => toScreenPoint(frame, point));
  const bands = printSolutionBands(plot, frame);
  return (
    <Svg width={frame.width} height={frame.height} fill="none" style={StyleSheet.absoluteFill}>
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
      <Path d={printDots(markers, MARKER_RADIUS + sizes.focusBorder)} fill={colors.surface} />
      <Path d={printDots(markers, MARKER_RADIUS)} fill={colors.text} />
    </Svg>
  );
}
