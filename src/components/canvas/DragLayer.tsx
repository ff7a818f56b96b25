import type { ReactElement } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { getSignedSelection } from '../../lib/dragging/moveAcross';
import type { Selection } from '../../lib/edits/selection';
import type { SizedLayout } from '../../lib/typeset/layout';
import type { Point } from '../../utils/geometry';
import { CaretMark } from './CaretMark';
import { DraggedPart } from './DraggedPart';
import type { Drag } from './usePartDrag';

interface DragLayerProps {
  drag: Drag;
  /** Follows the finger in place of the part, while it is over another equation. */
  equation: Selection | null;
  offset: SharedValue<Point>;
  sized: SizedLayout;
}

/** The part that follows the finger, and a caret where it would be dropped. */
export function DragLayer({ drag, equation, offset, sized }: DragLayerProps): ReactElement {
  const { root, part, drop } = drag;
  return (
    <>
      {drop && (
        <CaretMark
          box={drop.box}
          fontSize={sized.fontSize}
          color={drop.result.ok ? 'accent' : 'removed'}
        />
      )}
      <DraggedPart
        sized={sized}
        region={equation ?? getSignedSelection(root, part)}
        offset={offset}
      />
    </>
  );
}
