import { isAside } from '../checks/newWork';
import { getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import { isIntegral } from '../expression/binders';
import { hasNode } from '../expression/path';
import { printSource } from '../expression/printSource';
import { listSymbolNames } from '../expression/symbols';
import { isRelational } from '../expression/validation';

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

/** The source of the variable that the equation `step` defines, if `above` does not have it. */
function findNewVariable(step: Step, above: Step): string | null {
  const [expression, previous] = [getStepExpression(step), getStepExpression(above)];
  if (expression?.kind !== 'relation' || expression.operators.join() !== '=' || !previous)
    return null;
  const [variable] = expression.children;
  const isNew = variable?.kind === 'symbol' && !listSymbolNames(previous).includes(variable.name);
  return isNew && !hasNode(expression, isIntegral) ? printSource(variable) : null;
}

/** Adds `step` if it is a substitution. It replaces an earlier one for the same variable. */
export function addSubstitution(
  substitutions: readonly string[],
  step: Step,
  above: Step,
): readonly string[] {
  const variable = isSideWorking(step, above) ? findNewVariable(step, above) : null;
  if (variable === null) return substitutions;
  return [...substitutions.filter((source) => !source.startsWith(`${variable} = `)), step.source];
}
