import { useMemo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { OperationTarget } from '../../lib/operations/operation';
import { BoxedFormula } from '../formula/BoxedFormula';
import { durations, sizes, spacing } from '../ui/tokens';
import { useTheme } from '../ui/useTheme';

const FONT_SIZE = 30;

/** Keeps the formula and its selection in view above a tall sheet, which covers the canvas. */
export function SheetBackdropFormula({ target }: { target: OperationTarget }): ReactElement | null {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { root, selection } = target;
  const highlights = useMemo(
    () => (selection ? [{ region: selection, tone: 'selected' as const }] : []),
    [selection],
  );
  const height = window.height - sizes.tallSheet - insets.top - sizes.header;
  if (height < 2 * sizes.touchTarget || window.width > sizes.maxContentWidth) return null;
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(durations.short)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.visibleArea, { height }]}>
        <BoxedFormula
          expression={root}
          highlights={highlights}
          width={window.width - 2 * spacing.lg}
          height={height - spacing.xl}
          fontSize={FONT_SIZE}
        />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  visibleArea: { alignItems: 'center', justifyContent: 'center' },
});
