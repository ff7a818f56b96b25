import { router } from 'expo-router';
import { countLines } from '../../lib/document/step';
import { useEditorStore } from '../app/AppContext';

interface SlideshowLink {
  /** False while the session has only its start step. */
  readonly canPlay: boolean;
  openSlideshow(): void;
}

export function useSlideshowLink(): SlideshowLink {
  const sessionId = useEditorStore((state) => state.session?.id);
  const document = useEditorStore((state) => state.document);
  return {
    canPlay: countLines(document) > 0,
    openSlideshow: () => router.navigate(`/session/${sessionId}/slideshow`),
  };
}
