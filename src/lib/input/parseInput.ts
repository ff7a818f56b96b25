import { bindConstants } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { MAX_SOURCE_LENGTH, TOO_DEEP_MESSAGE, TOO_LONG_MESSAGE } from '../expression/limits';
import { ParseError, type TextSpan } from '../expression/parseError';
import { checkTreeSize, findTreeError } from '../expression/validation';
import type { InputContext } from './inputContext';
import { InputParser } from './inputParser';
import { hasLatex } from './latex/delimiters';
import { translateLatex } from './latex/translateLatex';
import type { DeclaredSymbol } from './matrixShape';
import { HintCollector, type ReadingHint } from './readingHints';
import { convertNestedList, convertToSystem } from './reinterpretNode';
import { applyDependencies, applyIndexes } from './resolveSymbols';
import { tokenizeInput } from './tokens/tokenizeInput';

export type { ReadingHint };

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

export type InputResult = ParsedInput | { readonly ok: false; readonly error: InputError };

export type AngleUnit = 'radians' | 'degrees';

/** What the session and the text's destination add to the text. */
export interface InputOptions {
  /** Variables of the sums and integrals around the destination. `i` or `e` can be among them. */
  readonly boundNames?: ReadonlySet<string>;
  /** The unit of a plain number inside a trigonometric function. The default is radians. */
  readonly angleUnit?: AngleUnit;
  /** The session's symbols. Bars and `^T` read differently beside a matrix. */
  readonly symbols?: readonly DeclaredSymbol[];
}

interface ReadOptions extends InputOptions {
  readonly knownNames: ReadonlySet<string>;
  readonly isPartial: boolean;
}

const NO_NAMES: ReadonlySet<string> = new Set();

function parseTypedText(
  text: string,
  { knownNames, boundNames = NO_NAMES, symbols = [], isPartial }: ReadOptions,
  isLatex: boolean,
): ParsedInput {
  const span = { start: 0, end: text.length };
  const context: InputContext = {
    text,
    knownNames,
    symbols,
    isPartial,
    isLatex,
    hints: new HintCollector(text),
  };
  const parser = new InputParser(tokenizeInput(context), context);
  const root = convertToSystem(convertNestedList(parser.parseFormula(), span));
  // Each pass visits every node, so the size is checked before it as well as at the end.
  checkTreeSize(root, span);
  const dependencies = parser.dependencies.resolve();
  const dependentRoot = applyDependencies(bindConstants(root, [...boundNames]), dependencies);
  if (dependencies.size > 0) checkTreeSize(dependentRoot, span);
  const expression = applyIndexes(dependentRoot, knownNames);
  const treeError = findTreeError(expression);
  if (treeError) throw new ParseError(treeError, span);
  return { ok: true, expression, hints: context.hints.listHints(), spans: parser.spans };
}

function parseLatex(latex: string, options: ReadOptions): ParsedInput {
  const { typedText, names, getLatexSpan } = translateLatex(latex);
  const knownNames = new Set([...options.knownNames, ...names]);
  try {
    return {
      ...parseTypedText(typedText, { ...options, knownNames }, true),
      spans: new Map(),
    };
  } catch (error) {
    if (!(error instanceof ParseError)) throw error;
    throw new ParseError(error.message, getLatexSpan(error));
  }
}

/** Hermes has a small stack, which can overflow just before `MAX_BRACKET_DEPTH` is reached. */
function isStackOverflow(error: unknown): boolean {
  return error instanceof RangeError && error.message.startsWith('Maximum call stack size');
}

function readInput(text: string, options: ReadOptions): InputResult {
  if (text.length > MAX_SOURCE_LENGTH) {
    return {
      ok: false,
      error: { message: TOO_LONG_MESSAGE, start: MAX_SOURCE_LENGTH, end: text.length },
    };
  }
  try {
    return hasLatex(text) ? parseLatex(text, options) : parseTypedText(text, options, false);
  } catch (error) {
    if (isStackOverflow(error)) {
      return { ok: false, error: { message: TOO_DEEP_MESSAGE, start: 0, end: text.length } };
    }
    if (!(error instanceof ParseError)) throw error;
    return { ok: false, error: { message: error.message, start: error.start, end: error.end } };
  }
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
  return readInput(text, { ...options, knownNames, isPartial: false });
}

/** Like `parseInput`, with a placeholder for each missing operand: `x^` is `x**□`. */
export function parsePartialInput(
  text: string,
  knownNames: ReadonlySet<string>,
  options: InputOptions = {},
): InputResult {
  return readInput(text, { ...options, knownNames, isPartial: true });
}
