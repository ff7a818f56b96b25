import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../ui/IconButton';
import { radii, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import type { Playback } from './usePlayback';

const PLAY_BUTTON_SIZE = 68;

interface PlaybackButtonsProps {
  playback: Playback;
  stepCount: number;
  isCompact: boolean;
}

export function PlaybackButtons({
  playback,
  stepCount,
  isCompact,
}: PlaybackButtonsProps): ReactElement {
  const { colors } = useTheme();
  const size = isCompact ? sizes.touchTarget : PLAY_BUTTON_SIZE;
  return (
    <View style={[styles.row, { gap: isCompact ? spacing.sm : spacing.xl }]}>
      <IconButton
        icon={SkipBack}
        label="Previous step"
        disabled={playback.stepIndex === 0}
        onPress={() => playback.moveBy(-1)}
      />
      <IconButton
        icon={playback.isPlaying ? Pause : Play}
        label={playback.isPlaying ? 'Pause' : 'Play'}
        color="onAccent"
        onPress={playback.togglePlaying}
        style={[styles.playButton, { width: size, height: size, backgroundColor: colors.accent }]}
      />
      <IconButton
        icon={SkipForward}
        label="Next step"
        disabled={playback.stepIndex === stepCount - 1}
        onPress={() => playback.moveBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  playButton: { borderRadius: radii.pill },
});
