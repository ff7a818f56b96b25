import { createSymbol, createTuple } from '../../expression/builders';
import { isFiniteSet } from '../../expression/collections';
import type { Expression } from '../../expression/expression';
import { listFreeSymbols } from '../../expression/symbols';
import type { Token } from '../token';
import type { InputParser } from './parser';
import { parseLimits, readAssignment } from './scripts';

/** Whether the bar of `F|_a^b` or `F|_{x=a}` is at the cursor. */
export function isAtEvaluationBar(parser: InputParser): boolean {
  return !parser.scope.fence && parser.isAt('|') && parser.isAt('_', 1);
}

/** The limit `x = 1, y = 2` gives tuples of variables and of values. */
function readAssignments(limit: Expression): { variable?: Expression; value: Expression } {
  const assignments = isFiniteSet(limit) ? limit.children.map(readAssignment) : [];
  const variables = assignments.flatMap(({ variable }) => variable ?? []);
  if (variables.length < 2 || variables.length < assignments.length) return readAssignment(limit);
  return {
    variable: createTuple(variables),
    value: createTuple(assignments.map(({ value }) => value)),
  };
}

/** The limits after `[F]` or `F|`: the value of F at one, or the difference of its values at two. */
export function parseEvaluation(parser: InputParser, body: Expression, first: Token): Expression {
  const limits = parseLimits(parser).flatMap((limit) => (limit ? readAssignments(limit) : []));
  const [name, otherName] = limits.length === 2 ? listFreeSymbols(body) : [];
  const variable = limits[0]?.variable ?? (name && !otherName ? createSymbol(name) : null);
  if (!variable)
    throw parser.createError('Name the variable in the lower limit, such as x = 0', first);
  const [upper = body, lower] = limits
    .reverse()
    .map(({ value }) => parser.finishCall('Subs', [body, variable, value], first));
  return lower
    ? parser.finishNode({ kind: 'sum', signs: ['+', '-'], children: [upper, lower] }, first)
    : upper;
}
