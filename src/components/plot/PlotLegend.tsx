import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { printSource } from '../../lib/expression/printSource';
import type { Curve, PlotDefinition } from '../../lib/plot/plotDefinition';
import { Formula } from '../formula/Formula';
import { StepConditions } from '../history/StepConditions';
import { spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { CURVE_WIDTH, getCurveStyle } from './curveStyles';

const FONT_SIZE = 19;
const SWATCH_WIDTH = 28;

function CurveSwatch({ curve, curveIndex }: { curve: Curve; curveIndex: number }): ReactElement {
  const { colors } = useTheme();
  const { color, dashes } = getCurveStyle(curveIndex, curve);
  return (
    <Svg aria-hidden width={SWATCH_WIDTH} height={2 * CURVE_WIDTH}>
      <Path
        d={`M${CURVE_WIDTH} ${CURVE_WIDTH}H${SWATCH_WIDTH - CURVE_WIDTH}`}
        stroke={colors[color]}
        strokeWidth={CURVE_WIDTH}
        strokeDasharray={dashes}
        strokeLinecap="round"
      />
    </Svg>
  );
}

export const PlotLegend = memo(function PlotLegend({
  definition,
}: {
  definition: PlotDefinition;
}): ReactElement {
  return (
    <View testID="plot-legend" style={styles.legend}>
      {definition.curves.map((curve, index) => (
        <View key={index} style={styles.entry}>
          <CurveSwatch curve={curve} curveIndex={index} />
          <View style={styles.formula}>
            <Formula expression={curve.label} fontSize={FONT_SIZE} />
          </View>
        </View>
      ))}
      <StepConditions conditions={definition.conditions.map(printSource)} />
    </View>
  );
});

const styles = StyleSheet.create({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.xl,
    rowGap: spacing.md,
    paddingVertical: spacing.sm,
  },
  entry: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  formula: { flexShrink: 1 },
});
