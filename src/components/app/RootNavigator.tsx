import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { RobotoMono_400Regular } from '@expo-google-fonts/roboto-mono/400Regular';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { PLACEHOLDER } from '../../lib/expression/builders';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { fonts } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';
import { useStackOptions } from './useStackOptions';

const FONT_ASSETS = {
  [fonts.regular]: Inter_400Regular,
  [fonts.medium]: Inter_500Medium,
  [fonts.semibold]: Inter_600SemiBold,
  [fonts.bold]: Inter_700Bold,
  [fonts.mono]: RobotoMono_400Regular,
};

void preventAutoHideAsync();

/** No error boundary covers a timer, and an uncaught exception would end the app at launch. */
function preloadTypesetter(): void {
  try {
    typesetExpression(PLACEHOLDER);
  } catch (error) {
    console.error('preloadTypesetter: typesetExpression threw', error);
  }
}

export function RootNavigator(): ReactElement | null {
  const { colors } = useTheme();
  const screenOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error the app remains usable in the system font.
  const isReady = areFontsLoaded || fontError !== null;

  // Loads MathJax while the thread would otherwise wait for the fonts and the database.
  useEffect(() => {
    const timer = setTimeout(preloadTypesetter);
    return () => clearTimeout(timer);
  }, []);
  useEffect(() => {
    if (isReady) hide();
  }, [isReady]);
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors]);

  if (!isReady) return null;
  return (
    <>
      <StatusBar style="auto" />
      <Stack screenOptions={screenOptions} />
    </>
  );
}
