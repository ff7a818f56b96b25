import type { Expression } from '../expression/expression';
import { getChildPath, getChildren, type Path } from '../expression/path';
import type { DiffMark } from './diffMarks';

/** A node with its position in one of the two compared trees. */
export interface DiffNode {
  readonly expression: Expression;
  readonly path: Path;
}

/** A node and its counterpart in the other tree. If `isIdentical`, so do all of their descendants. */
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
