import { ExpoRoot } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { AppContext, type AppContextValue } from './AppContext';
import { useAppFonts } from './useAppFonts';
import { useAppLifecycle } from './useAppLifecycle';

interface AppRootProps {
  app: AppContextValue;
  /** The result of `require.context` on the `app` directory. */
  routes: Parameters<typeof ExpoRoot>[0]['context'];
  /** The hidden view that runs the engine. It stays mounted outside the navigator. */
  engineHost?: ReactNode;
}

export function AppRoot({ app, routes, engineHost }: AppRootProps): ReactElement {
  useAppLifecycle(app);
  // On Android the fonts, which hold the splash screen, would queue behind the engine page's hash.
  const areFontsReady = useAppFonts();

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <AppContext value={app}>
          <ExpoRoot context={routes} />
        </AppContext>
      </KeyboardProvider>
      {areFontsReady && engineHost}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
