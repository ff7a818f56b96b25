import { useEffect, useEffectEvent } from 'react';
import { getEdgeBox } from '../../lib/edits/caretGeometry';
import type { Selection } from '../../lib/edits/selection';
import type { SizedLayout } from '../../lib/typeset/layout';
import { getRegionBoxes } from '../../lib/typeset/regions';
import type { FormulaCursor } from '../../lib/typing/preview';
import { scaleBox, type Box } from '../../utils/geometry';

interface EditedPart {
  sized: SizedLayout;
  selection: Selection | null;
  cursor: FormulaCursor | null;
  /** Changes when the keypad opens or closes. */
  visibleHeight: number;
  reveal: (box: Box) => void;
}

/** Keeps the selection or the cursor in view. A selection on several lines is left where it is. */
export function useRevealEditedPart(part: EditedPart): void {
  const { sized, selection, cursor, visibleHeight, reveal } = part;
  const revealPart = useEffectEvent(() => {
    const { layout, fontSize } = sized;
    const selectedBoxes = selection ? getRegionBoxes(layout, selection) : [];
    const [box, ...otherBoxes] = cursor
      ? [getEdgeBox(layout, cursor.path, cursor.side)]
      : selectedBoxes;
    if (box && otherBoxes.length === 0) reveal(scaleBox(box, fontSize));
  });
  useEffect(() => revealPart(), [sized.layout, selection, cursor, visibleHeight]);
}
