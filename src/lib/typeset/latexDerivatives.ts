import { listBinderNames } from '../expression/binders';
import { createCall, createNumber, createSymbol, createTuple } from '../expression/builders';
import type { DependentVariableNode, DerivativeMark, Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { listNodes, mapChildren } from '../expression/path';
import { getDefaultPrimeVariable, isSyntaxWord } from '../expression/vocabulary';

/** Higher orders are drawn as (4), which pastes back as an exponent. */
const MAX_PRIME_COUNT = 3;
const MAX_DOT_COUNT = 2;

export function hasDots({ style, order }: DerivativeMark): boolean {
  return style === 'dot' && order <= MAX_DOT_COUNT;
}

/** Whether the reader of the LaTeX infers the variables that y′, ẏ, dy/dx and (x²)′ leave out. */
function areVariablesInferred(nodes: readonly Expression[]): boolean {
  const primeVariable = getDefaultPrimeVariable(
    (name) => nodes.some((node) => 'name' in node && node.name === name),
    (name) =>
      nodes.some(
        (node) => 'mark' in node && node.name === name && node.mark && !hasDots(node.mark),
      ),
  );
  const otherNames = new Set(
    nodes.flatMap((node) => (node.kind === 'symbol' ? node.name : listBinderNames(node))),
  );
  const inferredVariables = new Map<string, Set<string>>();
  const infer = ({ name }: DependentVariableNode, variables: readonly string[]): unknown =>
    inferredVariables.set(name, new Set([...(inferredVariables.get(name) ?? []), ...variables]));
  for (const node of nodes) {
    const [body] = node.kind === 'call' && node.name === 'Derivative' ? node.children : [];
    // A mixed derivative is written with its variables in reverse.
    if (body?.kind === 'dependentVariable' && !body.mark)
      infer(body, listBinderNames(node).reverse());
    if (node.kind === 'dependentVariable' && node.mark)
      infer(node, [hasDots(node.mark) ? 't' : primeVariable]);
  }
  return nodes.every((node) => {
    if (node.kind === 'primedGroup')
      return node.variable === primeVariable && node.order <= MAX_PRIME_COUNT;
    if (node.kind !== 'dependentVariable') return true;
    const isPlainName =
      !otherNames.has(node.name) && !isSyntaxWord(node.name) && !/^[dei]$/.test(node.name);
    return (
      isPlainName && [...(inferredVariables.get(node.name) ?? [])].join() === node.variables.join()
    );
  });
}

function writeVariables(tree: Expression): Expression {
  const node = mapChildren(tree, writeVariables);
  if (node.kind === 'primedGroup') {
    const variable = createSymbol(node.variable);
    const range = node.order === 1 ? variable : createTuple([variable, createNumber(node.order)]);
    return createCall('Derivative', [node.children[0], range]);
  }
  if (node.kind !== 'dependentVariable') return node;
  const { name, mark, variables } = node;
  return mark
    ? { kind: 'primedCall', name, mark, children: [createSymbol(variables[0] ?? 'x')] }
    : expandNotation(node);
}

/** `root`, with y′ written as y′(s) and so on if its variables would otherwise be lost. */
export function showHiddenVariables(root: Expression): Expression {
  const nodes = listNodes(root);
  const hasHiddenVariables = nodes.some(
    ({ kind }) => kind === 'dependentVariable' || kind === 'primedGroup',
  );
  return hasHiddenVariables && !areVariablesInferred(nodes) ? writeVariables(root) : root;
}
