import type { CompiledPlot } from '../../lib/plot/compilePlot';
import { canReuseDrawing, createDrawnFrame } from '../../lib/plot/drawnFrame';
import { fitViewport } from '../../lib/plot/fitViewport';
import type { MarkedPoint } from '../../lib/plot/markedPoints';
import { findFramePoints, traceImplicitCurves } from '../../lib/plot/planePoints';
import {
  findTappedPoint,
  TOUCH_RADIUS,
  traceCurve,
  type PlotScene,
  type TracePoint,
} from '../../lib/plot/trace';
import {
  isPointVisible,
  panViewport,
  toScreenPoint,
  zoomViewport,
  type PlotFrame,
} from '../../lib/plot/viewport';
import { clamp } from '../../utils/clamp';
import { getDistance, type Point, type Size } from '../../utils/geometry';

export interface InteractionState extends PlotScene {
  /** The frame of the grid and the curves. During a gesture it follows `frame` only now and then. */
  readonly drawnFrame: PlotFrame;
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

type Drawing = Pick<InteractionState, 'drawnFrame' | 'tracedCurves'>;

function createDrawing(plot: CompiledPlot, frame: PlotFrame): Drawing {
  const drawnFrame = createDrawnFrame(frame);
  return { drawnFrame, tracedCurves: traceImplicitCurves(plot, drawnFrame) };
}

/** Draws again only if the gesture has left the drawing. The marked points wait for its end. */
function followGesture(state: InteractionState): InteractionState {
  const { plot, frame, drawnFrame } = state;
  return canReuseDrawing(drawnFrame, frame) ? state : { ...state, ...createDrawing(plot, frame) };
}

function updateScene(
  state: Omit<InteractionState, keyof Drawing | 'markedPoints'>,
): InteractionState {
  const drawing = createDrawing(state.plot, state.frame);
  const markedPoints = findFramePoints(state.plot, drawing.tracedCurves, state.frame);
  return { ...state, ...drawing, markedPoints };
}

export function createInteractionState(plot: CompiledPlot, size: Size): InteractionState {
  const frame = { width: size.width, height: size.height, ...fitViewport(plot, size) };
  return updateScene({ plot, frame, trace: null, isTracing: false });
}

/** A free trace on a graph keeps its horizontal position. Any other has moved, and is deselected. */
function moveTraceTo(plot: CompiledPlot, trace: TracePoint | null): TracePoint | null {
  const evaluate = trace && !trace.kind && plot.functions[trace.curveIndex];
  return evaluate ? { ...trace, y: evaluate(trace.x) } : null;
}

export function reduceInteraction(
  state: InteractionState,
  action: InteractionAction,
): InteractionState {
  const { plot, frame, trace } = state;
  const changeFrame = (change: Partial<PlotFrame>): InteractionState => ({
    ...state,
    frame: { ...frame, ...change },
  });
  switch (action.type) {
    case 'setPlot':
      return updateScene({
        ...state,
        plot: action.plot,
        trace: moveTraceTo(action.plot, trace),
      });
    case 'resize':
      return updateScene(changeFrame(action.size));
    case 'tap':
      return { ...state, trace: findTappedPoint(state, action.position) };
    case 'touchDown': {
      const distance = trace ? getDistance(toScreenPoint(frame, trace), action.position) : Infinity;
      return { ...state, isTracing: distance <= TOUCH_RADIUS };
    }
    case 'drag': {
      if (!trace || !state.isTracing)
        return followGesture(changeFrame(panViewport(frame, action.offset)));
      const touch = { x: clamp(action.position.x, 0, frame.width), y: action.position.y };
      return { ...state, trace: traceCurve(state, trace.curveIndex, touch) ?? trace };
    }
    case 'pinch':
      return {
        ...followGesture(changeFrame(zoomViewport(frame, action.factor, action.position))),
        isTracing: false,
      };
    case 'zoom': {
      const center = { x: frame.width / 2, y: frame.height / 2 };
      const focus = trace && isPointVisible(frame, trace) ? toScreenPoint(frame, trace) : center;
      return updateScene(changeFrame(zoomViewport(frame, action.factor, focus)));
    }
    case 'selectPoint': {
      const { point } = action;
      const y = isPointVisible(frame, point) ? frame.center.y : point.y;
      return { ...followGesture(changeFrame({ center: { x: frame.center.x, y } })), trace: point };
    }
    case 'endGesture':
      return updateScene(state);
    case 'reset':
      return createInteractionState(plot, frame);
  }
}
