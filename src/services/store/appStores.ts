import type { Services } from '../services';
import { createAlgebraStore, type AlgebraStore } from './algebraStore';
import { createEditorStore, type EditorStore } from './editorStore';
import { createPreviewStore, type PreviewStore } from './previewStore';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface AppStores {
  readonly sessions: SessionStore;
  readonly editor: EditorStore;
  readonly algebra: AlgebraStore;
  readonly previews: PreviewStore;
}

export function createAppStores(services: Services): AppStores {
  const { engine, storage, clipboard, haptics, createId } = services;
  const editorStore = createEditorStore({ clipboard, createId });
  return {
    sessions: createSessionStore({ storage, createId, editorStore }),
    editor: editorStore,
    algebra: createAlgebraStore({ engine, haptics, editorStore }),
    previews: createPreviewStore(engine),
  };
}
