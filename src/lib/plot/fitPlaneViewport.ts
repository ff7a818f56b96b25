import { findMinimum } from '../../utils/findMinimum';
import type { Point, Size } from '../../utils/geometry';
import type { CompiledPlot } from './compilePlot';
import { getBounds, getCenter, getLength } from './interval';
import { findFramePoints, traceImplicitCurves } from './planePoints';
import type { Contour } from './traceContour';
import { isPointVisible, type PlotFrame, type PlotViewport } from './viewport';

/** Half the widths of the squares about the origin that are searched, narrowest first. */
const SEARCH_RADII = [12, 120, 1.2e3, 1.2e4, 1.2e6];
/** In screen points. It sets how finely a square is searched. */
const SEARCH_FRAME_SIZE = 300;
const MAX_FRAMED_POINT_COUNT = 9;
/** The width of the window if its content is one point, or has no extent of its own. */
const DEFAULT_WIDTH = 10;
/** Of the window's content, on each side. */
const MARGIN_FRACTION = 0.3;
const ORIGIN: Point = { x: 0, y: 0 };

function getRadius({ x, y }: Point): number {
  return Math.hypot(x, y);
}

function createSearchFrame(radius: number): PlotFrame {
  const scale = SEARCH_FRAME_SIZE / (2 * radius);
  const size = { width: SEARCH_FRAME_SIZE, height: SEARCH_FRAME_SIZE };
  return { ...size, center: ORIGIN, scale: { x: scale, y: scale } };
}

/** All of a contour that ends within `frame`, and otherwise its point nearest to the origin. */
function listContourPoints(contour: Contour, frame: PlotFrame): Point[] {
  if (contour.every((point) => isPointVisible(frame, point))) return contour;
  return [findMinimum(contour, getRadius) ?? ORIGIN];
}

/** What the first window should show. Several curves are searched until they meet. */
function listFramedPoints(plot: CompiledPlot): Point[] {
  const isSystem = plot.functions.length + plot.implicitFunctions.length > 1;
  let framedPoints: Point[] = [];
  for (const frame of SEARCH_RADII.map(createSearchFrame)) {
    const curves = traceImplicitCurves(plot, frame);
    const marked = findFramePoints(plot, curves, frame)
      .filter((point) => isPointVisible(frame, point))
      .sort((first, second) => getRadius(first) - getRadius(second))
      .slice(0, MAX_FRAMED_POINT_COUNT);
    const contours = curves.flatMap((curve) => curve.contours);
    const points = [...marked, ...contours.flatMap((contour) => listContourPoints(contour, frame))];
    if (marked.some(({ kind }) => kind === 'intersection')) return points;
    if (framedPoints.length === 0) framedPoints = points;
    if (framedPoints.length > 0 && !isSystem) break;
  }
  return framedPoints;
}

/** A first window for a plot with implicit curves. Both axes get one scale, so a circle is round. */
export function fitPlaneViewport(plot: CompiledPlot, { width, height }: Size): PlotViewport {
  const points = listFramedPoints(plot);
  const horizontal = getBounds([0, ...points.map(({ x }) => x)]);
  const vertical = getBounds([0, ...points.map(({ y }) => y)]);
  const contentScale = Math.min(width / getLength(horizontal), height / getLength(vertical));
  const fittedScale = contentScale / (1 + 2 * MARGIN_FRACTION);
  const hasOwnScale = points.length > MAX_FRAMED_POINT_COUNT;
  const scale = hasOwnScale ? fittedScale : Math.min(fittedScale, width / DEFAULT_WIDTH);
  return {
    center: { x: getCenter(horizontal), y: getCenter(vertical) },
    scale: { x: scale, y: scale },
  };
}
