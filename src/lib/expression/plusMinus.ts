import { createSum } from './builders';
import type { Expression, Sign } from './expression';
import { hasNode, mapChildren } from './path';

const UPPER_SIGNS: Record<Sign, Sign> = { '+': '+', '-': '-', '±': '+', '∓': '-' };
const LOWER_SIGNS: Record<Sign, Sign> = { '+': '+', '-': '-', '±': '-', '∓': '+' };

function isPlusMinusSum(node: Expression): boolean {
  return node.kind === 'sum' && node.signs.some((sign) => sign === '±' || sign === '∓');
}

export function hasPlusMinus(root: Expression): boolean {
  return hasNode(root, isPlusMinusSum);
}

function selectBranch(node: Expression, branchSigns: Record<Sign, Sign>): Expression {
  const branch = mapChildren(node, (child) => selectBranch(child, branchSigns));
  if (branch.kind !== 'sum' || !isPlusMinusSum(branch)) return branch;
  const signs = branch.signs.map((sign) => branchSigns[sign]);
  return createSum(signs, branch.children);
}

/** The formula with every upper sign, then with every lower sign: all `±` are correlated. */
export function getPlusMinusBranches(root: Expression): [Expression, Expression] {
  return [selectBranch(root, UPPER_SIGNS), selectBranch(root, LOWER_SIGNS)];
}

/** Both branches of a formula with `±`, or else the formula alone. */
export function listPlusMinusBranches(root: Expression): Expression[] {
  return hasPlusMinus(root) ? getPlusMinusBranches(root) : [root];
}
