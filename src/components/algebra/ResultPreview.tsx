import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Expression } from '../../lib/expression/expression';
import { printSource } from '../../lib/expression/printSource';
import { fitFormula } from '../../lib/typeset/fitFormula';
import { clamp } from '../../utils/clamp';
import { MAX_BOXED_SOURCE_LENGTH } from '../formula/BoxedFormula';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { FormulaSvg } from '../formula/FormulaSvg';
import { Text } from '../ui/Text';
import { MIN_FORMULA_FONT_SIZE } from '../ui/tokens';

const MAX_FONT_SIZE = 19;

interface ResultPreviewProps {
  expression: Expression;
  maxWidth: number;
  /** The result shrinks towards this height, which is also the least that the preview takes. */
  height: number;
  maxHeight: number;
}

function LongResultText({ expression }: { expression: Expression }): ReactElement {
  return (
    <Text variant="caption" color="textMuted">
      {expression.kind === 'matrix'
        ? `${expression.rowCount}×${expression.columnCount} matrix`
        : 'A long result'}
    </Text>
  );
}

function FittedResult({
  expression,
  maxWidth,
  height,
  maxHeight,
}: ResultPreviewProps): ReactElement {
  const sizes = { maxFontSize: MAX_FONT_SIZE, minFontSize: MIN_FORMULA_FONT_SIZE };
  const fitted = fitFormula(expression, { width: maxWidth, ...sizes });
  const { layout } = fitted;
  const fontSize = clamp(height / layout.height, MIN_FORMULA_FONT_SIZE, fitted.fontSize);
  // A formula that is cut off could be read as a different one.
  const isTooLarge =
    layout.height * fontSize > maxHeight || Math.floor(layout.width * fontSize) > maxWidth;
  return isTooLarge ? (
    <LongResultText expression={expression} />
  ) : (
    <FormulaSvg layout={layout} fontSize={fontSize} />
  );
}

/** An operation's result at a legible size, or a few words if it has no room at that size. */
export const ResultPreview = memo(function ResultPreview(props: ResultPreviewProps): ReactElement {
  const { expression, height } = props;
  return (
    <View style={[styles.box, { minHeight: height }]}>
      {printSource(expression).length > MAX_BOXED_SOURCE_LENGTH ? (
        <LongResultText expression={expression} />
      ) : (
        <FormulaErrorBoundary
          expression={expression}
          fallback={<LongResultText expression={expression} />}
        >
          <FittedResult {...props} />
        </FormulaErrorBoundary>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ box: { justifyContent: 'center', alignItems: 'flex-start' } });
