import type { SymbolDefinition } from '../derivation/model';
import { createRelation, getOppositeSign } from '../expression/builders';
import { areExpressionsEqual } from '../expression/equality';
import type { Expression } from '../expression/expression';
import {
  getChildIndex,
  getChildren,
  getNode,
  getParentPath,
  replaceNode,
} from '../expression/path';
import { hasPlusMinus } from '../expression/plusMinus';
import { printSource } from '../expression/printSource';
import { hasPlaceholder } from '../expression/symbols';
import { getKnownSign } from '../operations/knownSign';
import { createComparison, ONE, ZERO } from '../operations/nodes';
import { PLACEHOLDER_MESSAGE } from '../operations/operationError';
import { divideSide, isOrdering, multiplySide, reverseRelationOperator } from '../operations/sides';
import { isNoncommutative } from '../operations/valueType';
import type { Crossing } from './crossing';
import { getRemainingOperands } from '../edits/deleteSelection';
import { createEditResult, refuseEdit, type EditResult } from '../edits/editResult';
import { formatLabelText } from '../edits/labelText';
import { createSumOfTerms, getSignedTerms } from '../edits/operands';
import {
  getOperandSpan,
  getSelectedExpression,
  replaceSelection,
  selectSpan,
  type Selection,
} from '../edits/selection';

const MOVE_ACROSS = { name: 'moveAcross', claimsEquivalence: true };

/**
 * Moves the selection to the other side of its relation. A term changes sign and is put in the gap
 * `gapIndex` of that side. A factor divides that side, and a divisor multiplies it.
 */
export function moveAcross(
  root: Expression,
  selection: Selection,
  crossing: Crossing,
  gapIndex: number,
  symbols: readonly SymbolDefinition[],
): EditResult {
  if (crossing.role === null) {
    return refuseEdit('Only a term, or a factor of the whole side, can move to the other side');
  }
  const region = crossing.role === 'term' ? getSignedSelection(root, selection) : selection;
  const moved = getSelectedExpression(root, region);
  if (isInfinite(moved)) return refuseEdit('Only a finite value can move to the other side');
  const label = `Move ${formatLabelText(moved)} to the ${crossing.direction}`;
  return crossing.role === 'term'
    ? moveTerms(root, region, crossing, gapIndex, label)
    : moveFactors(root, region, crossing, symbols, label);
}

/** Extends the selection of a term to its sign, which moves with it. */
export function getSignedSelection(root: Expression, selection: Selection): Selection {
  const span = getOperandSpan(root, selection);
  if (!span || getNode(root, span.path).kind !== 'sum') return selection;
  return { path: span.path, range: { start: span.start, end: span.end } };
}

function moveTerms(
  root: Expression,
  selection: Selection,
  { sidePath, otherSidePath }: Crossing,
  gapIndex: number,
  label: string,
): EditResult {
  const { start = 0, end = Infinity } = selection.range ?? {};
  const terms = getSignedTerms(getNode(root, sidePath));
  const movedTerms = terms
    .splice(start, end - start)
    .map(({ sign, term }) => ({ sign: getOppositeSign(sign), term }));
  const otherSide = getNode(root, otherSidePath);
  const otherTerms = areExpressionsEqual(otherSide, ZERO) ? [] : getSignedTerms(otherSide);
  const index = Math.min(gapIndex, otherTerms.length);
  otherTerms.splice(index, 0, ...movedTerms);

  const withoutTerms = replaceNode(root, sidePath, createSumOfTerms(terms));
  const expression = replaceNode(withoutTerms, otherSidePath, createSumOfTerms(otherTerms));
  const newSelection =
    otherTerms.length === movedTerms.length
      ? { path: otherSidePath }
      : selectSpan(expression, {
          path: otherSidePath,
          start: index,
          end: index + movedTerms.length,
        });
  return createEditResult({ expression, selection: newSelection }, label, MOVE_ACROSS);
}

function moveFactors(
  root: Expression,
  selection: Selection,
  crossing: Crossing,
  symbols: readonly SymbolDefinition[],
  label: string,
): EditResult {
  const { relation, relationPath, sidePath, otherSidePath, role } = crossing;
  const factor = getSelectedExpression(root, selection);
  if (hasPlaceholder(factor)) return refuseEdit(PLACEHOLDER_MESSAGE);
  const name = formatLabelText(factor);
  const sign = getKnownSign(factor, symbols);
  if (isNoncommutative(factor, symbols)) {
    return refuseEdit(`You can’t divide by ${name}. Multiply both sides by its inverse instead`);
  }
  if (sign === 'zero') return refuseEdit('You can’t divide by zero');
  if (isOrdering(relation) && sign !== 'positive' && sign !== 'negative') {
    return refuseEdit(`The sign of ${name} is unknown, so the inequality might have to reverse`);
  }
  if (sign === 'unknown' && hasPlusMinus(factor)) {
    return refuseEdit(`${name} has two values, and one of them might be zero`);
  }

  const side = getNode(removeFactor(root, selection), sidePath);
  const scaleSide = role === 'divisor' ? multiplySide : divideSide;
  const otherSide = scaleSide(getNode(root, otherSidePath), factor);
  const newRelation = createRelation(
    sign === 'negative' ? relation.operators.map(reverseRelationOperator) : relation.operators,
    crossing.direction === 'right' ? [side, otherSide] : [otherSide, side],
  );
  const conditions = sign === 'unknown' ? [printSource(createComparison(factor, '!='))] : undefined;
  const expression = replaceNode(root, relationPath, newRelation);
  const newSelection = { path: otherSidePath };
  return createEditResult({ expression, selection: newSelection }, label, MOVE_ACROSS, conditions);
}

/** Replaces the selected factor by 1, and leaves that 1 out where nothing needs it. */
function removeFactor(root: Expression, selection: Selection): Expression {
  const span = getOperandSpan(root, selection);
  const remainingFactors = span && getRemainingOperands(root, span);
  if (span && remainingFactors) {
    return replaceSelection(root, { path: span.path }, remainingFactors).expression;
  }
  const parentPath = getParentPath(selection.path) ?? '';
  const parent = getNode(root, parentPath);
  return parent.kind === 'quotient' && getChildIndex(selection.path) === 1
    ? replaceSelection(root, { path: parentPath }, parent.children[0]).expression
    : replaceSelection(root, selection, ONE).expression;
}

/** An infinite bound of an integral, sum or limit does not make its value infinite. */
function isInfinite(node: Expression): boolean {
  if (node.kind === 'constant') return ['oo', 'zoo', 'nan'].includes(node.name);
  const isLimit = node.kind === 'call' && node.name.toLowerCase() === 'limit';
  return !isLimit && node.kind !== 'tuple' && getChildren(node).some(isInfinite);
}
