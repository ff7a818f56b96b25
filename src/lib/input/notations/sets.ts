import { createCall, createConstant } from '../../expression/builders';
import type { Expression } from '../../expression/expression';

export const SET_OPERATIONS = { '∪': 'Union', '∩': 'Intersection', '∖': 'Complement' } as const;

export function createInterval(
  bounds: readonly Expression[],
  isLeftOpen: boolean,
  isRightOpen: boolean,
): Expression {
  const flags = isLeftOpen || isRightOpen ? [isLeftOpen, isRightOpen] : [];
  return createCall('Interval', [
    ...bounds,
    ...flags.map((flag) => createConstant(flag ? 'True' : 'False')),
  ]);
}

/** Beside a set operator, `(0, 1)` and `[0, 1]` are intervals. */
export function convertToSet(node: Expression): Expression {
  if (node.kind === 'group') return node.children[0];
  const isPair = (node.kind === 'tuple' || node.kind === 'list') && node.children.length === 2;
  return isPair
    ? createInterval(node.children, node.kind === 'tuple', node.kind === 'tuple')
    : node;
}
