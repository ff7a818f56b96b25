import { useMemo, useState, type ReactElement } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import type { Expression } from '../../lib/expression/expression';
import { speakExpression } from '../../lib/speech/speakExpression';
import { fitFormula } from '../../lib/typeset/fitFormula';
import { PAINT_OVERFLOW, type FormulaHighlight } from '../../lib/typeset/highlights';
import { typesetExpression } from '../../lib/typeset/typesetExpression';
import { clamp } from '../../utils/clamp';
import { MIN_FORMULA_FONT_SIZE, type ColorName } from '../ui/tokens';
import { FormulaSvg } from './FormulaSvg';

export interface FittedFormulaProps {
  expression: Expression;
  fontSize: number;
  /** The formula shrinks to this size before it wraps. The default is 70% of `fontSize`. */
  minFontSize?: number;
  /** Without it, the formula measures its parent and refits on the next frame if it overflows. */
  maxWidth?: number;
  color?: ColorName;
  highlights?: readonly FormulaHighlight[];
  /** Without it, the parent decides. */
  align?: 'left' | 'center' | 'right';
}

const DEFAULT_MIN_FONT_SCALE = 0.7;
/** Where it has room, a formula follows the system's text size up to this factor. */
const MAX_FONT_SCALE = 1.5;

/** In points: layout rounds sizes to whole pixels. */
const WIDTH_TOLERANCE = 1;

const ALIGNMENTS = { left: 'flex-start', center: 'center', right: 'flex-end' } as const;

/** Shrinks a formula, then wraps it, then scrolls it horizontally. */
export function FittedFormula({
  expression,
  fontSize: baseFontSize,
  minFontSize: requestedMinFontSize,
  maxWidth,
  color,
  highlights,
  align,
}: FittedFormulaProps): ReactElement {
  const [clampedWidth, setClampedWidth] = useState<number | null>(null);
  const minFontSize = Math.max(
    requestedMinFontSize ?? baseFontSize * DEFAULT_MIN_FONT_SCALE,
    MIN_FORMULA_FONT_SIZE,
  );
  const maxFontSize = baseFontSize * clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  const label = useMemo(() => speakExpression(expression), [expression]);

  const requestedWidth = maxWidth ?? typesetExpression(expression).width * maxFontSize;
  const width = maxWidth ?? clampedWidth ?? requestedWidth;
  const { layout, fontSize } = fitFormula(expression, { width, maxFontSize, minFontSize });
  const isScrollable = layout.width * fontSize > width + WIDTH_TOLERANCE;

  function updateClampedWidth({ nativeEvent }: LayoutChangeEvent): void {
    const measuredWidth = nativeEvent.layout.width;
    const isClamped = measuredWidth > 0 && measuredWidth < requestedWidth - WIDTH_TOLERANCE;
    setClampedWidth(isClamped ? measuredWidth : null);
  }

  const alignment = align && ALIGNMENTS[align];
  const isMeasured = maxWidth === undefined;
  const overflow = PAINT_OVERFLOW * fontSize;
  const formula = (
    <FormulaSvg layout={layout} fontSize={fontSize} color={color} highlights={highlights} />
  );

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      onLayout={isMeasured ? updateClampedWidth : undefined}
      style={[
        styles.container,
        { alignSelf: alignment, alignItems: alignment },
        (isMeasured || isScrollable) && { width: requestedWidth },
      ]}
    >
      {isScrollable ? (
        <ScrollView
          horizontal
          nestedScrollEnabled
          keyboardShouldPersistTaps="handled"
          style={[styles.scrollView, { margin: -overflow }]}
          contentContainerStyle={{ padding: overflow }}
        >
          {formula}
        </ScrollView>
      ) : (
        formula
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '100%' },
  scrollView: { alignSelf: 'stretch', flexGrow: 0 },
});
