import { useEffect, useReducer, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlotDefinition } from '../../lib/plot/plotDefinition';
import { useServices } from '../app/AppContext';
import { radii, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { MarkedPointRow } from './MarkedPointRow';
import { PlotCanvas } from './PlotCanvas';
import { PlotHeader } from './PlotHeader';
import {
  createInteractionState,
  reduceInteraction,
  type InteractionAction,
  type InteractionState,
} from './plotInteraction';
import type { PlotVariables } from './usePlotVariables';
import { ZoomButtons } from './ZoomButtons';

interface PlotAreaProps {
  definition: PlotDefinition;
  variables: PlotVariables;
  subtitle: string;
}

const UNIT_SCALE = { x: 1, y: 1 };

/** The header, the canvas and the marked points. The first window is fitted to the measured size. */
export function PlotArea({ definition, variables, subtitle }: PlotAreaProps): ReactElement {
  const { plot, variable, sliders } = variables;
  const { colors } = useTheme();
  const { haptics } = useServices();
  const [state, dispatch] = useReducer(
    (current: InteractionState | null, action: InteractionAction) => {
      if (current) return reduceInteraction(current, action);
      return action.type === 'resize' ? createInteractionState(plot, action.size) : null;
    },
    null,
  );
  if (state && state.plot !== plot) dispatch({ type: 'setPlot', plot });

  const selectedPoint = state?.trace?.kind ? state.trace : null;
  const selectedX = selectedPoint?.x;
  useEffect(() => {
    if (selectedX !== undefined) haptics.signalSelection();
  }, [selectedX, haptics]);

  const absence = plot.implicitFunctions.length > 0 ? 'No curve was found' : 'No real values';
  const suggestion =
    sliders.length > 0 ? 'Reset the view or move a slider' : 'Zoom out or reset the view';
  return (
    <View style={styles.area}>
      <PlotHeader subtitle={subtitle}>
        <ZoomButtons dispatch={dispatch} />
      </PlotHeader>
      <View style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }]}>
        <View
          testID="plot-area"
          style={styles.area}
          onLayout={({ nativeEvent: { layout } }) => {
            const size = { width: layout.width, height: layout.height };
            if (size.width > 0 && size.height > 0) dispatch({ type: 'resize', size });
          }}
        >
          {state && (
            <PlotCanvas
              definition={definition}
              variable={variable}
              state={state}
              dispatch={dispatch}
              emptyMessage={`${absence} in this view. ${suggestion}.`}
            />
          )}
        </View>
      </View>
      <MarkedPointRow
        points={state?.markedPoints ?? []}
        selectedPoint={selectedPoint}
        scale={state?.frame.scale ?? UNIT_SCALE}
        dispatch={dispatch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  card: {
    flex: 1,
    marginTop: spacing.xs,
    marginHorizontal: spacing.lg,
    borderWidth: sizes.border,
    borderRadius: radii.card,
    overflow: 'hidden',
  },
});
