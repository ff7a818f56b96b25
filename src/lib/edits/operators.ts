import type { Expression, RelationOperator, Sign } from '../expression/expression';
import { getChildIndex, getChildren, getNode, getParentPath, type Path } from '../expression/path';
import type { Selection } from './selection';

/** The operator of the node at `path` that precedes its child `index`. */
export interface OperatorPosition {
  readonly path: Path;
  readonly index: number;
}

export type Operator = Sign | RelationOperator | '*' | '/' | '^';

/** Returns null if there is no operator at `position`, as before a positive first term. */
export function getOperator(root: Expression, { path, index }: OperatorPosition): Operator | null {
  return getOperatorBefore(getNode(root, path), index);
}

/** The operator that `node` has before its child `index`, or null if it has none. */
export function getOperatorBefore(node: Expression, index: number): Operator | null {
  if (index >= getChildren(node).length) return null;
  if (index === 0) {
    const leadingSign = node.kind === 'sum' ? node.signs[0] : undefined;
    return leadingSign === undefined || leadingSign === '+' ? null : leadingSign;
  }
  switch (node.kind) {
    case 'sum':
      return node.signs[index] ?? null;
    case 'relation':
      return node.operators[index - 1] ?? null;
    case 'product':
      return '*';
    case 'quotient':
      return '/';
    case 'power':
      return '^';
    default:
      return null;
  }
}

/** The operator directly left of the selection, or the fraction bar above it. */
export function findPrecedingOperator(
  root: Expression,
  { path, range }: Selection,
): OperatorPosition | null {
  const parentPath = range ? path : getParentPath(path);
  if (parentPath === null) return null;
  const position = { path: parentPath, index: range?.start ?? getChildIndex(path) };
  return getOperator(root, position) === null ? null : position;
}

/** A product or power in or before the selection. These have no glyph to tap. */
export function findInvisibleOperator(
  root: Expression,
  selection: Selection,
): OperatorPosition | null {
  const innerPosition = { path: selection.path, index: (selection.range?.start ?? 0) + 1 };
  const invisiblePosition = [innerPosition, findPrecedingOperator(root, selection)].find(
    (position) => {
      const operator = position && getOperator(root, position);
      return operator === '*' || operator === '^';
    },
  );
  return invisiblePosition ?? null;
}
