import { Appearance } from 'react-native';
import { create } from 'zustand';
import { darkColors, lightColors, type Colors } from './tokens';

interface Theme {
  readonly colors: Colors;
  readonly isDark: boolean;
}

function getSystemTheme(): Theme {
  const isDark = Appearance.getColorScheme() === 'dark';
  return { colors: isDark ? darkColors : lightColors, isDark };
}

/** One subscription serves every component, so all of them change colour in the same render. */
const useThemeStore = create(getSystemTheme);
Appearance.addChangeListener(() => useThemeStore.setState(getSystemTheme()));

export function useTheme(): Theme {
  return useThemeStore();
}
