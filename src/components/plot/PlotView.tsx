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
  subtitle: string;
}

/** The plot with its legend and sliders, which are under it in portrait and beside it in landscape. */
export function PlotView({ definition, symbols, subtitle }: PlotViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const variables = usePlotVariables(definition, symbols);
  const { variable, sliders, setVariable, setValue } = variables;
  const isLandscape = width > height;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <View style={isLandscape ? styles.row : styles.column}>
        <PlotArea
          key={variable}
          definition={definition}
          variables={variables}
          subtitle={subtitle}
        />
        <Card style={[styles.panel, isLandscape ? styles.sidePanel : styles.bottomPanel]}>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.controls}>
            <PlotLegend definition={definition} />
            {sliders.map((slider) => (
              <SymbolSlider key={`${variable} ${slider.name}`} {...slider} onChange={setValue} />
            ))}
            {definition.variables.length > 1 &&
              !definition.curves.some(({ isImplicit }) => isImplicit) && (
                <VariablePicker
                  names={definition.variables}
                  variable={variable}
                  onChange={setVariable}
                />
              )}
          </ScrollView>
        </Card>
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  row: { flex: 1, flexDirection: 'row' },
  panel: { marginRight: spacing.lg, marginBottom: spacing.sm, padding: 0, overflow: 'hidden' },
  bottomPanel: { maxHeight: '38%', marginLeft: spacing.lg },
  sidePanel: {
    width: '34%',
    maxWidth: sizes.sidePane,
    maxHeight: '96%',
    alignSelf: 'flex-start',
    marginTop: spacing.sm,
  },
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});
