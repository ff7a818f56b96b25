import { isOperator } from '../../expression/tokenCursor';
import type { Token } from '../../expression/tokens';
import type { InputContext } from '../inputContext';
import { replaceSpan } from '../readingHints';
import type { Word } from './operatorWords';
import { areAdjacent, createToken } from './tokenKinds';

/** Whether the only letter in `text` is an x with a space on each side and an operand after it. */
export function isArithmeticText(text: string): boolean {
  return !/[A-Za-z]/.test(text.replace(/ [xX] +(?=[\d(])/g, ''));
}

/** The `*` that a lone x stands for: in `2 x 3` always, and in `5 x (3 + 2)` if `isArithmetic`. */
export function findTimesSign(
  { token, getNeighbor }: Word,
  { hints }: InputContext,
  isArithmetic: boolean,
): Token | null {
  const name = token.text;
  if (name !== 'x' && name !== 'X') return null;
  const previous = getNeighbor(-1);
  const isAfterNumber = previous?.kind === 'number' && !isOperator(getNeighbor(-2), '**', '_');
  const isTimesSign = isArithmetic
    ? previous?.kind === 'number' || isOperator(previous, ')')
    : isAfterNumber && getNeighbor(1)?.kind === 'number';
  if (!isTimesSign || areAdjacent(previous, token)) return null;
  hints.add(
    `Read ${name} as a multiplication sign`,
    `Use the variable ${name}`,
    replaceSpan(token, `*${name}*`),
  );
  return createToken('operator', '*', token);
}
