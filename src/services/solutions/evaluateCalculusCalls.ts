import { replaceSelection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getNode } from '../../lib/expression/path';
import { printPython } from '../../lib/expression/printPython';
import { printSource } from '../../lib/expression/printSource';
import { findCalculusPath, nestCalls, readCalculusCall } from '../../lib/solutions/calculusCalls';
import { listDerivativeSteps } from '../../lib/solutions/derivativeSteps';
import type { SolutionArguments } from '../../lib/solutions/solutionProtocol';
import type { WorkedStep } from '../../lib/solutions/workedStep';

/** Asks the engine for steps. Resolves to null if it has none. */
export type StepRequester = (args: SolutionArguments) => Promise<WorkedStep[] | null>;

const NESTING_LABELS = {
  Derivative: 'Differentiate one order at a time',
  Integral: 'Integrate over one variable at a time',
};

/**
 * Works out every derivative and integral of `part`, innermost first, and leaves the rest as
 * written. Resolves to null if one of them has no steps.
 */
export async function evaluateCalculusCalls(
  part: Expression,
  usedNames: readonly string[],
  requestSteps: StepRequester,
): Promise<WorkedStep[] | null> {
  const path = findCalculusPath(part);
  if (path === null) return [];
  const callSteps = await evaluateCall(getNode(part, path), usedNames, requestSteps);
  const steps = callSteps?.map((step) => ({
    ...step,
    expression: replaceSelection(part, { path }, step.expression).expression,
  }));
  const lastStep = steps?.at(-1);
  if (!steps || !lastStep) return null;
  const laterSteps = await evaluateCalculusCalls(lastStep.expression, usedNames, requestSteps);
  return (
    laterSteps && [
      ...steps,
      ...laterSteps.map((step) => ({
        ...step,
        conditions: [...lastStep.conditions, ...step.conditions],
      })),
    ]
  );
}

async function evaluateCall(
  node: Expression,
  usedNames: readonly string[],
  requestSteps: StepRequester,
): Promise<WorkedStep[] | null> {
  const call = readCalculusCall(node);
  if (!call) return null;
  const nested = nestCalls(call);
  if (call.variables.length > 1) {
    return [{ label: NESTING_LABELS[call.name], expression: nested, conditions: [] }];
  }
  if (call.name === 'Integral') {
    return requestSteps({ method: 'integral', expression: printPython(nested), usedNames });
  }
  const steps = listDerivativeSteps(nested);
  const result = steps?.at(-1)?.expression;
  if (!steps || !result) return null;
  const lastSteps = await requestSteps({
    method: 'simplification',
    expression: printPython(result),
  });
  return (
    lastSteps && [...steps, ...lastSteps.filter((step) => !isReordering(result, step.expression))]
  );
}

/** SymPy has its own order of terms, and a step that only adopts it teaches nothing. */
function isReordering(before: Expression, after: Expression): boolean {
  const sortCharacters = (node: Expression): string => [...printSource(node)].sort().join('');
  return sortCharacters(before) === sortCharacters(after);
}
