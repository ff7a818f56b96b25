import type { Expression } from './expression';
import { getChildren } from './path';

/** Everything that distinguishes a node from another of its kind, apart from its children. */
function getNodeAttributes(node: Expression): string {
  switch (node.kind) {
    case 'number':
    case 'typedSign':
      return node.text;
    case 'string':
      return node.value;
    case 'symbol':
    case 'constant':
    case 'call':
    case 'undefinedCall':
    case 'keyword':
      return node.name;
    case 'quantity':
      return node.unit;
    case 'sum':
      return node.signs.join();
    case 'relation':
      return node.operators.join();
    case 'matrix':
      return [node.rowCount, node.columnCount, node.barIndex].join();
    case 'array':
      return node.shape.join();
    case 'mixedNumber':
      return [node.whole, node.numerator, node.denominator].join();
    case 'repeatingDecimal':
      return `${node.prefix},${node.period}`;
    case 'approximation':
      return `${node.text},${node.digitCount}`;
    case 'dependentVariable':
      return [node.name, node.mark?.style, node.mark?.order, ...node.variables].join();
    case 'primedCall':
      return [node.name, node.mark.style, node.mark.order].join();
    case 'nabla':
      return node.operator;
    case 'primedGroup':
      return `${node.variable},${node.order}`;
    case 'placeholder':
    case 'group':
    case 'product':
    case 'quotient':
    case 'power':
    case 'disjunction':
    case 'system':
    case 'definition':
    case 'tuple':
    case 'list':
    case 'transpose':
    case 'index':
    case 'degrees':
    case 'percent':
    case 'typedRow':
      return '';
  }
}

/** Structural equality: `a + b` and `b + a` differ. */
export function areExpressionsEqual(left: Expression, right: Expression): boolean {
  if (left === right) return true;
  if (left.kind !== right.kind || getNodeAttributes(left) !== getNodeAttributes(right))
    return false;
  const leftChildren = getChildren(left);
  const rightChildren = getChildren(right);
  return (
    leftChildren.length === rightChildren.length &&
    leftChildren.every((child, index) => {
      const rightChild = rightChildren[index];
      return rightChild !== undefined && areExpressionsEqual(child, rightChild);
    })
  );
}

/** Two independent 32-bit multiplicative hashes, so collisions are negligible at 10,000 nodes. */
function hashText(text: string): string {
  let first = 0x811c9dc5;
  let second = 0x9e3779b9;
  for (let index = 0; index < text.length; index++) {
    const code = text.charCodeAt(index);
    first = Math.imul(first ^ code, 0x01000193);
    second = Math.imul(second ^ code, 0x85ebca6b);
    second ^= second >>> 15;
  }
  return `${(first >>> 0).toString(36)}-${(second >>> 0).toString(36)}`;
}

const hashCache = new WeakMap<Expression, string>();

/** A short key that structurally equal trees share. */
export function getStructuralHash(node: Expression): string {
  let hash = hashCache.get(node);
  if (hash === undefined) {
    const childHashes = getChildren(node).map(getStructuralHash).join();
    hash = hashText(`${node.kind}:${getNodeAttributes(node)}(${childHashes})`);
    hashCache.set(node, hash);
  }
  return hash;
}
