import type { Services } from '../services';
import { createAlgebraStore, type AlgebraStore } from './algebraStore';
import { createEditorStore, type EditorStore } from './editorStore';
import { createPreviewStore, type PreviewStore } from './previewStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createTypingStore, type TypingStore } from './typingStore';

export interface AppStores {
  readonly sessions: SessionStore;
  readonly editor: EditorStore;
  readonly typing: TypingStore;
  readonly algebra: AlgebraStore;
  readonly previews: PreviewStore;
}

export function createAppStores(services: Services): AppStores {
  const { engine, storage, clipboard, haptics, createId } = services;
  const sessionStore = createSessionStore({ storage, createId });
  const editorStore = createEditorStore(sessionStore);
  const typingStore = createTypingStore({ sessionStore, editorStore, clipboard });
  return {
    sessions: sessionStore,
    editor: editorStore,
    typing: typingStore,
    algebra: createAlgebraStore({ engine, haptics, sessionStore, editorStore, typingStore }),
    previews: createPreviewStore(engine),
  };
}
