import { createElement, createNumeral, type MathmlNode } from '../mathml';
import {
  buildOperand,
  defineBinary,
  defineUnary,
  Precedence,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

function buildRoot(radicand: Operand, index?: MathmlNode): Notation {
  const content = buildOperand(radicand);
  const root = index ? createElement('mroot', [content, index]) : createElement('msqrt', [content]);
  return { mathml: { ...root, isTall: true }, precedence: Precedence.factor };
}

export const ROOT_NOTATIONS: CallNotations = {
  sqrt: defineUnary((radicand) => buildRoot(radicand)),
  cbrt: defineUnary((radicand) => buildRoot(radicand, createNumeral('3'))),
  root: defineBinary((radicand, index) => buildRoot(radicand, buildOperand(index))),
};
