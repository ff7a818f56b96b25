import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View, type LayoutRectangle } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { printSource } from '../../lib/expression/printSource';
import type { OperationTarget } from '../../lib/operations/operation';
import { fitFormulaInBox } from '../../lib/typeset/fitFormulaInBox';
import { listSelectionHighlights } from '../../lib/typeset/highlights';
import type { Size } from '../../utils/geometry';
import { MAX_BOXED_SOURCE_LENGTH } from '../formula/BoxedFormula';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { FormulaSvg } from '../formula/FormulaSvg';
import { durations, MIN_FORMULA_FONT_SIZE, sizes, spacing } from '../ui/tokens';
import { useIsPhoneLandscape } from '../ui/useIsPhoneLandscape';
import { useSheetLayout } from '../ui/useSheetLayout';
import { useTheme } from '../ui/useTheme';

const FONT_SIZES = { maxFontSize: 30, minFontSize: 22 };

interface SheetBackdropFormulaProps {
  target: OperationTarget;
  /** Null until a sheet has been measured. */
  sheetBounds: LayoutRectangle | null;
}

/** The part of a phone's page that the sheet and its keypad leave uncovered. Null on a tablet. */
function useUncoveredSize(bounds: LayoutRectangle | null): Size | null {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const sheet = useSheetLayout();
  const isLandscape = useIsPhoneLandscape();
  const pageTop = insets.top + sizes.header;
  if (isLandscape && sheet.isAtSide) {
    const sheetBottom = bounds ? bounds.y + bounds.height : window.height;
    const width = window.width - insets.left - insets.right - sheet.width;
    return { width, height: sheetBottom - pageTop };
  }
  if (window.width > sizes.maxContentWidth) return null;
  // A lower sheet leaves the formula where a tall one has it, so that it stays put between pages.
  const sheetTop = Math.min(bounds?.y ?? Infinity, window.height - sizes.tallSheet);
  return { width: window.width, height: sheetTop - pageTop };
}

function LegibleFormula({
  target,
  size,
}: {
  target: OperationTarget;
  size: Size;
}): ReactElement | null {
  const { colors } = useTheme();
  const { root, selection } = target.written ?? target;
  const box = { width: size.width - 2 * spacing.lg, height: size.height - spacing.lg };
  if (box.height < MIN_FORMULA_FONT_SIZE || printSource(root).length > MAX_BOXED_SOURCE_LENGTH)
    return null;
  const formula = fitFormulaInBox(root, { ...box, ...FONT_SIZES });
  if (formula.fontSize < MIN_FORMULA_FONT_SIZE) return null;
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(durations.short)}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    >
      <View style={[styles.visibleArea, size]}>
        <FormulaSvg {...formula} highlights={listSelectionHighlights(selection)} />
      </View>
    </Animated.View>
  );
}

/** Keeps the formula and its selection in view beside a sheet, if it is legible there. */
export function SheetBackdropFormula({
  target,
  sheetBounds,
}: SheetBackdropFormulaProps): ReactElement | null {
  const size = useUncoveredSize(sheetBounds);
  if (!size) return null;
  return (
    <FormulaErrorBoundary expression={target.root} fallback={null}>
      <LegibleFormula target={target} size={size} />
    </FormulaErrorBoundary>
  );
}

const styles = StyleSheet.create({
  visibleArea: { alignItems: 'center', justifyContent: 'center' },
});
