import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../lib/plot/formatNumber';
import { getSliderRange, snapSliderValue } from '../../lib/plot/variableDomains';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import type { SliderState } from './usePlotVariables';
import { VariableName } from './VariableName';

interface SymbolSliderProps extends SliderState {
  onChange: (name: string, value: number) => void;
}

/** Fits the longest value, so that the track keeps its length while it is dragged. */
const VALUE_WIDTH = 52;

export function SymbolSlider({ name, domain, value, onChange }: SymbolSliderProps): ReactElement {
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.name}>
        <VariableName name={name} />
      </View>
      <Slider
        label={`Value of ${name}`}
        valueText={formatNumber(value)}
        initialValue={value}
        {...getSliderRange(domain)}
        onChange={(position) => onChange(name, snapSliderValue(domain, position))}
      />
      <Text aria-hidden testID={`slider-value-${name}`} variant="label" style={styles.value}>
        {formatNumber(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { minWidth: spacing.xl },
  value: { minWidth: VALUE_WIDTH, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
