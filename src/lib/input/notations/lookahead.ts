import type { TextSpan } from '../../expression/parseError';
import { isOpeningBracket, type TokenCursor } from '../../expression/tokenCursor';
import { areAdjacent, isOperandStart, isSign } from '../tokens/tokenKinds';

/** Every factor of a product can have a hint, so the look-ahead of each is bounded. */
const MAX_HINTED_FACTOR_COUNT = 8;

/** The offset after the token at `offset`, or after its closing bracket if it opens one. */
export function skipAtom(cursor: TokenCursor, offset: number): number {
  return (isOpeningBracket(cursor.peek(offset)) ? cursor.getClosingOffset(offset) : offset) + 1;
}

/** Whether the brackets that open at the cursor directly hold a comma. */
export function hasCommaInBrackets(cursor: TokenCursor): boolean {
  const end = skipAtom(cursor, 0);
  for (let offset = 1; offset < end; offset = skipAtom(cursor, offset)) {
    if (cursor.isAt(',', offset)) return true;
  }
  return false;
}

/** The offset after the `^2`, `^-1` or `^{n}` at `offset`, or `offset` if there is none. */
export function skipExponent(cursor: TokenCursor, offset: number): number {
  if (!cursor.isAt('**', offset)) return offset;
  return skipAtom(cursor, offset + (isSign(cursor.peek(offset + 1)) ? 2 : 1));
}

/** From `first` through the factors at the cursor that are written with no space between them. */
export function getSpanThroughFactors(cursor: TokenCursor, first: TextSpan): TextSpan {
  let offset = 0;
  let factorCount = 0;
  do {
    offset = skipExponent(cursor, skipAtom(cursor, offset));
  } while (
    ++factorCount < MAX_HINTED_FACTOR_COUNT &&
    isOperandStart(cursor.peek(offset)) &&
    areAdjacent(cursor.peek(offset - 1), cursor.peek(offset))
  );
  return { start: first.start, end: cursor.peek(offset - 1).end };
}
