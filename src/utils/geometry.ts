export interface Point {
  readonly x: number;
  readonly y: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

/** (`x`, `y`) is the top left corner, and y points down. */
export interface Box {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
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

/** Grows `box` about its centre until both sides are at least `minSize`. */
export function growBox(box: Box, minSize: number): Box {
  const center = getBoxCenter(box);
  const width = Math.max(box.width, minSize);
  const height = Math.max(box.height, minSize);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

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
