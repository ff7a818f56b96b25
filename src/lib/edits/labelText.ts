import type { Expression } from '../expression/expression';
import { printSource } from '../expression/printSource';

const MAX_LENGTH = 24;

/** Applied in order to canonical source. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\*\*2(?![\w.]|\*\*)/g, '²'],
  [/\*\*3(?![\w.]|\*\*)/g, '³'],
  [/\*\*/g, '^'],
  [/\bsqrt\(/g, '√('],
  [/\bpi\b/g, 'π'],
  [/\boo\b/g, '∞'],
  [/(^|[ (-])([\d.]+)\*(?=[A-Za-z(π√])/g, '$1$2'],
  [/\*/g, '·'],
  [/-/g, '−'],
  [/!=/g, '≠'],
  [/<=/g, '≤'],
  [/>=/g, '≥'],
];

/** Short plain text that names `expression` in a step label: `x² + 6x`. */
export function formatLabelText(expression: Expression): string {
  const text = REPLACEMENTS.reduce(
    (source, [pattern, replacement]) => source.replace(pattern, replacement),
    printSource(expression),
  );
  return text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH - 1).trimEnd()}…` : text;
}
