import { useEffect } from 'react';
import { AppState } from 'react-native';
import { startStepChecks } from '../../services/checks/startStepChecks';
import type { AppContextValue } from './AppContext';

/** Checks steps in the background, and saves before suspension. */
export function useAppLifecycle({ services, stores: { sessions, editor } }: AppContextValue): void {
  useEffect(
    () => startStepChecks({ engine: services.engine, editorStore: editor }),
    [services, editor],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') return;
      editor.getState().dispatch({ type: 'saveTyping' });
      void sessions.getState().flushWrites();
    });
    return () => subscription.remove();
  }, [sessions, editor]);
}
