import { router, useNavigation } from 'expo-router';
import { useCallback } from 'react';

/** Returns a function that leaves this screen. The second tap of a double tap does nothing. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return useCallback(() => {
    if (navigation.isFocused()) router.back();
  }, [navigation]);
}
