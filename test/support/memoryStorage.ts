import { summarizeRecord, type SessionRecord } from '../../src/lib/document/sessionRecord';
import { listSearchableSteps } from '../../src/lib/document/sessionSearch';
import {
  createSessionWrite,
  type SessionStorage,
  type SessionWrite,
} from '../../src/services/storage/sessionStorage';

interface MemoryStorage extends SessionStorage {
  /** While true, every write is rejected. */
  isFull: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const records = new Map<string, SessionRecord>();
  const preferences: Record<string, string> = {};

  function saveSession(write: SessionWrite) {
    const { session, currentIndex, typing, pendingSteps, angleUnit, isPractice } = write;
    const stored = records.get(session.id);
    const steps = stored?.document.steps.slice(0, write.stepCount) ?? [];
    for (const [index, step] of write.changedSteps) steps[index] = step;
    const symbols = write.symbols ?? stored?.document.symbols ?? [];
    const comparisons = new Map([...(stored?.comparisons ?? []), ...write.addedComparisons]);
    for (const key of write.removedComparisonKeys) comparisons.delete(key);
    const document = { steps, symbols, angleUnit, isPractice };
    records.set(session.id, { session, document, currentIndex, typing, pendingSteps, comparisons });
  }

  const storage: MemoryStorage = {
    isFull: false,
    listSessions: async () => [...records.values()].map(summarizeRecord),
    readSession: async (sessionId) => records.get(sessionId) ?? null,
    readSessions: async (sessionIds) => sessionIds.flatMap((id) => records.get(id) ?? []),
    readSearchableSteps: async () =>
      new Map([...records].map(([id, { document }]) => [id, listSearchableSteps(document.steps)])),
    readPreferences: async () => ({ ...preferences }),
    addSessions: (added) =>
      storage.applyWrites(added.map((record) => createSessionWrite(null, record))),
    async applyWrites(writes) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const write of writes) {
        if (write.kind === 'saveSession') saveSession(write);
        else if (write.kind === 'deleteSession') records.delete(write.sessionId);
        else preferences[write.key] = write.value;
      }
    },
  };
  return storage;
}
