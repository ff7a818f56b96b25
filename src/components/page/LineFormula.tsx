import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { getStepExpression } from '../../lib/derivation/stepExpression';
import type { Expression } from '../../lib/expression/expression';
import type { Line } from '../../lib/page/line';
import { isContinuation } from '../../lib/page/lineText';
import { listMistakeHighlights } from '../../lib/page/mistakeHighlights';
import { fitFormula } from '../../lib/typeset/fitFormula';
import { PAINT_OVERFLOW } from '../../lib/typeset/highlights';
import { clamp } from '../../utils/clamp';
import { DraggableLine } from '../canvas/DraggableLine';
import { EQUALS_SIGN_WIDTH_EM } from '../formula/equalsSignLayout';
import { FormulaErrorBoundary } from '../formula/FormulaErrorBoundary';
import { FormulaSvg } from '../formula/FormulaSvg';
import { LeadingEqualsSign } from '../formula/LeadingEqualsSign';
import { Text } from '../ui/Text';
import { MAX_BAR_FONT_SCALE } from '../ui/tokens';
import { LINE_FONT_SIZE } from './pageMetrics';

interface LineFormulaProps {
  line: Line;
  maxWidth: number;
}

const MIN_FONT_SIZE = 17;
/** A longer formula would stall scrolling while it is typeset. */
const MAX_SOURCE_LENGTH = 1000;

/** The formula of `line` if the page draws it while it is not current. */
export function getListedExpression({ step }: Line): Expression | null {
  return step.source.length > MAX_SOURCE_LENGTH ? null : getStepExpression(step);
}

function TypesetLine(props: LineFormulaProps & { expression: Expression }): ReactElement {
  const { line, maxWidth, expression } = props;
  const maxFontSize =
    LINE_FONT_SIZE * clamp(useWindowDimensions().fontScale, 1, MAX_BAR_FONT_SCALE);
  const hasEqualsSign = isContinuation(line);
  const signWidthEm = hasEqualsSign ? EQUALS_SIGN_WIDTH_EM : 0;
  const width = maxWidth - signWidthEm * maxFontSize;
  const sized = fitFormula(expression, { width, maxFontSize, minFontSize: MIN_FONT_SIZE });
  const formula = (
    <View style={{ marginLeft: signWidthEm * sized.fontSize }}>
      {hasEqualsSign && <LeadingEqualsSign {...sized} />}
      <FormulaSvg {...sized} highlights={listMistakeHighlights(line)} />
    </View>
  );
  if (sized.layout.width * sized.fontSize < width + 1) {
    return (
      <DraggableLine lineIndex={line.index} expression={expression} sized={sized}>
        {formula}
      </DraggableLine>
    );
  }
  const overflow = PAINT_OVERFLOW * sized.fontSize;
  return (
    <ScrollView
      // The list reuses rows, and another line must not keep this one's offset.
      key={line.step.id}
      horizontal
      keyboardShouldPersistTaps="always"
      style={[styles.scroller, { width: maxWidth + overflow, margin: -overflow }]}
      contentContainerStyle={{ padding: overflow }}
    >
      {formula}
    </ScrollView>
  );
}

/** A line that is not current. It shrinks, then wraps, then scrolls sideways. */
export function LineFormula(props: LineFormulaProps): ReactElement {
  const expression = getListedExpression(props.line);
  const fallback = <Text color="textMuted">Tap to see this formula</Text>;
  if (!expression) return fallback;
  return (
    <FormulaErrorBoundary expression={expression} fallback={fallback}>
      <TypesetLine {...props} expression={expression} />
    </FormulaErrorBoundary>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
