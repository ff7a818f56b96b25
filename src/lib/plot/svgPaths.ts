import type { Point } from '../../utils/geometry';
import type { CompiledPlot } from './compilePlot';
import type { TracedCurve } from './planePoints';
import type { Curve } from './plotDefinition';
import { sampleCurve, sampleIntervals, sampleSequence, type Polyline } from './sampleCurve';
import { traceRegion, type Contour } from './traceContour';
import { toScreenPoint, toScreenX, toScreenY, type PlotFrame } from './viewport';

/** SVG path data. On a phone every SVG element is a native view, so shapes share one path. */
export interface CurvePaths {
  readonly line: string;
  readonly shading: string;
  readonly isVisible: boolean;
}

function printPoint({ x, y }: Point): string {
  return `${Math.round(x * 100) / 100} ${Math.round(y * 100) / 100}`;
}

function printPolyline(polyline: Polyline): string {
  return `M${polyline.map(printPoint).join('L')}`;
}

export function printDots(centers: readonly Point[], radius: number): string {
  const printArc = (offset: number): string => `a${radius} ${radius} 0 1 0 ${offset} 0`;
  const circle = `m${-radius} 0${printArc(2 * radius)}${printArc(-2 * radius)}z`;
  return centers.map((center) => `M${printPoint(center)}${circle}`).join('');
}

export function printGridLines(
  frame: PlotFrame,
  xValues: readonly number[],
  yValues: readonly number[],
): string {
  return [
    ...xValues.map((x) => `M${printPoint({ x: toScreenX(frame, x), y: 0 })}V${frame.height}`),
    ...yValues.map((y) => `M${printPoint({ x: 0, y: toScreenY(frame, y) })}H${frame.width}`),
  ].join('');
}

function printContours(contours: readonly Contour[], frame: PlotFrame): string {
  return contours
    .map((contour) => printPolyline(contour.map((point) => toScreenPoint(frame, point))))
    .join('');
}

/** The solutions of an inequality: a region of the plane, or vertical bands for one variable. */
export function printSolutions({ isSolution, isInRegion }: CompiledPlot, frame: PlotFrame): string {
  if (isInRegion) return printContours(traceRegion(isInRegion, frame), frame);
  const intervals = isSolution ? sampleIntervals(isSolution, frame) : [];
  return intervals.map(({ min, max }) => `M${min} 0H${max}V${frame.height}H${min}z`).join('');
}

const SEQUENCE_DOT_RADIUS = 2;

export function printGraphs(
  { functions, isDiscrete }: CompiledPlot,
  curves: readonly Curve[],
  frame: PlotFrame,
): CurvePaths[] {
  return functions.map((evaluate, index) => {
    if (isDiscrete) {
      const dots = sampleSequence(evaluate, frame);
      const line = printDots(dots, SEQUENCE_DOT_RADIUS);
      return { line, shading: '', isVisible: dots.length > 0 };
    }
    const polylines = sampleCurve(evaluate, frame);
    const side = curves[index]?.shadedSide;
    const edgeY = side === 'above' ? -frame.height : 2 * frame.height;
    const printArea = (polyline: Polyline): string =>
      `${printPolyline(polyline)}V${edgeY}H${polyline[0]?.x}z`;
    return {
      line: polylines.map(printPolyline).join(''),
      shading: side ? polylines.map(printArea).join('') : '',
      isVisible: polylines.some((polyline) => crossesCanvas(polyline, frame)),
    };
  });
}

export function printImplicitCurve({ contours }: TracedCurve, frame: PlotFrame): CurvePaths {
  return { line: printContours(contours, frame), shading: '', isVisible: contours.length > 0 };
}

function crossesCanvas(polyline: Polyline, { height }: PlotFrame): boolean {
  return polyline.some(({ y }) => y >= 0) && polyline.some(({ y }) => y <= height);
}
