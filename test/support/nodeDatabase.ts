import { Database as SqliteDatabase } from 'node-sqlite3-wasm';
import type { Database } from '../../src/services/storage/database';

export interface NodeDatabase extends Database {
  /** The connection itself, for set-up and assertions. It bypasses `onStatement`. */
  readonly sqlite: SqliteDatabase;
  /** Runs before and after each statement. Throwing makes the statement's call fail. */
  onStatement: (sql: string, phase: 'before' | 'after') => void;
}

/** Real SQLite behind expo-sqlite's interface. It is in memory unless `filePath` is given. */
export function createNodeDatabase(filePath?: string): NodeDatabase {
  const sqlite = new SqliteDatabase(filePath);
  // This build has no shared memory, so it supports WAL only with an exclusive lock.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF');

  async function runStatement<Result>(sql: string, run: () => Result): Promise<Result> {
    database.onStatement(sql, 'before');
    const result = run();
    database.onStatement(sql, 'after');
    return result;
  }

  const database: NodeDatabase = {
    sqlite,
    onStatement: () => {},
    execAsync: (sql) => runStatement(sql, () => sqlite.exec(sql)),
    runAsync: (sql, parameters) => runStatement(sql, () => sqlite.run(sql, parameters)),
    getAllAsync: (sql, parameters) => runStatement(sql, () => sqlite.all(sql, parameters) as never),
    isInTransactionAsync: async () => sqlite.inTransaction,
  };
  return database;
}
