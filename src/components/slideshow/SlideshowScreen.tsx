import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Session } from '../../lib/document/sessionRecord';
import { findProblemTitle, listWrittenIndexes, omitStart } from '../../lib/page/derivation';
import { useDispatch, useEditorStore, useServices } from '../app/AppContext';
import { MathText } from '../formula/MathText';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { MaxFontScaleContext, Text } from '../ui/Text';
import { durations, MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { useGoBack } from '../ui/useGoBack';
import { PlaybackButtons } from './PlaybackButtons';
import { SlideProgress } from './SlideProgress';
import { SlideStage } from './SlideStage';
import { SpeedSlider } from './SpeedSlider';
import { useIdleState } from './useIdleState';
import { usePlayback } from './usePlayback';

/** The controls stay faintly visible and usable, so that pausing always takes one tap. */
const IDLE_OPACITY = 0.15;

export function SlideshowScreen(): ReactElement | null {
  const session = useEditorStore((state) => state.session);
  return session && <Slideshow session={session} />;
}

function Slideshow({ session }: { session: Session }): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const dispatch = useDispatch();
  const page = useEditorStore((state) => state.page);
  const stepIndexes = useMemo(() => omitStart(listWrittenIndexes(page)), [page]);
  const stepCount = stepIndexes.length;
  const { screenReader } = useServices();
  const playback = usePlayback(stepCount, session.slideshowSecondsPerStep, screenReader);
  const stepNumber = playback.stepIndex + 1;
  const line = page.getLine(stepIndexes[playback.stepIndex] ?? 0);
  const problemTitle = findProblemTitle(page, line.index);
  const { isIdle, reportActivity } = useIdleState(playback.isPlaying);
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const isCompact = isLandscape || height < sizes.compactHeight;
  const closeSlideshow = useGoBack();
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isIdle ? IDLE_OPACITY : 1, { duration: durations.medium }),
  }));

  const heading = (
    <View style={[styles.heading, isLandscape && styles.container]}>
      <Animated.View style={controlsStyle}>
        <IconButton icon={X} label="Close slideshow" onPress={closeSlideshow} />
      </Animated.View>
      <View style={styles.titles}>
        {problemTitle !== null && (
          <ScrollView
            key={problemTitle}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.problemTitle}
          >
            <MathText text={problemTitle} variant="heading" />
          </ScrollView>
        )}
        <Text variant="caption" color="textMuted">
          Step {stepNumber} of {stepCount}
        </Text>
      </View>
    </View>
  );

  return (
    <Screen>
      <StatusBar hidden animated />
      <View onTouchStart={reportActivity} style={styles.container}>
        <SlideProgress stepIndex={playback.stepIndex} stepCount={stepCount} />
        <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
          {!isLandscape && heading}
          <SlideStage line={line} stepNumber={stepNumber} playback={playback} />
          <View style={isLandscape && styles.bar}>
            {isLandscape && heading}
            <Animated.View
              testID="slideshow-controls"
              style={[isLandscape ? styles.controlRow : styles.controlColumn, controlsStyle]}
            >
              <PlaybackButtons playback={playback} stepCount={stepCount} isCompact={isCompact} />
              <View style={isLandscape && styles.container}>
                <SpeedSlider
                  secondsPerStep={session.slideshowSecondsPerStep}
                  onChange={(slideshowSecondsPerStep) =>
                    dispatch({ type: 'updateSession', fields: { slideshowSecondsPerStep } })
                  }
                />
              </View>
            </Animated.View>
          </View>
        </MaxFontScaleContext>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center', paddingLeft: spacing.xs },
  titles: { flex: 1, paddingRight: spacing.lg },
  problemTitle: { flexGrow: 0 },
  bar: { flexDirection: 'row', alignItems: 'center', paddingBottom: spacing.xs },
  controlColumn: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  controlRow: {
    width: '58%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingRight: spacing.lg,
  },
});
