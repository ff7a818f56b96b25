import type { Expression } from '../expression/expression';
import { MAX_SOURCE_LENGTH, TOO_DEEP_MESSAGE, TOO_LONG_MESSAGE } from '../expression/limits';
import { ParseError, type TextSpan } from '../expression/parseError';
import { findTreeError } from '../expression/validation';
import { listHeadWords } from './grammar/definitions';
import { GRAMMAR } from './grammar/grammar';
import { parseFormula } from './grammar/infix';
import { InputParser } from './grammar/parser';
import type { AngleUnit, InputContext, InputOptions } from './inputContext';
import { blankAnnotations, extractMath } from './latex/pastedText';
import { scanLatex } from './latex/scanLatex';
import { hasLatex } from './latex/sentences';
import { readExercise, type Exercise } from './lexer/exercises';
import { scanText } from './lexer/scanText';
import { HintCollector, type ReadingHint } from './readingHints';
import { resolveNames } from './resolve/resolveNames';

export type { AngleUnit, InputOptions, ReadingHint };

export interface InputError extends TextSpan {
  readonly message: string;
}

export interface ParsedInput {
  readonly ok: true;
  readonly expression: Expression;
  readonly hints: readonly ReadingHint[];
  /** Where nodes were written, by node identity. Nodes that were not written out have no entry. */
  readonly spans: ReadonlyMap<Expression, TextSpan>;
}

export type InputResult = (ParsedInput | { readonly ok: false; readonly error: InputError }) &
  Omit<Exercise, 'formula'>;

const NO_NAMES: ReadonlySet<string> = new Set();
const NO_DEPENDENCIES: ReadonlyMap<string, readonly string[]> = new Map();

/** @param formula The context's text, with everything around its formulas blanked. */
function parseFormulaText(formula: string, context: InputContext): ParsedInput {
  const parser = new InputParser(
    (context.isLatex ? scanLatex : scanText)(formula, context),
    context,
    GRAMMAR,
  );
  const root = parseFormula(parser);
  const spans: Map<Expression, TextSpan> = parser.records;
  const written = { root, spans, hasName: (name: string) => parser.hasName(name) };
  const expression = resolveNames(written, parser.dependencies.resolve(), context);
  const treeError = findTreeError(expression);
  if (treeError) throw new ParseError(treeError, { start: 0, end: context.text.length });
  return { ok: true, expression, hints: context.hints.listHints(), spans };
}

function describeError(error: unknown, text: string): InputError {
  if (error instanceof ParseError)
    return { message: error.message, start: error.start, end: error.end };
  // Hermes has a small stack, which can overflow just before `MAX_BRACKET_DEPTH` is reached.
  if (error instanceof RangeError && error.message.startsWith('Maximum call stack size')) {
    return { message: TOO_DEEP_MESSAGE, start: 0, end: text.length };
  }
  throw error;
}

function readInput(
  text: string,
  knownNames: ReadonlySet<string>,
  options: InputOptions,
  isPartial: boolean,
): InputResult {
  if (text.length > MAX_SOURCE_LENGTH) {
    return {
      ok: false,
      error: { message: TOO_LONG_MESSAGE, start: MAX_SOURCE_LENGTH, end: text.length },
    };
  }
  const headWords = listHeadWords(text);
  const context: InputContext = {
    text,
    knownNames: headWords.length > 0 ? new Set([...knownNames, ...headWords]) : knownNames,
    boundNames: options.boundNames ?? NO_NAMES,
    angleUnit: options.angleUnit ?? 'radians',
    symbols: options.symbols ?? [],
    dependentVariables: options.dependentVariables ?? NO_DEPENDENCIES,
    hasUnits: options.hasUnits ?? false,
    isPartial,
    isLatex: hasLatex(text),
    hints: new HintCollector(text),
  };
  const exerciseText = context.isLatex ? blankAnnotations(text) : text;
  const { formula, ...exercise } = readExercise(exerciseText, context);
  let result: InputResult;
  try {
    result = parseFormulaText(context.isLatex ? extractMath(formula) : formula, context);
  } catch (error) {
    result = { ok: false, error: describeError(error, text) };
  }
  return { ...result, ...exercise };
}

/**
 * Reads mathematics as people type or paste it, LaTeX included, without computing anything.
 *
 * @param knownNames Declared symbols and those of the current formula, which stay single names.
 */
export function parseInput(
  text: string,
  knownNames: ReadonlySet<string>,
  options: InputOptions = {},
): InputResult {
  return readInput(text, knownNames, options, false);
}

/** Like `parseInput`, with a placeholder for each missing operand: `x^` is `x**□`. */
export function parsePartialInput(
  text: string,
  knownNames: ReadonlySet<string>,
  options: InputOptions = {},
): InputResult {
  return readInput(text, knownNames, options, true);
}
