import {
  createCall,
  createConstant,
  createNegation,
  createNumber,
  createPower,
  createProduct,
} from '../../src/lib/expression/builders';
import type { CallNode, Expression } from '../../src/lib/expression/expression';
import { expandNotation, isNotationNode } from '../../src/lib/expression/notation';
import { mapChildren } from '../../src/lib/expression/path';
import { printSource } from '../../src/lib/expression/printSource';
import { formatApproximation } from '../../src/lib/expression/rounding';

/** Functions that share one notation because they have one meaning. */
const SYNONYMS: ReadonlyMap<string, string> = new Map([
  ['ln', 'log'],
  ['Trace', 'trace'],
  ['Determinant', 'det'],
  ['Adjoint', 'adjoint'],
  ['RootOf', 'CRootOf'],
  ['O', 'Order'],
]);

function normalizeNumber(text: string): Expression {
  const [mantissa = '', exponent] = text.split('e');
  if (exponent === undefined) return createNumber(text);
  const magnitude = createNumber(Math.abs(Number(exponent)));
  const power = createPower(
    createNumber(10),
    exponent.startsWith('-') ? createNegation(magnitude) : magnitude,
  );
  return createProduct([createNumber(mantissa), power]);
}

/** An infinite end is always open. */
function normalizeInterval(
  bounds: readonly Expression[],
  flags: readonly Expression[],
): Expression {
  const openFlags = bounds.map((bound, index) =>
    /^[-±∓]?oo$/.test(printSource(bound))
      ? createConstant('True')
      : (flags[index] ?? createConstant('False')),
  );
  return createCall('Interval', [...bounds, ...openFlags]);
}

function normalizeCall(call: CallNode): Expression {
  const { name, children } = call;
  const [first, second, ...others] = children;
  if (!first) return call;
  if (!second) {
    if (name === 'exp') return createPower(createConstant('e'), first);
    if (name === 'cbrt') return createCall('root', [first, createNumber(3)]);
    if (/^(Inverse|inv)$/.test(name)) return createPower(first, createNegation(createNumber(1)));
    if (/^transpose$/i.test(name)) return { kind: 'transpose', children: [first] };
  } else if (/^(Integral|Sum|Product)$/.test(name)) {
    return [second, ...others].reduce((body, range) => createCall(name, [body, range]), first);
  } else if (name === 'Derivative') {
    // SymPy's mixed derivatives commute.
    const variables = [second, ...others].sort((left, right) =>
      printSource(left).localeCompare(printSource(right)),
    );
    return createCall(name, [first, ...variables]);
  } else if (name === 'Interval') {
    return normalizeInterval([first, second], others);
  } else if (name === 'Limit') {
    return createCall(
      name,
      children.filter((child) => printSource(child) !== 'dir="+-"'),
    );
  } else if (others.length === 0) {
    if (name === 'Rational') return { kind: 'quotient', children: [first, second] };
    if (/^pow$/i.test(name)) return createPower(first, second);
  }
  return createCall(SYNONYMS.get(name) ?? name, children);
}

/**
 * Gives one tree to the spellings of a formula that mean the same: `exp(x)` and `e**x`, `(x)` and
 * `x`, a system and its `And`. It never reorders terms or computes.
 */
export function normalizeNotation(tree: Expression): Expression {
  const node = mapChildren(tree, normalizeNotation);
  // A rounded number is copied as the digits that it shows.
  if (node.kind === 'approximation') return normalizeNumber(formatApproximation(node));
  // The mark only decides the name of the variable that the argument replaces.
  if (node.kind === 'primedCall' && node.mark.style === 'dot')
    return normalizeNotation({ ...node, mark: { ...node.mark, style: 'prime' } });
  if (isNotationNode(node)) return normalizeNotation(expandNotation(node));
  switch (node.kind) {
    case 'group':
      return node.children[0];
    case 'number':
      return normalizeNumber(node.text);
    case 'system':
      return createCall('And', node.children);
    case 'disjunction':
      return createCall('Or', node.children);
    case 'call':
      return normalizeCall(node);
    default:
      return node;
  }
}
