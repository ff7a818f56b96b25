import { listBinderNames } from '../expression/binders';
import { createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { mapChildren } from '../expression/path';

/**
 * Turns each differentiated symbol into a function of its variables, throughout the formula.
 * Otherwise SymPy would evaluate `dy/dx` to 0.
 */
export function applyDependencies(
  node: Expression,
  dependencies: ReadonlyMap<string, ReadonlySet<string>>,
): Expression {
  if (node.kind === 'symbol') {
    const variableNames = dependencies.get(node.name);
    if (!variableNames) return node;
    return {
      kind: 'undefinedCall',
      name: node.name,
      children: [...variableNames].map(createSymbol),
    };
  }
  return mapChildren(node, (child) => applyDependencies(child, dependencies));
}

/** Turns `x_k` into the entry `x[k]` inside a sum or product over k, where it varies with k. */
export function applySeriesIndexes(
  node: Expression,
  knownNames: ReadonlySet<string>,
  indexNames: readonly string[] = [],
): Expression {
  if (node.kind === 'symbol') {
    const [, stem, subscript = ''] = /^([^_]+)_([A-Za-z]{1,2})$/.exec(node.name) ?? [];
    const letters = [...subscript];
    const isEntry =
      letters.some((letter) => indexNames.includes(letter)) && !knownNames.has(node.name);
    return stem && isEntry
      ? { kind: 'index', children: [stem, ...letters].map(createSymbol) }
      : node;
  }
  const isSeries = node.kind === 'call' && /^(Sum|summation|[Pp]roduct)$/.test(node.name);
  const innerNames = isSeries ? [...indexNames, ...listBinderNames(node)] : indexNames;
  return mapChildren(node, (child) => applySeriesIndexes(child, knownNames, innerNames));
}
