import type { Expression, RelationNode } from '../expression/expression';
import { getChildPath, getChildren, splitPath, type Path } from '../expression/path';
import { isRelational } from '../expression/validation';
import { isSingleTermSum } from '../edits/operands';
import { getOperandSpan, type Selection } from '../edits/selection';

/** A selection on one side of a relation with two sides. */
export interface Crossing {
  readonly relation: RelationNode;
  readonly relationPath: Path;
  readonly sidePath: Path;
  readonly otherSidePath: Path;
  readonly direction: 'left' | 'right';
  /** How the selection takes part in its side. Null if it is nested too deeply to move. */
  readonly role: 'term' | 'factor' | 'divisor' | null;
}

/** Returns null unless `selection` is within a side of a top-level relation with two sides. */
export function findCrossing(root: Expression, selection: Selection): Crossing | null {
  const indexes = splitPath(selection.path);
  let node: Expression | undefined = root;
  let relationPath: Path = '';
  while (node && isRelational(node)) {
    const index = indexes.shift();
    if (index === undefined) return null;
    const child: Expression | undefined = getChildren(node)[index];
    const childPath = getChildPath(relationPath, index);
    if (node.kind === 'relation') {
      if (!child || node.children.length !== 2) return null;
      const isTerm = child.kind === 'sum' && getOperandSpan(root, selection)?.path === childPath;
      const isWholeSide = indexes.length === 0 && !selection.range;
      return {
        relation: node,
        relationPath,
        sidePath: childPath,
        otherSidePath: getChildPath(relationPath, 1 - index),
        direction: index === 0 ? 'right' : 'left',
        role: isTerm || isWholeSide ? 'term' : getFactorRole(child, indexes, selection),
      };
    }
    [node, relationPath] = [child, childPath];
  }
  return null;
}

/** Follows `indexes` down from `side` through the nodes that only multiply and divide. */
function getFactorRole(
  side: Expression,
  indexes: readonly number[],
  selection: Selection,
): 'factor' | 'divisor' | null {
  let node: Expression | undefined = side;
  let isDivisor = false;
  for (const index of indexes) {
    if (!node || !isMultiplicative(node)) return null;
    if (node.kind === 'quotient' && index === 1) isDivisor = !isDivisor;
    node = getChildren(node)[index];
  }
  if (selection.range && node?.kind !== 'product') return null;
  return isDivisor ? 'divisor' : 'factor';
}

function isMultiplicative(node: Expression): boolean {
  return ['product', 'quotient', 'group'].includes(node.kind) || isSingleTermSum(node);
}
