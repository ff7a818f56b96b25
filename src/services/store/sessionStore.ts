import { createStore } from 'zustand/vanilla';

import type { Step } from '../../lib/derivation/model';
import { getCurrentRecordStep } from '../../lib/derivation/sessionRecord';
import { createSessionListActions } from './session/sessionListActions';
import { createPendingCommitActions } from './session/sessionPendingActions';
import { createSessionRepository, type SessionDependencies } from './session/sessionRepository';
import type { SessionData, SessionState, SessionStore } from './session/sessionState';
import { createStepActions } from './session/sessionStepActions';

export type { CommitResult, OpenSession, SessionState, SessionStore } from './session/sessionState';

const INITIAL_DATA: SessionData = {
  summaries: [],
  listStatus: 'loading',
  listError: null,
  preferences: null,
  open: null,
  openError: null,
  saveError: null,
  pendingCommit: null,
};

/** Changes apply to the state synchronously and reach `storage` in the background, in order. */
export function createSessionStore(dependencies: SessionDependencies): SessionStore {
  return createStore<SessionState>((_setState, _getState, store) => {
    const repository = createSessionRepository(store, dependencies);
    return {
      ...INITIAL_DATA,
      ...createSessionListActions(store, repository),
      ...createStepActions(store, repository),
      ...createPendingCommitActions(store, repository),
    };
  });
}

export function getCurrentStep({ open }: SessionData): Step | null {
  return open && getCurrentRecordStep(open);
}

export function hasStepChanged(state: SessionData, previousState: SessionData): boolean {
  return getCurrentStep(state)?.id !== getCurrentStep(previousState)?.id;
}
