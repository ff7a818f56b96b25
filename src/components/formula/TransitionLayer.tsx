import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolate, useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { TransitionPart, TransitionRole } from '../../lib/diff/diffTransition';
import { getDrawnSize, type SizedLayout } from '../../lib/typeset/layout';
import { FormulaPainting } from './FormulaPainting';

interface TransitionLayerProps {
  part: TransitionPart;
  from: SizedLayout;
  to: SizedLayout;
  progress: SharedValue<number>;
  keepsHighlights: boolean;
}

/** The progress values at which each list of OPACITIES applies. */
const KEYFRAMES = [0, 0.25, 0.5, 0.75, 1];

const OPACITIES: Readonly<Record<TransitionRole, readonly number[]>> = {
  kept: [1, 1, 1, 1, 1],
  removed: [1, 0.7, 0, 0, 0],
  added: [0, 0, 0.7, 1, 0],
  addedPlain: [0, 0, 0, 0, 1],
  leaving: [1, 0.5, 0, 0, 0],
  entering: [0, 0, 0, 0.5, 1],
};

const KEPT_HIGHLIGHT_OPACITIES = [0, 0, 0.3, 0.8, 1];

/** One part of a FormulaTransition. Only its transform and opacity change, on the UI thread. */
export function TransitionLayer({
  part,
  from,
  to,
  progress,
  keepsHighlights,
}: TransitionLayerProps): ReactElement | null {
  const { role, layers, bounds, shift } = part;
  const isOutgoing = role === 'removed' || role === 'leaving';
  const opacities =
    keepsHighlights && role === 'added' ? KEPT_HIGHLIGHT_OPACITIES : OPACITIES[role];

  // The origin of `from`, which is centred on `to`.
  const fromSize = getDrawnSize(from);
  const toSize = getDrawnSize(to);
  const fromLeft = (toSize.width - fromSize.width) / 2;
  const fromTop = (toSize.height - fromSize.height) / 2;
  const usesFromLayout = isOutgoing || role === 'kept';
  const startX = usesFromLayout ? fromLeft - shift.x * from.fontSize : 0;
  const startY = usesFromLayout ? fromTop - shift.y * from.fontSize : 0;
  const startScale = role === 'kept' ? from.fontSize / to.fontSize : 1;

  const animatedStyle = useAnimatedStyle(() => {
    const remaining = isOutgoing ? 1 : 1 - progress.get();
    return {
      opacity: interpolate(progress.get(), KEYFRAMES, opacities),
      transform: [
        { translateX: startX * remaining },
        { translateY: startY * remaining },
        { scale: 1 + (startScale - 1) * remaining },
      ],
    };
  });

  if (keepsHighlights && role === 'addedPlain') return null;
  return (
    <Animated.View style={[StyleSheet.absoluteFill, styles.layer, animatedStyle]}>
      <FormulaPainting
        layers={layers}
        bounds={bounds}
        fontSize={isOutgoing ? from.fontSize : to.fontSize}
        color="text"
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ layer: { transformOrigin: 'left top' } });
