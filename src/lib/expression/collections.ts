import type { CallNode, Expression } from './expression';
import { isCondition } from './validation';

const SET_FUNCTION_PATTERN = /^(Union|Intersection|Complement|SymmetricDifference|ProductSet)$/;

export function isFiniteSet(node: Expression): node is CallNode & { name: 'FiniteSet' } {
  return node.kind === 'call' && node.name === 'FiniteSet';
}

export function isSetOperation(node: Expression): boolean {
  return node.kind === 'call' && SET_FUNCTION_PATTERN.test(node.name);
}

export function takesSet(name: string, argumentIndex: number): boolean {
  return SET_FUNCTION_PATTERN.test(name) || (name === 'Contains' && argumentIndex === 1);
}

/** Whether child `index` of `parent` stands beside a set operator, where a pair is an interval. */
export function isSetOperand(parent: Expression, index: number): boolean {
  if (parent.kind !== 'call' || !takesSet(parent.name, index)) return false;
  const isVariadic = /^(Union|Intersection|ProductSet)$/.test(parent.name);
  const isInfix = isVariadic ? parent.children.length >= 2 : parent.children.length === 2;
  return isInfix && parent.children.every(({ kind }) => kind !== 'keyword');
}

export function isPair(node: Expression): boolean {
  return (node.kind === 'tuple' || node.kind === 'list') && node.children.length === 2;
}

export function isNestedList(node: Expression): boolean {
  const rows = node.kind === 'list' ? node.children : [];
  return rows.length > 0 && rows.every(({ kind }) => kind === 'list');
}

/** `(x = 1, y = 2)` and `{x = 1, y = 2}` are systems where a system can stand. */
export function convertToSystem(node: Expression): Expression {
  const parts = node.kind === 'tuple' || isFiniteSet(node) ? node.children : [];
  const isSystem =
    parts.length > 1 && parts.every(isCondition) && parts.some((part) => 'children' in part);
  return isSystem ? { kind: 'system', children: parts } : node;
}
