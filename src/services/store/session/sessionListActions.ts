import { createExampleSnapshot } from '../../../lib/document/examples';
import {
  copyRecord,
  createBlankSnapshot,
  createRecord,
  updateSession,
  type SessionRecord,
} from '../../../lib/document/sessionRecord';
import { insertSteps } from '../../../lib/document/stepChanges';
import {
  createDefaultTitle,
  createMarkedTitle,
  findTitleError,
  normalizeTitle,
} from '../../../lib/document/titles';
import { copyDefinitions, copyLine } from '../../../lib/page/copyLine';
import { NewerDatabaseError } from '../../storage/sessionStorage';
import type { EditorStore } from '../editorStore';
import { PRACTICE_KEY, type SessionRepository } from './sessionRepository';
import type { SessionListActions, SessionSeed, SessionStore } from './sessionState';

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
  editorStore: EditorStore,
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

  const getOpenId = (): string | undefined => editorStore.getState().session?.id;

  function createSession(seed?: SessionSeed): string {
    const context = repository.createChangeContext();
    const title = seed?.title ?? createDefaultTitle(repository.listTitles());
    const isPractice = getState().preferences?.[PRACTICE_KEY] === 'true';
    const snapshot = seed?.createSnapshot(context) ?? createBlankSnapshot(context, isPractice);
    const record = updateSession(createRecord(title, snapshot, context), { isUntitled: !seed });
    requestedSessionId = record.session.id;
    repository.saveRecord(null, record);
    repository.openRecord(record);
    return record.session.id;
  }

  async function readAndOpenSession(sessionId: string): Promise<void> {
    repository.openRecord(null);
    const isStillRequested = (): boolean => requestedSessionId === sessionId && !getOpenId();
    const openError = await applyToRecord(sessionId, (record) => {
      if (isStillRequested()) repository.openRecord(record);
    });
    if (isStillRequested()) setState({ openError });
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

    createSession,

    continueInNewSession() {
      const { session, document, line, question, dispatch } = editorStore.getState();
      const title = session?.title ?? '';
      const pendingSteps = question?.kind === 'stepLimit' ? question.steps : [];
      dispatch({ type: 'discardTyping' });
      return createSession({
        title: createMarkedTitle(title, 'continuation', repository.listTitles()),
        createSnapshot(context) {
          const { steps } = createBlankSnapshot(context).document;
          const copy = copyLine(line, `Continued from “${title}”`, document.symbols, context);
          const blank = { document: { ...document, steps }, currentIndex: 0 };
          return insertSteps(blank, [...copyDefinitions(line, [], context), copy, ...pendingSteps]);
        },
      });
    },

    async openSession(sessionId, stepIndex) {
      requestedSessionId = sessionId;
      if (getOpenId() !== sessionId) await readAndOpenSession(sessionId);
      const { document, dispatch } = editorStore.getState();
      const step = stepIndex === undefined ? undefined : document.steps[stepIndex];
      if (step && getOpenId() === sessionId) dispatch({ type: 'goToStep', stepId: step.id });
    },

    renameSession: async (sessionId, text) =>
      findTitleError(text) ??
      applyToRecord(sessionId, (record) => {
        const fields = { title: normalizeTitle(text), isUntitled: false };
        if (getOpenId() === sessionId)
          editorStore.getState().dispatch({ type: 'updateSession', fields });
        else repository.saveRecord(record, updateSession(record, fields));
      }),

    duplicateSession: (sessionId) =>
      applyToRecord(sessionId, (record) => {
        const title = createMarkedTitle(record.session.title, 'copy', repository.listTitles());
        repository.saveRecord(null, copyRecord(record, title, repository.createChangeContext()));
      }),

    openExample(example) {
      const titles = repository.listTitles();
      const isUsed = titles.includes(example.title);
      return createSession({
        title: isUsed ? createMarkedTitle(example.title, 'copy', titles) : example.title,
        createSnapshot: (context) => createExampleSnapshot(example, context),
      });
    },

    readRecords: repository.readRecords,
    addRecords: repository.addRecords,
    readSearchEntries: repository.readSearchEntries,
    deleteSession: repository.deleteRecord,
    setPreference: repository.savePreference,
    flushWrites: repository.flushWrites,
  };
}
