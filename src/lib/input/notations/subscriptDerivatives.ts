import type { Expression } from '../../expression/expression';
import { ParseError } from '../../expression/parseError';
import type { InputParser } from '../inputParser';
import { areAdjacent, isName } from '../tokens/tokenKinds';
import { createOrderedVariable, parseDerivativeOperand } from './derivatives';
import { skipAtom, skipExponent } from './lookahead';

const COORDINATE_NAMES = ['x', 'y', 'z', 't'];

/** How many names at the cursor are a subscript without braces: 2 in `∂_xy u`, and 1 in `∂_xu v`. */
function countBareVariables(parser: InputParser): number {
  let count = 1;
  const isJoined = (): boolean => areAdjacent(parser.peek(count - 1), parser.peek(count));
  while (isName(parser.peek(count), parser.peek().text, ...COORDINATE_NAMES) && isJoined()) count++;
  const isBeforeOperand = isName(parser.peek(count)) || parser.isAt('(', count);
  return isBeforeOperand && !isJoined() ? count : 1;
}

/** The variables of `_x`, `_{xy}` or `_{x,y}`. */
function parseSubscriptVariables(parser: InputParser): Expression[] {
  const underscore = parser.advance();
  const opening = parser.peek();
  const isBraced = parser.accept('{');
  const maxCount = isBraced ? Infinity : countBareVariables(parser);
  const variables: Expression[] = [];
  while (variables.length < maxCount && isName(parser.peek())) {
    variables.push(parser.parseVariable());
    if (isBraced) parser.accept(',');
  }
  if (variables.length === 0) {
    const message = 'Put the variable after this sign, as in ∂_x u';
    variables.push(parser.createMissingPart(message, underscore));
  }
  if (isBraced) parser.expectClosing('}', opening);
  return variables;
}

function parseOrder(parser: InputParser): Expression | null {
  return parser.accept('**') ? parser.parseScript() : null;
}

/** The operand of `∂/∂x`, except that the next derivative ends it: the u of `∂_x u ∂_y v`. */
function parseOperand(parser: InputParser): Expression {
  const end = skipExponent(parser, parser.isAt('(', 1) ? skipAtom(parser, 1) : 1);
  const isOneFactor = isName(parser.peek()) && parser.isAt('∂', end);
  if (!isOneFactor) return parseDerivativeOperand(parser);
  const first = parser.peek();
  const factors = [parser.parseFactor()];
  if (parser.isAt('(')) factors.push(parser.parseFactor());
  return parser.finishProduct(factors, first);
}

/** `∂_x u`, `∂_x^2 u`, `∂^2_{xy} u` and `∂_x ∂_y u`. */
export function parseSubscriptDerivative(parser: InputParser): Expression | null {
  const first = parser.peek();
  const names: string[] = [];
  const nodes: Expression[] = [];
  while (parser.isAt('_', skipExponent(parser, 1)) && parser.accept('∂')) {
    const leadingOrder = parseOrder(parser);
    const variables = parseSubscriptVariables(parser);
    const order = leadingOrder ?? parseOrder(parser);
    // In `∂^2_{xy}`, the 2 only counts the variables.
    const isCount = order?.kind === 'number' && Number(order.text) === variables.length;
    if (order && variables.length > 1 && !isCount)
      throw new ParseError('This order doesn’t match the variables', parser.getSpanFrom(first));
    for (const variable of variables) {
      if ('name' in variable) names.push(variable.name);
      nodes.push(createOrderedVariable(variable, variables.length === 1 ? order : null));
    }
  }
  if (nodes.length === 0) return null;
  const operand = parseOperand(parser);
  parser.dependencies.addOperand(operand, names);
  parser.dependencies.addPartialDerivative(operand, names);
  return parser.finishCall('Derivative', [operand, ...nodes], first);
}
