import type { SessionRecord } from '../../../lib/derivation/model';
import {
  appendSteps,
  copyRecord,
  createRecord,
  updateSession,
} from '../../../lib/derivation/sessionRecord';
import {
  createDefaultTitle,
  createUniqueTitle,
  findTitleError,
  normalizeTitle,
} from '../../../lib/derivation/titles';
import { NewerDatabaseError } from '../../storage/sessionStorage';
import type { SessionRepository } from './sessionRepository';
import type { SessionListActions, SessionStore } from './sessionState';

function reportReadError(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'Your sessions were saved by a newer version of Termwise. Update the app to open them. Nothing has been changed.';
  }
  console.warn('storage read failed', error);
  return 'This device’s storage couldn’t be read. Nothing has been changed.';
}

export function createSessionListActions(
  { getState, setState }: SessionStore,
  repository: SessionRepository,
): SessionListActions {
  let requestedSessionId: string | null = null;

  /** Resolves to a message for the user if the session cannot be read. */
  async function applyToRecord(
    sessionId: string,
    handleRecord: (record: SessionRecord) => void,
  ): Promise<string | null> {
    try {
      const isFound = await repository.applyToRecord(sessionId, handleRecord);
      return isFound ? null : 'This session no longer exists.';
    } catch (error) {
      return reportReadError(error);
    }
  }

  return {
    async loadSessions() {
      if (getState().listStatus === 'failed') setState({ listStatus: 'loading', listError: null });
      try {
        await repository.loadList();
      } catch (error) {
        setState({ listStatus: 'failed', listError: reportReadError(error) });
      }
    },

    createSession(seed) {
      const context = repository.createChangeContext();
      const titles = repository.listTitles();
      const title = seed ? createUniqueTitle(seed.title, '', titles) : createDefaultTitle(titles);
      const record = appendSteps(createRecord(title, context), seed?.drafts ?? [], context);
      requestedSessionId = record.session.id;
      repository.saveRecord(null, record);
      repository.openRecord(record);
      return record.session.id;
    },

    async openSession(sessionId) {
      requestedSessionId = sessionId;
      if (getState().open?.session.id === sessionId) return;
      setState({ open: null, openError: null, pendingCommit: null });
      const isStillRequested = (): boolean => requestedSessionId === sessionId && !getState().open;
      const openError = await applyToRecord(sessionId, (record) => {
        if (isStillRequested()) repository.openRecord(record);
      });
      if (isStillRequested()) setState({ openError });
    },

    renameSession: async (sessionId, title) =>
      findTitleError(title) ??
      applyToRecord(sessionId, (record) => {
        repository.saveRecord(record, updateSession(record, { title: normalizeTitle(title) }));
      }),

    duplicateSession: (sessionId) =>
      applyToRecord(sessionId, (record) => {
        const title = createUniqueTitle(record.session.title, ' copy', repository.listTitles());
        repository.saveRecord(null, copyRecord(record, title, repository.createChangeContext()));
      }),

    deleteSession: repository.deleteRecord,
    setPreference: repository.savePreference,
    flushWrites: repository.flushWrites,
  };
}
