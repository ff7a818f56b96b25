import { isAside } from '../checks/newWork';
import { getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import type { Expression } from '../expression/expression';
import { hasNode } from '../expression/path';
import { listSymbolNames } from '../expression/symbols';
import { isRelational } from '../expression/validation';

function isIntegral(node: Expression): boolean {
  return node.kind === 'call' && node.name === 'Integral';
}

/**
 * Whether `step` is an equation written beside the integral of `above`, such as `u = x**2` or
 * `du = 2x dx`, or another aside. The next line then continues `above`, and not `step`.
 */
export function isSideWorking(step: Step, above: Step): boolean {
  const [expression, previous] = [getStepExpression(step), getStepExpression(above)];
  if (!expression || !previous) return false;
  if (isAside(previous, expression)) return true;
  return isRelational(expression) && !isRelational(previous) && hasNode(previous, isIntegral);
}

/** Whether `step` defines a variable that `above` does not have. */
export function isSubstitution(step: Step, above: Step): boolean {
  const [expression, previous] = [getStepExpression(step), getStepExpression(above)];
  if (expression?.kind !== 'relation' || expression.operators.join() !== '=' || !previous)
    return false;
  const [variable] = expression.children;
  const isNew = variable?.kind === 'symbol' && !listSymbolNames(previous).includes(variable.name);
  return isNew && !hasNode(expression, isIntegral);
}
