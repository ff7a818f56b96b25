import Slider from '@react-native-community/slider';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { createSymbol } from '../../lib/expression/builders';
import { formatNumber } from '../../lib/plot/ticks';
import { getSliderRange, snapSliderValue } from '../../lib/plot/variableDomains';
import { BoxedFormula } from '../formula/BoxedFormula';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import type { SliderState } from './usePlotVariables';

interface SymbolSliderProps extends SliderState {
  onChange: (name: string, value: number) => void;
}

const NAME_BOX = { width: 64, height: 28, fontSize: 19 };
/** Fits the longest value, so that the track keeps its length while it is dragged. */
const VALUE_WIDTH = 52;

export function SymbolSlider({ name, domain, value, onChange }: SymbolSliderProps): ReactElement {
  const { colors } = useTheme();
  const symbol = useMemo(() => createSymbol(name), [name]);
  // The native slider keeps its own value; passing updates back makes the thumb jump in a drag.
  const [initialValue] = useState(value);
  const { minimum, maximum, step } = getSliderRange(domain);
  return (
    <View style={styles.row}>
      <View aria-hidden style={styles.name}>
        <BoxedFormula expression={symbol} {...NAME_BOX} />
      </View>
      <Slider
        accessibilityLabel={`Value of ${name}`}
        aria-valuetext={formatNumber(value)}
        minimumValue={minimum}
        maximumValue={maximum}
        step={step}
        value={initialValue}
        onValueChange={(position) => onChange(name, snapSliderValue(domain, position))}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Text
        aria-hidden
        testID={`slider-value-${name}`}
        variant="label"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.value}
      >
        {formatNumber(value)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  name: { minWidth: spacing.xl },
  slider: { flex: 1, height: sizes.touchTarget },
  value: { minWidth: VALUE_WIDTH, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
