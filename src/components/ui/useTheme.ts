import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export interface Theme {
  readonly colors: Colors;
  readonly isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

function subscribeToAppearance(listener: () => void): () => void {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

function getTheme(): Theme {
  return Appearance.getColorScheme() === 'dark' ? darkTheme : lightTheme;
}

export function useTheme(): Theme {
  return useSyncExternalStore(subscribeToAppearance, getTheme);
}
