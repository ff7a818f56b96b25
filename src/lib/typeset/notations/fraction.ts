import { createElement, withOperator } from '../mathml';
import {
  buildOperand,
  defineBinary,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';
import { buildUngrouped } from './brackets';

export function buildQuotient({ path, children }: Operand): Notation {
  const fraction = createElement('mfrac', children.map(buildUngrouped));
  return { mathml: withOperator(fraction, path, 1), precedence: Precedence.factor };
}

export const FRACTION_NOTATIONS: CallNotations = {
  Rational: defineBinary((numerator, denominator) => ({
    mathml: createElement('mfrac', [buildOperand(numerator), buildOperand(denominator)]),
    precedence: Precedence.product,
  })),
};
