import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from './tokens';

export interface Theme {
  readonly colors: Colors;
  readonly isDark: boolean;
}

const lightTheme: Theme = { colors: lightColors, isDark: false };
const darkTheme: Theme = { colors: darkColors, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
