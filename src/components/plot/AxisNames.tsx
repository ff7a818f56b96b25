import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Expression } from '../../lib/expression/expression';
import { toScreenPoint, type PlotFrame } from '../../lib/plot/viewport';
import { clamp } from '../../utils/clamp';
import { BoxedFormula } from '../formula/BoxedFormula';
import { spacing } from '../ui/tokens';
import { NAME_BOX, VariableName } from './VariableName';

interface AxisNamesProps {
  frame: PlotFrame;
  variable: string;
  dependentVariable: Expression | null;
}

/** Keeps a name clear of the numbers when they stay at the canvas's edge. */
const EDGE_CLEARANCE = 48;

/** The variables' names, at the positive ends of their axes. */
export function AxisNames({ frame, variable, dependentVariable }: AxisNamesProps): ReactElement {
  const origin = toScreenPoint(frame, { x: 0, y: 0 });
  const top = clamp(origin.y - NAME_BOX.height, spacing.sm, frame.height - EDGE_CLEARANCE);
  const left = clamp(origin.x + spacing.sm, EDGE_CLEARANCE, frame.width - NAME_BOX.width);
  return (
    <View aria-hidden style={styles.layer}>
      <View style={[styles.horizontalName, { transform: [{ translateY: top }] }]}>
        <VariableName name={variable} />
      </View>
      {dependentVariable && (
        <View style={[styles.verticalName, { transform: [{ translateX: left }] }]}>
          <BoxedFormula expression={dependentVariable} {...NAME_BOX} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  horizontalName: { position: 'absolute', top: 0, right: spacing.sm },
  verticalName: { position: 'absolute', top: spacing.sm, left: 0 },
});
