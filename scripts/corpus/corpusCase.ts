import * as v from 'valibot';
import { ASSUMPTIONS } from '../../src/lib/derivation/model';

const COMMON_FIELDS = {
  /** `matrix` declares a 2×2 matrix. */
  symbols: v.optional(v.record(v.string(), v.picklist([...ASSUMPTIONS, 'matrix'])), {}),
  angleUnit: v.optional(v.picklist(['radians', 'degrees']), 'radians'),
};

const CASE_SCHEMA = v.variant('kind', [
  v.object({ ...COMMON_FIELDS, kind: v.literal('read'), input: v.string() }),
  v.object({
    ...COMMON_FIELDS,
    kind: v.literal('operation'),
    input: v.string(),
    operation: v.string(),
    parameters: v.optional(v.record(v.string(), v.string()), {}),
    /** The typed lines of the Definitions section. */
    definitions: v.optional(v.array(v.string()), []),
  }),
  v.object({ ...COMMON_FIELDS, kind: v.literal('steps'), input: v.string() }),
  v.object({ ...COMMON_FIELDS, kind: v.literal('check'), lines: v.array(v.string()) }),
]);

/** `input` and `lines` are typed text. */
export type CorpusCase = v.InferOutput<typeof CASE_SCHEMA>;

/** Throws if `fields` is not a case. The message names each invalid field. */
export function parseCorpusCase(fields: unknown): CorpusCase {
  const result = v.safeParse(CASE_SCHEMA, fields);
  if (!result.success) throw new TypeError(v.summarize(result.issues));
  return result.output;
}
