import type { SessionRecord } from '../../src/lib/derivation/model';
import { summarizeRecord } from '../../src/lib/derivation/sessionRecord';
import type { SessionStorage, SessionWrite } from '../../src/services/storage/sessionStorage';

interface MemoryStorage extends SessionStorage {
  /** While true, every write is rejected. */
  isFull: boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const records = new Map<string, SessionRecord>();
  const preferences: Record<string, string> = {};

  function saveSession({ session, stepCount, changedSteps, declaredSymbols }: SessionWrite) {
    const stored = records.get(session.id);
    const steps = stored?.steps.slice(0, stepCount) ?? [];
    for (const step of changedSteps) steps[step.index] = step;
    records.set(session.id, {
      session,
      steps,
      declaredSymbols: declaredSymbols ?? stored?.declaredSymbols ?? [],
    });
  }

  const storage: MemoryStorage = {
    isFull: false,
    listSessions: async () => [...records.values()].map(summarizeRecord),
    readSession: async (sessionId) => records.get(sessionId) ?? null,
    readPreferences: async () => ({ ...preferences }),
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
