import type { SessionRecord, SessionSummary } from '../../lib/derivation/model';
import type { Database } from './database';
import {
  decodeSession,
  decodeStep,
  decodeSymbol,
  type SessionRow,
  type StepRow,
} from './rowDecoding';
import type { Preferences } from './sessionStorage';

type SummaryRow = SessionRow & Pick<SessionSummary, 'stepCount' | 'currentSource'>;

const SESSION_COLUMNS = `
  id, title, created_at AS createdAt, updated_at AS updatedAt,
  current_step_index AS currentStepIndex, slideshow_seconds_per_step AS slideshowSecondsPerStep,
  invalid_text AS invalidText, invalid_text_location AS invalidTextLocation`;

const SELECT_SUMMARIES = `
  SELECT ${SESSION_COLUMNS}, step_count AS stepCount, current_source AS currentSource
  FROM sessions`;

const SELECT_STEPS = `
  SELECT id, session_id AS sessionId, step_index AS "index", source, label, created_at AS createdAt,
    diff_removed AS diffRemoved, diff_added AS diffAdded, unevaluated, operation, conditions,
    symbols, verdict
  FROM steps WHERE session_id = ? ORDER BY step_index`;

const SELECT_SYMBOLS = `
  SELECT name, kind, assumptions, row_count AS "rows", column_count AS cols
  FROM symbols WHERE session_id = ? ORDER BY position`;

export async function selectSummaries(database: Database): Promise<SessionSummary[]> {
  const rows = await database.getAllAsync<SummaryRow>(SELECT_SUMMARIES, []);
  return rows.map((row) => ({ ...row, ...decodeSession(row) }));
}

/** Throws if steps are missing, because a write to such a session could replace the wrong row. */
export async function selectRecord(
  database: Database,
  sessionId: string,
): Promise<SessionRecord | null> {
  const [session] = await database.getAllAsync<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM sessions WHERE id = ?`,
    [sessionId],
  );
  if (!session) return null;

  const stepRows = await database.getAllAsync<StepRow>(SELECT_STEPS, [sessionId]);
  if (!stepRows[session.currentStepIndex] || stepRows.some((row, index) => row.index !== index)) {
    throw new RangeError(
      `step indexes of session ${sessionId} must be contiguous and include ${session.currentStepIndex}`,
    );
  }
  const symbolRows = await database.getAllAsync<unknown>(SELECT_SYMBOLS, [sessionId]);
  return {
    session: decodeSession(session),
    steps: stepRows.map(decodeStep),
    declaredSymbols: symbolRows.map(decodeSymbol),
  };
}

export async function selectPreferences(database: Database): Promise<Preferences> {
  const rows = await database.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM preferences',
    [],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}
