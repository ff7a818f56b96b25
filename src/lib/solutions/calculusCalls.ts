import { createCall } from '../expression/builders';
import type { CallNode, Expression } from '../expression/expression';
import { getChildPath, getChildren, type Path } from '../expression/path';

const MAX_DERIVATIVE_ORDER = 6;

/** A derivative or an integral, however it was spelled. */
interface CalculusCall {
  readonly name: 'Derivative' | 'Integral';
  readonly operand: Expression;
  /** Innermost first. A derivative has one symbol per order; an integral may have tuples. */
  readonly variables: readonly Expression[];
}

export function readCalculusCall(node: Expression): CalculusCall | null {
  if (node.kind !== 'call') return null;
  const [operand, ...rest] = node.children;
  if (!operand || rest.length === 0) return null;
  if (node.name === 'Integral' || node.name === 'integrate') {
    return rest.every(isIntegrationRange) ? { name: 'Integral', operand, variables: rest } : null;
  }
  if (node.name !== 'Derivative' && node.name !== 'diff') return null;
  const variables = listDerivativeVariables(node);
  return variables && { name: 'Derivative', operand, variables };
}

/** The same operation, as nested calls that have one variable each. */
export function nestCalls({ name, operand, variables }: CalculusCall): Expression {
  return variables.reduce((body, variable) => createCall(name, [body, variable]), operand);
}

/** Whether `node` is `f(x)` or one of its derivatives, which no rule can simplify. */
export function isUndefinedFunction(node: Expression): boolean {
  if (node.kind === 'undefinedCall') return node.children.every(({ kind }) => kind === 'symbol');
  const call = readCalculusCall(node);
  return call?.name === 'Derivative' && isUndefinedFunction(call.operand);
}

function isIntegrationRange(node: Expression): boolean {
  if (node.kind !== 'tuple') return node.kind === 'symbol';
  return node.children.length === 3 && node.children[0]?.kind === 'symbol';
}

/** Reads `x, x`, `x, 2` and `(x, 2)` alike. Returns null for a symbolic or excessive order. */
function listDerivativeVariables(call: CallNode): Expression[] | null {
  const variables: Expression[] = [];
  const items = call.children.slice(1).flatMap((node) => {
    const isSymbolicOrder = node.kind === 'tuple' && node.children[1]?.kind !== 'number';
    return node.kind === 'tuple' && !isSymbolicOrder ? node.children : [node];
  });
  for (const item of items) {
    const previous = variables.at(-1);
    const order = item.kind === 'number' ? Number(item.text) : NaN;
    if (item.kind === 'symbol') variables.push(item);
    else if (previous && Number.isInteger(order) && order >= 1 && order <= MAX_DERIVATIVE_ORDER) {
      variables.push(...Array<Expression>(order - 1).fill(previous));
    } else return null;
  }
  return variables.length <= MAX_DERIVATIVE_ORDER ? variables : null;
}

/** The leftmost derivative or integral that can be worked out and contains no other. */
export function findCalculusPath(node: Expression, path: Path = ''): Path | null {
  if (isUndefinedFunction(node)) return null;
  for (const [index, child] of getChildren(node).entries()) {
    const innerPath = findCalculusPath(child, getChildPath(path, index));
    if (innerPath !== null) return innerPath;
  }
  return readCalculusCall(node) ? path : null;
}
