import { isOperator } from '../../expression/tokenCursor';
import { findCommonFunction } from '../functionNames';
import type { InputContext } from '../inputContext';
import { replaceSpan } from '../readingHints';
import type { Word } from './operatorWords';
import { isName, isOperandStart } from './tokenKinds';

const LOST_ORDER_PATTERN = /^d[2-9][A-Za-z]\/d[a-z][2-9]$/;

/** `lg x` and `log10(x)`. */
function expandLogarithm({ token, getNeighbor }: Word): string[] | null {
  const next = getNeighbor(1);
  const base = token.text === 'lg' ? '10' : /^log(\d+)$/i.exec(token.text)?.[1];
  const isBeforeFunction = isName(next) && findCommonFunction(next?.text ?? '');
  return base && isOperandStart(next) && !isBeforeFunction ? ['log', '_', base] : null;
}

/** `3x10^8` uses x as a multiplication sign, and `3x4` may. */
function expandTimesSign(
  { token, getNeighbor }: Word,
  { hints, text }: InputContext,
): string[] | null {
  const [previous, next] = [getNeighbor(-1), getNeighbor(1)];
  if (previous?.kind !== 'number' || isOperator(getNeighbor(-2), '**', '_')) return null;
  const name = token.text;
  if (/^x10$/i.test(name) && isOperator(next, '**')) return ['*', '10'];
  const isOnlyName =
    /^x\d+$/.test(name) &&
    !/[A-Za-z]/.test(text.slice(token.end)) &&
    text.search(/[A-Za-z]/) === token.start;
  if (isOnlyName) {
    const product = `×${name.slice(1)}`;
    hints.add(`Read ${name} as one name`, `Use ${product}`, replaceSpan(token, product));
  }
  return null;
}

/** Either half of `d2y/dx2`, a derivative that lost its superscripts when it was copied. */
function expandDerivativeOrder({ token: { text }, getNeighbor }: Word): string[] | null {
  const isFractionAt = (offset: number): boolean =>
    isOperator(getNeighbor(offset), '/') &&
    LOST_ORDER_PATTERN.test(`${getNeighbor(offset - 1)?.text}/${getNeighbor(offset + 1)?.text}`);
  if (isFractionAt(1)) return ['d', '**', text.charAt(1), text.charAt(2)];
  return isFractionAt(-1) ? ['d', text.charAt(1), '**', text.charAt(2)] : null;
}

/** `Acos(ωt)` has an amplitude, unlike `acos(x)`. */
function expandAmplitude({ token }: Word, { hints }: InputContext): string[] | null {
  if (!/^A(sin|cos|tan)$/.test(token.text)) return null;
  const name = token.text.slice(1);
  hints.add(
    `Read ${token.text} as A·${name}`,
    'Use the inverse function',
    replaceSpan(token, `a${name}`),
  );
  return ['A', name];
}

/** The names, numbers and operators of a word that is shorthand for them, or else null. */
export function expandShorthand(word: Word, context: InputContext): string[] | null {
  return (
    expandLogarithm(word) ??
    expandTimesSign(word, context) ??
    expandDerivativeOrder(word) ??
    expandAmplitude(word, context)
  );
}
