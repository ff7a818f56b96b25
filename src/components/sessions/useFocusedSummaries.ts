import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';
import type { SessionData } from '../../services/store/session/sessionState';
import { useStores } from '../app/AppContext';

const CLOCK_INTERVAL_MS = 60_000;

type ListSnapshot = Pick<SessionData, 'summaries' | 'listStatus' | 'listError'> & { now: number };

function createSnapshot({ summaries, listStatus, listError }: SessionData): ListSnapshot {
  return { summaries, listStatus, listError, now: Date.now() };
}

/**
 * Follows the store and the clock only while the screen is focused. The list stays mounted under
 * the Editor, where every commit would otherwise typeset its card again. A change is listed after
 * its write has succeeded or shown its error, so closing the app loses nothing that is listed.
 */
export function useFocusedSummaries(): ListSnapshot {
  const { sessions } = useStores();
  const [snapshot, setSnapshot] = useState(() => createSnapshot(sessions.getState()));

  useFocusEffect(
    useCallback(() => {
      let isFocused = true;
      async function updateSnapshot(): Promise<void> {
        await sessions.getState().flushWrites();
        if (isFocused) setSnapshot(createSnapshot(sessions.getState()));
      }
      void updateSnapshot();
      const unsubscribe = sessions.subscribe(updateSnapshot);
      const timer = setInterval(updateSnapshot, CLOCK_INTERVAL_MS);
      return () => {
        isFocused = false;
        unsubscribe();
        clearInterval(timer);
      };
    }, [sessions]),
  );
  return snapshot;
}
