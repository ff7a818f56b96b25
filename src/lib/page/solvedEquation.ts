import { isConstantValue, listEquationSides } from '../checks/sides';
import { findExpressionWithText, getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import type { Expression } from '../expression/expression';
import { listFreeSymbols } from '../expression/symbols';
import type { Line } from './line';

function findEquation(step: Step): Expression | null {
  const formula = findExpressionWithText(step, ' = ');
  return formula && listEquationSides(formula).length > 0 ? formula : null;
}

/**
 * The equation that `step` solves, if only values of one of its sides stand between the two, and
 * otherwise null. After `2*x = 10 - 4` and `6`, the line `x = 6` does not merely give 6 a name.
 */
export function findSolvedEquation(step: Step, above: Line): Line | null {
  // Under another equation, this spares `step` a parse.
  if (above.step.source.includes(' = ')) return null;
  const answer = findEquation(step);
  const [unknown] = answer ? listEquationSides(answer) : [];
  if (unknown?.kind !== 'symbol') return null;
  let line = above;
  while (line.above && line.verdict?.status === 'checked' && isValueLine(line)) line = line.above;
  const equation = findEquation(line.step);
  return equation && listFreeSymbols(equation).includes(unknown.name) ? line : null;
}

function isValueLine({ step }: Line): boolean {
  const formula = getStepExpression(step);
  return formula !== null && isConstantValue(formula);
}
