import { createNumber, createTuple } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { SIGNS } from '../../expression/parser';
import { isClosingBracket, isOpeningBracket } from '../../expression/tokenCursor';
import { isName, type Token } from '../token';
import type { InputParser } from './parser';

/** A name that is never a call or a product, such as the x of `dx`, or any other single operand. */
export function parseVariable(parser: InputParser): Expression {
  const token = parser.peek();
  if (token.kind === 'name' || token.kind === 'symbol') return parser.parseNamedLeaf();
  const isPlainNumber = token.kind === 'number' && !token.text.endsWith(']');
  return isPlainNumber
    ? parser.record(createNumber(parser.advance().text), token)
    : parser.parsePrimary();
}

/** Runs `parse` after an optional sign, which covers its result. */
function parseSigned(parser: InputParser, parse: (first: Token) => Expression): Expression {
  const first = parser.peek();
  const sign = parser.acceptAny(SIGNS) ?? '+';
  const node = parse(parser.peek());
  return sign === '+'
    ? node
    : parser.finishNode({ kind: 'sum', signs: [sign], children: [node] }, first);
}

/** A subscript or superscript: one optionally signed word, or anything in brackets. */
export function parseScript(parser: InputParser): Expression {
  return parseSigned(parser, () => {
    const operand = parseVariable(parser);
    return operand.kind === 'group' ? operand.children[0] : operand;
  });
}

/** The `^2` of a function or a differential, if it is at the cursor. */
export function parseOrder(parser: InputParser): Expression | null {
  return parser.accept('**') ? parseScript(parser) : null;
}

export function createOrderedVariable(variable: Expression, order: Expression | null): Expression {
  return order ? createTuple([variable, order]) : variable;
}

/** A bound or a limit point without brackets: a script, which `2pi` and `pi/2` extend. */
export function parseBound(parser: InputParser): Expression {
  return parseSigned(parser, (first) => {
    let bound = parseScript(parser);
    const isJoined = (): boolean => !isOpeningBracket(first) && !parser.peek().isSpaced;
    if (isJoined() && isName(parser.peek(), 'pi'))
      bound = parser.finishProduct([bound, parseScript(parser)], first);
    if (!isJoined() || !parser.accept('/')) return bound;
    return parser.finishNode({ kind: 'quotient', children: [bound, parseScript(parser)] }, first);
  });
}

/** A limit that is not written is null. */
export type Limits = readonly [lower: Expression | null, upper: Expression | null];

/** `_a^b` in either order. */
export function parseLimits(parser: InputParser): Limits {
  const upper = parser.accept('**') ? parseBound(parser) : null;
  // Pasted text often loses the underscore, and nobody means the power in `∫0^1`.
  const isBareLower =
    !parser.context.isLatex && /^[01]$/.test(parser.peek().text) && parser.isAt('**', 1);
  const lower = parser.accept('_') || isBareLower ? parseBound(parser) : null;
  return [lower, upper ?? (parser.accept('**') ? parseBound(parser) : null)];
}

/** The variable and the value of the limit `x=a`. The limit `a` has no variable. */
export function readAssignment(limit: Expression): { variable?: Expression; value: Expression } {
  const isAssignment = limit.kind === 'relation' && limit.operators.join() === '=';
  const [variable, value = limit] = isAssignment ? limit.children : [];
  return { variable, value };
}

/** The token count of a limit's side at the cursor: `^{+}`, or `^+` or `+` before a gap or bracket. */
export function countSideTokens(parser: InputParser, endsAtGap = false): number {
  const isBracketed = parser.isAt('**') && isOpeningBracket(parser.peek(1));
  const signOffset = Number(parser.isAt('**')) + Number(isBracketed);
  if (!parser.isAt('+', signOffset) && !parser.isAt('-', signOffset)) return 0;
  const next = parser.peek(signOffset + 1);
  if (isBracketed) return isClosingBracket(next) ? 4 : 0;
  const isBeforeGap = endsAtGap && !parser.peek().isSpaced && next.isSpaced;
  return isClosingBracket(next) || next.kind === 'end' || isBeforeGap ? signOffset + 1 : 0;
}
