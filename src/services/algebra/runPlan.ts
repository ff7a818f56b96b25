import { getSelectedExpression } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { hasPlusMinus } from '../../lib/expression/plusMinus';
import { printPython } from '../../lib/expression/printPython';
import { hasPlaceholder } from '../../lib/expression/symbols';
import { getKnownSign } from '../../lib/operations/knownSign';
import type { OperationCall, OperationTarget } from '../../lib/operations/operation';
import { OperationError, PLACEHOLDER_MESSAGE } from '../../lib/operations/operationError';
import type { OperationPlan, SignDependentPlan, WrittenPlan } from '../../lib/operations/plan';
import { writeRealRoots } from '../../lib/operations/rootReadings';
import type { ValueSign } from '../../lib/operations/transformProtocol';
import type { AlgebraClient } from './algebraClient';
import { checkDimensions } from './dimensions';
import { checkFiniteValue } from './finiteValue';
import {
  createFailedOutcome,
  createOutcome,
  type OperationOutcome,
  type StepResult,
} from './outcome';
import { runFunctionSolve } from './runFunctionSolve';
import { runSolve } from './runSolve';
import { runTransform } from './runTransform';
import { listCertainRestrictions, parseConditions } from './stepConditions';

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
    // A sign that holds for real roots also holds for principal ones, whose domain is smaller.
    const readRoots = (node: Expression): Expression => writeRealRoots(node, client.symbols);
    const facts = [...parseConditions(target), ...listCertainRestrictions(readRoots(target.root))];
    const result = await client.request('findSigns', {
      operands: undecided.map((operand) => printPython(readRoots(operand))),
      known: facts.map((fact) => printPython(fact)),
    });
    undecided.forEach((operand, index) => signs.set(operand, result.signs[index] ?? 'unknown'));
  }
  return plan.createWrittenPlan((operand) => signs.get(operand) ?? 'unknown');
}

async function computeResult(
  client: AlgebraClient,
  target: OperationTarget,
  plan: OperationPlan,
  call: OperationCall,
): Promise<StepResult> {
  if (plan.kind === 'written' || plan.kind === 'signDependent') {
    if (plan.finiteValue) await checkFiniteValue(client, plan.finiteValue);
    const written = plan.kind === 'written' ? plan : await resolveSigns(client, target, plan);
    if (plan.finiteValue) await checkDimensions(client, written.replacement);
    return { ...written, usesRealRoots: true };
  }
  if (hasPlaceholder(getSelectedExpression(target.root, plan.selection))) {
    throw new OperationError(PLACEHOLDER_MESSAGE);
  }
  if (plan.kind === 'solveForFunctions') return runFunctionSolve(client, plan);
  return plan.kind === 'solve'
    ? runSolve(client, target, plan, call)
    : runTransform(client, target, plan);
}

/** Does the work that `plan` describes. `call` is the call that `plan` was made for. */
export async function runPlan(
  client: AlgebraClient,
  target: OperationTarget,
  plan: OperationPlan,
  call: OperationCall,
): Promise<OperationOutcome> {
  try {
    const result = await computeResult(client, target, plan, call);
    return await createOutcome(client, target, call.operationId, result);
  } catch (error) {
    return createFailedOutcome(error);
  }
}
