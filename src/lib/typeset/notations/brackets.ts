import {
  createComma,
  createFenced,
  createParenthesized,
  createRow,
  withPath,
  type MathmlNode,
} from '../mathml';
import {
  buildOperand,
  buildOperandList,
  defineUnary,
  getChildOperand,
  Precedence,
  type CallNotationBuilder,
  type CallNotations,
  type Notation,
  type Operand,
} from '../notation';

export function buildGroup(group: Operand): Notation {
  const content = buildOperand(getChildOperand(group, 0));
  return { mathml: createParenthesized(content), precedence: Precedence.atom };
}

/** Builds `operand` where a fraction bar or a superscript already shows its typed grouping. */
export function buildUngrouped(operand: Operand): MathmlNode {
  if (operand.expression.kind !== 'group') return buildOperand(operand);
  return withPath(buildOperand(getChildOperand(operand, 0)), operand.path);
}

export function buildSequence({ children }: Operand, kind: 'tuple' | 'list'): Notation {
  const items = buildOperandList(children);
  const mathml =
    kind === 'list'
      ? createFenced('[', items, ']')
      : createParenthesized(children.length === 1 ? createRow(items, createComma()) : items);
  return { mathml, precedence: Precedence.atom };
}

function defineFenced(open: string, close: string): CallNotationBuilder {
  return defineUnary((argument) => ({
    mathml: createFenced(open, buildOperand(argument), close),
    precedence: Precedence.atom,
  }));
}

export const BRACKET_NOTATIONS: CallNotations = {
  Abs: defineFenced('|', '|'),
  floor: defineFenced('⌊', '⌋'),
  ceiling: defineFenced('⌈', '⌉'),
  norm: defineFenced('‖', '‖'),
};
