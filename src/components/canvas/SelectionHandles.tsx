import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type GestureType } from 'react-native-gesture-handler';
import { findNearestOperandIndex } from '../../lib/edits/caretGeometry';
import { moveSpanEdge, type SelectionEdge } from '../../lib/edits/extendSelection';
import { getOperandSpan, type OperandSpan, type Selection } from '../../lib/edits/selection';
import type { Expression } from '../../lib/expression/expression';
import { getChildren, getNode } from '../../lib/expression/path';
import type { SizedLayout } from '../../lib/typeset/layout';
import { getRegionBoxes } from '../../lib/typeset/regions';
import type { Point } from '../../utils/geometry';
import { sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

interface SelectionHandlesProps {
  expression: Expression;
  sized: SizedLayout;
  selection: Selection;
  /** They wait while a touch is on a handle. */
  canvasGestures: readonly GestureType[];
  onSelect: (selection: Selection) => void;
}

/** The state at the start of a handle's drag. `origin` is in em. */
interface HandleDrag {
  readonly span: OperandSpan;
  readonly origin: Point;
}

const EDGES = ['start', 'end'] as const;
const THUMB_SIZE = 14;
/** With two operands, extending is the same as widening. */
const MIN_OPERAND_COUNT = 3;

/** A handle under each end of the selection extends it over adjacent terms or factors. */
export function SelectionHandles(props: SelectionHandlesProps): ReactElement | null {
  const { expression, sized, selection, canvasGestures, onSelect } = props;
  const { layout, fontSize } = sized;
  const { colors } = useTheme();
  const [drag, setDrag] = useState<HandleDrag | null>(null);
  const span = drag?.span ?? getOperandSpan(expression, selection);
  if (!span || getChildren(getNode(expression, span.path)).length < MIN_OPERAND_COUNT) return null;
  const boxes = getRegionBoxes(layout, selection);

  const renderHandle = (edge: SelectionEdge): ReactElement | null => {
    const isStart = edge === 'start';
    const box = boxes.at(isStart ? 0 : -1);
    if (!box) return null;
    const origin = { x: box.x + (isStart ? 0 : box.width), y: box.y + box.height / 2 };
    const pan = Gesture.Pan()
      .runOnJS(true)
      .minDistance(spacing.xs)
      .maxPointers(1)
      .blocksExternalGesture(...canvasGestures)
      .onBegin(() => setDrag({ span, origin }))
      .onUpdate(({ translationX, translationY }) => {
        const start = drag?.origin ?? origin;
        const point = {
          x: start.x + translationX / fontSize,
          y: start.y + translationY / fontSize,
        };
        const index = findNearestOperandIndex(expression, layout, span.path, point);
        onSelect(moveSpanEdge(expression, span, edge, index));
      })
      .onFinalize(() => setDrag(null));
    const position = {
      left: origin.x * fontSize + (isStart ? -sizes.touchTarget + spacing.sm : -spacing.sm),
      top: (box.y + box.height) * fontSize,
    };
    return (
      <GestureDetector key={edge} gesture={pan}>
        <View collapsable={false} style={[styles.target, position]}>
          <View
            testID={`selection-handle-${edge}`}
            style={[styles.thumb, styles[edge], { backgroundColor: colors.accent }]}
          />
        </View>
      </GestureDetector>
    );
  };

  return <>{EDGES.map(renderHandle)}</>;
}

const styles = StyleSheet.create({
  target: { position: 'absolute', width: sizes.touchTarget, height: sizes.touchTarget },
  thumb: {
    position: 'absolute',
    top: spacing.xs,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
  },
  start: { right: spacing.sm, borderTopRightRadius: 0 },
  end: { left: spacing.sm, borderTopLeftRadius: 0 },
});
