import { printSource } from '../../src/lib/expression/printSource';
import {
  parseInput,
  type InputError,
  type InputResult,
  type ParsedInput,
} from '../../src/lib/input/parseInput';

export function requireParsed(result: InputResult): ParsedInput {
  if (!result.ok)
    throw new Error(
      `expected a formula, got the error "${result.error.message}" at offset ${result.error.start}`,
    );
  return result;
}

/** The canonical source that typing `text` gives. */
export function readAsSource(text: string, knownNames: readonly string[] = []): string {
  return printSource(requireParsed(parseInput(text, new Set(knownNames))).expression);
}

/** The error that typing `text` gives, and the text that it points at. */
export function readError(text: string): InputError & { markedText: string } {
  const result = parseInput(text, new Set());
  if (result.ok) throw new Error(`expected an error, got ${printSource(result.expression)}`);
  return { ...result.error, markedText: text.slice(result.error.start, result.error.end) };
}
