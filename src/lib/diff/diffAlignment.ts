export type IndexPair = readonly [previousIndex: number, nextIndex: number];

export interface Alignment {
  /** Equal items that keep their order, then the items that replace each other one for one. */
  readonly aligned: readonly IndexPair[];
  /** Equal items that changed their order. */
  readonly moved: readonly IndexPair[];
}

/** Pairs equal keys: the common prefix and suffix by position, and the rest in order. */
function pairEqualKeys(previous: readonly string[], next: readonly string[]): IndexPair[] {
  const maxLength = Math.min(previous.length, next.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && previous[prefixLength] === next[prefixLength]) prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < maxLength &&
    previous.at(-1 - suffixLength) === next.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }

  const indexStacks = new Map<string | undefined, number[]>();
  for (let index = previous.length - suffixLength - 1; index >= prefixLength; index--) {
    const stack = indexStacks.get(previous[index]) ?? [];
    stack.push(index);
    indexStacks.set(previous[index], stack);
  }
  return next.flatMap((key, index): IndexPair[] => {
    if (index < prefixLength) return [[index, index]];
    if (index >= next.length - suffixLength)
      return [[index + previous.length - next.length, index]];
    const previousIndex = indexStacks.get(key)?.pop();
    return previousIndex === undefined ? [] : [[previousIndex, index]];
  });
}

interface Chain {
  readonly pair: IndexPair;
  readonly predecessor: Chain | undefined;
}

/** The longest subsequence of `pairs` whose previous indexes increase, by binary search. */
function findOrderedPairs(pairs: readonly IndexPair[]): IndexPair[] {
  const chainsByLength: Chain[] = [];
  for (const pair of pairs) {
    let low = 0;
    let high = chainsByLength.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if ((chainsByLength[middle]?.pair[0] ?? Infinity) < pair[0]) low = middle + 1;
      else high = middle;
    }
    chainsByLength[low] = { pair, predecessor: chainsByLength[low - 1] };
  }
  const ordered: IndexPair[] = [];
  for (let chain = chainsByLength.at(-1); chain; chain = chain.predecessor)
    ordered.push(chain.pair);
  return ordered.reverse();
}

function listIndexesBetween(start: number, end: number, excluded: ReadonlySet<number>): number[] {
  const indexes = Array.from({ length: end - start - 1 }, (_, offset) => start + 1 + offset);
  return indexes.filter((index) => !excluded.has(index));
}

/** Aligns two lists of keys in O(n log n). An index in neither result was removed or inserted. */
export function alignKeys(previous: readonly string[], next: readonly string[]): Alignment {
  const equalPairs = pairEqualKeys(previous, next);
  const anchors = findOrderedPairs(equalPairs);
  const anchorSet = new Set(anchors);
  const moved = equalPairs.filter((pair) => !anchorSet.has(pair));
  const movedPrevious = new Set(moved.map(([index]) => index));
  const movedNext = new Set(moved.map(([, index]) => index));

  const gapEnds: IndexPair[] = [...anchors, [previous.length, next.length]];
  const replacements = gapEnds.flatMap(([previousEnd, nextEnd], gapIndex) => {
    const [previousStart, nextStart] = anchors[gapIndex - 1] ?? [-1, -1];
    const previousGap = listIndexesBetween(previousStart, previousEnd, movedPrevious);
    const nextGap = listIndexesBetween(nextStart, nextEnd, movedNext);
    if (previousGap.length !== nextGap.length) return [];
    return previousGap.map((index, offset): IndexPair => [index, nextGap[offset] ?? nextEnd]);
  });
  return { aligned: [...anchors, ...replacements], moved };
}
