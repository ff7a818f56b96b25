import { isConstantName, isGreekLetterName } from '../../expression/names';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import { findFunction } from '../functionNames';
import type { InputContext } from '../inputContext';
import { areAdjacent, createToken, getDepthChange, hasOperator } from './tokenKinds';

/** SymPy's name for each function whose two arguments Wolfram orders the other way round. */
export const REORDERED_FUNCTIONS: ReadonlyMap<string, string> = new Map([
  ['Log', 'log'],
  ['ArcTan', 'atan2'],
]);

function isFunctionHead(token: Token | undefined, { knownNames }: InputContext): boolean {
  const name = token?.kind === 'name' ? token.text : '';
  const isQuantity = knownNames.has(name) || isGreekLetterName(name) || isConstantName(name);
  return (
    /^[A-Z][a-z]\w/.test(name) &&
    !isQuantity &&
    !REORDERED_FUNCTIONS.has(name) &&
    findFunction(name) !== undefined
  );
}

/**
 * Rewrites `Integrate[f, {x, 0, 1}]`, which would read as an entry, with round brackets. Inside such
 * a call, braces are a tuple, and nested braces are a matrix.
 */
export function resolveWolframCalls(
  tokens: readonly Token[],
  context: InputContext,
): readonly Token[] {
  if (!hasOperator(tokens, '[')) return tokens;
  /** For each open bracket, the pair that replaces it, if any. */
  const replacements: (string | undefined)[] = [];

  function findReplacement(token: Token, index: number): string | undefined {
    const [previous, outer] = [tokens[index - 1], replacements.at(-1)];
    if (token.text === '[') {
      // `Det[[1, 2], [3, 4]]` applies the function to a matrix.
      const isCall = isFunctionHead(previous, context) && !isOperator(tokens[index + 1], '[');
      return isCall && areAdjacent(previous, token) ? '()' : undefined;
    }
    if (token.text !== '{' || !outer || !isOperator(previous, '[', '{', ',')) return undefined;
    return outer === '[]' || isOperator(tokens[index + 1], '{') ? '[]' : '()';
  }

  return tokens.map((token, index) => {
    const depthChange = getDepthChange(token);
    if (depthChange === 0) return token;
    if (depthChange > 0) replacements.push(findReplacement(token, index));
    const bracket = depthChange > 0 ? replacements.at(-1)?.[0] : replacements.pop()?.[1];
    return bracket ? createToken('operator', bracket, token) : token;
  });
}
