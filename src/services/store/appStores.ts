import type { Services } from '../services';
import { createAlgebraStore, type AlgebraStore } from './algebraStore';
import { createEditorStore, type EditorStore } from './editorStore';
import { createFileStore, type FileStore } from './fileStore';
import { createPreviewStore, type PreviewStore } from './previewStore';
import { createSessionStore, type SessionStore } from './sessionStore';

export interface AppStores {
  readonly sessions: SessionStore;
  readonly files: FileStore;
  readonly editor: EditorStore;
  readonly algebra: AlgebraStore;
  readonly previews: PreviewStore;
}

export function createAppStores(services: Services): AppStores {
  const { engine, storage, clipboard, haptics, sharing, createId } = services;
  const editorStore = createEditorStore({ clipboard, createId });
  const sessionStore = createSessionStore({ storage, createId, editorStore });
  return {
    sessions: sessionStore,
    files: createFileStore({ sharing, createId, sessionStore, editorStore }),
    editor: editorStore,
    algebra: createAlgebraStore({ engine, haptics, editorStore }),
    previews: createPreviewStore(engine),
  };
}
