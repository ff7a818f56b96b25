import { createCall, createNumber } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { mapChildren } from '../expression/path';
import { printSource } from '../expression/printSource';
import { formatApproximation } from '../expression/rounding';
import { formatUnit, MARKED_UNIT_PATTERN } from '../expression/units/unitText';
import { GREEK_LETTERS } from '../typeset/greekLetters';

const MAX_LENGTH = 32;

/** Applied in order to canonical source. */
const REPLACEMENTS: readonly (readonly [RegExp, string])[] = [
  [/\b(?:Function|Symbol)\("(\w+)"\)/g, '$1'],
  [/\bDerivative\((\w+)⟨(\w+)⟩, \2\)/g, 'd$1/d$2'],
  [/⟨.*?⟩/g, ''],
  [/'/g, '′'],
  [/\bDerivative\((\w+)\((\w+)\), \2\)/g, 'd$1/d$2'],
  [/\*\*2(?![\w.]|\*\*)/g, '²'],
  [/\*\*3(?![\w.]|\*\*)/g, '³'],
  [/\*\*/g, '^'],
  [/\bAbs\(([^()]*)\)/g, '|$1|'],
  [/\bsqrt\((\w+)\)/g, '√$1'],
  [/\bsqrt\(/g, '√('],
  [/\boo\b/g, '∞'],
  [/(^|[ (-])([\d.]+)\*(?=[A-Za-z(√])/g, '$1$2'],
  [/\*/g, '·'],
  [/-/g, '−'],
  [/!=/g, '≠'],
  [/<=/g, '≤'],
  [/>=/g, '≥'],
];

const LETTERS = new Map([...GREEK_LETTERS, ['pi', 'π']]);

/** Short plain text that names `expression` in a step label: `x² + 6x`. */
export function formatLabelText(expression: Expression): string {
  const text = REPLACEMENTS.reduce(
    (source, [pattern, replacement]) => source.replace(pattern, replacement),
    printSource(rewriteForLabel(expression)).replace(
      new RegExp(MARKED_UNIT_PATTERN, 'g'),
      (_, unit: string) => ` ${formatUnit(unit)}`,
    ),
  ).replace(/[A-Za-z]+(?![A-Za-z(])/g, (name) => LETTERS.get(name) ?? name);
  return text.length > MAX_LENGTH ? `${text.slice(0, MAX_LENGTH - 1).trimEnd()}…` : text;
}

/** Names the natural logarithm as it is typeset, and brackets the ambiguous parts of a power. */
function rewriteForLabel(original: Expression): Expression {
  const node = mapChildren(original, rewriteForLabel);
  if (node.kind === 'approximation') return createNumber(formatApproximation(node));
  if (node.kind === 'call' && node.name === 'log' && node.children.length === 1) {
    return createCall('ln', node.children);
  }
  if (node.kind !== 'power') return node;
  const [base, exponent] = node.children;
  const isRootBase = base.kind === 'call' && base.name === 'sqrt';
  return {
    ...node,
    children: [
      isRootBase ? { kind: 'group', children: [base] } : base,
      exponent.kind === 'power' ? { kind: 'group', children: [exponent] } : exponent,
    ],
  };
}
