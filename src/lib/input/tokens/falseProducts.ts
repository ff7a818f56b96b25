import { ParseError } from '../../expression/parseError';
import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { replaceSpan } from '../readingHints';
import { isName, isOperandEnd, isOperandStart } from './tokenKinds';

/** Refuses `from 0 to 1` and `∑ n=1 to 9`, which would otherwise read as a product of variables. */
function refuseSpokenLimits(tokens: readonly Token[]): void {
  const hasOperator = tokens.some(
    (token) => isOperator(token, '∑', '∏', '∫') || isName(token, 'Sigma', 'sum'),
  );
  const end = tokens.find((token, index) => isName(token, 'to') && isOperandEnd(tokens[index - 1]));
  const word = tokens.find((token) => isName(token, 'from')) ?? (hasOperator ? end : undefined);
  if (word && end) {
    throw new ParseError('Give the limits like this: ∫_0^1 or ∑_{k=1}^n', word);
  }
}

/** Refuses `10 choose 3`, which would otherwise read as a product. */
function refuseSpokenBinomial(tokens: readonly Token[]): void {
  const word = tokens.find(
    (token, index) =>
      isName(token, 'choose') &&
      isOperandEnd(tokens[index - 1]) &&
      isOperandStart(tokens[index + 1]),
  );
  if (word) throw new ParseError('Write “n choose k” as binomial(n, k)', word);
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
  refuseSpokenLimits(tokens);
  refuseSpokenBinomial(tokens);
  addCombinationHints(tokens, context);
}
