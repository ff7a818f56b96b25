/** Translates between a formula and the smaller notation that the rules know. */
import type { SymbolDefinition } from '../derivation/model';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import { expandNotation, isNotationNode } from '../expression/notation';
import { getChildren, mapChildren } from '../expression/path';
import { printSource } from '../expression/printSource';
import { listFreeSymbols } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import { listAngleNames, markAngleNumbers } from '../operations/angles';
import type { OperationTarget } from '../operations/operation';
import { writeRealRoots } from '../operations/rootReadings';

const KINDS_WITH_RULES: readonly Expression['kind'][] = ['degrees', 'percent', 'mixedNumber'];

function expandOtherNotation(root: Expression): Expression {
  if (isNotationNode(root) && !KINDS_WITH_RULES.includes(root.kind)) return expandNotation(root);
  return mapChildren(root, expandOtherNotation);
}

function writeNegativeBasesAsRoots(
  root: Expression,
  symbols: readonly SymbolDefinition[],
): Expression {
  const isNumber = listFreeSymbols(root).length === 0;
  if (isNumber) return writeRealRoots(root, symbols);
  return mapChildren(root, (child) => writeNegativeBasesAsRoots(child, symbols));
}

/**
 * School takes the real root in `x**(2/3) = 4` and in `(-8)**(1/3)`. Any other power stays, so that
 * the laws of exponents apply to it. In degrees, the 360 of `x < 360` is an angle.
 */
export function printForRules(root: Expression, { symbols, angleUnit }: OperationTarget): string {
  const marked = angleUnit === 'degrees' ? markAngleNumbers(root, listAngleNames(root)) : root;
  const writeRoots = isRelational(root) ? writeRealRoots : writeNegativeBasesAsRoots;
  return printSource(writeRoots(expandOtherNotation(marked), symbols));
}

function listFunctionNotations(node: Expression): Expression[] {
  if (node.kind === 'primedCall') return [node];
  if (node.kind !== 'dependentVariable') return getChildren(node).flatMap(listFunctionNotations);
  return [node, { ...node, mark: null }];
}

/** Writes `y(x)` and its derivatives in `result` as `problem` does: y, y′. */
export function restoreNotation(result: Expression, problem: Expression): Expression {
  const notations = listFunctionNotations(problem);
  const variableNames = listFreeSymbols(problem);
  const restoreNode = (node: Expression): Expression => {
    // Implicit differentiation makes a function of what the problem has as a plain variable.
    if (node.kind === 'undefinedCall' && variableNames.includes(node.name)) {
      const variables = node.children.flatMap(listFreeSymbols);
      return { kind: 'dependentVariable', name: node.name, variables, mark: null };
    }
    const notation = notations.find((item) => areExpressionsEqual(expandNotation(item), node));
    return notation ?? mapChildren(node, restoreNode);
  };
  return restoreNode(result);
}
