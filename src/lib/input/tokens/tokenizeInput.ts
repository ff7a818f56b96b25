import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { markDifferentials, markLimitSides } from './calculusTokens';
import { resolveNumbers } from './numbers';
import { removeProse } from './prose';
import { scanTokens } from './scanTokens';
import {
  expandMatrixRows,
  resolveConjunctions,
  resolveLineBreaks,
  trimPunctuation,
} from './separators';
import { joinSubscripts } from './subscripts';
import { resolveWords } from './words';

/** Resolves everything about typed text that needs no tree, in linear passes over its tokens. */
export function tokenizeInput(context: InputContext): Token[] {
  let tokens = trimPunctuation(scanTokens(context.text), context.isPartial);
  tokens = removeProse(tokens, context);
  tokens = resolveConjunctions(expandMatrixRows(resolveLineBreaks(tokens)));
  tokens = resolveNumbers(joinSubscripts(tokens, context.text), context);
  tokens = resolveWords(tokens, context);
  return markDifferentials(markLimitSides(tokens));
}
