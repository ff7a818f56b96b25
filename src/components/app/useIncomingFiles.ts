import { router } from 'expo-router';
import { useEffect } from 'react';
import { useServices, useStores } from './AppContext';

/** Opens each file that another app sends. The list shows its progress, and any refusal. */
export function useIncomingFiles(isNavigatorMounted: boolean): void {
  const { incomingFiles } = useServices();
  const { files } = useStores();

  useEffect(() => {
    if (!isNavigatorMounted) return;
    return incomingFiles.subscribe(async (file) => {
      router.dismissTo('/');
      const sessionId = await files.getState().openFile(file);
      if (sessionId === null) return;
      // Of two files that arrive together, the first may have been opened meanwhile.
      router.dismissTo('/');
      router.push(`/session/${sessionId}`);
    });
  }, [isNavigatorMounted, incomingFiles, files]);
}
