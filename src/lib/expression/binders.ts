import { flatMapArray } from '../../utils/flatMapArray';
import { createSymbol } from './builders';
import type { Expression } from './expression';
import { getFunctionDefinition, type BinderKind } from './functionTable';
import { getChildren, mapChildren } from './path';

/** A variable that a call ranges over, such as the `x` of `Integral(f, (x, 0, 1))`. */
export interface BinderVariable {
  readonly node: Expression;
  /** Index of the call's argument that declares the variable. */
  readonly argumentIndex: number;
  /** True if the value still depends on the variable, as a derivative or antiderivative does. */
  readonly staysFree: boolean;
}

function getBinderKind(node: Expression): BinderKind | undefined {
  return node.kind === 'call' ? getFunctionDefinition(node.name).binder : undefined;
}

/** A sum or a product over an index, evaluated or not. */
export function isSeries(node: Expression): boolean {
  return getBinderKind(node) === 'series';
}

export function isIntegral(node: Expression): boolean {
  return getBinderKind(node) === 'integral';
}

/** Variables that follow the body, each bare or at the head of a `(variable, …)` tuple. */
function listRangeVariables(args: readonly Expression[], isDerivative: boolean): BinderVariable[] {
  return flatMapArray(args, (argument, argumentIndex) => {
    const [head = argument, ...bounds] = argument.kind === 'tuple' ? argument.children : [];
    const staysFree = isDerivative || bounds.length === 0;
    return argumentIndex === 0 ? [] : [{ node: head, argumentIndex, staysFree }];
  });
}

/** Variables in one argument, bare or as a tuple. */
function listArgumentVariables(
  args: readonly Expression[],
  argumentIndex: number,
): BinderVariable[] {
  const argument = args[argumentIndex];
  if (!argument) return [];
  const nodes = argument.kind === 'tuple' ? argument.children : [argument];
  return nodes.map((node) => ({ node, argumentIndex, staysFree: false }));
}

export function listBinderVariables(node: Expression): BinderVariable[] {
  const args = getChildren(node);
  switch (getBinderKind(node)) {
    case 'integral':
    case 'series':
      return listRangeVariables(args, false);
    case 'derivative':
      return listRangeVariables(args, true);
    case 'point':
      return listArgumentVariables(args, 1);
    case 'signature':
      return listArgumentVariables(args, 0);
    case undefined:
      return [];
  }
}

/** Names of the symbols that `node` ranges over. Empty unless it is an integral, sum or the like. */
export function listBinderNames(node: Expression): string[] {
  return listBinderVariables(node).flatMap(({ node: variable }) =>
    variable.kind === 'symbol' ? [variable.name] : [],
  );
}

/** `e` and `i` are the only constants whose names also serve as the variable of a binder. */
export function isBindableConstantName(name: string): name is 'e' | 'i' {
  return name === 'e' || name === 'i';
}

/** Turns the constants `e` and `i` into symbols wherever `boundNames` or a binder declares them. */
export function bindConstants(node: Expression, boundNames: readonly string[]): Expression {
  if (node.kind === 'constant') {
    const isBound = isBindableConstantName(node.name) && boundNames.includes(node.name);
    return isBound ? createSymbol(node.name) : node;
  }
  if (getChildren(node).length === 0) return node;
  const declaredNames = listBinderVariables(node).flatMap(({ node: variable }) =>
    variable.kind === 'constant' ? [variable.name] : [],
  );
  const innerNames = declaredNames.length > 0 ? [...boundNames, ...declaredNames] : boundNames;
  return mapChildren(node, (child) => bindConstants(child, innerNames));
}
