import type { Expression } from '../../lib/expression/expression';
import { isCondition, isRelational } from '../../lib/expression/validation';
import { createArgumentError } from '../../lib/functions/argumentFaults';
import type { CatalogFunction } from '../../lib/functions/catalog';
import { findConditionProblem, type ConditionProblem } from '../../lib/functions/conditionProblem';
import { findDelegation } from '../../lib/functions/delegation';
import { listFunctionFields } from '../../lib/functions/functionFields';
import { planFunction, type FunctionPlan } from '../../lib/functions/planFunction';
import { listRangeVariablesAt } from '../../lib/operations/boundVariables';
import { getOperand, getSelection, type OperationTarget } from '../../lib/operations/operation';
import type { ParameterTexts } from '../../lib/operations/parameters';
import type { SideTask } from '../../lib/operations/plan';
import { mapSides } from '../../lib/operations/sides';
import type { TransformResult } from '../../lib/operations/transformProtocol';
import { getValueType } from '../../lib/operations/valueType';
import type { MathEngine } from '../engine/mathEngine';
import { createAlgebraClient, type AlgebraClient, type RequestOptions } from './algebraClient';
import type { AlgebraTask } from './algebraTask';
import { createOutcome, type OperationOutcome, type StepResult } from './outcome';
import { runOperation } from './runOperation';
import { transformSides } from './runTransform';
import { runWithDefinitions } from './runWithDefinitions';

interface FunctionRequest extends RequestOptions {
  readonly definition: CatalogFunction;
  readonly target: OperationTarget;
  /** The texts of the fields that `listFunctionFields` returns. */
  readonly parameters: ParameterTexts;
  /** False while the Unevaluated toggle is on. */
  readonly evaluate: boolean;
}

const WHOLE_FORMULA = { path: '' };

/** Whether `result` can stand where the selection stood: a list is no term of a sum. */
function fitsSelection(result: Expression, target: OperationTarget): boolean {
  const operand = getOperand(target);
  if (operand === target.root) return true;
  if (isRelational(operand)) return isCondition(result);
  const isQuantity = (node: Expression): boolean => getValueType(node, target.symbols) !== 'other';
  return isQuantity(result) || !isQuantity(operand);
}

async function computeResult(
  client: AlgebraClient,
  { definition, target, parameters }: FunctionRequest,
  plan: FunctionPlan,
): Promise<StepResult> {
  const { appliesToSides, createCall, ...description } = plan;
  const operand = getOperand(target);
  const step = { ...description, selection: getSelection(target) };
  const requestResults = async (calls: string[]): Promise<TransformResult> => {
    const result = await client.request('runFunction', { name: definition.name, calls });
    if ('results' in result) return result;
    throw createArgumentError(result.argumentFault, definition, target, parameters);
  };

  if (plan.isUnevaluated) {
    const replacement = appliesToSides ? mapSides(operand, createCall) : createCall(operand);
    return { ...step, replacement };
  }
  if (appliesToSides) {
    const getSideTask = (side: Expression): SideTask => ({ operand: createCall(side) });
    return transformSides(target, { ...step, getSideTask }, requestResults);
  }
  const callTarget = { ...target, root: createCall(operand), selection: null };
  const callStep = { ...step, selection: WHOLE_FORMULA };
  const result = await transformSides(callTarget, callStep, requestResults);
  if (fitsSelection(result.replacement, target)) return { ...result, selection: step.selection };
  return { ...result, note: result.note ?? 'The result replaced the whole formula' };
}

export function getFunctionOperationId({ name }: CatalogFunction): string {
  return `function:${name}`;
}

async function solveConditionProblem(
  engine: MathEngine,
  request: FunctionRequest,
  { root, label }: ConditionProblem,
): Promise<OperationOutcome> {
  const target = { ...request.target, root, selection: null, written: undefined };
  const outcome = await runOperation(engine, {
    ...request,
    operationId: 'solve',
    target,
    parameters: {},
  });
  if (outcome.status !== 'changed') return outcome;
  // The form's conditions are not in the line above, so the answer is not equivalent to it.
  const operation = { name: getFunctionOperationId(request.definition), claimsEquivalence: false };
  return { ...outcome, draft: { ...outcome.draft, label, operation } };
}

/** Runs one catalog function. It changes nothing: committing the draft is up to the caller. */
export async function runFunction(
  engine: MathEngine,
  request: FunctionRequest,
): Promise<OperationOutcome> {
  const { definition, target, parameters, evaluate } = request;
  const delegation = findDelegation(definition.name, target);
  if (delegation) {
    return runOperation(engine, {
      ...request,
      operationId: delegation.operation.id,
      evaluate: evaluate && !delegation.isUnevaluated,
    });
  }
  const operationId = getFunctionOperationId(definition);
  const call = { label: definition.title, operationId, parameters };
  const fields = listFunctionFields(definition, target);
  return runWithDefinitions(target, call, fields, async (resolved) => {
    const resolvedRequest = { ...request, target: resolved };
    const problem = evaluate ? findConditionProblem(definition, resolved, parameters) : null;
    if (problem) return solveConditionProblem(engine, resolvedRequest, problem);
    const plan = planFunction(definition, resolved, parameters, evaluate);
    const rangeVariables = listRangeVariablesAt(resolved.root, getSelection(resolved).path);
    const symbols = [...rangeVariables.map((variable) => variable.definition), ...resolved.symbols];
    const client = createAlgebraClient(engine, symbols, request);
    const result = await computeResult(client, resolvedRequest, plan);
    return createOutcome(client, resolved, operationId, result);
  });
}

export function createFunctionTask(
  definition: CatalogFunction,
  parameters: ParameterTexts,
): AlgebraTask {
  return {
    label: definition.title,
    run: (engine, request) => runFunction(engine, { definition, parameters, ...request }),
  };
}
