import type { Expression } from '../../lib/expression/expression';
import { hasPlusMinus } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { hasPlaceholder } from '../../lib/expression/symbols';
import { getSelectedExpression } from '../../lib/edits/selection';
import { listRangeVariablesAt } from '../../lib/operations/boundVariables';
import { getOperation } from '../../lib/operations/catalog';
import { getKnownSign } from '../../lib/operations/knownSign';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import { OperationError, PLACEHOLDER_MESSAGE } from '../../lib/operations/operationError';
import {
  createParameterValues,
  getInitialTexts,
  type ParameterTexts,
} from '../../lib/operations/parameters';
import type { OperationPlan, SignDependentPlan, WrittenPlan } from '../../lib/operations/plan';
import type { ValueSign } from '../../lib/operations/transformProtocol';
import type { MathEngine } from '../engine/mathEngine';
import { createAlgebraClient, type AlgebraClient, type RequestOptions } from './algebraClient';
import {
  createFailedOutcome,
  createOutcome,
  type OperationOutcome,
  type StepResult,
} from './outcome';
import { runSolve } from './runSolve';
import { runTransform } from './runTransform';
import { listCertainRestrictions, parseConditions } from './stepConditions';

interface OperationRequest extends RequestOptions {
  readonly operationId: string;
  readonly target: OperationTarget;
  /** A parameter that is left out has its initial value. */
  readonly parameters: ParameterTexts;
  /** False while the Unevaluated toggle is on. */
  readonly evaluate: boolean;
}

/** Asks the engine only for the signs that the syntax does not determine. */
async function resolveSigns(
  client: AlgebraClient,
  target: OperationTarget,
  plan: SignDependentPlan,
): Promise<WrittenPlan> {
  const signs = new Map<Expression, ValueSign>();
  for (const operand of plan.operands) {
    const sign = getKnownSign(operand, client.symbols);
    if (sign !== 'unknown' && sign !== 'nonzero') signs.set(operand, sign);
  }
  const undecided = plan.operands.filter(
    (operand) => !signs.has(operand) && !hasPlusMinus(operand) && !hasPlaceholder(operand),
  );
  if (undecided.length > 0) {
    const facts = [...parseConditions(target), ...listCertainRestrictions(target.root)];
    const result = await client.request('findSigns', {
      operands: undecided.map((operand) => printPython(operand)),
      known: facts.map((fact) => printPython(fact)),
    });
    undecided.forEach((operand, index) => signs.set(operand, result.signs[index] ?? 'unknown'));
  }
  return plan.createWrittenPlan((operand) => signs.get(operand) ?? 'unknown');
}

async function runPlan(
  client: AlgebraClient,
  target: OperationTarget,
  plan: OperationPlan,
  call: OperationCall,
): Promise<StepResult> {
  if (plan.kind === 'written') return plan;
  if (plan.kind === 'signDependent') return resolveSigns(client, target, plan);
  if (hasPlaceholder(getSelectedExpression(target.root, plan.selection))) {
    throw new OperationError(PLACEHOLDER_MESSAGE);
  }
  return plan.kind === 'solve'
    ? runSolve(client, target, plan, call)
    : runTransform(client, target, plan);
}

/** Runs one catalog operation. It changes nothing: committing the outcome's draft is up to the caller. */
export async function runOperation(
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
    return await createOutcome(
      client,
      target,
      operationId,
      await runPlan(client, target, plan, call),
    );
  } catch (error) {
    return createFailedOutcome(error);
  }
}
