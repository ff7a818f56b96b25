import type { Expression } from '../expression/expression';
import { listPlusMinusBranches } from '../expression/plusMinus';
import { printPython } from '../expression/printPython';
import { isCondition } from '../expression/validation';
import { listRestrictions } from '../operations/restrictions';
import { listAlternatives } from '../operations/statements';
import type { Comparison, Statement, Value } from './checkProtocol';
import { UNIVERSAL_SET_NAMES } from './setNotation';

const UNIVERSAL_CONSTANTS = ['True', ...UNIVERSAL_SET_NAMES];

/** Whether `node` is true or false, as opposed to having a value. */
export function isStatement(node: Expression): boolean {
  const isEmpty = node.kind === 'constant' && node.name === 'EmptySet';
  return isCondition(node) || isEmpty || isAlwaysTrue(node);
}

export function createValues(node: Expression): Value[] {
  return listPlusMinusBranches(node).map((branch) => ({
    expression: printPython(branch),
    restrictions: listRestrictions(branch).flatMap(listComparisons),
  }));
}

/** Returns null if `node` is not made of comparisons. */
export function createStatement(node: Expression): Statement | null {
  const alternatives = listPlusMinusBranches(node)
    .flatMap(listAlternatives)
    .filter((parts) => !parts.some((part) => part.kind === 'constant' && part.name === 'False'));
  if (!alternatives.flat().every((part) => part.kind === 'relation' || isAlwaysTrue(part))) {
    return null;
  }
  return alternatives.map((parts) => ({
    comparisons: parts.flatMap(listComparisons),
    restrictions: parts.flatMap(listRestrictions).flatMap(listComparisons),
  }));
}

/** Whether `node` is an answer such as "every real number". */
function isAlwaysTrue(node: Expression): boolean {
  return node.kind === 'constant' && UNIVERSAL_CONSTANTS.includes(node.name);
}

/** A chain gives one comparison per operator. */
function listComparisons(node: Expression): Comparison[] {
  if (node.kind !== 'relation') return [];
  const sides = node.children.map((side) => printPython(side));
  return node.operators.flatMap((operator, index) => {
    const [left, right] = sides.slice(index, index + 2);
    return left === undefined || right === undefined ? [] : [{ left, operator, right }];
  });
}
