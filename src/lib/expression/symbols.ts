import { listBinderNames, listBinderVariables } from './binders';
import type { CallNode, Expression } from './expression';
import { expandNotation, isNotationNode } from './notation';
import { getChildren, getNode, hasNode, listNodes, splitPath, type Path } from './path';

type NamePredicate = (name: string) => boolean;

function collectCallSymbols(call: CallNode, isBound: NamePredicate, names: Set<string>): void {
  const variables = listBinderVariables(call).filter(({ staysFree }) => !staysFree);
  const isBodyFirst = variables[0]?.argumentIndex !== 0;
  const declaredCounts = call.children.map(() => 0);
  const lastIndexes = new Map<string, number>();
  for (const { node, argumentIndex } of variables) {
    declaredCounts[argumentIndex] = (declaredCounts[argumentIndex] ?? 0) + 1;
    if (node.kind === 'symbol') lastIndexes.set(node.name, argumentIndex);
  }
  call.children.forEach((argument, index) => {
    // A variable scopes over the arguments between its declaration and the body, so the bounds of
    // `Integral(x, (x, 0, x))` are outside it. `Lambda` and `ConditionSet` declare theirs first.
    const isInScope: NamePredicate = (name) =>
      (isBodyFirst ? index < (lastIndexes.get(name) ?? 0) : lastIndexes.has(name)) || isBound(name);
    const parts = argument.kind === 'tuple' ? argument.children : [argument];
    for (const value of parts.slice(declaredCounts[index])) {
      collectFreeSymbols(value, lastIndexes.size > 0 ? isInScope : isBound, names);
    }
  });
}

function collectFreeSymbols(node: Expression, isBound: NamePredicate, names: Set<string>): void {
  if (node.kind === 'symbol' && !isBound(node.name)) names.add(node.name);
  else if (node.kind === 'call') collectCallSymbols(node, isBound, names);
  else if (isNotationNode(node)) collectFreeSymbols(expandNotation(node), isBound, names);
  else getChildren(node).forEach((child) => collectFreeSymbols(child, isBound, names));
}

/** The variables that the value depends on, in order of first appearance. */
export function listFreeSymbols(node: Expression): string[] {
  const names = new Set<string>();
  collectFreeSymbols(node, () => false, names);
  return [...names];
}

/** Every symbol's name, bound or free, in order of first appearance. */
export function listSymbolNames(root: Expression): string[] {
  const expanded = expandNotation(root);
  // The f of ∇f is a symbol only as it is written.
  const nodes = (expanded === root ? [root] : [expanded, root]).flatMap(listNodes);
  return [...new Set(nodes.flatMap((node) => (node.kind === 'symbol' ? node.name : [])))];
}

/** The name and variables of each function that `root` writes without its arguments. */
export function listDependentVariables(root: Expression): [string, readonly string[]][] {
  return listNodes(root).flatMap((node) =>
    node.kind === 'dependentVariable' ? [[node.name, node.variables]] : [],
  );
}

/** The variables of every integral, sum, limit, derivative or the like that encloses `path`. */
export function getBoundNamesAt(root: Expression, path: Path): ReadonlySet<string> {
  const names = new Set<string>();
  let ancestor = root;
  for (const index of splitPath(path)) {
    listBinderNames(ancestor).forEach((name) => names.add(name));
    ancestor = getNode(ancestor, String(index));
  }
  return names;
}

export function hasPlaceholder(root: Expression): boolean {
  return hasNode(root, (node) => node.kind === 'placeholder');
}
