import { router } from 'expo-router';
import { useDispatch, useEditorStore } from '../app/AppContext';

/** Returns the function that opens History. Leaving the page ends any typing. */
export function useOpenHistory(): () => void {
  const dispatch = useDispatch();
  const sessionId = useEditorStore((state) => state.session?.id);
  return () => {
    dispatch({ type: 'closeSheet' });
    router.navigate(`/session/${sessionId}/history`);
  };
}
