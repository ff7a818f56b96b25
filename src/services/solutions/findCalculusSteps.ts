import { listUsedNames } from '../../lib/derivation/stepSymbols';
import type { Expression } from '../../lib/expression/expression';
import { expandNotation } from '../../lib/expression/notation';
import { hasNode } from '../../lib/expression/path';
import { printSource } from '../../lib/expression/printSource';
import type { OperationTarget } from '../../lib/operations/operation';
import { isNoncommutative } from '../../lib/operations/valueType';
import { findCalculusPath, readCalculusCall } from '../../lib/solutions/calculusCalls';
import { readSolutionStep } from '../../lib/solutions/workedStep';
import type { EngineStep } from '../../lib/workedSteps/workedStepsProtocol';
import type { AlgebraClient } from '../algebra/algebraClient';
import { evaluateCalculusCalls } from './evaluateCalculusCalls';

/** The steps of the derivatives and integrals in the formula, or null if there are none. */
export async function findCalculusSteps(
  client: AlgebraClient,
  { root, conditions, symbols }: OperationTarget,
  part: Expression,
): Promise<EngineStep[] | null> {
  const formula = expandNotation(part);
  if (findCalculusPath(formula) === null) return null;
  if (
    hasNode(formula, (node) => readCalculusCall(node) !== null && isNoncommutative(node, symbols))
  )
    return null;
  const usedNames = [...listUsedNames(root, conditions)];
  const steps = await evaluateCalculusCalls(formula, usedNames, async (args) => {
    const result = await client.request('listSolutionSteps', args);
    return result.steps && result.steps.map(readSolutionStep);
  });
  return (
    steps &&
    steps.map((step) => ({
      source: printSource(step.expression),
      title: step.label,
      hint: '',
      working: '',
      conditions: [...conditions, ...step.conditions],
      isEquivalent: true,
    }))
  );
}
