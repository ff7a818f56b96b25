import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTheme } from '../ui/useTheme';

export function useStackOptions(): ComponentProps<typeof Stack>['screenOptions'] {
  const { colors } = useTheme();
  return {
    headerShown: false,
    contentStyle: { backgroundColor: colors.background },
    // From iOS 26 the back swipe starts anywhere, and would take every horizontal drag.
    fullScreenGestureEnabled: false,
  };
}
