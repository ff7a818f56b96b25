import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useStore } from 'zustand';
import { OverlayQueueContext } from './overlayQueue';

/**
 * Has the screen reader speak `message` whenever it changes; iOS has no live regions. A message
 * from under an overlay waits for it to close, since the change of focus would cut it off.
 */
export function useAnnouncement(
  message: string | null | undefined,
  { interrupts = false } = {},
): void {
  const isCovered = useStore(use(OverlayQueueContext), (state) => state.overlayIds.length > 0);
  const previousMessage = useRef<typeof message>(null);

  useEffect(() => {
    if (isCovered || message === previousMessage.current) return;
    previousMessage.current = message;
    if (!message) return;
    if (Platform.OS === 'ios' && !interrupts) {
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, isCovered, interrupts]);
}
