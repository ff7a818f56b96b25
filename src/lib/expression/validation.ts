import { flatMapArray } from '../../utils/flatMapArray';
import { findArityError, isNumericFunction } from './arity';
import type { CallNode, DefinitionNode, Expression } from './expression';
import { getFunctionDefinition } from './functionTable';
import {
  MAX_DEPTH,
  MAX_NODE_COUNT,
  MAX_SOURCE_LENGTH,
  TOO_DEEP_MESSAGE,
  TOO_LONG_MESSAGE,
  TOO_MANY_NODES_MESSAGE,
} from './limits';
import { ParseError, type TextSpan } from './parseError';
import { getChildren } from './path';
import { printSource } from './printSource';

export const NESTED_EQUATION_MESSAGE = 'An equation can only be at the top level';

/** Each ∇ multiplies the size of the derivatives that the formula stands for. */
const MAX_NABLA_DEPTH = 3;

const ARITHMETIC_KINDS: ReadonlySet<Expression['kind']> = new Set([
  'sum',
  'product',
  'quotient',
  'power',
  'transpose',
  'degrees',
  'percent',
  'quantity',
  'primedCall',
  'primedGroup',
  'nabla',
]);

/** A relation, or relations joined by commas or `or`. */
export function isRelational(node: Expression): boolean {
  return node.kind === 'relation' || node.kind === 'system' || node.kind === 'disjunction';
}

/** Whether `node` can be one part of a system or a disjunction. */
export function isCondition(node: Expression): boolean {
  if (node.kind === 'call') return getFunctionDefinition(node.name).isCondition === true;
  if (node.kind === 'constant') return node.name === 'True' || node.name === 'False';
  return node.kind === 'placeholder' || isRelational(node);
}

/** Whether the children of `node` are quantities, as opposed to relations, options or lists. */
export function isArithmetic(node: Expression): boolean {
  if (node.kind === 'call') return isNumericFunction(node.name);
  return ARITHMETIC_KINDS.has(node.kind);
}

/** Whether the children of `node` can be relations and strings. */
function acceptsAnyValue(node: Expression): boolean {
  return ['call', 'keyword', 'tuple', 'list'].includes(node.kind) && !isArithmetic(node);
}

function findChildError(parent: Expression, child: Expression): string | null {
  switch (child.kind) {
    case 'system':
      return parent.kind === 'system' || parent.kind === 'disjunction'
        ? null
        : NESTED_EQUATION_MESSAGE;
    case 'relation':
    case 'disjunction':
      // The commas of a system would separate arguments.
      if (acceptsAnyValue(parent) && child.children.some(({ kind }) => kind === 'system')) {
        return 'Inside a function, write And(…) for conditions that hold together';
      }
      return acceptsAnyValue(parent) || parent.kind === 'system' || parent.kind === 'disjunction'
        ? null
        : NESTED_EQUATION_MESSAGE;
    case 'definition':
      return 'A definition needs a line of its own';
    case 'keyword':
      return parent.kind === 'call' ? null : `The option ${child.name} belongs in a function`;
    case 'string':
      return acceptsAnyValue(parent) ? null : 'Quoted text can only be an option of a function';
    case 'tuple':
    case 'list':
      return isArithmetic(parent)
        ? 'A list can’t be used in arithmetic. For a vector, write Matrix([1, 2])'
        : null;
    default:
      return null;
  }
}

function findCallError({ name, children }: CallNode): string | null {
  const keywordIndex = children.findIndex((child) => child.kind === 'keyword');
  if (keywordIndex === -1) return findArityError(name, children.length);
  if (keywordIndex === 0 || children.slice(keywordIndex).some(({ kind }) => kind !== 'keyword')) {
    return `The options of ${name} go after its other arguments`;
  }
  return findArityError(name, keywordIndex);
}

function findDefinitionError({ children: [head, value] }: DefinitionNode): string | null {
  if (head.kind === 'constant' || head.kind === 'call') {
    return `${head.name} already has a meaning. Give the definition another name`;
  }
  if (isRelational(value)) return 'Write a value after :=, not an equation';
  const parts = head.kind === 'undefinedCall' ? head.children : [head];
  if (parts.some(({ kind }) => kind !== 'symbol' && kind !== 'placeholder')) {
    return 'Write a name before :=, such as a, or a function of variables, such as f(x)';
  }
  const names = parts.flatMap((part) => (part.kind === 'symbol' ? [part.name] : []));
  return new Set(names).size < names.length ? 'Give each variable its own letter' : null;
}

function getNablaDepth(node: Expression): number {
  const innerDepth = getChildren(node).reduce(
    (depth, child) => Math.max(depth, getNablaDepth(child)),
    0,
  );
  return innerDepth + Number(node.kind === 'nabla');
}

/** Checks `node` against its direct children only. Returns a message for the user, or null. */
export function findNodeError(node: Expression): string | null {
  const definitionError = node.kind === 'definition' ? findDefinitionError(node) : null;
  if (definitionError) return definitionError;
  const children = getChildren(node);
  for (const child of children) {
    const error = findChildError(node, child);
    if (error) return error;
  }
  if (node.kind === 'call') return findCallError(node);
  if (node.kind === 'nabla' && getNablaDepth(node) > MAX_NABLA_DEPTH) {
    return `∇ can be applied at most ${MAX_NABLA_DEPTH} times over`;
  }
  if (node.kind === 'undefinedCall' && children.length === 0) {
    return `${node.name} takes at least one argument`;
  }
  if ((node.kind === 'system' || node.kind === 'disjunction') && !children.every(isCondition)) {
    return 'Each part must be an equation or an inequality';
  }
  return null;
}

/** Checks the depth and the node count, without recursing past the depth limit. */
export function findSizeError(root: Expression): string | null {
  let level: readonly Expression[] = [root];
  let nodeCount = 1;
  for (let depth = 1; level.length > 0; depth++) {
    if (depth > MAX_DEPTH) return TOO_DEEP_MESSAGE;
    // Counted before it is listed: subtrees can be shared, so a level can be far past the limit.
    for (const node of level) nodeCount += getChildren(node).length;
    if (nodeCount > MAX_NODE_COUNT) return TOO_MANY_NODES_MESSAGE;
    level = flatMapArray(level, getChildren);
  }
  return null;
}

/** Throws a ParseError at `span` if the tree is too deep or has too many nodes. */
export function checkTreeSize(root: Expression, span: TextSpan): void {
  const error = findSizeError(root);
  if (error) throw new ParseError(error, span);
}

function findStructureError(node: Expression): string | null {
  let error = findNodeError(node);
  for (const child of getChildren(node)) error ??= findStructureError(child);
  return error;
}

/** Why `root` cannot be a formula, in the user's words, or null if it can. */
export function findTreeError(root: Expression): string | null {
  if (root.kind === 'keyword' || root.kind === 'string') return 'This is an option, not a formula';
  return (
    findSizeError(root) ??
    findStructureError(root) ??
    (printSource(root).length > MAX_SOURCE_LENGTH ? TOO_LONG_MESSAGE : null)
  );
}
