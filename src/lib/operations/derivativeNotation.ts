import { areExpressionsEqual } from '../expression/equality';
import type { DerivativeMark, Expression, UndefinedCallNode } from '../expression/expression';
import { getChildren, listNodes, mapChildren } from '../expression/path';
import { getLiteralValue, isCallOf } from './nodes';

/** How the formula writes one function and its derivatives. */
interface FunctionNotation {
  /** The arguments that are left out, as the x of y′ is. Null if they are written. */
  readonly variables: readonly string[] | null;
  /** Null for d/dx. */
  readonly style: DerivativeMark['style'] | null;
}

type Notations = ReadonlyMap<string, FunctionNotation>;

interface FunctionDerivative {
  readonly call: UndefinedCallNode;
  readonly variable: Expression;
  readonly order: number;
}

/** A fourth dot would be unreadable, and has no notation. */
const MAX_DOT_ORDER = 3;

function collectNotations(formulas: readonly Expression[]): Notations {
  const notations = new Map<string, FunctionNotation>();
  for (const node of formulas.flatMap(listNodes)) {
    if (node.kind !== 'dependentVariable' && node.kind !== 'primedCall') continue;
    const known = notations.get(node.name);
    notations.set(node.name, {
      variables: node.kind === 'dependentVariable' ? node.variables : (known?.variables ?? null),
      style: node.mark?.style ?? known?.style ?? null,
    });
  }
  return notations;
}

/** Reads `Derivative(f(x), x)` and `Derivative(f(x), (x, 2))`. */
function findFunctionDerivative(node: Expression | undefined): FunctionDerivative | null {
  const [call, range, ...others] = node && isCallOf(node, ['Derivative']) ? getChildren(node) : [];
  if (call?.kind !== 'undefinedCall' || !range || others.length > 0) return null;
  const [variable = range, count] = range.kind === 'tuple' ? range.children : [];
  const order = count ? getLiteralValue(count) : 1;
  const isOnlyArgument =
    call.children.length === 1 &&
    call.children.every((item) => areExpressionsEqual(item, variable));
  return isOnlyArgument && order ? { call, variable, order } : null;
}

function findDependentVariable(
  { name, children }: UndefinedCallNode,
  mark: DerivativeMark | null,
  notations: Notations,
): Expression | null {
  const variables = notations.get(name)?.variables;
  const argumentNames = children.map((child) => (child.kind === 'symbol' ? child.name : ''));
  return variables?.join() === argumentNames.join()
    ? { kind: 'dependentVariable', name, variables, mark }
    : null;
}

/** SymPy writes the one variable of `Subs` as `(x,)`. */
function unwrapTuple(node: Expression): Expression {
  return node.kind === 'tuple' && node.children.length === 1 ? (node.children[0] ?? node) : node;
}

function findMarkedDerivative(node: Expression, notations: Notations): Expression | null {
  const [body, variable, point] = isCallOf(node, ['Subs'])
    ? getChildren(node).map(unwrapTuple)
    : [node];
  const derivative = findFunctionDerivative(body);
  const style = derivative && notations.get(derivative.call.name)?.style;
  if (!derivative || !style || (style === 'dot' && derivative.order > MAX_DOT_ORDER)) return null;
  if (variable && !areExpressionsEqual(variable, derivative.variable)) return null;
  const { call, order } = derivative;
  const mark = { style, order };
  return (
    (point ? null : findDependentVariable(call, mark, notations)) ?? {
      kind: 'primedCall',
      name: call.name,
      mark,
      children: [point ?? derivative.variable],
    }
  );
}

/** Writes the functions of `result` and their derivatives as `formulas` do: y′ stays y′. */
export function restoreDerivativeNotation(
  result: Expression,
  formulas: readonly Expression[],
): Expression {
  const notations = collectNotations(formulas);
  const visitNode = (node: Expression): Expression =>
    findMarkedDerivative(node, notations) ??
    (node.kind === 'undefinedCall' ? findDependentVariable(node, null, notations) : null) ??
    mapChildren(node, visitNode);
  return notations.size > 0 ? visitNode(result) : result;
}
