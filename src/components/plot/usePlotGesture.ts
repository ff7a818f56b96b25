import { useMemo, type Dispatch } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import type { InteractionAction } from './plotInteraction';

/** A finger that moves less than this many points is tapping. */
const DRAG_THRESHOLD = 6;

/** The callbacks run on the JavaScript thread, since each frame samples the compiled curves. */
export function usePlotGesture(dispatch: Dispatch<InteractionAction>): ComposedGesture {
  return useMemo(() => {
    const endGesture = (): void => dispatch({ type: 'endGesture' });
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(DRAG_THRESHOLD)
      .onStart(({ x, y }) => dispatch({ type: 'tap', position: { x, y } }));
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(DRAG_THRESHOLD)
      .averageTouches(true)
      .onBegin(({ x, y }) => dispatch({ type: 'touchDown', position: { x, y } }))
      .onChange(({ x, y, changeX, changeY }) =>
        dispatch({ type: 'drag', position: { x, y }, offset: { x: changeX, y: changeY } }),
      )
      .onEnd(endGesture);
    const pinch = Gesture.Pinch()
      .runOnJS(true)
      .onChange(({ focalX, focalY, scaleChange }) =>
        dispatch({ type: 'pinch', position: { x: focalX, y: focalY }, factor: scaleChange }),
      )
      .onEnd(endGesture);
    return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
  }, [dispatch]);
}
