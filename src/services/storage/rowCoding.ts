import * as v from 'valibot';

import type { LineComparison } from '../../lib/checks/comparison';
import { ASSUMPTIONS, type SymbolDefinition } from '../../lib/derivation/model';
import type { Step } from '../../lib/document/document';
import type { SessionRecord } from '../../lib/document/sessionRecord';
import { markUnreadable } from '../../lib/document/step';
import { omitUnsetFields } from '../../utils/omitUnsetFields';

/** The columns of a step, in the order of `STEP_COLUMNS`. */
export type StepRow = readonly [
  index: number,
  id: string,
  source: string,
  label: string,
  createdAt: string,
  unevaluated: number,
  operationName: string,
  claimsEquivalence: number,
  details: string | null,
];

export const STEP_COLUMNS =
  'step_index, id, source, label, created_at, unevaluated, operation, claims_equivalence, details';

type UnfinishedWork = Pick<SessionRecord, 'typing' | 'pendingSteps'>;

export function createJsonSchema<Output>(
  schema: v.GenericSchema<unknown, Output>,
): v.GenericSchema<string, Output> {
  return v.pipe(v.string(), v.parseJson(), schema);
}

const assumptionsSchema = v.array(v.picklist(ASSUMPTIONS));

export const symbolSchema = v.object({
  name: v.string(),
  kind: v.picklist(['scalar', 'matrix']),
  assumptions: assumptionsSchema,
  rows: v.nullable(v.number()),
  cols: v.nullable(v.number()),
});

export const symbolRowSchema = v.object({
  ...symbolSchema.entries,
  assumptions: createJsonSchema(assumptionsSchema),
});

const textListSchema = v.optional(v.array(v.string()), []);
const optionalTextSchema = v.nullish(v.string(), null);

const rangeSchema = v.object({ start: v.number(), end: v.number() });
const selectionSchema = v.object({ path: v.string(), range: v.optional(rangeSchema) });

const callSchema = v.object({
  operationId: v.string(),
  parameters: v.record(v.string(), v.string()),
  selection: v.nullable(selectionSchema),
});

/** The fields that most steps do not use. The `details` column holds only those that are set. */
const detailsSchema = v.object({
  addedConditions: textListSchema,
  removedConditions: textListSchema,
  resetsConditions: v.optional(v.boolean(), false),
  addedSymbols: v.optional(v.array(symbolSchema), []),
  removedSymbolNames: textListSchema,
  remark: optionalTextSchema,
  operandSource: optionalTextSchema,
  definitionSources: textListSchema,
  call: v.nullish(callSchema, null),
  note: optionalTextSchema,
  customLabel: optionalTextSchema,
  isIntentionalChange: v.optional(v.boolean(), false),
  heading: v.nullish(
    v.object({ kind: v.picklist(['problem', 'definitions']), title: v.nullable(v.string()) }),
    null,
  ),
});

const detailsJsonSchema = createJsonSchema(detailsSchema);
export const NO_DETAILS = v.parse(detailsSchema, {});

const stepSchema = v.object({
  id: v.string(),
  source: v.string(),
  label: v.string(),
  createdAt: v.string(),
  unevaluated: v.boolean(),
  operation: v.object({ name: v.string(), claimsEquivalence: v.boolean() }),
  ...detailsSchema.entries,
});

const targetSchema = v.variant('kind', [
  v.object({
    kind: v.literal('selection'),
    selection: selectionSchema,
  }),
  v.object({ kind: v.literal('caret'), caret: v.object({ path: v.string(), index: v.number() }) }),
]);

export const textLocationSchema = v.object({ source: v.string(), target: targetSchema });

const NO_UNFINISHED_WORK: UnfinishedWork = { typing: null, pendingSteps: [] };

const unfinishedWorkSchema = createJsonSchema(
  v.object({
    typing: v.nullable(
      v.object({
        text: v.string(),
        // Text with a damaged location is kept, as text for the whole formula.
        location: v.fallback(v.nullable(textLocationSchema), null),
        hasAddedStep: v.boolean(),
        placement: v.picklist(['append', 'replace']),
        baseStep: stepSchema,
      }),
    ),
    pendingSteps: v.array(stepSchema),
  }),
);

const comparisonSchema = createJsonSchema(
  v.variant('status', [
    v.looseObject({
      status: v.picklist(['checked', 'implied']),
      provisos: v.array(v.looseObject({})),
    }),
    v.looseObject({ status: v.literal('differs'), evidence: v.looseObject({}) }),
    v.object({ status: v.picklist(['undecided', 'none']) }),
  ]),
);

export function encodeStep(step: Step, index: number): StepRow {
  const { id, source, label, createdAt, unevaluated, operation, ...details } = step;
  const setDetails = omitUnsetFields(details);
  const detailsJson = Object.keys(setDetails).length > 0 ? JSON.stringify(setDetails) : null;
  const claim = Number(operation.claimsEquivalence);
  return [
    index,
    id,
    source,
    label,
    createdAt,
    Number(unevaluated),
    operation.name,
    claim,
    detailsJson,
  ];
}

export function decodeStep(row: StepRow): Step {
  const [, id, source, label, createdAt, unevaluated, name, claim, detailsJson] = row;
  const details = detailsJson === null ? null : v.safeParse(detailsJsonSchema, detailsJson);
  const step: Step = {
    id,
    source,
    label,
    createdAt,
    unevaluated: unevaluated === 1,
    operation: { name, claimsEquivalence: claim === 1 },
    ...(details?.success ? details.output : NO_DETAILS),
  };
  return details && !details.success ? markUnreadable(step) : step;
}

/** Throws if the row is damaged. */
export function decodeSymbol(row: unknown): SymbolDefinition {
  return v.parse(symbolRowSchema, row);
}

export function encodeUnfinishedWork({ typing, pendingSteps }: UnfinishedWork): string | null {
  return typing || pendingSteps.length > 0 ? JSON.stringify({ typing, pendingSteps }) : null;
}

export function decodeUnfinishedWork(json: string | null): UnfinishedWork {
  const result = v.safeParse(unfinishedWorkSchema, json);
  return result.success ? result.output : NO_UNFINISHED_WORK;
}

/** Null for a damaged result, which is then computed again. */
export function decodeComparison(json: string): LineComparison | null {
  const result = v.safeParse(comparisonSchema, json);
  return result.success ? (result.output as LineComparison) : null;
}
