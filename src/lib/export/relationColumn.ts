/** The widths of a row, in em, before its relation sign and from that sign on. */
export interface RowExtent {
  readonly left: number;
  readonly right: number;
}

function getMaximum(values: readonly number[]): number {
  return values.reduce((maximum, value) => Math.max(maximum, value), 0);
}

/**
 * The offset at which the relation signs of rows that are `width` em wide line up. It is the widest
 * left side if every row then fits. Otherwise right sides keep at least half of `width` to wrap in,
 * and a row with a wider left side is not aligned.
 */
export function findRelationColumn(extents: readonly RowExtent[], width: number): number {
  const lefts = extents.map(({ left }) => left);
  const widestLeft = getMaximum(lefts);
  const doAllFit = widestLeft + getMaximum(extents.map(({ right }) => right)) <= width;
  return doAllFit ? widestLeft : getMaximum(lefts.filter((left) => left <= width / 2));
}
