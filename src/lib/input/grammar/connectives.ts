import { createRelation, createTuple } from '../../expression/builders';
import { convertToSystem } from '../../expression/collections';
import type { Expression } from '../../expression/expression';
import { listFreeSymbols } from '../../expression/symbols';
import { isCondition } from '../../expression/validation';
import { replaceSpan } from '../readingHints';
import type { Token } from '../token';
import type { InputParser } from './parser';

/** `x = 1, 2` and `x = 1 or 2` list the values of x. */
function expandValueList([first, ...values]: readonly Expression[]): Expression[] | null {
  const variable =
    first?.kind === 'relation' && first.operators.join() === '=' ? first.children[0] : undefined;
  if (!first || variable?.kind !== 'symbol' || values.some(isCondition)) return null;
  return [first, ...values.map((value) => createRelation(['='], [variable, value]))];
}

/** The value of a signed number or of a fraction of numbers, and NaN for any other node. */
function getLiteralValue(node: Expression | undefined): number {
  if (node?.kind === 'quotient')
    return getLiteralValue(node.children[0]) / getLiteralValue(node.children[1]);
  if (node?.kind === 'sum' && node.signs.join() === '-') return -getLiteralValue(node.children[0]);
  return node?.kind === 'number' ? Number(node.text) : NaN;
}

/** The symbol that `node` compares with a constant, as in `x = 2`, with the operator and value. */
function readBound(node: Expression): { name: string; operator: string; value: Expression } | null {
  if (node.kind !== 'relation' || node.operators.length !== 1) return null;
  const [subject, value] = node.children;
  if (subject?.kind !== 'symbol' || !value || listFreeSymbols(value).length > 0) return null;
  return { name: subject.name, operator: node.operators.join(), value };
}

/** What `parts` list if they cannot hold together: values as in `x = 2, x = 3`, or the rays `x < -2, x > 2`. */
function classifyAlternatives(parts: readonly Expression[]): 'values' | 'rays' | null {
  const bounds = parts.flatMap((part) => readBound(part) ?? []);
  if (bounds.length < parts.length || new Set(bounds.map(({ name }) => name)).size > 1) return null;
  if (bounds.every(({ operator }) => operator === '=')) return 'values';
  const [upper = NaN, lower = NaN] = ['<', '>'].map((sign) =>
    getLiteralValue(bounds.find(({ operator }) => operator.startsWith(sign))?.value),
  );
  return bounds.length === 2 && upper < lower ? 'rays' : null;
}

/** Whether `parts` list solutions. `∧` never does, and the word `and` only between values. */
function areAlternatives(
  parser: InputParser,
  parts: readonly Expression[],
  separators: readonly Token[],
): boolean {
  const isListed = parser.bracketDepth === 0 && separators.every(({ text }) => text !== '∧');
  const kind = isListed ? classifyAlternatives(parts) : null;
  const hasWord = separators.some(({ text }) => text === '\\and');
  if (!kind || (kind === 'rays' && hasWord)) return false;
  if (kind === 'rays' || hasWord) {
    const edits = separators.flatMap((separator) => replaceSpan(separator, ' ∧ '));
    parser.context.hints.add('Read these as alternatives, with “or”', 'Require them all', edits);
  }
  return true;
}

/** Parts that commas or `and` join: a system, a list of solutions, a logical And or a tuple. */
export function finishConjunction(
  parser: InputParser,
  parts: readonly Expression[],
  separators: readonly Token[],
  first: Token,
): Expression {
  // At the top level, the word only lists: `x^2 and 2x`.
  const isLogical = separators.every(({ text }) => text === '∧') || parser.bracketDepth > 0;
  const alternatives = separators.some(({ text }) => text === '∧') ? null : expandValueList(parts);
  if (alternatives || areAlternatives(parser, parts, separators)) {
    return parser.finishNode({ kind: 'disjunction', children: alternatives ?? parts }, first);
  }
  if (isLogical && !parts.every(isCondition)) return parser.finishCall('And', parts, first);
  return parser.finishNode(
    parts.some(isCondition) ? { kind: 'system', children: parts } : createTuple(parts),
    first,
  );
}

export function finishDisjunction(
  parser: InputParser,
  written: readonly Expression[],
  first: Token,
): Expression {
  const parts = written.map((part) =>
    part.kind === 'group' ? part.children[0] : convertToSystem(part),
  );
  const alternatives = expandValueList(parts);
  // `p or q`, with variables for its operands, is logic instead of a list of solutions.
  if (!alternatives && parts.some(({ kind }) => kind === 'symbol'))
    return parser.finishCall('Or', parts, first);
  return parser.finishNode({ kind: 'disjunction', children: alternatives ?? parts }, first);
}
