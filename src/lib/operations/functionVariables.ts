/** A function or its derivative as the variable of a derivative: the θ and θ̇ of a Lagrangian. */
import { listBinderVariables } from '../expression/binders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { getChildren, hasNode } from '../expression/path';
import { getLiteralValue, isCallOf } from './nodes';

export interface FunctionVariable {
  readonly node: Expression;
  readonly name: string;
  /** 0 for θ, 1 for θ̇. */
  readonly order: number;
}

function readDerivative(node: Expression): FunctionVariable | null {
  const [body, range, ...others] = isCallOf(node, ['Derivative']) ? getChildren(node) : [];
  const base = body && readFunctionVariable(body);
  if (!base || !range || others.length > 0 || isDerivativeByFunction(node)) return null;
  const [, count] = range.kind === 'tuple' ? range.children : [];
  const order = count ? getLiteralValue(count) : 1;
  return order ? { node, name: base.name, order: base.order + order } : null;
}

/** Reads θ, θ′, θ(t), θ′(t) and dθ/dt. */
function readFunctionVariable(node: Expression): FunctionVariable | null {
  if (node.kind === 'dependentVariable')
    return { node, name: node.name, order: node.mark?.order ?? 0 };
  if (node.kind !== 'undefinedCall' && node.kind !== 'primedCall') return readDerivative(node);
  const order = node.kind === 'primedCall' ? node.mark.order : 0;
  const hasVariables = node.children.every(({ kind }) => kind === 'symbol');
  return hasVariables ? { node, name: node.name, order } : null;
}

/** The functions and derivatives that `root` uses, once each, in order of appearance. */
export function listFunctionVariables(root: Expression): FunctionVariable[] {
  const variable = readFunctionVariable(root);
  if (variable) return [variable];
  return getChildren(root)
    .flatMap(listFunctionVariables)
    .filter(
      ({ node }, index, all) =>
        all.findIndex((other) => areExpressionsEqual(other.node, node)) === index,
    );
}

/** The function that `derivative` differentiates: θ for θ̇. */
export function getFunction(derivative: Expression): Expression {
  if (derivative.kind === 'dependentVariable') return { ...derivative, mark: null };
  if (derivative.kind === 'primedCall')
    return { kind: 'undefinedCall', name: derivative.name, children: derivative.children };
  const [body] = isCallOf(derivative, ['Derivative']) ? getChildren(derivative) : [];
  return body ? getFunction(body) : derivative;
}

/** Outside its formula, `q(t)` reads as the product of q and t. */
function readTypedVariable(typed: Expression): FunctionVariable | null {
  const [head, argument] = typed.kind === 'product' ? typed.children : [typed];
  const isName = head?.kind === 'symbol' && (!argument || argument.kind === 'group');
  return isName ? { node: typed, name: head.name, order: 0 } : readFunctionVariable(typed);
}

/** What `typed` names in `root`, in the notation of `root`. Null if it names no function there. */
export function findFunctionVariable(typed: Expression, root: Expression): FunctionVariable | null {
  const requested = readTypedVariable(typed);
  const isPlainSymbol =
    typed.kind === 'symbol' && hasNode(root, (node) => areExpressionsEqual(node, typed));
  if (!requested || isPlainSymbol) return null;
  const { name, order } = requested;
  const written = listFunctionVariables(root).filter((variable) => variable.name === name);
  const [first] = written;
  const match = written.find((variable) => variable.order === order);
  if (match || !first) return match ?? null;
  // A Lagrangian need not contain its coordinate, or the velocity.
  return order === 0 ? { node: getFunction(first.node), name, order } : requested;
}

/** `name` as a function of `variable` and of the functions in `root`: L(θ, θ̇). */
export function createFunctionOfFunctions(
  name: string,
  variable: FunctionVariable,
  root: Expression,
): Expression {
  const others = listFunctionVariables(root).filter(
    ({ node }) => !areExpressionsEqual(node, variable.node),
  );
  const variables = [variable, ...others].sort((first, second) => first.order - second.order);
  return { kind: 'undefinedCall', name, children: variables.map(({ node }) => node) };
}

export function isDerivativeByFunction(node: Expression): boolean {
  return (
    isCallOf(node, ['Derivative']) &&
    listBinderVariables(node).some((variable) => variable.node.kind !== 'symbol')
  );
}
