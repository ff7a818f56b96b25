import { createProduct, PLACEHOLDER } from '../expression/builders';
import type { Expression } from '../expression/expression';
import {
  getChildIndex,
  getChildren,
  getNode,
  getParentPath,
  withChildren,
} from '../expression/path';
import { createEditResult, type AcceptedEdit, type EditResult } from './editResult';
import { formatLabelText } from './labelText';
import { createSumOfTerms, getFactors, getSignedTerms } from './operands';
import {
  getOperandSpan,
  getSelectedExpression,
  replaceAndSelectNode,
  replaceSelection,
  type OperandSpan,
  type Selection,
} from './selection';

type Deletion = Pick<AcceptedEdit, 'expression' | 'selection'>;

/**
 * Removes terms, factors and the members of a system. A required part becomes a selected
 * placeholder, and deleting that placeholder removes the structure that required it.
 */
export function deleteSelection(root: Expression, selection: Selection): EditResult {
  const label = `Delete ${formatLabelText(getSelectedExpression(root, selection))}`;
  return createEditResult(removeSelection(root, selection), label);
}

/** What is left of the sum or product without `span`, or null if nothing is. */
export function getRemainingOperands(root: Expression, span: OperandSpan): Expression | null {
  const list = getNode(root, span.path);
  if (span.end - span.start === getChildren(list).length) return null;
  const isOutsideSpan = (_: unknown, index: number): boolean =>
    index < span.start || index >= span.end;
  return list.kind === 'sum'
    ? createSumOfTerms(getSignedTerms(list).filter(isOutsideSpan))
    : createProduct(getFactors(list).filter(isOutsideSpan));
}

function removeSelection(root: Expression, selection: Selection): Deletion {
  const span = getOperandSpan(root, selection);
  const remainingOperands = span && getRemainingOperands(root, span);
  if (span && remainingOperands)
    return replaceAndDeselect(root, { path: span.path }, remainingOperands);

  const parentPath = getParentPath(selection.path);
  if (parentPath === null) return replaceAndSelectNode(root, selection.path, PLACEHOLDER);
  const parent = getNode(root, parentPath);
  const index = getChildIndex(selection.path);
  const siblings = getChildren(parent).filter((_, childIndex) => childIndex !== index);
  const [firstSibling = PLACEHOLDER] = siblings;

  if (parent.kind === 'system' || parent.kind === 'disjunction') {
    const remainder = siblings.length > 1 ? withChildren(parent, siblings) : firstSibling;
    return replaceAndDeselect(root, { path: parentPath }, remainder);
  }
  if (getNode(root, selection.path).kind !== 'placeholder' || !canCollapse(parent)) {
    return replaceAndSelectNode(root, selection.path, PLACEHOLDER);
  }
  return replaceSelection(root, { path: parentPath }, firstSibling);
}

function replaceAndDeselect(
  root: Expression,
  selection: Selection,
  remainder: Expression,
): Deletion {
  return { expression: replaceSelection(root, selection, remainder).expression, selection: null };
}

/** Whether `node` can be replaced by its other operand, or by a placeholder if it has only one. */
function canCollapse(node: Expression): boolean {
  switch (node.kind) {
    case 'quotient':
    case 'power':
    case 'group':
    case 'definition':
    case 'sum':
    case 'transpose':
    case 'degrees':
    case 'percent':
    case 'quantity':
    case 'primedCall':
    case 'primedGroup':
    case 'nabla':
      return true;
    case 'relation':
      return node.children.length === 2;
    case 'call':
    case 'undefinedCall':
      return node.children.length === 1;
    default:
      return false;
  }
}
