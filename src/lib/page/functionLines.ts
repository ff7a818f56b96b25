import { getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import { listSymbolNames } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import {
  findFunctionProblem,
  hasUnknownFunction,
  isSolutionForm,
} from '../operations/functionProblem';

/**
 * What a line is, under a differential equation or recurrence. An auxiliary one is about something
 * else, as a characteristic equation or `C = 3` is.
 */
type FunctionLineRole = 'solution' | 'auxiliary';

/** Returns null if `origin` is no such problem, or if `step` restates its equation. */
export function findFunctionLineRole(step: Step, origin: Step): FunctionLineRole | null {
  const [expression, first] = [getStepExpression(step), getStepExpression(origin)];
  const problem = first && findFunctionProblem(first);
  if (!expression || !problem || !isRelational(expression)) return null;
  // The differentials of `dy = 2y dx` are read as products with a variable d.
  const hasDifferentials =
    listSymbolNames(expression).includes('d') && !listSymbolNames(first).includes('d');
  if (hasDifferentials || !hasUnknownFunction(expression, problem)) return 'auxiliary';
  return isSolutionForm(expression, problem) ? 'solution' : null;
}
