import { isIntegral, isSeries } from '../../expression/binders';
import { createCall, createPower, createTuple } from '../../expression/builders';
import { isFiniteSet, isNestedList } from '../../expression/collections';
import { createCallNode } from '../../expression/constructors';
import type { CallNode, Expression } from '../../expression/expression';
import { isNumberSetName, MATRIX_METHOD_NAMES } from '../../expression/names';
import type { TextSpan } from '../../expression/parseError';
import { getChildren, mapChildren } from '../../expression/path';
import { isArithmetic, isRelational } from '../../expression/validation';
import { createColumn } from '../../expression/vectorCalculus';

const MATRIX_FUNCTION_PATTERN = /^(det|trace|transpose|Determinant|Trace|Transpose|Inverse)$/;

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

/** Where a vector is expected, `[1, 2, 3]` and `(1, 2, 3)` are columns. */
export function convertToColumn(node: Expression): Expression {
  const entries = node.kind === 'list' || node.kind === 'tuple' ? node.children : [];
  const isEntry = (entry: Expression): boolean =>
    !isRelational(entry) && !['list', 'tuple', 'matrix', 'string'].includes(entry.kind);
  return entries.length > 1 && entries.every(isEntry) ? createColumn(entries) : node;
}

function isCollection(node: Expression): boolean {
  return (
    node.kind === 'list' ||
    isFiniteSet(node) ||
    (node.kind === 'group' && isCollection(node.children[0]))
  );
}

/** In arithmetic, `[x + 1]` and LaTeX's `\{x + 1\}` are brackets. */
function convertOperand(node: Expression, span: TextSpan): Expression {
  if (node.kind === 'group')
    return mapChildren(node, (child) => (isFiniteSet(child) ? child : convertOperand(child, span)));
  const [content, other] = isCollection(node) ? getChildren(node) : [];
  const isBracket = content && !other && content.kind !== 'list';
  return isBracket ? { kind: 'group', children: [content] } : convertNestedList(node, span);
}

/** Removes the round or square brackets that only mark the extent of an operand. */
export function stripDelimiters(node: Expression, span: TextSpan): Expression {
  const operand = node.kind === 'list' ? convertOperand(node, span) : node;
  return operand.kind === 'group' ? operand.children[0] : operand;
}

/** As an argument or an element, conditions that hold together are an `And`. */
function convertSystem(node: Expression): Expression {
  const converted =
    node.kind === 'system' || node.kind === 'disjunction' ? mapChildren(node, convertSystem) : node;
  return converted.kind === 'system' ? createCall('And', converted.children) : converted;
}

/** Calculators write `sum(f, k, 1, n)` and `pow(x, 2)`. */
function reinterpretCall(call: CallNode, span: TextSpan): Expression {
  const [first, second, third] = call.children;
  if (first && second && !third) {
    if (/^pow$/i.test(call.name)) return createPower(first, second);
    const isApproach = second.kind === 'tuple' && /^limit$/i.test(call.name);
    if (isApproach) return createCall(call.name, [first, ...second.children]);
  }
  if (first && call.children.length === 4 && (isSeries(call) || isIntegral(call))) {
    const range = call.children.slice(1);
    const isVariableList = isIntegral(call) && range.every(({ kind }) => kind === 'symbol');
    const isFlatRange = range.every(({ kind }) => kind !== 'tuple' && kind !== 'keyword');
    if (isFlatRange && !isVariableList) return createCall(call.name, [first, createTuple(range)]);
  }
  const takesMatrix = MATRIX_FUNCTION_PATTERN.test(call.name) || MATRIX_METHOD_NAMES.has(call.name);
  return mapChildren(
    call,
    takesMatrix ? (child) => convertSystem(convertNestedList(child, span)) : convertSystem,
  );
}

/** Gives a typed node the meaning that its children have in that position. */
export function reinterpretNode(node: Expression, span: TextSpan): Expression {
  if (isArithmetic(node) || node.kind === 'relation') {
    const children = getChildren(node);
    if (!children.some(isCollection)) return node;
    // In `ℝ - \{0\}`, the braces are a set after all.
    const [first] = children;
    if (node.kind === 'sum' && first?.kind === 'constant' && isNumberSetName(first.name))
      return node;
    const convert = node.kind === 'relation' ? convertNestedList : convertOperand;
    return mapChildren(node, (child) => convert(child, span));
  }
  if (node.kind === 'call') return reinterpretCall(node, span);
  return node.kind === 'tuple' || node.kind === 'list' || node.kind === 'keyword'
    ? mapChildren(node, convertSystem)
    : node;
}
