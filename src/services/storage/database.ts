type SqlValue = string | number | null;

/** The part of expo-sqlite's `SQLiteDatabase` that the storage uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, parameters: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, parameters: SqlValue[]): Promise<Row[]>;
  isInTransactionAsync(): Promise<boolean>;
}

/** SQLite rolls back by itself after some errors, and a second ROLLBACK would hide their cause. */
export async function rollBackOpenTransaction(database: Database): Promise<void> {
  if (await database.isInTransactionAsync()) await database.execAsync('ROLLBACK');
}

/**
 * expo-sqlite's own helpers do not fit: both run an unguarded ROLLBACK, and the exclusive one opens
 * a second connection with foreign keys off.
 */
export async function runTransaction(database: Database, body: () => Promise<void>): Promise<void> {
  try {
    await database.execAsync('BEGIN IMMEDIATE');
    await body();
    await database.execAsync('COMMIT');
  } catch (error) {
    await rollBackOpenTransaction(database);
    throw error;
  }
}
