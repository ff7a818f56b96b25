import type { Selection } from '../edits/selection';
import { createConstant } from '../expression/builders';
import type { Expression, RelationNode } from '../expression/expression';
import { getChildren, getNode, getParentPath, mapChildren, type Path } from '../expression/path';
import { isRelational } from '../expression/validation';
import { getSelection, type OperationTarget } from './operation';

export function listRelations(node: Expression): RelationNode[] {
  if (node.kind === 'relation') return [node];
  return isRelational(node) ? getChildren(node).flatMap(listRelations) : [];
}

export function mapRelations(
  node: Expression,
  mapRelation: (relation: RelationNode) => Expression,
): Expression {
  if (node.kind === 'relation') return mapRelation(node);
  return isRelational(node) ? mapChildren(node, (part) => mapRelations(part, mapRelation)) : node;
}

/** Whether `node` is one relation, all of whose operators are `=`. */
export function isEquation(node: Expression): boolean {
  return node.kind === 'relation' && node.operators.every((operator) => operator === '=');
}

/** The innermost relation, system or disjunction around the selection. Null if there is none. */
export function findEnclosingStatement(target: OperationTarget): Selection | null {
  if (!isRelational(target.root)) return null;
  let statementPath: Path = '';
  let path: Path | null = getSelection(target).path;
  // A relation inside a call, such as a condition of Piecewise, is not a statement of the formula.
  for (; path !== null && path !== ''; path = getParentPath(path)) {
    const parent = getNode(target.root, getParentPath(path) ?? '');
    if (!isRelational(parent)) statementPath = '';
    else if (statementPath === '' && isRelational(getNode(target.root, path))) statementPath = path;
  }
  return { path: statementPath };
}

/** Each `or` inside an `and` multiplies the alternatives, and each is solved on its own. */
export const MAX_ALTERNATIVE_COUNT = 256;

/** The length of `listAlternatives(node)`, which can be too long to list. */
export function countAlternatives(node: Expression): number {
  if (node.kind !== 'disjunction' && node.kind !== 'system') return 1;
  const counts = node.children.map(countAlternatives);
  return counts.reduce((total, count) => (node.kind === 'system' ? total * count : total + count));
}

/** Whether `node` has an `or` inside an `and`. */
export function isNestedStatement(node: Expression): boolean {
  if (node.kind === 'disjunction') return node.children.some(isNestedStatement);
  return node.kind === 'system' && node.children.some((part) => countAlternatives(part) > 1);
}

/** The branches of the `or` that `node` amounts to, each a list of relations that hold together. */
export function listAlternatives(node: Expression): Expression[][] {
  if (node.kind === 'constant' && node.name === 'EmptySet') return [];
  if (node.kind === 'disjunction') return node.children.flatMap(listAlternatives);
  if (node.kind !== 'system') return [[node]];
  return node.children
    .map(listAlternatives)
    .reduce((heads, tails) => heads.flatMap((head) => tails.map((tail) => [...head, ...tail])));
}

/** Flattens nested systems and disjunctions. An `EmptySet` among them stands for no solution. */
export function flattenStatement(node: Expression): Expression {
  const branches = listAlternatives(node).map((children): Expression => {
    const [first] = children;
    return first && children.length === 1 ? first : { kind: 'system', children };
  });
  if (branches.length > 1) return { kind: 'disjunction', children: branches };
  return branches[0] ?? createConstant('EmptySet');
}
