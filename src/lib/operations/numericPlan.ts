import { listBinderNames } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { hasNode } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
import { DEFAULT_DIGIT_COUNT, markApproximations } from './approximations';
import type { OperationTarget } from './operation';
import { listEngineOperands, type OperationPlan } from './plan';

/** True for an integral, sum or limit whose value is a number. */
function isNumericBinder(node: Expression): boolean {
  return listBinderNames(node).length > 0 && listFreeSymbols(node).length === 0;
}

/** The plan that approximates what `plan` computes exactly, or null if there is none. */
export function findNumericPlan(
  target: OperationTarget,
  plan: OperationPlan,
): OperationPlan | null {
  if (plan.kind !== 'solve' && plan.kind !== 'transform') return null;
  const description = {
    label: `${plan.label}, numerically`,
    claimsEquivalence: false,
    formatResult: (result: Expression) =>
      markApproximations(result, target.root, DEFAULT_DIGIT_COUNT),
  };
  if (plan.kind === 'solve') {
    const hasOneUnknown = listFreeSymbols(plan.statement).length === 1;
    if (!hasOneUnknown || plan.isComplex) return null;
    return { ...plan, ...description, transform: 'solveNumerically' };
  }
  if (plan.transform !== 'evaluate') return null;
  const operands = listEngineOperands(target.root, plan);
  if (!operands.some((operand) => hasNode(operand, isNumericBinder))) return null;
  return { ...plan, ...description, transform: 'numericValue' };
}
