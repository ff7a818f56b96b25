import { isSet } from '../checks/setNotation';
import { getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import { isDirectEdit, isEmptyStep } from '../document/step';
import type { Expression } from '../expression/expression';
import { hasApproximation } from '../expression/notation';
import { isCondition } from '../expression/validation';
import type { Line } from './line';
import { isDefinitionStep } from './lineDefinitions';
import { describeOutdatedResult } from './outdatedResult';

/** What History calls the step. */
export function getStepLabel({ customLabel, label }: Step): string {
  return customLabel || label;
}

/** The label above the line on the page. A typed line has none, unless the user gave it one. */
export function getVisibleLabel({ step, index }: Line): string | null {
  if (step.customLabel !== null) return step.customLabel || null;
  return index === 0 || isDirectEdit(step) || isEmptyStep(step) ? null : step.label;
}

/** The text under the line. A fault or a warning takes the place of the operation's own remark. */
export function getRemark(line: Line): string | null {
  return line.definitionError ?? describeOutdatedResult(line) ?? line.step.remark;
}

/** The conditions that hold on `line` and not on the line above. */
export function listNewConditions({ conditions, above }: Line): string[] {
  return conditions.filter((condition) => !above?.conditions.includes(condition));
}

/** Whether `formula` is a set, a point or a list that gives the solutions of the line `above`. */
function isSolutionSet(formula: Expression, above: Line): boolean {
  if (!isSet(formula) && formula.kind !== 'tuple' && formula.kind !== 'list') return false;
  const formulaAbove = getStepExpression(above.step);
  return formulaAbove !== null && isCondition(formulaAbove);
}

/** Whether `line` is an expression that is claimed to equal the line above, so "=" leads it. */
export function isContinuation({ step, above, verdict, comparesRows }: Line): boolean {
  const expression = getStepExpression(step);
  if (!above || !expression || isEmptyStep(step) || isCondition(expression)) return false;
  if (isSolutionSet(expression, above)) return false;
  if (isDefinitionStep(step) || comparesRows) return false;
  // A rounded value is drawn with its own leading "≈".
  if (hasApproximation(expression)) return false;
  if (verdict) return verdict.status !== 'none' && verdict.status !== 'changed';
  return step.operation.claimsEquivalence && !step.isIntentionalChange;
}
