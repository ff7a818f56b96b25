import { ExpoRoot } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import type { Services } from '../../services/services';
import { createAppStores } from '../../services/store/appStores';
import { AppContext } from './AppContext';
import { useAppLifecycle } from './useAppLifecycle';

interface AppRootProps {
  services: Services;
  /** The result of `require.context` on the `app` directory. */
  routes: Parameters<typeof ExpoRoot>[0]['context'];
  /** The hidden view that runs the engine. It stays mounted outside the navigator. */
  engineHost: ReactNode;
}

export function AppRoot({ services, routes, engineHost }: AppRootProps): ReactElement {
  const [context] = useState(() => ({ services, stores: createAppStores(services) }));
  useAppLifecycle(context);

  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <AppContext value={context}>
          <ExpoRoot context={routes} />
        </AppContext>
      </KeyboardProvider>
      {engineHost}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
