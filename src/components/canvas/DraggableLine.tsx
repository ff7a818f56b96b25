import { use, useMemo, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import useLatestCallback from 'use-latest-callback';
import { findNearestEquation, listDrawnEquations } from '../../lib/dragging/equationDrop';
import type { Expression } from '../../lib/expression/expression';
import { isEquation, listRelations } from '../../lib/operations/statements';
import type { SizedLayout } from '../../lib/typeset/layout';
import type { Point } from '../../utils/geometry';
import { useEditorStore, useServices } from '../app/AppContext';
import { spacing } from '../ui/tokens';
import { LineDragContext, type LineDrag } from './LineDragArea';
import { TAP_SLOP } from './useViewportGesture';

interface DraggableLineProps {
  lineIndex: number;
  expression: Expression;
  sized: SizedLayout;
  /** The drawing of `sized`. */
  children: ReactNode;
}

/** Around the formula, so that a line of one row is tall enough to touch. */
const TOUCH_MARGIN = spacing.md;

/**
 * Only a sideways swipe starts the drag, which can then go anywhere. A vertical swipe is left to the
 * page's scroll view, and a tap or long press to the line.
 */
function useLineGesture(
  { offset, dropTargetRef, setLifted }: LineDrag,
  { lineIndex, expression, sized }: DraggableLineProps,
): PanGesture {
  const { haptics } = useServices();
  const isEnabled = useEditorStore(
    ({ currentIndex, mode }) => lineIndex < currentIndex && mode === 'off',
  );
  const equationRef = useRef<Expression>(null);

  const startDrag = useLatestCallback((point: Point, windowPoint: Point) => {
    const equations = listDrawnEquations(expression, sized.layout);
    const region = findNearestEquation(equations, point.y / sized.fontSize);
    if (!region) return;
    equationRef.current = region.equation;
    haptics.signalSelection();
    const origin = { x: windowPoint.x - point.x, y: windowPoint.y - point.y };
    setLifted({ sized, region, origin });
  });
  const moveDrag = useLatestCallback((windowPoint: Point) => {
    if (equationRef.current) dropTargetRef.current?.hover(equationRef.current, windowPoint);
  });
  const endDrag = useLatestCallback((windowPoint: Point, isReleased: boolean) => {
    const equation = equationRef.current;
    equationRef.current = null;
    setLifted(null);
    if (equation) dropTargetRef.current?.end(equation, windowPoint, isReleased);
  });

  return useMemo(
    () =>
      Gesture.Pan()
        .enabled(isEnabled)
        .maxPointers(1)
        .activeOffsetX([-TAP_SLOP, TAP_SLOP])
        .failOffsetY([-TAP_SLOP, TAP_SLOP])
        .onStart(({ x, y, absoluteX, absoluteY }) => {
          offset.set({ x: 0, y: 0 });
          const point = { x: x - TOUCH_MARGIN, y: y - TOUCH_MARGIN };
          scheduleOnRN(startDrag, point, { x: absoluteX, y: absoluteY });
        })
        .onUpdate(({ translationX, translationY, absoluteX, absoluteY }) => {
          offset.set({ x: translationX, y: translationY });
          scheduleOnRN(moveDrag, { x: absoluteX, y: absoluteY });
        })
        .onEnd(({ absoluteX, absoluteY }, isReleased) =>
          scheduleOnRN(endDrag, { x: absoluteX, y: absoluteY }, isReleased),
        ),
    [isEnabled, offset, startDrag, moveDrag, endDrag],
  );
}

function LineDetector(props: DraggableLineProps & { lineDrag: LineDrag }): ReactElement {
  return (
    <GestureDetector gesture={useLineGesture(props.lineDrag, props)} touchAction="pan-y">
      <View testID="draggable-line" collapsable={false} style={styles.touchArea}>
        {props.children}
      </View>
    </GestureDetector>
  );
}

/** Lets the equations of an earlier line be dragged onto the current one, to substitute them. */
export function DraggableLine(props: DraggableLineProps): ReactNode {
  const lineDrag = use(LineDragContext);
  const hasEquation = listRelations(props.expression).some(isEquation);
  return lineDrag && hasEquation ? <LineDetector {...props} lineDrag={lineDrag} /> : props.children;
}

const styles = StyleSheet.create({
  touchArea: { margin: -TOUCH_MARGIN, padding: TOUCH_MARGIN },
});
