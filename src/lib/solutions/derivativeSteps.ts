import type { Expression } from '../expression/expression';
import { getChildren, hasNode, mapChildren } from '../expression/path';
import { isUndefinedFunction, readCalculusCall } from './calculusCalls';
import { findDerivativeRule, type DerivativeRule } from './derivativeRules';
import { removeRedundantBrackets } from './removeRedundantBrackets';
import type { WorkedStep } from './workedStep';

const MAX_STEP_COUNT = 100;

/**
 * Works out `derivative`, a first derivative, without simplifying the result. Derivatives that need
 * the same rule take it in one step. Returns null if one of them has no rule.
 */
export function listDerivativeSteps(derivative: Expression): WorkedStep[] | null {
  const steps: WorkedStep[] = [];
  let expression = removeRedundantBrackets(derivative);
  while (steps.length < MAX_STEP_COUNT) {
    const rules = listPendingDerivatives(expression).map(findRule);
    if (!rules.every((rule) => rule !== null)) return null;
    // Rules that split a derivative come first, so that the parts can be finished together.
    const rule = rules.find(({ result }) => hasNode(result, isPendingDerivative)) ?? rules[0];
    if (!rule) return steps;
    expression = removeRedundantBrackets(applyRule(expression, rule.label));
    steps.push({ label: rule.label, expression, conditions: [] });
  }
  return null;
}

function isPendingDerivative(node: Expression): boolean {
  return readCalculusCall(node)?.name === 'Derivative' && !isUndefinedFunction(node);
}

function listPendingDerivatives(node: Expression): Expression[] {
  return isPendingDerivative(node) ? [node] : getChildren(node).flatMap(listPendingDerivatives);
}

function findRule(derivative: Expression): DerivativeRule | null {
  const [operand, variable] = getChildren(derivative);
  return operand && variable?.kind === 'symbol' ? findDerivativeRule(operand, variable.name) : null;
}

function applyRule(node: Expression, label: string): Expression {
  if (!isPendingDerivative(node)) return mapChildren(node, (child) => applyRule(child, label));
  const rule = findRule(node);
  return rule?.label === label ? rule.result : node;
}
