import { useEffect, useState } from 'react';
import type { ScreenReaderService } from '../../services/screenReaderService';

export interface Playback {
  readonly stepIndex: number;
  readonly isPlaying: boolean;
  /** True if this step was reached from the one before it. */
  readonly hasAdvanced: boolean;
  /** Playing from the last step starts again at the first. */
  togglePlaying(): void;
  /** Ignores an offset that leaves the steps. A playing slideshow restarts its timer. */
  moveBy(offset: 1 | -1): void;
}

/**
 * Plays from step 0, and stops when the last step has had its time. With a screen reader it starts
 * paused, because each new step would interrupt the speech of the previous one.
 */
export function usePlayback(
  stepCount: number,
  secondsPerStep: number,
  screenReader: ScreenReaderService,
): Playback {
  const [position, setPosition] = useState({ stepIndex: 0, hasAdvanced: false });
  const [isPlaying, setIsPlaying] = useState(true);
  const { stepIndex } = position;
  const isLastStep = stepIndex >= stepCount - 1;

  useEffect(() => {
    void screenReader.isEnabled().then((isEnabled) => {
      if (isEnabled) setIsPlaying(false);
    });
  }, [screenReader]);

  useEffect(() => {
    if (!isPlaying) return undefined;
    const timer = setTimeout(() => {
      if (isLastStep) setIsPlaying(false);
      else setPosition({ stepIndex: stepIndex + 1, hasAdvanced: true });
    }, secondsPerStep * 1000);
    return () => clearTimeout(timer);
  }, [isLastStep, isPlaying, secondsPerStep, stepIndex]);

  return {
    ...position,
    isPlaying,
    togglePlaying() {
      if (!isPlaying && isLastStep) setPosition({ stepIndex: 0, hasAdvanced: false });
      setIsPlaying(!isPlaying);
    },
    moveBy(offset) {
      const nextIndex = stepIndex + offset;
      if (nextIndex < 0 || nextIndex >= stepCount) return;
      setPosition({ stepIndex: nextIndex, hasAdvanced: offset === 1 });
    },
  };
}
