import type { Expression, RelationOperator, Sign } from '../expression/expression';
import { getChildren, getNode, type Path } from '../expression/path';
import { getOperandSpan, type Selection } from './selection';

/** The operator of the node at `path` that precedes its child `index`. */
export interface OperatorPosition {
  readonly path: Path;
  readonly index: number;
}

export type Operator = Sign | RelationOperator | '*' | '/' | '^';

/** Returns null if there is no operator at `position`, as before a positive first term. */
export function getOperator(root: Expression, { path, index }: OperatorPosition): Operator | null {
  const node = getNode(root, path);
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

/** The operators between the parts of the selection, in reading order. */
export function listSelectedOperators(root: Expression, selection: Selection): OperatorPosition[] {
  const { path, range } = selection;
  return getChildren(getNode(root, path))
    .map((_, index) => ({ path, index }))
    .slice(range?.start, range?.end)
    .filter((position) => getOperator(root, position) !== null);
}

/**
 * The operator that a selection stands for: its only one, or for a term or factor with none, the
 * one before it. This reaches the operators that have no glyph to tap, as in `2x` and `x²`.
 */
export function findSelectedOperator(
  root: Expression,
  selection: Selection,
): OperatorPosition | null {
  const [firstOperator] = listSelectedOperators(root, selection);
  if (firstOperator) return firstOperator;
  const span = getOperandSpan(root, selection);
  const position = span && { path: span.path, index: span.start };
  return position && getOperator(root, position) !== null ? position : null;
}
