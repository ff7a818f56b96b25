import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SymbolDefinition } from '../../lib/derivation/model';
import type { PlotDefinition } from '../../lib/plot/plotDefinition';
import { MaxFontScaleContext } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, spacing } from '../ui/tokens';
import { PlotArea } from './PlotArea';
import { PlotLegend } from './PlotLegend';
import { SymbolSlider } from './SymbolSlider';
import { usePlotVariables } from './usePlotVariables';
import { VariablePicker } from './VariablePicker';

interface PlotViewProps {
  definition: PlotDefinition;
  symbols: readonly SymbolDefinition[];
}

const MAX_SIDE_PANEL_WIDTH = 340;

/** The plot with its legend and sliders, which are under it in portrait and beside it in landscape. */
export function PlotView({ definition, symbols }: PlotViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const variables = usePlotVariables(definition, symbols);
  const { variable, sliders, setVariable, setValue } = variables;
  const isLandscape = width > height;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={isLandscape ? styles.row : styles.column}>
        <PlotArea key={variable} definition={definition} variables={variables} />
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={styles.panelContent}
        >
          <PlotLegend definition={definition} />
          {sliders.map((slider) => (
            <SymbolSlider key={`${variable} ${slider.name}`} {...slider} onChange={setValue} />
          ))}
          {definition.variables.length > 1 && (
            <VariablePicker
              names={definition.variables}
              variable={variable}
              onChange={setVariable}
            />
          )}
        </ScrollView>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  bottomPanel: { flexGrow: 0, maxHeight: '36%' },
  sidePanel: { flexGrow: 0, width: '34%', maxWidth: MAX_SIDE_PANEL_WIDTH },
  panelContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
