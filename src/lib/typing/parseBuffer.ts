import {
  parseInput,
  parsePartialInput,
  type InputOptions,
  type InputResult,
} from '../input/parseInput';
import { findStrayOperator } from './insertOperator';
import { scanTokens } from './scanTokens';
import { MARK_PATTERN, type BufferDisplay } from './textBuffer';

interface BufferContext extends InputOptions {
  readonly knownNames: ReadonlySet<string>;
}

const SIGN_NAMES: Partial<Record<string, string>> = { '*': '×', '!=': '≠', '<=': '≤', '>=': '≥' };

function refuseText(message: string, start: number, end: number): InputResult {
  return { ok: false, error: { message, start, end } };
}

/** Parses the text of a buffer. Spans and errors are offsets into `text`. */
export function parseBuffer(
  text: string,
  display: BufferDisplay,
  { knownNames, boundNames, symbols, angleUnit, dependentVariables, hasUnits }: BufferContext,
): InputResult {
  const options = { boundNames, symbols, angleUnit, dependentVariables, hasUnits };
  if (display === 'text') return parseInput(text, knownNames, options);

  const hasKeypadBraces = /\*\*\{|\}\/\{/.test(text);
  // LaTeX would apply its own rules to the braces of the keypad's fractions and exponents.
  const latex = hasKeypadBraces ? /\\[A-Za-z]*|\$/.exec(text) : null;
  if (latex) {
    const message = 'Type LaTeX in the source line, or paste a whole formula';
    return refuseText(message, latex.index, latex.index + latex[0].length);
  }
  const operator = findStrayOperator(scanTokens(text));
  if (operator) {
    const sign = SIGN_NAMES[operator.text] ?? operator.text;
    return refuseText(`This ${sign} has nothing on its left`, operator.start, operator.end);
  }
  const input = parsePartialInput(text.replace(MARK_PATTERN, ' '), knownNames, options);
  if (input.ok || !hasKeypadBraces || !/[{}]/.test(input.error.message)) return input;

  // The grammar's message quotes a brace, which the user has neither typed nor seen.
  const { start, end } = input.error;
  const isBracket = text.slice(start, end) === ')';
  return refuseText(
    isBracket ? 'This closing bracket has no opening one' : 'This part can’t be read',
    start,
    end,
  );
}
