import { createElement, createOperator, createRow, type MathmlNode } from '../mathml';
import {
  buildOperand,
  getChildOperand,
  Precedence,
  type Notation,
  type Operand,
} from '../notation';

/** The operand of ° or %. A mixed number needs no brackets here: 12½%. */
function buildAmount(scaled: Operand): MathmlNode {
  const amount = getChildOperand(scaled, 0);
  const isMixedNumber = amount.expression.kind === 'mixedNumber';
  return buildOperand(amount, isMixedNumber ? Precedence.factor : Precedence.atom);
}

export function buildDegrees(degrees: Operand): Notation {
  const mathml = createElement('msup', [buildAmount(degrees), createOperator('∘', 'ORD')]);
  return { mathml, precedence: Precedence.factor };
}

export function buildPercent(percent: Operand): Notation {
  const sign = createOperator('%', 'ORD', { linebreak: 'nobreak' });
  return { mathml: createRow(buildAmount(percent), sign), precedence: Precedence.factor };
}
