import { isSeries, listBinderNames } from '../expression/binders';
import { createSymbol } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { listNodes, mapChildren } from '../expression/path';
import { listSymbolNames } from '../expression/symbols';

/**
 * Turns each differentiated symbol into a function of its variables. Otherwise SymPy would evaluate
 * `dy/dx` to 0. A name that is also differentiated or integrated by changes only as an operand.
 */
export function applyDependencies(
  root: Expression,
  dependencies: ReadonlyMap<string, ReadonlySet<string>>,
): Expression {
  if (dependencies.size === 0) return root;
  const argumentLists = new Map(
    Array.from(dependencies, ([name, names]) => [name, [...names].map(createSymbol)]),
  );
  const variableNames = new Set(listNodes(root).flatMap(listBinderNames));
  function applyAt(node: Expression, isDifferentiated: boolean): Expression {
    if (node.kind !== 'symbol') {
      const isDerivative = node.kind === 'call' && node.name === 'Derivative';
      return mapChildren(node, (child, index) => applyAt(child, isDerivative && index === 0));
    }
    const children = argumentLists.get(node.name);
    if (!children || (variableNames.has(node.name) && !isDifferentiated)) return node;
    return { kind: 'undefinedCall', name: node.name, children };
  }
  return applyAt(root, false);
}

/** The letters that each name is indexed by: n for the a of `a_{n+1}`. */
function listIndexLetters(root: Expression): Map<string, Set<string>> {
  const lettersByStem = new Map<string, Set<string>>();
  for (const node of listNodes(root)) {
    const [stem, ...indexes] = node.kind === 'index' ? node.children : [];
    if (stem?.kind !== 'symbol') continue;
    const letters = lettersByStem.get(stem.name) ?? new Set();
    indexes.flatMap(listSymbolNames).forEach((name) => letters.add(name));
    lettersByStem.set(stem.name, letters);
  }
  return lettersByStem;
}

/**
 * Turns the name `x_k` into the entry `x[k]` where it varies with k: inside a sum or product over
 * k, and beside another entry such as `x_{k+1}`.
 */
export function applyIndexes(root: Expression, knownNames: ReadonlySet<string>): Expression {
  const lettersByStem = listIndexLetters(root);
  function applyAt(node: Expression, indexNames: ReadonlySet<string>): Expression {
    if (node.kind !== 'symbol') {
      const innerNames = isSeries(node)
        ? new Set([...indexNames, ...listBinderNames(node)])
        : indexNames;
      return mapChildren(node, (child) => applyAt(child, innerNames));
    }
    const match = /^([^_]+)_([A-Za-z]{1,2})$/.exec(node.name);
    if (!match) return node;
    const [, stem = '', subscript = ''] = match;
    const letters = [...subscript];
    const isEntry = letters.some(
      (letter) => indexNames.has(letter) || lettersByStem.get(stem)?.has(letter),
    );
    if (!isEntry || knownNames.has(node.name)) return node;
    return { kind: 'index', children: [stem, ...letters].map(createSymbol) };
  }
  return applyAt(root, new Set());
}
