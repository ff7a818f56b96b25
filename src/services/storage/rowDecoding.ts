import * as v from 'valibot';

import {
  ASSUMPTIONS,
  type Session,
  type Step,
  type SymbolDefinition,
} from '../../lib/derivation/model';

export interface SessionRow extends Omit<Session, 'invalidTextLocation'> {
  readonly invalidTextLocation: string | null;
}

type StepJsonField = 'diffRemoved' | 'diffAdded' | 'operation' | 'conditions' | 'symbols';

export interface StepRow
  extends
    Pick<Step, 'id' | 'sessionId' | 'index' | 'source' | 'label' | 'createdAt'>,
    Record<StepJsonField, string> {
  readonly unevaluated: number;
  readonly verdict: string | null;
}

function createJsonSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<string, Output> {
  return v.pipe(v.string(), v.parseJson(), schema);
}

const assumptionsSchema = v.array(v.picklist(ASSUMPTIONS));

const symbolSchema = v.object({
  name: v.string(),
  kind: v.picklist(['scalar', 'matrix']),
  assumptions: assumptionsSchema,
  rows: v.nullable(v.number()),
  cols: v.nullable(v.number()),
});

const symbolRowSchema = v.object({
  ...symbolSchema.entries,
  assumptions: createJsonSchema(assumptionsSchema),
});

const verdictSchema = v.variant('status', [
  v.object({ status: v.picklist(['checked', 'undecided', 'unrelated']) }),
  v.object({ status: v.literal('differs'), counterexample: v.nullable(v.string()) }),
]);

const stepJsonSchema = v.object({
  diffRemoved: createJsonSchema(v.array(v.string())),
  diffAdded: createJsonSchema(v.array(v.string())),
  operation: createJsonSchema(v.object({ name: v.string(), claimsEquivalence: v.boolean() })),
  conditions: createJsonSchema(v.array(v.string())),
  symbols: createJsonSchema(v.array(symbolSchema)),
  verdict: v.nullable(createJsonSchema(verdictSchema)),
});

const rangeSchema = v.object({ start: v.number(), end: v.number() });

const targetSchema = v.variant('kind', [
  v.object({
    kind: v.literal('selection'),
    selection: v.object({ path: v.string(), range: v.optional(rangeSchema) }),
  }),
  v.object({ kind: v.literal('caret'), caret: v.object({ path: v.string(), index: v.number() }) }),
]);

const textLocationSchema = v.fallback(
  v.nullable(createJsonSchema(v.object({ source: v.string(), target: targetSchema }))),
  null,
);

const UNREADABLE_FIELDS: Pick<Step, StepJsonField | 'verdict'> = {
  diffRemoved: [],
  diffAdded: [],
  operation: { name: 'unreadable', claimsEquivalence: false },
  conditions: [],
  symbols: [],
  verdict: null,
};

/** Invalid text with a damaged location is kept, as text for the whole formula. */
export function decodeSession(row: SessionRow): Session {
  return { ...row, invalidTextLocation: v.parse(textLocationSchema, row.invalidTextLocation) };
}

/**
 * A damaged row gives an unreadable step, so that the rest of its session still opens. Its source
 * is commented out: that never parses, and the user can still see what it was.
 */
export function decodeStep(row: StepRow): Step {
  const result = v.safeParse(stepJsonSchema, row);
  const fields = result.success
    ? result.output
    : { ...UNREADABLE_FIELDS, source: `# ${row.source}` };
  return { ...row, unevaluated: row.unevaluated === 1, ...fields };
}

/** Throws if the row is damaged. */
export function decodeSymbol(row: unknown): SymbolDefinition {
  return v.parse(symbolRowSchema, row);
}
