import type { Expression } from '../expression/expression';
import { getChildren } from '../expression/path';
import { createEditResult, refuseEdit, type EditResult } from './editResult';
import { formatLabelText } from './labelText';
import { getSelectedExpression, replaceSelection, type Selection } from './selection';

const WRAPPER_KINDS: ReadonlySet<Expression['kind']> = new Set([
  'call',
  'undefinedCall',
  'group',
  'transpose',
  'degrees',
  'percent',
  'quantity',
  'primedCall',
  'primedGroup',
  'nabla',
]);

/** The argument of a node that has exactly one. */
function getOnlyArgument(node: Expression): Expression | undefined {
  const children = getChildren(node);
  return WRAPPER_KINDS.has(node.kind) && children.length === 1 ? children[0] : undefined;
}

export function canUnwrapSelection(root: Expression, selection: Selection): boolean {
  return getOnlyArgument(getSelectedExpression(root, selection)) !== undefined;
}

/** Replaces the selected node by its only argument. */
export function unwrapSelection(root: Expression, selection: Selection): EditResult {
  const node = getSelectedExpression(root, selection);
  const argument = getOnlyArgument(node);
  if (!argument) return refuseEdit('Only a part with exactly one argument can be unwrapped');
  const label = `Unwrap ${formatLabelText(node)}`;
  return createEditResult(replaceSelection(root, selection, argument), label);
}
