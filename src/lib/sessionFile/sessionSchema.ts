import * as v from 'valibot';
import { MAX_STEP_COUNT, type Step } from '../document/document';
import {
  MAX_SECONDS_PER_STEP,
  MIN_SECONDS_PER_STEP,
  type SessionRecord,
} from '../document/sessionRecord';
import { isStartStep } from '../document/step';
import { findTitleError, normalizeTitle } from '../document/titles';
import {
  areDistinct,
  createListSchema,
  idSchema,
  symbolListSchema,
  timeSchema,
} from './fieldSchemas';
import { stepSchema } from './stepSchema';

function areDefinitionsFirst(steps: Step[]): boolean {
  return steps.every(({ heading }, index) => heading?.kind !== 'definitions' || index === 1);
}

const stepListSchema = v.pipe(
  createListSchema(stepSchema, MAX_STEP_COUNT),
  v.check(([first]) => first !== undefined && isStartStep(first), 'doesn’t begin with “Start”'),
  v.check((steps) => areDistinct(steps.map(({ id }) => id)), 'has the same id twice'),
  v.check(areDefinitionsFirst, 'has a Definitions section after a problem'),
);

const titleSchema = v.pipe(
  v.string(),
  v.check(
    (title) => findTitleError(title) === null,
    ({ input }) => `isn’t allowed (${findTitleError(input)})`,
  ),
  v.transform(normalizeTitle),
);

/** Gives a record without comparisons, so every line of it is checked on this device. */
const sessionSchema: v.GenericSchema<unknown, SessionRecord> = v.pipe(
  v.object({
    id: idSchema,
    title: titleSchema,
    isUntitled: v.optional(v.boolean(), false),
    createdAt: timeSchema,
    updatedAt: timeSchema,
    slideshowSecondsPerStep: v.pipe(
      v.number(),
      v.minValue(MIN_SECONDS_PER_STEP),
      v.maxValue(MAX_SECONDS_PER_STEP),
    ),
    angleUnit: v.picklist(['radians', 'degrees']),
    isPractice: v.optional(v.boolean(), false),
    symbols: v.optional(symbolListSchema, []),
    currentIndex: v.number(),
    steps: stepListSchema,
  }),
  v.forward(
    v.check(({ steps, currentIndex }) => steps[currentIndex] !== undefined, 'isn’t a step'),
    ['currentIndex'],
  ),
  v.transform(({ steps, symbols, angleUnit, isPractice, currentIndex, ...session }) => ({
    session,
    document: { steps, symbols, angleUnit, isPractice },
    currentIndex,
    typing: null,
    pendingSteps: [],
    comparisons: new Map(),
  })),
);

type SessionResult =
  | { readonly ok: true; readonly record: SessionRecord }
  /** `fault` is a clause in the user's words: `“label” of step 3 is missing or invalid`. */
  | { readonly ok: false; readonly fault: string };

function describeIssue({ path, message }: v.BaseIssue<unknown>): string {
  const [field, stepIndex, stepField] = path?.map(({ key }) => key) ?? [];
  if (field === undefined) return `the entry ${message}`;
  if (field !== 'steps' || stepIndex === undefined) return `“${field}” ${message}`;
  return `${stepField === undefined ? '' : `“${stepField}” of `}step ${stepIndex} ${message}`;
}

export function parseSession(json: unknown): SessionResult {
  const config = { abortEarly: true, message: 'is missing or invalid' };
  const result = v.safeParse(sessionSchema, json, config);
  return result.success
    ? { ok: true, record: result.output }
    : { ok: false, fault: describeIssue(result.issues[0]) };
}
