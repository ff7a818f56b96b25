import { clamp } from '../../utils/clamp';
import type { Box, Point, Size } from '../../utils/geometry';

/** How the user has moved the formula. Scroll offsets are in points, from its top left corner. */
export interface Viewport {
  readonly zoom: number;
  readonly scrollX: number;
  readonly scrollY: number;
}

/** In points. */
export interface FormulaFrame {
  /** The formula's size at zoom 1. */
  readonly width: number;
  readonly height: number;
  /** The part of the canvas in which the formula scrolls. */
  readonly area: Box;
}

export const INITIAL_VIEWPORT: Viewport = { zoom: 1, scrollX: 0, scrollY: 0 };

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;
/** In square points. The formula is drawn into bitmaps, so this bounds their memory. */
const MAX_ZOOMED_AREA = 1_500_000;
const REGION_GRID_SIZE = 400;

// Gestures call the functions marked 'worklet' on the UI thread. A worklet is not hoisted, so each
// is declared before its callers.

export function clampZoom({ width, height }: Size, zoom: number): number {
  'worklet';
  return clamp(zoom, MIN_ZOOM, clamp(Math.sqrt(MAX_ZOOMED_AREA / (width * height)), 1, MAX_ZOOM));
}

/** How far the formula can scroll on each axis. */
export function getScrollRange({ width, height, area }: FormulaFrame, zoom: number): Point {
  'worklet';
  return { x: Math.max(width * zoom - area.width, 0), y: Math.max(height * zoom - area.height, 0) };
}

export function clampViewport(frame: FormulaFrame, viewport: Viewport): Viewport {
  'worklet';
  const { scrollX, scrollY } = viewport;
  const zoom = clampZoom(frame, viewport.zoom);
  const range = getScrollRange(frame, zoom);
  return { zoom, scrollX: clamp(scrollX, 0, range.x), scrollY: clamp(scrollY, 0, range.y) };
}

/** The formula's box on the canvas: left-aligned and vertically centred, or else scrolled. */
export function getFormulaBox(frame: FormulaFrame, viewport: Viewport): Box {
  'worklet';
  const { zoom, scrollX, scrollY } = clampViewport(frame, viewport);
  const { area } = frame;
  const width = frame.width * zoom;
  const height = frame.height * zoom;
  return {
    x: area.x - scrollX,
    y: area.y + Math.max((area.height - height) / 2, 0) - scrollY,
    width,
    height,
  };
}

/**
 * The part of the formula in `frame.area`, in its points at zoom 1, with a margin of at least
 * `REGION_GRID_SIZE`. Its edges lie on a grid of that size, so it changes rarely during a scroll.
 */
export function getNearbyRegion(frame: FormulaFrame, viewport: Viewport): Box {
  'worklet';
  const { zoom, scrollX, scrollY } = clampViewport(frame, viewport);
  const getStart = (scroll: number): number =>
    (Math.floor(scroll / zoom / REGION_GRID_SIZE) - 1) * REGION_GRID_SIZE;
  const getLength = (visibleLength: number): number =>
    (Math.ceil(visibleLength / zoom / REGION_GRID_SIZE) + 3) * REGION_GRID_SIZE;
  return {
    x: getStart(scrollX),
    y: getStart(scrollY),
    width: getLength(frame.area.width),
    height: getLength(frame.area.height),
  };
}

/** Multiplies the zoom by `factor`, and keeps the part at the canvas point `focus` in position. */
export function zoomViewport(
  frame: FormulaFrame,
  viewport: Viewport,
  factor: number,
  focus: Point,
): Viewport {
  'worklet';
  const zoom = clampZoom(frame, viewport.zoom * factor);
  const box = getFormulaBox(frame, viewport);
  const ratio = (frame.width * zoom) / box.width;
  return clampViewport(frame, {
    zoom,
    scrollX: (focus.x - box.x) * ratio - (focus.x - frame.area.x),
    scrollY: (focus.y - box.y) * ratio - (focus.y - frame.area.y),
  });
}

/** Scrolls as little as possible to show `box`, which is in the formula's points at zoom 1. */
export function revealBox(frame: FormulaFrame, viewport: Viewport, box: Box): Viewport {
  const { zoom, scrollX, scrollY } = clampViewport(frame, viewport);
  return clampViewport(frame, {
    zoom,
    scrollX: revealInterval(scrollX, frame.area.width, box.x * zoom, box.width * zoom),
    scrollY: revealInterval(scrollY, frame.area.height, box.y * zoom, box.height * zoom),
  });
}

/** An interval that is longer than the visible length counts as shown if it fills that length. */
function revealInterval(
  scroll: number,
  visibleLength: number,
  start: number,
  length: number,
): number {
  const endAlignedScroll = start + length - visibleLength;
  return clamp(scroll, Math.min(start, endAlignedScroll), Math.max(start, endAlignedScroll));
}
