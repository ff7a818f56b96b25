import { listRangeVariablesAt } from '../../lib/operations/boundVariables';
import { getOperation } from '../../lib/operations/catalog';
import { findNumericPlan } from '../../lib/operations/numericPlan';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import {
  createParameterValues,
  getInitialTexts,
  type ParameterTexts,
} from '../../lib/operations/parameters';
import type { OperationPlan } from '../../lib/operations/plan';
import type { MathEngine } from '../engine/mathEngine';
import { createAlgebraClient, type AlgebraClient, type RequestOptions } from './algebraClient';
import { createFailedOutcome, type OperationOutcome } from './outcome';
import { runRootReadings } from './runRootReadings';
import { runWithDefinitions } from './runWithDefinitions';

interface OperationRequest extends RequestOptions {
  readonly operationId: string;
  readonly target: OperationTarget;
  /** A parameter that is left out has its initial value. */
  readonly parameters: ParameterTexts;
  /** False while the Unevaluated toggle is on. */
  readonly evaluate: boolean;
}

/** The parameter that asks for an approximation. It has no field: only a follow-up sets it. */
const NUMERIC_PARAMETER = 'isNumeric';

/** Runs `plan`. If it finds no exact result, the failure offers the numeric one. */
async function runWithNumericOffer(
  client: AlgebraClient,
  target: OperationTarget,
  plan: OperationPlan,
  call: OperationCall,
): Promise<OperationOutcome> {
  const numericPlan = findNumericPlan(target, plan);
  if (numericPlan && call.parameters[NUMERIC_PARAMETER] === 'true') {
    return runRootReadings(client, target, numericPlan, call);
  }
  const outcome = await runRootReadings(client, target, plan, call);
  if (outcome.status !== 'failed' || !numericPlan || client.isBackground) return outcome;
  if (outcome.reason === 'refused') {
    // A divergent integral is refused too, and has no numeric value to offer.
    const probe = await runRootReadings(client.createBackgroundClient(), target, numericPlan, call);
    if (probe.status === 'unchanged') return outcome;
    if (probe.status === 'failed' && probe.reason !== 'deadline') return outcome;
  } else if (outcome.reason !== 'timeout') {
    return outcome;
  }
  const parameters = { ...call.parameters, [NUMERIC_PARAMETER]: 'true' };
  return { ...outcome, followUp: { ...call, label: 'Numeric value', parameters } };
}

async function runOnValues(
  engine: MathEngine,
  request: OperationRequest,
): Promise<OperationOutcome> {
  const { operationId, target, evaluate } = request;
  const operation = getOperation(operationId);
  if (!operation.isApplicable(target)) {
    return { status: 'unchanged', note: `${operation.label} doesn’t apply here` };
  }
  try {
    const parameters = { ...getInitialTexts(operation.parameters, target), ...request.parameters };
    const values = createParameterValues(parameters, target);
    const plan = operation.createPlan({ target, values, evaluate });
    const path = plan.kind === 'signDependent' ? '' : plan.selection.path;
    // The engine uses the first definition of a name, so a range variable hides a declared symbol.
    const rangeDefinitions = listRangeVariablesAt(target.root, path).map((item) => item.definition);
    const client = createAlgebraClient(engine, [...rangeDefinitions, ...target.symbols], request);
    const call = { label: operation.label, operationId, parameters };
    return await runWithNumericOffer(client, target, plan, call);
  } catch (error) {
    return createFailedOutcome(error);
  }
}

/** Runs one catalog operation. It changes nothing: committing the outcome's draft is up to the caller. */
export function runOperation(
  engine: MathEngine,
  request: OperationRequest,
): Promise<OperationOutcome> {
  const { operationId, parameters } = request;
  const { label, parameters: fields } = getOperation(operationId);
  return runWithDefinitions(request.target, { label, operationId, parameters }, fields, (target) =>
    runOnValues(engine, { ...request, target }),
  );
}
