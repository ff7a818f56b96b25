import { useMemo, type Dispatch, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { PlotDefinition } from '../../lib/plot/plotDefinition';
import { printGraphs, printImplicitCurve } from '../../lib/plot/svgPaths';
import { getAxisTicks } from '../../lib/plot/ticks';
import { Banner } from '../ui/Banner';
import { sizes, spacing } from '../ui/tokens';
import { AxisLabels } from './AxisLabels';
import { AxisNames } from './AxisNames';
import { describePlot } from './describePoints';
import { DrawingLayer } from './DrawingLayer';
import { PlotCurves } from './PlotCurves';
import { PlotGrid } from './PlotGrid';
import type { InteractionAction, InteractionState } from './plotInteraction';
import { TraceReadout } from './TraceReadout';
import { usePlotGesture } from './usePlotGesture';

interface PlotCanvasProps {
  definition: PlotDefinition;
  variable: string;
  state: InteractionState;
  dispatch: Dispatch<InteractionAction>;
  /** Shown while no curve is in view. */
  emptyMessage: string;
}

export function PlotCanvas(props: PlotCanvasProps): ReactElement {
  const { definition, variable, state, dispatch, emptyMessage } = props;
  const { plot, frame, drawnFrame, tracedCurves, markedPoints, trace } = state;
  const gesture = usePlotGesture(dispatch);
  const ticks = useMemo(() => getAxisTicks(frame), [frame]);
  const curvePaths = useMemo(
    () => [
      ...printGraphs(plot, definition.curves, drawnFrame),
      ...tracedCurves.map((curve) => printImplicitCurve(curve, drawnFrame)),
    ],
    [plot, definition, drawnFrame, tracedCurves],
  );
  const summary = useMemo(
    () => describePlot(markedPoints, frame.scale),
    [markedPoints, frame.scale],
  );
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={summary} testID="plot" style={styles.layer}>
          <DrawingLayer drawnFrame={drawnFrame} frame={frame}>
            <PlotGrid frame={drawnFrame} />
          </DrawingLayer>
          <AxisLabels frame={frame} ticks={ticks} />
          <DrawingLayer drawnFrame={drawnFrame} frame={frame}>
            <PlotCurves
              plot={plot}
              curves={definition.curves}
              frame={drawnFrame}
              curvePaths={curvePaths}
              markedPoints={markedPoints}
            />
          </DrawingLayer>
          <AxisNames
            frame={frame}
            variable={variable}
            dependentVariable={definition.dependentVariable}
          />
        </View>
      </GestureDetector>
      {!curvePaths.some(({ isVisible }) => isVisible) && (
        <View style={styles.notice}>
          <Banner tone="info" message={emptyMessage} style={styles.banner} />
        </View>
      )}
      {trace && <TraceReadout frame={frame} trace={trace} />}
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, userSelect: 'none' },
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  banner: { width: '100%', maxWidth: sizes.maxDialogWidth },
});
