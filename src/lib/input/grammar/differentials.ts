import { findCommonFunction } from '../../expression/names';
import { isOpeningBracket } from '../../expression/tokenCursor';
import { isName, isVariable } from '../token';
import type { InputParser, OpenIntegral } from './parser';
import { parseVariable } from './scripts';

export function isAtDifferentialSign(parser: InputParser, offset: number): boolean {
  return isName(parser.peek(offset), 'd') || parser.isAt('∂', offset);
}

/** Whether `dx` or `∂x` is at `offset`. */
export function isAtDerivativeVariable(parser: InputParser, offset: number): boolean {
  return isAtDifferentialSign(parser, offset) && isVariable(parser.peek(offset + 1));
}

/** Whether `d/dx`, `dy/dx`, `d^2y/dx^2`, `d(x^2)/dx` or `∂f/∂x` starts at `start`. */
export function isAtSlashedDerivative(parser: InputParser, start = 0): boolean {
  if (!isAtDifferentialSign(parser, start)) return false;
  let offset = parser.skipExponent(start + 1);
  if (isVariable(parser.peek(offset))) offset++;
  if (isOpeningBracket(parser.peek(offset))) offset = parser.skipAtom(offset);
  return parser.isAt('/', offset) && isAtDerivativeVariable(parser, offset + 1);
}

/** The integral that the `dx` at the cursor belongs to, if there is such a pair. */
export function findDifferentialOwner(parser: InputParser): OpenIntegral | undefined {
  if (parser.openIntegrals.length === 0 || !isName(parser.peek(), 'd')) return undefined;
  const variable = parser.peek(1);
  const isWord = variable.kind === 'name';
  if (
    !isVariable(variable) ||
    (isWord && (variable.text === 'd' || findCommonFunction(variable.text)))
  )
    return undefined;
  if (parser.isAt('/', -1) || isAtSlashedDerivative(parser)) return undefined;
  return parser.openIntegrals.findLast((integral) => integral.variable === null);
}

/** Whether the `dx` at the cursor ends its integrand, unlike those of `∫ dx/x` and `∫ (x dx)`. */
export function isAtFinalDifferential(parser: InputParser): boolean {
  const isOutermost = findDifferentialOwner(parser)?.bracketDepth === parser.bracketDepth;
  return isOutermost && (!parser.isAt('/', 2) || parser.isAt('∫', 3));
}

/** Consumes the `dx` at the cursor, if there is one, as the variable of its integral. */
export function acceptDifferential(parser: InputParser): boolean {
  const integral = findDifferentialOwner(parser);
  if (!integral) return false;
  parser.advance();
  integral.variable = parseVariable(parser);
  return true;
}
