import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OperationTarget } from '../../lib/operations/operation';
import { listSelectionHighlights } from '../../lib/typeset/highlights';
import type { Size } from '../../utils/geometry';
import { BoxedFormula } from '../formula/BoxedFormula';
import { durations, sizes, spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { useSheetLayout } from '../ui/useSheetLayout';
import { useTheme } from '../ui/useTheme';

const FONT_SIZE = 30;

/** The part of a phone's canvas that a tall sheet leaves uncovered, or null if it is too small. */
function useUncoveredSize(): Size | null {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheet = useSheetLayout();
  const isLandscape = useIsPhoneLandscape();
  const height = window.height - insets.top - sizes.header;
  if (isLandscape && sheet.isAtSide) {
    return { width: window.width - insets.left - insets.right - sheet.width, height };
  }
  const heightAboveSheet = height - sizes.tallSheet;
  const isTablet = window.width > sizes.maxContentWidth;
  if (isTablet || heightAboveSheet < 2 * sizes.touchTarget) return null;
  return { width: window.width, height: heightAboveSheet };
}

/** Keeps the formula and its selection in view while a sheet covers the canvas. */
export function SheetBackdropFormula({ target }: { target: OperationTarget }): ReactElement | null {
  const { colors } = useTheme();
  const size = useUncoveredSize();
  const { root, selection } = target.written ?? target;
  const highlights = useMemo(() => listSelectionHighlights(selection), [selection]);
  if (!size) return null;
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(durations.short)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.visibleArea, size]}>
        <BoxedFormula
          expression={root}
          highlights={highlights}
          width={size.width - 2 * spacing.lg}
          height={size.height - spacing.xl}
          fontSize={FONT_SIZE}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  visibleArea: { alignItems: 'center', justifyContent: 'center' },
});
