import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type LongPressGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Caret } from '../../lib/edits/caret';
import { findNearestCaret, getCaretBox } from '../../lib/edits/caretGeometry';
import type { EditResult } from '../../lib/edits/editResult';
import { getSignedSelection } from '../../lib/edits/moveAcross';
import { listDropTargets, moveSelection } from '../../lib/edits/moves';
import type { Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getLayoutBounds, type SizedLayout } from '../../lib/typeset/layout';
import { getRegionBoxes } from '../../lib/typeset/regions';
import { getDistanceToBox, growBox, scaleBox, type Box, type Point } from '../../utils/geometry';
import { useServices, useStores } from '../app/AppContext';
import { durations, sizes } from '../ui/tokens';
import { getBoxStyle } from './boxStyle';
import { CaretMark } from './CaretMark';
import { DraggedPart } from './DraggedPart';
import { TAP_SLOP } from './useViewportGesture';

export interface Drag {
  /** Null while dropping would change nothing. */
  readonly drop: { readonly target: Caret; readonly box: Box; readonly result: EditResult } | null;
}

interface DragLayerProps {
  expression: Expression;
  sized: SizedLayout;
  selection: Selection;
  /** A wider selection is not draggable, so that the formula can still be panned. */
  maxWidth: number;
  longPress: LongPressGesture;
  drag: Drag | null;
  onDragChange: (drag: Drag | null) => void;
  onDrop: (result: EditResult) => void;
}

/** A drop farther than this many points from the formula cancels the drag. */
const CANCEL_DISTANCE = 110;

/** Lets the selection be dragged. The result is computed once for each drop target it reaches. */
export function DragLayer(props: DragLayerProps): ReactElement | null {
  const { expression, sized, selection, maxWidth, longPress, drag, onDragChange, onDrop } = props;
  const { layout, fontSize } = sized;
  const { sessions } = useStores();
  const { haptics } = useServices();
  const [isDragging, setIsDragging] = useState(false);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const draggedPartStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }],
  }));
  const targets = useMemo(() => listDropTargets(expression, selection), [expression, selection]);
  useEffect(() => () => onDragChange(null), [onDragChange]);

  const [box, ...otherBoxes] = getRegionBoxes(layout, selection);
  if (!box || otherBoxes.length > 0 || box.width * fontSize > maxWidth || targets.length === 0) {
    return null;
  }
  const hitBox = growBox(scaleBox(box, fontSize), sizes.touchTarget);

  function findDrop(x: number, y: number): Drag['drop'] {
    const point: Point = { x: (hitBox.x + x) / fontSize, y: (hitBox.y + y) / fontSize };
    const distance = getDistanceToBox(point, getLayoutBounds(layout)) * fontSize;
    const target = findNearestCaret(expression, layout, targets, point);
    if (!target || distance > CANCEL_DISTANCE) return null;
    if (target === drag?.drop?.target) return drag.drop;
    const symbols = sessions.getState().open?.symbols ?? [];
    const result = moveSelection(expression, selection, target, symbols);
    return result && { target, result, box: getCaretBox(expression, layout, target) };
  }

  function updateDrag(x: number, y: number): void {
    const drop = findDrop(x, y);
    if (drag && drop === drag.drop) return;
    haptics.signalSelection();
    setIsDragging(true);
    onDragChange({ drop });
  }

  function endDrag(x: number, y: number, isReleased: boolean): void {
    const drop = isReleased ? findDrop(x, y) : null;
    onDragChange(null);
    if (drop) onDrop(drop.result);
  }

  const pan = Gesture.Pan()
    .minDistance(TAP_SLOP - 2)
    .maxPointers(1)
    .simultaneousWithExternalGesture(longPress)
    .onUpdate(({ x, y, translationX, translationY }) => {
      offsetX.set(translationX);
      offsetY.set(translationY);
      scheduleOnRN(updateDrag, x, y);
    })
    .onEnd(({ x, y }, isReleased) => {
      scheduleOnRN(endDrag, x, y, isReleased);
      const spring = { duration: durations.medium, dampingRatio: 0.8 };
      offsetX.set(withSpring(0, spring));
      offsetY.set(
        withSpring(0, spring, (isFinished) => {
          if (isFinished) scheduleOnRN(setIsDragging, false);
        }),
      );
    });

  return (
    <>
      {drag?.drop && (
        <CaretMark
          box={drag.drop.box}
          fontSize={fontSize}
          color={drag.drop.result.ok ? 'accent' : 'removed'}
        />
      )}
      {isDragging && (
        <Animated.View style={[styles.draggedPart, draggedPartStyle]}>
          <DraggedPart sized={sized} region={getSignedSelection(expression, selection)} />
        </Animated.View>
      )}
      <GestureDetector gesture={pan}>
        <View collapsable={false} style={getBoxStyle(hitBox)} />
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({ draggedPart: { position: 'absolute', pointerEvents: 'none' } });
