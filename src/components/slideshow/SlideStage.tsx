import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Line } from '../../lib/page/line';
import { describeStep } from '../history/describeStep';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Slide } from './Slide';
import type { Playback } from './usePlayback';

const SWIPE_DISTANCE = 48;

interface SlideStageProps {
  line: Line;
  stepNumber: number;
  playback: Playback;
}

/** Fills the space between the bars with the current slide. A swipe changes the step. */
export function SlideStage({ line, stepNumber, playback }: SlideStageProps): ReactElement {
  const [size, setSize] = useState<LayoutRectangle | null>(null);
  const description = describeStep(line, stepNumber);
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
        {size && (
          <Slide
            key={line.step.id}
            line={line}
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
