import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { replaceSpan } from '../readingHints';
import { isName, isOperandEnd, isOperandStart } from './tokenKinds';

/** Refuses `10 choose 3`, which would otherwise read as a product. */
function refuseSpokenBinomial(tokens: readonly Token[], { knownNames }: InputContext): void {
  const word = tokens.find(
    (token, index) =>
      (isName(token, 'choose') || (isName(token, 'nCr') && !isOperator(tokens[index + 1], '('))) &&
      !knownNames.has(token.text) &&
      isOperandEnd(tokens[index - 1]) &&
      isOperandStart(tokens[index + 1]),
  );
  if (word) throw new ParseError('Write “n choose k” as binomial(n, k)', word);
}

/** Refuses the `(mod 5)` of a congruence, which would otherwise read as a factor. */
function refuseBracketedModulus(tokens: readonly Token[]): void {
  const word = tokens.find(
    (token, index) =>
      isName(token, 'mod') &&
      isOperandStart(tokens[index + 1]) &&
      isOperator(tokens[index - 1], '(') &&
      isOperator(tokens[index + 2], ')'),
  );
  if (word) throw new ParseError('Write a congruence as a mod m = b mod m', word);
}

/** `5C2` is 5 times the constant `C2`, or a calculator's count of combinations. `5P2` is alike. */
function addCombinationHints(tokens: readonly Token[], { hints }: InputContext): void {
  tokens.forEach((token, index) => {
    const total = tokens[index - 1];
    if (total?.kind !== 'number' || !/^[CP]\d+$/.test(token.text)) return;
    const name = token.text.startsWith('C') ? 'binomial' : 'nPr';
    const call = `${name}(${total.text}, ${token.text.slice(1)})`;
    hints.add(
      `Read as ${total.text} times ${token.text}`,
      `Use ${call}`,
      replaceSpan({ start: total.start, end: token.end }, call),
    );
  });
}

/** Refuses, or adds a hint to, notation that would otherwise read silently as a product. */
export function checkFalseProducts(tokens: readonly Token[], context: InputContext): void {
  refuseSpokenBinomial(tokens, context);
  refuseBracketedModulus(tokens);
  addCombinationHints(tokens, context);
}
