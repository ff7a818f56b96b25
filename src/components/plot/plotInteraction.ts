import type { CompiledPlot } from '../../lib/plot/compilePlot';
import { fitViewport } from '../../lib/plot/fitViewport';
import { findMarkedPoints, type MarkedPoint } from '../../lib/plot/markedPoints';
import { findTappedPoint, TOUCH_RADIUS, traceCurve, type TracePoint } from '../../lib/plot/trace';
import {
  getVisibleInterval,
  isPointVisible,
  panViewport,
  toScreenPoint,
  zoomViewport,
  type PlotFrame,
} from '../../lib/plot/viewport';
import { clamp } from '../../utils/clamp';
import { getDistance, type Point, type Size } from '../../utils/geometry';

export interface InteractionState {
  readonly plot: CompiledPlot;
  readonly frame: PlotFrame;
  /** Found when a gesture ends, so that a frame of a pan or pinch only redraws the curves. */
  readonly markedPoints: readonly MarkedPoint[];
  readonly trace: TracePoint | null;
  /** True while a drag moves the trace along its curve, and not the plane. */
  readonly isTracing: boolean;
}

/** Positions and offsets are in screen points. */
export type InteractionAction =
  | { readonly type: 'setPlot'; readonly plot: CompiledPlot }
  | { readonly type: 'resize'; readonly size: Size }
  | { readonly type: 'tap' | 'touchDown'; readonly position: Point }
  | { readonly type: 'drag'; readonly position: Point; readonly offset: Point }
  | { readonly type: 'pinch'; readonly position: Point; readonly factor: number }
  | { readonly type: 'zoom'; readonly factor: number }
  | { readonly type: 'selectPoint'; readonly point: MarkedPoint }
  | { readonly type: 'endGesture' | 'reset' };

function updateMarkedPoints(state: InteractionState): InteractionState {
  const markedPoints = findMarkedPoints(state.plot, getVisibleInterval(state.frame, 'x'));
  return { ...state, markedPoints };
}

export function createInteractionState(plot: CompiledPlot, size: Size): InteractionState {
  const frame = { width: size.width, height: size.height, ...fitViewport(plot, size) };
  return updateMarkedPoints({ plot, frame, markedPoints: [], trace: null, isTracing: false });
}

/** A free trace keeps its horizontal position. A marked point has moved, and is deselected. */
function moveTraceTo(plot: CompiledPlot, trace: TracePoint | null): TracePoint | null {
  if (!trace || trace.kind) return null;
  return { ...trace, y: plot.functions[trace.curveIndex]?.(trace.x) ?? NaN };
}

export function reduceInteraction(
  state: InteractionState,
  action: InteractionAction,
): InteractionState {
  const { plot, frame, markedPoints, trace } = state;
  const changeFrame = (change: Partial<PlotFrame>): InteractionState => ({
    ...state,
    frame: { ...frame, ...change },
  });
  switch (action.type) {
    case 'setPlot':
      return updateMarkedPoints({
        ...state,
        plot: action.plot,
        trace: moveTraceTo(action.plot, trace),
      });
    case 'resize':
      return updateMarkedPoints(changeFrame(action.size));
    case 'tap':
      return { ...state, trace: findTappedPoint(plot, frame, markedPoints, action.position) };
    case 'touchDown': {
      const distance = trace ? getDistance(toScreenPoint(frame, trace), action.position) : Infinity;
      return { ...state, isTracing: distance <= TOUCH_RADIUS };
    }
    case 'drag': {
      if (!trace || !state.isTracing) return changeFrame(panViewport(frame, action.offset));
      const target = {
        curveIndex: trace.curveIndex,
        screenX: clamp(action.position.x, 0, frame.width),
      };
      return { ...state, trace: traceCurve(plot, frame, markedPoints, target) };
    }
    case 'pinch':
      return {
        ...changeFrame(zoomViewport(frame, action.factor, action.position)),
        isTracing: false,
      };
    case 'zoom': {
      const center = { x: frame.width / 2, y: frame.height / 2 };
      const focus = trace && isPointVisible(frame, trace) ? toScreenPoint(frame, trace) : center;
      return updateMarkedPoints(changeFrame(zoomViewport(frame, action.factor, focus)));
    }
    case 'selectPoint': {
      const { point } = action;
      const y = isPointVisible(frame, point) ? frame.center.y : point.y;
      return { ...changeFrame({ center: { x: frame.center.x, y } }), trace: point };
    }
    case 'endGesture':
      return updateMarkedPoints(state);
    case 'reset':
      return createInteractionState(plot, frame);
  }
}
