import type { Expression } from '../../expression/expression';
import { ParseError } from '../../expression/parseError';
import { findCommonFunction } from '../functionNames';
import type { InputParser } from '../inputParser';
import { areAdjacent, isName, isOperandStart } from '../tokens/tokenKinds';
import { createOrderedVariable, parseDerivativeOperand } from './derivatives';

/** How many names at the cursor are a subscript without braces: 2 in `∂_xx u`, and 1 in `∂_xu`. */
function countBareVariables(parser: InputParser): number {
  let count = 1;
  const isJoined = (): boolean => areAdjacent(parser.peek(count - 1), parser.peek(count));
  while (isName(parser.peek(count)) && isJoined()) count++;
  return isOperandStart(parser.peek(count)) && !isJoined() ? count : 1;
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
    if (!parser.context.isPartial)
      throw new ParseError('Put the variable after this sign, as in ∂_x u', underscore);
    variables.push({ kind: 'placeholder' });
  }
  if (isBraced) parser.expectClosing('}', opening);
  return variables;
}

/** A lone name is the whole operand, and a function of the variables: the u of `∂_x u ∂_y v`. */
function parseOperand(parser: InputParser, variableNames: readonly string[]): Expression {
  const token = parser.peek();
  const isLoneName =
    isName(token) &&
    !variableNames.includes(token.text) &&
    !findCommonFunction(token.text) &&
    !isName(parser.peek(1)) &&
    !parser.isAt('**', 1);
  if (!isLoneName) return parseDerivativeOperand(parser);
  if (parser.isAt('(', 1) && token.text.length === 1)
    return parser.parseUndefinedCall(parser.advance().text, token);
  const operand = parser.parseFactor();
  if (operand.kind === 'symbol') parser.addDependency(operand.name, variableNames);
  return operand;
}

/** `∂_x u`, `∂_x^2 u`, `∂_{xy} u` and `∂_x ∂_y u`. */
export function parseSubscriptDerivative(parser: InputParser): Expression | null {
  const first = parser.peek();
  const names: string[] = [];
  const nodes: Expression[] = [];
  while (parser.isAt('_', 1) && parser.accept('∂')) {
    const variables = parseSubscriptVariables(parser);
    const order = parser.accept('**') ? parser.parseScript() : null;
    for (const variable of variables) {
      if ('name' in variable) names.push(variable.name);
      // In `∂^2_{xy}`, the 2 only counts the variables.
      nodes.push(createOrderedVariable(variable, variables.length === 1 ? order : null));
    }
    const isCount = order?.kind === 'number' && Number(order.text) === variables.length;
    if (order && variables.length > 1 && !isCount)
      throw new ParseError('This order doesn’t match the variables', parser.getSpanFrom(first));
  }
  if (nodes.length === 0) return null;
  return parser.finishCall('Derivative', [parseOperand(parser, names), ...nodes], first);
}
