import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { getSignedSelection } from '../../lib/dragging/moveAcross';
import type { SizedLayout } from '../../lib/typeset/layout';
import type { Point } from '../../utils/geometry';
import { CaretMark } from './CaretMark';
import { DraggedPart } from './DraggedPart';
import type { Drag } from './usePartDrag';

interface DragLayerProps {
  drag: Drag;
  offset: SharedValue<Point>;
  sized: SizedLayout;
}

/** The part that follows the finger, and a caret where it would be dropped. */
export function DragLayer({ drag, offset, sized }: DragLayerProps): ReactElement {
  const { root, part, drop } = drag;
  const followingStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  return (
    <>
      {drop && (
        <CaretMark
          box={drop.box}
          fontSize={sized.fontSize}
          color={drop.result.ok ? 'accent' : 'removed'}
        />
      )}
      <Animated.View style={[styles.draggedPart, followingStyle]}>
        <DraggedPart sized={sized} region={getSignedSelection(root, part)} />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({ draggedPart: { position: 'absolute', pointerEvents: 'none' } });
