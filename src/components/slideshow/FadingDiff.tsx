import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { FormulaHighlight } from '../../lib/typeset/highlights';
import type { SizedLayout } from '../../lib/typeset/layout';
import { FormulaSvg } from '../formula/FormulaSvg';
import type { ColorName } from '../ui/tokens';

const FADE_MS = 400;

interface FadingDiffProps {
  formula: SizedLayout;
  color: ColorName;
  highlights: readonly FormulaHighlight[];
  /** These stay. */
  lastingHighlights?: readonly FormulaHighlight[];
  /** From the mount to the start of the fade. */
  delayMs: number;
}

/** A formula whose `highlights` fade out. Reduce Motion drops the fade and keeps the delay. */
export function FadingDiff(props: FadingDiffProps): ReactElement {
  const { formula, color, highlights, lastingHighlights, delayMs } = props;
  const opacity = useSharedValue(1);
  useEffect(() => {
    const fade = withTiming(0, { duration: FADE_MS, reduceMotion: ReduceMotion.System });
    opacity.set(withDelay(delayMs, fade, ReduceMotion.Never));
  }, [opacity, delayMs]);
  const style = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View>
      <FormulaSvg {...formula} color={color} highlights={lastingHighlights} />
      {highlights.length > 0 && (
        <Animated.View testID="slide-diff" style={[StyleSheet.absoluteFill, style]}>
          <FormulaSvg {...formula} color={color} highlights={highlights} />
        </Animated.View>
      )}
    </View>
  );
}
