import type { ChangeContext } from '../../../lib/derivation/deriveStep';
import type { SessionRecord, SessionSummary } from '../../../lib/derivation/model';
import { getCurrentRecordStep, summarizeRecord } from '../../../lib/derivation/sessionRecord';
import { areSymbolsEqual, getSymbolsAtStep } from '../../../lib/derivation/stepSymbols';
import { createSessionWrite, type SessionStorage } from '../../storage/sessionStorage';
import { createWriteQueue } from '../../storage/writeQueue';
import type { OpenSession, SessionStore } from './sessionState';

export interface SessionDependencies {
  readonly storage: SessionStorage;
  readonly createId: () => string;
}

/** Applies each change to the state at once and queues its write. Reads include unsaved changes. */
export interface SessionRepository {
  createChangeContext(): ChangeContext;
  listTitles(): string[];
  /** Loads the summaries and the preferences into the state. */
  loadList(): Promise<void>;
  /**
   * Calls `handleRecord` with the latest record, and resolves to false if there is none. It takes a
   * callback because a record returned through a promise could be stale when it arrives.
   */
  applyToRecord(sessionId: string, handleRecord: (record: SessionRecord) => void): Promise<boolean>;
  openRecord(record: SessionRecord): void;
  /** `previous` is the record that `next` was derived from, or null for a new session. */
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

/** Keeps the identity of `symbols` while they are equal, so that subscribers do not recompute. */
function createOpenSession(record: SessionRecord, previous: OpenSession | null): OpenSession {
  const symbols = getSymbolsAtStep(record.declaredSymbols, getCurrentRecordStep(record));
  const isUnchanged = previous !== null && areSymbolsEqual(previous.symbols, symbols);
  return { ...record, symbols: isUnchanged ? previous.symbols : symbols };
}

export function createSessionRepository(
  { getState, setState }: SessionStore,
  { storage, createId }: SessionDependencies,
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

  function findRecordInMemory(sessionId: string): SessionRecord | null | undefined {
    const { open } = getState();
    return open?.session.id === sessionId ? open : unsavedRecords.get(sessionId);
  }

  function publishChange(sessionId: string, record: SessionRecord | null): void {
    unsavedRecords.set(sessionId, record);
    changedIds.add(sessionId);
    const { open, summaries } = getState();
    const otherSummaries = summaries.filter(({ id }) => id !== sessionId);
    setState({
      summaries: record
        ? sortSummaries([summarizeRecord(record), ...otherSummaries])
        : otherSummaries,
      open: open?.session.id === sessionId ? record && createOpenSession(record, open) : open,
    });
  }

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

    openRecord(record) {
      setState({ open: createOpenSession(record, null), openError: null, pendingCommit: null });
    },

    saveRecord(previous, next) {
      if (next === previous) return;
      queue.enqueue(createSessionWrite(previous, next));
      publishChange(next.session.id, next);
    },

    deleteRecord(sessionId) {
      queue.enqueue({ kind: 'deleteSession', sessionId });
      publishChange(sessionId, null);
    },

    savePreference(key, value) {
      queue.enqueue({ kind: 'savePreference', key, value });
      changedPreferences.set(key, value);
      setState({ preferences: { ...getState().preferences, [key]: value } });
    },

    flushWrites: queue.flush,
  };
}
