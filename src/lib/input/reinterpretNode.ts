import { isIntegral, isSeries } from '../expression/binders';
import { createCall, createPower, createRelation, createTuple } from '../expression/builders';
import { createCallNode } from '../expression/constructors';
import type { CallNode, DisjunctionNode, Expression } from '../expression/expression';
import { isNumberSetName, MATRIX_METHOD_NAMES } from '../expression/names';
import type { TextSpan } from '../expression/parseError';
import { getChildren, mapChildren } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { isArithmetic, isCondition } from '../expression/validation';
import { getLiteralValue } from '../operations/nodes';

const MATRIX_FUNCTION_PATTERN = /^(det|trace|transpose|Determinant|Trace|Transpose|Inverse)$/;

function isSet(node: Expression): node is CallNode {
  return node.kind === 'call' && node.name === 'FiniteSet';
}

export function isNestedList(node: Expression): boolean {
  const rows = node.kind === 'list' ? node.children : [];
  return rows.length > 0 && rows.every(({ kind }) => kind === 'list');
}

/** `[[1, 2], [3, 4]]` is a matrix, and deeper nesting is an array. */
export function convertNestedList(node: Expression, span: TextSpan): Expression {
  if (!isNestedList(node)) return node;
  const [firstRow = node] = getChildren(node);
  return createCallNode(
    getChildren(firstRow)[0]?.kind === 'list' ? 'Array' : 'Matrix',
    [node],
    span,
  );
}

/** In arithmetic, `[x + 1]` and LaTeX's `\{x + 1\}` are brackets. */
function convertOperand(node: Expression, span: TextSpan): Expression {
  const [content, ...others] = getChildren(node);
  const isBracket = (node.kind === 'list' || isSet(node)) && others.length === 0;
  if (isBracket && content && content.kind !== 'list')
    return { kind: 'group', children: [content] };
  return convertNestedList(node, span);
}

/** `ℝ - \{0\}`, in which the braces are a set after all. */
function isSetDifference(node: Expression): boolean {
  const first = node.kind === 'sum' ? node.children[0] : undefined;
  return first?.kind === 'constant' && isNumberSetName(first.name);
}

/** Removes the round or square brackets that only mark the extent of an operand. */
export function stripDelimiters(node: Expression, span: TextSpan): Expression {
  const operand = node.kind === 'list' ? convertOperand(node, span) : node;
  return operand.kind === 'group' ? operand.children[0] : operand;
}

/** `x = 1, 2` and `x = 1 or 2` list the values of x. */
function expandValueList(parts: readonly Expression[]): Expression | null {
  const [first, ...values] = parts;
  const isEquation = first?.kind === 'relation' && first.operators.join() === '=';
  const variable = isEquation ? first.children[0] : undefined;
  if (!first || variable?.kind !== 'symbol' || values.some(isCondition)) return null;
  const equations = values.map((value) => createRelation(['='], [variable, value]));
  return { kind: 'disjunction', children: [first, ...equations] };
}

/** The symbol that `node` compares with a constant, as in `x = 2`, with the operator and value. */
function readBound(node: Expression): { name: string; operator: string; value: Expression } | null {
  if (node.kind !== 'relation' || node.operators.length !== 1) return null;
  const [subject, value] = node.children;
  if (subject?.kind !== 'symbol' || !value || listFreeSymbols(value).length > 0) return null;
  return { name: subject.name, operator: node.operators.join(), value };
}

/** `x = 2, x = 3` and `x < -2, x > 2` list solutions, since the parts cannot hold together. */
function areAlternatives(parts: readonly Expression[]): boolean {
  const bounds = parts.flatMap((part) => readBound(part) ?? []);
  if (bounds.length < parts.length || new Set(bounds.map(({ name }) => name)).size > 1)
    return false;
  if (bounds.every(({ operator }) => operator === '=')) return true;
  const [upper = NaN, lower = NaN] = ['<', '>'].map((sign) => {
    const bound = bounds.find(({ operator }) => operator.startsWith(sign));
    return (bound && getLiteralValue(bound.value)) ?? NaN;
  });
  return bounds.length === 2 && upper < lower;
}

/** `(x = 1, y = 2)` and `{x = 1, y = 2}` are systems where a system can stand. */
export function convertToSystem(node: Expression): Expression {
  const parts = node.kind === 'tuple' || isSet(node) ? node.children : [];
  const isSystem =
    parts.length > 1 && parts.every(isCondition) && parts.some((part) => 'children' in part);
  return isSystem ? { kind: 'system', children: parts } : node;
}

function reinterpretDisjunction({ children }: DisjunctionNode): Expression {
  const parts = children.map((part) =>
    part.kind === 'group' ? part.children[0] : convertToSystem(part),
  );
  // `p or q`, with variables for its operands, is logic instead of a list of solutions.
  const isLogic = parts.some(({ kind }) => kind === 'symbol');
  return (
    expandValueList(parts) ??
    (isLogic ? createCall('Or', parts) : { kind: 'disjunction', children: parts })
  );
}

/** Calculators write `sum(f, k, 1, n)` and `pow(x, 2)`. */
function reinterpretCall(call: CallNode, span: TextSpan): Expression {
  const [first, second, third] = call.children;
  if (/^pow$/i.test(call.name) && first && second && !third) return createPower(first, second);
  if (/^limit$/i.test(call.name) && first && second?.kind === 'tuple' && !third) {
    return createCall(call.name, [first, ...second.children]);
  }
  if ((isSeries(call) || isIntegral(call)) && first && call.children.length === 4) {
    const range = call.children.slice(1);
    const isVariableList = isIntegral(call) && range.every(({ kind }) => kind === 'symbol');
    const isFlatRange =
      !isVariableList && range.every(({ kind }) => kind !== 'tuple' && kind !== 'keyword');
    if (isFlatRange) return createCall(call.name, [first, createTuple(range)]);
  }
  const takesMatrix = MATRIX_FUNCTION_PATTERN.test(call.name) || MATRIX_METHOD_NAMES.has(call.name);
  return takesMatrix ? mapChildren(call, (child) => convertNestedList(child, span)) : call;
}

/** Gives a typed node the meaning that its children have in that position. */
export function reinterpretNode(node: Expression, span: TextSpan): Expression {
  if (isSetDifference(node)) return node;
  if (isArithmetic(node)) return mapChildren(node, (child) => convertOperand(child, span));
  switch (node.kind) {
    case 'relation':
      return mapChildren(node, (child) => convertNestedList(child, span));
    case 'system':
      return areAlternatives(node.children)
        ? { kind: 'disjunction', children: node.children }
        : (expandValueList(node.children) ?? node);
    case 'disjunction':
      return reinterpretDisjunction(node);
    case 'call':
      return reinterpretCall(node, span);
    default:
      return node;
  }
}
