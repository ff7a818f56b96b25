import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { OperationTarget } from '../../lib/operations/operation';
import type { AppStores } from '../../services/store/appStores';
import { getOperationTarget } from '../../services/store/operationTarget';
import { useStores } from '../app/AppContext';

/** Null while the user types, so that a keystroke computes no menu and no preview. */
function selectTarget({ sessions, editor, typing }: AppStores): OperationTarget | null {
  if (typing.getState().mode !== 'off') return null;
  return getOperationTarget(sessions.getState(), editor.getState());
}

/** The result keeps its identity until the formula, selection, symbols or conditions change. */
export function useOperationTarget(): OperationTarget | null {
  const stores = useStores();
  const selectStableTarget = useShallow(selectTarget);
  const subscribe = useCallback(
    (listener: () => void) => {
      const { sessions, editor, typing } = stores;
      const unsubscribers = [sessions, editor, typing].map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    [stores],
  );
  return useSyncExternalStore(subscribe, () => selectStableTarget(stores));
}
