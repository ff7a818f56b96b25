import { router } from 'expo-router';
import { useSessionStore, useStores } from '../app/AppContext';

interface SlideshowLink {
  /** False while the session has only its start step. */
  readonly canPlay: boolean;
  openSlideshow(): void;
}

export function useSlideshowLink(): SlideshowLink {
  const { typing } = useStores();
  const sessionId = useSessionStore((state) => state.open?.session.id);
  const canPlay = useSessionStore((state) => (state.open?.steps.length ?? 0) > 1);
  return {
    canPlay,
    openSlideshow() {
      if (typing.getState().finishTyping()) router.navigate(`/session/${sessionId}/slideshow`);
    },
  };
}
