import { listBinderNames } from '../expression/binders';
import type { Expression } from '../expression/expression';
import { hasNode } from '../expression/path';
import { listFreeSymbols } from '../expression/symbols';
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
  if (plan.kind === 'solve') {
    const hasOneUnknown = listFreeSymbols(plan.statement).length === 1;
    if (!hasOneUnknown || plan.isComplex) return null;
    const label = `${plan.label}, numerically`;
    return { ...plan, label, transform: 'solveNumerically', claimsEquivalence: false };
  }
  if (plan.kind !== 'transform' || plan.transform !== 'evaluate') return null;
  const operands = listEngineOperands(target.root, plan);
  if (!operands.some((operand) => hasNode(operand, isNumericBinder))) return null;
  const label = `${plan.label}, numerically`;
  return { ...plan, label, transform: 'numericValue', claimsEquivalence: false };
}
