import { createProduct } from '../expression/builders';
import type { Expression } from '../expression/expression';
import {
  getChildIndex,
  getChildPath,
  getChildren,
  getNode,
  getParentPath,
  replaceNode,
  type Path,
} from '../expression/path';
import type { FormulaRegion } from '../typeset/regions';
import {
  createSumOfTerms,
  getFactors,
  getSignedTerms,
  isOperandList,
  isSingleTermSum,
} from './operands';

/**
 * A node, or with `range` adjacent terms or factors of the node at `path`. Only a range includes
 * the sign of its first term.
 */
export type Selection = FormulaRegion;

/** The children from `start` up to, but excluding, `end` of the sum or product at `path`. */
export interface OperandSpan {
  readonly path: Path;
  readonly start: number;
  readonly end: number;
}

/** A whole formula after an edit, and the part of it that the edit produced. */
export interface Replacement {
  readonly expression: Expression;
  readonly selection: Selection;
}

export function areSelectionsEqual(first: Selection | null, second: Selection | null): boolean {
  return (
    first?.path === second?.path &&
    first?.range?.start === second?.range?.start &&
    first?.range?.end === second?.range?.end
  );
}

export function getSelectedExpression(root: Expression, { path, range }: Selection): Expression {
  return range ? getSpanExpression(root, { path, ...range }) : getNode(root, path);
}

/** Terms keep their signs. */
export function getSpanExpression(root: Expression, { path, start, end }: OperandSpan): Expression {
  const node = getNode(root, path);
  return node.kind === 'sum'
    ? createSumOfTerms(getSignedTerms(node).slice(start, end))
    : createProduct(getFactors(node).slice(start, end));
}

/** Returns null unless `selection` consists of terms or factors. */
export function getOperandSpan(root: Expression, { path, range }: Selection): OperandSpan | null {
  if (range) return { path, ...range };
  const parentPath = getParentPath(path);
  if (parentPath === null || !isOperandList(getNode(root, parentPath))) return null;
  const index = getChildIndex(path);
  return { path: parentPath, start: index, end: index + 1 };
}

/** Selects `span`, without a range if a path alone covers the same part. */
export function selectSpan(root: Expression, { path, start, end }: OperandSpan): Selection {
  const node = getNode(root, path);
  if (end - start === getChildren(node).length) return { path };
  const hasLeadingSign = node.kind === 'sum' && node.signs[start] !== '+';
  if (end - start === 1 && !hasLeadingSign) return { path: getChildPath(path, start) };
  return { path, range: { start, end } };
}

/**
 * Replaces the selected part and nothing else. Terms join the surrounding sum and factors the
 * surrounding product wherever that keeps the value; elsewhere the replacement is in brackets.
 */
export function replaceSelection(
  root: Expression,
  selection: Selection,
  replacement: Expression,
): Replacement {
  const span = getOperandSpan(root, selection);
  if (!span) return replaceAndSelectNode(root, selection.path, replacement);
  const list = getNode(root, span.path);
  if (!selection.range) {
    const isInBrackets = getNode(root, selection.path).kind === replacement.kind;
    const isSubtracted = list.kind === 'sum' && list.signs[span.start] !== '+';
    if (isInBrackets || isSubtracted)
      return replaceAndSelectNode(root, selection.path, replacement);
  }
  return list.kind === 'sum'
    ? replaceTerms(root, span, replacement)
    : replaceFactors(root, span, replacement);
}

/** Puts `node` at `path` as it is. Its path shortens if it absorbs the group around it. */
export function replaceAndSelectNode(root: Expression, path: Path, node: Expression): Replacement {
  const expression = replaceNode(root, path, node);
  const parentPath = getParentPath(path);
  const isGroupAbsorbed =
    parentPath !== null &&
    getNode(root, parentPath).kind === 'group' &&
    getNode(expression, parentPath).kind !== 'group';
  return { expression, selection: { path: isGroupAbsorbed ? parentPath : path } };
}

function replaceTerms(root: Expression, span: OperandSpan, replacement: Expression): Replacement {
  const terms = getSignedTerms(getNode(root, span.path));
  const newTerms = getSignedTerms(replacement);
  if (span.end - span.start === terms.length)
    return replaceAndSelectNode(root, span.path, replacement);
  const sum = createSumOfTerms([
    ...terms.slice(0, span.start),
    ...newTerms,
    ...terms.slice(span.end),
  ]);
  return replaceOperandList(root, span, sum, newTerms.length);
}

function replaceFactors(root: Expression, span: OperandSpan, replacement: Expression): Replacement {
  const factors = getFactors(getNode(root, span.path));
  if (span.end - span.start === factors.length)
    return replaceAndSelectNode(root, span.path, replacement);
  const followingFactors = factors.slice(span.end);
  if (span.start === 0 && isSingleTermSum(replacement)) {
    // The sign of a first factor leads the whole product: -3*x, not (-3)*x.
    const signedProduct = getSignedTerms(replacement).map(({ sign, term }) => ({
      sign,
      term: createProduct([...getFactors(term), ...followingFactors]),
    }));
    return replaceSelection(root, { path: span.path }, createSumOfTerms(signedProduct));
  }
  const newFactors = getFactors(replacement);
  const product = createProduct([
    ...factors.slice(0, span.start),
    ...newFactors,
    ...followingFactors,
  ]);
  return replaceOperandList(root, span, product, newFactors.length);
}

function replaceOperandList(
  root: Expression,
  { path, start }: OperandSpan,
  list: Expression,
  newOperandCount: number,
): Replacement {
  const { expression, selection } = replaceAndSelectNode(root, path, list);
  const newSpan = { path: selection.path, start, end: start + newOperandCount };
  return { expression, selection: selectSpan(expression, newSpan) };
}
