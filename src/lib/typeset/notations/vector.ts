import type { NablaOperator } from '../../expression/expression';
import {
  createElement,
  createNumeral,
  createOperator,
  createParenthesized,
  createRow,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  defineBinary,
  getChildOperand,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

const NABLA = createOperator('∇', 'ORD');
const DOT = createOperator('⋅', 'BIN');
const CROSS = createOperator('×', 'BIN');

const NABLA_PREFIXES: Record<NablaOperator, readonly MathmlNode[]> = {
  gradient: [NABLA],
  divergence: [NABLA, DOT],
  curl: [NABLA, CROSS],
  laplacian: [createElement('msup', [NABLA, createNumeral('2')])],
};

const UNBRACKETED_KINDS = ['symbol', 'dependentVariable', 'undefinedCall', 'matrix'];

export function buildNabla(nabla: Operand, operator: NablaOperator): Notation {
  const operand = getChildOperand(nabla, 0);
  const content = buildOperand(operand);
  const { expression } = operand;
  const isGradient = expression.kind === 'nabla' && expression.operator === 'gradient';
  const isBare = isGradient || UNBRACKETED_KINDS.includes(expression.kind);
  return {
    mathml: createRow(...NABLA_PREFIXES[operator], isBare ? content : createParenthesized(content)),
    precedence: Precedence.prefixOperator,
  };
}

/** The sign of a product ends the operand of ∇, so ∇f · ∇g needs no brackets. */
function buildVectorOperand(operand: Operand): MathmlNode {
  const isNabla = operand.expression.kind === 'nabla';
  return buildOperand(operand, isNabla ? Precedence.prefixOperator : Precedence.application);
}

function defineVectorProduct(sign: MathmlNode): CallNotationBuilder {
  return defineBinary((left, right) => ({
    mathml: createRow(buildVectorOperand(left), sign, buildVectorOperand(right)),
    precedence: Precedence.product,
  }));
}

export const VECTOR_NOTATIONS: CallNotations = {
  dot: defineVectorProduct(DOT),
  cross: defineVectorProduct(CROSS),
};
