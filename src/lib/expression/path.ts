import type { CompoundNode, Expression } from './expression';
import { dropRequiredGroups } from './precedence';

/** Child indexes from the root, joined by dots: `0.1.2`. The root's path is the empty string. */
export type Path = string;

const NO_CHILDREN: readonly Expression[] = [];

export function getChildren(node: Expression): readonly Expression[] {
  return 'children' in node ? node.children : NO_CHILDREN;
}

/**
 * Copies `node` with other children, dropping any group whose brackets become required. The caller
 * keeps the child count consistent with the node's signs, operators or shape.
 */
export function withChildren(node: Expression, children: readonly Expression[]): Expression {
  if (!('children' in node)) return node;
  return dropRequiredGroups({ ...node, children } as CompoundNode);
}

/** Applies `mapChild` to each child, and returns `node` itself if none of them changes. */
export function mapChildren(
  node: Expression,
  mapChild: (child: Expression, index: number) => Expression,
): Expression {
  const children = getChildren(node);
  const mappedChildren = children.map(mapChild);
  const isUnchanged = mappedChildren.every((child, index) => child === children[index]);
  return isUnchanged ? node : withChildren(node, mappedChildren);
}

/** Whether `predicate` holds for `root` or any of its descendants. */
export function hasNode(root: Expression, predicate: (node: Expression) => boolean): boolean {
  return predicate(root) || getChildren(root).some((child) => hasNode(child, predicate));
}

/** Every node of the tree, in pre-order. */
export function listNodes(root: Expression): Expression[] {
  const nodes: Expression[] = [];
  function visitNode(node: Expression): void {
    nodes.push(node);
    getChildren(node).forEach(visitNode);
  }
  visitNode(root);
  return nodes;
}

export function splitPath(path: Path): number[] {
  return path === '' ? [] : path.split('.').map(Number);
}

export function getChildPath(path: Path, index: number): Path {
  return path === '' ? String(index) : `${path}.${index}`;
}

export function getParentPath(path: Path): Path | null {
  return path === '' ? null : path.slice(0, Math.max(0, path.lastIndexOf('.')));
}

/** The node's index among its siblings. Throws for the root, which has none. */
export function getChildIndex(path: Path): number {
  if (path === '') throw new RangeError('getChildIndex: the root path has no child index');
  return Number(path.slice(path.lastIndexOf('.') + 1));
}

function getChild(node: Expression, index: number, path: Path): Expression {
  const child = getChildren(node)[index];
  if (!child) throw new RangeError(`path "${path}" not found in tree`);
  return child;
}

/** Throws a RangeError if `path` is not in the tree. */
export function getNode(root: Expression, path: Path): Expression {
  return splitPath(path).reduce((node, index) => getChild(node, index, path), root);
}

/** The parent of the node at `path`, and the node's index in it. Null for the root. */
export function findParent(
  root: Expression,
  path: Path,
): { parent: Expression; parentPath: Path; index: number } | null {
  const parentPath = getParentPath(path);
  if (parentPath === null) return null;
  return { parent: getNode(root, parentPath), parentPath, index: getChildIndex(path) };
}

/** Returns a tree that shares every subtree off `path` with `root`. Throws like `getNode`. */
export function replaceNode(root: Expression, path: Path, replacement: Expression): Expression {
  const indexes = splitPath(path);
  function replaceAt(node: Expression, depth: number): Expression {
    const index = indexes[depth];
    if (index === undefined) return replacement;
    const children = [...getChildren(node)];
    children[index] = replaceAt(getChild(node, index, path), depth + 1);
    return withChildren(node, children);
  }
  return replaceAt(root, 0);
}

/** Every path of the tree, in pre-order. */
export function listPaths(root: Expression): Path[] {
  const paths: Path[] = [];
  function visitNode(node: Expression, path: Path): void {
    paths.push(path);
    getChildren(node).forEach((child, index) => visitNode(child, getChildPath(path, index)));
  }
  visitNode(root, '');
  return paths;
}
