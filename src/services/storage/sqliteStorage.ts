import { type Database, rollBackOpenTransaction, runTransaction } from './database';
import { prepareDatabase } from './schema';
import type { SessionStorage } from './sessionStorage';
import { selectPreferences, selectRecord, selectSummaries } from './sqliteReads';
import { executeWrite } from './sqliteWrites';

/** Opens one connection on first use. If opening or migrating fails, the next call tries again. */
export function createSqliteStorage(openDatabase: () => Promise<Database>): SessionStorage {
  let connection: Database | null = null;
  let isPrepared = false;
  let previousTask: Promise<unknown> = Promise.resolve();

  async function getDatabase(): Promise<Database> {
    connection ??= await openDatabase();
    // A transaction is still open here only if the previous task's ROLLBACK failed too.
    await rollBackOpenTransaction(connection);
    if (!isPrepared) await prepareDatabase(connection);
    isPrepared = true;
    return connection;
  }

  /** Tasks share the connection, so one must never run inside another's transaction. */
  function runExclusively<Result>(task: (database: Database) => Promise<Result>): Promise<Result> {
    const runTask = async (): Promise<Result> => task(await getDatabase());
    const result = previousTask.then(runTask, runTask);
    previousTask = result;
    return result;
  }

  return {
    listSessions: () => runExclusively(selectSummaries),
    readSession: (sessionId) => runExclusively((database) => selectRecord(database, sessionId)),
    readPreferences: () => runExclusively(selectPreferences),
    applyWrites: (writes) =>
      runExclusively((database) =>
        runTransaction(database, async () => {
          for (const write of writes) await executeWrite(database, write);
        }),
      ),
  };
}
