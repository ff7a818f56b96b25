import { createApproximation } from '../expression/builders';
import type { ApproximationNode, Expression } from '../expression/expression';
import { listNodes, mapChildren } from '../expression/path';

export const DEFAULT_DIGIT_COUNT = 6;
export const MAX_DIGIT_COUNT = 50;
/** The engine computes this many digits unless it is asked for more. */
export const STORED_DIGIT_COUNT = 15;

function countDigits(text: string): number {
  return text.replace(/e.*|\./g, '').replace(/^0+/, '').length;
}

function listApproximations(root: Expression): ApproximationNode[] {
  return listNodes(root).filter((node) => node.kind === 'approximation');
}

/** The fewest digits that an approximation in `root` shows, or null if `root` is exact. */
export function findShownDigitCount(root: Expression): number | null {
  const counts = listApproximations(root).map(({ digitCount }) => digitCount);
  return counts.length > 0 ? Math.min(...counts) : null;
}

/** A value that is computed from `root` has no more correct digits than this. */
export function getKnownDigitCount(root: Expression): number {
  const counts = listApproximations(root).map(({ text }) => countDigits(text));
  return Math.max(STORED_DIGIT_COUNT, Math.min(MAX_DIGIT_COUNT, ...counts));
}

/**
 * Shows the decimals of `result` to `digitCount` significant digits, and keeps their full value.
 * A decimal that `operand` already had, and that is short enough, stays exact.
 */
export function markApproximations(
  result: Expression,
  operand: Expression,
  digitCount: number,
): Expression {
  const exactTexts = listNodes(operand).flatMap((node) =>
    node.kind === 'number' && countDigits(node.text) <= digitCount ? [node.text] : [],
  );
  function visitNode(node: Expression): Expression {
    if (node.kind === 'approximation') return createApproximation(node.text, digitCount);
    if (node.kind !== 'number') return mapChildren(node, visitNode);
    const isExact = /^\d+$/.test(node.text) || exactTexts.includes(node.text);
    return isExact ? node : createApproximation(node.text, digitCount);
  }
  return visitNode(result);
}
