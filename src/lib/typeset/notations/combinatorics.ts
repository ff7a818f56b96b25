import { createElement, createOperator, createParenthesized, createRow } from '../mathml';
import {
  buildOperand,
  defineBinary,
  defineUnary,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
} from '../notation';

function defineFactorial(markCount: number): CallNotationBuilder {
  const mark = createOperator('!', 'CLOSE', { linebreak: 'nobreak' });
  return defineUnary((argument) => ({
    mathml: createRow(
      buildOperand(argument, Precedence.atom),
      ...Array.from({ length: markCount }, () => mark),
    ),
    precedence: Precedence.factor,
  }));
}

export const COMBINATORICS_NOTATIONS: CallNotations = {
  factorial: defineFactorial(1),
  factorial2: defineFactorial(2),
  binomial: defineBinary((total, chosen) => ({
    mathml: createParenthesized(
      createElement('mfrac', [buildOperand(total), buildOperand(chosen)], { linethickness: '0' }),
    ),
    precedence: Precedence.atom,
  })),
};
