import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { CompiledPlot } from '../../lib/plot/compilePlot';
import type { MarkedPoint } from '../../lib/plot/markedPoints';
import type { Curve } from '../../lib/plot/plotDefinition';
import { printDots, printSolutions, type CurvePaths } from '../../lib/plot/svgPaths';
import { isPointVisible, toScreenPoint, type PlotFrame } from '../../lib/plot/viewport';
import { sizes } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { CURVE_WIDTH, getCurveStyle } from './curveStyles';

interface PlotCurvesProps {
  plot: CompiledPlot;
  curves: readonly Curve[];
  frame: PlotFrame;
  curvePaths: readonly CurvePaths[];
  markedPoints: readonly MarkedPoint[];
}

const MARKER_RADIUS = 4;
const SHADING_OPACITY = 0.13;

/** The curves, the shaded solutions and the marked points. */
export function PlotCurves(props: PlotCurvesProps): ReactElement {
  const { plot, curves, frame, curvePaths, markedPoints } = props;
  const { colors } = useTheme();
  const visiblePoints = markedPoints.filter((point) => isPointVisible(frame, point));
  const markers = visiblePoints.map((point) => toScreenPoint(frame, point));
  const holes = markers.filter((_, index) => visiblePoints[index]?.kind === 'hole');
  const solutions = printSolutions(plot, frame);
  return (
    <Svg width={frame.width} height={frame.height} fill="none" style={StyleSheet.absoluteFill}>
      {solutions !== '' && (
        <Path
          testID="plot-solutions"
          d={solutions}
          fillRule="evenodd"
          fill={colors.accent}
          fillOpacity={SHADING_OPACITY}
        />
      )}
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
        const { color, dashes } = getCurveStyle(index, curves[index]);
        return (
          <Path
            key={index}
            testID="plot-curve"
            d={line}
            fill={plot.isDiscrete && !curves[index]?.isImplicit ? colors[color] : 'none'}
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
      <Path
        d={printDots(holes, MARKER_RADIUS + sizes.border)}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={sizes.focusBorder}
      />
    </Svg>
  );
}
