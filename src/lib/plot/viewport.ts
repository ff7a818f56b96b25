import { clamp } from '../../utils/clamp';
import type { Point, Size } from '../../utils/geometry';
import { isInInterval, type Interval } from './interval';

/** The visible part of the plane. Resizing the canvas keeps its centre and its scale. */
export interface PlotViewport {
  readonly center: Point;
  /** Screen points per unit, along each axis. */
  readonly scale: Point;
}

/** A viewport on a canvas. Screen coordinates start at the top left corner, with y down. */
export interface PlotFrame extends PlotViewport, Size {}

const MIN_SCALE = 1e-30;
const MAX_SCALE = 1e30;
/** Farther from the origin than this many screen points, a double cannot resolve one point. */
const MAX_ORIGIN_DISTANCE = 1e11;

export function toScreenX({ center, scale, width }: PlotFrame, x: number): number {
  return width / 2 + (x - center.x) * scale.x;
}

export function toScreenY({ center, scale, height }: PlotFrame, y: number): number {
  return height / 2 - (y - center.y) * scale.y;
}

export function toScreenPoint(frame: PlotFrame, { x, y }: Point): Point {
  return { x: toScreenX(frame, x), y: toScreenY(frame, y) };
}

export function toPlanePoint({ center, scale, width, height }: PlotFrame, { x, y }: Point): Point {
  return { x: center.x + (x - width / 2) / scale.x, y: center.y - (y - height / 2) / scale.y };
}

export function getVisibleInterval(frame: PlotFrame, axis: keyof Point): Interval {
  const radius = (axis === 'x' ? frame.width : frame.height) / 2 / frame.scale[axis];
  return { min: frame.center[axis] - radius, max: frame.center[axis] + radius };
}

export function isPointVisible(frame: PlotFrame, { x, y }: Point): boolean {
  return (
    isInInterval(getVisibleInterval(frame, 'x'), x) &&
    isInInterval(getVisibleInterval(frame, 'y'), y)
  );
}

/** Moves the plane by `offset`, in screen points. */
export function panViewport({ center, scale }: PlotViewport, offset: Point): PlotViewport {
  return { center: { x: center.x - offset.x / scale.x, y: center.y + offset.y / scale.y }, scale };
}

/** Magnifies by `factor`, as far as the limits allow. The screen point `focus` stays in position. */
export function zoomViewport(frame: PlotFrame, factor: number, focus: Point): PlotViewport {
  const { center, scale } = frame;
  const originDistance = Math.max(Math.abs(center.x * scale.x), Math.abs(center.y * scale.y));
  const allowedFactor = clamp(
    factor,
    Math.min(1, MIN_SCALE / scale.x),
    Math.max(1, Math.min(MAX_SCALE / scale.x, MAX_ORIGIN_DISTANCE / originDistance)),
  );
  const { x, y } = toPlanePoint(frame, focus);
  return {
    center: { x: x + (center.x - x) / allowedFactor, y: y + (center.y - y) / allowedFactor },
    scale: { x: scale.x * allowedFactor, y: scale.y * allowedFactor },
  };
}
