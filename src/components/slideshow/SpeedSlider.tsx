import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_SECONDS_PER_STEP, MIN_SECONDS_PER_STEP } from '../../lib/document/sessionRecord';
import { Slider } from '../ui/Slider';
import { Text } from '../ui/Text';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const SECONDS_INCREMENT = 0.5;
/** Fits the longest value, so that the track keeps its length while it is dragged. */
const LABEL_WIDTH = 88;

interface SpeedSliderProps {
  secondsPerStep: number;
  onChange: (secondsPerStep: number) => void;
}

export function SpeedSlider({ secondsPerStep, onChange }: SpeedSliderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Timer size={sizes.smallIcon} color={colors.textMuted} />
      <Slider
        label="Seconds per step"
        valueText={String(secondsPerStep)}
        initialValue={secondsPerStep}
        minimum={MIN_SECONDS_PER_STEP}
        maximum={MAX_SECONDS_PER_STEP}
        step={SECONDS_INCREMENT}
        onChange={onChange}
      />
      <Text aria-hidden variant="caption" color="textMuted" style={styles.label}>
        {secondsPerStep} s per step
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { minWidth: LABEL_WIDTH, textAlign: 'right' },
});
