import * as v from 'valibot';
import { parseStoredSource } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import { isEmptyStep, UNREADABLE_PREFIX } from '../document/step';
import { PLACEHOLDER } from '../expression/builders';
import { MAX_SOURCE_LENGTH } from '../expression/limits';
import { getChildren, getNode, listPaths } from '../expression/path';
import { printSource } from '../expression/printSource';
import {
  createListSchema,
  createTextSchema,
  idSchema,
  sourceSchema,
  symbolListSchema,
  symbolNameListSchema,
  timeSchema,
} from './fieldSchemas';

// The Editor's dialogs take less, but joining two lines joins their notes.
const MAX_NOTE_LENGTH = 10_000;
const MAX_LABEL_LENGTH = 500;
const MAX_CONDITION_COUNT = 1000;

const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
const noteSchema = v.nullish(createTextSchema(MAX_NOTE_LENGTH), null);
const flagSchema = v.optional(v.boolean(), false);
const sourceListSchema = v.optional(createListSchema(sourceSchema, MAX_CONDITION_COUNT), []);
const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

/** The text of a damaged row, which is shown and never computed with. */
const unreadableSourceSchema = v.pipe(
  createTextSchema(UNREADABLE_PREFIX.length + MAX_SOURCE_LENGTH),
  v.startsWith(UNREADABLE_PREFIX),
);

const callSchema = v.object({
  operationId: labelSchema,
  parameters: v.record(v.string(), createTextSchema(MAX_SOURCE_LENGTH)),
  selection: v.nullable(
    v.object({
      path: v.string(),
      range: v.optional(v.object({ start: indexSchema, end: indexSchema })),
    }),
  ),
});

function isSelectionInOperand({ call, operandSource }: Step): boolean {
  if (!call?.selection) return true;
  const { path, range } = call.selection;
  const operand = operandSource === null ? null : parseStoredSource(operandSource);
  if (!operand || !listPaths(operand).includes(path)) return false;
  const childCount = getChildren(getNode(operand, path)).length;
  return !range || (range.start < range.end && range.end <= childCount);
}

/** It has no field for a verdict, and drops every field that it does not know. */
export const stepSchema: v.GenericSchema<unknown, Step> = v.pipe(
  v.object({
    id: idSchema,
    source: v.lazy((input) =>
      v.is(unreadableSourceSchema, input) ? unreadableSourceSchema : sourceSchema,
    ),
    label: labelSchema,
    createdAt: timeSchema,
    operation: v.object({ name: labelSchema, claimsEquivalence: v.boolean() }),
    unevaluated: flagSchema,
    addedConditions: sourceListSchema,
    removedConditions: sourceListSchema,
    resetsConditions: flagSchema,
    addedSymbols: v.optional(symbolListSchema, []),
    removedSymbolNames: v.optional(symbolNameListSchema, []),
    remark: noteSchema,
    operandSource: v.nullish(sourceSchema, null),
    definitionSources: sourceListSchema,
    call: v.nullish(callSchema, null),
    note: noteSchema,
    customLabel: v.nullish(labelSchema, null),
    isIntentionalChange: flagSchema,
    heading: v.nullish(
      v.object({ kind: v.picklist(['problem', 'definitions']), title: v.nullable(labelSchema) }),
      null,
    ),
  }),
  // A call serves only "Recompute", so its step is still of use without it.
  v.transform((step): Step => (isSelectionInOperand(step) ? step : { ...step, call: null })),
  // No check looks at an empty step, so one with a formula would hide a mistake.
  v.check(
    (step) => !isEmptyStep(step) || step.source === printSource(PLACEHOLDER),
    'is marked as empty, but has a formula',
  ),
);
