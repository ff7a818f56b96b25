import type { Database } from './database';
import { encodeStep, encodeUnfinishedWork, STEP_COLUMNS, type StepRow } from './rowCoding';
import type { SessionWrite, StorageWrite } from './sessionStorage';

// INSERT OR REPLACE would delete the row first, and with it the session's steps and symbols.
const UPSERT_SESSION = `
  INSERT INTO sessions
    (id, title, created_at, updated_at, current_step_index, slideshow_seconds_per_step,
     angle_unit, is_practice, unfinished_work, line_count, question_source, is_untitled)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT (id) DO UPDATE SET
    title = excluded.title,
    updated_at = excluded.updated_at,
    current_step_index = excluded.current_step_index,
    slideshow_seconds_per_step = excluded.slideshow_seconds_per_step,
    angle_unit = excluded.angle_unit,
    is_practice = excluded.is_practice,
    unfinished_work = excluded.unfinished_work,
    line_count = excluded.line_count,
    question_source = excluded.question_source,
    is_untitled = excluded.is_untitled`;

// Rows are passed as one JSON array, so that 1,000 steps take one native call.
const REPLACE_STEPS = `
  INSERT OR REPLACE INTO steps (session_id, ${STEP_COLUMNS})
  SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
    value ->> 6, value ->> 7, value ->> 8
  FROM json_each(?)`;

const REPLACE_COMPARISONS = `
  INSERT OR REPLACE INTO comparisons (session_id, key, result)
  SELECT ?, value ->> 0, value -> 1 FROM json_each(?)`;

const DELETE_COMPARISONS = `
  DELETE FROM comparisons WHERE session_id = ? AND key IN (SELECT value FROM json_each(?))`;

const INSERT_SYMBOLS = `
  INSERT INTO symbols (session_id, name, position, kind, assumptions, row_count, column_count)
  SELECT
    ?, value ->> 'name', key, value ->> 'kind', value ->> 'assumptions', value ->> 'rows',
    value ->> 'cols'
  FROM json_each(?)`;

/** Each statement waits for the JavaScript thread three times, so one without rows is skipped. */
async function runWithRows(
  database: Database,
  sql: string,
  sessionId: string,
  rows: readonly unknown[],
): Promise<void> {
  if (rows.length > 0) await database.runAsync(sql, [sessionId, JSON.stringify(rows)]);
}

export function replaceSteps(
  database: Database,
  sessionId: string,
  rows: readonly StepRow[],
): Promise<void> {
  return runWithRows(database, REPLACE_STEPS, sessionId, rows);
}

async function saveSession(database: Database, write: SessionWrite): Promise<void> {
  const { session, summary, symbols } = write;
  await database.runAsync(UPSERT_SESSION, [
    session.id,
    session.title,
    session.createdAt,
    session.updatedAt,
    write.currentIndex,
    session.slideshowSecondsPerStep,
    write.angleUnit,
    Number(write.isPractice),
    encodeUnfinishedWork(write),
    summary.lineCount,
    summary.questionSource,
    Number(session.isUntitled),
  ]);
  await database.runAsync('DELETE FROM steps WHERE session_id = ? AND step_index >= ?', [
    session.id,
    write.stepCount,
  ]);
  const stepRows = write.changedSteps.map(([index, step]) => encodeStep(step, index));
  await replaceSteps(database, session.id, stepRows);
  await runWithRows(database, REPLACE_COMPARISONS, session.id, write.addedComparisons);
  await runWithRows(database, DELETE_COMPARISONS, session.id, write.removedComparisonKeys);
  if (symbols === null) return;
  await database.runAsync('DELETE FROM symbols WHERE session_id = ?', [session.id]);
  await runWithRows(database, INSERT_SYMBOLS, session.id, symbols);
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
