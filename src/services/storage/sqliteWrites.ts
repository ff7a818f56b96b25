import type { Database } from './database';
import type { SessionWrite, StorageWrite } from './sessionStorage';

// INSERT OR REPLACE would delete the row first, and with it the session's steps and symbols.
const UPSERT_SESSION = `
  INSERT INTO sessions
    (id, title, created_at, updated_at, current_step_index, slideshow_seconds_per_step,
     invalid_text, invalid_text_location, step_count, current_source)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    title = excluded.title,
    updated_at = excluded.updated_at,
    current_step_index = excluded.current_step_index,
    slideshow_seconds_per_step = excluded.slideshow_seconds_per_step,
    invalid_text = excluded.invalid_text,
    invalid_text_location = excluded.invalid_text_location,
    step_count = excluded.step_count,
    current_source = excluded.current_source`;

// Rows are passed as one JSON array, so that 1,000 steps take one native call.
const REPLACE_STEPS = `
  INSERT OR REPLACE INTO steps
    (id, session_id, step_index, source, label, created_at, diff_removed, diff_added,
     unevaluated, operation, conditions, symbols, verdict)
  SELECT
    value ->> 'id', value ->> 'sessionId', value ->> 'index', value ->> 'source',
    value ->> 'label', value ->> 'createdAt', value ->> 'diffRemoved', value ->> 'diffAdded',
    value ->> 'unevaluated', value ->> 'operation', value ->> 'conditions', value ->> 'symbols',
    value ->> 'verdict'
  FROM json_each(?)`;

const INSERT_SYMBOLS = `
  INSERT INTO symbols (session_id, name, position, kind, assumptions, row_count, column_count)
  SELECT
    ?, value ->> 'name', key, value ->> 'kind', value ->> 'assumptions', value ->> 'rows',
    value ->> 'cols'
  FROM json_each(?)`;

/** Each statement waits for the JavaScript thread three times, so needless ones are skipped. */
async function saveSession(database: Database, write: SessionWrite): Promise<void> {
  const { session, stepCount, currentSource, changedSteps, declaredSymbols } = write;
  await database.runAsync(UPSERT_SESSION, [
    session.id,
    session.title,
    session.createdAt,
    session.updatedAt,
    session.currentStepIndex,
    session.slideshowSecondsPerStep,
    session.invalidText,
    session.invalidTextLocation && JSON.stringify(session.invalidTextLocation),
    stepCount,
    currentSource,
  ]);
  await database.runAsync('DELETE FROM steps WHERE session_id = ? AND step_index >= ?', [
    session.id,
    stepCount,
  ]);
  if (changedSteps.length > 0)
    await database.runAsync(REPLACE_STEPS, [JSON.stringify(changedSteps)]);
  if (declaredSymbols === null) return;
  await database.runAsync('DELETE FROM symbols WHERE session_id = ?', [session.id]);
  await database.runAsync(INSERT_SYMBOLS, [session.id, JSON.stringify(declaredSymbols)]);
}

/** The caller provides the transaction. */
export function executeWrite(database: Database, write: StorageWrite): Promise<unknown> {
  switch (write.kind) {
    case 'saveSession':
      return saveSession(database, write);
    case 'deleteSession':
      return database.runAsync('DELETE FROM sessions WHERE id = ?', [write.sessionId]);
    case 'savePreference':
      return database.runAsync('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
        write.key,
        write.value,
      ]);
  }
}
