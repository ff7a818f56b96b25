import { type Database, runTransaction } from './database';
import { migrateToVersion3 } from './migrateToVersion3';
import { NewerDatabaseError } from './sessionStorage';

/** SQL, or a function for a change that SQL alone cannot make. */
type Migration = string | ((database: Database) => Promise<void>);

/** `MIGRATIONS[n]` upgrades version n to n + 1. A released entry never changes. */
const MIGRATIONS: readonly Migration[] = [
  `CREATE TABLE sessions (
     id TEXT PRIMARY KEY,
     title TEXT NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     current_step_index INTEGER NOT NULL,
     slideshow_seconds_per_step REAL NOT NULL,
     invalid_text TEXT,
     step_count INTEGER NOT NULL,
     current_source TEXT NOT NULL
   ) STRICT;

   CREATE TABLE steps (
     id TEXT NOT NULL,
     session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
     step_index INTEGER NOT NULL,
     source TEXT NOT NULL,
     label TEXT NOT NULL,
     created_at TEXT NOT NULL,
     diff_removed TEXT NOT NULL,
     diff_added TEXT NOT NULL,
     unevaluated INTEGER NOT NULL,
     operation TEXT NOT NULL,
     conditions TEXT NOT NULL,
     symbols TEXT NOT NULL,
     verdict TEXT,
     PRIMARY KEY (session_id, step_index)
   ) STRICT;

   CREATE TABLE symbols (
     id TEXT GENERATED ALWAYS AS (session_id || '/' || name),
     session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
     name TEXT NOT NULL,
     position INTEGER NOT NULL,
     kind TEXT NOT NULL,
     assumptions TEXT NOT NULL,
     row_count INTEGER,
     column_count INTEGER,
     PRIMARY KEY (session_id, name)
   ) STRICT;

   CREATE TABLE preferences (
     key TEXT PRIMARY KEY,
     value TEXT NOT NULL
   ) STRICT;`,

  'ALTER TABLE sessions ADD COLUMN invalid_text_location TEXT',

  migrateToVersion3,
];

/** Configures the connection and migrates to the latest version. Throws `NewerDatabaseError`. */
export async function prepareDatabase(database: Database): Promise<void> {
  const [row] = await database.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > MIGRATIONS.length) {
    throw new NewerDatabaseError(storedVersion, MIGRATIONS.length);
  }

  await database.execAsync(
    'PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON',
  );
  if (storedVersion === MIGRATIONS.length) return;

  await runTransaction(database, async () => {
    for (const migration of MIGRATIONS.slice(storedVersion)) {
      await (typeof migration === 'string' ? database.execAsync(migration) : migration(database));
    }
    await database.execAsync(`PRAGMA user_version = ${MIGRATIONS.length}`);
  });
}
