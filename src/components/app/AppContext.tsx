import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Services } from '../../services/services';
import type { AppStores } from '../../services/store/appStores';
import type { EditorState } from '../../services/store/editorStore';

export interface AppContextValue {
  readonly services: Services;
  readonly stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

type Selector<Name extends keyof AppStores, Slice> = (
  state: ExtractState<AppStores[Name]>,
) => Slice;

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (value === null) throw new Error('useAppContext: no AppContext provider above this component');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useSessionStore<Slice>(selector: Selector<'sessions', Slice>): Slice {
  return useStore(useStores().sessions, selector);
}

export function useFileStore<Slice>(selector: Selector<'files', Slice>): Slice {
  return useStore(useStores().files, selector);
}

export function useEditorStore<Slice>(selector: Selector<'editor', Slice>): Slice {
  return useStore(useStores().editor, selector);
}

export function useDispatch(): EditorState['dispatch'] {
  return useStores().editor.getState().dispatch;
}

export function useAlgebraStore<Slice>(selector: Selector<'algebra', Slice>): Slice {
  return useStore(useStores().algebra, selector);
}

export function usePreviewStore<Slice>(selector: Selector<'previews', Slice>): Slice {
  return useStore(useStores().previews, selector);
}
