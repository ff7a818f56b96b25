import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';

export interface HapticsService {
  signalSelection(): void;
  signalCommit(): void;
}

export function createHapticsService(): HapticsService {
  return {
    signalSelection: () => void selectionAsync(),
    signalCommit: () => void impactAsync(ImpactFeedbackStyle.Light),
  };
}
