import { createApproximation } from '../../expression/builders';
import type { Expression } from '../../expression/expression';
import { hasApproximation } from '../../expression/notation';
import { ParseError } from '../../expression/parseError';
import { hasNode, mapChildren } from '../../expression/path';
import type { Token } from '../token';
import type { InputParser } from './parser';

function isDecimal(node: Expression): boolean {
  return node.kind === 'number' && node.text.includes('.');
}

/** `side` with the numbers that a ≈ beside it rounds: its decimals, or else its first number. */
export function markRounded(parser: InputParser, side: Expression): Expression {
  const hasDecimal = hasNode(side, isDecimal);
  let isMarked = false;
  function markNode(node: Expression): Expression {
    if (node.kind !== 'number') return parser.copyRecord(node, mapChildren(node, markNode));
    if (hasDecimal ? !isDecimal(node) : isMarked) return node;
    isMarked = true;
    const digitCount = node.text.replace(/e.*|\./g, '').replace(/^0+/, '').length;
    return parser.copyRecord(node, createApproximation(node.text, Math.max(1, digitCount)));
  }
  return markNode(side);
}

/** The sides of a relation, with a number marked as rounded beside each of the signs that is ≈. */
export function markRoundedSides(
  parser: InputParser,
  written: readonly Expression[],
  signs: readonly Token[],
): Expression[] {
  const sides = [...written];
  signs.forEach((sign, signIndex) => {
    if (sign.text !== '≈') return;
    const pair = sides.slice(signIndex, signIndex + 2);
    if (pair.some(hasApproximation)) return;
    const decimalIndex = pair.findLastIndex((side) => hasNode(side, isDecimal));
    const index =
      decimalIndex >= 0
        ? decimalIndex
        : pair.findLastIndex((side) => hasNode(side, ({ kind }) => kind === 'number'));
    const side = pair[index];
    if (!side)
      throw new ParseError('≈ goes beside a rounded number. Between formulas, use =', sign);
    sides[signIndex + index] = markRounded(parser, side);
  });
  return sides;
}
