import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { areAdjacent, DERIVATIVE, isOperandEnd, isOperandStart } from './tokenKinds';

/** A word and the tokens around it: `getNeighbor(1)` is the next one. */
export interface Word {
  readonly token: Token;
  readonly getNeighbor: (offset: number) => Token | undefined;
}

const BIG_OPERATORS: ReadonlyMap<string, string> = new Map([
  ['sum', '∑'],
  ['Sigma', '∑'],
  ['prod', '∏'],
  ['Pi', '∏'],
]);

/** Before a bracket, these are functions instead. */
const PREFIX_WORDS: ReadonlyMap<string, string> = new Map([
  ['root', '√'],
  ['derivative', DERIVATIVE],
]);

export const INTEGRAL_WORDS = ['int', 'integral', 'integrate', 'Integrate'];

/** Every word that stands for an operator in some position. */
export const OPERATOR_WORD_PATTERN =
  /^(lim(it)?|deg(rees?)?|int(egral|egrate)?|sum|prod|mod|of|lg|root|derivative)$/i;

/** The operator that a word stands for in this position, such as `lim` in `lim x->0`. */
export function findWordOperator(
  { token: { text }, getNeighbor }: Word,
  context: InputContext,
): string | undefined {
  const next = getNeighbor(1);
  const hasSubscript = isOperator(next, '_');
  if (/^lim(it)?$/i.test(text)) {
    const isApproach =
      hasSubscript || [2, 3].some((offset) => isOperator(getNeighbor(offset), '->'));
    return isApproach ? 'lim' : undefined;
  }
  if (
    /^deg(rees?)?$/.test(text) &&
    getNeighbor(-1)?.kind === 'number' &&
    !isOperator(next, '(') &&
    !context.knownNames.has(text)
  )
    return '°';
  if (INTEGRAL_WORDS.includes(text)) {
    const hasOperand = isOperandStart(next) && !areAdjacent(getNeighbor(0), next);
    const isCall = isOperator(next, '(') && text === 'integrate';
    return hasSubscript || (hasOperand && !isCall) ? '∫' : undefined;
  }
  const isBeforeBareOperand =
    isOperandStart(next) && !isOperator(next, '(') && !areAdjacent(getNeighbor(0), next);
  if (isBeforeBareOperand && PREFIX_WORDS.has(text) && !context.knownNames.has(text))
    return PREFIX_WORDS.get(text);
  if (hasSubscript && isOperator(getNeighbor(4), '=')) return BIG_OPERATORS.get(text);
  if (text === 'mod' && isOperandEnd(getNeighbor(-1)) && !areAdjacent(getNeighbor(0), next))
    return 'mod';
  const isAfterFraction = getNeighbor(-1)?.kind === 'number' && isOperator(getNeighbor(-2), '/');
  const isAfterShare = isAfterFraction || isOperator(getNeighbor(-1), '%', '}');
  return text === 'of' && isAfterShare ? '*' : undefined;
}
