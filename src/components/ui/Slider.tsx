import NativeSlider from '@react-native-community/slider';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { clamp } from '../../utils/clamp';
import { sizes } from './tokens';
import { useTheme } from './useTheme';

interface SliderProps {
  label: string;
  /** The current value, as a screen reader speaks it. */
  valueText: string;
  initialValue: number;
  minimum: number;
  maximum: number;
  step: number;
  onChange: (value: number) => void;
}

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Screen readers adjust the outer view: VoiceOver reads the native slider as a bare percentage. */
export function Slider(props: SliderProps): ReactElement {
  const { label, valueText, initialValue, minimum, maximum, step, onChange } = props;
  const { colors } = useTheme();
  // The native slider keeps its own value; passing a drag's values back makes the thumb jump.
  const [requestedValue, setRequestedValue] = useState(initialValue);
  const currentValue = useRef(initialValue);

  function changeValue(value: number): void {
    currentValue.current = value;
    onChange(value);
  }

  function adjustValue({ nativeEvent }: AccessibilityActionEvent): void {
    const offset = nativeEvent.actionName === 'increment' ? step : -step;
    const value = clamp(currentValue.current + offset, minimum, maximum);
    setRequestedValue(value);
    changeValue(value);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={adjustValue}
      style={styles.container}
    >
      <View aria-hidden>
        <NativeSlider
          minimumValue={minimum}
          maximumValue={maximum}
          step={step}
          value={requestedValue}
          onValueChange={changeValue}
          tapToSeek
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accent}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  slider: { height: sizes.touchTarget },
});
