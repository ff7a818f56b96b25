import type { SessionRecord } from '../../lib/document/sessionRecord';
import { type Database, rollBackOpenTransaction, runTransaction } from './database';
import { prepareDatabase } from './schema';
import {
  createSessionWrite,
  NewerDatabaseError,
  type SessionStorage,
  type StorageWrite,
} from './sessionStorage';
import {
  selectPreferences,
  selectRecord,
  selectRecords,
  selectSearchableSteps,
  selectSummaries,
} from './sqliteReads';
import { executeWrite, saveSessions } from './sqliteWrites';

/** Disk space that is set aside, because SQLite needs some even to open a database or to delete. */
export interface DiskReserve {
  allocate(): void;
  release(): void;
}

function executeWrites(database: Database, writes: readonly StorageWrite[]): Promise<void> {
  return runTransaction(database, async () => {
    for (const write of writes) await executeWrite(database, write);
  });
}

function addSessions(database: Database, records: readonly SessionRecord[]): Promise<void> {
  const writes = records.map((record) => createSessionWrite(null, record));
  return runTransaction(database, () => saveSessions(database, writes));
}

/** Opens one connection on first use. If opening or migrating fails, the next call tries again. */
export function createSqliteStorage(
  openDatabase: () => Promise<Database>,
  reserve?: DiskReserve,
): SessionStorage {
  let connection: Database | null = null;
  let isPrepared = false;
  let previousTask: Promise<unknown> = Promise.resolve();

  /** Runs `task`, and if that fails, runs `retry` in the space of the reserve. */
  async function runWithReserve(task: () => Promise<void>, retry = task): Promise<void> {
    try {
      await task();
    } catch (error) {
      if (!reserve || error instanceof NewerDatabaseError) throw error;
      reserve.release();
      await retry();
    }
  }

  function allocateReserve(): void {
    try {
      reserve?.allocate();
    } catch (error) {
      console.warn('allocateReserve failed', error);
    }
  }

  async function getDatabase(): Promise<Database> {
    const database = (connection ??= await openDatabase());
    // A transaction is still open here only if the previous task's ROLLBACK failed too.
    await rollBackOpenTransaction(database);
    if (isPrepared) return database;
    await runWithReserve(() => prepareDatabase(database));
    isPrepared = true;
    allocateReserve();
    return database;
  }

  /** Tasks share the connection, so one must never run inside another's transaction. */
  function runExclusively<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    const runTask = async (): Promise<Result> => task(await getDatabase());
    const result = previousTask.then(runTask, runTask);
    previousTask = result;
    return result;
  }

  /** On a full disk the deletions go alone, and the checkpoint frees the log for the other writes. */
  function applyWrites(database: Database, writes: readonly StorageWrite[]): Promise<void> {
    const deletions = writes.filter(({ kind }) => kind === 'deleteSession');
    if (deletions.length === 0) return executeWrites(database, writes);
    return runWithReserve(
      () => executeWrites(database, writes),
      async () => {
        await executeWrites(database, deletions);
        await database.execAsync('PRAGMA wal_checkpoint(RESTART)');
        await executeWrites(database, writes);
      },
    );
  }

  return {
    listSessions: () => runExclusively(selectSummaries),
    readSession: (sessionId) => runExclusively((database) => selectRecord(database, sessionId)),
    readSessions: (sessionIds) => runExclusively((database) => selectRecords(database, sessionIds)),
    readSearchableSteps: () => runExclusively(selectSearchableSteps),
    readPreferences: () => runExclusively(selectPreferences),
    addSessions: (records) => runExclusively((database) => addSessions(database, records)),
    applyWrites: (writes) => runExclusively((database) => applyWrites(database, writes)),
  };
}
