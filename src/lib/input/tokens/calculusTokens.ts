import { MAX_DEPTH, TOO_DEEP_MESSAGE } from '../../expression/limits';
import { ParseError } from '../../expression/parseError';
import { isClosingBracket, isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { findCommonFunction } from '../functionNames';
import {
  areAdjacent,
  createToken,
  DIFFERENTIAL,
  getDepthChange,
  hasOperator,
  isName,
  isOperandEnd,
  isTermBoundary,
  MOVED_DIFFERENTIAL,
} from './tokenKinds';

/** The longest limit point that can be followed by a side, in tokens: `-3*pi/2`. */
const MAX_POINT_TOKEN_COUNT = 16;

interface OpenIntegral {
  readonly depth: number;
  /** Its differential and variable, if they were found before the end of the integrand. */
  movedTokens: Token[] | null;
}

function isDifferentialAt(tokens: readonly Token[], index: number): boolean {
  const variable = tokens[index + 1];
  if (!isName(tokens[index], 'd') || !variable) return false;
  if (variable.kind !== 'name') return isOperator(variable, '□');
  const isInDerivative =
    isOperator(tokens[index - 1], '/') ||
    (isOperator(tokens[index + 2], '/') && isName(tokens[index + 3], 'd'));
  return !isInDerivative && variable.text !== 'd' && !findCommonFunction(variable.text);
}

/** Marks each integral's differential, and moves it to the end of the integrand: `∫ dx/x`. */
export function markDifferentials(tokens: readonly Token[]): readonly Token[] {
  if (!hasOperator(tokens, '∫')) return tokens;
  const result: Token[] = [];
  const integrals: OpenIntegral[] = [];
  let depth = 0;

  function closeIntegrals(minimumDepth: number): void {
    for (let last; (last = integrals.at(-1))?.movedTokens && last.depth >= minimumDepth;) {
      result.push(...last.movedTokens);
      integrals.pop();
    }
  }

  for (let index = 0, token; (token = tokens[index]); index++) {
    const isDifferential = isDifferentialAt(tokens, index);
    if (isDifferential || (isTermBoundary(token) && isOperandEnd(tokens[index - 1]))) {
      closeIntegrals(depth);
    }
    const integral = integrals.findLast(({ movedTokens }) => movedTokens === null);
    if (isDifferential && integral) {
      const differential = [createToken('operator', DIFFERENTIAL, token), tokens[++index] ?? token];
      const isNumerator = isOperator(tokens[index + 1], '/') && !isOperator(tokens[index + 2], '∫');
      integral.movedTokens = differential;
      if (depth === integral.depth && !isNumerator) closeIntegrals(depth);
      else result.push(createToken('operator', MOVED_DIFFERENTIAL, token));
      continue;
    }
    depth += getDepthChange(token);
    if (isOperator(token, '∫') && integrals.push({ depth, movedTokens: null }) > MAX_DEPTH) {
      throw new ParseError(TOO_DEEP_MESSAGE, token);
    }
    result.push(token);
  }
  closeIntegrals(-Infinity);
  return result;
}

/** The token count of a limit's side at `index`: `^{+}`, or `^+` or `+` before a gap or bracket. */
function getSideTokenCount(tokens: readonly Token[], index: number, isBare: boolean): number {
  const isRaised = isOperator(tokens[index], '**');
  const isBracketed = isRaised && isOperator(tokens[index + 1], '{', '(');
  const signIndex = index + Number(isRaised) + Number(isBracketed);
  const [sign, next] = [tokens[signIndex], tokens[signIndex + 1]];
  if (!isOperator(sign, '+', '-') || !isOperandEnd(tokens[index - 1])) return 0;
  if (isBracketed) return isClosingBracket(next) ? 4 : 0;
  const isBeforeGap =
    isBare && areAdjacent(tokens[index - 1], tokens[index]) && !areAdjacent(sign, next);
  return isClosingBracket(next) || isBeforeGap ? signIndex - index + 1 : 0;
}

/** Replaces the side after a limit's point, as in `x -> 0^+`, by one `side+` or `side-` token. */
export function markLimitSides(tokens: readonly Token[]): readonly Token[] {
  if (!hasOperator(tokens, '->')) return tokens;
  const result: Token[] = [];
  let arrowIndex = -Infinity;
  let pointDepth = 0;
  /** Without brackets around `x->0`, the point ends at the first gap. */
  let isBare = false;
  for (let index = 0, token; (token = tokens[index]); index++) {
    const isInPoint = index - arrowIndex <= MAX_POINT_TOKEN_COUNT && pointDepth >= 0;
    // `^{+}` can be nothing else, so it is a side after a point of any length.
    const isBracedSide = isOperator(token, '**') && isOperator(tokens[index + 1], '{');
    const count =
      isBracedSide || (isInPoint && pointDepth === 0)
        ? getSideTokenCount(tokens, index, isBare)
        : 0;
    if (count > 0) {
      const isRight = hasOperator(tokens.slice(index, index + count), '+');
      result.push(createToken('operator', isRight ? 'side+' : 'side-', token));
      index += count - 1;
      arrowIndex = -Infinity;
      continue;
    }
    if (isInPoint) pointDepth += getDepthChange(token);
    if (isOperator(token, '->')) {
      [arrowIndex, pointDepth] = [index, 0];
      isBare = !isOperator(tokens[index - 2], '{', '(');
    }
    if (isBare && isOperandEnd(token) && !areAdjacent(token, tokens[index + 1]))
      arrowIndex = -Infinity;
    result.push(token);
  }
  return result;
}
