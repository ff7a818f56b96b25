import { getStepExpression } from '../derivation/stepExpression';
import type { Step } from '../document/document';
import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { listSymbolNames } from '../expression/symbols';
import { isRelational } from '../expression/validation';
import {
  findFunctionProblem,
  hasUnknownFunction,
  isSolutionForm,
  type FunctionProblem,
} from '../operations/functionProblem';
import type { Line } from './line';

/**
 * What a line is, under a differential equation or recurrence. An auxiliary one is about something
 * else, as a characteristic equation, `C = 3` or `v = y/x` is.
 */
type FunctionLineRole = 'solution' | 'auxiliary';

/** Cached because `findFunctionLineRole` gets the same `origin` for every line of a problem. */
const problemsByFormula = new WeakMap<Expression, FunctionProblem | null>();

function getFunctionProblem(formula: Expression): FunctionProblem | null {
  if (!problemsByFormula.has(formula)) problemsByFormula.set(formula, findFunctionProblem(formula));
  return problemsByFormula.get(formula) ?? null;
}

/** Returns null if `origin` is no such problem, or if `step` is compared like any other line. */
export function findFunctionLineRole(step: Step, origin: Line): FunctionLineRole | null {
  const first = getStepExpression(origin.step);
  const problem = first && getFunctionProblem(first);
  // The lines of any other problem stay unparsed until they are drawn.
  const expression = problem && getStepExpression(step);
  if (!first || !problem || !expression || !isRelational(expression)) return null;
  if (origin.definitions.some(({ name }) => problem.names.includes(name))) return null;
  const names = listSymbolNames(expression);
  const knownNames = [...listSymbolNames(first), ...problem.names];
  const newNames = names.filter((name) => !knownNames.includes(name));
  if (!hasUnknownFunction(expression, problem)) {
    // After `y' = 2*x - 4`, the line `2*x - 4 = 0` starts to solve for x.
    return newNames.length === 0 && names.includes(problem.variable) ? null : 'auxiliary';
  }
  const [subject] = getChildren(expression);
  const isSubstitution =
    subject?.kind === 'symbol' &&
    newNames.includes(subject.name) &&
    !hasUnknownFunction(subject, problem);
  // The differentials of `dy = 2y dx` are read as products with a variable d.
  if (isSubstitution || newNames.includes('d')) return 'auxiliary';
  return isSolutionForm(expression, problem) ? 'solution' : null;
}
