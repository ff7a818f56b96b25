import type { Expression } from '../expression/expression';
import {
  getChildIndex,
  getChildPath,
  getChildren,
  getNode,
  getParentPath,
  type Path,
} from '../expression/path';
import type { Selection } from './selection';

type Direction = 'next' | 'previous';

/** Whether the node only arranges the arguments of a call: `(x, 0, 1)`, `dir="+"`. */
function isArgumentSyntax(node: Expression, parent: Expression): boolean {
  const isArgumentTuple = node.kind === 'tuple' && parent.kind === 'call';
  return isArgumentTuple || node.kind === 'keyword' || node.kind === 'string';
}

/** Returns `path`, or its nearest ancestor if the node at `path` cannot be selected by itself. */
export function getSelectablePath(root: Expression, path: Path): Path {
  const parentPath = getParentPath(path);
  if (parentPath === null) return path;
  return isArgumentSyntax(getNode(root, path), getNode(root, parentPath))
    ? getSelectablePath(root, parentPath)
    : path;
}

function listSelectableChildren(node: Expression, path: Path): Path[] {
  return getChildren(node).flatMap((child, index) => {
    const childPath = getChildPath(path, index);
    return isArgumentSyntax(child, node) ? listSelectableChildren(child, childPath) : [childPath];
  });
}

/** Widens by one level. Returns null for the whole formula. */
export function getParentSelection(
  root: Expression,
  selection: Selection | null,
): Selection | null {
  if (!selection) return { path: '' };
  const parentPath = selection.range ? selection.path : getParentPath(selection.path);
  return parentPath === null ? null : { path: getSelectablePath(root, parentPath) };
}

/** Narrows to the first part. Returns null for a leaf. */
export function getChildSelection(root: Expression, selection: Selection | null): Selection | null {
  const { path, range } = selection ?? { path: '' };
  if (range) return { path: getChildPath(path, range.start) };
  const [childPath] = listSelectableChildren(getNode(root, path), path);
  if (childPath !== undefined) return { path: childPath };
  return selection ? null : { path };
}

/** The next sibling, or that of the nearest ancestor that has one. Returns null at the end. */
export function getNextSelection(root: Expression, selection: Selection | null): Selection | null {
  return getAdjacentSelection(root, selection, 'next');
}

/** The mirror image of `getNextSelection`. */
export function getPreviousSelection(
  root: Expression,
  selection: Selection | null,
): Selection | null {
  return getAdjacentSelection(root, selection, 'previous');
}

function getAdjacentSelection(
  root: Expression,
  selection: Selection | null,
  direction: Direction,
): Selection | null {
  if (!selection || (selection.path === '' && !selection.range)) {
    const childPaths = listSelectableChildren(root, '');
    return { path: childPaths.at(direction === 'next' ? 0 : -1) ?? '' };
  }
  const path = getEdgePath(selection, direction);
  const parent = getParentSelection(root, { path });
  if (!parent) return null;
  const siblingPaths = listSelectableChildren(getNode(root, parent.path), parent.path);
  const siblingPath = siblingPaths[siblingPaths.indexOf(path) + (direction === 'next' ? 1 : -1)];
  if (siblingPath !== undefined) return { path: siblingPath };
  return parent.path === '' ? null : getAdjacentSelection(root, parent, direction);
}

/** The selected node, or the outermost node of a range in `direction`. */
function getEdgePath({ path, range }: Selection, direction: Direction): Path {
  if (!range) return path;
  return getChildPath(path, direction === 'next' ? range.end - 1 : range.start);
}

function isWithinSelection(path: Path, selection: Selection): boolean {
  const parentPath = getParentPath(path);
  if (path === selection.path) return !selection.range;
  if (parentPath === null) return false;
  if (parentPath !== selection.path || !selection.range) {
    return isWithinSelection(parentPath, selection);
  }
  const index = getChildIndex(path);
  return index >= selection.range.start && index < selection.range.end;
}

/**
 * What a tap on the node at `path` selects. A repeated tap widens the selection, and after the
 * whole formula starts again at the node.
 */
export function getTappedSelection(
  root: Expression,
  selection: Selection | null,
  path: Path,
  previousTapPath: Path | null,
): Selection {
  if (!selection || !isWithinSelection(path, selection)) return { path };
  const isRepeatedTap = path === previousTapPath || path === selection.path;
  return (isRepeatedTap && getParentSelection(root, selection)) || { path };
}
