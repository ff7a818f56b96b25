import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

export interface HapticsService {
  signalSelection(): void;
  signalCommit(): void;
}

export function createHapticsService(): HapticsService {
  // On Android, the functions below run the vibrator for 50 ms, even with touch feedback turned off.
  if (Platform.OS === 'android') {
    return {
      signalSelection: () => void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick),
      signalCommit: () => void performAndroidHapticsAsync(AndroidHaptics.Context_Click),
    };
  }
  return {
    signalSelection: () => void selectionAsync(),
    signalCommit: () => void impactAsync(ImpactFeedbackStyle.Light),
  };
}
