import { AccessibilityInfo } from 'react-native';

export interface ScreenReaderService {
  /** Whether VoiceOver or TalkBack is on. */
  isEnabled(): Promise<boolean>;
}

export function createScreenReaderService(): ScreenReaderService {
  return { isEnabled: () => AccessibilityInfo.isScreenReaderEnabled() };
}
