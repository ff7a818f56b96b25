import { getOperatorBefore } from '../edits/operators';
import { areExpressionsEqual, getStructuralHash } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { alignKeys, type Alignment, type IndexPair } from './diffAlignment';
import { createNotationMark, createOperatorMark, type DiffMark } from './diffMarks';
import { alignEntries } from './diffMatrix';
import { isInfix, listChildNodes, type DiffNode, type NodeMatch, type TreeDiff } from './diffNode';
import { diffSingleOperator } from './diffOperators';

/** The kinds that read as one new thing once none of their children is left. */
const ARITHMETIC_KINDS: ReadonlySet<string> = new Set(['sum', 'product', 'quotient', 'power']);

/** Compares two trees by structural hash, and marks the smallest parts that explain the change. */
export function diffTrees(previous: Expression, next: Expression): TreeDiff {
  return diffNodes({ expression: previous, path: '' }, { expression: next, path: '' }, false);
}

function createMatch(previous: DiffNode, next: DiffNode, isIdentical: boolean): NodeMatch {
  return { previousPath: previous.path, nextPath: next.path, isIdentical };
}

function diffNodes(previous: DiffNode, next: DiffNode, hasInfixParent: boolean): TreeDiff {
  const isIdentical =
    getStructuralHash(previous.expression) === getStructuralHash(next.expression) &&
    areExpressionsEqual(previous.expression, next.expression);
  if (isIdentical) return { removed: [], added: [], matches: [createMatch(previous, next, true)] };

  return (
    (hasInfixParent ? null : diffSingleOperator(previous, next)) ??
    diffWrapping(previous, next) ??
    diffChildren(previous, next) ?? {
      removed: [previous.path],
      added: [next.path],
      matches: [createMatch(previous, next, false)],
    }
  );
}

/** The marks of child `index` of `parent` and of the operator before it. */
function markChild(parent: DiffNode, child: DiffNode, index: number): DiffMark[] {
  const hasOperator = getOperatorBefore(parent.expression, index) !== null;
  return hasOperator ? [createOperatorMark(parent.path, index), child.path] : [child.path];
}

/** If `inner` is a child of `outer`, that child and the marks of the rest of `outer`. */
function findWrapper(outer: DiffNode, inner: DiffNode): [DiffNode, DiffMark[]] | null {
  const children = listChildNodes(outer);
  const hash = getStructuralHash(inner.expression);
  const innerIndex = children.findIndex(({ expression }) => getStructuralHash(expression) === hash);
  const innerChild = children[innerIndex];
  // The same number in a later position is a coincidence: the 0 of `x = 0` after `0`.
  if (!innerChild || (inner.expression.kind === 'number' && innerIndex > 0)) return null;

  const marks = children
    .flatMap((child, index) => markChild(outer, child, index))
    .filter((mark) => mark !== innerChild.path);
  return [
    innerChild,
    isInfix(outer.expression) ? marks : [createNotationMark(outer.path), ...marks],
  ];
}

/** The diff if one node is a child of the other: `x` and `sqrt(x)`, or `x` and `x + 9`. */
function diffWrapping(previous: DiffNode, next: DiffNode): TreeDiff | null {
  const [wrapped, added] = findWrapper(next, previous) ?? [];
  if (wrapped && added)
    return { removed: [], added, matches: [createMatch(previous, wrapped, true)] };
  const [unwrapped, removed] = findWrapper(previous, next) ?? [];
  if (!unwrapped || !removed) return null;
  return { removed, added: [], matches: [createMatch(unwrapped, next, true)] };
}

function getName(node: Expression): string | null {
  return 'name' in node ? node.name : null;
}

function getShape(node: Expression): string | null {
  if (node.kind === 'array') return node.shape.join();
  return node.kind === 'quotient' || node.kind === 'power' ? node.kind : null;
}

/** Children of a fixed shape align by position, and all others by hash. */
function alignChildren(previous: Expression, next: Expression): Alignment {
  if (previous.kind === 'matrix' && next.kind === 'matrix') {
    return { aligned: alignEntries(previous, next), moved: [] };
  }
  const shape = getShape(previous);
  if (shape !== null && shape === getShape(next)) {
    return { aligned: getChildren(next).map((_, index): IndexPair => [index, index]), moved: [] };
  }
  return alignKeys(
    getChildren(previous).map(getStructuralHash),
    getChildren(next).map(getStructuralHash),
  );
}

function markUnaligned(
  parent: DiffNode,
  children: readonly DiffNode[],
  alignedIndexes: readonly number[],
): DiffMark[] {
  const aligned = new Set(alignedIndexes);
  return children.flatMap((child, index) =>
    aligned.has(index) ? [] : markChild(parent, child, index),
  );
}

/** The diff of two compound nodes of one kind, or null if replacing the whole reads better. */
function diffChildren(previous: DiffNode, next: DiffNode): TreeDiff | null {
  const { kind } = next.expression;
  if (kind !== previous.expression.kind || !('children' in next.expression)) return null;

  const previousChildren = listChildNodes(previous);
  const nextChildren = listChildNodes(next);
  const { aligned, moved } = alignChildren(previous.expression, next.expression);
  const removed = markUnaligned(
    previous,
    previousChildren,
    aligned.map(([index]) => index),
  );
  const added = markUnaligned(
    next,
    nextChildren,
    aligned.map(([, index]) => index),
  );
  const matches = [createMatch(previous, next, false)];

  for (const [previousIndex, nextIndex] of aligned) {
    const previousChild = previousChildren[previousIndex];
    const nextChild = nextChildren[nextIndex];
    if (!previousChild || !nextChild) continue;
    const previousOperator = getOperatorBefore(previous.expression, previousIndex);
    const nextOperator = getOperatorBefore(next.expression, nextIndex);
    if (previousOperator !== nextOperator) {
      if (previousOperator) removed.push(createOperatorMark(previous.path, previousIndex));
      if (nextOperator) added.push(createOperatorMark(next.path, nextIndex));
    }
    const childDiff = diffNodes(previousChild, nextChild, isInfix(next.expression));
    removed.push(...childDiff.removed);
    added.push(...childDiff.added);
    matches.push(...childDiff.matches);
  }
  for (const [previousIndex, nextIndex] of moved) {
    const previousChild = previousChildren[previousIndex];
    const nextChild = nextChildren[nextIndex];
    if (previousChild && nextChild) matches.push(createMatch(previousChild, nextChild, true));
  }

  const isRenamed = getName(previous.expression) !== getName(next.expression);
  const hasIdenticalPart = matches.some((match) => match.isIdentical);
  if (!hasIdenticalPart && (isRenamed || ARITHMETIC_KINDS.has(kind))) return null;
  if (isRenamed || (removed.length === 0 && added.length === 0)) {
    removed.push(createNotationMark(previous.path));
    added.push(createNotationMark(next.path));
  }
  return { removed, added, matches };
}
