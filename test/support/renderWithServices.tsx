import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { AppContext, type AppContextValue } from '../../src/components/app/AppContext';
import { createTestApp } from './testApp';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export function renderWithServices(
  element: ReactElement,
  app: AppContextValue = createTestApp(),
): AppContextValue {
  render(element, {
    wrapper: ({ children }) => (
      <SafeAreaProvider initialMetrics={PHONE_METRICS}>
        <AppContext value={app}>{children}</AppContext>
      </SafeAreaProvider>
    ),
  });
  return app;
}
