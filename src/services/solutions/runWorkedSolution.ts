import { createConditionStatements } from '../../lib/checks/checkArguments';
import type { StepDraft } from '../../lib/derivation/model';
import { listUsedNames } from '../../lib/derivation/stepSymbols';
import { getSelectedExpression } from '../../lib/edits/selection';
import { createCall } from '../../lib/expression/builders';
import { printPython } from '../../lib/expression/printPython';
import { findTreeError } from '../../lib/expression/validation';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import { createDrafts } from '../../lib/solutions/createDrafts';
import { findProblem, type Problem } from '../../lib/solutions/findProblem';
import { readSolutionStep, type WorkedStep } from '../../lib/solutions/workedStep';
import { createAlgebraClient } from '../algebra/algebraClient';
import { createFailedOutcome } from '../algebra/outcome';
import type { MathEngine } from '../engine/mathEngine';
import type { FailureReason } from '../engine/protocol';
import { evaluateCalculusCalls, type StepRequester } from './evaluateCalculusCalls';

export type WorkedSolutionOutcome =
  | { readonly status: 'steps'; readonly drafts: StepDraft[] }
  | {
      readonly status: 'failed';
      readonly message: string;
      readonly reason: FailureReason;
      readonly followUp?: OperationCall;
    };

interface WorkedSolutionRequest {
  readonly target: OperationTarget;
  readonly signal?: AbortSignal;
}

const NO_STEPS_MESSAGE = 'No step-by-step method was found for this';

/** Finds the steps of "Show steps". It changes nothing: the caller commits the drafts. */
export async function runWorkedSolution(
  engine: MathEngine,
  { target, signal }: WorkedSolutionRequest,
): Promise<WorkedSolutionOutcome> {
  const problem = findProblem(target);
  if (!problem) return { status: 'failed', message: NO_STEPS_MESSAGE, reason: 'refused' };

  const client = createAlgebraClient(engine, target.symbols, { signal });
  const requestSteps: StepRequester = async (args) => {
    const { steps } = await client.request('listSolutionSteps', args);
    return steps && steps.map(readSolutionStep);
  };
  try {
    return createOutcome(problem, target, await solveProblem(problem, target, requestSteps));
  } catch (error) {
    return createFailedOutcome(error);
  }
}

function createOutcome(
  problem: Problem,
  target: OperationTarget,
  steps: readonly WorkedStep[] | null,
): WorkedSolutionOutcome {
  if (!steps) {
    const followUp = getFollowUp(problem);
    return { status: 'failed', message: NO_STEPS_MESSAGE, reason: 'refused', followUp };
  }
  // A row operation gives another matrix, unless `rref` stays around it.
  const claimsEquivalence = problem.kind !== 'rowReduction' || problem.matrix !== target.root;
  const drafts = createDrafts(target, problem.scope, steps, claimsEquivalence);
  const message =
    drafts.length === 0
      ? 'There is nothing left to work out'
      : drafts.map(({ expression }) => findTreeError(expression)).find((error) => error !== null);
  return message ? { status: 'failed', message, reason: 'refused' } : { status: 'steps', drafts };
}

async function solveProblem(
  problem: Problem,
  { root, conditions }: OperationTarget,
  requestSteps: StepRequester,
): Promise<WorkedStep[] | null> {
  const part = getSelectedExpression(root, problem.scope);
  switch (problem.kind) {
    case 'calculus':
      return evaluateCalculusCalls(part, [...listUsedNames(root, conditions)], requestSteps);
    case 'equation': {
      const statements = createConditionStatements(conditions);
      return requestSteps({ method: 'equation', conditions: statements, ...problem.equation });
    }
    case 'rowReduction': {
      const { matrix } = problem;
      const steps = await requestSteps({ method: 'rowReduction', expression: printPython(matrix) });
      if (!steps || part === matrix) return steps;
      const result = steps.at(-1) ?? { expression: matrix, conditions: [] };
      return [
        ...steps.map((step) => ({ ...step, expression: createCall('rref', [step.expression]) })),
        { ...result, label: 'This is the reduced row echelon form' },
      ];
    }
  }
}

function getFollowUp(problem: Problem): OperationCall {
  const label = 'Show the result';
  return problem.kind === 'equation'
    ? { label, operationId: 'solve', parameters: { variables: problem.equation.unknown } }
    : { label, operationId: 'evaluate', parameters: {} };
}
