import { parseStoredSource } from '../derivation/stepExpression';
import type { Expression } from '../expression/expression';
import { hasNode } from '../expression/path';
import { listPlusMinusBranches } from '../expression/plusMinus';
import { printPython } from '../expression/printPython';
import { hasPlaceholder } from '../expression/symbols';
import { listRestrictions } from '../operations/restrictions';
import { listAlternatives } from '../operations/statements';
import type { CheckArguments, Comparison, Statement, StepPair, Value } from './checkProtocol';

const UNIVERSAL_CONSTANTS = ['True', 'Reals', 'Complexes', 'UniversalSet'];
const COMPLEX_FUNCTION_NAMES = ['re', 'im', 'arg', 'conjugate'];

/** Returns null unless both steps are complete, and both are relations or both are expressions. */
export function createCheckArguments(
  previous: Expression,
  next: Expression,
  conditions: readonly string[],
): CheckArguments | null {
  if (hasPlaceholder(previous) || hasPlaceholder(next)) return null;
  const pair = createStepPair(previous, next);
  return (
    pair && {
      ...pair,
      conditions: createConditionStatements(conditions),
      hasComplexVariables: [previous, next].some((step) => hasNode(step, isComplexFunction)),
    }
  );
}

function isComplexFunction(node: Expression): boolean {
  return node.kind === 'call' && COMPLEX_FUNCTION_NAMES.includes(node.name);
}

function createStepPair(previous: Expression, next: Expression): StepPair | null {
  const previousStatement = createStatement(previous);
  const nextStatement = createStatement(next);
  if (previousStatement && nextStatement) {
    return { kind: 'statements', previous: previousStatement, next: nextStatement };
  }
  if (previousStatement || nextStatement) return null;
  return { kind: 'values', previous: createValues(previous), next: createValues(next) };
}

/** The statements of the `conditions` that consist of comparisons. */
export function createConditionStatements(conditions: readonly string[]): Statement[] {
  return conditions
    .map(parseStoredSource)
    .map((condition) => condition && createStatement(condition))
    .filter((statement) => statement !== null);
}

function createValues(node: Expression): Value[] {
  return listPlusMinusBranches(node).map((branch) => ({
    expression: printPython(branch),
    restrictions: listRestrictions(branch).flatMap(listComparisons),
  }));
}

/** Returns null if `node` is not made of comparisons. */
function createStatement(node: Expression): Statement | null {
  const alternatives = listPlusMinusBranches(node).flatMap(listAlternatives);
  if (!alternatives.flat().every((part) => part.kind === 'relation' || isAlwaysTrue(part))) {
    return null;
  }
  return alternatives.map((parts) => ({
    comparisons: parts.flatMap(listComparisons),
    restrictions: parts.flatMap(listRestrictions).flatMap(listComparisons),
  }));
}

/** Whether `node` is an answer such as "x is any real number". */
function isAlwaysTrue(node: Expression): boolean {
  const set = node.kind === 'call' && node.name === 'Contains' ? node.children[1] : node;
  return set?.kind === 'constant' && UNIVERSAL_CONSTANTS.includes(set.name);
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
