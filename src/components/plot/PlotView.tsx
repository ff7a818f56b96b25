import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SymbolDefinition } from '../../lib/derivation/model';
import type { PlotDefinition } from '../../lib/plot/plotDefinition';
import { Card } from '../ui/Card';
import { MaxFontScaleContext } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { PlotArea } from './PlotArea';
import { PlotLegend } from './PlotLegend';
import { SymbolSlider } from './SymbolSlider';
import { usePlotVariables } from './usePlotVariables';
import { VariablePicker } from './VariablePicker';

interface PlotViewProps {
  definition: PlotDefinition;
  symbols: readonly SymbolDefinition[];
}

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
          contentContainerStyle={isLandscape ? styles.sideContent : styles.bottomContent}
        >
          <Card style={styles.controls}>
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
          </Card>
        </ScrollView>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  bottomPanel: { flexGrow: 0, maxHeight: '36%' },
  sidePanel: { flexGrow: 0, width: '36%', maxWidth: sizes.sidePane },
  bottomContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  sideContent: { paddingVertical: spacing.xs, paddingRight: spacing.lg },
  controls: { paddingVertical: spacing.xs },
});
