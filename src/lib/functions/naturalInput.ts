/** Converts what people write in a field into the object that SymPy expects there. */
import {
  createCall,
  createConstant,
  createNegation,
  createProduct,
  createTuple,
} from '../expression/builders';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { getChildren, listNodes, mapChildren } from '../expression/path';
import { createInterval } from '../input/grammar/infix';
import { createComparison, isCallOf, removeGroups } from '../operations/nodes';
import { OperationError } from '../operations/operationError';
import { isEquation } from '../operations/statements';

const INFINITY = createConstant('oo');

function isSequence({ kind }: Expression): boolean {
  return kind === 'list' || kind === 'tuple';
}

/** Reads `[0, 1, 0]` and `(0, 1, 0)` as a vector, and a sequence of sequences as rows. */
export function convertToMatrix(node: Expression, orientation: 'row' | 'column'): Expression {
  const items = isSequence(removeGroups(node)) ? getChildren(removeGroups(node)) : [];
  if (items.length === 0) return node;
  if (items.some(isSequence)) return createCall('Matrix', [removeGroups(node)]);
  const [rowCount, columnCount] = orientation === 'row' ? [1, items.length] : [items.length, 1];
  return { kind: 'matrix', rowCount, columnCount, children: items };
}

/** Reads `[0, 2]`, `(0, 2)`, `0 <= x < 2` and `x > 0` as intervals of one of `variables`. */
export function convertToSet(node: Expression, variables: readonly string[]): Expression {
  if (isSequence(node) && getChildren(node).length === 2) {
    return createInterval(getChildren(node), node.kind === 'tuple', node.kind === 'tuple');
  }
  if (node.kind !== 'relation') return node;
  const isDescending = node.operators.every((operator) => ['>', '>='].includes(operator));
  if (!isDescending && !node.operators.every((operator) => ['<', '<='].includes(operator))) {
    return node;
  }
  const sides = isDescending ? [...node.children].reverse() : node.children;
  const operators = isDescending ? [...node.operators].reverse() : node.operators;
  const index = sides.findIndex((side) => side.kind === 'symbol' && variables.includes(side.name));
  if (index === -1 || index > 1 || sides.length > index + 2) return node;
  return createInterval(
    [sides[index - 1] ?? createNegation(INFINITY), sides[index + 1] ?? INFINITY],
    !operators[index - 1]?.includes('='),
    !operators[index]?.includes('='),
  );
}

/**
 * Reads `y` and `y(0)` as `formula` does. On their own they are a symbol and a product, even if
 * `y` is a function in `formula`.
 */
export function restoreFunctionCalls(node: Expression, formula: Expression): Expression {
  const calls = listNodes(expandNotation(formula)).filter((part) => part.kind === 'undefinedCall');
  const findCall = (part?: Expression): (typeof calls)[number] | undefined =>
    calls.find(
      ({ name, children }) =>
        part?.kind === 'symbol' &&
        part.name === name &&
        children.every(({ kind }) => kind === 'symbol'),
    );
  function visitNode(part: Expression): Expression {
    if (part.kind !== 'product') return findCall(part) ?? mapChildren(part, visitNode);
    const factors: Expression[] = [];
    for (const [index, factor] of part.children.entries()) {
      const call = findCall(part.children[index - 1]);
      // The brackets of `y*(pi/2)` leave no group.
      if (call && (factor.kind === 'group' || factor.kind === 'quotient')) {
        factors.splice(-1, 1, { ...call, children: [visitNode(removeGroups(factor))] });
      } else {
        factors.push(visitNode(factor));
      }
    }
    return createProduct(factors);
  }
  return visitNode(node);
}

/** The equations of `y(0) = 1, y'(0) = 0`, which may also be a list or a dictionary. */
export function readConditions(items: readonly Expression[], parameterName: string): Expression[] {
  const conditions = items.flatMap((item) => {
    if (!isCallOf(item, ['Dict'])) return isSequence(item) ? getChildren(item) : [item];
    return getChildren(item).map((entry) => {
      const [key, value] = getChildren(entry);
      return key && value ? createComparison(key, '=', value) : entry;
    });
  });
  if (!conditions.every((item) => isEquation(item) && getChildren(item).length === 2)) {
    throw new OperationError('Write each condition as an equation: y(0) = 1', parameterName);
  }
  return conditions;
}

export function convertToDictionary(equations: readonly Expression[]): Expression {
  return createCall(
    'Dict',
    equations.map((equation) => createTuple(getChildren(equation))),
  );
}
