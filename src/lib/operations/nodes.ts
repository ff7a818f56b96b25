import { createNumber, createRelation } from '../expression/builders';
import type { Expression, RelationOperator } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { hasNode } from '../expression/path';

export const ZERO = createNumber(0);
export const ONE = createNumber(1);

export function createList(children: readonly Expression[]): Expression {
  return { kind: 'list', children };
}

export function createComparison(
  left: Expression,
  operator: RelationOperator,
  right: Expression = ZERO,
): Expression {
  return createRelation([operator], [left, right]);
}

export function removeGroups(node: Expression): Expression {
  return node.kind === 'group' ? removeGroups(node.children[0]) : node;
}

export function isCallOf(node: Expression, names: readonly string[]): boolean {
  return node.kind === 'call' && names.includes(node.name);
}

export function hasCallOf(root: Expression, names: readonly string[]): boolean {
  return hasNode(root, (node) => isCallOf(node, names));
}

/** The value of a signed number or of a fraction of such numbers, and null for any other node. */
export function getLiteralValue(node: Expression): number | null {
  switch (node.kind) {
    case 'number':
    case 'approximation':
      return Number(node.text);
    case 'mixedNumber':
      return Number(node.whole) + Number(node.numerator) / Number(node.denominator);
    case 'percent':
    case 'repeatingDecimal':
      return getLiteralValue(expandNotation(node));
    case 'group':
      return getLiteralValue(node.children[0]);
    case 'sum': {
      const [term] = node.children;
      const isNegation = term && node.children.length === 1 && node.signs[0] === '-';
      const value = isNegation ? getLiteralValue(term) : null;
      return value === null ? null : -value;
    }
    case 'quotient': {
      const numerator = getLiteralValue(node.children[0]);
      const denominator = getLiteralValue(node.children[1]);
      return numerator === null || !denominator ? null : numerator / denominator;
    }
    default:
      return null;
  }
}
