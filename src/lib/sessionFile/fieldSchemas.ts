import * as v from 'valibot';
import { ASSUMPTIONS, type SymbolDefinition } from '../derivation/model';
import { isIdentifier } from '../expression/names';
import { ParseError, parseSource } from '../expression/parseSource';
import { createSymbolForm, parseSymbolForm } from '../symbols/symbolForm';

// The message of each check completes a sentence that starts with the name of its field.

const MAX_SYMBOL_COUNT = 1000;
const CONTROL_CHARACTER_PATTERN = /[\u0000-\u001f]/;

/** The length is checked before the items, so that an oversized list is refused at once. */
export function createListSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  maxLength: number,
): v.GenericSchema<unknown, Item[]> {
  return v.pipe(
    v.array(v.unknown()),
    v.maxLength(maxLength, `has more than ${maxLength.toLocaleString('en-US')} entries`),
    v.array(itemSchema),
  );
}

export function createTextSchema(maxLength: number): v.GenericSchema<unknown, string> {
  const message = `is longer than ${maxLength.toLocaleString('en-US')} characters`;
  return v.pipe(v.string(), v.maxLength(maxLength, message));
}

export function areDistinct(values: readonly string[]): boolean {
  return new Set(values).size === values.length;
}

/** A session's id becomes part of a route. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

/** Times are sorted as text, so all get the same form. */
export const timeSchema = v.pipe(
  v.string(),
  v.isoTimestamp(),
  v.transform((text) => new Date(text)),
  v.date(),
  v.transform((date) => date.toISOString()),
  v.isoTimestamp(),
);

/**
 * Why `source` is not canonical source, or null if it is. Line breaks separate the formulas in a
 * comparison's key, so with one a line could take the verdict of another.
 */
export function findSourceError(source: string): string | null {
  if (CONTROL_CHARACTER_PATTERN.test(source)) return 'A formula must be on one line';
  try {
    parseSource(source);
    return null;
  } catch (error) {
    if (error instanceof ParseError) return error.message;
    throw error;
  }
}

export const sourceSchema = v.pipe(
  v.string(),
  v.check(
    (source) => findSourceError(source) === null,
    ({ input }) => `can’t be read (${findSourceError(input)})`,
  ),
);

const symbolNameSchema = v.pipe(v.string(), v.check(isIdentifier, 'isn’t a symbol’s name'));

/** The rules of the Symbols panel, except for reserved names, which differ between releases. */
function findSymbolError(symbol: SymbolDefinition): string | null {
  const result = parseSymbolForm(createSymbolForm(symbol), []);
  if (result.ok) return null;
  return result.errors.rows ?? result.errors.cols ?? result.errors.assumptions ?? null;
}

const symbolEntries = {
  name: symbolNameSchema,
  assumptions: createListSchema(v.picklist(ASSUMPTIONS), ASSUMPTIONS.length),
};

const symbolSchema = v.pipe(
  v.variant('kind', [
    v.object({ ...symbolEntries, kind: v.literal('scalar'), rows: v.null(), cols: v.null() }),
    v.object({ ...symbolEntries, kind: v.literal('matrix'), rows: v.number(), cols: v.number() }),
  ]),
  v.check(
    (symbol) => findSymbolError(symbol) === null,
    ({ input }) => `has an impossible symbol (${findSymbolError(input)})`,
  ),
);

export const symbolListSchema = v.pipe(
  createListSchema(symbolSchema, MAX_SYMBOL_COUNT),
  v.check((symbols) => areDistinct(symbols.map(({ name }) => name)), 'declares a name twice'),
);

export const symbolNameListSchema = createListSchema(symbolNameSchema, MAX_SYMBOL_COUNT);
