import * as v from 'valibot';

import type { SymbolDefinition } from '../../lib/derivation/model';
import { parseStoredSource } from '../../lib/derivation/stepExpression';
import {
  areSymbolsEqual,
  isPlainSymbol,
  listUsedNames,
  mergeSymbols,
} from '../../lib/derivation/stepSymbols';
import type { Step } from '../../lib/document/document';
import { isDirectEdit, markUnreadable } from '../../lib/document/step';
import type { Database } from './database';
import {
  createJsonSchema,
  encodeStep,
  encodeUnfinishedWork,
  NO_DETAILS,
  symbolRowSchema,
  symbolSchema,
  textLocationSchema,
  type StepRow,
} from './rowCoding';
import { replaceSteps } from './sqliteWrites';

const CREATE_TABLES = `
  ALTER TABLE steps RENAME TO version_2_steps;

  CREATE TABLE steps (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    step_index INTEGER NOT NULL,
    id TEXT NOT NULL,
    source TEXT NOT NULL,
    label TEXT NOT NULL,
    created_at TEXT NOT NULL,
    unevaluated INTEGER NOT NULL,
    operation TEXT NOT NULL,
    claims_equivalence INTEGER NOT NULL,
    details TEXT,
    PRIMARY KEY (session_id, step_index)
  ) STRICT;

  CREATE TABLE comparisons (
    session_id TEXT NOT NULL REFERENCES sessions (id) ON DELETE CASCADE,
    key TEXT NOT NULL,
    result TEXT NOT NULL,
    PRIMARY KEY (session_id, key)
  ) STRICT, WITHOUT ROWID;

  ALTER TABLE sessions ADD COLUMN angle_unit TEXT NOT NULL DEFAULT 'radians'
    CHECK (angle_unit IN ('radians', 'degrees'));
  ALTER TABLE sessions ADD COLUMN is_practice INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sessions ADD COLUMN unfinished_work TEXT;
  ALTER TABLE sessions ADD COLUMN is_untitled INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sessions RENAME COLUMN step_count TO line_count;
  ALTER TABLE sessions RENAME COLUMN current_source TO question_source;
  UPDATE sessions SET
    line_count = line_count - 1,
    question_source = coalesce(
      (SELECT source FROM version_2_steps WHERE session_id = sessions.id AND step_index = 1), '')`;

const DROP_OLD_DATA = `
  DROP TABLE version_2_steps;
  ALTER TABLE sessions DROP COLUMN invalid_text;
  ALTER TABLE sessions DROP COLUMN invalid_text_location`;

const SELECT_OLD_SESSIONS = `
  SELECT id, current_step_index AS currentIndex, invalid_text AS text,
    invalid_text_location AS location
  FROM sessions`;

const SELECT_OLD_STEPS = `
  SELECT step_index AS "index", id, source, label, created_at AS createdAt, unevaluated, operation,
    conditions, symbols, verdict
  FROM version_2_steps WHERE session_id = ? ORDER BY step_index`;

const SELECT_SYMBOLS = `
  SELECT name, kind, assumptions, row_count AS "rows", column_count AS cols
  FROM symbols WHERE session_id = ? ORDER BY position`;

interface OldSessionRow {
  readonly id: string;
  readonly currentIndex: number;
  readonly text: string | null;
  readonly location: string | null;
}

interface OldStepRow extends Pick<Step, 'id' | 'source' | 'label' | 'createdAt'> {
  readonly index: number;
  readonly unevaluated: number;
}

/** In version 2 a step held every condition in force, and the symbols that it used. */
const oldStepSchema = v.object({
  operation: createJsonSchema(v.object({ name: v.string(), claimsEquivalence: v.boolean() })),
  conditions: createJsonSchema(v.array(v.string())),
  symbols: createJsonSchema(v.array(symbolSchema)),
  verdict: v.fallback(v.nullable(createJsonSchema(v.object({ status: v.string() }))), null),
});

const oldLocationSchema = v.fallback(v.nullable(createJsonSchema(textLocationSchema)), null);

type OldStep = v.InferOutput<typeof oldStepSchema>;

/** The names that a step used meant what the step said, and the others what the session said. */
function getOldSymbols(
  source: string,
  { conditions, symbols }: OldStep,
  sessionSymbols: readonly SymbolDefinition[],
): SymbolDefinition[] {
  const expression = sessionSymbols.length > 0 ? parseStoredSource(source) : null;
  const usedNames = expression ? listUsedNames(expression, conditions) : new Set();
  const kept = sessionSymbols.filter((item) => !usedNames.has(item.name) || isPlainSymbol(item));
  return mergeSymbols(kept, symbols);
}

/** Each step keeps exactly the conditions and symbols that it had, whatever its new verdict is. */
function convertSteps(
  rows: readonly OldStepRow[],
  sessionSymbols: readonly SymbolDefinition[],
): Map<number, Step> {
  const steps = new Map<number, Step>();
  let conditionsAbove: readonly string[] = [];
  let symbolsAbove = sessionSymbols;
  for (const row of rows) {
    const { index, id, source, label, createdAt } = row;
    const result = v.safeParse(oldStepSchema, row);
    const operation = result.success
      ? result.output.operation
      : { name: '', claimsEquivalence: false };
    const unevaluated = row.unevaluated === 1;
    const step: Step = { id, source, label, createdAt, unevaluated, operation, ...NO_DETAILS };
    if (!result.success || index === 0) {
      steps.set(index, result.success ? step : markUnreadable(step));
      conditionsAbove = [];
      continue;
    }
    const { conditions, verdict } = result.output;
    const symbols = getOldSymbols(source, result.output, sessionSymbols);
    const isUnrelated = verdict?.status === 'unrelated' && operation.claimsEquivalence;
    steps.set(index, {
      ...step,
      addedConditions: conditions,
      removedConditions: conditionsAbove.filter((condition) => !conditions.includes(condition)),
      addedSymbols: symbols.filter((symbol) =>
        symbolsAbove.every((above) => !areSymbolsEqual([above], [symbol])),
      ),
      removedSymbolNames: symbolsAbove
        .map(({ name }) => name)
        .filter((name) => symbols.every((symbol) => symbol.name !== name)),
      isIntentionalChange: index > 1 && isUnrelated && isDirectEdit(step),
    });
    conditionsAbove = conditions;
    symbolsAbove = symbols;
  }
  return steps;
}

async function convertSession(database: Database, session: OldSessionRow): Promise<void> {
  const { id, currentIndex, text } = session;
  const symbolRows = await database.getAllAsync<unknown>(SELECT_SYMBOLS, [id]);
  // A damaged symbol stays in its table, where it keeps only its own session from opening.
  const symbols = symbolRows.flatMap((row) => {
    const result = v.safeParse(symbolRowSchema, row);
    return result.success ? [result.output] : [];
  });
  const steps = convertSteps(await database.getAllAsync(SELECT_OLD_STEPS, [id]), symbols);
  const rows: StepRow[] = [...steps].map(([index, step]) => encodeStep(step, index));
  await replaceSteps(database, id, rows);

  const baseStep = steps.get(currentIndex);
  if (text === null || !baseStep) return;
  const location = v.parse(oldLocationSchema, session.location);
  const typing = { text, location, hasAddedStep: false, placement: 'append', baseStep } as const;
  await database.runAsync('UPDATE sessions SET unfinished_work = ? WHERE id = ?', [
    encodeUnfinishedWork({ typing, pendingSteps: [] }),
    id,
  ]);
}

/** Stored verdicts are not carried over: every line is judged again by the rules of the page. */
export async function migrateToVersion3(database: Database): Promise<void> {
  await database.execAsync(CREATE_TABLES);
  const sessions = await database.getAllAsync<OldSessionRow>(SELECT_OLD_SESSIONS, []);
  for (const session of sessions) await convertSession(database, session);
  await database.execAsync(DROP_OLD_DATA);
}
