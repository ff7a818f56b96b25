import { createCall, createConstant } from '../expression/builders';
import type { CallNode, Expression, RelationOperator } from '../expression/expression';
import { mapChildren } from '../expression/path';
import { printSource } from '../expression/printSource';
import { listFreeSymbols } from '../expression/symbols';
import { createComparison, isCallOf, removeGroups } from '../operations/nodes';
import { OperationError } from '../operations/operationError';
import { countAlternatives, MAX_ALTERNATIVE_COUNT } from '../operations/statements';
import { substituteExpression } from '../operations/substitution';

export const UNIVERSAL_SET_NAMES = ['Reals', 'Complexes', 'UniversalSet'];
const SET_CALL_NAMES = [
  ...['Interval', 'FiniteSet', 'ConditionSet'],
  ...['Union', 'Intersection', 'Complement'],
];
const TRUE = createConstant('True');
const EMPTY_SET = createConstant('EmptySet');

function isConstantOf(node: Expression | undefined, names: readonly string[]): boolean {
  return node?.kind === 'constant' && names.includes(node.name);
}

export function isSet(node: Expression): boolean {
  if (node.kind === 'sum') return node.children.every(isSet);
  return isCallOf(node, SET_CALL_NAMES) || isConstantOf(node, [...UNIVERSAL_SET_NAMES, 'EmptySet']);
}

function joinAll(children: readonly Expression[]): Expression {
  return children.length > 0 ? { kind: 'system', children } : TRUE;
}

function joinAny(children: readonly Expression[]): Expression {
  return children.length > 0 ? { kind: 'disjunction', children } : EMPTY_SET;
}

/** `(x, y) = (1, 2)` is one equation for each coordinate. */
function equateCoordinates(left: Expression, right: Expression): Expression {
  if (left.kind !== 'tuple' || right.kind !== 'tuple') return createComparison(left, '=', right);
  if (left.children.length !== right.children.length) return EMPTY_SET;
  return joinAll(
    left.children.map((item, index) => createComparison(item, '=', right.children[index] ?? item)),
  );
}

function describeInterval(element: Expression, { children }: CallNode): Expression | null {
  const [lower, upper, isLowerOpen, isUpperOpen] = children;
  if (!lower || !upper) return null;
  const [lowerText, upperText] = [lower, upper].map((end) => printSource(removeGroups(end)));
  if (lowerText === 'oo' || upperText === '-oo') return EMPTY_SET;
  const getOperator = (flag?: Expression): RelationOperator =>
    isConstantOf(flag, ['True']) ? '<' : '<=';
  return joinAll([
    ...(lowerText === '-oo' ? [] : [createComparison(lower, getOperator(isLowerOpen), element)]),
    ...(upperText === 'oo' ? [] : [createComparison(element, getOperator(isUpperOpen), upper)]),
  ]);
}

function describeComplement(element: Expression, sets: readonly Expression[]): Expression | null {
  const [whole, removed] = sets;
  if (!whole || removed?.kind !== 'call' || removed.name !== 'FiniteSet') return null;
  const exclusions = removed.children.map((value) => createComparison(element, '!=', value));
  return joinAll([describeMembership(element, whole), ...exclusions]);
}

/** Returns null if an integral or the like in the condition would capture a variable of `element`. */
function describeConditionSet(element: Expression, { children }: CallNode): Expression | null {
  const [variable, condition, ...baseSets] = children;
  if (!variable || !condition) return null;
  try {
    const instance = expandSetNotation(substituteExpression(condition, variable, element));
    return joinAll([instance, ...baseSets.map((set) => describeMembership(element, set))]);
  } catch (error) {
    if (error instanceof OperationError) return null;
    throw error;
  }
}

function describeCall(element: Expression, set: CallNode): Expression | null {
  const describePart = (part: Expression): Expression => describeMembership(element, part);
  switch (set.name) {
    case 'Interval':
      return describeInterval(element, set);
    case 'FiniteSet':
      return joinAny(set.children.map((value) => equateCoordinates(element, value)));
    case 'Union':
      return joinAny(set.children.map(describePart));
    case 'Intersection':
      return joinAll(set.children.map(describePart));
    case 'Complement':
      return describeComplement(element, set.children);
    case 'ConditionSet':
      return describeConditionSet(element, set);
    default:
      return null;
  }
}

/** Relations that say that `element` is in `set`, or a `Contains` call if there are none. */
export function describeMembership(element: Expression, set: Expression): Expression {
  if (isConstantOf(set, UNIVERSAL_SET_NAMES)) return TRUE;
  if (isConstantOf(set, ['EmptySet'])) return set;
  const isDifference = set.kind === 'sum' && set.signs.join('') === '+-';
  const description = isDifference
    ? describeComplement(element, set.children)
    : set.kind === 'call' && describeCall(element, set);
  return description || createCall('Contains', [element, set]);
}

/** Writes `x ∈ [1, 2)`, `x = {1, 2}`, `(x, y) = (1, 2)`, `And` and `Or` as plain relations. */
export function expandSetNotation(node: Expression): Expression {
  if (node.kind === 'system' || node.kind === 'disjunction') {
    return mapChildren(node, expandSetNotation);
  }
  if (node.kind !== 'call' && node.kind !== 'relation') return node;
  const [left, right] = node.children;
  if (!left || !right) return node;
  if (isCallOf(node, ['And'])) return joinAll(node.children.map(expandSetNotation));
  if (isCallOf(node, ['Or'])) return joinAny(node.children.map(expandSetNotation));
  if (isCallOf(node, ['Contains'])) return describeMembership(left, right);
  if (node.kind !== 'relation' || node.operators.join() !== '=') return node;
  const isMembership = isSet(right) && listFreeSymbols(left).length > 0;
  return isMembership ? describeMembership(left, right) : equateCoordinates(left, right);
}

/** Whether `listAlternatives` would take too long on `line`, with its sets as relations. */
export function hasTooManyAlternatives(line: Expression): boolean {
  return countAlternatives(expandSetNotation(line)) > MAX_ALTERNATIVE_COUNT;
}
