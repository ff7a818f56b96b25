import type { Point } from '../../utils/geometry';
import { toScreenPoint, type PlotFrame } from './viewport';

/** How far a drawing extends past each edge of the canvas, in screen points. */
export const OVERSCAN = 64;
/** A drawing that is magnified more than this looks blurred. */
const MAX_MAGNIFICATION = 1.4;

/** What moves a drawing into position: a magnification about its centre, then an offset. */
interface DrawingTransform {
  readonly offset: Point;
  readonly magnification: number;
}

export function createDrawnFrame(frame: PlotFrame): PlotFrame {
  return { ...frame, width: frame.width + 2 * OVERSCAN, height: frame.height + 2 * OVERSCAN };
}

export function getDrawingTransform(drawnFrame: PlotFrame, frame: PlotFrame): DrawingTransform {
  const center = toScreenPoint(frame, drawnFrame.center);
  return {
    offset: { x: center.x - frame.width / 2, y: center.y - frame.height / 2 },
    magnification: frame.scale.x / drawnFrame.scale.x,
  };
}

/** Whether a drawing of `drawnFrame` fills the canvas of `frame` once it is transformed. */
export function canReuseDrawing(drawnFrame: PlotFrame, frame: PlotFrame): boolean {
  const { offset, magnification } = getDrawingTransform(drawnFrame, frame);
  return (
    magnification <= MAX_MAGNIFICATION &&
    2 * Math.abs(offset.x) + frame.width <= magnification * drawnFrame.width &&
    2 * Math.abs(offset.y) + frame.height <= magnification * drawnFrame.height
  );
}
