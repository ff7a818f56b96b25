import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Step } from '../../lib/derivation/model';
import { describeStep } from '../history/describeStep';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Slide } from './Slide';
import type { Playback } from './usePlayback';

const SWIPE_DISTANCE = 48;

interface SlideStageProps {
  steps: readonly Step[];
  playback: Playback;
}

/** Fills the space between the bars with the current slide. A swipe changes the step. */
export function SlideStage({ steps, playback }: SlideStageProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const step = steps[playback.stepIndex];
  const description = step && describeStep(step);
  useAnnouncement(description, { interrupts: true });

  const swipe = Gesture.Pan()
    .withTestId('slide-swipe')
    .runOnJS(true)
    .activeOffsetX([-spacing.lg, spacing.lg])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) playback.moveBy(translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        testID="slide"
        accessible
        role="img"
        aria-label={description}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.stage}
      >
        {step && size && (
          <Slide
            key={step.id}
            step={step}
            previousStep={steps[step.index - 1]}
            isAnimated={playback.hasAdvanced}
            width={size.width}
            height={size.height}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ stage: { flex: 1, marginHorizontal: spacing.xl } });
