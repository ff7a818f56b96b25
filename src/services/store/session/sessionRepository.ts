import { shallow } from 'zustand/vanilla/shallow';
import { describeQuestion } from '../../../lib/document/question';
import {
  summarizeRecord,
  type SessionRecord,
  type SessionSummary,
} from '../../../lib/document/sessionRecord';
import { createSearchEntry, listSearchableSteps } from '../../../lib/document/sessionSearch';
import type { ChangeContext } from '../../../lib/document/step';
import { shortenTitle } from '../../../lib/document/titles';
import { createSessionWrite, type SessionStorage } from '../../storage/sessionStorage';
import { createWriteQueue } from '../../storage/writeQueue';
import { getRecord } from '../editor/reduceAction';
import type { EditorStore } from '../editorStore';
import type { SessionListActions, SessionStore } from './sessionState';

/** The preference that makes a new session start in Practice. */
export const PRACTICE_KEY = 'isPractice';

export interface SessionDependencies {
  readonly storage: SessionStorage;
  readonly createId: () => string;
  readonly editorStore: EditorStore;
}

/** Applies each change to the state at once and queues its write. Reads include unsaved changes. */
export interface SessionRepository extends Pick<
  SessionListActions,
  'readRecords' | 'addRecords' | 'readSearchEntries'
> {
  createChangeContext(): ChangeContext;
  listTitles(): string[];
  /** Loads the summaries and the preferences into the state. */
  loadList(): Promise<void>;
  /**
   * Calls `handleRecord` with the latest record, and resolves to false if there is none. It takes a
   * callback because a record returned through a promise could be stale when it arrives.
   */
  applyToRecord(sessionId: string, handleRecord: (record: SessionRecord) => void): Promise<boolean>;
  /** Closes the open session, and gives `record` to the editor store, whose changes are then saved. */
  openRecord(record: SessionRecord | null): void;
  /** For a session that is not open. `previous` is what `next` was made from, or null if it is new. */
  saveRecord(previous: SessionRecord | null, next: SessionRecord): void;
  deleteRecord(sessionId: string): void;
  savePreference(key: string, value: string): void;
  flushWrites(): Promise<void>;
}

function sortSummaries(summaries: SessionSummary[]): SessionSummary[] {
  return summaries.sort(
    (first, second) =>
      Number(first.updatedAt < second.updatedAt) - Number(first.updatedAt > second.updatedAt),
  );
}

function haveSameContent(first: SessionRecord, second: SessionRecord): boolean {
  return (
    shallow({ ...first, pendingSteps: null }, { ...second, pendingSteps: null }) &&
    shallow(first.pendingSteps, second.pendingSteps)
  );
}

/** The title that `record` should have. It does not change with each key of the first line. */
function getCurrentTitle({ session, document, typing }: SessionRecord): string {
  const question = session.isUntitled && !typing ? describeQuestion(document) : null;
  return question === null ? session.title : shortenTitle(question);
}

export function createSessionRepository(
  { getState, setState }: SessionStore,
  { storage, createId, editorStore }: SessionDependencies,
): SessionRepository {
  /** Null marks a deleted session. */
  const unsavedRecords = new Map<string, SessionRecord | null>();
  /** For what has changed since launch, the state is at least as recent as any read. */
  const changedIds = new Set<string>();
  const changedPreferences = new Map<string, string>();

  const queue = createWriteQueue(storage, {
    onDrained() {
      unsavedRecords.clear();
      if (getState().saveError) setState({ saveError: null });
    },
    onError(error) {
      if (getState().saveError) return;
      console.warn('applyWrites failed', error);
      setState({ saveError: 'Could not save; free some space' });
    },
  });

  /** The open session as it was last queued for writing. */
  let openedRecord: SessionRecord | null = null;

  function findRecordInMemory(sessionId: string): SessionRecord | null | undefined {
    return openedRecord?.session.id === sessionId ? openedRecord : unsavedRecords.get(sessionId);
  }

  function publishChange(sessionId: string, record: SessionRecord | null): void {
    unsavedRecords.set(sessionId, record);
    changedIds.add(sessionId);
    const others = getState().summaries.filter(({ id }) => id !== sessionId);
    setState({ summaries: record ? sortSummaries([summarizeRecord(record), ...others]) : others });
  }

  function saveRecord(previous: SessionRecord | null, next: SessionRecord): void {
    queue.enqueue(createSessionWrite(previous, next));
    publishChange(next.session.id, next);
  }

  function savePreference(key: string, value: string): void {
    queue.enqueue({ kind: 'savePreference', key, value });
    changedPreferences.set(key, value);
    setState({ preferences: { ...getState().preferences, [key]: value } });
  }

  /** Ends the typing in the open session, and drops the comparisons that only its Undo could need. */
  function closeRecord(): void {
    editorStore.getState().dispatch({ type: 'leavePage' });
    const comparisons = editorStore.getState().page.listUsedComparisons();
    if (openedRecord && comparisons.size < openedRecord.comparisons.size) {
      saveRecord(openedRecord, { ...openedRecord, comparisons });
    }
  }

  function openRecord(record: SessionRecord | null): void {
    closeRecord();
    openedRecord = record;
    editorStore.getState().dispatch({ type: 'openSession', record });
    setState({ openError: null });
  }

  editorStore.subscribe((state) => {
    const [previous, record] = [openedRecord, getRecord(state)];
    if (!previous || !record || haveSameContent(previous, record)) return;
    const title = getCurrentTitle(record);
    // The dispatch calls this listener again, which then saves both changes.
    if (title !== record.session.title) {
      state.dispatch({ type: 'updateSession', fields: { title } });
      return;
    }
    openedRecord = record;
    saveRecord(previous, record);
    const { isPractice } = record.document;
    if (isPractice !== previous.document.isPractice)
      savePreference(PRACTICE_KEY, String(isPractice));
  });

  return {
    createChangeContext: () => ({ timestamp: new Date().toISOString(), createId }),
    listTitles: () => getState().summaries.map(({ title }) => title),

    async loadList() {
      const [storedPreferences, storedSummaries] = await Promise.all([
        storage.readPreferences(),
        storage.listSessions(),
      ]);
      const changedSummaries = getState().summaries.filter(({ id }) => changedIds.has(id));
      const otherSummaries = storedSummaries.filter(({ id }) => !changedIds.has(id));
      setState({
        summaries: sortSummaries([...changedSummaries, ...otherSummaries]),
        preferences: { ...storedPreferences, ...Object.fromEntries(changedPreferences) },
        listStatus: 'ready',
      });
    },

    async applyToRecord(sessionId, handleRecord) {
      const isInMemory = findRecordInMemory(sessionId) !== undefined;
      const storedRecord = isInMemory ? null : await storage.readSession(sessionId);
      const recordInMemory = findRecordInMemory(sessionId);
      const record = recordInMemory === undefined ? storedRecord : recordInMemory;
      if (record) handleRecord(record);
      return record !== null;
    },

    async readRecords(sessionIds) {
      const stored = await storage.readSessions(sessionIds);
      const records = new Map(stored.map((record) => [record.session.id, record]));
      for (const id of sessionIds) {
        const record = findRecordInMemory(id);
        if (record) records.set(id, record);
        else if (record === null) records.delete(id);
      }
      return records;
    },

    // These writes bypass the queue, where one that does not fit would hold back every later edit.
    async addRecords(records) {
      await queue.flush();
      if (getState().saveError) throw new Error('addRecords: earlier writes are still queued');
      await storage.addSessions(records);
      const added = records.map(summarizeRecord);
      added.forEach(({ id }) => changedIds.add(id));
      setState({ summaries: sortSummaries([...added, ...getState().summaries]) });
    },

    async readSearchEntries() {
      const stepsById = await storage.readSearchableSteps();
      for (const [id, record] of unsavedRecords) {
        if (record) stepsById.set(id, listSearchableSteps(record.document.steps));
      }
      return new Map([...stepsById].map(([id, steps]) => [id, createSearchEntry(steps)]));
    },

    deleteRecord(sessionId) {
      if (openedRecord?.session.id === sessionId) openRecord(null);
      queue.enqueue({ kind: 'deleteSession', sessionId });
      publishChange(sessionId, null);
    },

    openRecord,
    saveRecord,
    savePreference,
    flushWrites: queue.flush,
  };
}
