import type { SymbolDefinition } from '../derivation/model';
import { createProduct } from '../expression/builders';
import type { Expression } from '../expression/expression';
import { getNode } from '../expression/path';
import { isNoncommutative } from '../operations/valueType';
import { createEditResult, refuseEdit, type EditResult } from '../edits/editResult';
import { formatLabelText } from '../edits/labelText';
import { createSumOfTerms, getFactors, getSignedTerms } from '../edits/operands';
import {
  getSpanExpression,
  replaceAndSelectNode,
  selectSpan,
  type OperandSpan,
} from '../edits/selection';

const REORDER = { name: 'reorder', claimsEquivalence: true };

/** Moves `span` to the gap before operand `gapIndex` of its sum or product, outside the span. */
export function reorderOperands(
  root: Expression,
  span: OperandSpan,
  gapIndex: number,
  symbols: readonly SymbolDefinition[],
): EditResult {
  const { path, start, end } = span;
  const list = getNode(root, path);
  const isForward = gapIndex > end;
  const moved = getSpanExpression(root, span);
  const passedSpan = isForward
    ? { path, start: end, end: gapIndex }
    : { path, start: gapIndex, end: start };
  const passed = getSpanExpression(root, passedSpan);
  if (list.kind === 'product' && [moved, passed].every((part) => isNoncommutative(part, symbols))) {
    return refuseEdit(
      `${formatLabelText(moved)} and ${formatLabelText(passed)} don’t commute, so their order matters`,
    );
  }

  const newStart = isForward ? gapIndex - (end - start) : gapIndex;
  function reorderList<Operand>(operands: readonly Operand[]): Operand[] {
    const reordered = [...operands];
    reordered.splice(newStart, 0, ...reordered.splice(start, end - start));
    return reordered;
  }
  const reorderedList =
    list.kind === 'sum'
      ? createSumOfTerms(reorderList(getSignedTerms(list)))
      : createProduct(reorderList(getFactors(list)));
  const { expression } = replaceAndSelectNode(root, path, reorderedList);
  const selection = selectSpan(expression, { path, start: newStart, end: newStart + end - start });

  const neighborIndex = isForward ? gapIndex - 1 : gapIndex;
  const neighbor = getSpanExpression(root, { path, start: neighborIndex, end: neighborIndex + 1 });
  const relation = isForward ? 'after' : 'before';
  const label = `Move ${formatLabelText(moved)} ${relation} ${formatLabelText(neighbor)}`;
  return createEditResult({ expression, selection }, label, REORDER);
}
