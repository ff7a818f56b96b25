import type { Box } from '../typeset/layout';

export interface Point {
  readonly x: number;
  readonly y: number;
}

export function getBoxCenter({ x, y, width, height }: Box): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Zero for a point inside `box`. */
export function getDistanceToBox(point: Point, { x, y, width, height }: Box): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

export function scaleBox({ x, y, width, height }: Box, factor: number): Box {
  return { x: x * factor, y: y * factor, width: width * factor, height: height * factor };
}

/** The first item with the lowest cost, or undefined if `items` is empty. */
export function findMinimum<Item>(
  items: Iterable<Item>,
  getCost: (item: Item) => number,
): Item | undefined {
  let minimum: Item | undefined;
  let minimumCost = Infinity;
  for (const item of items) {
    const cost = getCost(item);
    if (cost < minimumCost) [minimum, minimumCost] = [item, cost];
  }
  return minimum;
}

/** Grows `box` about its centre until both sides are at least `minSize`. */
export function growBox(box: Box, minSize: number): Box {
  const center = getBoxCenter(box);
  const width = Math.max(box.width, minSize);
  const height = Math.max(box.height, minSize);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}
