import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { joinAsciiSigns } from './asciiSigns';
import { markDifferentials, markLimitSides } from './calculusTokens';
import { checkFalseProducts } from './falseProducts';
import { joinLiteralNames } from './literalNames';
import { resolveNumbers } from './numbers';
import { replacePhrases } from './phrases';
import { removeProse } from './prose';
import { scanTokens } from './scanTokens';
import {
  expandMatrixRows,
  resolveConjunctions,
  resolveLineBreaks,
  trimPunctuation,
} from './separators';
import { resolveSpokenLimits } from './spokenLimits';
import { joinSubscripts } from './subscripts';
import { resolveWolframCalls } from './wolframCalls';
import { resolveWords } from './words';

/** Phrases and false products all have a word, apart from the `U` of a union. */
function hasWord(tokens: readonly Token[]): boolean {
  return tokens.some(({ kind, text }) => kind === 'name' && (text.length > 1 || text === 'U'));
}

/** Resolves everything about typed text that needs no tree, in linear passes over its tokens. */
export function tokenizeInput(context: InputContext): readonly Token[] {
  let tokens: readonly Token[] = trimPunctuation(
    joinAsciiSigns(scanTokens(context.text)),
    context.isPartial,
  );
  if (hasWord(tokens)) {
    tokens = replacePhrases(tokens, context);
    checkFalseProducts(tokens, context);
  }
  tokens = resolveSpokenLimits(removeProse(tokens, context));
  tokens = resolveWolframCalls(expandMatrixRows(resolveLineBreaks(tokens)), context);
  tokens = resolveConjunctions(tokens);
  tokens = resolveNumbers(joinSubscripts(tokens, context.text), context);
  tokens = joinLiteralNames(resolveWords(tokens, context));
  return markDifferentials(markLimitSides(tokens));
}
