import { createStore } from 'zustand/vanilla';

import { createSessionListActions } from './session/sessionListActions';
import { createSessionRepository, type SessionDependencies } from './session/sessionRepository';
import type { SessionData, SessionState, SessionStore } from './session/sessionState';

export type { SessionState, SessionStore } from './session/sessionState';

const INITIAL_DATA: SessionData = {
  summaries: [],
  listStatus: 'loading',
  listError: null,
  preferences: null,
  openError: null,
  saveError: null,
};

/** The list of sessions. It opens one in the editor store, and saves each change made there. */
export function createSessionStore(dependencies: SessionDependencies): SessionStore {
  return createStore<SessionState>((_setState, _getState, store) => {
    const repository = createSessionRepository(store, dependencies);
    return {
      ...INITIAL_DATA,
      ...createSessionListActions(store, repository, dependencies.editorStore),
    };
  });
}
