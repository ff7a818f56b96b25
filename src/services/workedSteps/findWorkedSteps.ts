import { listUsedNames } from '../../lib/derivation/stepSymbols';
import { getSelectedExpression, type Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getChildren } from '../../lib/expression/path';
import { listFreeSymbols } from '../../lib/expression/symbols';
import { findTreeError, isRelational } from '../../lib/expression/validation';
import { convertDifferentialForm } from '../../lib/operations/differentialForm';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import { readTask } from '../../lib/workedSteps/problemTitle';
import { findDefinitionStep } from '../../lib/workedSteps/definitionStep';
import { printForRules } from '../../lib/workedSteps/stepNotation';
import { placeSteps, type WorkedStep } from '../../lib/workedSteps/workedStep';
import type { StepsMethod, StepsResult } from '../../lib/workedSteps/workedStepsProtocol';
import { createAlgebraClient, type AlgebraClient } from '../algebra/algebraClient';
import { createFailedOutcome, type OperationOutcome } from '../algebra/outcome';
import type { MathEngine } from '../engine/mathEngine';

export interface WorkedStepsRequest {
  readonly target: OperationTarget;
  /** The first line of the problem, if `target` is a later one. */
  readonly problem?: Expression;
  /** The problem's title. One such as "Solve for y" or "Factorise" chooses the default task. */
  readonly title?: string | null;
  /** One of the `methods` of an earlier outcome. */
  readonly methodId?: string;
  /** One of the `unknowns` of an earlier outcome. A selected variable has the same effect. */
  readonly unknown?: string;
  readonly signal?: AbortSignal;
}

export interface WorkedSolution {
  readonly status: 'steps';
  /** Never empty. The first step is the hint. */
  readonly steps: readonly WorkedStep[];
  readonly methodId: string | null;
  /** Every method that has steps for the problem, with the default one first. */
  readonly methods: readonly StepsMethod[];
  /** What a single relation is solved for, and what else it could be solved for. */
  readonly unknown: string | null;
  readonly unknowns: readonly string[];
}

export type WorkedStepsOutcome = WorkedSolution | Exclude<OperationOutcome, { status: 'changed' }>;

const NO_STEPS_MESSAGE = 'No step-by-step method was found for this';

const WHOLE_FORMULA: Selection = { path: '' };

/** Works the selection if it has steps, and otherwise the whole line. It changes nothing. */
export async function findWorkedSteps(
  engine: MathEngine,
  request: WorkedStepsRequest,
): Promise<WorkedStepsOutcome> {
  const { target, signal } = request;
  // The rules would cancel the d of `x dy = y dx` as a factor.
  if (convertDifferentialForm(request.problem ?? target.root)) {
    const followUp = createAnswerCall(target.root, null);
    return { status: 'failed', message: NO_STEPS_MESSAGE, reason: 'refused', followUp };
  }
  const client = createAlgebraClient(engine, target.symbols, { signal });
  try {
    const partSolution = await solveSelection(client, request);
    if (partSolution?.status === 'steps') return partSolution;
    const result = await requestSteps(client, request, target.root, request.problem ?? target.root);
    return createOutcome(target, WHOLE_FORMULA, result);
  } catch (error) {
    const failure = createFailedOutcome(error);
    // Finding the answer alone can take far less time than finding its steps.
    if (failure.reason !== 'timeout') return failure;
    return { ...failure, followUp: createAnswerCall(target.root, null) };
  }
}

async function solveSelection(
  client: AlgebraClient,
  request: WorkedStepsRequest,
): Promise<WorkedStepsOutcome | null> {
  const { root, selection } = request.target;
  const part = selection && getSelectedExpression(root, selection);
  if (!part || part === root || isRelational(part) || getChildren(part).length === 0) return null;
  const result = await requestSteps(client, request, part, part);
  // A step that changes the value of a part, as a row operation does, would falsify the line.
  const isEquivalent = result.steps?.every((step) => step.isEquivalent);
  return isEquivalent ? createOutcome(request.target, selection, result) : null;
}

function requestSteps(
  client: AlgebraClient,
  { target, title, methodId, unknown }: WorkedStepsRequest,
  line: Expression,
  problem: Expression,
): Promise<StepsResult> {
  const { root, selection, conditions } = target;
  const selected = selection && getSelectedExpression(root, selection);
  const task = readTask(title ?? '');
  const titleUnknown = listFreeSymbols(problem).find((name) => name === task.unknown);
  return client.request('listWorkedSteps', {
    line: printForRules(line, target),
    problem: printForRules(problem, target),
    conditions,
    usedNames: [...listUsedNames(root, conditions)],
    unknown: unknown ?? (selected?.kind === 'symbol' ? selected.name : titleUnknown) ?? null,
    methodId: methodId ?? task.methodId ?? null,
    angleUnit: target.angleUnit ?? 'radians',
  });
}

function createOutcome(
  target: OperationTarget,
  scope: Selection,
  result: StepsResult,
): WorkedStepsOutcome {
  const unknowns = target.root.kind === 'relation' ? listFreeSymbols(target.root) : [];
  const unknown = unknowns.find((name) => name === result.unknown) ?? null;
  if (!result.steps) {
    const followUp = createAnswerCall(target.root, unknown);
    return { status: 'failed', message: NO_STEPS_MESSAGE, reason: 'refused', followUp };
  }
  const definitionStep = findDefinitionStep(target);
  const steps = [
    ...(definitionStep ? [definitionStep] : []),
    ...placeSteps(target, scope, result.steps),
  ];
  if (steps.length === 0) return { status: 'unchanged', note: 'There is nothing left to work out' };
  const message = steps.map(({ draft }) => findTreeError(draft.expression)).find(Boolean);
  if (message) return { status: 'failed', message, reason: 'refused' };
  const { methodId, methods } = result;
  return { status: 'steps', steps, methodId, methods, unknown, unknowns };
}

function createAnswerCall(root: Expression, unknown: string | null): OperationCall {
  const label = 'Show the answer';
  if (!isRelational(root)) return { label, operationId: 'evaluate', parameters: {} };
  return { label, operationId: 'solve', parameters: unknown ? { variables: unknown } : {} };
}
