import type { SymbolDefinition } from '../derivation/model';
import { PLACEHOLDER } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { printSource } from '../expression/printSource';
import type { AngleUnit } from '../input/parseInput';
import { parseBuffer } from './parseBuffer';
import type { TypingPreview } from './preview';
import { scanTokens } from './scanTokens';
import { findSlot } from './templates';
import { selectAll } from './textBuffer';
import { createTypesetBuffer } from './typesetBuffer';
import {
  addKnownNames,
  createRun,
  getRunText,
  previewKeys,
  readRun,
  type TypingRun,
} from './typingRun';
import { WHOLE_FORMULA } from './typingTarget';

/** What the fields of a form know about the formula that the form acts on. */
export interface FieldContext {
  readonly symbols?: readonly SymbolDefinition[];
  /** The formula's names, which stay single names. */
  readonly knownNames?: Iterable<string>;
  readonly angleUnit?: AngleUnit;
}

export interface FieldReading {
  /** Canonical source, '' for an empty field, or else the typed text while it is invalid. */
  readonly text: string;
  /** Null for an empty field. */
  readonly preview: TypingPreview | null;
  readonly errorMessage: string | null;
}

/** Whether `text` is `x, y`, which a form can read as two arguments, as opposed to `(x, y)`. */
function isBareList(text: string, expression: Expression): boolean {
  if (expression.kind !== 'tuple') return false;
  const tokens = scanTokens(text);
  return tokens.some((token) => token.text === ',' && !findSlot(tokens, token));
}

/** A run on a field's `text`, all of it selected. Text that is no formula is kept as it is. */
export function createFieldRun(text: string, context: FieldContext): TypingRun {
  const emptyRun = createRun(PLACEHOLDER, WHOLE_FORMULA, context.symbols ?? [], context.angleUnit);
  const knownNames = new Set([...emptyRun.knownNames, ...(context.knownNames ?? [])]);
  const input = parseBuffer(text, 'text', { ...emptyRun, knownNames });
  if (!input.ok) return { ...emptyRun, knownNames, buffer: selectAll(text.trim()) };

  const { expression } = input;
  const typesetText = createTypesetBuffer(expression, { path: '' }).text;
  const buffer = selectAll(isBareList(text, expression) ? typesetText.slice(1, -1) : typesetText);
  return addKnownNames({ ...emptyRun, knownNames, buffer }, expression);
}

export function readFieldRun(run: TypingRun): FieldReading {
  if (run.buffer.text.trim() === '') return { text: '', preview: null, errorMessage: null };
  const reading = readRun(run);
  if (!reading.ok) {
    const { preview = null, error } = reading;
    return { text: getRunText(run), preview, errorMessage: error.message };
  }
  const source = printSource(reading.draft.expression);
  return isBareList(run.buffer.text, reading.draft.expression)
    ? { text: source.slice(1, -1), preview: previewKeys(run), errorMessage: null }
    : { text: source, preview: reading.preview, errorMessage: null };
}
