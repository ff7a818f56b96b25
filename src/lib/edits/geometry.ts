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

/** Grows `box` about its centre until both sides are at least `minSize`. */
export function growBox(box: Box, minSize: number): Box {
  const center = getBoxCenter(box);
  const width = Math.max(box.width, minSize);
  const height = Math.max(box.height, minSize);
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}
