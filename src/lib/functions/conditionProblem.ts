import { formatLabelText } from '../edits/labelText';
import type { Expression } from '../expression/expression';
import { expandNotation } from '../expression/notation';
import { hasNode } from '../expression/path';
import { isRelational } from '../expression/validation';
import { findFunctionProblem, type FunctionProblem } from '../operations/functionProblem';
import { createComparison } from '../operations/nodes';
import { getOperand, type OperationTarget } from '../operations/operation';
import { OperationError } from '../operations/operationError';
import { createParameterValues, type ParameterTexts } from '../operations/parameters';
import type { CatalogFunction } from './catalog';
import { listEditedParameters } from './functionFields';
import { readConditions, restoreFunctionCalls } from './naturalInput';

/** An equation together with the conditions from the form, as Solve takes them. */
export interface ConditionProblem {
  readonly root: Expression;
  readonly label: string;
}

const PROBLEM_KINDS = new Map<string, FunctionProblem['kind']>([
  ['dsolve', 'differential'],
  ['rsolve', 'recurrence'],
]);

/** Whether `condition` has one of the functions `names`, as `y(0)`, `a[0]` or `a_0`. */
function mentionsFunction(condition: Expression, names: readonly string[]): boolean {
  return hasNode(
    expandNotation(condition),
    (node) =>
      (node.kind === 'undefinedCall' || node.kind === 'symbol') &&
      names.some((name) => node.name === name || node.name.startsWith(`${name}_`)),
  );
}

/**
 * The problem that Solve answers for `dsolve` or `rsolve`, since it verifies its solutions.
 * Returns null for a part of the formula, and if the form sets an option that only SymPy has.
 */
export function findConditionProblem(
  definition: CatalogFunction,
  target: OperationTarget,
  texts: ParameterTexts,
): ConditionProblem | null {
  const kind = PROBLEM_KINDS.get(definition.name);
  if (!kind || getOperand(target) !== target.root) return null;
  const statement = isRelational(target.root) ? target.root : createComparison(target.root, '=');
  const problem = findFunctionProblem(statement);
  if (problem?.kind !== kind) return null;
  const [edited, ...otherEdited] = listEditedParameters(definition, target, texts);
  if (!edited) return { root: statement, label: definition.title };
  if (edited.kind !== 'conditions' || otherEdited.length > 0) return null;

  const items = createParameterValues(texts, target).getArguments(edited.name);
  const conditions = readConditions(items, edited.name).map((condition) =>
    restoreFunctionCalls(condition, statement),
  );
  const equations = statement.kind === 'system' ? statement.children : [statement];
  const root: Expression = { kind: 'system', children: [...equations, ...conditions] };
  if (
    !conditions.every((item) => mentionsFunction(item, problem.names)) ||
    !findFunctionProblem(root)
  ) {
    const [name] = problem.names;
    throw new OperationError(`Give ${name} at a point, such as ${name}(0) = 1`, edited.name);
  }
  return { root, label: `${definition.title}, with ${conditions.map(formatLabelText).join(', ')}` };
}
