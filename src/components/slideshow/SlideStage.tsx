import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { Line } from '../../lib/page/line';
import type { Size } from '../../utils/geometry';
import { describeStep } from '../history/describeStep';
import { spacing } from '../ui/tokens';
import { useAnnouncement } from '../ui/useAnnouncement';
import { Slide, SLIDE_PADDING } from './Slide';
import type { Playback } from './usePlayback';

const SWIPE_DISTANCE = 48;

interface SlideStageProps {
  line: Line;
  stepNumber: number;
  playback: Playback;
}

/** Fills the space between the bars with the current slide. A swipe changes the step. */
export function SlideStage({ line, stepNumber, playback }: SlideStageProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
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
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({
            width: layout.width - 2 * SLIDE_PADDING,
            height: layout.height - 2 * SLIDE_PADDING,
          })
        }
        style={styles.stage}
      >
        {size && (
          <Slide key={line.step.id} line={line} isAnimated={playback.hasAdvanced} stage={size} />
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, marginHorizontal: '2.5%', marginBottom: spacing.sm },
});
