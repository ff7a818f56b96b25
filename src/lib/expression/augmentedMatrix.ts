import type { Expression } from './expression';

export function isAugmentedMatrix(node: Expression): boolean {
  return node.kind === 'matrix' && node.barIndex !== undefined;
}

/** Gives `result` the bar of `original`, if the two are matrices with the same columns. */
export function copyBar(result: Expression, original: Expression): Expression {
  if (result.kind !== 'matrix' || original.kind !== 'matrix') return result;
  const { barIndex, columnCount } = original;
  return barIndex !== undefined && columnCount === result.columnCount
    ? { ...result, barIndex }
    : result;
}
