import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, type Path } from '../expression/path';
import type { DiffMark } from './diffMarks';

/** A node with its position in one of the two compared trees. */
export interface DiffNode {
  readonly expression: Expression;
  readonly path: Path;
}

/** Two nodes that take each other's place. If `isIdentical`, so do all of their descendants. */
export interface NodeMatch {
  readonly previousPath: Path;
  readonly nextPath: Path;
  readonly isIdentical: boolean;
}

export interface TreeDiff {
  /** Parts of the previous tree. */
  readonly removed: DiffMark[];
  /** Parts of the next tree. */
  readonly added: DiffMark[];
  readonly matches: NodeMatch[];
}

export function listChildNodes({ expression, path }: DiffNode): DiffNode[] {
  return getChildren(expression).map((child, index) => ({
    expression: child,
    path: getChildPath(path, index),
  }));
}

export function isInfix({ kind }: Expression): boolean {
  return ['sum', 'product', 'quotient', 'power', 'relation'].includes(kind);
}

/** The operator that `node` shows before its child `index`, or null if it shows none. */
export function getOperatorBefore(node: Expression, index: number): string | null {
  if (node.kind === 'sum') {
    const sign = node.signs[index] ?? null;
    return index === 0 && sign === '+' ? null : sign;
  }
  if (index === 0 || !isInfix(node)) return null;
  return node.kind === 'relation' ? (node.operators[index - 1] ?? null) : node.kind;
}
