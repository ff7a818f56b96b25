import type { Box, FormulaLayout } from './layout';

export function uniteBoxes(first: Box, second: Box): Box {
  const x = Math.min(first.x, second.x);
  const y = Math.min(first.y, second.y);
  const right = Math.max(first.x + first.width, second.x + second.width);
  const bottom = Math.max(first.y + first.height, second.y + second.height);
  return { x, y, width: right - x, height: bottom - y };
}

export function padBox({ x, y, width, height }: Box, horizontal: number, vertical: number): Box {
  return {
    x: x - horizontal,
    y: y - vertical,
    width: width + 2 * horizontal,
    height: height + 2 * vertical,
  };
}

export function doBoxesIntersect(first: Box, second: Box): boolean {
  return (
    first.x <= second.x + second.width &&
    second.x <= first.x + first.width &&
    first.y <= second.y + second.height &&
    second.y <= first.y + first.height
  );
}

/** Unites each run of consecutive boxes that share a line and are at most `maxGap` apart. */
export function mergeAdjacentBoxes(boxes: readonly Box[], maxGap: number): Box[] {
  const merged: Box[] = [];
  for (const box of boxes) {
    const previous = merged.at(-1);
    if (previous && doBoxesIntersect(padBox(previous, maxGap, 0), box)) {
      merged[merged.length - 1] = uniteBoxes(previous, box);
    } else {
      merged.push(box);
    }
  }
  return merged;
}

export function getLayoutBounds({ width, height }: FormulaLayout): Box {
  return { x: 0, y: 0, width, height };
}
