import type { LineComparison } from '../../lib/checks/comparison';
import type { AngleUnit } from '../../lib/document/document';
import type { Session, SessionRecord, SessionSummary } from '../../lib/document/sessionRecord';
import { createSearchableStep, type SearchableStep } from '../../lib/document/sessionSearch';
import type { Database } from './database';
import {
  decodeComparison,
  decodeStep,
  decodeSymbol,
  decodeUnfinishedWork,
  STEP_COLUMNS,
  type StepRow,
} from './rowCoding';
import type { Preferences } from './sessionStorage';

interface SessionRow extends Omit<Session, 'isUntitled'> {
  readonly isUntitled: number;
  readonly currentIndex: number;
  readonly angleUnit: AngleUnit;
  readonly isPractice: number;
  readonly unfinishedWork: string | null;
  readonly stepsJson: string;
  readonly symbolsJson: string;
  readonly comparisonsJson: string;
}

const SELECT_SUMMARIES = `
  SELECT id, title, updated_at AS updatedAt, line_count AS lineCount,
    question_source AS questionSource
  FROM sessions`;

// Steps, symbols and comparisons come as one JSON text each, which is far quicker than a native
// object for each row. Comparisons are grouped by result, because most have the same one.
const SELECT_SESSIONS = `
  SELECT id, title, is_untitled AS isUntitled, created_at AS createdAt, updated_at AS updatedAt,
    slideshow_seconds_per_step AS slideshowSecondsPerStep, current_step_index AS currentIndex,
    angle_unit AS angleUnit, is_practice AS isPractice, unfinished_work AS unfinishedWork,
    (SELECT json_group_array(json_array(${STEP_COLUMNS}) ORDER BY step_index)
     FROM steps WHERE session_id = sessions.id) AS stepsJson,
    (SELECT json_group_array(json_object(
       'name', name, 'kind', kind, 'assumptions', assumptions, 'rows', row_count, 'cols', column_count
     ) ORDER BY position)
     FROM symbols WHERE session_id = sessions.id) AS symbolsJson,
    (SELECT json_group_array(json_array(result, json(keys)))
     FROM (SELECT result, json_group_array(key) AS keys FROM comparisons
           WHERE session_id = sessions.id GROUP BY result)) AS comparisonsJson
  FROM sessions WHERE id IN (SELECT value FROM json_each(?))`;

const SELECT_SEARCHABLE_STEPS = `
  SELECT session_id AS sessionId,
    json_group_array(json_array(
      source, details ->> '$.heading.title', details ->> 'customLabel', details ->> 'note'
    ) ORDER BY step_index) AS stepsJson
  FROM (SELECT session_id, step_index, source, iif(json_valid(details), details, NULL) AS details
        FROM steps)
  GROUP BY session_id`;

export function selectSummaries(database: Database): Promise<SessionSummary[]> {
  return database.getAllAsync<SessionSummary>(SELECT_SUMMARIES, []);
}

function decodeComparisons(json: string): Map<string, LineComparison> {
  const comparisons = new Map<string, LineComparison>();
  for (const [resultJson, keys] of JSON.parse(json) as [string, string[]][]) {
    const result = decodeComparison(resultJson);
    if (result) keys.forEach((key) => comparisons.set(key, result));
  }
  return comparisons;
}

/** Throws if steps are missing, because a write to such a session could replace the wrong row. */
function decodeRecord(row: SessionRow): SessionRecord {
  const {
    currentIndex,
    angleUnit,
    isPractice,
    unfinishedWork,
    stepsJson,
    symbolsJson,
    comparisonsJson,
    ...session
  } = row;
  const stepRows = JSON.parse(stepsJson) as StepRow[];
  if (!stepRows[currentIndex] || stepRows.at(-1)?.[0] !== stepRows.length - 1) {
    throw new RangeError(
      `step indexes of session ${session.id} must be contiguous and include ${currentIndex}`,
    );
  }
  return {
    session: { ...session, isUntitled: session.isUntitled === 1 },
    document: {
      steps: stepRows.map(decodeStep),
      symbols: (JSON.parse(symbolsJson) as unknown[]).map(decodeSymbol),
      angleUnit,
      isPractice: isPractice === 1,
    },
    currentIndex,
    ...decodeUnfinishedWork(unfinishedWork),
    comparisons: decodeComparisons(comparisonsJson),
  };
}

export async function selectRecord(
  database: Database,
  sessionId: string,
): Promise<SessionRecord | null> {
  const [row] = await database.getAllAsync<SessionRow>(SELECT_SESSIONS, [
    JSON.stringify([sessionId]),
  ]);
  return row ? decodeRecord(row) : null;
}

export async function selectRecords(
  database: Database,
  sessionIds: readonly string[],
): Promise<SessionRecord[]> {
  const rows = await database.getAllAsync<SessionRow>(SELECT_SESSIONS, [
    JSON.stringify(sessionIds),
  ]);
  return rows.flatMap((row) => {
    try {
      return [decodeRecord(row)];
    } catch (error) {
      console.warn('decodeRecord failed', error);
      return [];
    }
  });
}

export async function selectSearchableSteps(
  database: Database,
): Promise<Map<string, SearchableStep[]>> {
  const rows = await database.getAllAsync<{ sessionId: string; stepsJson: string }>(
    SELECT_SEARCHABLE_STEPS,
    [],
  );
  return new Map(
    rows.map(({ sessionId, stepsJson }) => {
      const steps = JSON.parse(stepsJson) as [source: string, ...texts: (string | null)[]][];
      return [sessionId, steps.map(([source, ...texts]) => createSearchableStep(source, texts))];
    }),
  );
}

export async function selectPreferences(database: Database): Promise<Preferences> {
  const rows = await database.getAllAsync<{ key: string; value: string }>(
    'SELECT key, value FROM preferences',
    [],
  );
  return Object.fromEntries(rows.map(({ key, value }) => [key, value]));
}
