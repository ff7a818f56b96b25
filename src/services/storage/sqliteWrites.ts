import type { Database } from './database';
import { encodeStep, encodeUnfinishedWork, STEP_COLUMNS, type StepRow } from './rowCoding';
import type { SessionWrite, StorageWrite } from './sessionStorage';

// Each statement takes its rows as one JSON array, so that 1,000 steps or sessions take one native
// call. A row starts with the id of its session.

// INSERT OR REPLACE would delete the row first, and with it the session's steps and symbols.
const UPSERT_SESSIONS = `
  INSERT INTO sessions
    (id, title, created_at, updated_at, current_step_index, slideshow_seconds_per_step,
     angle_unit, is_practice, unfinished_work, line_count, question_source, is_untitled)
  ${selectJsonRows(12)} WHERE true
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

// CROSS JOIN fixes the order of the loops, so the steps are found by their primary key.
const DELETE_STEPS_FROM_INDEX = `
  DELETE FROM steps WHERE rowid IN (
    SELECT steps.rowid FROM json_each(?) CROSS JOIN steps
    WHERE session_id = value ->> 0 AND step_index >= value ->> 1)`;

const REPLACE_STEPS = `
  INSERT OR REPLACE INTO steps (session_id, ${STEP_COLUMNS}) ${selectJsonRows(10)}`;

const REPLACE_COMPARISONS = `
  INSERT OR REPLACE INTO comparisons (session_id, key, result) ${selectJsonRows(3)}`;

const DELETE_COMPARISONS = `
  DELETE FROM comparisons WHERE (session_id, key) IN (${selectJsonRows(2)})`;

const DELETE_SYMBOLS = `DELETE FROM symbols WHERE session_id IN (${selectJsonRows(1)})`;

const INSERT_SYMBOLS = `
  INSERT INTO symbols (session_id, position, name, kind, assumptions, row_count, column_count)
  ${selectJsonRows(7)}`;

type Row = readonly unknown[];

/** A nested array or object is read as JSON text. */
function selectJsonRows(columnCount: number): string {
  const columns = Array.from({ length: columnCount }, (_, index) => `value ->> ${index}`);
  return `SELECT ${columns.join(', ')} FROM json_each(?)`;
}

/** Each statement waits for the JavaScript thread three times, so one without rows is skipped. */
async function runWithRows(database: Database, sql: string, rows: readonly Row[]): Promise<void> {
  if (rows.length > 0) await database.runAsync(sql, [JSON.stringify(rows)]);
}

export function replaceSteps(
  database: Database,
  sessionId: string,
  rows: readonly StepRow[],
): Promise<void> {
  return runWithRows(
    database,
    REPLACE_STEPS,
    rows.map((row) => [sessionId, ...row]),
  );
}

function encodeSession(write: SessionWrite): Row {
  const { session, summary } = write;
  return [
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
  ];
}

/** No two of `writes` may be for the same session. The caller provides the transaction. */
export async function saveSessions(
  database: Database,
  writes: readonly SessionWrite[],
): Promise<void> {
  function runStatement(
    sql: string,
    listRows: (write: SessionWrite) => readonly Row[],
  ): Promise<void> {
    const rows = writes.flatMap((write) =>
      listRows(write).map((row) => [write.session.id, ...row]),
    );
    return runWithRows(database, sql, rows);
  }

  await runStatement(UPSERT_SESSIONS, (write) => [encodeSession(write)]);
  await runStatement(DELETE_STEPS_FROM_INDEX, ({ stepCount }) => [[stepCount]]);
  await runStatement(REPLACE_STEPS, ({ changedSteps }) =>
    changedSteps.map(([index, step]) => encodeStep(step, index)),
  );
  await runStatement(REPLACE_COMPARISONS, ({ addedComparisons }) => addedComparisons);
  await runStatement(DELETE_COMPARISONS, (write) =>
    write.removedComparisonKeys.map((key) => [key]),
  );
  await runStatement(DELETE_SYMBOLS, ({ symbols }) => (symbols ? [[]] : []));
  await runStatement(INSERT_SYMBOLS, ({ symbols }) =>
    (symbols ?? []).map(({ name, kind, assumptions, rows, cols }, position) => [
      position,
      name,
      kind,
      assumptions,
      rows,
      cols,
    ]),
  );
}

/** The caller provides the transaction. */
export function executeWrite(database: Database, write: StorageWrite): Promise<unknown> {
  switch (write.kind) {
    case 'saveSession':
      return saveSessions(database, [write]);
    case 'deleteSession':
      return database.runAsync('DELETE FROM sessions WHERE id = ?', [write.sessionId]);
    case 'savePreference':
      return database.runAsync('INSERT OR REPLACE INTO preferences (key, value) VALUES (?, ?)', [
        write.key,
        write.value,
      ]);
  }
}
