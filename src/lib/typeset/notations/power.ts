import { createElement, createIdentifier, withPath, type MathmlNode } from '../mathml';
import {
  buildOperand,
  defineUnary,
  getChildOperand,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';
import { buildUngrouped } from './brackets';
import { buildTrigonometricPower } from './elementaryFunction';

/** Puts `superscript` on `base`, directly above its subscript if it has one: x₁². */
export function attachSuperscript(base: Operand, superscript: MathmlNode): Notation {
  const baseMathml = buildOperand(base, Precedence.atom);
  const mathml =
    baseMathml.tag === 'msub'
      ? createElement('msubsup', [
          ...baseMathml.children.map((piece) => withPath(piece, base.path)),
          superscript,
        ])
      : createElement('msup', [baseMathml, superscript]);
  return { mathml, precedence: Precedence.factor };
}

export function buildPower(power: Operand): Notation {
  const base = getChildOperand(power, 0);
  const exponent = getChildOperand(power, 1);
  const superscript = buildUngrouped(exponent);
  return (
    buildTrigonometricPower(base, exponent, superscript) ?? attachSuperscript(base, superscript)
  );
}

export const POWER_NOTATIONS: CallNotations = {
  exp: defineUnary((exponent) => ({
    mathml: createElement('msup', [createIdentifier('e'), buildOperand(exponent)]),
    precedence: Precedence.factor,
  })),
};
