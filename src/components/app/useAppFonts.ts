import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import { useFonts } from 'expo-font';
import { fonts } from '../ui/tokens';

const FONT_ASSETS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.mono]: RobotoMono_400Regular,
};

/** Returns true once loading has ended. After an error the app is usable in the system font. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return areFontsLoaded || fontError !== null;
}
