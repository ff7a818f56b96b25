import { createSymbol } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { ParseError } from '../../expression/parseError';
import { listFreeSymbols } from '../../expression/symbols';
import type { Token } from '../../expression/tokens';
import { checkTreeSize } from '../../expression/validation';
import type { InputParser } from '../inputParser';
import { parseLimits, readAssignment } from './bigOperators';

/** Whether the bar of `F|_a^b` or `F|_{x=a}` is at the cursor. */
export function isAtEvaluationBar(parser: InputParser): boolean {
  return parser.openFence === null && parser.isAt('|') && parser.isAt('_', 1);
}

/** The limits after `[F]` or `F|`: the value of F at one, or the difference of its values at two. */
export function parseEvaluation(parser: InputParser, body: Expression, first: Token): Expression {
  // Two limits double the body, so nested evaluations grow exponentially.
  checkTreeSize(body, parser.getSpanFrom(first));
  const limits = parseLimits(parser).flatMap((limit) => (limit ? readAssignment(limit) : []));
  const [name, ...otherNames] = listFreeSymbols(body);
  const onlyVariable =
    name && otherNames.length === 0 && limits.length === 2 ? createSymbol(name) : null;
  const variable = limits[0]?.variable ?? onlyVariable;
  if (!variable) {
    throw new ParseError(
      'Name the variable in the lower limit, such as x = 0',
      parser.getSpanFrom(first),
    );
  }
  const values = limits
    .reverse()
    .map(({ value }) => parser.finishCall('Subs', [body, variable, value], first));
  return parser.finishSum(values.length === 2 ? ['+', '-'] : ['+'], values, first);
}
