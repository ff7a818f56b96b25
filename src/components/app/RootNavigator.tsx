import { Stack } from 'expo-router';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { PLACEHOLDER } from '../../lib/expression/builders';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { useTheme } from '../ui/useTheme';
import { useAppFonts } from './useAppFonts';
import { useIncomingFiles } from './useIncomingFiles';
import { useStackOptions } from './useStackOptions';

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
  const isReady = useAppFonts();
  useIncomingFiles(isReady);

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
