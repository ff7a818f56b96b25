import { createProduct } from '../expression/builders';
import type { Expression, RelationNode, RelationOperator } from '../expression/expression';
import { getChildren, getNode, type Path } from '../expression/path';
import { needsBrackets } from '../expression/precedence';
import { NESTED_EQUATION_MESSAGE } from '../expression/validation';
import { createEditResult, refuseEdit, type EditResult } from './editResult';
import { joinOperands } from './joinOperands';
import { createSumOfTerms, getSignedTerms, isOperandList, type SignedTerm } from './operands';
import { getOperator, type Operator, type OperatorPosition } from './operators';
import { replaceSelection } from './selection';

const OPERATOR_SYMBOLS: Partial<Record<Operator, string>> = {
  '*': '·',
  '-': '−',
  '!=': '≠',
  '<=': '≤',
  '>=': '≥',
};

export function formatOperator(operator: Operator): string {
  return OPERATOR_SYMBOLS[operator] ?? operator;
}

export function isRelationOperator(operator: Operator): operator is RelationOperator {
  return /[=<>]/.test(operator);
}

/** Gives what the formula reads as under normal precedence with `operator` at `position`. */
export function changeOperator(
  root: Expression,
  position: OperatorPosition,
  operator: Operator,
): EditResult {
  const currentOperator = getOperator(root, position) ?? '+';
  const label = `Change ${formatOperator(currentOperator)} to ${formatOperator(operator)}`;
  const node = getNode(root, position.path);
  if (operator === currentOperator) return acceptFormula(root, label);
  if (position.index === 0) return changeLeadingSign(root, position.path, operator, label);
  if (!isRelationOperator(operator)) {
    return acceptFormula(joinOperands(root, position, operator), label);
  }
  if (node.kind !== 'relation' && position.path !== '') {
    return refuseEdit(NESTED_EQUATION_MESSAGE);
  }
  const relation = createRelationAt(node, position.index, operator);
  return acceptFormula(replaceSelection(root, { path: position.path }, relation).expression, label);
}

/** Removes a leading sign. The operands of any other operator join as a product. */
export function deleteOperator(root: Expression, position: OperatorPosition): EditResult {
  const label = `Delete ${formatOperator(getOperator(root, position) ?? '+')}`;
  if (position.index === 0) return changeLeadingSign(root, position.path, '+', label);
  const node = getNode(root, position.path);
  if (hasNumberAtEdge(node, position.index - 1, -1) && hasNumberAtEdge(node, position.index, 0)) {
    return refuseEdit('Two numbers need an operator between them');
  }
  return acceptFormula(joinOperands(root, position, '*'), label);
}

function acceptFormula(expression: Expression, label: string): EditResult {
  return createEditResult({ expression, selection: null }, label);
}

function changeLeadingSign(
  root: Expression,
  path: Path,
  operator: Operator,
  label: string,
): EditResult {
  if (operator !== '+' && operator !== '-') {
    return refuseEdit(`${formatOperator(operator)} needs something on its left`);
  }
  const terms = replaceLeadingSign(getSignedTerms(getNode(root, path)), operator);
  return acceptFormula(replaceSelection(root, { path }, createSumOfTerms(terms)).expression, label);
}

/** Whether the first (0) or last (-1) operand of child `index` is a number outside brackets. */
function hasNumberAtEdge(parent: Expression, index: number, edge: 0 | -1): boolean {
  const child = getChildren(parent).at(index);
  if (!child || !isOperandList(child)) return child?.kind === 'number';
  const edgeIndex = edge === 0 ? 0 : getChildren(child).length - 1;
  return !needsBrackets(parent, index) && hasNumberAtEdge(child, edgeIndex, edge);
}

/** Makes the operator before child `index` of `node` a relation sign. */
function createRelationAt(
  node: Expression,
  index: number,
  operator: RelationOperator,
): RelationNode {
  if (node.kind === 'relation') {
    const operators = node.operators.map((current, operatorIndex) =>
      operatorIndex === index - 1 ? operator : current,
    );
    return { ...node, operators };
  }
  const children = getChildren(node);
  const terms = getSignedTerms(node);
  const sides =
    node.kind === 'sum'
      ? [terms.slice(0, index), replaceLeadingSign(terms.slice(index), '+')].map(createSumOfTerms)
      : [createProduct(children.slice(0, index)), createProduct(children.slice(index))];
  return { kind: 'relation', operators: [operator], children: sides };
}

function replaceLeadingSign(terms: readonly SignedTerm[], sign: '+' | '-'): SignedTerm[] {
  return terms.map((term, index) => (index === 0 ? { ...term, sign } : term));
}
