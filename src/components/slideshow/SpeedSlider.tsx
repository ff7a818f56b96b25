import Slider from '@react-native-community/slider';
import Timer from 'lucide-react-native/icons/timer';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const MIN_SECONDS = 0.5;
const MAX_SECONDS = 10;
const SECONDS_INCREMENT = 0.5;
/** Fits the longest value, so that the track keeps its length while it is dragged. */
const LABEL_WIDTH = 88;

interface SpeedSliderProps {
  secondsPerStep: number;
  onChange: (secondsPerStep: number) => void;
}

export function SpeedSlider({ secondsPerStep, onChange }: SpeedSliderProps): ReactElement {
  const { colors } = useTheme();
  // The native slider keeps its own value; passing updates back makes the thumb jump in a drag.
  const [initialSeconds] = useState(secondsPerStep);
  return (
    <View style={styles.row}>
      <Timer size={sizes.smallIcon} color={colors.textMuted} />
      <Slider
        accessibilityLabel="Seconds per step"
        aria-valuetext={String(secondsPerStep)}
        minimumValue={MIN_SECONDS}
        maximumValue={MAX_SECONDS}
        step={SECONDS_INCREMENT}
        value={initialSeconds}
        onValueChange={onChange}
        tapToSeek
        minimumTrackTintColor={colors.accent}
        maximumTrackTintColor={colors.border}
        thumbTintColor={colors.accent}
        style={styles.slider}
      />
      <Text
        variant="caption"
        color="textMuted"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {secondsPerStep} s per step
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: sizes.touchTarget },
  label: { minWidth: LABEL_WIDTH, textAlign: 'right' },
});
