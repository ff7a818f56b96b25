import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import type { Session } from '../../lib/document/sessionRecord';
import { findProblemTitle, listWrittenIndexes, omitStart } from '../../lib/page/derivation';
import { useDispatch, useEditorStore, useServices } from '../app/AppContext';
import { MathText } from '../formula/MathText';
import { IconButton } from '../ui/IconButton';
import { Screen } from '../ui/Screen';
import { Text } from '../ui/Text';
import { durations, MAX_BAR_FONT_SCALE, sizes, spacing } from '../ui/tokens';
import { useGoBack } from '../ui/useGoBack';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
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
  const isCompact = useIsPhoneLandscape();
  const closeSlideshow = useGoBack();
  const controlsStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isIdle ? IDLE_OPACITY : 1, { duration: durations.medium }),
  }));

  return (
    <Screen>
      <StatusBar hidden animated />
      <View onTouchStart={reportActivity} style={styles.container}>
        <View style={styles.header}>
          <Animated.View style={controlsStyle}>
            <IconButton icon={X} label="Close slideshow" onPress={closeSlideshow} />
          </Animated.View>
          <View style={[styles.titles, isCompact && styles.compactTitles]}>
            {problemTitle !== null && <MathText text={problemTitle} variant="heading" />}
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
              Step {stepNumber} of {stepCount}
            </Text>
          </View>
        </View>
        <SlideStage line={line} stepNumber={stepNumber} playback={playback} />
        <View style={[styles.footer, isCompact && styles.compactFooter]}>
          <SlideProgress stepIndex={playback.stepIndex} stepCount={stepCount} />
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
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.xs },
  titles: { flex: 1, alignItems: 'center', marginRight: sizes.touchTarget },
  compactTitles: { flexDirection: 'row', justifyContent: 'center', gap: spacing.md },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
  },
  compactFooter: { gap: spacing.sm },
  controlColumn: { gap: spacing.sm },
  controlRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
});
