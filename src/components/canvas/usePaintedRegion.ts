import { useMemo, useState } from 'react';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  getNearbyRegion,
  INITIAL_VIEWPORT,
  type FormulaFrame,
  type Viewport,
} from '../../lib/edits/viewport';
import { scaleBox, type Box } from '../../utils/geometry';

/**
 * The part of the formula that is on or near the screen, in em. `fontSize` is that at zoom 1.
 * Painting all of a 45,000-digit number would take 500 MB of bitmaps.
 */
export function usePaintedRegion(
  frame: FormulaFrame,
  viewport: DerivedValue<Viewport>,
  fontSize: number,
): Box {
  const [region, setRegion] = useState(() => getNearbyRegion(frame, INITIAL_VIEWPORT));
  useAnimatedReaction(
    () => getNearbyRegion(frame, viewport.get()),
    ({ x, y, width, height }) => {
      const hasChanged =
        x !== region.x || y !== region.y || width !== region.width || height !== region.height;
      if (hasChanged) scheduleOnRN(setRegion, { x, y, width, height });
    },
  );
  return useMemo(() => scaleBox(region, 1 / fontSize), [region, fontSize]);
}
